package card

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// The SHA-256 seed of RFC 6238, appendix B.
var rfcSecret = secretEncoding.EncodeToString([]byte("12345678901234567890123456789012"))

var stepStart = time.Date(2027, time.March, 8, 9, 0, 0, 0, time.UTC)

func generateTestCode(t *testing.T, at time.Time) string {
	t.Helper()
	code, err := GenerateCode(rfcSecret, at)
	require.NoError(t, err)
	return code
}

func TestGenerateCodeMatchesRFC6238Vectors(t *testing.T) {
	for unixSeconds, expected := range map[int64]string{
		59:          "46119246",
		1111111109:  "68084774",
		1111111111:  "67062674",
		1234567890:  "91819424",
		2000000000:  "90698825",
		20000000000: "77737706",
	} {
		actual := generateTestCode(t, time.Unix(unixSeconds, 0))

		assert.Equal(t, expected, actual, "unix time %d", unixSeconds)
	}
}

func TestCodeIsValidFromFiveSecondsEarlyUntilFiftyFiveSecondsLate(t *testing.T) {
	code := generateTestCode(t, stepStart)

	for ageSeconds := -120; ageSeconds <= 120; ageSeconds++ {
		now := stepStart.Add(time.Duration(ageSeconds) * time.Second)

		_, actual, err := findCodeStep(rfcSecret, code, now)

		require.NoError(t, err)
		expected := ageSeconds >= -5 && ageSeconds < 55
		assert.Equal(t, expected, actual, "age %d s", ageSeconds)
	}
}

func TestCodeOfAnotherSecretIsNotFound(t *testing.T) {
	_, found, err := findCodeStep(generateSecret(), generateTestCode(t, stepStart), stepStart)

	require.NoError(t, err)
	assert.False(t, found)
}

func TestGenerateNumberReturnsTwelveDigits(t *testing.T) {
	for range 100 {
		assert.Regexp(t, `^[1-9]\d{11}$`, generateNumber())
	}
}

func TestRemoveSeparatorsKeepsOnlyTheTypedDigits(t *testing.T) {
	assert.Equal(t, "482109375512", removeSeparators(" 4821-0937\u00a05512\n"))
}
