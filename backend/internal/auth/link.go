package auth

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"lintel/internal/identity"
	"lintel/internal/problem"
)

const linkLifetime = 5 * time.Minute

var errLinkExpired = problem.New(problem.NotFound, "linkExpired",
	"This link has expired. Open it again from the Lintel app.",
	"token is invalid or older than %s, or its issuer no longer has access", linkLifetime)

// LinkKind describes a page or download that a browser opens without a session.
type LinkKind struct {
	// PathPrefix is the route up to its {token} segment, such as "/posters/".
	PathPrefix string
	// Roles holds the roles of which the issuer must still have one when the link is opened.
	Roles []identity.Role
}

// Link is a short-lived URL that acts with its issuer's access.
type Link struct {
	URL       string
	ExpiresAt time.Time
}

// IssueLink returns a link that carries params as signed, readable JSON.
func (s *Service) IssueLink(caller identity.Caller, kind LinkKind, params any) (Link, error) {
	paramsJSON, err := json.Marshal(params)
	if err != nil {
		return Link{}, fmt.Errorf("encode link params: %w", err)
	}
	expiresAt := s.db.Now().Add(linkLifetime)
	claims := tokenClaims{SessionID: caller.SessionID, LinkParams: paramsJSON}
	token, err := s.tokens.signToken(claims, kind.PathPrefix, expiresAt)
	return Link{URL: s.publicURL + kind.PathPrefix + token, ExpiresAt: expiresAt}, err
}

// AuthenticateLink decodes a link's parameters into params, and returns its issuer as they are now.
func (s *Service) AuthenticateLink(ctx context.Context, kind LinkKind, token string, params any) (identity.Caller, error) {
	claims, err := s.tokens.parseToken(token, kind.PathPrefix)
	if err != nil {
		return identity.Caller{}, errLinkExpired
	}
	issuer, err := s.loadCaller(ctx, claims.SessionID)
	if errors.Is(err, errUnauthenticated) {
		return identity.Caller{}, errLinkExpired
	}
	if err != nil {
		return identity.Caller{}, err
	}
	if !issuer.HasRole(kind.Roles...) {
		return identity.Caller{}, errLinkExpired
	}
	if err := json.Unmarshal(claims.LinkParams, params); err != nil {
		return identity.Caller{}, fmt.Errorf("decode link params: %w", err)
	}
	return issuer, nil
}
