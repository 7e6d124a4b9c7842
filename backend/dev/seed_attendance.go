package main

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"

	"lintel/internal/attendance"
	"lintel/internal/attendance/workday"
	"lintel/internal/calendar"
	"lintel/internal/identity"
	"lintel/internal/postgres"
	"lintel/internal/user"
)

const historyDays = 31

// shiftPattern is when a group of people works. Office staff have no rota.
type shiftPattern struct {
	start time.Duration
	// rota names the members. They alternate between rotaWorkWeeks, and work on holidays too.
	rota []string
}

var (
	officePattern = shiftPattern{start: 9 * time.Hour}
	// The shifts overlap and the work weeks cover every weekday, so someone is always on site.
	rotaPatterns = []shiftPattern{
		{6 * time.Hour, []string{"Leo Santos", "Arjun Patel", "Chloé Martin", "Oliver Grant", "Quynh Tran", "Rosa Delgado"}},
		{8 * time.Hour, []string{"Omar Haddad", "Fatima Zahra", "Mei Tanaka", "Kavya Reddy", "Paulo Ferreira", "Uma Krishnan", "Wen Zhao"}},
		{14 * time.Hour, []string{"Samuel Adeyemi", "Diego Álvarez", "Sofia Rossi", "Tariq Aziz"}},
		{22 * time.Hour, []string{"Jonas Weber", "Farhan Ali", "Viktor Horvat", "Bilal Sheikh"}},
	}
	rotaWorkWeeks = [][]int16{{3, 4, 5, 6, 7}, {1, 2, 3, 6, 7}}
	notInToday    = []string{"Asha Rao", "Mei Tanaka", "Noor Rahman"}
)

// shift is one person's planned work on one date.
type shift struct {
	person      identity.Caller
	date        time.Time
	inAt, outAt time.Time
}

// timedStep is a service call that takes place at a past time.
type timedStep struct {
	at  time.Time
	run func(ctx context.Context) error
}

func seedAttendance(ctx context.Context, s *seeder) error {
	var steps []timedStep
	for _, person := range s.users {
		shifts, err := s.planShifts(ctx, person)
		if err != nil {
			return fmt.Errorf("plan shifts of %s: %w", person.FullName, err)
		}
		steps = append(steps, s.buildShiftSteps(person, shifts)...)
	}

	slices.SortStableFunc(steps, func(a, b timedStep) int { return a.at.Compare(b.at) })
	for _, step := range steps {
		if step.at.After(s.now) {
			break
		}
		s.setTime(step.at)
		if err := step.run(ctx); err != nil {
			return fmt.Errorf("seed attendance at %s: %w", step.at, err)
		}
	}
	return nil
}

// planShifts returns the person's shifts up to today, newest first.
func (s *seeder) planShifts(ctx context.Context, person identity.Caller) ([]shift, error) {
	pattern, workWeek, err := s.assignPattern(ctx, person)
	if err != nil {
		return nil, err
	}
	today := calendar.GetDate(s.now, s.organization.Location)
	firstDate := today.AddDate(0, 0, -historyDays)
	datesOff, err := s.listDatesOff(ctx, person, pattern, firstDate, today)
	if err != nil {
		return nil, err
	}

	var shifts []shift
	for date := today; !date.Before(firstDate); date = date.AddDate(0, 0, -1) {
		if !calendar.IsInWorkWeek(date, workWeek) || slices.ContainsFunc(datesOff, date.Equal) {
			continue
		}
		start := calendar.GetStartOfDay(date, s.organization.Location).Add(pattern.start)
		shifts = append(shifts, shift{
			person: person, date: date,
			inAt: start.Add(s.pickMinutes(-25, 12)), outAt: start.Add(8*time.Hour + s.pickMinutes(13, 50)),
		})
	}
	return shifts, nil
}

func (s *seeder) assignPattern(ctx context.Context, person identity.Caller) (shiftPattern, []int16, error) {
	for _, pattern := range rotaPatterns {
		if index := slices.Index(pattern.rota, person.FullName); index >= 0 {
			workWeek := rotaWorkWeeks[index%len(rotaWorkWeeks)]
			s.setTime(s.now.AddDate(0, 0, -historyDays-1))
			_, err := s.app.Users.Update(ctx, s.admin, person.UserID, user.UpdateInput{WorkWeek: nullable.NewNullableWithValue(workWeek)})
			return pattern, workWeek, err
		}
	}
	return officePattern, s.organization.WorkWeek, nil
}

func (s *seeder) listDatesOff(ctx context.Context, person identity.Caller, pattern shiftPattern, from, to time.Time) ([]time.Time, error) {
	leaveDays, err := s.app.DB.ListApprovedLeaveDays(ctx, postgres.ListApprovedLeaveDaysParams{
		OrganizationID: s.organization.ID, UserID: person.UserID, FromDate: from, ToDate: to,
	})
	var dates []time.Time
	for _, leaveDay := range leaveDays {
		dates = append(dates, leaveDay.Date)
	}
	if err != nil || pattern.rota != nil {
		return dates, err
	}
	holidays, err := s.app.DB.ListHolidayDatesBetween(ctx, postgres.ListHolidayDatesBetweenParams{
		OrganizationID: s.organization.ID, FromDate: from, ToDate: to,
	})
	return append(dates, holidays...), err
}

// pickMinutes returns a random duration of minMinutes to maxMinutes, in whole seconds.
func (s *seeder) pickMinutes(minMinutes, maxMinutes int) time.Duration {
	return time.Duration(minMinutes*60+s.random.IntN((maxMinutes-minMinutes)*60)) * time.Second
}

// buildPunch returns a punch at one of the gates of the person's usual site.
func (s *seeder) buildPunch(person identity.Caller, direction workday.Direction) attendance.PunchInput {
	siteName, gateNames := "Riverside Plant", []string{"Main gate", "Main gate", "Main gate", "Loading dock"}
	if manager := s.usersByName["Henrik Larsen"]; manager.IsUser(&person.UserID) || manager.IsUser(person.ReportingHeadID) {
		siteName, gateNames = "Hilltop Warehouse", []string{"North gate", "Staff entrance"}
	}
	site, gate := s.sitesByName[siteName], s.gatesByName[gateNames[s.random.IntN(len(gateNames))]]

	proof := attendance.Proof{Method: attendance.MethodNFC, NFCTagID: gate.NfcTagID}
	switch choice := s.random.IntN(10); {
	case choice < 3:
		proof = attendance.Proof{Method: attendance.MethodQR, QRPayload: &gate.QRPayload}
	case choice == 3 && gate.BeaconUuid != nil:
		beacon := attendance.Beacon{UUID: *gate.BeaconUuid, Major: *gate.BeaconMajor, Minor: *gate.BeaconMinor, RSSI: -62}
		proof = attendance.Proof{Method: attendance.MethodBLE, Beacon: &beacon}
	}

	const spreadDegrees = 0.001
	position := attendance.Position{
		Lat:       site.Lat + (s.random.Float64()-0.5)*spreadDegrees,
		Lng:       site.Lng + (s.random.Float64()-0.5)*spreadDegrees,
		AccuracyM: float64(5 + s.random.IntN(20)),
	}
	return attendance.PunchInput{ID: uuid.New(), Proof: proof, Direction: direction, Fix: &attendance.Fix{Position: position}}
}
