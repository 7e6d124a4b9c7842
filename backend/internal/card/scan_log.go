package card

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lintel/internal/audit"
	"lintel/internal/postgres"
	"lintel/internal/realtime"
)

// grantScan uses up the code of step, and logs the scan.
func (s *Service) grantScan(ctx context.Context, tx *postgres.Tx, verdict Verdict, step int64) error {
	card := verdict.Holder.Card
	err := tx.Deferred.AcceptCardCode(ctx, postgres.AcceptCardCodeParams{OrganizationID: card.OrganizationID, ID: card.ID, Step: step})
	if err != nil {
		return fmt.Errorf("accept step %d of card id=%s: %w", step, card.ID, err)
	}
	s.hub.Publish(tx, realtime.Audience{OrganizationID: card.OrganizationID, Admins: true}, realtime.TopicActivity)
	return insertScan(ctx, tx, verdict.Scan)
}

// denyScan logs the denial in the card's history and the audit log, and counts a wrong code.
func (s *Service) denyScan(ctx context.Context, tx *postgres.Tx, verdict Verdict, reason DenialReason) (Verdict, error) {
	verdict.Scan.DenialReason = new(string(reason))
	scan := verdict.Scan
	if err := insertScan(ctx, tx, scan); err != nil {
		return Verdict{}, err
	}
	if reason == DeniedInvalidCode {
		if err := countWrongCode(ctx, tx, verdict.Holder.Card); err != nil {
			return Verdict{}, err
		}
	}

	audience := realtime.Audience{OrganizationID: scan.OrganizationID, Admins: true, GuardsOfSites: []uuid.UUID{scan.SiteID}}
	subjectName, subjectID := "an unknown card", uuid.Nil
	if holder := verdict.Holder; holder != nil {
		subjectName, subjectID = holder.FullName, holder.Card.ID
		audience.UserIDs = []uuid.UUID{holder.Card.UserID}
		audience.ReportingHeadsOf = audience.UserIDs
	}
	s.hub.Publish(tx, audience, realtime.TopicActivity, realtime.TopicDashboard)

	return verdict, audit.Record(ctx, tx, audit.Entry{
		OrganizationID: scan.OrganizationID,
		ActorID:        scan.GuardID,
		Category:       audit.CategoryDeniedScans,
		Action:         "cardScanDenied",
		SubjectID:      subjectID,
		Summary:        fmt.Sprintf("Denied %s at %s: %s", subjectName, verdict.Gate.Name, denialTexts[reason].userMessage),
	})
}

func countWrongCode(ctx context.Context, tx *postgres.Tx, card postgres.Card) error {
	err := tx.Deferred.CountWrongCardCode(ctx, postgres.CountWrongCardCodeParams{
		OrganizationID: card.OrganizationID, ID: card.ID, WrongCodeCount: countRecentWrongCodes(card, tx.Now) + 1, Now: tx.Now,
	})
	if err != nil {
		return fmt.Errorf("count a wrong code of card id=%s: %w", card.ID, err)
	}
	return nil
}

func insertScan(ctx context.Context, tx *postgres.Tx, scan postgres.CardScan) error {
	if err := tx.Deferred.InsertCardScan(ctx, postgres.InsertCardScanParams(scan)); err != nil {
		return fmt.Errorf("insert scan id=%s: %w", scan.ID, err)
	}
	return nil
}
