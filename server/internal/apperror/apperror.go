// Package apperror defines the errors that a client receives. httpapi maps each Kind to a status.
package apperror

import (
	"tillbook/server/api"
)

// Kind is the class of an error.
type Kind int

// The kinds, in the order of their HTTP statuses.
const (
	KindBadRequest Kind = iota
	KindUnauthenticated
	KindForbidden
	KindNotFound
	KindConflict
	KindTooLarge
	KindUnprocessable
	KindUpgradeRequired
	KindTooManyAttempts
	KindUnavailable
)

// Error is a refusal. Cause is logged, and every other field is sent to the client.
type Error struct {
	Kind         Kind
	Code         string
	Message      string
	FieldErrors  []api.FieldError
	PriceChanges []api.PriceChange
	Cause        error
}

func (e *Error) Error() string {
	if e.Cause != nil {
		return e.Code + ": " + e.Message + ": " + e.Cause.Error()
	}
	return e.Code + ": " + e.Message
}

func (e *Error) Unwrap() error { return e.Cause }

// BadRequest refuses a request whose field breaks the contract.
func BadRequest(field, message string) *Error {
	return MalformedField(field, FieldInvalid, message)
}

// MalformedField is BadRequest with a specific field code.
func MalformedField(field, code, message string) *Error {
	return &Error{
		Kind:        KindBadRequest,
		Code:        "invalid_request",
		Message:     message,
		FieldErrors: []api.FieldError{{Field: field, Code: code, Message: message}},
	}
}

// Unauthenticated refuses a caller without valid credentials.
func Unauthenticated(code, message string) *Error {
	return &Error{Kind: KindUnauthenticated, Code: code, Message: message}
}

// Forbidden refuses an action that the caller's role or permissions don't allow.
func Forbidden(message string) *Error {
	return &Error{Kind: KindForbidden, Code: "forbidden", Message: message}
}

// NotFound reports that a resource, such as "order", doesn't exist or isn't visible to the caller.
func NotFound(resource string) *Error {
	return &Error{Kind: KindNotFound, Code: "not_found", Message: resource + " not found"}
}

// Conflict refuses a request that contradicts the stored state.
func Conflict(code, message string) *Error {
	return &Error{Kind: KindConflict, Code: code, Message: message}
}

// TooLarge refuses input over a size limit.
func TooLarge(message string) *Error {
	return &Error{Kind: KindTooLarge, Code: "too_large", Message: message}
}

// Unprocessable refuses a request that breaks the business rule named by code.
func Unprocessable(code, message string) *Error {
	return &Error{Kind: KindUnprocessable, Code: code, Message: message}
}

// Unavailable reports that a dependency is down, so that the client may retry.
func Unavailable(message string, cause error) *Error {
	return &Error{Kind: KindUnavailable, Code: "unavailable", Message: message, Cause: cause}
}
