package visitor

import (
	"context"
	"errors"
	"fmt"

	"lintel/internal/calendar"
	"lintel/internal/postgres"
)

// ExpireVisits is the job that expires the pending and approved visits whose window has ended.
func (s *Service) ExpireVisits(ctx context.Context) error {
	groups, err := s.db.ListVisitorsToExpire(ctx, s.db.Now())
	if err != nil {
		return fmt.Errorf("list visitors to expire: %w", err)
	}
	var failures []error
	for _, group := range groups {
		failures = append(failures, s.db.InTransaction(ctx, func(tx *postgres.Tx) error {
			_, err := s.closeVisits(ctx, tx, postgres.ChangeVisitorStatusesParams{
				OrganizationID: group.OrganizationID, IDs: group.IDs,
				PreviousStatuses: []string{StatusPending, StatusApproved}, Status: StatusExpired,
			})
			return err
		}))
	}
	return errors.Join(failures...)
}

// AlertOverstays is the job that alerts the host and the site's guards, once, to a visitor who is
// inside after the window has ended.
func (s *Service) AlertOverstays(ctx context.Context) error {
	return s.db.InTransaction(ctx, func(tx *postgres.Tx) error {
		visits, err := tx.ClaimOverstayingVisitors(ctx, tx.Now)
		if err != nil {
			return fmt.Errorf("claim overstaying visitors: %w", err)
		}
		for _, visit := range visits {
			if err := s.alertOverstay(ctx, tx, visit); err != nil {
				return fmt.Errorf("alert overstay of visitor id=%s: %w", visit.ID, err)
			}
		}
		return nil
	})
}

func (s *Service) alertOverstay(ctx context.Context, tx *postgres.Tx, visit postgres.Visitor) error {
	organization, err := tx.GetOrganization(ctx, visit.OrganizationID)
	if err != nil {
		return err
	}
	location, err := calendar.LoadLocation(organization.Timezone)
	if err != nil {
		return err
	}
	guardIDs, err := tx.ListSiteGuardIDs(ctx, postgres.ListSiteGuardIDsParams{OrganizationID: organization.ID, SiteID: visit.SiteID})
	if err != nil {
		return err
	}
	s.publishChange(tx, visit)
	return s.notifications.Send(ctx, tx, buildOverstayMessage(visit, guardIDs, location))
}
