package auth

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"net/netip"
	"time"

	"lintel/internal/mail"
	"lintel/internal/postgres"
	"lintel/internal/problem"
	"lintel/internal/textinput"
)

const codeLifetime = 10 * time.Minute

// RequestCode emails a sign-in code. It never reads the users table, so neither its result nor its
// duration reveals whether the address is known.
func (s *Service) RequestCode(ctx context.Context, typedEmail string, clientNetwork netip.Prefix) error {
	email, err := textinput.NormalizeEmail(typedEmail)
	if err != nil {
		return err
	}
	code, err := generateCode()
	if err != nil {
		return err
	}
	codeID, err := s.storeCode(ctx, email, code, clientNetwork)
	if err != nil {
		return err
	}

	// The code bypasses the outbox: the user is waiting, and must learn when no mail will come.
	if sendErr := s.sender.Send(ctx, buildCodeMessage(email, code)); sendErr != nil {
		unavailable := problem.New(problem.Unavailable, "mailUnavailable",
			"We couldn't send the code. Check the address, or try again in a minute.",
			"the SMTP server did not accept the message").WithRetryAfter(time.Minute)
		return errors.Join(unavailable, sendErr, s.db.DeleteUndeliveredSignInCode(context.WithoutCancel(ctx), codeID))
	}
	return nil
}

func (s *Service) storeCode(ctx context.Context, email, code string, clientNetwork netip.Prefix) (codeID int64, err error) {
	codeHash, err := s.hasher.hashCode(ctx, code)
	if err != nil {
		return 0, err
	}
	return postgres.InTransactionResult(ctx, s.db, func(tx *postgres.Tx) (int64, error) {
		if err := tx.LockSignInAddress(ctx, email); err != nil {
			return 0, fmt.Errorf("lock sign-in address: %w", err)
		}
		unusedCodes, err := tx.ListUnusedSignInCodes(ctx, email)
		if err != nil {
			return 0, fmt.Errorf("list unused sign-in codes: %w", err)
		}
		if err := checkCodeRateLimits(unusedCodes, clientNetwork, tx.Now); err != nil {
			return 0, err
		}
		return tx.InsertSignInCode(ctx, postgres.InsertSignInCodeParams{
			Email: email, ClientNetwork: clientNetwork, CodeHash: codeHash, CreatedAt: tx.Now, ExpiresAt: tx.Now.Add(codeLifetime),
		})
	})
}

func generateCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", fmt.Errorf("generate sign-in code: %w", err)
	}
	return fmt.Sprintf("%06d", number), nil
}

func buildCodeMessage(email, code string) mail.Message {
	return mail.Message{
		To:      email,
		Subject: code + " is your Lintel sign-in code",
		Text: fmt.Sprintf("Your Lintel sign-in code is %s.\n\nIt works once, for %.0f minutes.\n"+
			"If you didn't ask for it, you can ignore this email.\n", code, codeLifetime.Minutes()),
	}
}
