package httpapi

import (
	"errors"
	"fmt"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"

	"tillbook/server/internal/apperror"
)

var fieldCodesByKeyword = map[string]string{
	"required":  apperror.FieldRequired,
	"minLength": apperror.FieldTooShort,
	"minItems":  apperror.FieldTooShort,
	"maxLength": apperror.FieldTooLong,
	"maxItems":  apperror.FieldTooLong,
	"minimum":   apperror.FieldTooSmall,
	"maximum":   apperror.FieldTooLarge,
}

// describeViolation names the field of a validator error. It avoids err.Error(), which repeats the input.
func describeViolation(err error) error {
	field, code, message := "body", apperror.FieldInvalid, "the Content-Type must be application/json"
	if requestError, ok := errors.AsType[*openapi3filter.RequestError](err); ok && requestError.Parameter != nil {
		field, message = requestError.Parameter.Name, "the parameter is missing or has the wrong type"
	}
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		message = schemaError.Reason
		path := schemaError.JSONPointer()
		// The validator reports an unknown property at its parent, and names it only in the reason.
		var unknownProperty string
		if _, err := fmt.Sscanf(message, "property %q is unsupported", &unknownProperty); err == nil {
			path = append(path, unknownProperty)
		}
		if field == "body" && len(path) > 0 {
			field = strings.Join(path, ".")
		}
		if keywordCode, ok := fieldCodesByKeyword[schemaError.SchemaField]; ok {
			code = keywordCode
		}
	}
	return apperror.MalformedField(field, code, fmt.Sprintf("%s: %.200s", field, message))
}
