package gate

import (
	"bytes"
	"context"
	_ "embed"

	"github.com/google/uuid"

	"lintel/internal/identity"
	"lintel/internal/webpage"
)

//go:embed poster.gohtml
var posterSource string

var posterPage = webpage.MustParse(posterSource)

type posterData struct {
	OrganizationName string
	Gate             Gate
}

// RenderPoster returns the printable page with a gate's current QR code.
func (s *Service) RenderPoster(ctx context.Context, caller identity.Caller, id uuid.UUID) (*bytes.Buffer, error) {
	gate, err := s.loadActiveGate(ctx, s.db.Queries, caller, id)
	if err != nil {
		return nil, err
	}
	return posterPage.Render(posterData{OrganizationName: caller.Organization.Name, Gate: gate})
}
