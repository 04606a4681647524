package auth_test

import (
	"net/http"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tillbook/server/api"
	"tillbook/server/internal/apitest"
)

var codePattern = regexp.MustCompile(`[A-Z2-9]{4}-[A-Z2-9]{4}`)

func inviteRep(server *apitest.Server) api.User {
	body := apitest.Body{"name": "Ravi Kale", "email": apitest.CreateEmail(), "role": "rep"}
	return apitest.Decode[api.User](server.Superadmin.Post("/users", body), http.StatusCreated)
}

func redeemCode(server *apitest.Server, email, code string) *apitest.Response {
	return server.NewAnonymousClient().Post("/auth/password", apitest.Body{"email": email, "code": code, "password": newPassword})
}

func requestReset(server *apitest.Server, email string) {
	server.NewAnonymousClient().Post("/auth/password-reset", apitest.Body{"email": email}).RequireStatus(http.StatusAccepted)
}

func requestResetCode(server *apitest.Server, email string) string {
	requestReset(server, email)
	return codePattern.FindString(server.WaitForMails(email, 1)[0].Text)
}

func TestInviteCodeSetsThePasswordAndSignsIn(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	user := inviteRep(server)

	session := apitest.Decode[api.Session](redeemCode(server, user.Email, *user.InviteCode), http.StatusOK)

	assert.True(t, session.User.HasPassword)
	server.NewAnonymousClient().WithToken(session.Token).Get("/me").RequireStatus(http.StatusOK)
	logIn(server.NewAnonymousClient(), user.Email, newPassword).RequireStatus(http.StatusOK)
}

func TestInviteCodeIsMailed(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	user := inviteRep(server)

	assert.Contains(t, server.WaitForMails(user.Email, 1)[0].Text, *user.InviteCode)
}

func TestCodeIgnoresCaseSpacesAndHyphens(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	user := inviteRep(server)
	typedCode := " " + strings.ToLower(strings.ReplaceAll(*user.InviteCode, "-", " ")) + " "

	redeemCode(server, user.Email, typedCode).RequireStatus(http.StatusOK)
}

func TestCodeWorksOnceAmongConcurrentRequests(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	user := inviteRep(server)

	statusCounts := apitest.CountConcurrentStatuses(4, func(int) *apitest.Response {
		return redeemCode(server, user.Email, *user.InviteCode)
	})

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusUnprocessableEntity: 3}, statusCounts)
}

func TestCodeBelongsToOneUser(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	user, otherUser := inviteRep(server), inviteRep(server)

	redeemCode(server, otherUser.Email, *user.InviteCode).RequireError(http.StatusUnprocessableEntity, "invalid_code")
}

func TestInviteCodeLasts7Days(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	promptUser, lateUser := inviteRep(server), inviteRep(server)

	server.Clock.Advance(7*day - time.Minute)
	redeemCode(server, promptUser.Email, *promptUser.InviteCode).RequireStatus(http.StatusOK)
	server.Clock.Advance(time.Minute)
	redeemCode(server, lateUser.Email, *lateUser.InviteCode).RequireError(http.StatusUnprocessableEntity, "invalid_code")
}

func TestCodeExpiresAfter5WrongAttempts(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	for wrongAttemptCount, expectedStatus := range map[int]int{4: http.StatusOK, 5: http.StatusUnprocessableEntity} {
		user := inviteRep(server)
		for range wrongAttemptCount {
			redeemCode(server, user.Email, "0000-0000").RequireError(http.StatusUnprocessableEntity, "invalid_code")
		}

		redeemCode(server, user.Email, *user.InviteCode).RequireStatus(expectedStatus)
	}
}

func TestNewInviteReplacesTheOldCode(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	user := inviteRep(server)

	reinvited := apitest.Decode[api.User](server.Superadmin.Post("/users/"+user.ID.String()+"/invite", nil), http.StatusOK)

	redeemCode(server, user.Email, *user.InviteCode).RequireStatus(http.StatusUnprocessableEntity)
	redeemCode(server, user.Email, *reinvited.InviteCode).RequireStatus(http.StatusOK)
}

func TestCodeIsRevokedWhenItsUserGetsAnotherEmailOrAnAdminRole(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	for _, change := range []apitest.Body{{"email": apitest.CreateEmail()}, {"role": "admin"}} {
		user := inviteRep(server)

		changed := apitest.Decode[api.User](server.Superadmin.Patch("/users/"+user.ID.String(), change), http.StatusOK)

		redeemCode(server, changed.Email, *user.InviteCode).RequireError(http.StatusUnprocessableEntity, "invalid_code")
	}
}

func TestDisabledUserCannotRedeemACode(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	user := inviteRep(server)

	disableUser(server, &apitest.Client{ID: user.ID})

	redeemCode(server, user.Email, *user.InviteCode).RequireError(http.StatusUnauthorized, "account_disabled")
}

func TestCodeIsNotStored(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	user := inviteRep(server)

	var storedRow string
	require.NoError(t, server.DB.Raw("SELECT access_codes::text FROM access_codes").Row().Scan(&storedRow))

	assert.NotContains(t, strings.ReplaceAll(storedRow, "-", ""), strings.ReplaceAll(*user.InviteCode, "-", ""))
}

func TestResetCodeRevokesExistingSessions(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	rep := server.CreateUser(api.RoleRep)

	redeemCode(server, rep.Email, requestResetCode(server, rep.Email)).RequireStatus(http.StatusOK)

	rep.Get("/me").RequireStatus(http.StatusUnauthorized)
}

func TestResetCodeLasts30Minutes(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	promptUser, lateUser := server.CreateUser(api.RoleRep), server.CreateUser(api.RoleRep)
	promptCode, lateCode := requestResetCode(server, promptUser.Email), requestResetCode(server, lateUser.Email)

	server.Clock.Advance(29 * time.Minute)
	redeemCode(server, promptUser.Email, promptCode).RequireStatus(http.StatusOK)
	server.Clock.Advance(time.Minute)
	redeemCode(server, lateUser.Email, lateCode).RequireError(http.StatusUnprocessableEntity, "invalid_code")
}

func TestResetIsAcceptedForAnUnknownOrDisabledUserWithoutACode(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	rep := server.CreateUser(api.RoleRep)
	disableUser(server, rep)

	requestReset(server, "nobody@example.com")
	requestReset(server, rep.Email)

	assert.Zero(t, server.CountRows("access_codes"))
}

func TestRepeatedResetRequestKeepsTheMailedCode(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	code := requestResetCode(server, server.Superadmin.Email)

	requestReset(server, server.Superadmin.Email)

	redeemCode(server, server.Superadmin.Email, code).RequireStatus(http.StatusOK)
}

func TestResetRequestKeepsAnInviteCodeValid(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	user := inviteRep(server)

	requestReset(server, user.Email)

	redeemCode(server, user.Email, *user.InviteCode).RequireStatus(http.StatusOK)
}

func TestResetEndsALoginBlock(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	user := server.Superadmin
	failTenLogins(user, user.Email)

	redeemCode(server, user.Email, requestResetCode(server, user.Email)).RequireStatus(http.StatusOK)

	logIn(user, user.Email, newPassword).RequireStatus(http.StatusOK)
}
