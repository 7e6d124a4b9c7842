package card_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/internal/card"
	"lintel/internal/httpapi/generated"
	"lintel/internal/postgres"
	"lintel/internal/realtime"
	"lintel/internal/servertest"
)

func TestRevokedCardIsDeniedWithTheTimeOfRevocation(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.revokeCard("other").RequireSuccess()

	denial := f.requireDenial(f.buildScan(), "cardRevoked")

	assert.Equal(t, &servertest.StartTime, denial.Verdict.Holder.CardRevokedAt)
}

func TestScanThatWaitsForARevocationIsDenied(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	admin := f.org.Admin.LoadCaller()
	var responses <-chan *servertest.Response

	err := f.server.App.DB.InTransaction(t.Context(), func(tx *postgres.Tx) error {
		_, err := f.server.App.Cards.Revoke(t.Context(), tx, admin, f.card.ID, card.ReasonOther)
		responses = f.server.SendUntilBlocked(func() *servertest.Response { return f.sendScan(f.buildScan()) })
		return err
	})

	require.NoError(t, err)
	(<-responses).RequireProblem(http.StatusUnprocessableEntity, "cardRevoked")
}

func TestRevokedCardReachesItsHolderWithoutTheSecret(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.revokeCard("other").RequireSuccess()

	actual := f.getOwnCard()
	assert.EqualValues(t, "revoked", actual.Status)
	assert.Nil(t, actual.TotpSecret)
}

func TestRevocationNotifiesTheHolderOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.revokeCard("other").RequireSuccess()
	f.revokeCard("other").RequireSuccess()

	assert.Equal(t, []string{"Your new access card is ready", "Your access card was revoked"}, f.listNotificationTitles())
}

func TestRevocationIsALiveEventForTheHolderButNotForAGuard(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	holderConnection, guardConnection := f.holder.OpenLiveConnection(), f.guard.OpenLiveConnection()

	f.revokeCard("other").RequireSuccess()

	assert.Contains(t, holderConnection.ReadTopics(), realtime.TopicCards)
	assert.Empty(t, guardConnection.ReadTopics())
}

func TestLostPhoneCannotFetchTheNextCard(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.revokeCard("lostPhone").RequireSuccess()
	f.issueCard(nil).RequireSuccess()

	assert.Equal(t, http.StatusUnauthorized, f.holder.Get("/me/card").Status)
}

func TestLostPhoneRetryKeepsTheHoldersNewSession(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.revokeCard("lostPhone").RequireSuccess()
	newSession := f.server.SignIn(f.holder.Email)

	f.revokeCard("lostPhone").RequireSuccess()

	newSession.Get("/me").RequireSuccess()
}

func TestLeftOrganizationDeactivatesTheHolder(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	revoked := servertest.Decode[generated.Card](f.revokeCard("leftOrganization"))

	assert.False(t, revoked.UserActive)
	assert.Equal(t, http.StatusUnauthorized, f.holder.Get("/me").Status)
}

func TestLastAdminKeepsTheirCardWhenLeavingIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.card = f.org.IssueCard(f.org.Admin)

	response := f.revokeCard("leftOrganization")

	response.RequireProblem(http.StatusUnprocessableEntity, "lastAdmin")
	assert.EqualValues(t, "active", f.getCard().Status)
}

func TestRevokingAReplacedCardLeavesItsReplacementActive(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.org.IssueCard(f.holder)

	f.revokeCard("other").RequireProblem(http.StatusConflict, "cardNotActive")

	assert.EqualValues(t, "active", f.getOwnCard().Status)
}

func TestReactivationDoesNotRestoreTheCard(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.setHolderActive(false)
	f.setHolderActive(true)

	f.requireDenial(f.buildScan(), "cardRevoked")
}
