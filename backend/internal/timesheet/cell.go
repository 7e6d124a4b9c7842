package timesheet

import (
	"regexp"
	"strconv"
	"time"
)

// formulaStart matches where a spreadsheet could begin a formula: at the start of a cell, and after
// a character on which it may split one. Excel splits on semicolons in many locales, and accepts the
// full-width operators in East Asian ones.
var formulaStart = regexp.MustCompile(`(^|[;\t\r\n])([ "]*[=+\-@＝＋－＠])`)

// escapeFormula keeps a user's text from being evaluated, by putting an apostrophe before it.
func escapeFormula(text string) string {
	return formulaStart.ReplaceAllString(text, "$1'$2")
}

func formatHours(minutes int) string {
	return strconv.FormatFloat(float64(minutes)/60, 'f', 2, 64)
}

func formatDayCount(dayCount float64) string {
	return strconv.FormatFloat(dayCount, 'f', -1, 64)
}

func formatFlag(isSet bool) string {
	if isSet {
		return "Yes"
	}
	return ""
}

func formatOptionalTime(instant *time.Time, location *time.Location, layout string) string {
	if instant == nil {
		return ""
	}
	return instant.In(location).Format(layout)
}
