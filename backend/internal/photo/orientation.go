package photo

import (
	"bytes"
	"encoding/binary"
	"image"
)

const (
	jpegStartOfImage   = "\xFF\xD8"
	jpegMarkerPrefix   = 0xFF
	jpegMarkerAPP1     = 0xE1
	jpegMarkerScan     = 0xDA
	exifSignature      = "Exif\x00\x00"
	exifOrientationTag = 0x0112
	tiffHeaderLength   = 8
	tiffEntryLength    = 12
)

// orientation is the transform that makes a stored image upright: transpose, then flip.
type orientation struct{ transpose, flipX, flipY bool }

// orientationsByExifValue omits 1, the identity, which is also the result for invalid values.
var orientationsByExifValue = map[uint16]orientation{
	2: {flipX: true},
	3: {flipX: true, flipY: true},
	4: {flipY: true},
	5: {transpose: true},
	6: {transpose: true, flipX: true},
	7: {transpose: true, flipX: true, flipY: true},
	8: {transpose: true, flipY: true},
}

// readOrientation returns the EXIF orientation of a JPEG, or the identity if it has no valid one.
func readOrientation(content []byte) orientation {
	tiff := findExifPayload(content)
	if len(tiff) < tiffHeaderLength {
		return orientation{}
	}
	var byteOrder binary.ByteOrder = binary.BigEndian
	if bytes.HasPrefix(tiff, []byte("II")) {
		byteOrder = binary.LittleEndian
	}
	directoryOffset := int64(byteOrder.Uint32(tiff[4:]))
	if directoryOffset+2 > int64(len(tiff)) {
		return orientation{}
	}
	entries := tiff[directoryOffset+2:]
	entryCount := min(int(byteOrder.Uint16(tiff[directoryOffset:])), len(entries)/tiffEntryLength)
	for index := range entryCount {
		entry := entries[index*tiffEntryLength:]
		if byteOrder.Uint16(entry) == exifOrientationTag {
			return orientationsByExifValue[byteOrder.Uint16(entry[8:])]
		}
	}
	return orientation{}
}

// findExifPayload walks the JPEG segments, each a 2-byte marker and a length that includes itself.
func findExifPayload(content []byte) []byte {
	segments, isJPEG := bytes.CutPrefix(content, []byte(jpegStartOfImage))
	for isJPEG && len(segments) >= 4 && segments[0] == jpegMarkerPrefix && segments[1] != jpegMarkerScan {
		end := 2 + int(binary.BigEndian.Uint16(segments[2:]))
		if end < 4 || end > len(segments) {
			return nil
		}
		payload, isExif := bytes.CutPrefix(segments[4:end], []byte(exifSignature))
		if isExif && segments[1] == jpegMarkerAPP1 {
			return payload
		}
		segments = segments[end:]
	}
	return nil
}

func applyOrientation(source *image.RGBA, transform orientation) *image.RGBA {
	width, height := source.Bounds().Dx(), source.Bounds().Dy()
	if transform.transpose {
		width, height = height, width
	}
	target := image.NewRGBA(image.Rect(0, 0, width, height))
	for y := range height {
		for x := range width {
			sourceX, sourceY := x, y
			if transform.flipX {
				sourceX = width - 1 - x
			}
			if transform.flipY {
				sourceY = height - 1 - y
			}
			if transform.transpose {
				sourceX, sourceY = sourceY, sourceX
			}
			target.SetRGBA(x, y, source.RGBAAt(sourceX, sourceY))
		}
	}
	return target
}
