package timesheet

import (
	"regexp"
	"strconv"
	"strings"
	"time"
)

// formulaStart matches where a spreadsheet could begin a formula: at the start of a cell, and after
// a character on which it may split one. Excel splits on commas or semicolons by its locale,
// whichever the file uses, and accepts the full-width operators in East Asian locales.
var formulaStart = regexp.MustCompile(`(^|[,;\t\r\n])([ "]*[=+\-@＝＋－＠])`)

// escapeFormula keeps a user's text from being evaluated, by putting an apostrophe before it.
func escapeFormula(text string) string {
	return formulaStart.ReplaceAllString(text, "$1'$2")
}

// locale holds the conventions in which a file's times and numbers are written.
type locale struct {
	location         *time.Location
	decimalSeparator string
}

func (l locale) formatHours(minutes int) string {
	return l.formatNumber(float64(minutes)/60, 2)
}

func (l locale) formatDayCount(dayCount float64) string {
	return l.formatNumber(dayCount, -1)
}

// formatNumber takes precision as strconv.FormatFloat does.
func (l locale) formatNumber(number float64, precision int) string {
	return strings.Replace(strconv.FormatFloat(number, 'f', precision, 64), ".", l.decimalSeparator, 1)
}

func (l locale) formatOptionalTime(instant *time.Time, layout string) string {
	if instant == nil {
		return ""
	}
	return instant.In(l.location).Format(layout)
}

func formatFlag(isSet bool) string {
	if isSet {
		return "Yes"
	}
	return ""
}
