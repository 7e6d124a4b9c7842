package postgres

import (
	"slices"
	"strings"
	"unicode"
)

// trigramLength is the shortest substring that a trigram index finds. It finds a prefix of any length.
const trigramLength = 3

var likeEscaper = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)

// BuildSearchPattern returns a LIKE pattern that matches the words of query in order, with its
// wildcards taken literally. A blank query matches everything.
func BuildSearchPattern(query string) string {
	return "%" + strings.Join(strings.Fields(likeEscaper.Replace(query)), "%") + "%"
}

// BuildHistorySearchPattern is BuildSearchPattern for an unbounded table, whose searched text starts
// with a space. So that the trigram index applies, a short first word matches only the start of a
// word, and words of punctuation are ignored.
func BuildHistorySearchPattern(query string) string {
	words := slices.DeleteFunc(strings.Fields(query), IsOnlyPunctuation)
	pattern := BuildSearchPattern(strings.Join(words, " "))
	if len(words) > 0 && IsShorterThanTrigram(words[0]) {
		return "% " + strings.TrimPrefix(pattern, "%")
	}
	return pattern
}

// IsShorterThanTrigram reports whether a trigram index finds text only as a prefix.
func IsShorterThanTrigram(text string) bool {
	return countIndexedCharacters(text) < trigramLength
}

// IsOnlyPunctuation reports a query that is not blank, yet has no entry in a trigram index.
func IsOnlyPunctuation(query string) bool {
	return strings.TrimSpace(query) != "" && countIndexedCharacters(query) == 0
}

func countIndexedCharacters(text string) (count int) {
	for _, character := range text {
		if unicode.In(character, unicode.Letter, unicode.Number, unicode.Mark) {
			count++
		}
	}
	return count
}
