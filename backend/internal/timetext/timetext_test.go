package timetext_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"lintel/internal/calendar"
	"lintel/internal/textinput"
	"lintel/internal/timetext"
)

var afternoon = time.Date(2027, time.March, 8, 15, 4, 0, 0, time.FixedZone("", 5*60*60))

func TestTimesFollowTheClockFormat(t *testing.T) {
	markup := timetext.EncodeTime(afternoon) + " – " + timetext.EncodeTime(afternoon.Add(9*time.Hour))

	assert.Equal(t, "3:04\u00a0PM – 12:04\u00a0AM", timetext.Render(markup, calendar.Clock12Hour))
	assert.Equal(t, "15:04 – 00:04", timetext.Render(markup, calendar.Clock24Hour))
}

var userTexts = []string{"", "9:00 AM", "09:00", "\x1f", "\x1f09:00", "\x1f\x1f09:00", "\x1f99:99", "at \x1f"}

func TestEscapedTextIsRenderedAsTyped(t *testing.T) {
	for _, userText := range userTexts {
		markup := timetext.Escape(userText) + timetext.EncodeTime(afternoon) + timetext.Escape(userText)

		assert.Equal(t, userText+"3:04\u00a0PM"+userText, timetext.Render(markup, calendar.Clock12Hour))
	}
}

func TestNormalizedLineNeedsNoEscaping(t *testing.T) {
	for _, userText := range userTexts {
		line := textinput.NormalizeLine(userText)

		assert.Equal(t, line, timetext.Render(line, calendar.Clock12Hour))
	}
}
