// Package gateproof signs and parses the evidence that a phone is at a gate: its QR payload and
// its NFC tag ID.
package gateproof

import (
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"encoding/base64"
	"regexp"
	"strings"

	"github.com/google/uuid"
)

const (
	qrPrefix   = "lintel:gate:"
	secretSize = 32
	// 128 bits resist forgery and keep the QR code coarse enough to scan from a distance.
	signatureSize = 16
)

var (
	tagSeparatorPattern = regexp.MustCompile(`0X|[\s\p{Zs}:-]`)
	tagIDPattern        = regexp.MustCompile(`^([0-9A-F]{2}){4,10}$`)
)

// GenerateSecret returns a new QR secret for one gate.
func GenerateSecret() []byte {
	secret := make([]byte, secretSize)
	rand.Read(secret)
	return secret
}

// SignQRPayload returns the text of a gate's QR code: lintel:gate:<gate ID>:<signature>.
func SignQRPayload(gateID uuid.UUID, secret []byte) string {
	message := qrPrefix + gateID.String()
	mac := hmac.New(sha256.New, secret)
	mac.Write([]byte(message))
	return message + ":" + base64.RawURLEncoding.EncodeToString(mac.Sum(nil)[:signatureSize])
}

// ParseQRPayload returns the gate that payload names. The claim is unproven until VerifyQRPayload
// has checked it against that gate's secret.
func ParseQRPayload(payload string) (gateID uuid.UUID, ok bool) {
	fields, hasPrefix := strings.CutPrefix(payload, qrPrefix)
	gateIDText, _, hasSignature := strings.Cut(fields, ":")
	gateID, err := uuid.Parse(gateIDText)
	return gateID, hasPrefix && hasSignature && err == nil
}

// VerifyQRPayload reports whether payload was signed with secret.
func VerifyQRPayload(payload string, secret []byte) bool {
	gateID, ok := ParseQRPayload(payload)
	return ok && hmac.Equal([]byte(payload), []byte(SignQRPayload(gateID, secret)))
}

// NormalizeTagID returns a typed or scanned tag ID as upper-case hexadecimal without separators.
// ok is false unless the ID has 4 to 10 bytes.
func NormalizeTagID(value string) (tagID string, ok bool) {
	tagID = tagSeparatorPattern.ReplaceAllString(strings.ToUpper(value), "")
	return tagID, tagIDPattern.MatchString(tagID)
}
