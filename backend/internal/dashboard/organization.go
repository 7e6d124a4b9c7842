package dashboard

import (
	"context"
	"fmt"
	"time"

	"golang.org/x/sync/errgroup"

	"lintel/internal/postgres"
)

const trendPastDays = 6

// OrganizationSection holds an admin's charts and the progress of the set-up.
type OrganizationSection struct {
	ArrivalsByHour [24]int
	PresenceTrend  []DailyValue
	Setup          postgres.GetOrganizationSummaryRow
}

func (s *Service) loadOrganizationSection(ctx context.Context, q query) (*OrganizationSection, error) {
	section := &OrganizationSection{}
	var parts errgroup.Group
	parts.Go(func() (err error) {
		section.ArrivalsByHour, err = s.countArrivalsByHour(ctx, q)
		return err
	})
	parts.Go(func() (err error) {
		section.PresenceTrend, err = s.countPastPresence(ctx, q)
		return err
	})
	parts.Go(func() (err error) {
		section.Setup, err = s.features.Organizations.GetSummary(ctx, q.caller)
		return err
	})
	return section, parts.Wait()
}

func (s *Service) countArrivalsByHour(ctx context.Context, q query) (countsByHour [24]int, err error) {
	organization := q.caller.Organization
	arrivals, err := s.db.WithCustomPlans().CountArrivalsByQuarterHour(ctx, postgres.CountArrivalsByQuarterHourParams{
		OrganizationID: organization.ID, SiteID: q.siteID, Date: q.today, Now: q.now,
	})
	if err != nil {
		return countsByHour, fmt.Errorf("count arrivals: %w", err)
	}
	for _, bin := range arrivals {
		countsByHour[bin.StartAt.In(organization.Location).Hour()] += bin.ArrivalCount
	}
	return countsByHour, nil
}

func (s *Service) countPastPresence(ctx context.Context, q query) ([]DailyValue, error) {
	firstDate := q.today.AddDate(0, 0, -trendPastDays)
	dayCounts, err := s.db.WithCustomPlans().CountDaysByDate(ctx, postgres.CountDaysByDateParams{
		OrganizationID: q.caller.Organization.ID, SiteID: q.siteID, FromDate: firstDate, ToDate: q.today.AddDate(0, 0, -1),
	})
	if err != nil {
		return nil, fmt.Errorf("count days by date: %w", err)
	}
	countsByDate := map[time.Time]int{}
	for _, row := range dayCounts {
		countsByDate[row.Date] = row.DayCount
	}
	return buildSeries(firstDate, trendPastDays, countsByDate), nil
}
