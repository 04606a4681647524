package httpapi_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"tillbook/server/api"
	"tillbook/server/internal/apitest"
)

func TestUnchangedResponseIs304(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).Superadmin
	tag := admin.Get("/users").Header.Get("ETag")

	response := admin.WithHeader("If-None-Match", tag).Get("/users")

	response.RequireStatus(http.StatusNotModified)
	assert.Empty(t, response.Body)
}

func TestChangedResponseIsSentInFull(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	tag := server.Superadmin.Get("/users").Header.Get("ETag")

	server.CreateUser(api.RoleRep)

	server.Superadmin.WithHeader("If-None-Match", tag).Get("/users").RequireStatus(http.StatusOK)
}

func TestLargeResponseIsCompressed(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	for index := range 20 {
		server.CreateProduct(fmt.Sprintf("Product %d", index), "1")
	}

	response := server.Superadmin.WithHeader("Accept-Encoding", "gzip").Get("/products")

	assert.Equal(t, "gzip", response.Header.Get("Content-Encoding"))
}

func TestUnknownRouteIsAnAPIError(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).NewAnonymousClient()

	client.Get("/unknown").RequireError(http.StatusNotFound, "not_found")
	client.Delete("/me").RequireError(http.StatusNotFound, "not_found")
}

func TestRequestIDIsInTheResponseAndTheLog(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	for _, path := range []string{"/healthz", "/me", "/unknown"} {
		requestID := server.NewAnonymousClient().Get(path).Header.Get("X-Tillbook-Request-Id")

		assert.NotEmpty(t, requestID, path)
		assert.Contains(t, server.GetLog(), `"request_id":"`+requestID+`"`, path)
	}
}

func TestLogHoldsNoPasswordCodeOrToken(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	email := apitest.CreateEmail()
	user := apitest.Decode[api.User](server.Superadmin.Post("/users", apitest.Body{"name": "Ravi", "email": email, "role": "rep"}), http.StatusCreated)
	server.WaitForMails(email, 1)

	response := server.NewAnonymousClient().Post("/auth/password", apitest.Body{"email": email, "code": user.InviteCode, "password": apitest.Password})
	server.NewAnonymousClient().Post("/auth/login", apitest.Body{"email": 1, "password": apitest.Password}).RequireStatus(http.StatusBadRequest)

	session := apitest.Decode[api.Session](response, http.StatusOK)
	for _, secret := range []string{apitest.Password, *user.InviteCode, session.Token, server.Superadmin.Token} {
		assert.NotContains(t, server.GetLog(), secret)
	}
}

func TestOversizedBodyIs413(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).Superadmin
	body := `{"name":"` + strings.Repeat("x", 70_000) + `"}`

	admin.Patch("/me", []byte(body)).RequireError(http.StatusRequestEntityTooLarge, "too_large")
	admin.Patch("/me", strings.NewReader(body)).RequireError(http.StatusRequestEntityTooLarge, "too_large")
}

func TestAppOlderThanTheMinimumMustUpdate(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t, apitest.Variables{"MIN_APP_VERSION": "1.10.0"}).Superadmin

	admin.WithHeader("X-App-Version", "1.9.3").Get("/me").RequireError(http.StatusUpgradeRequired, "update_required")
	admin.WithHeader("X-App-Version", "1.10.0").Get("/me").RequireStatus(http.StatusOK)
	admin.Get("/me").RequireStatus(http.StatusOK)
}

func TestOnlyAnAllowedOriginGetsCORSHeaders(t *testing.T) {
	t.Parallel()
	const origin = "http://localhost:8081"
	openServer, defaultServer := apitest.StartServer(t, apitest.Variables{"ALLOWED_ORIGINS": origin}), apitest.StartServer(t)
	sendPreflight := func(server *apitest.Server) string {
		client := server.NewAnonymousClient().WithHeader("Origin", origin).WithHeader("Access-Control-Request-Method", "PATCH")
		return client.Send(http.MethodOptions, "/me", nil).Header.Get("Access-Control-Allow-Origin")
	}

	assert.Equal(t, origin, sendPreflight(openServer))
	assert.Empty(t, sendPreflight(defaultServer))
}
