package attendance

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"lintel/internal/attendance/workday"
	"lintel/internal/calendar"
	"lintel/internal/notification"
	"lintel/internal/postgres"
)

// autoOutConcurrency overlaps the job's commits while leaving connections for requests.
const autoOutConcurrency = 4

// RecordAutoOuts is the job that records the automatic out of each interval past its limit, updates
// its day and notifies the person. It also applies a changed limit to the intervals still open.
// A failure for one person does not stop the others.
func (s *Service) RecordAutoOuts(ctx context.Context) error {
	dueUsers, err := s.db.ListUsersDueAutoOut(ctx, s.db.Now())
	if err != nil {
		return fmt.Errorf("list users due an automatic out: %w", err)
	}
	var group errgroup.Group
	group.SetLimit(autoOutConcurrency)
	for _, due := range dueUsers {
		group.Go(func() error {
			return s.db.InTransaction(ctx, func(tx *postgres.Tx) error { return s.recordUserAutoOuts(ctx, tx, due) })
		})
	}
	return group.Wait()
}

func (s *Service) recordUserAutoOuts(ctx context.Context, tx *postgres.Tx, due postgres.ListUsersDueAutoOutRow) error {
	location, err := calendar.LoadLocation(due.Timezone)
	if err != nil {
		return err
	}
	w, err := lockWindow(ctx, tx, due.OrganizationID, due.UserID, due.Date)
	if err != nil {
		return err
	}
	w.setOpenIntervalLimit(due.AutoPunchOutHours)

	result := w.derive(tx.Now)
	for _, interval := range w.listUnrecordedAutoOuts(result) {
		w.events = append(w.events, buildAutoOut(*w.findEvent(interval.InID), interval.End, location))
		// Nobody needs to act on an interval that a correction has already replaced.
		if !slices.Contains(result.CountedIntervals, interval) {
			continue
		}
		if err := s.notifications.Send(ctx, tx, w.buildAutoOutMessage(interval, location)); err != nil {
			return err
		}
	}
	return s.saveWindow(ctx, tx, w)
}

// setOpenIntervalLimit changes the limit of the interval that is stored as open.
func (w *window) setOpenIntervalLimit(limitHours int) {
	for _, day := range w.stored.Days {
		for index, event := range w.events {
			if day.OpenSince != nil && event.At.Equal(*day.OpenSince) {
				w.events[index].LimitHours = limitHours
			}
		}
	}
}

func buildAutoOut(in postgres.AccessEvent, at time.Time, location *time.Location) postgres.AccessEvent {
	return postgres.AccessEvent{
		ID: uuid.Must(uuid.NewV7()), OrganizationID: in.OrganizationID, UserID: in.UserID,
		GateID: in.GateID, SiteID: in.SiteID, At: at, LocalDate: calendar.GetDate(at, location), LimitHours: in.LimitHours,
		Method: string(MethodManual), Source: string(workday.SourceAuto), Direction: string(workday.DirectionOut),
		ReviewReasons: []string{},
	}
}

func (w *window) buildAutoOutMessage(interval workday.Interval, location *time.Location) notification.Message {
	return notification.Message{
		OrganizationID: w.organizationID,
		RecipientIDs:   []uuid.UUID{w.userID},
		Kind:           notification.KindAlert,
		Title:          "Punched out automatically",
		Body: fmt.Sprintf("You didn't punch out on %s. Request a correction with the time you left.",
			calendar.FormatDate(interval.Date)),
		Subject: notification.Subject{
			Type:   notification.SubjectCorrection,
			Date:   interval.Date.Format(time.DateOnly),
			InTime: calendar.FormatWallClock(interval.Start, location),
		},
	}
}
