package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"tillbook/server/internal/apitest"
)

func TestInvalidBodyIs400AndNamesTheField(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).Superadmin
	testCases := []struct{ name, body, expectedField, expectedCode string }{
		{"missing field", `{"name":"A"}`, "region", "required"},
		{"unknown field", `{"name":"A","region":"B","color":1}`, "color", "invalid"},
		{"wrong type", `{"name":1,"region":"B"}`, "name", "invalid"},
		{"long text", `{"name":"` + strings.Repeat("x", 121) + `","region":"B"}`, "name", "too_long"},
		{"NUL", `{"name":"A\u0000","region":"B"}`, "name", "invalid"},
		{"invalid UUID", `{"name":"A","region":"B","repId":"1"}`, "repId", "invalid"},
		{"amount as text", `{"name":"A","region":"B","creditLimit":"5"}`, "creditLimit", "invalid"},
		{"tiny exponent", `{"name":"A","region":"B","creditLimit":1e-999999999}`, "creditLimit", "invalid"},
		{"huge exponent", `{"name":"A","region":"B","creditLimit":1e999999999}`, "creditLimit", "invalid"},
		{"long number", `{"name":"A","region":"B","creditLimit":0.` + strings.Repeat("1", 50_000) + `}`, "creditLimit", "invalid"},
		{"invalid UTF-8", "{\"name\":\"\xff\",\"region\":\"B\"}", "body", "invalid"},
		{"truncated", `{"name":"A"`, "body", "invalid"},
		{"trailing value", `{"name":"A","region":"B"}{}`, "body", "invalid"},
		{"not an object", `[]`, "body", "invalid"},
		{"empty", ``, "body", "invalid"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			response := admin.WithTest(t).Post("/dealers", []byte(testCase.body))

			assert.Equal(t, testCase.expectedCode, response.RequireFieldError(http.StatusBadRequest, testCase.expectedField).Code)
			assert.Less(t, len(response.Body), 1000)
		})
	}
}

func TestInvalidParameterIs400AndNamesIt(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).Superadmin
	expectedFieldsByPath := map[string]string{
		"/dealers/1":               "id",
		"/dealers?limit=0":         "limit",
		"/dealers?limit=501":       "limit",
		"/dealers?limit=ten":       "limit",
		"/dealers?limit=1&limit=2": "limit",
		"/dealers?active=maybe":    "active",
		"/dealers?cursor=abc":      "cursor",
		"/dealers?q=%00":           "q",
		"/dealers?q=%ff":           "q",
		"/orders?from=2026-02-31":  "from",
		"/orders?to=0000-01-01":    "to",
		"/orders?status=unknown":   "status",
	}
	for path, expectedField := range expectedFieldsByPath {
		t.Run(path, func(t *testing.T) {
			admin.WithTest(t).Get(path).RequireFieldError(http.StatusBadRequest, expectedField)
		})
	}
}

func TestAuthenticationPrecedesValidation(t *testing.T) {
	t.Parallel()

	apitest.StartServer(t).NewAnonymousClient().Post("/dealers", []byte("{")).RequireError(http.StatusUnauthorized, "unauthenticated")
}
