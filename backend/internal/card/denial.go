package card

import (
	"time"

	"github.com/google/uuid"

	"lintel/internal/postgres"
	"lintel/internal/problem"
)

// maxWrongCodes in a row, each within lockoutPeriod of the last, lock a card for lockoutPeriod.
const (
	maxWrongCodes = 5
	lockoutPeriod = 5 * time.Minute
)

// DenialReason says why a scan was denied. It is also the errorCode of the response.
type DenialReason string

// The denial reasons.
const (
	notDenied               DenialReason = ""
	DeniedUnknownCard       DenialReason = "cardUnknown"
	DeniedRevoked           DenialReason = "cardRevoked"
	DeniedExpired           DenialReason = "cardExpired"
	DeniedHolderDeactivated DenialReason = "holderDeactivated"
	DeniedLocked            DenialReason = "cardLocked"
	DeniedInvalidCode       DenialReason = "cardCodeInvalid"
	DeniedReusedCode        DenialReason = "cardCodeReused"
)

var denialTexts = map[DenialReason]struct{ userMessage, detail string }{
	DeniedUnknownCard:       {"This card isn't recognized", "the organization has no card with this cardNumber"},
	DeniedRevoked:           {"This card was revoked", "the card has status=revoked"},
	DeniedExpired:           {"This card has expired", "the card has status=expired"},
	DeniedHolderDeactivated: {"This person's account is deactivated", "the holder has active=false"},
	DeniedLocked:            {"Too many wrong codes, try again in 5 minutes", "the card reached its limit of wrong codes"},
	DeniedInvalidCode:       {"This code is wrong or too old", "totpCode matches neither accepted time step"},
	DeniedReusedCode:        {"Already used, wait for the next code", "totpCode is not newer than the last accepted one"},
}

// ToProblem describes the denial of the scan with scanID.
func (r DenialReason) ToProblem(scanID uuid.UUID) *problem.Error {
	texts := denialTexts[r]
	return problem.New(problem.Invalid, string(r), texts.userMessage, "scan id=%s was denied: %s", scanID, texts.detail)
}

// checkCard decides a scan. When it returns notDenied, step is the time step of totpCode.
func checkCard(
	scanned postgres.LockCardByNumberRow, totpSecret, totpCode string, now time.Time,
) (reason DenialReason, step int64, err error) {
	card := scanned.Card
	status := getCurrentStatus(card.Status, card.ExpiresAt, now)
	switch {
	case !scanned.Active:
		return DeniedHolderDeactivated, 0, nil
	case status == StatusExpired:
		return DeniedExpired, 0, nil
	case status != StatusActive:
		return DeniedRevoked, 0, nil
	case countRecentWrongCodes(card, now) >= maxWrongCodes:
		return DeniedLocked, 0, nil
	}

	step, found, err := findCodeStep(totpSecret, totpCode, now)
	switch {
	case !found:
		return DeniedInvalidCode, 0, err
	case step <= card.LastAcceptedStep:
		return DeniedReusedCode, 0, nil
	default:
		return notDenied, step, nil
	}
}

func countRecentWrongCodes(card postgres.Card, now time.Time) int {
	if card.LastWrongCodeAt == nil || now.Sub(*card.LastWrongCodeAt) >= lockoutPeriod {
		return 0
	}
	return card.WrongCodeCount
}
