package httpapi

import (
	"context"

	"lintel/internal/attendance/workday"
	"lintel/internal/card"
	"lintel/internal/httpapi/generated"
	"lintel/internal/optional"
	"lintel/internal/pagination"
	"lintel/internal/postgres"
)

// ScanCard handles POST /cards/scan.
func (s *Server) ScanCard(ctx context.Context, request generated.ScanCardRequestObject) (generated.ScanCardResponseObject, error) {
	body := request.Body
	verdict, err := s.Cards.Scan(ctx, getCaller(ctx), card.ScanRequest{
		ID:         body.ID,
		CardNumber: body.CardNumber,
		TOTPCode:   body.TotpCode,
		GateID:     body.GateID,
		Method:     string(body.Method),
		Direction:  workday.Direction(optional.GetOrZero(body.Direction)),
		VerifyOnly: optional.GetOrZero(body.VerifyOnly),
	})
	if err != nil {
		return nil, err
	}
	if verdict.Scan.DenialReason == nil {
		return generated.ScanCard200JSONResponse(toAPICardVerdict(verdict)), nil
	}

	denial := toAPIProblem(card.DenialReason(*verdict.Scan.DenialReason).ToProblem(body.ID))
	return generated.ScanCard422ApplicationProblemPlusJSONResponse{
		Title:       denial.Title,
		Status:      denial.Status,
		ErrorCode:   denial.ErrorCode,
		Detail:      denial.Detail,
		UserMessage: denial.UserMessage,
		Verdict:     toAPICardVerdict(verdict),
	}, nil
}

// ListCardScans handles GET /cards/{id}/scans.
func (s *Server) ListCardScans(
	ctx context.Context, request generated.ListCardScansRequestObject,
) (generated.ListCardScansResponseObject, error) {
	page, err := s.Cards.ListScans(ctx, getCaller(ctx), request.ID,
		pagination.Request{Cursor: request.Params.Cursor, Limit: request.Params.Limit})
	if err != nil {
		return nil, err
	}
	return generated.ListCardScans200JSONResponse{Items: mapItems(page.Items, toAPICardScan), NextCursor: page.NextCursor}, nil
}

func toAPICardVerdict(source card.Verdict) generated.CardVerdict {
	verdict := generated.CardVerdict{ID: source.Scan.ID, At: source.Scan.At, GateName: source.Gate.Name}
	if holder := source.Holder; holder != nil {
		verdict.Holder = &generated.CardHolder{
			UserID:            holder.Card.UserID,
			FullName:          holder.FullName,
			Roles:             holder.Roles,
			ReportingHeadName: holder.ReportingHeadName,
			CardNumber:        holder.Card.CardNumber,
			CardExpiresAt:     holder.Card.ExpiresAt,
			CardRevokedAt:     holder.Card.RevokedAt,
		}
	}
	if punch := source.Punch; punch != nil {
		// A duplicate is answered with the holder's earlier punch, whose position a guard may not read.
		event := punch.Event
		event.Position = nil
		verdict.PunchStatus = new(generated.PunchStatus(punch.Status))
		verdict.Event = new(toAPIAccessEvent(event))
	}
	return verdict
}

func toAPICardScan(source postgres.ListCardScansRow) generated.CardScan {
	return generated.CardScan{
		ID:           source.ID,
		At:           source.At,
		Method:       generated.CardScanMethod(source.Method),
		GateName:     source.GateName,
		GuardName:    source.GuardName,
		DenialReason: (*generated.CardDenialReason)(source.DenialReason),
		Direction:    (*generated.Direction)(source.Direction),
	}
}
