package vehicle

import (
	"strings"
	"unicode"

	"github.com/google/uuid"
	"golang.org/x/text/cases"
	"golang.org/x/text/unicode/norm"

	"lintel/internal/problem"
	"lintel/internal/textinput"
)

var labelsByType = map[string]string{"car": "Car", "bike": "Bike", "truck": "Truck", "other": "Vehicle"}

// Details describes a vehicle, in a log or in the register.
type Details struct {
	Plate string
	// Type is car, bike, truck or other.
	Type         string
	Driver       string
	LinkedUserID *uuid.UUID
}

func normalizeDetails(details Details) (Details, error) {
	if getPlateKey(details.Plate) == "" {
		return Details{}, problem.New(problem.Invalid, "invalidPlate", "Enter the letters and digits of the number plate.",
			"plate=%q has no letter or digit", details.Plate).WithField("plate")
	}
	details.Plate = textinput.NormalizeLine(details.Plate)
	details.Driver = textinput.NormalizeLine(details.Driver)
	return details, nil
}

func formatSummary(details Details, gateName string) string {
	summary := labelsByType[details.Type] + " " + details.Plate + " at " + gateName
	if details.Driver != "" {
		summary += ", driven by " + details.Driver
	}
	return summary
}

// getPlateKey returns the form in which plates are compared. Combining marks stay, because scripts
// such as Devanagari and Thai write vowels with them.
func getPlateKey(plate string) string {
	return strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.Letter, unicode.Number, unicode.Mark) {
			return character
		}
		return -1
	}, cases.Fold().String(norm.NFKC.String(plate)))
}
