// Package lintel is the module root. It embeds the OpenAPI document and runs the code generators
// that tools/go.mod pins.
package lintel

import _ "embed"

//go:generate go tool -modfile=tools/go.mod sqlc generate
//go:generate go tool -modfile=tools/go.mod oapi-codegen -config oapi-codegen.yaml openapi.yaml

// OpenAPIDocument is the API's source of truth: routes, request schemas and allowed roles.
//
//go:embed openapi.yaml
var OpenAPIDocument []byte
