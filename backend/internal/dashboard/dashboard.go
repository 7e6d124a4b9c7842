// Package dashboard composes Home and the activity feed from the features, limited to what the
// caller's roles may read.
package dashboard

import (
	"context"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"lintel/internal/approval"
	"lintel/internal/attendance"
	"lintel/internal/calendar"
	"lintel/internal/card"
	"lintel/internal/identity"
	"lintel/internal/leave"
	"lintel/internal/notification"
	"lintel/internal/organization"
	"lintel/internal/postgres"
	"lintel/internal/vehicle"
)

// previewLength is the number of rows in each of Home's short lists.
const previewLength = 5

// Features holds the services whose lists the dashboard summarizes.
type Features struct {
	Approvals     *approval.Service
	Attendance    *attendance.Service
	Cards         *card.Service
	Leave         *leave.Service
	Notifications *notification.Service
	Organizations *organization.Service
	Vehicles      *vehicle.Service
}

// Service reads the dashboard and the activity feed.
type Service struct {
	db       *postgres.DB
	features Features
}

// NewService returns a Service.
func NewService(db *postgres.DB, features Features) *Service {
	return &Service{db: db, features: features}
}

// Dashboard is Home's content. A section that the caller's roles do not grant is nil.
type Dashboard struct {
	Date         time.Time
	Personal     PersonalSection
	Team         *TeamSection
	Gate         *GateSection
	Organization *OrganizationSection
}

// query is what every section is computed for.
type query struct {
	caller identity.Caller
	siteID *uuid.UUID
	now    time.Time
	today  time.Time
}

func (q query) getEndOfToday() time.Time {
	return calendar.GetStartOfDay(q.today.AddDate(0, 0, 1), q.caller.Organization.Location)
}

// Get returns the caller's dashboard, for one site or, when siteID is nil, for all.
func (s *Service) Get(ctx context.Context, caller identity.Caller, siteID *uuid.UUID) (Dashboard, error) {
	now := s.db.Now()
	q := query{caller: caller, siteID: siteID, now: now, today: calendar.GetDate(now, caller.Organization.Location)}
	dashboard := Dashboard{Date: q.today}

	var sections errgroup.Group
	sections.Go(func() (err error) {
		dashboard.Personal, err = s.loadPersonalSection(ctx, q)
		return err
	})
	if caller.HasRole(identity.RoleSupervisor, identity.RoleAdmin) {
		sections.Go(func() (err error) {
			dashboard.Team, err = s.loadTeamSection(ctx, q)
			return err
		})
	}
	if caller.HasRole(identity.RoleSupervisor, identity.RoleGuard, identity.RoleAdmin) {
		sections.Go(func() (err error) {
			dashboard.Gate, err = s.loadGateSection(ctx, q)
			return err
		})
	}
	if caller.IsAdmin() {
		sections.Go(func() (err error) {
			dashboard.Organization, err = s.loadOrganizationSection(ctx, q)
			return err
		})
	}
	if err := sections.Wait(); err != nil {
		return Dashboard{}, err
	}

	if section := dashboard.Organization; section != nil {
		// Today's point is the headline count, which also includes the night shifts that are still open.
		section.PresenceTrend = append(section.PresenceTrend, DailyValue{Date: q.today, Value: dashboard.Team.Counts.PresentCount})
	}
	return dashboard, nil
}

// DailyValue is one point of a chart by date.
type DailyValue struct {
	Date  time.Time
	Value int
}

// buildSeries returns length consecutive points from firstDate on, with zero for a missing date.
func buildSeries(firstDate time.Time, length int, valuesByDate map[time.Time]int) []DailyValue {
	series := make([]DailyValue, length)
	for index := range series {
		date := firstDate.AddDate(0, 0, index)
		series[index] = DailyValue{Date: date, Value: valuesByDate[date]}
	}
	return series
}
