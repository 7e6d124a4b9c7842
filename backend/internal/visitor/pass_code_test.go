package visitor

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestPassCodeHasEightUnambiguousCharacters(t *testing.T) {
	for range 200 {
		actual := generatePassCode()

		assert.Regexp(t, `^[A-Z0-9]{4}-[A-Z0-9]{4}$`, actual)
		assert.NotRegexp(t, `[0O1IL2Z5S8B]`, actual)
	}
}

func TestPassCodeIsReadInAnyCaseWithOrWithoutDash(t *testing.T) {
	for _, passCode := range []string{"K7MD-4QXP", "k7md4qxp", " k7Md 4qXp\n", "K7MD–4QXP"} {
		assert.Equal(t, "K7MD4QXP", normalizePassCode(passCode))
	}
}
