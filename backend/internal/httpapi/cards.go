package httpapi

import (
	"context"

	"lintel/internal/card"
	"lintel/internal/httpapi/generated"
	"lintel/internal/optional"
	"lintel/internal/pagination"
	"lintel/internal/postgres"
)

// GetMyCard handles GET /me/card.
func (s *Server) GetMyCard(ctx context.Context, _ generated.GetMyCardRequestObject) (generated.GetMyCardResponseObject, error) {
	own, err := s.Cards.GetOwn(ctx, getCaller(ctx))
	if err != nil {
		return nil, err
	}
	return generated.GetMyCard200JSONResponse{
		ID:         own.ID,
		UserID:     own.UserID,
		CardNumber: own.CardNumber,
		Status:     generated.CardStatus(own.Status),
		IssuedAt:   own.IssuedAt,
		ExpiresAt:  own.ExpiresAt,
		RevokedAt:  own.RevokedAt,
		TotpSecret: own.TOTPSecret,
	}, nil
}

// ListCards handles GET /cards.
func (s *Server) ListCards(
	ctx context.Context, request generated.ListCardsRequestObject,
) (generated.ListCardsResponseObject, error) {
	params := request.Params
	filter := card.Filter{Status: (*string)(params.Status), UserID: params.UserID, Search: optional.GetOrZero(params.Search)}
	page, err := s.Cards.List(ctx, getCaller(ctx), filter, pagination.Request{Cursor: params.Cursor, Limit: params.Limit})
	if err != nil {
		return nil, err
	}
	return generated.ListCards200JSONResponse{Items: mapItems(page.Items, toAPICard), NextCursor: page.NextCursor}, nil
}

// IssueCard handles POST /cards.
func (s *Server) IssueCard(
	ctx context.Context, request generated.IssueCardRequestObject,
) (generated.IssueCardResponseObject, error) {
	body := request.Body
	issued, err := s.Cards.Issue(ctx, getCaller(ctx), card.IssueRequest{
		ID: body.ID, UserID: body.UserID, ExpiryDate: fromOptionalDate(body.ExpiryDate), ExpiresAt: body.ExpiresAt,
	})
	if err != nil {
		return nil, err
	}
	return generated.IssueCard201JSONResponse(toAPICard(issued)), nil
}

// GetCardCounts handles GET /cards/counts.
func (s *Server) GetCardCounts(
	ctx context.Context, _ generated.GetCardCountsRequestObject,
) (generated.GetCardCountsResponseObject, error) {
	counts, err := s.Cards.Count(ctx, getCaller(ctx))
	if err != nil {
		return nil, err
	}
	return generated.GetCardCounts200JSONResponse{
		ActiveCount:  counts.ActiveCount,
		RevokedCount: counts.RevokedCount,
		ExpiredCount: counts.ExpiredCount,
		MissingCount: counts.MissingCount,
	}, nil
}

// ListUsersWithoutCard handles GET /cards/missing.
func (s *Server) ListUsersWithoutCard(
	ctx context.Context, request generated.ListUsersWithoutCardRequestObject,
) (generated.ListUsersWithoutCardResponseObject, error) {
	params := request.Params
	page, err := s.Cards.ListUsersWithoutCard(ctx, getCaller(ctx), optional.GetOrZero(params.Search),
		pagination.Request{Cursor: params.Cursor, Limit: params.Limit})
	if err != nil {
		return nil, err
	}
	items := mapItems(page.Items, func(user postgres.ListUsersWithoutCardRow) generated.UserWithoutCard {
		return generated.UserWithoutCard{ID: user.ID, FullName: user.FullName, Email: user.Email}
	})
	return generated.ListUsersWithoutCard200JSONResponse{Items: items, NextCursor: page.NextCursor}, nil
}

// IssueMissingCards handles POST /cards/missing.
func (s *Server) IssueMissingCards(
	ctx context.Context, request generated.IssueMissingCardsRequestObject,
) (generated.IssueMissingCardsResponseObject, error) {
	issuedCount, err := s.Cards.IssueMissing(ctx, getCaller(ctx), fromOptionalDate(request.Body.ExpiryDate))
	if err != nil {
		return nil, err
	}
	return generated.IssueMissingCards200JSONResponse{IssuedCount: issuedCount}, nil
}

// GetCard handles GET /cards/{id}.
func (s *Server) GetCard(ctx context.Context, request generated.GetCardRequestObject) (generated.GetCardResponseObject, error) {
	found, err := s.Cards.Get(ctx, getCaller(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return generated.GetCard200JSONResponse(toAPICard(found)), nil
}

// RevokeCard handles POST /cards/{id}/revoke.
func (s *Server) RevokeCard(
	ctx context.Context, request generated.RevokeCardRequestObject,
) (generated.RevokeCardResponseObject, error) {
	caller := getCaller(ctx)
	if err := s.Users.RevokeCard(ctx, caller, request.ID, card.RevocationReason(request.Body.Reason)); err != nil {
		return nil, err
	}
	revoked, err := s.Cards.Get(ctx, caller, request.ID)
	if err != nil {
		return nil, err
	}
	return generated.RevokeCard200JSONResponse(toAPICard(revoked)), nil
}

func toAPICard(source postgres.CardDetail) generated.Card {
	return generated.Card{
		ID:               source.ID,
		UserID:           source.UserID,
		UserName:         source.UserName,
		UserActive:       source.UserActive,
		CardNumber:       source.CardNumber,
		Status:           generated.CardStatus(source.Status),
		IssuedAt:         source.IssuedAt,
		IssuedBy:         source.IssuedBy,
		IssuedByName:     source.IssuedByName,
		ExpiresAt:        source.ExpiresAt,
		RevokedAt:        source.RevokedAt,
		RevokedByName:    source.RevokedByName,
		RevocationReason: (*generated.CardRevocationReason)(source.RevocationReason),
	}
}
