package httpapi_test

import (
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/internal/httpapi"
	"lintel/internal/httpapi/generated"
	"lintel/internal/identity"
	"lintel/internal/servertest"
)

// The tests of this file are driven by openapi.yaml, so they cover a new operation without edits.

func listOperations(t *testing.T) []httpapi.Operation {
	t.Helper()
	operationsByPattern, err := httpapi.LoadOperations()
	require.NoError(t, err)
	var operations []httpapi.Operation
	for _, pattern := range slices.Sorted(maps.Keys(operationsByPattern)) {
		operations = append(operations, operationsByPattern[pattern])
	}
	require.NotEmpty(t, operations)
	return operations
}

// forEachOperation calls check with every operation and a request for it that matches its schemas.
func forEachOperation(t *testing.T, org *servertest.Organization, check func(httpapi.Operation, sampleRequest)) {
	t.Helper()
	sampler := newSampler(org)
	for _, operation := range listOperations(t) {
		check(operation, sampler.buildRequest(operation))
	}
}

func TestDocumentIsValidOpenAPI(t *testing.T) {
	require.NoError(t, listOperations(t)[0].Route.Spec.Validate(t.Context()))
}

func TestEveryOperationIsEitherPublicOrNamesKnownRoles(t *testing.T) {
	for _, operation := range listOperations(t) {
		operationID := operation.Route.Operation.OperationID

		assert.Equal(t, operation.IsPublic(), len(operation.Roles) == 0, operationID)
		assert.Subset(t, identity.AllRoles, operation.Roles, operationID)
	}
}

func TestEveryInputHasSizeLimit(t *testing.T) {
	for _, operation := range listOperations(t) {
		for _, input := range listInputs(operation) {
			assert.True(t, hasSizeLimit(input.schema), "%s of %s", input.path, operation.Route.Operation.OperationID)
		}
	}
}

func hasSizeLimit(schema *openapi3.Schema) bool {
	switch {
	case len(schema.Enum) > 0:
		return true
	case schema.Type.Is("string"):
		return schema.MaxLength != nil || schema.Format != ""
	case schema.Type.Is("array"):
		return schema.MaxItems != nil
	case isNumeric(schema):
		return schema.Min != nil && schema.Max != nil
	default:
		return true
	}
}

func TestEveryProtectedOperationRejectsSignedOutCaller(t *testing.T) {
	server := servertest.Start(t)

	forEachOperation(t, server.CreateOrganization(), func(operation httpapi.Operation, request sampleRequest) {
		if !operation.IsPublic() {
			request.sendAs(server.Anonymous).RequireProblem(http.StatusUnauthorized, "unauthenticated")
		}
	})
}

func TestEveryOperationRejectsEachRoleThatItExcludes(t *testing.T) {
	org := servertest.Start(t).CreateOrganization()

	for _, role := range identity.AllRoles {
		user := org.AddUser(role)
		forEachOperation(t, org, func(operation httpapi.Operation, request sampleRequest) {
			if !operation.IsPublic() && !slices.Contains(operation.Roles, role) {
				request.sendAs(user.Client).RequireProblem(http.StatusForbidden, "forbidden")
			}
		})
	}
}

func addUserWithEveryRole(org *servertest.Organization) *servertest.Client {
	return org.AddUser(identity.RoleAdmin, func(request *generated.UserCreate) { request.Roles = identity.AllRoles }).Client
}

func TestEveryOperationRejectsMalformedBody(t *testing.T) {
	org := servertest.Start(t).CreateOrganization()
	client := addUserWithEveryRole(org)

	forEachOperation(t, org, func(_ httpapi.Operation, request sampleRequest) {
		if request.mediaType == "" {
			return
		}
		for _, body := range []string{`{"id":`, "null", "[]", "{}{}", "\x00\xff", strings.Repeat("[", 20_000)} {
			response := request.sendBody(client, request.mediaType, []byte(body))
			assert.Equal(t, 4, response.Status/100, "body=%.20q: %s", body, response)
		}
		request.sendBody(client, "application/xml", []byte("{}")).RequireProblem(http.StatusBadRequest, "malformedRequest")
	})
}

func TestEveryOperationRejectsOversizedBody(t *testing.T) {
	org := servertest.Start(t).CreateOrganization()
	client := addUserWithEveryRole(org)

	forEachOperation(t, org, func(operation httpapi.Operation, request sampleRequest) {
		if request.mediaType != "" {
			response := request.sendBody(client, request.mediaType, make([]byte, operation.MaxBodyBytes+1))
			response.RequireProblem(http.StatusRequestEntityTooLarge, "bodyTooLarge")
		}
	})
}

func TestEveryInputRejectsMalformedOversizedAndNULValues(t *testing.T) {
	org := servertest.Start(t).CreateOrganization()
	client := addUserWithEveryRole(org)

	forEachOperation(t, org, func(operation httpapi.Operation, request sampleRequest) {
		for _, input := range listInputs(operation) {
			for _, value := range listInvalidValues(input.schema) {
				response := request.withValue(input.path, value).sendAs(client)
				assert.Equal(t, 4, response.Status/100, "%s=%.40v: %s", input.path, value, response)
			}
		}
	})
}

func TestNoBoundaryValueCausesServerError(t *testing.T) {
	org := servertest.Start(t).CreateOrganization()
	client := addUserWithEveryRole(org)

	forEachOperation(t, org, func(operation httpapi.Operation, request sampleRequest) {
		for _, input := range listInputs(operation) {
			for _, value := range listBoundaryValues(input.schema) {
				response := request.withValue(input.path, value).sendAs(client)
				assert.Less(t, response.Status, http.StatusInternalServerError, "%s=%.40v: %s", input.path, value, response)
			}
		}
	})
}
