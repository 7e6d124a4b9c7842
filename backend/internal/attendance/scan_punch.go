package attendance

import (
	"context"

	"github.com/google/uuid"

	"lintel/internal/postgres"
)

// GetScanPunch returns what RecordScan returned for the stored scan with id.
func (s *Service) GetScanPunch(ctx context.Context, tx *postgres.Tx, organizationID, userID, id uuid.UUID) (PunchResult, error) {
	result, err := s.getDuplicateResult(ctx, tx.Queries, organizationID, userID, id)
	if result.Event.ID == id {
		result.Status = PunchAccepted
	}
	return result, err
}
