package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"lintel/internal/httpapi/generated"
	"lintel/internal/servertest"
)

func buildVehicleBody(org *servertest.Organization) servertest.JSON {
	return servertest.JSON{"id": uuid.New(), "plate": "KA 01 AB 1234", "type": "car", "driver": "Ana", "direction": "in", "gateId": org.Gate.ID}
}

func TestNullInAnOptionalFieldEqualsOmittingIt(t *testing.T) {
	t.Parallel()
	org := servertest.Start(t).CreateOrganization()
	body := buildVehicleBody(org)
	body["linkedUserId"], body["linkedVisitorId"] = nil, nil

	actual := servertest.Decode[generated.VehicleLog](org.Admin.Post("/vehicles", body))

	assert.Nil(t, actual.LinkedUserID)
}

func TestNullInARequiredFieldIsRejectedByName(t *testing.T) {
	t.Parallel()
	org := servertest.Start(t).CreateOrganization()
	body := buildVehicleBody(org)
	body["gateId"] = nil

	actual := org.Admin.Post("/vehicles", body).RequireProblem(http.StatusBadRequest, "malformedRequest")

	assert.Equal(t, new("gateId"), actual.Field)
}

func TestPatchWithNullClearsOnlyANullableField(t *testing.T) {
	t.Parallel()
	org := servertest.Start(t).CreateOrganization()

	actual := servertest.Decode[servertest.JSON](org.Admin.Patch("/gates/"+org.Gate.ID.String(), servertest.JSON{"name": nil, "nfcTagId": nil}))

	assert.Equal(t, org.Gate.Name, actual["name"])
	assert.Nil(t, actual["nfcTagId"])
}
