package main

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"lintel/internal/approval"
	"lintel/internal/visitor"
)

// visitSeed's times are minutes from now. A zero inMinute or outMinute has not happened.
type visitSeed struct {
	name, company, purpose, hostName string
	// creatorName defaults to the host, who then approves the visit unless isPending is set.
	creatorName            string
	isPending              bool
	rejectionComment       string
	startMinute, endMinute int
	inMinute, outMinute    int
}

const minutesPerDay = 24 * 60

var visitSeeds = []visitSeed{
	{
		name: "Grace Adeyemi", company: "Lagos Freight", purpose: "Contract review", hostName: "Asha Rao",
		startMinute: -3*minutesPerDay - 120, endMinute: -3 * minutesPerDay,
		inMinute: -3*minutesPerDay - 112, outMinute: -3*minutesPerDay - 21,
	},
	{
		name: "Pierre Laurent", company: "Atelier Nord", purpose: "Sales call", hostName: "Asha Rao",
		creatorName: "Omar Haddad", rejectionComment: "No appointment. Please ask him to write first.",
		startMinute: -minutesPerDay - 180, endMinute: -minutesPerDay - 120,
	},
	{
		name: "Hannah Weiss", purpose: "Interview", hostName: "Asha Rao",
		startMinute: -minutesPerDay - 90, endMinute: -minutesPerDay,
		inMinute: -minutesPerDay - 87, outMinute: -minutesPerDay - 14,
	},
	{
		name: "Carlos Mendes", company: "SwiftParcel", purpose: "Delivery", hostName: "Ivy Chen",
		startMinute: -240, endMinute: -180, inMinute: -231, outMinute: -208,
	},
	{name: "Raj Malhotra", company: "CoolAir", purpose: "Repair", hostName: "Asha Rao", startMinute: -180, endMinute: -30, inMinute: -171},
	{name: "Lena Vogel", company: "Vogel Audit", purpose: "Audit", hostName: "Asha Rao", startMinute: -30, endMinute: 180, inMinute: -16},
	{name: "Tom Becker", company: "Becker Tools", purpose: "Demo", hostName: "Asha Rao", startMinute: 0, endMinute: 150},
	{name: "Noor Rahman", company: "City Water", purpose: "Meter reading", hostName: "Daniel Kim", creatorName: "Omar Haddad", endMinute: 120},
	{name: "Sara Nasser", purpose: "Site tour", hostName: "Asha Rao", isPending: true, startMinute: 90, endMinute: 150},
	{name: "Yuki Mori", company: "Mori Design", purpose: "Meeting", hostName: "Asha Rao", startMinute: 180, endMinute: 270},
	{
		name: "Elena Rossi", company: "Rossi & Partners", purpose: "Workshop", hostName: "Asha Rao",
		startMinute: minutesPerDay, endMinute: minutesPerDay + 180,
	},
	{
		name: "Samuel Osei", company: "Safety Board", purpose: "Inspection", hostName: "Ravi Menon", isPending: true,
		startMinute: 2 * minutesPerDay, endMinute: 2*minutesPerDay + 120,
	},
}

func seedVisitors(ctx context.Context, s *seeder) error {
	for _, seed := range visitSeeds {
		if err := s.seedVisit(ctx, seed); err != nil {
			return fmt.Errorf("seed visit of %q: %w", seed.name, err)
		}
	}
	return nil
}

func (s *seeder) seedVisit(ctx context.Context, seed visitSeed) error {
	host, creator := s.usersByName[seed.hostName], s.usersByName[cmp.Or(seed.creatorName, seed.hostName)]
	s.setTime(s.getVisitTime(min(seed.startMinute, 0)))
	visit, err := s.app.Visitors.CreateVisit(ctx, creator, visitor.Input{
		ID: uuid.New(), Name: seed.name, Company: seed.company, Purpose: seed.purpose,
		Phone:  fmt.Sprintf("+1 202 555 01%02d", s.random.IntN(100)),
		HostID: host.UserID, SiteID: s.sitesByName["Riverside Plant"].ID,
		WindowStart: s.getVisitTime(seed.startMinute), WindowEnd: s.getVisitTime(seed.endMinute),
		Approve: seed.creatorName == "" && !seed.isPending,
	})
	if err != nil {
		return err
	}
	if seed.rejectionComment != "" {
		_, err := s.app.Visitors.DecideVisit(ctx, host, visit.ID, approval.StatusRejected, seed.rejectionComment)
		return err
	}
	for _, minute := range []int{seed.inMinute, seed.outMinute} {
		if minute == 0 {
			break
		}
		s.setTime(s.getVisitTime(minute))
		scan := visitor.Scan{ID: uuid.New(), PassCode: *visit.PassCode, GateID: s.gatesByName["Main gate"].ID, Mode: visitor.ScanAuto}
		if _, err := s.app.Visitors.ScanPass(ctx, s.usersByName["Omar Haddad"], scan); err != nil {
			return err
		}
	}
	return nil
}

// getVisitTime counts from the last quarter hour, so that windows start at round times.
func (s *seeder) getVisitTime(minute int) time.Time {
	return s.now.Truncate(15 * time.Minute).Add(time.Duration(minute) * time.Minute)
}
