package card

import (
	"crypto/rand"
	"crypto/subtle"
	"encoding/base32"
	"fmt"
	"time"

	"github.com/pquerna/otp"
	"github.com/pquerna/otp/hotp"
)

const (
	stepSeconds = 30
	// clockSkewAllowance accepts the code of a phone whose clock is slightly ahead.
	clockSkewAllowance = 5 * time.Second
	secretByteCount    = 32
)

var secretEncoding = base32.StdEncoding.WithPadding(base32.NoPadding)

// GenerateCode returns the RFC 6238 code (SHA-256, 8 digits, 30 s) of a base32 secret.
func GenerateCode(totpSecret string, at time.Time) (string, error) {
	return generateCodeForStep(totpSecret, getStep(at))
}

// findCodeStep returns the time step that produces totpCode. Only the step at
// now + clockSkewAllowance and the one before it are tried, so no code older than 60 s matches.
func findCodeStep(totpSecret, totpCode string, now time.Time) (step int64, found bool, err error) {
	latestStep := getStep(now.Add(clockSkewAllowance))
	for _, step := range []int64{latestStep, latestStep - 1} {
		expected, err := generateCodeForStep(totpSecret, step)
		if err != nil {
			return 0, false, err
		}
		if subtle.ConstantTimeCompare([]byte(expected), []byte(totpCode)) == 1 {
			return step, true, nil
		}
	}
	return 0, false, nil
}

func getStep(at time.Time) int64 {
	return at.Unix() / stepSeconds
}

func generateCodeForStep(totpSecret string, step int64) (string, error) {
	options := hotp.ValidateOpts{Digits: otp.DigitsEight, Algorithm: otp.AlgorithmSHA256}
	code, err := hotp.GenerateCodeCustom(totpSecret, uint64(step), options)
	if err != nil {
		return "", fmt.Errorf("generate TOTP code for step %d: %w", step, err)
	}
	return code, nil
}

func generateSecret() string {
	secret := make([]byte, secretByteCount)
	rand.Read(secret)
	return secretEncoding.EncodeToString(secret)
}
