package user_test

import (
	"net/http"
	"testing"

	"lintel/internal/httpapi/generated"
	"lintel/internal/identity"
	"lintel/internal/servertest"
)

// Both requests of each test write an audit entry after taking their row locks, so locking that
// table stops the first one halfway.
const auditTable = "audit_entries"

func TestDeactivationDuringADecisionDoesNotDeadlock(t *testing.T) {
	server := servertest.Start(t)
	org := server.CreateEmptyOrganization()
	employee := org.AddUser(identity.RoleEmployee)
	request := employee.CreateCorrection(servertest.BuildCorrection(servertest.StartTime.AddDate(0, 0, -3), "09:00", "17:00"))
	unlock := server.LockTable(auditTable)
	decision := server.SendUntilBlocked(func() *servertest.Response {
		return org.Admin.Approve(generated.ApprovalKindAttendance, request.ID)
	})
	deactivation := server.SendUntilBlocked(func() *servertest.Response {
		return updateUser(org, employee, servertest.JSON{"active": false})
	})

	unlock()

	(<-decision).RequireSuccess()
	(<-deactivation).RequireSuccess()
}

func TestRequestInFlightCannotUndoItsSendersRemoval(t *testing.T) {
	removals := map[string]servertest.JSON{"deactivation": {"active": false}, "demotion": {"roles": []string{"employee"}}}
	for name, update := range removals {
		t.Run(name, func(t *testing.T) {
			server := servertest.Start(t)
			org := server.CreateEmptyOrganization()
			formerAdmin := org.AddUser(identity.RoleAdmin)
			unlock := server.LockTable(auditTable)
			removal := server.SendUntilBlocked(func() *servertest.Response { return updateUser(org, formerAdmin, update) })
			restoration := server.SendUntilBlocked(func() *servertest.Response {
				return formerAdmin.Patch("/users/"+formerAdmin.ID.String(), servertest.JSON{"active": true, "roles": []string{"admin"}})
			})

			unlock()

			(<-removal).RequireSuccess()
			(<-restoration).RequireProblem(http.StatusForbidden, "forbidden")
		})
	}
}
