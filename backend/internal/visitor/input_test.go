package visitor

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestPhoneIsKeptAsPeopleTypeIt(t *testing.T) {
	for _, expected := range []string{"", "+49 (0)30 / 123-456", "555.010.0199 ext. 12", "۰۹۱۲۳۴۵۶۷۸۹"} {
		actual, err := normalizePhone(" \u202A" + expected + "\u202C")

		require.NoError(t, err)
		assert.Equal(t, expected, actual)
	}
}

func TestPhoneWithoutEnoughDigitsOrWithWordsIsRejected(t *testing.T) {
	for _, phone := range []string{"1234", "+() -", "call me on 5550100"} {
		_, err := normalizePhone(phone)

		assert.ErrorContains(t, err, "invalidPhone", phone)
	}
}
