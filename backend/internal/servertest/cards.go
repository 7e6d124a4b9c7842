package servertest

import (
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lintel/internal/card"
	"lintel/internal/httpapi/generated"
)

// IssueCard gives holder a card, and returns it with its secret as their phone receives it.
func (o *Organization) IssueCard(holder *User) generated.MyCard {
	o.Admin.Post("/cards", generated.IssueCardJSONRequestBody{ID: uuid.New(), UserID: holder.ID}).RequireSuccess()
	return Decode[generated.MyCard](holder.Get("/me/card"))
}

// BuildCardScan returns a POST /cards/scan body for o.Gate, with the code that myCard shows now.
func (o *Organization) BuildCardScan(myCard generated.MyCard) generated.CardScanRequest {
	totpCode, err := card.GenerateCode(*myCard.TotpSecret, o.server.Clock.Now())
	require.NoError(o.server.t, err)
	return generated.CardScanRequest{
		ID: uuid.New(), CardNumber: myCard.CardNumber, TotpCode: totpCode, GateID: o.Gate.ID, Method: "qr",
	}
}
