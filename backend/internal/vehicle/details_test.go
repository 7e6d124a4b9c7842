package vehicle

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestPlatesMatchWithoutCaseSpacesOrPunctuation(t *testing.T) {
	for name, plates := range map[string][2]string{
		"Latin":      {"KA 05 MX 2291", " ka-05.mx·2291 "},
		"German":     {"TÜ AB 123", "tu\u0308-ab-123"},
		"Cyrillic":   {"А 123 ВС 77", "а123вс-77"},
		"Greek":      {"ΙΝΣ-4821", "ινς 4821"},
		"Chinese":    {"京A·12345", "京ａ１２３４５"},
		"Arabic":     {"ب ح د ٤٢١", "بحد-٤٢١"},
		"Devanagari": {"बा २ च १२३४", "बा२च-१२३४"},
	} {
		t.Run(name, func(t *testing.T) {
			assert.NotEmpty(t, getPlateKey(plates[0]))
			assert.Equal(t, getPlateKey(plates[0]), getPlateKey(plates[1]))
		})
	}
}

func TestPlatesThatDifferInALetterOrVowelSignDoNotMatch(t *testing.T) {
	for _, plates := range [][2]string{{"京A12345", "沪A12345"}, {"TÜ AB 123", "TU AB 123"}, {"बा २", "बे २"}} {
		assert.NotEqual(t, getPlateKey(plates[0]), getPlateKey(plates[1]))
	}
}
