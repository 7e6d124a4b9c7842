// Package optional converts between a pointer, whose nil is an omitted field or a NULL column, and
// a value whose zero means the same.
package optional

// GetOrZero returns the value at pointer, or the zero value for nil.
func GetOrZero[T any](pointer *T) (value T) {
	if pointer != nil {
		value = *pointer
	}
	return value
}

// OmitZero returns a pointer to value, or nil for the zero value.
func OmitZero[T comparable](value T) *T {
	var zero T
	if value == zero {
		return nil
	}
	return &value
}
