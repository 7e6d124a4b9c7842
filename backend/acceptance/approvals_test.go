package acceptance_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"lintel/internal/httpapi/generated"
	"lintel/internal/identity"
	"lintel/internal/servertest"
)

func TestCheck12EmployeeIsForbiddenFromApprovals(t *testing.T) {
	t.Parallel()
	employee := servertest.Start(t).CreateOrganization().AddUser(identity.RoleEmployee)

	employee.Get("/approvals").RequireProblem(http.StatusForbidden, "forbidden")
	employee.Approve(generated.ApprovalKindLeave, uuid.New()).RequireProblem(http.StatusForbidden, "forbidden")
}
