package auth

import (
	"encoding/json"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
)

// tokenClaims is the payload of session and link tokens. The audience keeps the kinds apart.
type tokenClaims struct {
	jwt.RegisteredClaims
	SessionID  uuid.UUID       `json:"sid"`
	LinkParams json.RawMessage `json:"params,omitempty"`
}

type tokenSigner struct {
	key   []byte
	clock func() time.Time
}

func (t tokenSigner) signToken(claims tokenClaims, audience string, expiresAt time.Time) (string, error) {
	claims.Audience = jwt.ClaimStrings{audience}
	claims.IssuedAt = jwt.NewNumericDate(t.clock())
	claims.ExpiresAt = jwt.NewNumericDate(expiresAt)
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(t.key)
	if err != nil {
		return "", fmt.Errorf("sign token for audience=%s: %w", audience, err)
	}
	return token, nil
}

func (t tokenSigner) parseToken(token, audience string) (tokenClaims, error) {
	var claims tokenClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return t.key, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithAudience(audience),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(t.clock),
	)
	return claims, err
}
