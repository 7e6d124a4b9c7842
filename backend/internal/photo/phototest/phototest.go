// Package phototest builds image files for tests.
package phototest

import (
	"bytes"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/draw"
	"image/jpeg"
	"image/png"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
)

// MetadataMarker is the text that AddExif embeds.
const MetadataMarker = "GPS 52.5200N 13.4050E"

// EncodeJPEG returns a white JPEG whose top left quadrant is black.
func EncodeJPEG(t testing.TB, width, height int) []byte {
	t.Helper()
	pixels := image.NewRGBA(image.Rect(0, 0, width, height))
	draw.Draw(pixels, pixels.Bounds(), image.White, image.Point{}, draw.Src)
	draw.Draw(pixels, image.Rect(0, 0, width/2, height/2), image.Black, image.Point{}, draw.Src)
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, pixels, nil))
	return encoded.Bytes()
}

// EncodePNG returns a fully transparent PNG.
func EncodePNG(t testing.TB, width, height int) []byte {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, png.Encode(&encoded, image.NewNRGBA(image.Rect(0, 0, width, height))))
	return encoded.Bytes()
}

// EncodePNGHeader returns a PNG that declares a size and has no pixel data.
func EncodePNGHeader(width, height uint32) []byte {
	chunk := binary.BigEndian.AppendUint32([]byte("IHDR"), width)
	chunk = binary.BigEndian.AppendUint32(chunk, height)
	chunk = append(chunk, 8, 6, 0, 0, 0) // 8-bit RGBA, not interlaced.
	chunk = binary.BigEndian.AppendUint32(chunk, crc32.ChecksumIEEE(chunk))
	return append([]byte("\x89PNG\r\n\x1a\n\x00\x00\x00\x0d"), chunk...)
}

// AddExif inserts an EXIF segment that holds an orientation and MetadataMarker.
func AddExif(jpegContent []byte, byteOrder binary.AppendByteOrder, orientation uint16) []byte {
	tiff := []byte("MM")
	if byteOrder == binary.LittleEndian {
		tiff = []byte("II")
	}
	tiff = byteOrder.AppendUint16(tiff, 42)     // TIFF magic number.
	tiff = byteOrder.AppendUint32(tiff, 8)      // Directory offset.
	tiff = byteOrder.AppendUint16(tiff, 1)      // Entry count.
	tiff = byteOrder.AppendUint16(tiff, 0x0112) // Orientation tag.
	tiff = byteOrder.AppendUint16(tiff, 3)      // Type SHORT.
	tiff = byteOrder.AppendUint32(tiff, 1)      // Value count.
	tiff = byteOrder.AppendUint16(tiff, orientation)
	payload := slices.Concat([]byte("Exif\x00\x00"), tiff, make([]byte, 6), []byte(MetadataMarker))
	header := binary.BigEndian.AppendUint16([]byte{0xFF, 0xE1}, uint16(len(payload)+2))
	return slices.Concat(jpegContent[:2], header, payload, jpegContent[2:])
}
