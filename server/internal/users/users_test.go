package users_test

import (
	"maps"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tillbook/server/api"
	"tillbook/server/internal/apitest"
)

func createUser(actor *apitest.Client, fields apitest.Body) *apitest.Response {
	body := apitest.Body{"name": "Ravi Kale", "email": apitest.CreateEmail(), "role": "rep"}
	maps.Copy(body, fields)
	return actor.Post("/users", body)
}

func updateUser(actor, user *apitest.Client, fields apitest.Body) *apitest.Response {
	return actor.Patch("/users/"+user.ID.String(), fields)
}

func TestNewUserHasAnInviteCodeAndNoPassword(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).CreateUser(api.RoleAdmin)

	user := apitest.Decode[api.User](createUser(admin, nil), http.StatusCreated)

	assert.False(t, user.HasPassword)
	assert.NotNil(t, user.InviteCode)
}

func TestInviteCodeIsOnlyInTheResponseThatIssuesIt(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).Superadmin
	created := apitest.Decode[api.User](createUser(admin, nil), http.StatusCreated)

	user := apitest.Decode[api.User](admin.Get("/users/"+created.ID.String()), http.StatusOK)

	assert.Nil(t, user.InviteCode)
}

func TestDuplicateEmailIsRefusedAtTheField(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).Superadmin
	createUser(admin, apitest.Body{"email": "ravi@example.com"}).RequireStatus(http.StatusCreated)

	actual := createUser(admin, apitest.Body{"email": " RAVI@example.com"}).RequireFieldError(http.StatusUnprocessableEntity, "email")

	assert.Equal(t, "duplicate", actual.Code)
}

func TestDealerLinkMustFitTheRole(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	dealer, closedDealer := server.CreateDealer("Green Valley Agro"), server.CreateDealer("Closed Agro")
	server.Superadmin.Patch("/dealers/"+closedDealer.ID.String(), apitest.Body{"active": false}).RequireStatus(http.StatusOK)

	fieldsByExpectedCode := map[string]apitest.Body{
		"required":    {"role": "dealer"},
		"not_found":   {"role": "dealer", "dealerId": uuid.New()},
		"inactive":    {"role": "dealer", "dealerId": closedDealer.ID},
		"not_allowed": {"role": "rep", "dealerId": dealer.ID},
	}
	for expectedCode, fields := range fieldsByExpectedCode {
		actual := createUser(server.Superadmin, fields).RequireFieldError(http.StatusUnprocessableEntity, "dealerId")

		assert.Equal(t, expectedCode, actual.Code)
	}
}

func TestLeavingTheDealerRoleClearsTheLinkAndFlags(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	dealerUser := server.CreateDealerUser(server.CreateDealer("Green Valley Agro").ID, apitest.DealerFlags{CanOrder: true})

	user := apitest.Decode[api.User](updateUser(server.CreateUser(api.RoleAdmin), dealerUser, apitest.Body{"role": "rep"}), http.StatusOK)

	assert.Nil(t, user.DealerID)
	assert.False(t, user.CanOrder)
}

func TestSuperadminChangesTheDealerFlags(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	dealerUser := server.CreateDealerUser(server.CreateDealer("Green Valley Agro").ID, apitest.DealerFlags{CanOrder: true})

	updateUser(server.Superadmin, dealerUser, apitest.Body{"canOrder": false, "canCollect": true}).RequireStatus(http.StatusOK)

	profile := apitest.Decode[api.Profile](dealerUser.Get("/me"), http.StatusOK)
	assert.False(t, profile.CanOrder)
	assert.True(t, profile.CanCollect)
}

func TestAdminCannotChangeTheDealerFlags(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	admin, dealer := server.CreateUser(api.RoleAdmin), server.CreateDealer("Green Valley Agro")
	dealerUser := server.CreateDealerUser(dealer.ID, apitest.DealerFlags{CanOrder: true})

	createUser(admin, apitest.Body{"role": "dealer", "dealerId": dealer.ID, "canOrder": true}).RequireStatus(http.StatusForbidden)
	updateUser(admin, dealerUser, apitest.Body{"canOrder": false}).RequireStatus(http.StatusForbidden)
	updateUser(admin, dealerUser, apitest.Body{"canCollect": true}).RequireStatus(http.StatusForbidden)
}

func TestAdminMaySendTheDealerFlagsUnchanged(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	dealerUser := server.CreateDealerUser(server.CreateDealer("Green Valley Agro").ID, apitest.DealerFlags{CanOrder: true})

	response := updateUser(server.CreateUser(api.RoleAdmin), dealerUser, apitest.Body{"name": "Sunil", "canOrder": true, "canCollect": false})

	assert.Equal(t, "Sunil", apitest.Decode[api.User](response, http.StatusOK).Name)
}

func TestAdminCannotManageAdminsOrSuperadmins(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	admin, rep := server.CreateUser(api.RoleAdmin), server.CreateUser(api.RoleRep)
	for _, role := range []api.Role{api.RoleAdmin, api.RoleSuperadmin} {
		target := server.CreateUser(role)

		createUser(admin, apitest.Body{"role": role}).RequireStatus(http.StatusForbidden)
		updateUser(admin, rep, apitest.Body{"role": role}).RequireStatus(http.StatusForbidden)
		updateUser(admin, target, apitest.Body{"role": "rep"}).RequireStatus(http.StatusForbidden)
		updateUser(admin, target, apitest.Body{"email": "other@example.com"}).RequireStatus(http.StatusForbidden)
		updateUser(admin, target, apitest.Body{"active": false}).RequireStatus(http.StatusForbidden)
		admin.Post("/users/"+target.ID.String()+"/invite", nil).RequireStatus(http.StatusForbidden)
	}
}

func TestLastActiveSuperadminCannotBeDisabledOrDemoted(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	superadmin := server.Superadmin
	updateUser(superadmin, server.CreateUser(api.RoleSuperadmin), apitest.Body{"active": false}).RequireStatus(http.StatusOK)

	updateUser(superadmin, superadmin, apitest.Body{"active": false}).RequireError(http.StatusUnprocessableEntity, "last_superadmin")
	updateUser(superadmin, superadmin, apitest.Body{"role": "admin"}).RequireError(http.StatusUnprocessableEntity, "last_superadmin")
}

func TestSuperadminsWhoStepDownAtOnceLeaveOne(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	superadmins := []*apitest.Client{server.Superadmin}
	for range 4 {
		superadmins = append(superadmins, server.CreateUser(api.RoleSuperadmin))
	}

	apitest.CountConcurrentStatuses(len(superadmins), func(index int) *apitest.Response {
		return updateUser(superadmins[index], superadmins[index], apitest.Body{"role": "admin"})
	})

	assert.Equal(t, 1, server.CountRows("users", "role = 'superadmin'"))
}

func TestUserListFiltersByRoleAndEmail(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	rep := server.CreateUser(api.RoleRep)

	for _, query := range []string{"role=rep", "q=" + rep.Email} {
		page := apitest.Decode[api.UserPage](server.Superadmin.Get("/users?"+query), http.StatusOK)

		if assert.Len(t, page.Items, 1, query) {
			assert.Equal(t, rep.ID, page.Items[0].ID)
		}
	}
}

func TestUserChangesTheirOwnName(t *testing.T) {
	t.Parallel()
	rep := apitest.StartServer(t).CreateUser(api.RoleRep)

	profile := apitest.Decode[api.Profile](rep.Patch("/me", apitest.Body{"name": " Ravi  Kale "}), http.StatusOK)

	assert.Equal(t, "Ravi Kale", profile.Name)
}

func TestEmptyProfileUpdateChangesNothing(t *testing.T) {
	t.Parallel()
	rep := apitest.StartServer(t).CreateUser(api.RoleRep)

	profile := apitest.Decode[api.Profile](rep.Patch("/me", apitest.Body{}), http.StatusOK)

	assert.Equal(t, rep.Name, profile.Name)
}

func TestUserCannotChangeTheirOwnRole(t *testing.T) {
	t.Parallel()
	rep := apitest.StartServer(t).CreateUser(api.RoleRep)

	rep.Patch("/me", apitest.Body{"role": "admin"}).RequireFieldError(http.StatusBadRequest, "role")
}

func TestRoleChangeIsAudited(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	rep := server.CreateUser(api.RoleRep)

	updateUser(server.Superadmin, rep, apitest.Body{"role": "factory"}).RequireStatus(http.StatusOK)

	expected := apitest.AuditEntry{ActorID: server.Superadmin.ID, EntityID: rep.ID, Field: "role", Before: "rep", After: "factory"}
	assert.Equal(t, []apitest.AuditEntry{expected}, server.ListAuditEntries())
}

func TestPermissionChangeIsAudited(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)

	updateUser(s.Superadmin, s.DealerUser, apitest.Body{"canOrder": false}).RequireStatus(http.StatusOK)

	expected := apitest.AuditEntry{ActorID: s.Superadmin.ID, EntityID: s.DealerUser.ID, Field: "canOrder", Before: "true", After: "false"}
	assert.Contains(t, s.ListAuditEntries(), expected)
}

// An expense approval locks the vehicle and then refers to its user, so an edit that waited for it could deadlock.
func TestEditingAUserDoesNotWaitForTransactionsThatReferToThem(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	rep := server.CreateUser(api.RoleRep)
	referringTx := server.DB.Begin()
	defer referringTx.Rollback()
	require.NoError(t, referringTx.Exec("SELECT FROM users WHERE id = ? FOR KEY SHARE", rep.ID).Error)

	response := server.Superadmin.Patch("/users/"+rep.ID.String(), apitest.Body{"name": "Ravi Kale"})

	response.RequireStatus(http.StatusOK)
}
