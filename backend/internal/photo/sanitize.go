// Package photo validates uploaded photos, removes their metadata and stores them encrypted.
package photo

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"image"
	"image/jpeg"
	_ "image/png" // Registers the PNG decoder with image.Decode.

	"golang.org/x/image/draw"
	"golang.org/x/sync/semaphore"
)

// Limits of an upload.
const (
	MaxByteCount  = 8 << 20
	MaxPixelCount = 25_000_000
)

const (
	maxStoredEdgeLength = 960
	storedJPEGQuality   = 82
)

// Errors that Sanitize wraps when it rejects an upload.
var (
	ErrNotImage      = errors.New("photo is not a valid JPEG or PNG image")
	ErrTooManyBytes  = fmt.Errorf("photo exceeds %d bytes", MaxByteCount)
	ErrTooManyPixels = fmt.Errorf("photo exceeds %d pixels", MaxPixelCount)
)

// decodedPixels bounds the memory of all concurrent uploads to that of one largest image.
var decodedPixels = semaphore.NewWeighted(MaxPixelCount)

// Sanitize returns the upload as an upright, downscaled JPEG. Only the pixels are re-encoded,
// so no metadata survives.
func Sanitize(ctx context.Context, content []byte) ([]byte, error) {
	pixelCount, err := checkLimits(content)
	if err != nil {
		return nil, err
	}
	if err := decodedPixels.Acquire(ctx, pixelCount); err != nil {
		return nil, fmt.Errorf("wait to decode photo: %w", err)
	}
	defer decodedPixels.Release(pixelCount)

	source, _, err := image.Decode(bytes.NewReader(content))
	if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrNotImage, err)
	}
	// Two bilinear passes avoid aliasing without the source-sized buffer of a kernel scaler.
	scaled := scaleToFit(scaleToFit(source, 2*maxStoredEdgeLength), maxStoredEdgeLength)
	upright := applyOrientation(scaled, readOrientation(content))

	var encoded bytes.Buffer
	if err := jpeg.Encode(&encoded, upright, &jpeg.Options{Quality: storedJPEGQuality}); err != nil {
		return nil, fmt.Errorf("encode photo: %w", err)
	}
	return encoded.Bytes(), nil
}

// checkLimits reads only the image header, so an oversized image is never decoded.
func checkLimits(content []byte) (pixelCount int64, err error) {
	if len(content) > MaxByteCount {
		return 0, ErrTooManyBytes
	}
	config, format, err := image.DecodeConfig(bytes.NewReader(content))
	if err != nil {
		return 0, fmt.Errorf("%w: %w", ErrNotImage, err)
	}
	pixelCount = int64(config.Width) * int64(config.Height)
	if (format != "jpeg" && format != "png") || pixelCount == 0 {
		return 0, fmt.Errorf("%w: format %s, size %dx%d", ErrNotImage, format, config.Width, config.Height)
	}
	if pixelCount > MaxPixelCount {
		return 0, fmt.Errorf("%w: size %dx%d", ErrTooManyPixels, config.Width, config.Height)
	}
	return pixelCount, nil
}

// scaleToFit shrinks source to maxEdgeLength and flattens it onto white, as JPEG has no alpha.
func scaleToFit(source image.Image, maxEdgeLength int) *image.RGBA {
	width, height := source.Bounds().Dx(), source.Bounds().Dy()
	if edgeLength := max(width, height); edgeLength > maxEdgeLength {
		width = max(1, width*maxEdgeLength/edgeLength)
		height = max(1, height*maxEdgeLength/edgeLength)
	}
	target := image.NewRGBA(image.Rect(0, 0, width, height))
	draw.Draw(target, target.Bounds(), image.White, image.Point{}, draw.Src)
	draw.ApproxBiLinear.Scale(target, target.Bounds(), source, source.Bounds(), draw.Over, nil)
	return target
}
