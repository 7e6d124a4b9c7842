package vehicle

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lintel/internal/identity"
	"lintel/internal/postgres"
	"lintel/internal/problem"
)

// link identifies whom a vehicle came for.
type link struct {
	userID    *uuid.UUID
	visitorID *uuid.UUID
	// responsibleUserID is the linked employee, else the linked visitor's host, else the guard.
	responsibleUserID uuid.UUID
}

func resolveLink(
	ctx context.Context, tx *postgres.Tx, caller identity.Caller, input LogInput, siteID uuid.UUID, previous *postgres.VehicleLog,
) (link, error) {
	switch {
	case input.LinkedUserID != nil && input.LinkedVisitorID != nil:
		return link{}, problem.New(problem.Invalid, "ambiguousLink", "Choose an employee or a visitor, not both.",
			"linkedUserId and linkedVisitorId are mutually exclusive").WithField("linkedVisitorId")
	case input.LinkedUserID != nil:
		err := requireActiveLinkedUser(ctx, tx, caller.Organization.ID, input.LinkedUserID)
		return link{userID: input.LinkedUserID, responsibleUserID: *input.LinkedUserID}, err
	case input.LinkedVisitorID != nil:
		hostID, err := getHostID(ctx, tx, caller.Organization.ID, siteID, input)
		return link{visitorID: input.LinkedVisitorID, responsibleUserID: hostID}, err
	case input.Direction != directionIn && previous != nil && previous.Direction == directionIn && previous.SiteID == siteID:
		// Whoever could read the entry can then read its exit.
		return link{previous.LinkedUserID, previous.LinkedVisitorID, previous.ResponsibleUserID}, nil
	default:
		return link{responsibleUserID: caller.UserID}, nil
	}
}

func getHostID(ctx context.Context, tx *postgres.Tx, organizationID, siteID uuid.UUID, input LogInput) (uuid.UUID, error) {
	visitorID := *input.LinkedVisitorID
	hostID, err := tx.GetLinkedVisitorHostID(ctx, postgres.GetLinkedVisitorHostIDParams{
		OrganizationID: organizationID, SiteID: siteID, ID: visitorID, IsExit: input.Direction != directionIn,
	})
	if postgres.IsNoRows(err) {
		return uuid.Nil, problem.New(problem.Invalid, "linkedVisitorUnavailable", "Choose a visitor who is expected at this site.",
			"linkedVisitorId=%s is not an open visit to siteId=%s", visitorID, siteID).WithField("linkedVisitorId")
	}
	if err != nil {
		return uuid.Nil, fmt.Errorf("get host of visitor id=%s: %w", visitorID, err)
	}
	return hostID, nil
}
