package httpapi_test

import (
	"bytes"
	"encoding/base64"
	"encoding/json"
	"maps"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tillbook/server/internal/apitest"
)

// invalidValues are JSON values that no field accepts.
var invalidValues = []string{
	`"a\u0000"`, `"` + strings.Repeat("x", 3000) + `"`, `1e-999999999`, `1e999999999`, `1e99`, `{"a":1}`, `[[1]]`,
}

// extremeValues are JSON values that a field may accept or refuse.
var extremeValues = []string{
	`null`, `true`, `[]`, `""`, `" "`, `"\ud800"`, `"'%_\\?@x"`, `"😀"`, `"00000000-0000-0000-0000-000000000000"`,
	`"` + uuid.NewString() + `"`, `"1900-01-01"`, `"9999-12-31"`,
	`0`, `-1`, `0.0001`, `1.0`, `1e6`, `2147483648`, `999999999999.99`, `99999999999999999999`,
}

var extremeParameters = []string{
	"", " ", "\x00", "\xff", `'%_\?@x`, "-1", "0", "1e2", "99999999999999999999", ",", "1900-01-01", "9999-12-31", "2026-02-31",
	uuid.Nil.String(), strings.Repeat("x", 3000),
}

var extremeCursorKeys = []string{
	`null`, `""`, `"\u0000"`, `"x"`, `1e-999999999`, `"1e999999999"`, `"0000-01-01T00:00:00Z"`, `"9999-12-31T23:59:59-23:00"`, `{}`, `[]`,
}

// runForEachEndpoint runs check on each endpoint that isIncluded accepts, as the first user whom it serves.
func runForEachEndpoint(t *testing.T, isIncluded func(endpoint) bool, check func(fixture, endpoint)) {
	f := startFixture(t)
	for _, endpoint := range listEndpoints(t) {
		index := slices.IndexFunc(endpoint.expected[:], func(status int) bool { return status < http.StatusBadRequest })
		if isIncluded(endpoint) {
			f.caller = f.listCallers()[max(index, 0)]
			check(f, endpoint)
		}
	}
}

func getJSONSchema(e endpoint) *openapi3.Schema {
	if e.RequestBody == nil || e.RequestBody.Value.Content["application/json"] == nil {
		return nil
	}
	return e.RequestBody.Value.Content["application/json"].Schema.Value
}

func hasJSONBody(e endpoint) bool { return getJSONSchema(e) != nil }

func isUpload(e endpoint) bool { return e.RequestBody != nil && !hasJSONBody(e) }

// listFieldPaths returns the path of every field of schema, with one level of array items.
func listFieldPaths(schema *openapi3.Schema) [][]string {
	var paths [][]string
	for _, name := range slices.Sorted(maps.Keys(schema.Properties)) {
		paths = append(paths, []string{name})
		if items := schema.Properties[name].Value.Items; items != nil {
			for itemField := range items.Value.Properties {
				paths = append(paths, []string{name, itemField})
			}
		}
	}
	return paths
}

// replaceField returns a copy of body with value at path. A second element of path is a field of the first item.
func replaceField(t *testing.T, body any, path []string, value string) map[string]any {
	encoded, err := json.Marshal(body)
	require.NoError(t, err)
	var clone map[string]any
	require.NoError(t, json.Unmarshal(encoded, &clone))
	parent := clone
	if len(path) == 2 {
		parent = clone[path[0]].([]any)[0].(map[string]any)
	}
	parent[path[len(path)-1]] = json.RawMessage(value)
	return clone
}

func assertRefused(t *testing.T, response *apitest.Response, description ...any) {
	t.Helper()
	assert.True(t, response.Status >= 400 && response.Status < 500, "status %d for %.100q", response.Status, description)
}

func assertNoServerError(t *testing.T, response *apitest.Response, description ...any) {
	t.Helper()
	assert.Less(t, response.Status, 500, "%.100q", description)
}

func TestEveryRouteRefusesAMalformedBody(t *testing.T) {
	t.Parallel()
	bodies := []string{
		``, `{`, `null`, `[]`, `"text"`, `{"unknown":1}`, "\x00", "\xff\xfe{}", `{"a":"` + strings.Repeat("x", 70_000) + `"}`,
		strings.Repeat("[", 60_000), strings.Repeat("[", 9000) + strings.Repeat("]", 9000),
		strings.Repeat(`{"a":`, 9000) + "1" + strings.Repeat("}", 9000),
	}
	runForEachEndpoint(t, hasJSONBody, func(f fixture, e endpoint) {
		valid := e.prepare(f)
		for _, body := range bodies {
			assertRefused(t, e.send(f.caller, request{id: valid.id, body: []byte(body)}), e.OperationID, body)
		}
		assertRefused(t, e.send(f.caller.WithHeader("Content-Type", "text/plain"), valid), e.OperationID, "text/plain")
	})
}

func TestEveryFieldRefusesInvalidValues(t *testing.T) {
	t.Parallel()
	runForEachEndpoint(t, hasJSONBody, func(f fixture, e endpoint) {
		valid := e.prepare(f)
		for _, path := range listFieldPaths(getJSONSchema(e)) {
			for _, value := range invalidValues {
				response := e.send(f.caller, request{id: valid.id, body: replaceField(t, valid.body, path, value)})

				assertRefused(t, response, e.OperationID, path, value)
			}
		}
	})
}

func TestNoFieldFailsOnExtremeValues(t *testing.T) {
	t.Parallel()
	runForEachEndpoint(t, hasJSONBody, func(f fixture, e endpoint) {
		valid := e.prepare(f)
		for _, path := range listFieldPaths(getJSONSchema(e)) {
			for _, value := range extremeValues {
				response := e.send(f.caller, request{id: valid.id, body: replaceField(t, valid.body, path, value)})

				assertNoServerError(t, response, e.OperationID, path, value)
				if response.Status < http.StatusBadRequest {
					valid = e.prepare(f)
				}
			}
		}
	})
}

func TestNoQueryParameterFailsOnExtremeValues(t *testing.T) {
	t.Parallel()
	runForEachEndpoint(t, func(e endpoint) bool { return len(e.Parameters) > 0 }, func(f fixture, e endpoint) {
		valid := e.prepare(f)
		for _, parameter := range e.Parameters {
			if parameter.Value.In != openapi3.ParameterInQuery {
				continue
			}
			for _, value := range extremeParameters {
				assertNoServerError(t, e.send(f.caller, setParameter(t, valid, parameter.Value.Name, value)), e.OperationID, parameter.Value.Name, value)
			}
		}
	})
}

func TestNoListFailsOnAnAlteredCursor(t *testing.T) {
	t.Parallel()
	isPaged := func(e endpoint) bool { return e.Parameters.GetByInAndName(openapi3.ParameterInQuery, "cursor") != nil }
	runForEachEndpoint(t, isPaged, func(f fixture, e endpoint) {
		valid := e.prepare(f)
		assertRefused(t, e.send(f.caller, setParameter(t, valid, "cursor", "broken")), e.OperationID)
		for _, key := range extremeCursorKeys {
			cursor := base64.RawURLEncoding.EncodeToString([]byte(`{"key":` + key + `,"id":"` + uuid.NewString() + `"}`))

			assertNoServerError(t, e.send(f.caller, setParameter(t, valid, "cursor", cursor)), e.OperationID, key)
		}
	})
}

func setParameter(t *testing.T, r request, name, value string) request {
	query, err := url.ParseQuery(r.query)
	require.NoError(t, err)
	query.Set(name, value)
	r.query = query.Encode()
	return r
}

func TestEveryRouteWithAnIDRefusesAMalformedOrUnknownOne(t *testing.T) {
	t.Parallel()
	runForEachEndpoint(t, func(e endpoint) bool { return strings.Contains(e.pathTemplate, "{id}") }, func(f fixture, e endpoint) {
		valid := e.prepare(f)
		for id, expectedStatus := range map[string]int{"1": http.StatusBadRequest, "%00": http.StatusBadRequest, uuid.NewString(): http.StatusNotFound} {
			altered := e
			altered.pathTemplate = strings.Replace(e.pathTemplate, "{id}", id, 1)

			assert.Equal(t, expectedStatus, altered.send(f.caller, valid).Status, "%s %s", e.OperationID, id)
		}
	})
}

func TestEveryUploadRefusesAMalformedBody(t *testing.T) {
	t.Parallel()
	const multipartType = "multipart/form-data; boundary=b"
	testCases := []struct{ contentType, body string }{
		{"application/json", "{}"},
		{"multipart/form-data", "--b--"},
		{multipartType, ""},
		{multipartType, "--b\r\nContent-Disposition: form-data; name=\"file\"; filename=\"a.csv\"\r\n\r\ntruncated"},
		{multipartType, "--b\r\nContent-Disposition: form-data; name=\"other\"\r\n\r\nx\r\n--b--"},
		{multipartType, "--b\r\n\x00\r\n\r\n--b--"},
	}
	runForEachEndpoint(t, isUpload, func(f fixture, e endpoint) {
		id := e.prepare(f).id
		for _, testCase := range testCases {
			response := e.send(f.caller.WithHeader("Content-Type", testCase.contentType), request{id: id, body: []byte(testCase.body)})

			assertRefused(t, response, e.OperationID, testCase)
		}
		// An import reports what is wrong with a file in a 200 response.
		assertNoServerError(t, e.send(f.caller, request{id: id, file: []byte{}}), e.OperationID, "empty file")
		assertRefused(t, e.send(f.caller, request{id: id, file: bytes.Repeat([]byte("x"), 10<<20+1)}), e.OperationID, "oversized file")
	})
}
