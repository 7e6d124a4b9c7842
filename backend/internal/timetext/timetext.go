// Package timetext lets stored text hold times whose clock format each reader chooses.
//
// A time is stored as the control character U+001F followed by HH:MM, and a literal U+001F is
// doubled. Names cannot contain it, since textinput.NormalizeLine removes control characters. Any
// other user input passes through Escape before it joins such text.
package timetext

import (
	"regexp"
	"strings"
	"time"

	"lintel/internal/calendar"
)

const marker = "\x1f"

var markupPattern = regexp.MustCompile(marker + `(` + marker + `|\d\d:\d\d)`)

// EncodeTime returns the markup for the wall-clock time of instant in its own location.
func EncodeTime(instant time.Time) string {
	return marker + instant.Format(calendar.WallClockLayout)
}

// Escape returns the markup that Render turns back into userText.
func Escape(userText string) string {
	return strings.ReplaceAll(userText, marker, marker+marker)
}

// Render returns markup as the text that a user reads, with its times in format.
func Render(markup string, format calendar.ClockFormat) string {
	return markupPattern.ReplaceAllStringFunc(markup, func(match string) string {
		value := strings.TrimPrefix(match, marker)
		if wallClock, err := time.Parse(calendar.WallClockLayout, value); err == nil {
			return calendar.FormatTime(wallClock, format)
		}
		return value
	})
}
