package gateproof_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"lintel/internal/gateproof"
)

var (
	gateID = uuid.MustParse("8e0652a5-4f78-4206-a90d-23ba254c3638")
	secret = []byte("0123456789abcdef0123456789abcdef")
)

// Printed posters outlive releases, so the format must never change.
func TestQRPayloadFormatIsStable(t *testing.T) {
	expected := "lintel:gate:8e0652a5-4f78-4206-a90d-23ba254c3638:NoQsbsPLd1W6g49epEHrkA"

	assert.Equal(t, expected, gateproof.SignQRPayload(gateID, secret))
}

func TestQRPayloadNamesItsGate(t *testing.T) {
	actual, ok := gateproof.ParseQRPayload(gateproof.SignQRPayload(gateID, secret))

	assert.True(t, ok)
	assert.Equal(t, gateID, actual)
}

func TestQRPayloadOfAnotherSecretIsRejected(t *testing.T) {
	payload := gateproof.SignQRPayload(gateID, gateproof.GenerateSecret())

	assert.False(t, gateproof.VerifyQRPayload(payload, secret))
}

func FuzzOnlyTheSignedQRPayloadVerifies(f *testing.F) {
	signed := gateproof.SignQRPayload(gateID, secret)
	for _, payload := range []string{signed, signed + "=", signed[:len(signed)-1], "lintel:gate::", "https://example.com", ""} {
		f.Add(payload)
	}
	f.Fuzz(func(t *testing.T, payload string) {
		assert.Equal(t, payload == signed, gateproof.VerifyQRPayload(payload, secret))
	})
}

func TestTagIDIsNormalizedAsPeopleTypeIt(t *testing.T) {
	for _, typed := range []string{"04a2245b", "04:A2:24:5B", " 04-a2 24\u00a05b ", "0x04A2245B"} {
		actual, ok := gateproof.NormalizeTagID(typed)

		assert.True(t, ok, "typed=%q", typed)
		assert.Equal(t, "04A2245B", actual)
	}
}

func TestTagIDNeedsFourToTenHexadecimalBytes(t *testing.T) {
	for _, typed := range []string{"", "04A224", "04A2245B6", "04A2245G", "0102030405060708090A0B"} {
		_, ok := gateproof.NormalizeTagID(typed)

		assert.False(t, ok, "typed=%q", typed)
	}
}
