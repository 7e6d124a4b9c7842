package leave

import (
	"fmt"
	"time"

	"lintel/internal/calendar"
)

func formatDays(days float64) string {
	if days == 1 {
		return "1 day"
	}
	return fmt.Sprintf("%g days", days)
}

// formatDateRange returns "8 Mar", "8 – 9 Mar", "29 Mar – 2 Apr" or "29 Dec 2027 – 4 Jan 2028".
func formatDateRange(startDate, endDate time.Time) string {
	startLayout, endLayout := "2 Jan", "2 Jan"
	switch {
	case startDate.Equal(endDate):
		return startDate.Format(startLayout)
	case startDate.Year() != endDate.Year():
		startLayout, endLayout = calendar.FullDateLayout, calendar.FullDateLayout
	case startDate.Month() == endDate.Month():
		startLayout = "2"
	}
	return startDate.Format(startLayout) + " – " + endDate.Format(endLayout)
}

func formatSummary(typeName string, days float64, startDate, endDate time.Time) string {
	return fmt.Sprintf("%s, %s (%s)", typeName, formatDateRange(startDate, endDate), formatDays(days))
}
