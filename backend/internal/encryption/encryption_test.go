package encryption_test

import (
	"bytes"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/internal/encryption"
)

const phoneNumber = "+91 98450 12345"

func newKeyring(t *testing.T, keyByte byte) *encryption.Keyring {
	t.Helper()
	keyring, err := encryption.NewKeyring(bytes.Repeat([]byte{keyByte}, encryption.KeySize))
	require.NoError(t, err)
	return keyring
}

func TestCiphertextDecryptsWithTheSameSecretKey(t *testing.T) {
	ciphertext := newKeyring(t, 1).EncryptString(phoneNumber)

	actual, err := newKeyring(t, 1).DecryptString(ciphertext)

	require.NoError(t, err)
	assert.Equal(t, phoneNumber, actual)
}

func TestCiphertextDoesNotDecryptWithAnotherSecretKey(t *testing.T) {
	_, err := newKeyring(t, 2).Decrypt(newKeyring(t, 1).EncryptString(phoneNumber))

	require.Error(t, err)
}

func TestEqualPlaintextsGiveDifferentCiphertexts(t *testing.T) {
	keyring := newKeyring(t, 1)

	first, second := keyring.EncryptString(phoneNumber), keyring.EncryptString(phoneNumber)

	assert.NotEqual(t, first, second)
}

func TestModifiedOrTruncatedCiphertextIsRejected(t *testing.T) {
	keyring := newKeyring(t, 1)
	ciphertext := keyring.EncryptString(phoneNumber)

	for index := range ciphertext {
		modified := slices.Clone(ciphertext)
		modified[index] ^= 1

		_, err := keyring.Decrypt(modified)
		require.Error(t, err, "modified at index=%d", index)
		_, err = keyring.Decrypt(ciphertext[:index])
		require.Error(t, err, "truncated at index=%d", index)
	}
}

func TestHMACDependsOnKeyAndValue(t *testing.T) {
	digest := newKeyring(t, 1).ComputeHMAC("K7QM2XPD")

	assert.Equal(t, digest, newKeyring(t, 1).ComputeHMAC("K7QM2XPD"))
	assert.NotEqual(t, digest, newKeyring(t, 2).ComputeHMAC("K7QM2XPD"))
	assert.NotEqual(t, digest, newKeyring(t, 1).ComputeHMAC("K7QM2XPE"))
}

func TestShortSecretKeyIsRejected(t *testing.T) {
	_, err := encryption.NewKeyring(make([]byte, 16))

	require.EqualError(t, err, "secretKey has 16 bytes, expected 32")
}
