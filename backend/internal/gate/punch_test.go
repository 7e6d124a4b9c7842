package gate_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"lintel/internal/httpapi/generated"
	"lintel/internal/servertest"
)

func punchByQR(user *servertest.User, gate generated.Gate) *servertest.Response {
	punch := servertest.BuildPunch(gate)
	punch.Method, punch.NfcTagID, punch.QrPayload = generated.PunchMethodQr, nil, &gate.QrPayload
	return user.Post("/punch", punch)
}

func TestOnlyTheNewPosterWorksAfterRotation(t *testing.T) {
	org := servertest.Start(t).CreateOrganization()

	rotated := servertest.Decode[generated.Gate](org.Admin.Post(getGatePath(org.Gate)+"/rotate-secret", nil))

	assert.Equal(t, http.StatusUnprocessableEntity, punchByQR(org.Admin, org.Gate).Status)
	punchByQR(org.Admin, rotated).RequireSuccess()
}

func TestPosterOfArchivedSiteStopsWorking(t *testing.T) {
	org := servertest.Start(t).CreateOrganization()

	org.Admin.Post("/sites/"+org.Site.ID.String()+"/archive", nil).RequireSuccess()

	assert.Equal(t, http.StatusUnprocessableEntity, punchByQR(org.Admin, org.Gate).Status)
}
