// Package lintel is the module root. It runs the code generators that tools/go.mod pins.
package lintel

//go:generate go tool -modfile=tools/go.mod sqlc generate
