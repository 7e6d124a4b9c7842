package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"lintel/internal/identity"
	"lintel/internal/postgres"
	"lintel/internal/problem"
)

const (
	sessionLifetime = 90 * 24 * time.Hour
	sessionAudience = "session"
)

var errUnauthenticated = problem.New(problem.Unauthenticated, "unauthenticated", "Please sign in again.",
	"the bearer token is missing, invalid or expired, or its session has ended")

// Session is a signed session token.
type Session struct {
	Token     string
	ExpiresAt time.Time
}

// StartSession signs in the active user with a normalized email. It checks no credentials: the
// caller has proven ownership of the address.
func (s *Service) StartSession(ctx context.Context, email string) (Session, error) {
	return postgres.InTransactionResult(ctx, s.db, func(tx *postgres.Tx) (Session, error) {
		user, err := tx.RecordSignIn(ctx, postgres.RecordSignInParams{Email: email, Now: tx.Now})
		if postgres.IsNoRows(err) {
			return Session{}, problem.New(problem.Forbidden, "noOrganization", "Ask your admin for an invite",
				"email=%q belongs to no active user", email)
		}
		if err != nil {
			return Session{}, fmt.Errorf("record sign-in: %w", err)
		}

		session := postgres.InsertSessionParams{
			ID:             uuid.New(),
			OrganizationID: user.OrganizationID,
			UserID:         user.ID,
			CreatedAt:      tx.Now,
			ExpiresAt:      tx.Now.Add(sessionLifetime),
		}
		if err := tx.InsertSession(ctx, session); err != nil {
			return Session{}, fmt.Errorf("insert session: %w", err)
		}
		return s.signSession(session.ID, user.ID, session.ExpiresAt)
	})
}

// Authenticate returns the caller that a session token identifies, with their current roles.
func (s *Service) Authenticate(ctx context.Context, token string) (identity.Caller, error) {
	claims, err := s.tokens.parseToken(token, sessionAudience)
	if err != nil {
		return identity.Caller{}, errUnauthenticated
	}
	return s.loadCaller(ctx, claims.SessionID)
}

// RenewSession extends the caller's session. The previous token works until its own expiry, so a
// lost response does not sign the user out.
func (s *Service) RenewSession(ctx context.Context, caller identity.Caller) (Session, error) {
	expiresAt := s.db.Now().Add(sessionLifetime)
	err := s.db.ExtendSession(ctx, postgres.ExtendSessionParams{ID: caller.SessionID, ExpiresAt: expiresAt})
	if err != nil {
		return Session{}, fmt.Errorf("extend session: %w", err)
	}
	return s.signSession(caller.SessionID, caller.UserID, expiresAt)
}

// SignOut ends the caller's session, with its push token and live connection.
func (s *Service) SignOut(ctx context.Context, caller identity.Caller) error {
	return s.db.InTransaction(ctx, func(tx *postgres.Tx) error {
		s.hub.Disconnect(tx, caller.UserID)
		return tx.DeleteSession(ctx, caller.SessionID)
	})
}

func (s *Service) signSession(sessionID, userID uuid.UUID, expiresAt time.Time) (Session, error) {
	claims := tokenClaims{RegisteredClaims: jwt.RegisteredClaims{Subject: userID.String()}, SessionID: sessionID}
	token, err := s.tokens.signToken(claims, sessionAudience, expiresAt)
	return Session{Token: token, ExpiresAt: expiresAt}, err
}

func (s *Service) loadCaller(ctx context.Context, sessionID uuid.UUID) (identity.Caller, error) {
	row, err := s.sessions.loadSession(ctx, sessionID)
	if err != nil {
		return identity.Caller{}, err
	}
	organization, err := row.Organization.LoadPolicy()
	if err != nil {
		return identity.Caller{}, err
	}
	return identity.Caller{
		UserID:          row.UserID,
		SessionID:       sessionID,
		FullName:        row.FullName,
		Email:           row.Email,
		Roles:           row.Roles,
		ReportingHeadID: row.ReportingHeadID,
		SiteIDs:         row.SiteIDs,
		Organization:    organization,
	}, nil
}
