package httpapi

import (
	"bytes"
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"net/url"
	"regexp"
	"strconv"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/labstack/echo/v4"

	"tillbook/server/internal/apperror"
)

const headerIdempotencyKey = "Idempotency-Key"

// boundedNumber keeps a number such as 1e-999999999 away from decimal arithmetic, which would expand it.
var boundedNumber = regexp.MustCompile(`^-?[0-9.]{1,40}([eE][-+]?[0-9]{1,2})?$`)

// validateRequest checks a request against the contract, and refuses values that PostgreSQL can't store.
func validateRequest(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) error {
		matched, request := getOperation(c), c.Request()
		if err := validateParameterText(request); err != nil {
			return err
		}

		if matched.isUpload {
			c.SetRequest(limitUploadHeaders(request))
		} else if matched.route.Operation.RequestBody != nil {
			if err := validateJSONSyntax(request); err != nil {
				return err
			}
		}

		pathParams := map[string]string{}
		for _, name := range c.ParamNames() {
			pathParams[name] = c.Param(name)
		}
		err := openapi3filter.ValidateRequest(request.Context(), &openapi3filter.RequestValidationInput{
			Request:    request,
			PathParams: pathParams,
			Route:      matched.route,
			Options: &openapi3filter.Options{
				ExcludeRequestBody:  matched.isUpload,
				SkipSettingDefaults: true,
				// The generated code then binds the value that was checked, instead of parsing the body again.
				KeepValidatedValue: true,
			},
		})
		if err != nil {
			return describeViolation(err)
		}
		if body, ok := request.Body.(interface{ ValidatedValue() any }); ok {
			if err := validateJSONValue(nil, body.ValidatedValue()); err != nil {
				return err
			}
		}
		return next(c)
	}
}

func validateParameterText(request *http.Request) error {
	parameters, err := url.ParseQuery(request.URL.RawQuery)
	if err != nil {
		return apperror.BadRequest("query", "the query string is not URL-encoded")
	}
	parameters[headerIdempotencyKey] = request.Header.Values(headerIdempotencyKey)
	for name, values := range parameters {
		if len(values) > 1 {
			return apperror.BadRequest(name, "the parameter must not be repeated")
		}
		if err := validateText(name, strings.Join(values, "")); err != nil {
			return err
		}
	}
	return nil
}

// validateJSONSyntax refuses what the schema validator accepts: text after the value, and invalid UTF-8.
func validateJSONSyntax(request *http.Request) error {
	body, err := io.ReadAll(request.Body)
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return err
	}
	if err != nil || !utf8.Valid(body) || !json.Valid(body) {
		return apperror.BadRequest("body", "the body must be one JSON value in UTF-8")
	}
	request.Body = io.NopCloser(bytes.NewReader(body))
	return nil
}

func validateText(field, text string) error {
	if !utf8.ValidString(text) || strings.ContainsRune(text, 0) {
		return apperror.BadRequest(field, "text must be UTF-8 without NUL characters")
	}
	return nil
}

func validateJSONValue(path []string, value any) error {
	switch value := value.(type) {
	case string:
		return validateText(strings.Join(path, "."), value)
	case json.Number:
		if !boundedNumber.MatchString(value.String()) {
			return apperror.BadRequest(strings.Join(path, "."), "a number must have at most 40 digits and an exponent below 100")
		}
	case []any:
		for index, item := range value {
			if err := validateJSONValue(append(path, strconv.Itoa(index)), item); err != nil {
				return err
			}
		}
	case map[string]any:
		for key, item := range value {
			if err := validateJSONValue(append(path, key), item); err != nil {
				return err
			}
		}
	}
	return nil
}
