package main

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"

	"lintel/internal/approval"
	"lintel/internal/calendar"
	"lintel/internal/decision"
	"lintel/internal/identity"
	"lintel/internal/leave"
	"lintel/internal/user"
)

type holidaySeed struct {
	name  string
	month time.Month
	day   int
}

var holidaySeeds = []holidaySeed{
	{"New Year's Day", time.January, 1},
	{"Labor Day", time.May, 1},
	{"Founders' Day", time.September, 15},
	{"Christmas Day", time.December, 25},
}

type leaveSeed struct {
	userName string
	typeName string
	// start and end count working dates from today.
	start, end int
	half       *string
	reason     string
	status     approval.Status
	comment    string
}

// weekendWorker works Wednesday to Sunday, so that someone is on leave at the weekend too.
const weekendWorker = "Paulo Ferreira"

var leaveSeeds = []leaveSeed{
	{userName: "Asha Rao", typeName: "Annual", start: -16, end: -14, reason: "Long weekend away", status: approval.StatusRejected, comment: "We have the stock count that week. Any other week works."},
	{userName: "Asha Rao", typeName: "Sick", start: -4, end: -4, reason: "Fever", status: approval.StatusApproved},
	{userName: "Asha Rao", typeName: "Casual", start: 6, end: 6, half: new("second"), reason: "Bank appointment", status: approval.StatusApproved},
	{userName: "Asha Rao", typeName: "Annual", start: 13, end: 14, reason: "My sister's wedding", status: approval.StatusPending},
	{userName: "Daniel Kim", typeName: "Annual", start: 12, end: 16, reason: "Family trip", status: approval.StatusApproved},
	{userName: "Priya Nair", typeName: "Annual", start: -2, end: 2, reason: "Visiting my parents", status: approval.StatusApproved},
	{userName: "Nina Petrov", typeName: "Casual", start: 4, end: 4, half: new("first"), reason: "Dentist", status: approval.StatusPending},
	{userName: "Hana Novak", typeName: "Sick", start: -1, end: 1, reason: "Flu", status: approval.StatusApproved},
	{userName: weekendWorker, typeName: "Annual", start: -2, end: 3, reason: "Moving house", status: approval.StatusApproved},
	{userName: "Ravi Menon", typeName: "Annual", start: -12, end: -10, status: approval.StatusApproved},
	{userName: "Grace Mwangi", typeName: "Annual", start: 20, end: 24, reason: "School holidays", status: approval.StatusPending},
}

// seedLeave runs before the attendance seed, which leaves out holidays and approved leave.
func seedLeave(ctx context.Context, s *seeder) error {
	s.setTime(s.now.Add(-organizationAge))
	leaveTypes, err := s.app.Leave.AddDefaultTypes(ctx, s.admin)
	if err != nil {
		return err
	}
	typeIDsByName := map[string]uuid.UUID{}
	for _, leaveType := range leaveTypes {
		typeIDsByName[leaveType.Name] = leaveType.ID
	}
	today := calendar.GetDate(s.now, s.organization.Location)
	if err := s.seedDaysOff(ctx, today.Year()); err != nil {
		return err
	}
	_, err = s.app.Leave.CreateAdjustment(ctx, s.admin, leave.AdjustmentInput{
		ID: uuid.New(), UserID: s.usersByName["Asha Rao"].UserID, TypeID: typeIDsByName["Annual"],
		Year: today.Year(), Days: 2, Reason: "Carried over from last year",
	})
	if err != nil {
		return err
	}

	for _, seed := range leaveSeeds {
		period := leave.Period{StartDate: s.addWorkingDates(today, seed.start), EndDate: s.addWorkingDates(today, seed.end), Half: seed.half}
		input := leave.CreateInput{ID: uuid.New(), TypeID: typeIDsByName[seed.typeName], Period: period, Reason: seed.reason}
		if err := s.seedLeaveRequest(ctx, seed, input); err != nil {
			return fmt.Errorf("seed leave of %s: %w", seed.userName, err)
		}
	}
	return nil
}

func (s *seeder) seedDaysOff(ctx context.Context, year int) error {
	for _, seed := range holidaySeeds {
		input := leave.HolidayInput{ID: uuid.New(), Date: calendar.NewDate(year, seed.month, seed.day), Name: seed.name}
		if _, err := s.app.Leave.CreateHoliday(ctx, s.admin, input); err != nil {
			return err
		}
	}
	update := user.UpdateInput{WorkWeek: nullable.NewNullableWithValue([]int16{3, 4, 5, 6, 7})}
	_, err := s.app.Users.Update(ctx, s.admin, s.usersByName[weekendWorker].UserID, update)
	return err
}

func (s *seeder) seedLeaveRequest(ctx context.Context, seed leaveSeed, input leave.CreateInput) error {
	requester := s.usersByName[seed.userName]
	createdAt := s.now
	if input.Period.StartDate.Before(createdAt) {
		createdAt = input.Period.StartDate
	}
	createdAt = createdAt.Add(-time.Duration(2+s.random.IntN(30)) * time.Hour)
	s.setTime(createdAt)
	if _, err := s.app.Leave.Create(ctx, requester, input); err != nil || seed.status == approval.StatusPending {
		return err
	}

	s.setTime(createdAt.Add(time.Hour))
	headIndex := slices.IndexFunc(s.users, func(candidate identity.Caller) bool { return candidate.IsUser(requester.ReportingHeadID) })
	_, err := s.app.Decisions.Decide(ctx, s.users[headIndex], decision.Input{
		Decision: approval.Decision{ID: input.ID, Kind: approval.KindLeave, Status: seed.status, Comment: seed.comment},
	})
	return err
}

// addWorkingDates moves date by count working dates, backwards when count is negative.
func (s *seeder) addWorkingDates(date time.Time, count int) time.Time {
	step := 1
	if count < 0 {
		step = -1
	}
	for count != 0 {
		date = date.AddDate(0, 0, step)
		isHoliday := slices.ContainsFunc(holidaySeeds, func(seed holidaySeed) bool {
			return seed.month == date.Month() && seed.day == date.Day()
		})
		if calendar.IsInWorkWeek(date, s.organization.WorkWeek) && !isHoliday {
			count -= step
		}
	}
	return date
}
