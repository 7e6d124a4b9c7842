package attendance

import (
	"fmt"

	"github.com/google/uuid"

	"lintel/internal/gateproof"
	"lintel/internal/postgres"
	"lintel/internal/problem"
)

// minBeaconRSSI is the signal strength in dBm that a beacon must exceed.
const minBeaconRSSI = -75

// Method is how a gate or a card was read.
type Method string

// The methods.
const (
	MethodNFC    Method = "nfc"
	MethodQR     Method = "qr"
	MethodBLE    Method = "ble"
	MethodManual Method = "manual"
)

// Beacon is one reading of a Bluetooth beacon.
type Beacon struct {
	UUID  uuid.UUID
	Major int
	Minor int
	RSSI  int
}

// Proof is the evidence that a phone is at a gate. Only the field of its Method is used.
type Proof struct {
	Method    Method
	NFCTagID  *string
	QRPayload *string
	Beacon    *Beacon
}

var unknownGateMessages = map[Method]string{
	MethodNFC: "This tag doesn't belong to any of your gates.",
	MethodQR:  "This isn't the current QR code of any of your gates.",
	MethodBLE: "This beacon doesn't belong to any of your gates.",
}

func newUnknownGateError(method Method) error {
	return problem.New(problem.Invalid, "unknownGate", unknownGateMessages[method],
		"the proof of method=%s matches no active gate of the organization", method)
}

func (p Proof) buildGateQuery(organizationID uuid.UUID) (postgres.FindGateByProofParams, error) {
	query := postgres.FindGateByProofParams{OrganizationID: organizationID}
	switch {
	case p.Method == MethodNFC && p.NFCTagID != nil:
		if tagID, ok := gateproof.NormalizeTagID(*p.NFCTagID); ok {
			query.NfcTagID = &tagID
		}
	case p.Method == MethodQR && p.QRPayload != nil:
		if gateID, ok := gateproof.ParseQRPayload(*p.QRPayload); ok {
			query.GateID = &gateID
		}
	case p.Method == MethodBLE && p.Beacon != nil:
		// A radio reports 127 when it has no reading.
		if p.Beacon.RSSI <= minBeaconRSSI || p.Beacon.RSSI >= 0 {
			return query, problem.New(problem.Invalid, "weakBeaconSignal", "Move closer to the gate and try again.",
				"beacon.rssi=%d is not above %d and below 0", p.Beacon.RSSI, minBeaconRSSI)
		}
		query.BeaconUuid, query.BeaconMajor, query.BeaconMinor = &p.Beacon.UUID, &p.Beacon.Major, &p.Beacon.Minor
	default:
		return query, problem.New(problem.Invalid, "missingGateProof", "The gate wasn't read. Try again.",
			"method=%s lacks its proof: nfc needs nfcTagId, qr needs qrPayload and ble needs beacon", p.Method)
	}
	return query, nil
}

// verifyProof returns the gate that proof identifies, given the rows of its gate query.
func (s *Service) verifyProof(proof Proof, gates []postgres.FindGateByProofRow) (postgres.FindGateByProofRow, error) {
	if len(gates) == 0 {
		return postgres.FindGateByProofRow{}, newUnknownGateError(proof.Method)
	}
	gate := gates[0]
	if proof.Method != MethodQR {
		return gate, nil
	}
	secret, err := s.keyring.Decrypt(gate.QrSecretEncrypted)
	if err != nil {
		return gate, fmt.Errorf("decrypt QR secret of gate id=%s: %w", gate.ID, err)
	}
	if !gateproof.VerifyQRPayload(*proof.QRPayload, secret) {
		return gate, newUnknownGateError(proof.Method)
	}
	return gate, nil
}
