// Package textinput normalizes and validates text as people type it.
package textinput

import (
	"bytes"
	"net/mail"
	"regexp"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"lintel/internal/problem"
)

// Mail and contacts apps wrap copied text in zero-width spaces and direction marks.
var invisibleCharacterPattern = regexp.MustCompile(`\p{Cf}`)

// NormalizeLine returns value as one trimmed line in Unicode NFC, with single spaces between words.
func NormalizeLine(value string) string {
	words := strings.FieldsFunc(value, func(r rune) bool { return unicode.IsSpace(r) || unicode.IsControl(r) })
	return norm.NFC.String(strings.Join(words, " "))
}

// RequireLine is NormalizeLine for a required field. userMessage is shown when value is blank.
func RequireLine(value, field, userMessage string) (string, error) {
	line := NormalizeLine(value)
	if line == "" {
		return "", problem.New(problem.Invalid, "fieldRequired", userMessage, "%s=%q is blank", field, value).WithField(field)
	}
	return line, nil
}

// NormalizeEmail returns the trimmed, lower-case form in which addresses are stored and compared.
func NormalizeEmail(value string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(invisibleCharacterPattern.ReplaceAllString(value, "")))
	_, domain, _ := strings.Cut(email, "@")
	address, err := mail.ParseAddress(email)
	if err != nil || address.Address != email || !strings.Contains(domain, ".") || strings.HasPrefix(domain, "[") {
		return "", problem.New(problem.Invalid, "invalidEmail", "Enter a valid email address.",
			"email=%q is not an address of the form name@domain.tld", value).WithField("email")
	}
	return email, nil
}

// JSONContainsNUL reports whether a string in document holds U+0000, which PostgreSQL cannot store.
func JSONContainsNUL(document []byte) bool {
	escapedNUL := []byte(`\u0000`)
	// The second test excludes an escaped backslash that is followed by the letters "u0000".
	return bytes.Contains(document, escapedNUL) &&
		bytes.Contains(bytes.ReplaceAll(document, []byte(`\\`), nil), escapedNUL)
}
