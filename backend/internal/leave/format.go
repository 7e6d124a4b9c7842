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

func formatSummary(typeName string, days float64, startDate, endDate time.Time) string {
	return fmt.Sprintf("%s, %s (%s)", typeName, calendar.FormatDateRange(startDate, endDate), formatDays(days))
}
