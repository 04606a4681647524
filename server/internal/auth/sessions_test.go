package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tillbook/server/api"
	"tillbook/server/internal/apitest"
)

const day = 24 * time.Hour

func TestSessionExpires30DaysAfterItsLastUse(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	user := createSession(server.Superadmin)

	server.Clock.Advance(30*day + time.Minute)

	user.Get("/me").RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestSessionInUseLasts180DaysAndNoLonger(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	user := createSession(server.Superadmin)

	for range 6 {
		server.Clock.Advance(30*day - time.Minute)
		user.Get("/me").RequireStatus(http.StatusOK)
	}
	server.Clock.Advance(time.Hour)

	user.Get("/me").RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestRecentlyUsedSessionIsNotWritten(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	user := createSession(server.Superadmin)
	server.Clock.Advance(59 * time.Minute)

	user.Get("/me").RequireStatus(http.StatusOK)

	assert.Zero(t, server.CountRows("sessions", "last_used_at <> created_at"))
}

func TestLogoutRevokesOnlyThatSession(t *testing.T) {
	t.Parallel()
	firstPhone := apitest.StartServer(t).Superadmin
	secondPhone := createSession(firstPhone)

	firstPhone.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

	firstPhone.Get("/me").RequireError(http.StatusUnauthorized, "unauthenticated")
	secondPhone.Get("/me").RequireStatus(http.StatusOK)
}

func TestDisablingAUserAppliesToTheirNextRequest(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	rep := server.CreateUser(api.RoleRep)

	disableUser(server, rep)

	rep.Get("/me").RequireError(http.StatusUnauthorized, "account_disabled")
}

func TestRoleChangeAppliesToTheNextRequest(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	admin := server.CreateUser(api.RoleAdmin)

	server.Superadmin.Patch("/users/"+admin.ID.String(), apitest.Body{"role": "rep"}).RequireStatus(http.StatusOK)

	admin.Get("/users").RequireError(http.StatusForbidden, "forbidden")
}

func TestAlteredTokensAreRefused(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	user := server.Superadmin
	var claims jwt.RegisteredClaims
	_, _, err := jwt.NewParser().ParseUnverified(user.Token, &claims)
	require.NoError(t, err)
	signToken := func(method jwt.SigningMethod, claims jwt.RegisteredClaims, key any) string {
		token, err := jwt.NewWithClaims(method, claims).SignedString(key)
		require.NoError(t, err)
		return token
	}
	secret := []byte(server.Config.JWTSecret)

	tokens := map[string]string{
		"not a JWT":          "abc",
		"truncated":          user.Token[:len(user.Token)-2],
		"another secret":     signToken(jwt.SigningMethodHS256, claims, []byte("another secret")),
		"another algorithm":  signToken(jwt.SigningMethodHS512, claims, secret),
		"no signature":       signToken(jwt.SigningMethodNone, claims, jwt.UnsafeAllowNoneSignatureType),
		"no expiry":          signToken(jwt.SigningMethodHS256, jwt.RegisteredClaims{ID: claims.ID}, secret),
		"invalid session ID": signToken(jwt.SigningMethodHS256, jwt.RegisteredClaims{ID: "1", ExpiresAt: claims.ExpiresAt}, secret),
	}
	for name, token := range tokens {
		t.Run(name, func(t *testing.T) {
			user.WithTest(t).WithToken(token).Get("/me").RequireError(http.StatusUnauthorized, "unauthenticated")
		})
	}
}
