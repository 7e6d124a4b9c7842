// Package guardpost authorizes the gate at which a guard scans a card or a pass, or logs a vehicle.
package guardpost

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lintel/internal/identity"
	"lintel/internal/postgres"
	"lintel/internal/problem"
)

// Gate is a gate that is in use, with its site.
type Gate = postgres.FindGateByProofRow

// RequireGate returns a gate, provided that it is in use and the caller guards it.
func RequireGate(ctx context.Context, tx *postgres.Tx, caller identity.Caller, gateID uuid.UUID) (Gate, error) {
	gates, err := tx.FindGateByProof(ctx, postgres.FindGateByProofParams{OrganizationID: caller.Organization.ID, GateID: &gateID})
	if err != nil {
		return Gate{}, fmt.Errorf("find gate id=%s: %w", gateID, err)
	}
	return AuthorizeGate(caller, gateID, gates)
}

// AuthorizeGate is RequireGate for gates that FindGateByProof has already returned for gateID.
func AuthorizeGate(caller identity.Caller, gateID uuid.UUID, gates []Gate) (Gate, error) {
	if len(gates) == 0 {
		return Gate{}, problem.NewNotFound("gate", gateID).WithField("gateId")
	}
	gate := gates[0]
	if !caller.CanGuardSite(gate.SiteID) {
		return Gate{}, problem.NewForbidden("userId=%s does not guard siteId=%s", caller.UserID, gate.SiteID)
	}
	return gate, nil
}
