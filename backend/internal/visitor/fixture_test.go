package visitor_test

import (
	"testing"

	"github.com/google/uuid"

	"lintel/internal/httpapi/generated"
	"lintel/internal/identity"
	"lintel/internal/servertest"
)

type fixture struct {
	server            *servertest.Server
	org               *servertest.Organization
	head, host, guard *servertest.User
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	t.Parallel()
	server := servertest.Start(t)
	org := server.CreateOrganization()
	head := org.AddUser(identity.RoleSupervisor, servertest.WithName("Daniel Kim"))
	host := org.AddUser(identity.RoleEmployee, servertest.WithName("Asha Rao"), servertest.ReportsTo(head))
	return fixture{server: server, org: org, head: head, host: host, guard: org.AddUser(identity.RoleGuard)}
}

func (f fixture) createApprovedVisit() generated.Visitor {
	return f.host.CreateApprovedVisit(f.org.BuildVisit())
}

func (f fixture) createCheckedInVisit() generated.Visitor {
	return f.scanPass(f.createApprovedVisit())
}

func (f fixture) createWalkIn() generated.Visitor {
	request := f.org.BuildVisit()
	request.HostID = &f.host.ID
	return f.guard.CreateVisit(request)
}

func (f fixture) scanPass(visit generated.Visitor) generated.Visitor {
	return decodeVisit(f.guard.ScanPass(visit, f.org.Gate))
}

func (f fixture) addGuardAtOtherSite() (*servertest.User, generated.Gate) {
	site := f.org.AddSite("Harbor Depot")
	return f.org.AddUser(identity.RoleGuard, servertest.AtSites(site)), f.org.AddGate(site, "Dock gate")
}

func decodeVisit(response *servertest.Response) generated.Visitor {
	return servertest.Decode[generated.Visitor](response)
}

func buildPath(visit generated.Visitor, suffix string) string {
	return "/visitors/" + visit.ID.String() + suffix
}

func approveVisit(user *servertest.User, visit generated.Visitor) *servertest.Response {
	return user.Post(buildPath(visit, "/decision"), servertest.JSON{"decision": "approved"})
}

func cancelVisit(user *servertest.User, visit generated.Visitor) *servertest.Response {
	return user.Post(buildPath(visit, "/cancel"), nil)
}

func recordEvent(user *servertest.User, visit generated.Visitor, direction string) *servertest.Response {
	return user.Post(buildPath(visit, "/events"), servertest.JSON{"id": uuid.New(), "direction": direction})
}

func listNotificationTitles(user *servertest.User) []string {
	var titles []string
	for _, notification := range user.ListNotifications() {
		titles = append(titles, notification.Title)
	}
	return titles
}

func listVisitorNames(user *servertest.User, query string) []string {
	var names []string
	for cursor := new(""); cursor != nil; {
		page := servertest.Decode[generated.VisitorPage](user.Get("/visitors?limit=2&cursor=" + *cursor + "&" + query))
		for _, visit := range page.Items {
			names = append(names, visit.Name)
		}
		cursor = page.NextCursor
	}
	return names
}
