package httpapi

import (
	"context"

	"lintel/internal/httpapi/generated"
)

// RequestSignInCode handles POST /auth/code.
func (s *Server) RequestSignInCode(
	ctx context.Context, request generated.RequestSignInCodeRequestObject,
) (generated.RequestSignInCodeResponseObject, error) {
	if err := s.Auth.RequestCode(ctx, request.Body.Email, getClientNetwork(ctx)); err != nil {
		return nil, err
	}
	return generated.RequestSignInCode204Response{}, nil
}

// VerifySignInCode handles POST /auth/verify.
func (s *Server) VerifySignInCode(
	ctx context.Context, request generated.VerifySignInCodeRequestObject,
) (generated.VerifySignInCodeResponseObject, error) {
	session, err := s.Auth.VerifyCode(ctx, request.Body.Email, request.Body.Code)
	if err != nil {
		return nil, err
	}
	return generated.VerifySignInCode200JSONResponse{Token: session.Token, ExpiresAt: session.ExpiresAt}, nil
}

// RenewSession handles POST /auth/renew.
func (s *Server) RenewSession(
	ctx context.Context, _ generated.RenewSessionRequestObject,
) (generated.RenewSessionResponseObject, error) {
	session, err := s.Auth.RenewSession(ctx, getCaller(ctx))
	if err != nil {
		return nil, err
	}
	return generated.RenewSession200JSONResponse{Token: session.Token, ExpiresAt: session.ExpiresAt}, nil
}

// SignOut handles POST /auth/sign-out.
func (s *Server) SignOut(
	ctx context.Context, _ generated.SignOutRequestObject,
) (generated.SignOutResponseObject, error) {
	if err := s.Auth.SignOut(ctx, getCaller(ctx)); err != nil {
		return nil, err
	}
	return generated.SignOut204Response{}, nil
}
