package attendance

import (
	"flag"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"lintel/internal/attendance/workday"
	"lintel/internal/calendar"
	"lintel/internal/optional"
	"lintel/internal/postgres"
)

const scenarioMinutes = 10 * 24 * 60

var (
	scenarioStart = getMarchDate(1)
	scenarioEnd   = getMarchDate(31)
)

// checkProperty runs property with a fixed seed, unless the command line has -rapid.seed.
func checkProperty(t *testing.T, property func(*rapid.T)) {
	t.Helper()
	if flag.Lookup("rapid.seed").Value.String() == "0" {
		require.NoError(t, flag.Set("rapid.seed", "20270308"))
		require.NoError(t, flag.Set("rapid.checks", "200"))
	}
	rapid.Check(t, property)
}

// memoryStore applies changes as lockWindow and saveWindow do, with slices in place of tables.
type memoryStore struct {
	postgres.AttendanceRecords
	now time.Time
}

func (s *memoryStore) loadWindow(changeDate time.Time) *window {
	fromDate := getWindowStartDate(changeDate)
	return newWindow(uuid.Nil, uuid.Nil, changeDate, postgres.AttendanceRecords{
		Events: s.listEventsSince(fromDate),
		Edits:  slices.DeleteFunc(slices.Clone(s.Edits), func(row postgres.ListAttendanceEditsSinceRow) bool { return row.Date.Before(fromDate) }),
		Days:   slices.DeleteFunc(slices.Clone(s.Days), func(row postgres.AttendanceDay) bool { return row.Date.Before(fromDate) }),
	})
}

func (s *memoryStore) listEventsSince(fromDate time.Time) []postgres.AccessEvent {
	return slices.DeleteFunc(slices.Clone(s.Events), func(row postgres.AccessEvent) bool { return row.WorkDate.Before(fromDate) })
}

// loadLatestWindow returns the window of a punch made now.
func (s *memoryStore) loadLatestWindow() *window {
	if w := s.loadWindow(calendar.GetDate(s.now, time.UTC)); len(w.stored.Edits) > 0 {
		return w
	}
	var latestDate time.Time
	for _, event := range s.Events {
		if !isAutoOut(event) && event.WorkDate.After(latestDate) {
			latestDate = event.WorkDate
		}
	}
	return newLatestWindow(uuid.Nil, uuid.Nil, s.listEventsSince(latestDate), s.now)
}

func (s *memoryStore) saveWindow(w *window) {
	changes := w.computeChanges(s.now)

	for _, event := range changes.updatedEvents {
		s.Events = slices.DeleteFunc(s.Events, func(row postgres.AccessEvent) bool { return row.ID == event.ID })
	}
	s.Events = slices.Concat(s.Events, changes.updatedEvents, changes.insertedEvents)
	for _, day := range slices.Concat(changes.upsertedDays, changes.deletedDays) {
		s.Days = slices.DeleteFunc(s.Days, func(row postgres.AttendanceDay) bool { return row.Date.Equal(day.Date) })
	}
	s.Days = append(s.Days, changes.upsertedDays...)
	slices.SortFunc(s.Days, func(a, b postgres.AttendanceDay) int { return a.Date.Compare(b.Date) })
}

func (s *memoryStore) runJob() {
	for _, day := range s.Days {
		if day.HasUnrecordedAutoOut || (day.AutoOutAt != nil && day.AutoOutAt.Before(s.now)) {
			w := s.loadWindow(day.Date)
			for _, interval := range w.listUnrecordedAutoOuts(w.derive(s.now)) {
				w.events = append(w.events, buildAutoOut(*w.findEvent(interval.InID), interval.End, time.UTC))
			}
			s.saveWindow(w)
			return
		}
	}
}

// record is a punch or an edit, which can be delivered at any time after readyAt.
type record struct {
	punch   *postgres.AccessEvent
	edit    *postgres.ListAttendanceEditsSinceRow
	readyAt time.Time
}

func (s *memoryStore) deliverRecord(item record) {
	isOnline := item.readyAt.After(s.now)
	if isOnline {
		s.now = item.readyAt
	}
	if item.edit != nil {
		s.Edits = append(s.Edits, *item.edit)
		s.saveWindow(s.loadWindow(item.edit.Date))
		return
	}
	w := s.loadWindow(item.punch.LocalDate)
	if isOnline {
		w = s.loadLatestWindow()
	}
	w.events = append(w.events, *item.punch)
	s.saveWindow(w)
}

func drawPunches(t *rapid.T) []record {
	limitHours := rapid.SampledFrom([]int{1, 12, 24}).Draw(t, "limitHours")
	gapSeconds := rapid.OneOf(rapid.IntRange(0, 90), rapid.IntRange(600, 5*3600), rapid.IntRange(7*3600, 26*3600))
	at := scenarioStart
	var records []record
	for index, gap := range rapid.SliceOfN(gapSeconds, 10, 40).Draw(t, "gapSeconds") {
		at = at.Add(time.Duration(gap) * time.Second)
		records = append(records, record{readyAt: at, punch: &postgres.AccessEvent{
			ID: uuid.UUID{rapid.Byte().Draw(t, "idPrefix"), byte(index + 1)}, At: at,
			LocalDate: calendar.GetDate(at, time.UTC), LimitHours: limitHours,
			RequestedDirection: optional.OmitZero(rapid.SampledFrom([]string{"", "in", "out"}).Draw(t, "direction")),
		}})
	}
	return records
}

func drawEdit(t *rapid.T) record {
	start := scenarioStart.Add(time.Duration(rapid.IntRange(0, scenarioMinutes).Draw(t, "startMinute")) * time.Minute)
	minutes := rapid.IntRange(1, 24*60-1).Draw(t, "minutes")
	end := start.Add(time.Duration(minutes) * time.Minute)
	return record{readyAt: end, edit: &postgres.ListAttendanceEditsSinceRow{
		Kind: string(rapid.SampledFrom([]RequestKind{KindCorrection, KindSupervisorMark}).Draw(t, "kind")),
		Date: calendar.GetDate(start, time.UTC), InAt: &start, OutAt: &end, RequestedMinutes: &minutes, CreatedAt: end,
	}}
}

// drawDeliveredStore delivers random records in a random order, and runs the job at random times.
func drawDeliveredStore(t *rapid.T) *memoryStore {
	records := slices.Concat(drawPunches(t), rapid.SliceOfN(rapid.Custom(drawEdit), 0, 6).Draw(t, "edits"))
	records = rapid.Permutation(records).Draw(t, "deliveryOrder")
	// The first records arrive as they happen, and the others late.
	onlineCount := rapid.IntRange(0, len(records)).Draw(t, "onlineCount")
	slices.SortFunc(records[:onlineCount], func(a, b record) int { return a.readyAt.Compare(b.readyAt) })

	store := &memoryStore{}
	for _, item := range records {
		store.deliverRecord(item)
		if rapid.Bool().Draw(t, "runsJob") {
			store.now = store.now.Add(time.Duration(rapid.IntRange(0, 30).Draw(t, "jobDelayHours")) * time.Hour)
			store.runJob()
		}
	}
	store.now = scenarioEnd
	store.runJob()
	return store
}

func TestStoredRowsDoNotDependOnDeliveryOrderOrJobTiming(t *testing.T) {
	checkProperty(t, func(t *rapid.T) {
		store := drawDeliveredStore(t)
		wholeHistory := newWindow(uuid.Nil, uuid.Nil, scenarioStart, store.AttendanceRecords)

		changes := wholeHistory.computeChanges(scenarioEnd)

		require.Empty(t, changes.updatedEvents)
		require.Empty(t, changes.upsertedDays)
		require.Empty(t, changes.deletedDays)
		require.Empty(t, wholeHistory.listUnrecordedAutoOuts(wholeHistory.derive(scenarioEnd)))
	})
}

func TestNoMinuteIsCountedTwice(t *testing.T) {
	checkProperty(t, func(t *rapid.T) {
		store := drawDeliveredStore(t)
		intervals := newWindow(uuid.Nil, uuid.Nil, scenarioStart, store.AttendanceRecords).derive(scenarioEnd).CountedIntervals

		var actual time.Duration
		for _, day := range store.Days {
			actual += time.Duration(day.WorkedMinutes) * time.Minute
		}

		roundingTolerance := time.Duration(len(store.Days)) * 30 * time.Second
		require.LessOrEqual(t, actual, measureUnion(intervals)+roundingTolerance)
	})
}

// measureUnion returns the time that at least one of intervals covers.
func measureUnion(intervals []workday.Interval) time.Duration {
	var bounds []time.Time
	for _, interval := range intervals {
		bounds = append(bounds, interval.Start, interval.End)
	}
	slices.SortFunc(bounds, time.Time.Compare)
	var total time.Duration
	for index := 1; index < len(bounds); index++ {
		start, end := bounds[index-1], bounds[index]
		if slices.ContainsFunc(intervals, func(interval workday.Interval) bool { return interval.Overlaps(start, end) }) {
			total += end.Sub(start)
		}
	}
	return total
}
