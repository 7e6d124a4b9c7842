package attendance

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"lintel/internal/audit"
	"lintel/internal/calendar"
	"lintel/internal/identity"
	"lintel/internal/notification"
	"lintel/internal/postgres"
)

// editWording is how the audit log and the person's inbox describe a supervisor's action.
type editWording struct {
	auditAction string
	// auditFormat takes the person's name and the date.
	auditFormat string
	title       string
}

var (
	creationWordings = map[RequestKind]editWording{
		KindSupervisorMark: {"attendanceMarked", "Marked %s present on %s", "You were marked present"},
		KindCorrection:     {"attendanceCorrected", "Corrected the hours of %s on %s", "Your hours were corrected"},
	}
	withdrawalWordings = map[RequestKind]editWording{
		KindSupervisorMark: {"markWithdrawn", "Withdrew the mark of %s on %s", "An attendance mark was withdrawn"},
		KindCorrection:     {"correctionWithdrawn", "Withdrew the correction of %s on %s", "A correction was withdrawn"},
	}
)

// announceEdit audits the caller's action on request id, and tells the person whose day it changed.
func (s *Service) announceEdit(ctx context.Context, tx *postgres.Tx, caller identity.Caller, id uuid.UUID, wording editWording) error {
	request, err := s.getRequest(ctx, tx, caller, id)
	if err != nil {
		return err
	}
	date := calendar.FormatDate(request.Date)
	err = audit.Record(ctx, tx, audit.Entry{
		OrganizationID: request.OrganizationID,
		ActorID:        caller.UserID,
		Category:       audit.CategoryAttendance,
		Action:         wording.auditAction,
		SubjectID:      request.UserID,
		Summary:        fmt.Sprintf(wording.auditFormat, request.UserName, date),
	})
	if err != nil {
		return err
	}
	return s.notifications.Send(ctx, tx, notification.Message{
		OrganizationID: request.OrganizationID,
		RecipientIDs:   []uuid.UUID{request.UserID},
		Kind:           notification.KindInfo,
		Title:          wording.title,
		Body:           fmt.Sprintf("%s, by %s", date, caller.FullName),
		Subject:        notification.Subject{Type: notification.SubjectAttendanceDay, Date: request.Date.Format(time.DateOnly)},
	})
}
