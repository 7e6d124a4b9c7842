// Package encryption derives the server's keys from LINTEL_SECRET_KEY, and encrypts and
// authenticates values with them.
package encryption

import (
	"crypto/aes"
	"crypto/cipher"
	"crypto/hkdf"
	"crypto/hmac"
	"crypto/sha256"
	"errors"
	"fmt"
)

// KeySize is the length in bytes of the secret key and of every derived key.
const KeySize = 32

// keyVersion is the first byte of every ciphertext. It identifies the key that decrypts it.
const keyVersion = 1

// Keyring holds the keys derived from the secret key. It is safe for concurrent use.
type Keyring struct {
	// TokenKey signs session and link tokens.
	TokenKey []byte

	aead    cipher.AEAD
	hmacKey []byte
}

// NewKeyring derives an independent key for each purpose from secretKey with HKDF-SHA256.
func NewKeyring(secretKey []byte) (*Keyring, error) {
	if len(secretKey) != KeySize {
		return nil, fmt.Errorf("secretKey has %d bytes, expected %d", len(secretKey), KeySize)
	}
	encryptionKey, encryptionErr := deriveKey(secretKey, "encryption")
	hmacKey, hmacErr := deriveKey(secretKey, "hmac")
	tokenKey, tokenErr := deriveKey(secretKey, "token")
	if err := errors.Join(encryptionErr, hmacErr, tokenErr); err != nil {
		return nil, fmt.Errorf("derive keys: %w", err)
	}

	block, err := aes.NewCipher(encryptionKey)
	if err != nil {
		return nil, fmt.Errorf("create AES cipher: %w", err)
	}
	aead, err := cipher.NewGCMWithRandomNonce(block)
	if err != nil {
		return nil, fmt.Errorf("create GCM cipher: %w", err)
	}
	return &Keyring{TokenKey: tokenKey, aead: aead, hmacKey: hmacKey}, nil
}

func deriveKey(secretKey []byte, purpose string) ([]byte, error) {
	return hkdf.Key(sha256.New, secretKey, nil, fmt.Sprintf("lintel/v%d/%s", keyVersion, purpose), KeySize)
}

// Encrypt returns the key version, a random nonce and the AES-256-GCM ciphertext of plaintext.
func (k *Keyring) Encrypt(plaintext []byte) []byte {
	return k.aead.Seal([]byte{keyVersion}, nil, plaintext, nil)
}

// Decrypt reverses Encrypt. It fails when ciphertext was modified or made with another key.
func (k *Keyring) Decrypt(ciphertext []byte) ([]byte, error) {
	if len(ciphertext) == 0 || ciphertext[0] != keyVersion {
		return nil, fmt.Errorf("ciphertext of %d bytes does not start with key version %d", len(ciphertext), keyVersion)
	}
	plaintext, err := k.aead.Open(nil, nil, ciphertext[1:], nil)
	if err != nil {
		return nil, fmt.Errorf("decrypt ciphertext of %d bytes: %w", len(ciphertext), err)
	}
	return plaintext, nil
}

// EncryptString is Encrypt for text.
func (k *Keyring) EncryptString(plaintext string) []byte {
	return k.Encrypt([]byte(plaintext))
}

// DecryptString is Decrypt for text. The nil ciphertext of a NULL column gives the empty string.
func (k *Keyring) DecryptString(ciphertext []byte) (string, error) {
	if ciphertext == nil {
		return "", nil
	}
	plaintext, err := k.Decrypt(ciphertext)
	return string(plaintext), err
}

// ComputeHMAC returns a deterministic digest by which an encrypted value can be looked up.
func (k *Keyring) ComputeHMAC(value string) []byte {
	mac := hmac.New(sha256.New, k.hmacKey)
	mac.Write([]byte(value))
	return mac.Sum(nil)
}
