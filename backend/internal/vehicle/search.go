package vehicle

import (
	"strings"

	"lintel/internal/postgres"
)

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
	platePattern = buildPlatePattern(filter.Search)
	if filter.View == ViewInside || filter.View == ViewPending {
		return platePattern, postgres.BuildSearchPattern(filter.Search)
	}
	if postgres.IsShorterThanTrigram(getPlateKey(filter.Search)) {
		platePattern = strings.TrimPrefix(platePattern, "%")
	}
	return platePattern, postgres.BuildHistorySearchPattern(filter.Search)
}
