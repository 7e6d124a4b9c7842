package httpapi

import (
	"context"
	"errors"
	"time"

	"lintel/internal/httpapi/generated"
)

const readinessTimeout = 2 * time.Second

// CheckHealth handles GET /healthz.
func (s *Server) CheckHealth(
	_ context.Context, _ generated.CheckHealthRequestObject,
) (generated.CheckHealthResponseObject, error) {
	return generated.CheckHealth200JSONResponse{Status: "ok"}, nil
}

// CheckReadiness handles GET /readyz.
func (s *Server) CheckReadiness(
	ctx context.Context, _ generated.CheckReadinessRequestObject,
) (generated.CheckReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if err := s.DB.Pool.Ping(ctx); err != nil {
		return nil, errors.Join(errUnavailable, err)
	}
	return generated.CheckReadiness200JSONResponse{Status: "ok"}, nil
}
