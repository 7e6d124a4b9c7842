package httpapi

import (
	"context"

	"lintel/internal/httpapi/generated"
	"lintel/internal/optional"
	"lintel/internal/visitor"
)

// ScanVisitorPass handles POST /visitors/scan.
func (s *Server) ScanVisitorPass(
	ctx context.Context, request generated.ScanVisitorPassRequestObject,
) (generated.ScanVisitorPassResponseObject, error) {
	body := request.Body
	scan := visitor.Scan{ID: body.ID, PassCode: body.PassCode, GateID: body.GateID, Mode: visitor.ScanAuto}
	if optional.GetOrZero(body.VerifyOnly) {
		scan.Mode = visitor.ScanVerify
	} else if body.Direction != nil {
		scan.Mode = visitor.ScanMode(*body.Direction)
	}
	result, err := s.Visitors.ScanPass(ctx, getCaller(ctx), scan)
	switch {
	case err != nil:
		return nil, err
	case result.Denial == nil:
		return generated.ScanVisitorPass200JSONResponse(toAPIScannedVisitor(result)), nil
	case result.Visit == nil:
		return nil, result.Denial
	}
	denial := toAPIProblem(result.Denial)
	return generated.ScanVisitorPass422ApplicationProblemPlusJSONResponse{
		Title: denial.Title, Status: denial.Status, ErrorCode: denial.ErrorCode, Detail: denial.Detail,
		UserMessage: denial.UserMessage, Visitor: new(toAPIVisitor(*result.Visit)),
	}, nil
}

// CreateVisitorEvent handles POST /visitors/{id}/events.
func (s *Server) CreateVisitorEvent(
	ctx context.Context, request generated.CreateVisitorEventRequestObject,
) (generated.CreateVisitorEventResponseObject, error) {
	body := request.Body
	result, err := s.Visitors.RecordEvent(ctx, getCaller(ctx), request.ID, body.ID, visitor.ScanMode(body.Direction))
	if err != nil {
		return nil, err
	}
	if result.Denial != nil {
		return nil, result.Denial
	}
	return generated.CreateVisitorEvent200JSONResponse(toAPIScannedVisitor(result)), nil
}

func toAPIScannedVisitor(result visitor.ScanResult) generated.Visitor {
	scanned := toAPIVisitor(*result.Visit)
	scanned.ScanOutcome = new(generated.VisitorScanOutcome(result.Outcome))
	return scanned
}
