package gate_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/internal/gateproof"
	"lintel/internal/httpapi/generated"
	"lintel/internal/servertest"
)

func getGatePath(gate generated.Gate) string {
	return "/gates/" + gate.ID.String()
}

func buildGateRequest(org *servertest.Organization) generated.GateCreate {
	return generated.GateCreate{ID: uuid.New(), SiteID: org.Site.ID, Name: "Loading dock"}
}

func listGates(org *servertest.Organization, query string) []generated.Gate {
	return servertest.Decode[generated.GateList](org.Admin.Get("/gates?" + query)).Items
}

func TestGateSecretIsStoredEncrypted(t *testing.T) {
	server := servertest.Start(t)
	gate := server.CreateOrganization().Gate

	secret, err := server.Keyring.Decrypt(servertest.QueryValue[[]byte](server, "SELECT qr_secret_encrypted FROM gates"))

	require.NoError(t, err)
	assert.True(t, gateproof.VerifyQRPayload(gate.QrPayload, secret))
}

func TestRetriedCreateReturnsStoredGate(t *testing.T) {
	org := servertest.Start(t).CreateOrganization()
	request := buildGateRequest(org)
	expected := servertest.Decode[generated.Gate](org.Admin.Post("/gates", request))

	actual := servertest.Decode[generated.Gate](org.Admin.Post("/gates", request))

	assert.Equal(t, expected, actual)
}

func TestTypedTagIDIsNormalized(t *testing.T) {
	org := servertest.Start(t).CreateOrganization()
	request := buildGateRequest(org)
	request.NfcTagID = new(" 04:a2-24 5b ")

	actual := servertest.Decode[generated.Gate](org.Admin.Post("/gates", request))

	assert.Equal(t, new("04A2245B"), actual.NfcTagID)
}

func TestInvalidGateFieldsAreRejected(t *testing.T) {
	org := servertest.Start(t).CreateOrganization()
	updateByErrorCode := map[string]servertest.JSON{
		"fieldRequired":    {"name": " "},
		"invalidTagId":     {"nfcTagId": "main door"},
		"incompleteBeacon": {"beaconMinor": nil},
	}

	for errorCode, update := range updateByErrorCode {
		org.Admin.Patch(getGatePath(org.Gate), update).RequireProblem(http.StatusUnprocessableEntity, errorCode)
	}
}

func TestGatesCannotShareNameTagOrBeacon(t *testing.T) {
	org := servertest.Start(t).CreateOrganization()
	dock := org.AddGate(org.Site, "Loading dock")
	updateByErrorCode := map[string]servertest.JSON{
		"gateNameTaken": {"name": "MAIN gate"},
		"tagTaken":      {"nfcTagId": org.Gate.NfcTagID},
		"beaconTaken":   {"beaconUuid": org.Gate.BeaconUUID},
	}

	for errorCode, update := range updateByErrorCode {
		org.Admin.Patch(getGatePath(dock), update).RequireProblem(http.StatusConflict, errorCode)
	}
}

func TestNullRemovesOnlyTheTag(t *testing.T) {
	org := servertest.Start(t).CreateOrganization()
	expected := org.Gate
	expected.NfcTagID = nil

	org.Admin.Patch(getGatePath(org.Gate), servertest.JSON{"nfcTagId": nil}).RequireSuccess()

	assert.Equal(t, []generated.Gate{expected}, listGates(org, ""))
}

func TestRotatingSecretReplacesQRPayload(t *testing.T) {
	org := servertest.Start(t).CreateOrganization()

	rotated := servertest.Decode[generated.Gate](org.Admin.Post(getGatePath(org.Gate)+"/rotate-secret", nil))

	assert.NotEqual(t, org.Gate.QrPayload, rotated.QrPayload)
	assert.Equal(t, []generated.Gate{rotated}, listGates(org, ""))
}

func TestArchivingGateFreesItsTag(t *testing.T) {
	org := servertest.Start(t).CreateOrganization()
	org.Admin.Post(getGatePath(org.Gate)+"/archive", nil).RequireSuccess()
	request := buildGateRequest(org)
	request.NfcTagID = org.Gate.NfcTagID

	replacement := servertest.Decode[generated.Gate](org.Admin.Post("/gates", request))

	assert.Equal(t, []generated.Gate{replacement}, listGates(org, ""))
}

func TestArchivedSiteAcceptsNoGate(t *testing.T) {
	org := servertest.Start(t).CreateOrganization()
	org.Admin.Post("/sites/"+org.Site.ID.String()+"/archive", nil).RequireSuccess()

	org.Admin.Post("/gates", buildGateRequest(org)).RequireProblem(http.StatusNotFound, "siteNotFound")
}

func TestGatesAreFilteredBySite(t *testing.T) {
	org := servertest.Start(t).CreateOrganization()
	depot := org.AddSite("Depot")

	expected := []generated.Gate{org.AddGate(depot, "Main gate")}

	assert.Equal(t, expected, listGates(org, "siteId="+depot.ID.String()))
}

func TestGateIsIsolatedFromOtherOrganizations(t *testing.T) {
	server := servertest.Start(t)
	org, otherOrg := server.CreateOrganization(), server.CreateOrganization()
	outsider, path := otherOrg.Admin, getGatePath(org.Gate)
	reusedID := buildGateRequest(otherOrg)
	reusedID.ID = org.Gate.ID

	outsider.Get(path).RequireProblem(http.StatusNotFound, "gateNotFound")
	outsider.Patch(path, servertest.JSON{"name": "Renamed"}).RequireProblem(http.StatusNotFound, "gateNotFound")
	for _, action := range []string{"/archive", "/rotate-secret", "/poster-link"} {
		outsider.Post(path+action, nil).RequireProblem(http.StatusNotFound, "gateNotFound")
	}
	outsider.Post("/gates", buildGateRequest(org)).RequireProblem(http.StatusNotFound, "siteNotFound")
	outsider.Post("/gates", reusedID).RequireProblem(http.StatusConflict, "idConflict")

	assert.Empty(t, listGates(otherOrg, "siteId="+org.Site.ID.String()))
	assert.Equal(t, []generated.Gate{org.Gate}, listGates(org, ""))
}
