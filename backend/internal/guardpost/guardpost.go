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

// RequireGate returns a gate with its site, provided that it is in use and the caller guards it.
func RequireGate(ctx context.Context, tx *postgres.Tx, caller identity.Caller, gateID uuid.UUID) (postgres.GetGateRow, error) {
	row, err := tx.GetGate(ctx, postgres.GetGateParams{OrganizationID: caller.Organization.ID, ID: gateID})
	if postgres.IsNoRows(err) || row.Gate.ArchivedAt != nil {
		return row, problem.NewNotFound("gate", gateID).WithField("gateId")
	}
	if err != nil {
		return row, fmt.Errorf("get gate id=%s: %w", gateID, err)
	}
	if !caller.CanGuardSite(row.Site.ID) {
		return row, problem.NewForbidden("userId=%s does not guard siteId=%s", caller.UserID, row.Site.ID)
	}
	return row, nil
}
