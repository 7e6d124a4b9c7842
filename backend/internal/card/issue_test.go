package card_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"lintel/internal/httpapi/generated"
	"lintel/internal/identity"
	"lintel/internal/servertest"
)

func (f fixture) issueMissingCards() *servertest.Response {
	return f.org.Admin.Post("/cards/missing", servertest.JSON{})
}

func getIssuedCount(response *servertest.Response) int {
	return servertest.Decode[generated.IssueMissingCards200JSONResponse](response).IssuedCount
}

func TestIssueNotifiesTheHolder(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	assert.Equal(t, []string{"Your new access card is ready"}, f.listNotificationTitles())
}

func TestAdminNeverReceivesTheSecret(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for _, response := range []*servertest.Response{f.org.Admin.Get(f.getCardPath()), f.org.Admin.Get("/cards"), f.issueCard(nil)} {
		response.RequireSuccess()
		assert.NotContains(t, string(response.Body), "totpSecret")
	}
}

func TestSecretIsStoredEncrypted(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	stored := servertest.QueryValue[[]byte](f.server, "SELECT totp_secret_encrypted FROM cards")

	assert.NotContains(t, string(stored), *f.card.TotpSecret)
}

func TestIssueReplacesTheActiveCard(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	replacement := f.org.IssueCard(f.holder)

	f.requireDenial(f.buildScan(), "cardRevoked")
	f.requireGrant(f.org.BuildCardScan(replacement))
}

func TestReplacementIsAudited(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.org.IssueCard(f.holder)

	expected := []string{"Issued a card to Daniel Kim", "Revoked Daniel Kim's card (replaced)", "Issued a card to Daniel Kim"}
	assert.Equal(t, expected, f.listAuditSummaries("cards"))
}

func TestConcurrentIssuesLeaveOneActiveCard(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	responses := servertest.SendConcurrently(4, func(int) *servertest.Response { return f.issueCard(nil) })

	assert.Equal(t, map[int]int{http.StatusCreated: 4}, servertest.CountStatuses(responses))
	assert.Len(t, f.listCards("status=active"), 1)
}

func TestIssueRetryReturnsTheStoredCard(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expected := f.getCard()

	actual := servertest.Decode[generated.Card](f.issueCard(servertest.JSON{"id": f.card.ID}))

	assert.Equal(t, expected, actual)
}

func TestCardIDOfAnotherIssuerConflicts(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.org.AddUser(identity.RoleAdmin).Post("/cards", servertest.JSON{"id": f.card.ID, "userId": f.holder.ID})

	response.RequireProblem(http.StatusConflict, "idConflict")
}

func TestDeactivatedUserGetsNoCard(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.setHolderActive(false)

	f.issueCard(nil).RequireProblem(http.StatusUnprocessableEntity, "userDeactivated")
}

func TestIssueMissingSkipsHoldersAndDeactivatedUsers(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	leaver := f.org.AddUser(identity.RoleEmployee)
	f.org.DeactivateUser(leaver)

	issuedCount := getIssuedCount(f.issueMissingCards())

	assert.Equal(t, 2, issuedCount)
	assert.Equal(t, generated.CardCounts{ActiveCount: 3}, f.getCounts())
}

func TestIssueMissingGivesEachUserTheirOwnSecret(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.issueMissingCards().RequireSuccess()

	adminCard := servertest.Decode[generated.MyCard](f.org.Admin.Get("/me/card"))
	guardCard := servertest.Decode[generated.MyCard](f.guard.Get("/me/card"))
	assert.NotEqual(t, adminCard.TotpSecret, guardCard.TotpSecret)
	assert.Equal(t, f.org.Admin.ID, f.requireGrant(f.org.BuildCardScan(adminCard)).Holder.UserID)
}

func TestConcurrentIssueMissingIssuesEachCardOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	responses := servertest.SendConcurrently(2, func(int) *servertest.Response { return f.issueMissingCards() })

	assert.Equal(t, 2, getIssuedCount(responses[0])+getIssuedCount(responses[1]))
}
