package attendance_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"lintel/internal/gateproof"
	"lintel/internal/httpapi/generated"
	"lintel/internal/servertest"
)

type punchChange func(f fixture, punch *generated.PunchInput)

func useQRCode(f fixture, punch *generated.PunchInput) {
	punch.Method, punch.NfcTagID, punch.QrPayload = generated.PunchMethodQr, nil, &f.org.Gate.QrPayload
}

func useBeacon(minor, rssi int) punchChange {
	return func(f fixture, punch *generated.PunchInput) {
		punch.Method, punch.NfcTagID = generated.PunchMethodBle, nil
		punch.Beacon = &generated.BeaconReading{UUID: *f.org.Gate.BeaconUUID, Major: 1, Minor: minor, Rssi: rssi}
	}
}

func TestValidProofIsAccepted(t *testing.T) {
	t.Parallel()
	tests := map[string]punchChange{
		"QR code":              useQRCode,
		"beacon above -75 dBm": useBeacon(2, -74),
		"tag ID in lower case with a separator": func(_ fixture, punch *generated.PunchInput) {
			punch.NfcTagID = new(strings.Replace(strings.ToLower(*punch.NfcTagID), "04", "04:", 1))
		},
	}
	for name, change := range tests {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			punch := servertest.BuildPunch(f.org.Gate)
			change(f, &punch)

			actual := servertest.Decode[generated.PunchResult](f.employee.Post("/punch", punch))

			assert.Equal(t, accepted, actual.PunchStatus)
			assert.Equal(t, f.org.Gate.ID, actual.Event.GateID)
		})
	}
}

func TestInvalidPunchIsRejectedAndNotStored(t *testing.T) {
	t.Parallel()
	tests := map[string]struct {
		expectedCode string
		change       punchChange
	}{
		"beacon at -75 dBm":        {"weakBeaconSignal", useBeacon(2, -75)},
		"beacon without a reading": {"weakBeaconSignal", useBeacon(2, 127)},
		"unknown beacon":           {"unknownGate", useBeacon(3, -60)},
		"no proof":                 {"missingGateProof", func(_ fixture, punch *generated.PunchInput) { punch.NfcTagID = nil }},
		"malformed tag ID":         {"unknownGate", func(_ fixture, punch *generated.PunchInput) { punch.NfcTagID = new("?") }},
		"another organization's tag": {"unknownGate", func(f fixture, punch *generated.PunchInput) {
			punch.NfcTagID = f.CreateOrganization().Gate.NfcTagID
		}},
		"another organization's QR code": {"unknownGate", func(f fixture, punch *generated.PunchInput) {
			punch.Method, punch.QrPayload = generated.PunchMethodQr, &f.CreateOrganization().Gate.QrPayload
		}},
		"QR code with another secret": {"unknownGate", func(f fixture, punch *generated.PunchInput) {
			punch.Method, punch.QrPayload = generated.PunchMethodQr, new(gateproof.SignQRPayload(f.org.Gate.ID, gateproof.GenerateSecret()))
		}},
		"archived gate": {"unknownGate", func(f fixture, _ *generated.PunchInput) {
			f.org.Admin.Post("/gates/"+f.org.Gate.ID.String()+"/archive", nil).RequireSuccess()
		}},
		"beacon without a location": {"locationRequired", func(f fixture, punch *generated.PunchInput) {
			useBeacon(2, -60)(f, punch)
			punch.Location.SetNull()
		}},
		"mocked location": {"mockedLocation", func(_ fixture, punch *generated.PunchInput) {
			punch.Location.Set(generated.PunchLocation{Lat: servertest.SiteLat, Lng: servertest.SiteLng, Mocked: new(true)})
		}},
		"zero coordinates far from the site": {"outsideGeofence", func(_ fixture, punch *generated.PunchInput) {
			punch.Location.Set(generated.PunchLocation{})
		}},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			punch := servertest.BuildPunch(f.org.Gate)
			test.change(f, &punch)

			f.employee.Post("/punch", punch).RequireProblem(http.StatusUnprocessableEntity, test.expectedCode)

			assert.Zero(t, f.countStoredEvents())
		})
	}
}

func TestPunchOutsideIsLabelledWhereTheGeofenceIsOptional(t *testing.T) {
	f := newFixture(t)
	f.org.UpdatePolicy(generated.OrganizationUpdate{GeofenceRequired: new(false)})
	punch := servertest.BuildPunch(f.org.Gate)
	punch.Location = servertest.BuildLocation(2000, 8)

	actual := servertest.Decode[generated.PunchResult](f.employee.Post("/punch", punch))

	assert.Equal(t, new(generated.LocationStatusOutside), actual.Event.LocationStatus)
}

func TestCoordinatesAreStoredEncrypted(t *testing.T) {
	f := newFixture(t)

	f.employee.Punch(f.org.Gate, in)

	assert.NotContains(t, string(servertest.QueryValue[[]byte](f.Server, "SELECT location_encrypted FROM access_events")), "12.97")
	assert.InDelta(t, servertest.SiteLat, f.employee.GetTimeline(getMarchDate(8)).Events[0].Lat.MustGet(), 1e-9)
}

func TestOnlyCoordinatesPastRetentionAreErased(t *testing.T) {
	f := newFixture(t)
	f.org.UpdatePolicy(generated.OrganizationUpdate{RetentionDays: new(10)})
	f.punchAt(in, getMarchTime(8, 9, 0))
	f.punchAt(out, getMarchTime(8, 17, 0))

	f.runJobsAt(getMarchTime(8, 12, 0).Add(10 * 24 * time.Hour))

	events := f.employee.GetTimeline(getMarchDate(8)).Events
	assert.True(t, events[0].Lat.IsNull())
	assert.False(t, events[1].Lat.IsNull())
}
