package textinput_test

import (
	"encoding/json"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/internal/textinput"
)

func TestLineIsTrimmedCollapsedAndComposed(t *testing.T) {
	assert.Equal(t, "Chlo\u00e9 Martin", textinput.NormalizeLine(" Chloe\u0301\r\n\t\u00a0Martin "))
}

func TestEmailIsTrimmedAndLowerCased(t *testing.T) {
	actual, err := textinput.NormalizeEmail(" Liam.O'Connor+Work@Example.COM\n")

	require.NoError(t, err)
	assert.Equal(t, "liam.o'connor+work@example.com", actual)
}

func TestPastedEmailLosesInvisibleCharacters(t *testing.T) {
	actual, err := textinput.NormalizeEmail("\u202aasha@example.com\u202c\u200b")

	require.NoError(t, err)
	assert.Equal(t, "asha@example.com", actual)
}

func TestEmailMustBeOneBareAddress(t *testing.T) {
	values := []string{
		"", "asha", "asha@example", "asha@example.", "a sha@example.com", "asha@[192.0.2.1]",
		"Asha <asha@example.com>", "asha@example.com, omar@example.com",
	}
	for _, value := range values {
		_, err := textinput.NormalizeEmail(value)

		require.ErrorContains(t, err, "invalidEmail", "value=%q", value)
	}
}

func FuzzNULDetectionMatchesDecodedText(f *testing.F) {
	for _, text := range []string{"plain", "a\x00b", `\u0000`, "\\\x00", `\\u0000`} {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		document, err := json.Marshal(text)
		require.NoError(t, err)

		assert.Equal(t, strings.ContainsRune(text, 0), textinput.JSONContainsNUL(document))
	})
}
