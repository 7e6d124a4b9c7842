package dashboard

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lintel/internal/postgres"
)

func (s *Service) listPunches(ctx context.Context, q feedQuery) ([]Activity, error) {
	if !q.includesKind(KindPunch) {
		return nil, nil
	}
	ids, err := s.listPunchIDs(ctx, q)
	if err != nil {
		return nil, fmt.Errorf("list punch IDs: %w", err)
	}
	rows, err := s.db.ListPunchActivity(ctx, postgres.ListPunchActivityParams{OrganizationID: q.caller.Organization.ID, IDs: ids})
	if err != nil {
		return nil, fmt.Errorf("list punch activity: %w", err)
	}
	items := make([]Activity, len(rows))
	for index, row := range rows {
		items[index] = Activity{ID: row.ID, Kind: KindPunch, At: row.At, SiteName: row.SiteName, GateName: &row.GateName, Punch: &row}
	}
	return items, nil
}

func (s *Service) listPunchIDs(ctx context.Context, q feedQuery) ([]uuid.UUID, error) {
	if q.caller.IsAdmin() {
		return s.db.WithCustomPlans().ListSitePunchIDs(ctx, postgres.ListSitePunchIDsParams{
			OrganizationID: q.caller.Organization.ID, SiteID: q.siteID, CursorAt: q.cursor.At, CursorID: q.cursor.ID, RowLimit: q.limit,
		})
	}
	return s.db.WithCustomPlans().ListUserPunchIDs(ctx, postgres.ListUserPunchIDsParams{
		UserIDs: q.UserIDs, SiteID: q.siteID, CursorAt: q.cursor.At, CursorID: q.cursor.ID, RowLimit: q.limit,
	})
}

// listVisitorEvents returns check-ins and check-outs, and denied passes as denials.
func (s *Service) listVisitorEvents(ctx context.Context, q feedQuery) ([]Activity, error) {
	var outcomes []string
	if q.includesKind(KindVisitor) {
		outcomes = append(outcomes, "checkedIn", "checkedOut")
	}
	if q.includesKind(KindDenial) {
		outcomes = append(outcomes, "denied")
	}
	if len(outcomes) == 0 {
		return nil, nil
	}
	rows, err := s.db.WithCustomPlans().ListVisitorActivity(ctx, postgres.ListVisitorActivityParams{
		OrganizationID: q.caller.Organization.ID, UserID: q.caller.UserID, IsAdmin: q.caller.IsAdmin(),
		UserIDs: q.UserIDs, SiteIDs: q.GuardedSiteIDs, SiteID: q.siteID, Outcomes: outcomes,
		CursorAt: q.cursor.At, CursorID: q.cursor.ID, Since: q.since, RowLimit: q.limit,
	})
	if err != nil {
		return nil, fmt.Errorf("list visitor activity: %w", err)
	}
	items := make([]Activity, len(rows))
	for index, row := range rows {
		item := Activity{ID: row.ID, At: row.At, SiteName: row.SiteName, GateName: row.GateName}
		if row.DenialReason == nil {
			item.Kind, item.Visitor = KindVisitor, &row
		} else {
			item.Kind, item.Denial = KindDenial, &Denial{Reason: *row.DenialReason, Name: &row.Name, VisitorID: &row.VisitorID}
		}
		items[index] = item
	}
	return items, nil
}

func (s *Service) listVehicleLogs(ctx context.Context, q feedQuery) ([]Activity, error) {
	if !q.includesKind(KindVehicle) {
		return nil, nil
	}
	params := postgres.ListVehicleActivityParams(q.buildScopedParams())
	// Only a supervisor reads vehicle logs through the person responsible for them.
	params.UserIDs = q.TeamUserIDs
	rows, err := s.db.WithCustomPlans().ListVehicleActivity(ctx, params)
	if err != nil {
		return nil, fmt.Errorf("list vehicle activity: %w", err)
	}
	items := make([]Activity, len(rows))
	for index, row := range rows {
		items[index] = Activity{ID: row.ID, Kind: KindVehicle, At: row.At, SiteName: row.SiteName, GateName: &row.GateName, Vehicle: &row}
	}
	return items, nil
}

func (s *Service) listCardDenials(ctx context.Context, q feedQuery) ([]Activity, error) {
	if !q.includesKind(KindDenial) {
		return nil, nil
	}
	rows, err := s.db.WithCustomPlans().ListCardDenialActivity(ctx, q.buildScopedParams())
	if err != nil {
		return nil, fmt.Errorf("list card denials: %w", err)
	}
	items := make([]Activity, len(rows))
	for index, row := range rows {
		items[index] = Activity{
			ID: row.ID, Kind: KindDenial, At: row.At, SiteName: row.SiteName, GateName: &row.GateName,
			Denial: &Denial{Reason: *row.DenialReason, Name: row.HolderName, CardID: row.CardID},
		}
	}
	return items, nil
}

func (q feedQuery) buildScopedParams() postgres.ListCardDenialActivityParams {
	return postgres.ListCardDenialActivityParams{
		OrganizationID: q.caller.Organization.ID, IsAdmin: q.caller.IsAdmin(),
		UserIDs: q.UserIDs, SiteIDs: q.GuardedSiteIDs, SiteID: q.siteID,
		CursorAt: q.cursor.At, CursorID: q.cursor.ID, Since: q.since, RowLimit: q.limit,
	}
}
