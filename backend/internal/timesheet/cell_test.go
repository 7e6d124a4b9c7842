package timesheet

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestEscapeFormulaPrefixesEveryFormulaStart(t *testing.T) {
	for text, expected := range map[string]string{
		"=1+1":       "'=1+1",
		"+1":         "'+1",
		"-1":         "'-1",
		"@SUM(A1)":   "'@SUM(A1)",
		"＝1+1":       "'＝1+1",
		"  =1+1":     "'  =1+1",
		"\t=1+1":     "\t'=1+1",
		"Asha,=1+1":  "Asha,'=1+1",
		"Asha;=1+1":  "Asha;'=1+1",
		`Asha;"=1+1`: `Asha;'"=1+1`,
		"Asha\r\n=1": "Asha\r\n'=1",
	} {
		assert.Equal(t, expected, escapeFormula(text))
	}
}

func TestEscapeFormulaKeepsOrdinaryText(t *testing.T) {
	for _, expected := range []string{"", "Jean-Luc O'Neill", "asha+work@example.com", "李明"} {
		assert.Equal(t, expected, escapeFormula(expected))
	}
}
