package attendance

import (
	"context"
	"encoding/json"
	"fmt"

	"lintel/internal/postgres"
)

// Event is a punch or an automatic out, with what screens show beside it.
type Event struct {
	postgres.AccessEvent
	GateName string
	SiteName string
	// Position is nil when the punch had no usable fix, or retention has erased it.
	Position *Position
}

func (s *Service) getEvent(ctx context.Context, queries *postgres.Queries, key postgres.GetAccessEventParams) (Event, error) {
	row, err := queries.GetAccessEvent(ctx, key)
	if err != nil {
		return Event{}, fmt.Errorf("get access event id=%s: %w", key.ID, err)
	}
	return s.decryptEvent(row.AccessEvent, row.GateName, row.SiteName)
}

func (s *Service) decryptEvent(row postgres.AccessEvent, gateName, siteName string) (Event, error) {
	event := Event{AccessEvent: row, GateName: gateName, SiteName: siteName}
	if row.LocationEncrypted == nil {
		return event, nil
	}
	positionJSON, err := s.keyring.Decrypt(row.LocationEncrypted)
	if err == nil {
		err = json.Unmarshal(positionJSON, &event.Position)
	}
	if err != nil {
		return Event{}, fmt.Errorf("read location of access event id=%s: %w", row.ID, err)
	}
	return event, nil
}

func (s *Service) encryptPosition(position Position) ([]byte, error) {
	positionJSON, err := json.Marshal(position)
	if err != nil {
		return nil, fmt.Errorf("encode location: %w", err)
	}
	return s.keyring.Encrypt(positionJSON), nil
}

// EraseExpiredLocations is the job that erases punch coordinates past their retention period.
func (s *Service) EraseExpiredLocations(ctx context.Context) error {
	const batchSize = 2000
	for {
		rowCount, err := s.db.ErasePunchLocations(ctx, postgres.ErasePunchLocationsParams{Now: s.db.Now(), RowLimit: batchSize})
		if err != nil {
			return fmt.Errorf("erase punch locations: %w", err)
		}
		if rowCount < batchSize {
			return nil
		}
	}
}
