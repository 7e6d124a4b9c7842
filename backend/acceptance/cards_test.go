package acceptance_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"lintel/internal/identity"
	"lintel/internal/servertest"
)

func TestCheck10FirstScanAfterRevocationIsDenied(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	org := server.CreateOrganization()
	guard := org.AddUser(identity.RoleGuard)
	card := org.IssueCard(org.AddUser(identity.RoleEmployee))
	guard.Post("/cards/scan", org.BuildCardScan(card)).RequireSuccess()
	server.Clock.Advance(time.Hour)

	org.Admin.Post("/cards/"+card.ID.String()+"/revoke", servertest.JSON{"reason": "other"}).RequireSuccess()
	response := guard.Post("/cards/scan", org.BuildCardScan(card))

	denial := response.RequireProblem(http.StatusUnprocessableEntity, "cardRevoked")
	assert.Equal(t, "This card was revoked", denial.UserMessage)
}
