package httpapi

import (
	"bytes"
	"context"
	"io"
	"mime/multipart"

	"lintel/internal/httpapi/generated"
)

// UploadVisitorPhoto handles PUT /visitor-photos/{id}.
func (s *Server) UploadVisitorPhoto(
	ctx context.Context, request generated.UploadVisitorPhotoRequestObject,
) (generated.UploadVisitorPhotoResponseObject, error) {
	content, err := readFormPart(request.Body, "photo")
	if err != nil {
		return nil, newMalformedError("body has no complete part named photo: %v", err)
	}
	if err := s.Visitors.UploadPhoto(ctx, getCaller(ctx), request.ID, content); err != nil {
		return nil, err
	}
	return generated.UploadVisitorPhoto204Response{}, nil
}

// GetVisitorPhoto handles GET /visitors/{id}/photo.
func (s *Server) GetVisitorPhoto(
	ctx context.Context, request generated.GetVisitorPhotoRequestObject,
) (generated.GetVisitorPhotoResponseObject, error) {
	content, err := s.Visitors.GetPhoto(ctx, getCaller(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return generated.GetVisitorPhoto200ImageJpegResponse{Body: bytes.NewReader(content), ContentLength: int64(len(content))}, nil
}

// readFormPart avoids ReadForm, which would spill a large part to an unencrypted temporary file.
func readFormPart(reader *multipart.Reader, name string) ([]byte, error) {
	for {
		part, err := reader.NextPart()
		if err != nil {
			return nil, err
		}
		if part.FormName() == name {
			return io.ReadAll(part)
		}
	}
}
