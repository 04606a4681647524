package apperror

import (
	"tillbook/server/api"
)

// The codes of a field error.
const (
	FieldRequired        = "required"
	FieldInvalid         = "invalid"
	FieldTooShort        = "too_short"
	FieldTooLong         = "too_long"
	FieldTooSmall        = "too_small"
	FieldTooLarge        = "too_large"
	FieldTooManyDecimals = "too_many_decimals"
	FieldNotFound        = "not_found"
	FieldInactive        = "inactive"
	FieldDuplicate       = "duplicate"
	FieldIncorrect       = "incorrect"
	FieldNotAllowed      = "not_allowed"
)

// FieldErrors collects the rule violations of one request. The zero value is ready to use.
type FieldErrors []api.FieldError

// Add records that field, a dotted path such as "lines.0.qty", breaks a rule.
func (f *FieldErrors) Add(field, code, message string) {
	*f = append(*f, api.FieldError{Field: field, Code: code, Message: message})
}

// Err returns a validation_failed error with the collected violations, or nil if there are none.
func (f *FieldErrors) Err() error {
	if len(*f) == 0 {
		return nil
	}
	return &Error{Kind: KindUnprocessable, Code: "validation_failed", Message: (*f)[0].Message, FieldErrors: *f}
}

// InvalidField returns a validation_failed error with one violation.
func InvalidField(field, code, message string) error {
	var fieldErrors FieldErrors
	fieldErrors.Add(field, code, message)
	return fieldErrors.Err()
}
