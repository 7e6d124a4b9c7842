package gate

import (
	"fmt"
	"strings"

	"lintel/internal/gateproof"
	"lintel/internal/postgres"
	"lintel/internal/problem"
	"lintel/internal/textinput"
)

// normalizeGate validates the fields that an admin types, and rewrites them in their stored form.
func normalizeGate(gate *postgres.Gate) error {
	var err error
	if gate.Name, err = textinput.RequireLine(gate.Name, "name", "Enter the gate's name."); err != nil {
		return err
	}

	hasBeacon := gate.BeaconUuid != nil
	if (gate.BeaconMajor != nil) != hasBeacon || (gate.BeaconMinor != nil) != hasBeacon {
		return problem.New(problem.Invalid, "incompleteBeacon", "Enter the beacon's UUID, major and minor, or none of them.",
			"beaconUuid, beaconMajor and beaconMinor must be all set or all null").WithField("beaconUuid")
	}

	if gate.NfcTagID == nil || strings.TrimSpace(*gate.NfcTagID) == "" {
		gate.NfcTagID = nil
		return nil
	}
	tagID, ok := gateproof.NormalizeTagID(*gate.NfcTagID)
	if !ok {
		return problem.New(problem.Invalid, "invalidTagId", "Enter a tag ID such as 04:A2:24:5B:6C:80:01.",
			"nfcTagId=%q is not 4 to 10 hexadecimal bytes", *gate.NfcTagID).WithField("nfcTagId")
	}
	gate.NfcTagID = &tagID
	return nil
}

func translateWriteError(err error, gate postgres.Gate) error {
	switch {
	case postgres.IsConstraintViolation(err, "gates_pkey"):
		return problem.NewIDConflict(gate.ID)
	case postgres.IsConstraintViolation(err, "gates_name_key"):
		return problem.New(problem.Conflict, "gateNameTaken", "This site already has a gate with this name.",
			"name=%q belongs to another gate of siteId=%s", gate.Name, gate.SiteID).WithField("name")
	case postgres.IsConstraintViolation(err, "gates_nfc_tag_key"):
		return problem.New(problem.Conflict, "tagTaken", "Another gate already uses this tag.",
			"nfcTagId=%s belongs to another gate", *gate.NfcTagID).WithField("nfcTagId")
	case postgres.IsConstraintViolation(err, "gates_beacon_key"):
		return problem.New(problem.Conflict, "beaconTaken", "Another gate already uses this beacon.",
			"beaconUuid=%s with beaconMajor=%d and beaconMinor=%d belongs to another gate",
			gate.BeaconUuid, *gate.BeaconMajor, *gate.BeaconMinor).WithField("beaconMinor")
	default:
		return fmt.Errorf("write gate id=%s: %w", gate.ID, err)
	}
}
