package card_test

import (
	"encoding/json"
	"maps"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lintel/internal/httpapi/generated"
	"lintel/internal/identity"
	"lintel/internal/servertest"
)

// fixture is an organization with a guard, and an employee who holds an active card.
type fixture struct {
	t      *testing.T
	server *servertest.Server
	org    *servertest.Organization
	guard  *servertest.User
	holder *servertest.User
	card   generated.MyCard
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	server := servertest.Start(t)
	org := server.CreateOrganization()
	holder := org.AddUser(identity.RoleEmployee, servertest.WithName("Daniel Kim"), servertest.ReportsTo(org.Admin))
	guard := org.AddUser(identity.RoleGuard, servertest.WithName("Omar Haddad"))
	return fixture{t: t, server: server, org: org, guard: guard, holder: holder, card: org.IssueCard(holder)}
}

func (f fixture) buildScan() generated.CardScanRequest {
	return f.org.BuildCardScan(f.card)
}

func (f fixture) sendScan(request generated.CardScanRequest) *servertest.Response {
	return f.guard.Post("/cards/scan", request)
}

func (f fixture) requireGrant(request generated.CardScanRequest) generated.CardVerdict {
	f.t.Helper()
	return servertest.Decode[generated.CardVerdict](f.sendScan(request))
}

func (f fixture) requireDenial(request generated.CardScanRequest, expectedErrorCode string) generated.CardDenial {
	f.t.Helper()
	response := f.sendScan(request)
	response.RequireProblem(http.StatusUnprocessableEntity, expectedErrorCode)
	var denial generated.CardDenial
	require.NoError(f.t, json.Unmarshal(response.Body, &denial))
	return denial
}

func (f fixture) buildWrongScan() generated.CardScanRequest {
	request := f.buildScan()
	request.TotpCode += "0"
	return request
}

func (f fixture) sendWrongCodes(codeCount int) {
	f.t.Helper()
	for range codeCount {
		f.requireDenial(f.buildWrongScan(), "cardCodeInvalid")
	}
}

func (f fixture) issueCard(body servertest.JSON) *servertest.Response {
	request := servertest.JSON{"id": uuid.New(), "userId": f.holder.ID}
	maps.Copy(request, body)
	return f.org.Admin.Post("/cards", request)
}

func (f fixture) revokeCard(reason string) *servertest.Response {
	return f.org.Admin.Post(f.getCardPath()+"/revoke", servertest.JSON{"reason": reason})
}

func (f fixture) setHolderActive(isActive bool) {
	f.org.UpdateUser(f.holder, servertest.JSON{"active": isActive})
}

func (f fixture) getCardPath() string {
	return "/cards/" + f.card.ID.String()
}

func (f fixture) getCard() generated.Card {
	return servertest.Decode[generated.Card](f.org.Admin.Get(f.getCardPath()))
}

func (f fixture) getOwnCard() generated.MyCard {
	return servertest.Decode[generated.MyCard](f.holder.Get("/me/card"))
}

func (f fixture) getCounts() generated.CardCounts {
	return servertest.Decode[generated.CardCounts](f.org.Admin.Get("/cards/counts"))
}

func (f fixture) listCards(query string) []generated.Card {
	return servertest.Decode[generated.CardPage](f.org.Admin.Get("/cards?" + query)).Items
}

func (f fixture) listScans() []generated.CardScan {
	return servertest.Decode[generated.CardScanPage](f.org.Admin.Get(f.getCardPath() + "/scans")).Items
}

func (f fixture) countPunches() int {
	return servertest.QueryValue[int](f.server, "SELECT count(*) FROM access_events WHERE user_id = $1", f.holder.ID)
}

// listNotificationTitles returns the holder's notifications, oldest first.
func (f fixture) listNotificationTitles() []string {
	return servertest.QueryValue[[]string](f.server,
		"SELECT array_agg(title ORDER BY created_at, id) FROM notifications WHERE user_id = $1", f.holder.ID)
}

// listAuditSummaries returns the entries of category, oldest first.
func (f fixture) listAuditSummaries(category string) []string {
	return servertest.QueryValue[[]string](f.server,
		"SELECT array_agg(summary ORDER BY at, id) FROM audit_entries WHERE category = $1", category)
}
