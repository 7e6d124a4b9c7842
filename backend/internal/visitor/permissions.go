package visitor

import (
	"slices"
	"time"

	"lintel/internal/identity"
	"lintel/internal/postgres"
)

// A checked-out visitor can re-enter, so that visit can still be cancelled.
var cancellableStatuses = []string{StatusPending, StatusApproved, StatusCheckedOut}

// Actions says what a caller can do with a visit now.
type Actions struct {
	CanDecide   bool
	CanCancel   bool
	CanCheckIn  bool
	CanCheckOut bool
}

func getActions(caller identity.Caller, visit postgres.Visitor, isApprover bool, now time.Time) Actions {
	hasEnded := now.After(visit.WindowEnd)
	isOutsideWithPass := visit.Status == StatusApproved || visit.Status == StatusCheckedOut
	return Actions{
		CanDecide:   (isApprover || visit.HostID == caller.UserID) && visit.Status == StatusPending && !hasEnded,
		CanCancel:   mayCancel(caller, visit) && slices.Contains(cancellableStatuses, visit.Status) && !hasEnded,
		CanCheckIn:  mayRecord(caller, visit, ScanIn) && isOutsideWithPass && isInWindow(visit, now),
		CanCheckOut: mayRecord(caller, visit, ScanOut) && visit.Status == StatusCheckedIn,
	}
}

// mayRead is also the scope of the list queries.
func mayRead(caller identity.Caller, visit Visit) bool {
	return visit.HostID == caller.UserID || visit.CreatedBy == caller.UserID ||
		caller.CanGuardSite(visit.SiteID) || caller.CanSupervise(visit.hostReportingHeadID)
}

func mayCancel(caller identity.Caller, visit postgres.Visitor) bool {
	return visit.HostID == caller.UserID || visit.CreatedBy == caller.UserID || caller.IsAdmin()
}

func mayRecord(caller identity.Caller, visit postgres.Visitor, mode ScanMode) bool {
	return caller.CanGuardSite(visit.SiteID) || (mode == ScanOut && visit.HostID == caller.UserID)
}
