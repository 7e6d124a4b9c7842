package dashboard

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"lintel/internal/approval"
	"lintel/internal/attendance"
	"lintel/internal/attendance/workday"
	"lintel/internal/calendar"
	"lintel/internal/card"
	"lintel/internal/postgres"
	"lintel/internal/problem"
)

const (
	daysPerWeek = 7
	// correctionReminderDays is how long Home offers to correct a day with a missed punch.
	correctionReminderDays = 14
)

// AttentionKind is the kind of an AttentionItem.
type AttentionKind string

// The kinds, with the optional fields that each one sets.
const (
	AttentionVisitApproval AttentionKind = "visitApproval" // VisitorID, VisitorName
	AttentionAutoOut       AttentionKind = "autoOut"       // InTime, and OutTime after a late exit
	AttentionMissingIn     AttentionKind = "missingIn"     // OutTime
	AttentionCardExpiring  AttentionKind = "cardExpiring"
)

// AttentionItem is something that waits for the caller.
type AttentionItem struct {
	Kind            AttentionKind
	Date            time.Time
	InTime, OutTime *string
	VisitorID       *uuid.UUID
	VisitorName     *string
}

// PersonalSection is the caller's own status, whatever their roles.
type PersonalSection struct {
	PunchState        attendance.PunchState
	WeekMinutes       []DailyValue
	WeekWorkedMinutes int
	// CardStatus is nil without a card, and LeaveDaysLeft without a leave type.
	CardStatus              *string
	LeaveDaysLeft           *float64
	ExpectedVisitorCount    int
	UnreadNotificationCount int
	AttentionItems          []AttentionItem
}

func (s *Service) loadPersonalSection(ctx context.Context, q query) (section PersonalSection, err error) {
	if section.PunchState, err = s.features.Attendance.GetPunchState(ctx, q.caller); err != nil {
		return section, err
	}
	if section.UnreadNotificationCount, err = s.features.Notifications.CountUnread(ctx, q.caller); err != nil {
		return section, err
	}
	// This order is that of the attention items, most urgent first.
	for _, addPart := range []func(context.Context, query, *PersonalSection) error{
		s.addVisits, s.addMissedPunches, s.addCard, s.addWeek, s.addLeave,
	} {
		if err := addPart(ctx, q, &section); err != nil {
			return section, err
		}
	}
	return section, nil
}

func (s *Service) addVisits(ctx context.Context, q query, section *PersonalSection) error {
	visits, err := s.db.ListHostedOpenVisits(ctx, postgres.ListHostedOpenVisitsParams{
		OrganizationID: q.caller.Organization.ID, HostID: q.caller.UserID, Now: q.now,
	})
	if err != nil {
		return fmt.Errorf("list hosted visits: %w", err)
	}
	for _, visit := range visits {
		if visit.WindowStart.Before(q.getEndOfToday()) {
			section.ExpectedVisitorCount++
		}
		if approval.Status(visit.Status) == approval.StatusPending && len(section.AttentionItems) < previewLength {
			section.AttentionItems = append(section.AttentionItems, AttentionItem{
				Kind: AttentionVisitApproval, Date: calendar.GetDate(visit.WindowStart, q.caller.Organization.Location),
				VisitorID: &visit.ID, VisitorName: &visit.Name,
			})
		}
	}
	return nil
}

func (s *Service) addMissedPunches(ctx context.Context, q query, section *PersonalSection) error {
	events, err := s.db.ListUncorrectedEvents(ctx, postgres.ListUncorrectedEventsParams{
		OrganizationID: q.caller.Organization.ID, UserID: q.caller.UserID, Since: q.now.AddDate(0, 0, -correctionReminderDays),
	})
	if err != nil {
		return fmt.Errorf("list uncorrected events: %w", err)
	}
	items := buildMissedPunchItems(events, q.caller.Organization.Location)
	section.AttentionItems = append(section.AttentionItems, items[:min(len(items), previewLength)]...)
	return nil
}

// buildMissedPunchItems returns one item per work date of events, which are newest first.
func buildMissedPunchItems(events []postgres.AccessEvent, location *time.Location) []AttentionItem {
	var items []AttentionItem
	for _, event := range events {
		if len(items) == 0 || !items[len(items)-1].Date.Equal(event.WorkDate) {
			items = append(items, AttentionItem{Kind: AttentionMissingIn, Date: event.WorkDate})
		}
		item := &items[len(items)-1]
		if workday.Source(event.Source) == workday.SourceAuto {
			inAt := event.At.Add(-time.Duration(event.LimitHours) * time.Hour)
			item.Kind, item.InTime = AttentionAutoOut, new(calendar.FormatWallClock(inAt, location))
		} else {
			item.OutTime = new(calendar.FormatWallClock(event.At, location))
		}
	}
	return items
}

func (s *Service) addCard(ctx context.Context, q query, section *PersonalSection) error {
	own, err := s.features.Cards.GetOwn(ctx, q.caller)
	if problem.HasKind(err, problem.NotFound) {
		return nil
	}
	if err != nil {
		return err
	}
	section.CardStatus = &own.Status
	if own.Status == card.StatusActive && own.ExpiresAt.Sub(q.now) <= card.ExpiryWarningPeriod {
		section.AttentionItems = append(section.AttentionItems, AttentionItem{
			Kind: AttentionCardExpiring, Date: calendar.GetDate(own.ExpiresAt, q.caller.Organization.Location),
		})
	}
	return nil
}

func (s *Service) addWeek(ctx context.Context, q query, section *PersonalSection) error {
	daysSinceMonday := int(q.today.Weekday()-time.Monday+daysPerWeek) % daysPerWeek
	monday := q.today.AddDate(0, 0, -daysSinceMonday)
	days, err := s.db.ListAttendanceDaysSince(ctx, postgres.ListAttendanceDaysSinceParams{
		OrganizationID: q.caller.Organization.ID, UserID: q.caller.UserID, FromDate: monday,
	})
	if err != nil {
		return fmt.Errorf("list this week's days: %w", err)
	}
	minutesByDate := map[time.Time]int{}
	for _, day := range days {
		minutesByDate[day.Date] = day.WorkedMinutes
		section.WeekWorkedMinutes += day.WorkedMinutes
	}
	section.WeekMinutes = buildSeries(monday, daysPerWeek, minutesByDate)
	return nil
}

func (s *Service) addLeave(ctx context.Context, q query, section *PersonalSection) error {
	balances, err := s.features.Leave.ListBalances(ctx, q.caller, nil, nil)
	if err != nil {
		return err
	}
	var daysLeft float64
	for _, balance := range balances.Items {
		if balance.ArchivedAt == nil {
			daysLeft += balance.GetAvailableDays()
			section.LeaveDaysLeft = &daysLeft
		}
	}
	return nil
}
