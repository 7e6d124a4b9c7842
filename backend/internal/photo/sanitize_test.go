package photo

import (
	"bytes"
	"encoding/binary"
	"fmt"
	"image"
	"image/color"
	"image/gif"
	"image/jpeg"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/internal/photo/phototest"
)

func sanitizeAndDecode(t *testing.T, upload []byte) image.Image {
	t.Helper()
	content, err := Sanitize(t.Context(), upload)
	require.NoError(t, err)
	decoded, err := jpeg.Decode(bytes.NewReader(content))
	require.NoError(t, err)
	return decoded
}

func findBlackCorners(pixels image.Image) []string {
	right, bottom := pixels.Bounds().Dx()-1, pixels.Bounds().Dy()-1
	corners := map[string]image.Point{
		"top left": {0, 0}, "top right": {right, 0}, "bottom left": {0, bottom}, "bottom right": {right, bottom},
	}
	var names []string
	for name, corner := range corners {
		if color.GrayModel.Convert(pixels.At(corner.X, corner.Y)).(color.Gray).Y < 128 {
			names = append(names, name)
		}
	}
	return names
}

func TestSanitizeRemovesMetadata(t *testing.T) {
	upload := phototest.AddExif(phototest.EncodeJPEG(t, 64, 32), binary.BigEndian, 1)
	require.Contains(t, string(upload), phototest.MetadataMarker)

	actual, err := Sanitize(t.Context(), upload)

	require.NoError(t, err)
	assert.NotContains(t, string(actual), phototest.MetadataMarker)
	assert.NotContains(t, string(actual), "Exif")
}

func TestSanitizeAppliesExifOrientation(t *testing.T) {
	landscape, portrait := image.Pt(64, 32), image.Pt(32, 64)
	testCases := map[uint16]struct {
		expectedSize   image.Point
		expectedCorner string
	}{
		1: {landscape, "top left"}, 2: {landscape, "top right"},
		3: {landscape, "bottom right"}, 4: {landscape, "bottom left"},
		5: {portrait, "top left"}, 6: {portrait, "top right"},
		7: {portrait, "bottom right"}, 8: {portrait, "bottom left"},
		99: {landscape, "top left"},
	}
	for value, testCase := range testCases {
		for _, byteOrder := range []binary.AppendByteOrder{binary.BigEndian, binary.LittleEndian} {
			t.Run(fmt.Sprintf("%d %s", value, byteOrder), func(t *testing.T) {
				actual := sanitizeAndDecode(t, phototest.AddExif(phototest.EncodeJPEG(t, 64, 32), byteOrder, value))

				assert.Equal(t, testCase.expectedSize, actual.Bounds().Size())
				assert.Equal(t, []string{testCase.expectedCorner}, findBlackCorners(actual))
			})
		}
	}
}

func TestSanitizeDownscalesAndKeepsAspectRatio(t *testing.T) {
	actual := sanitizeAndDecode(t, phototest.EncodeJPEG(t, 2400, 600))

	assert.Equal(t, image.Pt(960, 240), actual.Bounds().Size())
}

func TestSanitizeKeepsOnePixelOfVeryNarrowImage(t *testing.T) {
	actual := sanitizeAndDecode(t, phototest.EncodePNG(t, 1, 5000))

	assert.Equal(t, image.Pt(1, 960), actual.Bounds().Size())
}

func TestSanitizeFlattensTransparencyOntoWhite(t *testing.T) {
	actual := sanitizeAndDecode(t, phototest.EncodePNG(t, 16, 16))

	assert.Empty(t, findBlackCorners(actual))
}

func TestSanitizeAcceptsFileAtByteLimit(t *testing.T) {
	upload := make([]byte, MaxByteCount)
	copy(upload, phototest.EncodeJPEG(t, 16, 16))

	actual := sanitizeAndDecode(t, upload)

	assert.Equal(t, image.Pt(16, 16), actual.Bounds().Size())
}

func TestSanitizeRejectsInvalidUpload(t *testing.T) {
	var gifContent bytes.Buffer
	require.NoError(t, gif.Encode(&gifContent, image.NewGray(image.Rect(0, 0, 4, 4)), nil))
	jpegContent := phototest.EncodeJPEG(t, 256, 256)
	testCases := map[string]struct {
		upload   []byte
		expected error
	}{
		"empty file":                  {nil, ErrNotImage},
		"text file":                   {[]byte("%PDF-1.7"), ErrNotImage},
		"GIF":                         {gifContent.Bytes(), ErrNotImage},
		"truncated JPEG":              {jpegContent[:len(jpegContent)/2], ErrNotImage},
		"one byte over the limit":     {make([]byte, MaxByteCount+1), ErrTooManyBytes},
		"header over the pixel limit": {phototest.EncodePNGHeader(5001, 5000), ErrTooManyPixels},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			_, err := Sanitize(t.Context(), testCase.upload)

			assert.ErrorIs(t, err, testCase.expected)
		})
	}
}

func FuzzReadOrientation(f *testing.F) {
	f.Add(phototest.AddExif([]byte(jpegStartOfImage), binary.BigEndian, 6))
	f.Add(phototest.AddExif([]byte(jpegStartOfImage), binary.LittleEndian, 3))
	f.Fuzz(func(t *testing.T, content []byte) {
		if readOrientation(content) != (orientation{}) {
			assert.Contains(t, string(content), exifSignature)
		}
	})
}
