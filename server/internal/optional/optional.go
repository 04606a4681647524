// Package optional reads and compares values that may be absent, and applies the fields of a PATCH.
package optional

import "github.com/oapi-codegen/nullable"

// GetValue returns the value of field, or the zero value if it is absent.
func GetValue[T any](field *T) T {
	if field == nil {
		var zero T
		return zero
	}
	return *field
}

// HasValue reports whether field is present and equals value.
func HasValue[T comparable](field *T, value T) bool {
	return field != nil && *field == value
}

// Apply overwrites target with an optional field, if the request has it.
func Apply[T any](target, value *T) {
	if value != nil {
		*target = *value
	}
}

// ApplyClearable is Apply for a field that null clears.
func ApplyClearable[T any](target **T, value nullable.Nullable[T]) {
	switch {
	case value.IsNull():
		*target = nil
	case value.IsSpecified():
		*target = new(value.MustGet())
	}
}

// IsChanged reports whether two optional values differ.
func IsChanged[T comparable](before, after *T) bool {
	if before == nil || after == nil {
		return before != after
	}
	return *before != *after
}
