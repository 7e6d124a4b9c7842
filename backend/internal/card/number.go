package card

import (
	"cmp"
	"crypto/rand"
	"encoding/binary"
	"strconv"
	"strings"
	"unicode"

	"lintel/internal/postgres"
)

const (
	smallestNumber = 100_000_000_000
	numberCount    = 9 * smallestNumber
)

// generateNumber returns 12 random digits with no leading zero.
func generateNumber() string {
	var randomBytes [8]byte
	rand.Read(randomBytes[:])
	return strconv.FormatUint(smallestNumber+binary.BigEndian.Uint64(randomBytes[:])%numberCount, 10)
}

// removeSeparators drops the spaces and punctuation that people type between groups of digits.
func removeSeparators(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsSpace(character) || unicode.IsPunct(character) {
			return -1
		}
		return character
	}, text)
}

// buildNumberPattern returns the LIKE pattern of the card numbers that contain search's digits.
func buildNumberPattern(search string) string {
	// A search of only punctuation stays as typed, because an empty one would match every number.
	return postgres.BuildSearchPattern(cmp.Or(removeSeparators(search), search))
}
