package main

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"lintel/internal/approval"
	"lintel/internal/attendance"
	"lintel/internal/attendance/workday"
	"lintel/internal/calendar"
	"lintel/internal/decision"
	"lintel/internal/identity"
)

// incident is how one shift departs from a plain in and out. Ravi Menon marks and decides.
type incident struct {
	hasNoPunches  bool
	hasNoOut      bool
	hasNoLocation bool
	inDelay       time.Duration
	markReason    string
	// correctionReason requests the planned times. Without a decision the request stays pending.
	correctionReason string
	decision         approval.Status
	comment          string
}

// incidentsByName is keyed by name, then by shift, where 1 is the last shift before today.
var incidentsByName = map[string]map[int]incident{
	"Asha Rao": {
		2: {hasNoOut: true},
		3: {hasNoPunches: true, markReason: "At the supplier audit with me."},
		4: {inDelay: 70 * time.Minute, correctionReason: "I left my phone in the car.", decision: approval.StatusApproved},
		7: {
			hasNoPunches: true, correctionReason: "I worked from home.",
			decision: approval.StatusRejected, comment: "Please apply for casual leave for this day.",
		},
	},
	"Daniel Kim":    {1: {hasNoPunches: true, correctionReason: "Customer visit all day."}},
	"Ivy Chen":      {1: {hasNoOut: true, correctionReason: "My phone battery died before I left."}},
	"Nina Petrov":   {2: {inDelay: 80 * time.Minute, correctionReason: "I came in with a delivery and forgot to punch."}},
	"Fatima Zahra":  {1: {hasNoLocation: true}, 9: {hasNoPunches: true}},
	"Yasmin Karimi": {1: {hasNoOut: true, correctionReason: "I left by the fire exit during the drill."}},
	"Zoe Papadakis": {1: {hasNoLocation: true}},
	"Isaac Mensah":  {3: {hasNoPunches: true}, 11: {hasNoOut: true}},
}

// buildShiftSteps returns the steps of shifts, which are newest first.
func (s *seeder) buildShiftSteps(person identity.Caller, shifts []shift) []timedStep {
	today := calendar.GetDate(s.now, s.organization.Location)
	var steps []timedStep
	pastShiftCount := 0
	for _, planned := range shifts {
		event := incident{hasNoPunches: slices.Contains(notInToday, person.FullName)}
		if planned.date.Before(today) {
			pastShiftCount++
			event = incidentsByName[person.FullName][pastShiftCount]
		}
		if !event.hasNoPunches {
			steps = append(steps, s.buildPunchSteps(planned, event)...)
		}
		if event.markReason != "" {
			steps = append(steps, s.buildMarkStep(planned, event.markReason))
		}
		if event.correctionReason != "" {
			steps = append(steps, s.buildCorrectionStep(planned, event))
		}
	}
	return steps
}

func (s *seeder) buildPunchSteps(planned shift, event incident) []timedStep {
	buildStep := func(at time.Time, punch attendance.PunchInput) timedStep {
		return timedStep{at, func(ctx context.Context) error {
			_, err := s.app.Attendance.Punch(ctx, planned.person, punch)
			return err
		}}
	}
	in := s.buildPunch(planned.person, workday.DirectionIn)
	if event.hasNoLocation {
		in.Fix, in.Proof = nil, attendance.Proof{Method: attendance.MethodNFC, NFCTagID: s.gatesByName["Main gate"].NfcTagID}
	}
	inStep := buildStep(planned.inAt.Add(event.inDelay), in)
	if event.hasNoOut {
		return []timedStep{inStep, {s.getAutoOutTime(planned).Add(time.Minute), s.app.Attendance.RecordAutoOuts}}
	}
	return []timedStep{inStep, buildStep(planned.outAt, s.buildPunch(planned.person, workday.DirectionOut))}
}

func (s *seeder) buildMarkStep(planned shift, reason string) timedStep {
	return timedStep{planned.outAt, func(ctx context.Context) error {
		_, err := s.app.Attendance.CreateEdit(ctx, s.usersByName["Ravi Menon"], attendance.Edit{
			ID: uuid.New(), Kind: attendance.KindSupervisorMark, UserID: &planned.person.UserID,
			Date: planned.date, InTime: new("09:00"), OutTime: new("17:00"), Reason: reason,
		})
		return err
	}}
}

func (s *seeder) buildCorrectionStep(planned shift, event incident) timedStep {
	edit := attendance.Edit{
		ID: uuid.New(), Kind: attendance.KindCorrection, Date: planned.date, Reason: event.correctionReason,
		InTime:  new(calendar.FormatWallClock(planned.inAt, s.organization.Location)),
		OutTime: new(calendar.FormatWallClock(planned.outAt.Truncate(5*time.Minute), s.organization.Location)),
	}
	return timedStep{s.getAutoOutTime(planned).Add(s.pickMinutes(10, 90)), func(ctx context.Context) error {
		if _, err := s.app.Attendance.CreateEdit(ctx, planned.person, edit); err != nil || event.decision == "" {
			return err
		}
		_, err := s.app.Decisions.Decide(ctx, s.usersByName["Ravi Menon"], decision.Input{
			Decision: approval.Decision{ID: edit.ID, Kind: approval.KindAttendance, Status: event.decision, Comment: event.comment},
		})
		return err
	}}
}

func (s *seeder) getAutoOutTime(planned shift) time.Time {
	return planned.inAt.Add(time.Duration(s.organization.AutoPunchOutHours) * time.Hour)
}
