package attendance_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/internal/servertest"
)

// These tests spell out the JSON names, which the generated types would follow through a rename.

func decodeOnlyItem(t *testing.T, response *servertest.Response) servertest.JSON {
	t.Helper()
	list := servertest.Decode[struct {
		Items []servertest.JSON `json:"items"`
	}](response)
	require.Len(t, list.Items, 1)
	return list.Items[0]
}

func TestPunchesWithOnlyTheCoreFieldsMakeADay(t *testing.T) {
	f := newFixture(t)
	location := servertest.JSON{"lat": servertest.SiteLat, "lng": servertest.SiteLng, "accuracyM": 8}
	queuedIn := servertest.JSON{
		"id": uuid.New(), "method": "qr", "qrPayload": f.org.Gate.QrPayload, "location": location,
		"direction": "in", "at": "2027-03-08T06:30:00+05:30", "offlineQueued": true,
	}

	f.employee.Post("/punch/sync", servertest.JSON{"sentAt": "2027-03-08T09:00:00Z", "punches": []any{queuedIn}}).RequireSuccess()
	f.employee.Post("/punch", servertest.JSON{"id": uuid.New(), "method": "nfc", "nfcTagId": f.org.Gate.NfcTagID}).RequireSuccess()

	expected := servertest.JSON{
		"userId": f.employee.ID.String(), "date": "2027-03-08", "status": "present", "source": "self",
		"firstIn": "2027-03-08T01:00:00Z", "lastOut": "2027-03-08T09:00:00Z", "workedMinutes": 480.0,
	}
	assert.Subset(t, decodeOnlyItem(t, f.employee.Get("/attendance?from=2027-03-08&to=2027-03-08")), expected)
}

func TestCorrectionWithOnlyTheCoreFieldsIsDecidedUnderItsOwnID(t *testing.T) {
	f := newFixture(t)
	id := uuid.NewString()
	correction := servertest.JSON{"id": id, "date": "2027-03-05", "inTime": "09:00", "outTime": "17:00", "reason": "No phone"}
	f.employee.Post("/attendance/corrections", correction).RequireSuccess()
	require.Equal(t, id, decodeOnlyItem(t, f.supervisor.Get("/approvals?kind=attendance"))["id"])

	f.supervisor.Post("/approvals/"+id+"/decision", servertest.JSON{"kind": "attendance", "decision": "approved"}).RequireSuccess()

	actual := decodeOnlyItem(t, f.supervisor.Get("/attendance?from=2027-03-05&to=2027-03-05&userId="+f.employee.ID.String()))
	assert.Subset(t, actual, servertest.JSON{"status": "corrected", "workedMinutes": 480.0})
}
