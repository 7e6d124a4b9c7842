// Package patch applies the optional fields of a PATCH request to a record.
package patch

import "github.com/oapi-codegen/nullable"

// Apply sets target to value, unless the field was omitted.
func Apply[T any](target, value *T) {
	if value != nil {
		*target = *value
	}
}

// ApplyNullable is Apply for a field that null clears.
func ApplyNullable[T any](target **T, value nullable.Nullable[T]) {
	if value.IsSpecified() {
		*target = ToPointer(value)
	}
}

// ToPointer returns nil for a field that is null or omitted.
func ToPointer[T any](value nullable.Nullable[T]) *T {
	if content, err := value.Get(); err == nil {
		return &content
	}
	return nil
}
