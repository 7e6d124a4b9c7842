package visitor

import (
	"crypto/rand"
	"encoding/base64"
	"strings"
	"unicode"
)

const (
	// passCodeAlphabet omits the characters that are mistaken for each other: 0O 1IL 2Z 5S 8B G UV.
	passCodeAlphabet   = "34679ACDEFHJKMNPQRTWXY"
	passCodeLength     = 8
	passTokenByteCount = 16
)

// generatePassCode returns a random code in its display form, such as K7MD-4QXP.
func generatePassCode() string {
	var code []byte
	var randomByte [1]byte
	for len(code) < passCodeLength {
		rand.Read(randomByte[:])
		// Rejection sampling keeps every character equally likely.
		if index := int(randomByte[0] % 32); index < len(passCodeAlphabet) {
			code = append(code, passCodeAlphabet[index])
		}
	}
	return string(code[:passCodeLength/2]) + "-" + string(code[passCodeLength/2:])
}

// normalizePassCode drops case, spaces and dashes from a typed or scanned code.
func normalizePassCode(passCode string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsSpace(character) || unicode.Is(unicode.Dash, character) {
			return -1
		}
		return unicode.ToUpper(character)
	}, passCode)
}

// generatePassToken returns the secret of a pass link.
func generatePassToken() string {
	var token [passTokenByteCount]byte
	rand.Read(token[:])
	return base64.RawURLEncoding.EncodeToString(token[:])
}
