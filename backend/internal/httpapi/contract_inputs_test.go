package httpapi_test

import (
	"maps"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	"lintel/internal/httpapi"
)

// input is one value of a request. Its path is a parameter's name, or such as "body.punches[].at".
type input struct {
	path   string
	schema *openapi3.Schema
}

func listInputs(operation httpapi.Operation) []input {
	var inputs []input
	for _, parameter := range operation.Parameters {
		inputs = append(inputs, listNestedInputs(parameter.Value.Name, parameter.Value.Schema)...)
	}
	if bodySchema := getJSONBodySchema(operation); bodySchema != nil {
		inputs = append(inputs, listNestedInputs("body", bodySchema)...)
	}
	return inputs
}

func getJSONBodySchema(operation httpapi.Operation) *openapi3.SchemaRef {
	body := operation.Route.Operation.RequestBody
	if body == nil || body.Value.Content["application/json"] == nil {
		return nil
	}
	return body.Value.Content["application/json"].Schema
}

func listNestedInputs(path string, reference *openapi3.SchemaRef) []input {
	schema := mergeAllOf(reference)
	inputs := []input{{path: path, schema: schema}}
	for _, name := range slices.Sorted(maps.Keys(schema.Properties)) {
		inputs = append(inputs, listNestedInputs(path+"."+name, schema.Properties[name])...)
	}
	if schema.Items != nil {
		inputs = append(inputs, listNestedInputs(path+"[]", schema.Items)...)
	}
	return inputs
}

// mergeAllOf returns the first part of an allOf schema with the properties of all its parts.
func mergeAllOf(reference *openapi3.SchemaRef) *openapi3.Schema {
	parts := reference.Value.AllOf
	if len(parts) == 0 {
		return reference.Value
	}
	merged := *mergeAllOf(parts[0])
	merged.Properties = openapi3.Schemas{}
	for _, part := range parts {
		maps.Copy(merged.Properties, mergeAllOf(part).Properties)
	}
	return &merged
}

func isNumeric(schema *openapi3.Schema) bool {
	return schema.Type.Is("integer") || schema.Type.Is("number")
}

func listInvalidValues(schema *openapi3.Schema) []any {
	values := []any{"a\x00b"}
	if isFreeText := schema.Type.Is("string") && schema.Format == "" && len(schema.Enum) == 0; !isFreeText {
		values = append(values, "malformed")
	}
	if schema.MaxLength != nil {
		values = append(values, strings.Repeat("a", int(*schema.MaxLength)+1))
	}
	if schema.Min != nil && schema.Max != nil {
		values = append(values, *schema.Min-1, *schema.Max+1, 1e300)
	}
	return values
}

// listBoundaryValues returns unusual values, most of which the schema allows.
func listBoundaryValues(schema *openapi3.Schema) []any {
	values := []any{omitted{}, nil}
	switch {
	case len(schema.Enum) > 0:
		return append(values, schema.Enum...)
	case schema.Format == "uuid":
		return append(values, uuid.Nil, uuid.New())
	case schema.Format == "date":
		return append(values, "0000-01-01", "0001-01-01", "9999-12-31")
	case schema.Format == "date-time":
		return append(values, "0000-01-01T00:00:00+23:59", "0001-01-01T00:00:00Z", "9999-12-31T23:59:59-23:59")
	case schema.MaxLength != nil:
		return append(values, "", " \t\n", `%_\'"<>`, strings.Repeat("𠮷", int(*schema.MaxLength)))
	case schema.Min != nil && schema.Max != nil:
		return append(values, *schema.Min, *schema.Max)
	case schema.Type.Is("boolean"):
		return append(values, true, false)
	case schema.Type.Is("array"):
		return append(values, []any{})
	default:
		return append(values, map[string]any{})
	}
}
