package httpapi

import (
	"encoding/json"
	"fmt"
	"slices"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"

	"lintel"
	"lintel/internal/identity"
)

const (
	defaultMaxBodyBytes  = 64 << 10
	uploadThresholdBytes = 512 << 10
)

// Operation is an operation of the OpenAPI document with its extension fields.
type Operation struct {
	Route        *routers.Route      `json:"-"`
	Parameters   openapi3.Parameters `json:"-"`
	Roles        []identity.Role     `json:"x-roles"`
	MaxBodyBytes int64               `json:"x-max-body-bytes"`
}

// LoadOperations returns every operation by its ServeMux pattern, such as "GET /sites/{id}".
var LoadOperations = sync.OnceValues(parseOperations)

// IsPublic reports whether the operation declares "security: []".
func (o Operation) IsPublic() bool {
	security := o.Route.Operation.Security
	return security != nil && len(*security) == 0
}

// IsUpload reports whether the operation accepts a body too large to buffer for an unknown caller.
func (o Operation) IsUpload() bool {
	return o.MaxBodyBytes > uploadThresholdBytes
}

func parseOperations() (map[string]Operation, error) {
	document, err := openapi3.NewLoader().LoadFromData(lintel.OpenAPIDocument)
	if err != nil {
		return nil, fmt.Errorf("parse openapi.yaml: %w", err)
	}

	operations := map[string]Operation{}
	for path, pathItem := range document.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			operation := Operation{
				Route:        &routers.Route{Spec: document, Path: path, PathItem: pathItem, Method: method, Operation: definition},
				Parameters:   slices.Concat(pathItem.Parameters, definition.Parameters),
				MaxBodyBytes: defaultMaxBodyBytes,
			}
			if err := decodeExtensions(definition.Extensions, &operation); err != nil {
				return nil, fmt.Errorf("decode extensions of operationId=%s: %w", definition.OperationID, err)
			}
			operations[method+" "+path] = operation
		}
	}
	return operations, nil
}

func decodeExtensions(extensions map[string]any, operation *Operation) error {
	extensionsJSON, err := json.Marshal(extensions)
	if err != nil {
		return err
	}
	return json.Unmarshal(extensionsJSON, operation)
}
