package visitor

import (
	"context"
	"errors"
	"fmt"
	"io/fs"

	"github.com/google/uuid"

	"lintel/internal/identity"
	"lintel/internal/photo"
	"lintel/internal/postgres"
	"lintel/internal/problem"
)

// UploadPhoto stores a photo that the caller can then attach to a new visit.
func (s *Service) UploadPhoto(ctx context.Context, caller identity.Caller, id uuid.UUID, upload []byte) error {
	content, err := photo.Sanitize(ctx, upload)
	if err != nil {
		return translatePhotoError(err)
	}
	return s.db.InTransaction(ctx, func(tx *postgres.Tx) error {
		rowCount, err := tx.InsertVisitorPhoto(ctx, postgres.InsertVisitorPhotoParams{
			ID: id, OrganizationID: caller.Organization.ID, UploadedBy: caller.UserID, CreatedAt: tx.Now,
		})
		if err != nil {
			return fmt.Errorf("insert photo id=%s: %w", id, err)
		}
		if rowCount == 1 {
			return s.photos.Write(id, content)
		}
		isRetry, err := isPhotoUploader(ctx, tx, caller, id)
		if err == nil && !isRetry {
			return problem.NewIDConflict(id)
		}
		return err
	})
}

// GetPhoto returns the JPEG of a visit that the caller may read.
func (s *Service) GetPhoto(ctx context.Context, caller identity.Caller, visitorID uuid.UUID) ([]byte, error) {
	visit, err := s.GetVisit(ctx, caller, visitorID)
	if err != nil {
		return nil, err
	}
	if visit.PhotoID == nil {
		return nil, problem.NewNotFound("visitorPhoto", visitorID)
	}
	content, err := s.photos.Read(*visit.PhotoID)
	if errors.Is(err, fs.ErrNotExist) {
		return nil, problem.NewNotFound("visitorPhoto", visitorID)
	}
	return content, err
}

// EraseExpiredPhotos is the job that erases photos after the organization's retention period.
func (s *Service) EraseExpiredPhotos(ctx context.Context) error {
	ids, err := s.db.ListVisitorPhotosToErase(ctx, s.db.Now())
	if err != nil {
		return fmt.Errorf("list photos to erase: %w", err)
	}
	for _, id := range ids {
		// The file goes first, so an interruption never leaves a file without a row to find it by.
		if err := s.photos.Delete(id); err != nil {
			return err
		}
		if err := s.db.DeleteVisitorPhoto(ctx, id); err != nil {
			return fmt.Errorf("delete row of photo id=%s: %w", id, err)
		}
	}
	return nil
}

func isPhotoUploader(ctx context.Context, tx *postgres.Tx, caller identity.Caller, id uuid.UUID) (bool, error) {
	isUploader, err := tx.IsVisitorPhotoUploader(ctx, postgres.IsVisitorPhotoUploaderParams{
		OrganizationID: caller.Organization.ID, ID: id, UploadedBy: caller.UserID,
	})
	if err != nil {
		return false, fmt.Errorf("get uploader of photo id=%s: %w", id, err)
	}
	return isUploader, nil
}

func translatePhotoError(err error) error {
	newError := func(kind problem.Kind, code, userMessage string) error {
		return problem.New(kind, code, userMessage, "%v", err).WithField("photo")
	}
	switch {
	case errors.Is(err, photo.ErrNotImage):
		return newError(problem.Invalid, "photoNotImage", "That file isn't a photo. Use a JPEG or PNG image.")
	case errors.Is(err, photo.ErrTooManyBytes):
		return newError(problem.TooLarge, "photoTooLarge", "That photo is over 8 MB. Use a smaller one.")
	case errors.Is(err, photo.ErrTooManyPixels):
		return newError(problem.Invalid, "photoTooManyPixels", "That photo is over 25 megapixels. Use a smaller one.")
	default:
		return err
	}
}
