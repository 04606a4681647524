package auth_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tillbook/server/api"
	"tillbook/server/internal/apitest"
)

func logIn(client *apitest.Client, email, password string) *apitest.Response {
	return client.Post("/auth/login", apitest.Body{"email": email, "password": password})
}

// createSession returns a client of user with a new session that starts at the clock's time.
func createSession(user *apitest.Client) *apitest.Client {
	session := apitest.Decode[api.Session](logIn(user, user.Email, apitest.Password), http.StatusOK)
	return user.WithToken(session.Token)
}

func disableUser(server *apitest.Server, user *apitest.Client) {
	server.Superadmin.Patch("/users/"+user.ID.String(), apitest.Body{"active": false}).RequireStatus(http.StatusOK)
}

func failTenLogins(client *apitest.Client, email string) {
	for range 10 {
		logIn(client, email, "wrong password").RequireError(http.StatusUnauthorized, "invalid_credentials")
	}
}

func startServerBehindProxy(t *testing.T) *apitest.Server {
	return apitest.StartServer(t, apitest.Variables{"TRUSTED_PROXIES": "127.0.0.1/32"})
}

func getClientAt(server *apitest.Server, hostNumber int) *apitest.Client {
	return server.NewAnonymousClient().WithHeader("X-Forwarded-For", fmt.Sprintf("192.0.2.%d", hostNumber))
}

func TestLoginIgnoresCaseAndSpacesInTheEmail(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	rep := server.CreateUser(api.RoleRep)

	response := logIn(server.NewAnonymousClient(), " "+strings.ToUpper(rep.Email)+" ", apitest.Password)

	assert.Equal(t, rep.ID, apitest.Decode[api.Session](response, http.StatusOK).User.ID)
}

func TestLoginAnswersTheSameForAWrongPasswordAndAnUnknownEmail(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	wrongPassword := logIn(server.NewAnonymousClient(), server.Superadmin.Email, "wrong password")
	unknownEmail := logIn(server.NewAnonymousClient(), "nobody@example.com", apitest.Password)

	wrongPassword.RequireError(http.StatusUnauthorized, "invalid_credentials")
	assert.Equal(t, wrongPassword.Body, unknownEmail.Body)
}

func TestLoginRevealsADisabledAccountOnlyAfterACorrectPassword(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	rep := server.CreateUser(api.RoleRep)
	disableUser(server, rep)

	logIn(rep, rep.Email, "wrong password").RequireError(http.StatusUnauthorized, "invalid_credentials")
	logIn(rep, rep.Email, apitest.Password).RequireError(http.StatusUnauthorized, "account_disabled")
}

func TestLoginRefusesAUserWhoHasNoPasswordYet(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	user := inviteRep(server)

	logIn(server.NewAnonymousClient(), user.Email, "").RequireError(http.StatusUnauthorized, "invalid_credentials")
}

func TestLoginRefusesALongerPasswordWithTheSameFirst72Bytes(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).Superadmin
	password := strings.Repeat("x", 72)
	changePassword(user, apitest.Password, password).RequireStatus(http.StatusNoContent)

	logIn(user, user.Email, password+"y").RequireError(http.StatusUnauthorized, "invalid_credentials")
}

func TestTenFailuresBlockEvenTheCorrectPassword(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).Superadmin

	failTenLogins(user, user.Email)

	logIn(user, user.Email, apitest.Password).RequireError(http.StatusTooManyRequests, "too_many_attempts")
}

func TestTheBlockEndsAfter15Minutes(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	user := server.Superadmin
	failTenLogins(user, user.Email)

	server.Clock.Advance(15 * time.Minute)

	logIn(user, user.Email, apitest.Password).RequireStatus(http.StatusOK)
}

func TestFailuresFromOneAddressDoNotBlockAnother(t *testing.T) {
	t.Parallel()
	server := startServerBehindProxy(t)

	failTenLogins(getClientAt(server, 1), server.Superadmin.Email)

	logIn(getClientAt(server, 2), server.Superadmin.Email, apitest.Password).RequireStatus(http.StatusOK)
}

func TestAHundredFailuresBlockEveryAddress(t *testing.T) {
	t.Parallel()
	server := startServerBehindProxy(t)

	for hostNumber := range 10 {
		failTenLogins(getClientAt(server, hostNumber), server.Superadmin.Email)
	}

	logIn(getClientAt(server, 99), server.Superadmin.Email, apitest.Password).RequireStatus(http.StatusTooManyRequests)
}

func TestForwardedAddressIsIgnoredWithoutATrustedProxy(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	failTenLogins(getClientAt(server, 1), server.Superadmin.Email)

	logIn(getClientAt(server, 2), server.Superadmin.Email, apitest.Password).RequireStatus(http.StatusTooManyRequests)
}

func TestConcurrentFailuresDoNotExceedTheLimit(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).Superadmin

	statusCounts := apitest.CountConcurrentStatuses(25, func(int) *apitest.Response {
		return logIn(user, user.Email, "wrong password")
	})

	assert.Equal(t, map[int]int{http.StatusUnauthorized: 10, http.StatusTooManyRequests: 15}, statusCounts)
}
