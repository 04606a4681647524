// Package input cleans the names and emails that users type.
package input

import (
	"net/mail"
	"strings"

	"golang.org/x/text/unicode/norm"

	"tillbook/server/internal/apperror"
)

// CleanText composes text, trims it and collapses its whitespace, so that equal-looking names are equal.
func CleanText(text string) string {
	return strings.Join(strings.Fields(norm.NFC.String(text)), " ")
}

// CleanRequiredText returns CleanText(text), and adds a field error if nothing remains.
func CleanRequiredText(fieldErrors *apperror.FieldErrors, field, text string) string {
	cleaned := CleanText(text)
	if cleaned == "" {
		fieldErrors.Add(field, apperror.FieldRequired, field+" must not be blank")
	}
	return cleaned
}

// NormalizeEmail returns the form in which an email is stored and compared.
func NormalizeEmail(email string) string {
	return strings.ToLower(strings.TrimSpace(email))
}

// CleanEmail returns NormalizeEmail(email), and adds a field error unless that is a bare address.
func CleanEmail(fieldErrors *apperror.FieldErrors, field, email string) string {
	normalized := NormalizeEmail(email)
	if address, err := mail.ParseAddress(normalized); err != nil || address.Address != normalized {
		fieldErrors.Add(field, apperror.FieldInvalid, field+" must be an address such as name@example.com")
	}
	return normalized
}
