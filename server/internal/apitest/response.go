package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/require"

	"tillbook/server/api"
)

// Response is a response that matches the contract.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// Decode requires expectedStatus and returns the JSON body.
func Decode[T any](response *Response, expectedStatus int) T {
	response.t.Helper()
	response.RequireStatus(expectedStatus)
	var value T
	require.NoError(response.t, json.Unmarshal(response.Body, &value))
	return value
}

// RequireStatus fails the test unless the response has expectedStatus.
func (r *Response) RequireStatus(expectedStatus int) {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "body: %.2000s", r.Body)
}

// RequireError fails the test unless the response is an error with expectedStatus and expectedCode.
func (r *Response) RequireError(expectedStatus int, expectedCode string) api.Error {
	r.t.Helper()
	body := Decode[api.Error](r, expectedStatus)
	require.Equal(r.t, expectedCode, body.Code, "body: %s", r.Body)
	return body
}

// RequireFieldError fails the test unless the response has expectedStatus and an error at field, which it returns.
func (r *Response) RequireFieldError(expectedStatus int, field string) api.FieldError {
	r.t.Helper()
	body := Decode[struct{ FieldErrors []api.FieldError }](r, expectedStatus)
	for _, fieldError := range body.FieldErrors {
		if fieldError.Field == field {
			return fieldError
		}
	}
	require.FailNow(r.t, "no error at field "+field, "body: %s", r.Body)
	return api.FieldError{}
}

var loadRouter = sync.OnceValues(func() (routers.Router, error) {
	spec, err := api.LoadSpec()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(spec)
})

func (r *Response) requireContract(request *http.Request) {
	r.t.Helper()
	router, err := loadRouter()
	require.NoError(r.t, err)
	route, pathParams, err := router.FindRoute(request)
	if err != nil {
		require.True(r.t, r.Status >= http.StatusBadRequest || request.Method == http.MethodOptions, "a route outside the contract succeeded")
		return
	}
	isJSON := strings.HasPrefix(r.Header.Get("Content-Type"), "application/json")
	err = openapi3filter.ValidateResponse(r.t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParams, Route: route},
		Status:                 r.Status,
		Header:                 r.Header,
		Body:                   io.NopCloser(bytes.NewReader(r.Body)),
		Options: &openapi3filter.Options{
			IncludeResponseStatus: true,
			ExcludeResponseBody:   !isJSON || r.Header.Get("Content-Encoding") != "",
		},
	})
	require.NoError(r.t, err, "the response to %s %s breaks the contract", request.Method, request.URL.Path)
}
