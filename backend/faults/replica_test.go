//go:build faults

package faults

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"lintel/internal/realtime"
	"lintel/internal/servertest"
)

// The punch goes to the binary, and the client is connected to the server of the test's process.
func TestPunchInOneProcessReachesAClientOfAnother(t *testing.T) {
	d := startDeployment(t)
	connection := d.org.Admin.OpenLiveConnection()

	response, err := d.postJSON(t.Context(), d.employees[0].Token, "/punch", servertest.BuildPunch(d.org.Gate))

	require.NoError(t, err)
	require.Equal(t, http.StatusOK, response.status)
	connection.WaitForTopic(realtime.TopicAttendance)
}
