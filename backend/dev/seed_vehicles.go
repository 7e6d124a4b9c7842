package main

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"lintel/internal/approval"
	"lintel/internal/calendar"
	"lintel/internal/decision"
	"lintel/internal/vehicle"
)

const vehicleHistoryDayCount = 7

type vehicleSeed struct {
	plate, vehicleType, driver, employeeName, gateName string
	// age is the time since today's entry. Zero means that the vehicle has not come today.
	age time.Duration
}

var knownVehicleSeeds = []vehicleSeed{
	{"KA 03 NB 0917", "car", "Mira Okafor", "Mira Okafor", "Main gate", 190 * time.Minute},
	{"KA 04 MT 6652", "car", "Henrik Larsen", "Henrik Larsen", "North gate", 175 * time.Minute},
	{"KA 51 HF 7730", "bike", "Daniel Kim", "Daniel Kim", "Main gate", 160 * time.Minute},
	{"KA 01 AB 4410", "car", "Asha Rao", "Asha Rao", "Main gate", 140 * time.Minute},
	{"KA 52 C 1184", "truck", "Manjunath Gowda", "", "Loading dock", 125 * time.Minute},
	{"KA 02 JP 3308", "car", "Ravi Menon", "Ravi Menon", "Main gate", 0},
	{"KA 05 LQ 9021", "bike", "Ivy Chen", "Ivy Chen", "Main gate", 0},
}

var unknownVehicleSeeds = []struct {
	vehicleSeed
	status  approval.Status
	comment string
}{
	{vehicleSeed{"TN 09 BZ 5546", "other", "Karthik Raj", "", "Loading dock", 110 * time.Minute}, approval.StatusRejected, "No delivery is booked for today."},
	{vehicleSeed{"MH 12 RK 8080", "car", "Laura Becker", "Nina Petrov", "Main gate", 35 * time.Minute}, approval.StatusApproved, ""},
	{vehicleSeed{"KA 05 MX 2291", "truck", "Imran Shah", "Daniel Kim", "Main gate", 6 * time.Minute}, approval.StatusPending, ""},
}

// seedVehicles adds the register, a week of its entries and exits, and today's arrivals.
func seedVehicles(ctx context.Context, s *seeder) error {
	s.setTime(s.now.AddDate(0, 0, -2*vehicleHistoryDayCount))
	for _, seed := range knownVehicleSeeds {
		if _, err := s.app.Vehicles.AddToRegister(ctx, s.admin, uuid.New(), s.buildVehicleDetails(seed)); err != nil {
			return fmt.Errorf("register plate %q: %w", seed.plate, err)
		}
	}

	// Counting back from the day of the earliest arrival keeps the logs in time order after midnight.
	lastDate := calendar.GetDate(s.now.Add(-knownVehicleSeeds[0].age), s.organization.Location)
	for date := lastDate.AddDate(0, 0, -vehicleHistoryDayCount); date.Before(lastDate); date = date.AddDate(0, 0, 1) {
		if err := s.seedVehicleDay(ctx, date); err != nil {
			return err
		}
	}
	return s.seedVehicleArrivals(ctx)
}

func (s *seeder) seedVehicleDay(ctx context.Context, date time.Time) error {
	if !calendar.IsInWorkWeek(date, s.organization.WorkWeek) {
		return nil
	}
	at := calendar.GetStartOfDay(date, s.organization.Location)
	for _, direction := range []string{"in", "out"} {
		at = at.Add(8 * time.Hour)
		for _, seed := range knownVehicleSeeds {
			at = at.Add(time.Duration(2+s.random.IntN(15)) * time.Minute)
			if _, err := s.logVehicle(ctx, seed, direction, at); err != nil {
				return err
			}
		}
	}
	return nil
}

func (s *seeder) seedVehicleArrivals(ctx context.Context) error {
	for _, seed := range knownVehicleSeeds {
		if seed.age == 0 {
			continue
		}
		if _, err := s.logVehicle(ctx, seed, "in", s.now.Add(-seed.age)); err != nil {
			return err
		}
	}
	for _, seed := range unknownVehicleSeeds {
		log, err := s.logVehicle(ctx, seed.vehicleSeed, "in", s.now.Add(-seed.age))
		if err == nil && seed.status != approval.StatusPending {
			s.setTime(log.At.Add(time.Minute))
			_, err = s.app.Decisions.Decide(ctx, s.usersByName["Ravi Menon"], decision.Input{
				Decision: approval.Decision{ID: log.ID, Kind: approval.KindVehicle, Status: seed.status, Comment: seed.comment},
			})
		}
		if err != nil {
			return fmt.Errorf("seed entry of plate %q: %w", seed.plate, err)
		}
	}
	return nil
}

func (s *seeder) logVehicle(ctx context.Context, seed vehicleSeed, direction string, at time.Time) (vehicle.Log, error) {
	guardName := "Omar Haddad"
	if seed.gateName == "North gate" {
		guardName = "Bilal Sheikh"
	}
	s.setTime(at)
	return s.app.Vehicles.CreateLog(ctx, s.usersByName[guardName], vehicle.LogInput{
		Details: s.buildVehicleDetails(seed), ID: uuid.New(), Direction: direction, GateID: s.gatesByName[seed.gateName].ID,
	})
}

func (s *seeder) buildVehicleDetails(seed vehicleSeed) vehicle.Details {
	details := vehicle.Details{Plate: seed.plate, Type: seed.vehicleType, Driver: seed.driver}
	if employee, ok := s.usersByName[seed.employeeName]; ok {
		details.LinkedUserID = &employee.UserID
	}
	return details
}
