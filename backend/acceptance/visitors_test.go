package acceptance_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/internal/httpapi/generated"
	"lintel/internal/identity"
	"lintel/internal/servertest"
)

func TestCheck06ScannedPassChecksVisitorInAndNotifiesHost(t *testing.T) {
	t.Parallel()
	org := servertest.Start(t).CreateOrganization()
	host, guard := org.AddUser(identity.RoleEmployee), org.AddUser(identity.RoleGuard)
	visit := host.CreateVisit(org.BuildVisit())
	visit = servertest.Decode[generated.Visitor](
		host.Post("/visitors/"+visit.ID.String()+"/decision", servertest.JSON{"decision": "approved"}))

	actual := servertest.Decode[generated.Visitor](guard.ScanPass(visit, org.Gate))

	assert.Equal(t, generated.VisitorStatusCheckedIn, actual.Status)
	notifications := host.ListNotifications()
	require.Len(t, notifications, 1)
	assert.Equal(t, "Yuki Mori has arrived", notifications[0].Title)
}

func TestCheck07PassAfterItsWindowIsDeniedAndKeepsItsStatus(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	org := server.CreateOrganization()
	host, guard := org.AddUser(identity.RoleEmployee), org.AddUser(identity.RoleGuard)
	visit := host.CreateApprovedVisit(org.BuildVisit())
	server.Clock.Set(visit.WindowEnd.Add(time.Second))

	actual := guard.ScanPass(visit, org.Gate).RequireProblem(http.StatusUnprocessableEntity, "passNotValidNow")

	assert.Equal(t, "Pass not valid now", actual.UserMessage)
	assert.Equal(t, generated.VisitorStatusApproved, host.GetVisit(visit.ID).Status)
}
