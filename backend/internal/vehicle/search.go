package vehicle

import (
	"strings"
	"unicode/utf8"

	"lintel/internal/postgres"
)

// trigramLength is the shortest substring that a trigram index finds. It finds a prefix of any length.
const trigramLength = 3

// buildPlatePattern returns a LIKE pattern for the plate keys that contain search. It matches
// nothing when search has no letter or digit.
func buildPlatePattern(search string) string {
	if key := getPlateKey(search); key != "" {
		return "%" + key + "%"
	}
	return ""
}

// buildSearchPatterns returns the LIKE patterns of plate keys and of drivers. The history is
// unbounded, so there a search that is too short for the index matches only as a prefix.
func buildSearchPatterns(filter Filter) (platePattern, namePattern string) {
	platePattern, namePattern = buildPlatePattern(filter.Search), postgres.BuildSearchPattern(filter.Search)
	words := strings.Fields(filter.Search)
	if filter.View == ViewInside || filter.View == ViewPending || len(words) == 0 {
		return platePattern, namePattern
	}
	if isShorterThanTrigram(filter.Search) {
		platePattern = strings.TrimPrefix(platePattern, "%")
	}
	if isShorterThanTrigram(words[0]) {
		namePattern = "% " + strings.TrimPrefix(namePattern, "%")
	}
	return platePattern, namePattern
}

func isShorterThanTrigram(text string) bool {
	return utf8.RuneCountInString(getPlateKey(text)) < trigramLength
}

// isOnlyPunctuation reports a search that can match no plate, and for which there is no index entry.
func isOnlyPunctuation(search string) bool {
	return strings.TrimSpace(search) != "" && getPlateKey(search) == ""
}
