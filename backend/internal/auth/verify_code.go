package auth

import (
	"context"
	"fmt"
	"strings"

	"golang.org/x/crypto/bcrypt"

	"lintel/internal/postgres"
	"lintel/internal/problem"
	"lintel/internal/textinput"
)

const maxCodeAttempts = 5

var (
	errCodeExpired = problem.New(problem.Invalid, "codeExpired", "That code no longer works. Ask for a new one.",
		"email has no code that is unused, newer than %s and under %d attempts", codeLifetime, maxCodeAttempts,
	).WithField("code")
	errWrongCode = problem.New(problem.Invalid, "wrongCode", "That code isn't right. Check the latest email.",
		"code does not match the newest code sent to email").WithField("code")
)

// VerifyCode consumes a sign-in code and starts a session.
func (s *Service) VerifyCode(ctx context.Context, typedEmail, typedCode string) (Session, error) {
	email, err := textinput.NormalizeEmail(typedEmail)
	if err != nil {
		return Session{}, err
	}
	code := strings.Join(strings.Fields(strings.ReplaceAll(typedCode, "-", "")), "")
	if err := s.consumeCode(ctx, email, code); err != nil {
		return Session{}, err
	}
	return s.StartSession(ctx, email)
}

func (s *Service) consumeCode(ctx context.Context, email, code string) error {
	// The worker comes first, so that a busy server does not use up the code's attempts.
	release, err := s.hasher.acquireWorker(ctx)
	if err != nil {
		return err
	}
	defer release()

	now := s.db.Now()
	stored, err := s.db.CountSignInAttempt(ctx, postgres.CountSignInAttemptParams{
		Email: email, Now: now, MaxAttempts: maxCodeAttempts,
	})
	if postgres.IsNoRows(err) {
		return errCodeExpired
	}
	if err != nil {
		return fmt.Errorf("count sign-in attempt: %w", err)
	}
	if bcrypt.CompareHashAndPassword(stored.CodeHash, []byte(code)) != nil {
		return errWrongCode
	}

	rowCount, err := s.db.MarkSignInCodeUsed(ctx, postgres.MarkSignInCodeUsedParams{ID: stored.ID, Now: now})
	if err != nil {
		return fmt.Errorf("mark sign-in code used: %w", err)
	}
	if rowCount == 0 {
		return errCodeExpired
	}
	return nil
}
