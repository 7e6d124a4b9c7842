package visitor

import (
	"regexp"
	"strings"
	"time"
	"unicode"

	"github.com/google/uuid"

	"lintel/internal/problem"
	"lintel/internal/textinput"
)

const (
	maxWindowDayCount  = 31
	maxLeadYearCount   = 2
	minPhoneDigitCount = 5
)

var (
	phonePattern = regexp.MustCompile(`(?i)^[+\p{Nd}\p{Pd} ()./]+((x|ext\.?|#|,) ?\p{Nd}+)?$`)
	digitPattern = regexp.MustCompile(`\p{Nd}`)
)

// Input describes a new visit.
type Input struct {
	ID          uuid.UUID
	Name        string
	Phone       string
	Company     string
	Purpose     string
	HostID      uuid.UUID
	SiteID      uuid.UUID
	WindowStart time.Time
	WindowEnd   time.Time
	PhotoID     *uuid.UUID
	// Approve issues the pass at once. Only the host may set it.
	Approve bool
}

func normalizeInput(input Input, now time.Time) (_ Input, err error) {
	if input.Name, err = textinput.RequireLine(input.Name, "name", "Enter the visitor's name."); err != nil {
		return Input{}, err
	}
	if input.Phone, err = normalizePhone(input.Phone); err != nil {
		return Input{}, err
	}
	// PostgreSQL would round a shorter window to none.
	input.WindowStart = input.WindowStart.Truncate(time.Microsecond)
	input.WindowEnd = input.WindowEnd.Truncate(time.Microsecond)
	input.Company = textinput.NormalizeLine(input.Company)
	input.Purpose = textinput.NormalizeLine(input.Purpose)
	return input, validateWindow(input.WindowStart, input.WindowEnd, now)
}

// normalizePhone keeps the number as typed, without the direction marks that contact apps copy.
func normalizePhone(value string) (string, error) {
	phone := textinput.NormalizeLine(strings.Map(func(character rune) rune {
		if unicode.Is(unicode.Cf, character) {
			return -1
		}
		return character
	}, value))
	digitCount := len(digitPattern.FindAllString(phone, -1))
	if phone != "" && (!phonePattern.MatchString(phone) || digitCount < minPhoneDigitCount) {
		return "", problem.New(problem.Invalid, "invalidPhone", "Enter a valid phone number.",
			"phone must have at least %d digits, and otherwise only separators and an extension", minPhoneDigitCount,
		).WithField("phone")
	}
	return phone, nil
}

func validateWindow(start, end, now time.Time) error {
	newError := func(field, code, userMessage, rule string) error {
		return problem.New(problem.Invalid, code, userMessage, "windowStart=%s, windowEnd=%s: %s",
			start.Format(time.RFC3339), end.Format(time.RFC3339), rule).WithField(field)
	}
	switch {
	case !end.After(start):
		return newError("windowEnd", "invalidWindow", "The visit must end after it starts.",
			"windowEnd must be after windowStart")
	case end.Before(now):
		return newError("windowEnd", "windowInPast", "This time has already passed.",
			"windowEnd must not be in the past")
	case end.After(start.AddDate(0, 0, maxWindowDayCount)):
		return newError("windowEnd", "windowTooLong", "A visit can last up to 31 days.",
			"the window must not exceed 31 days")
	case start.After(now.AddDate(maxLeadYearCount, 0, 0)):
		return newError("windowStart", "windowTooFarAhead", "A visit can be booked up to 2 years ahead.",
			"windowStart must be within 2 years")
	}
	return nil
}
