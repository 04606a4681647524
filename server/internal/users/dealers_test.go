package users_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tillbook/server/api"
	"tillbook/server/internal/apitest"
	"tillbook/server/internal/dealers"
)

func getDealer(s *apitest.Supplier, dealer api.Dealer) api.Dealer {
	return apitest.Decode[api.Dealer](s.Admin.Get("/dealers/"+dealer.ID.String()), http.StatusOK)
}

func TestRepWithANewRoleLosesOnlyTheirOwnDealers(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)

	updateUser(s.Admin, s.Rep, apitest.Body{"role": "factory"}).RequireStatus(http.StatusOK)

	assert.Nil(t, getDealer(s, s.Dealer).RepID)
	assert.Equal(t, &s.OtherRep.ID, getDealer(s, s.OtherDealer).RepID)
}

func TestDisabledRepKeepsTheirDealers(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)

	updateUser(s.Admin, s.Rep, apitest.Body{"role": "rep", "active": false}).RequireStatus(http.StatusOK)

	assert.Equal(t, &s.Rep.ID, getDealer(s, s.Dealer).RepID)
}

func TestRefusedRoleChangeKeepsTheDealers(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)

	updateUser(s.Admin, s.Rep, apitest.Body{"role": "admin"}).RequireStatus(http.StatusForbidden)

	assert.Equal(t, &s.Rep.ID, getDealer(s, s.Dealer).RepID)
}

func TestUnassignedDealerIsAudited(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)

	updateUser(s.Admin, s.Rep, apitest.Body{"role": "factory"}).RequireStatus(http.StatusOK)

	expected := apitest.AuditEntry{ActorID: s.Admin.ID, EntityID: s.Dealer.ID, Field: "repId", Before: s.Rep.ID.String(), After: ""}
	assert.Contains(t, s.ListAuditEntries(), expected)
}

func TestUnassignedDealerIsALiveEvent(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	socket := s.DealerUser.OpenSocket()

	updateUser(s.Admin, s.Rep, apitest.Body{"role": "factory"}).RequireStatus(http.StatusOK)

	assert.Empty(t, socket.ListChangesUntil(s.Dealer.ID))
}

func TestDealerCannotGetARepWhoseRoleIsBeingChanged(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	roleChangeTx := s.DB.Begin()
	defer roleChangeTx.Rollback()
	_, err := dealers.UnassignRep(roleChangeTx, s.Rep.ID)
	require.NoError(t, err)
	require.NoError(t, roleChangeTx.Exec("UPDATE users SET role = 'factory' WHERE id = ?", s.Rep.ID).Error)
	statuses := make(chan int, 1)

	go func() {
		defer close(statuses)
		statuses <- s.Admin.Patch("/dealers/"+s.OtherDealer.ID.String(), apitest.Body{"repId": s.Rep.ID}).Status
	}()
	apitest.WaitUntil(t, "the request waits for the role change", func() bool {
		return s.CountRows("pg_stat_activity", "datname = current_database()", "wait_event_type = 'Lock'") == 1
	})
	require.NoError(t, roleChangeTx.Commit().Error)

	assert.Equal(t, http.StatusUnprocessableEntity, <-statuses)
}
