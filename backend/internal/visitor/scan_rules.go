package visitor

import (
	"cmp"
	"time"

	"github.com/google/uuid"

	"lintel/internal/postgres"
)

// repeatScanInterval is how long after a change an automatic scan counts as a repeat of it.
const repeatScanInterval = 60 * time.Second

// ScanMode is what the guard asks a scan to do.
type ScanMode string

// The scan modes. ScanIn and ScanOut equal the API's directions.
const (
	ScanAuto   ScanMode = "auto"
	ScanIn     ScanMode = "in"
	ScanOut    ScanMode = "out"
	ScanVerify ScanMode = "verify"
)

// The outcomes of a scan.
const (
	OutcomeCheckedIn  = "checkedIn"
	OutcomeCheckedOut = "checkedOut"
	OutcomeUnchanged  = "unchanged"
	OutcomeVerified   = "verified"
	OutcomeDenied     = "denied"
)

const (
	denialOutsideWindow = "outsideWindow"
	denialWrongSite     = "wrongSite"
	denialCancelled     = "cancelled"
	denialNotCheckedIn  = "notCheckedIn"
)

type verdict struct {
	outcome      string
	denialReason *string
}

func newDenial(reason string) verdict {
	return verdict{outcome: OutcomeDenied, denialReason: &reason}
}

// evaluateScan decides what a scan at siteID does to a visit that has a pass.
func evaluateScan(visit postgres.Visitor, siteID uuid.UUID, mode ScanMode, now time.Time) verdict {
	isInside := visit.Status == StatusCheckedIn
	isCheckOut := isInside && (mode == ScanAuto || mode == ScanOut)
	changedAt := cmp.Or(visit.OutAt, visit.InAt)
	switch {
	case visit.SiteID != siteID:
		return newDenial(denialWrongSite)
	case visit.Status == StatusCancelled:
		return newDenial(denialCancelled)
	case mode == ScanAuto && changedAt != nil && now.Sub(*changedAt) <= repeatScanInterval,
		mode == ScanOut && visit.Status == StatusCheckedOut:
		return verdict{outcome: OutcomeUnchanged}
	case isCheckOut:
		return verdict{outcome: OutcomeCheckedOut}
	case !isInWindow(visit, now):
		// This includes a checked-in visitor, who may have left without a check-out.
		return newDenial(denialOutsideWindow)
	case mode == ScanVerify:
		return verdict{outcome: OutcomeVerified}
	case isInside:
		return verdict{outcome: OutcomeUnchanged}
	case mode == ScanOut:
		return newDenial(denialNotCheckedIn)
	default:
		return verdict{outcome: OutcomeCheckedIn}
	}
}

func isInWindow(visit postgres.Visitor, now time.Time) bool {
	return visit.Status != StatusExpired && !now.Before(visit.WindowStart) && !now.After(visit.WindowEnd)
}

// isOverstay reports whether the visitor is, or was, inside after the window ended.
func isOverstay(visit postgres.Visitor, now time.Time) bool {
	return visit.InAt != nil && cmp.Or(visit.OutAt, &now).After(visit.WindowEnd)
}
