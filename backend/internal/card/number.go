package card

import (
	"crypto/rand"
	"encoding/binary"
	"strconv"
	"strings"
	"unicode"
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
