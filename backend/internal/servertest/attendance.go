package servertest

import (
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"github.com/oapi-codegen/runtime/types"

	"lintel/internal/httpapi/generated"
)

// BuildLocation returns a fix that is distanceM north of the center of a site from AddSite.
func BuildLocation(distanceM, accuracyM float64) nullable.Nullable[generated.PunchLocation] {
	const metersPerDegree = 111_195
	return nullable.NewNullableWithValue(generated.PunchLocation{
		Lat: SiteLat + distanceM/metersPerDegree, Lng: SiteLng, AccuracyM: &accuracyM,
	})
}

// BuildPunch returns a valid NFC punch at gate, inside its site and without a direction.
func BuildPunch(gate generated.Gate) generated.PunchInput {
	return generated.PunchInput{
		ID: uuid.New(), Method: generated.PunchMethodNfc, NfcTagID: gate.NfcTagID, Location: BuildLocation(0, 8),
	}
}

// BuildQueuedPunch returns a valid QR punch at gate, made offline inside its site.
func BuildQueuedPunch(gate generated.Gate, direction generated.Direction, at time.Time) generated.QueuedPunchInput {
	return generated.QueuedPunchInput{
		ID: uuid.New(), Method: generated.PunchMethodQr, QrPayload: &gate.QrPayload, Location: BuildLocation(0, 8),
		Direction: direction, At: at,
	}
}

// BuildCorrection returns a correction of the sender's own day.
func BuildCorrection(date time.Time, inTime, outTime string) generated.CorrectionInput {
	return generated.CorrectionInput{
		ID: uuid.New(), Date: types.Date{Time: date}, InTime: inTime, OutTime: outTime, Reason: "My phone battery died.",
	}
}

// BuildMark returns a mark without times for member.
func BuildMark(member *User, date time.Time) generated.MarkInput {
	return generated.MarkInput{ID: uuid.New(), UserID: member.ID, Date: types.Date{Time: date}, Reason: "Customer visit"}
}

// Punch punches at gate now.
func (c *Client) Punch(gate generated.Gate, direction generated.Direction) generated.PunchResult {
	c.server.t.Helper()
	punch := BuildPunch(gate)
	punch.Direction = &direction
	return Decode[generated.PunchResult](c.Post("/punch", punch))
}

// SyncPunches sends queued punches from a phone whose clock is right.
func (c *Client) SyncPunches(punches ...generated.QueuedPunchInput) []generated.PunchSyncItem {
	c.server.t.Helper()
	batch := generated.PunchSyncInput{SentAt: c.server.Clock.Now(), Punches: punches}
	return Decode[generated.PunchSyncResult](c.Post("/punch/sync", batch)).Items
}

// GetPunchState returns the client's own punch state.
func (c *Client) GetPunchState() generated.PunchState {
	c.server.t.Helper()
	return Decode[generated.PunchOverview](c.Get("/punch/status")).State
}

// CreateCorrection sends correction.
func (c *Client) CreateCorrection(correction generated.CorrectionInput) generated.AttendanceRequest {
	c.server.t.Helper()
	return Decode[generated.AttendanceRequest](c.Post("/attendance/corrections", correction))
}

// CreateMark sends mark.
func (c *Client) CreateMark(mark generated.MarkInput) generated.AttendanceRequest {
	c.server.t.Helper()
	return Decode[generated.AttendanceRequest](c.Post("/attendance/marks", mark))
}

// GetTimeline returns the client's own timeline of date.
func (c *Client) GetTimeline(date time.Time) generated.AttendanceTimeline {
	c.server.t.Helper()
	return Decode[generated.AttendanceTimeline](c.Get("/attendance/days/" + date.Format(time.DateOnly)))
}
