package workflow_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tillbook/server/api"
	"tillbook/server/internal/apitest"
	"tillbook/server/internal/workflow"
)

func withKey(client *apitest.Client) *apitest.Client {
	return client.WithHeader("Idempotency-Key", "entry-1")
}

func TestRepeatedSubmissionReturnsTheSameOrder(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	first := apitest.Decode[api.Order](withKey(s.Rep).Post("/orders", s.BuildOrder()), 201)

	second := apitest.Decode[api.Order](withKey(s.Rep).Post("/orders", s.BuildOrder()), 201)

	assert.Equal(t, first, second)
	assert.Len(t, apitest.ListIDs(s.Rep, "/orders"), 1)
}

func TestConcurrentRepeatsAllSucceedWithOneOrder(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	request := s.BuildOrder(body{"id": uuid.New()})

	countsByStatus := apitest.CountConcurrentStatuses(10, func(int) *apitest.Response { return withKey(s.Rep).Post("/orders", request) })

	assert.Equal(t, map[int]int{201: 10}, countsByStatus)
	assert.Len(t, apitest.ListIDs(s.Rep, "/orders"), 1)
}

func TestRepeatedUpdateSucceedsAfterTheOrderMovedOn(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	draft := s.CreateOrder(s.Rep, "draft")
	withKey(s.Rep).Put(getPath(draft), s.BuildOrder()).RequireStatus(200)
	apitest.MoveRecord(s.Admin, "/orders", draft.ID, "approved").RequireStatus(200)

	order := apitest.Decode[api.Order](withKey(s.Rep).Put(getPath(draft), s.BuildOrder()), 200)

	assert.Equal(t, api.OrderStatusApproved, order.Status)
}

func TestRepeatedCreationDoesNotRestoreADeletedDraft(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	request := s.BuildOrder(body{"shouldSubmit": false})
	draft := apitest.Decode[api.Order](withKey(s.Rep).Post("/orders", request), 201)
	s.Rep.Delete(getPath(draft)).RequireStatus(204)

	withKey(s.Rep).Post("/orders", request).RequireStatus(204)

	assert.Empty(t, apitest.ListIDs(s.Rep, "/orders"))
}

func TestRepeatedDeletionSucceeds(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	draft := s.CreateOrder(s.Rep, "draft")
	withKey(s.Rep).Delete(getPath(draft)).RequireStatus(204)

	withKey(s.Rep).Delete(getPath(draft)).RequireStatus(204)
}

func TestRepeatDoesNotRevealAnOrderThatIsNoLongerVisible(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	withKey(s.Rep).Post("/orders", s.BuildOrder()).RequireStatus(201)
	require.NoError(t, s.DB.Exec("UPDATE users SET role = 'factory' WHERE id = ?", s.Rep.ID).Error)

	withKey(s.Rep).Post("/orders", s.BuildOrder()).RequireStatus(204)
}

func TestKeyWithAnotherBodyIsRefused(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	withKey(s.Rep).Post("/orders", s.BuildOrder()).RequireStatus(201)

	withKey(s.Rep).Post("/orders", s.BuildOrder(body{"note": "Urgent"})).RequireError(422, "idempotency_key_reused")
}

func TestRefusedRequestStoresNoKey(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	withKey(s.Rep).Post("/orders", s.BuildOrder(body{"lines": nil})).RequireStatus(422)

	withKey(s.Rep).Post("/orders", s.BuildOrder()).RequireStatus(201)
}

func TestKeysBelongToOneUser(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)

	withKey(s.Rep).Post("/orders", s.BuildOrder()).RequireStatus(201)
	withKey(s.OtherRep).Post("/orders", s.BuildOrder()).RequireStatus(201)

	assert.Len(t, apitest.ListIDs(s.Admin, "/orders"), 2)
}

func TestTakenIDIsAConflictWhateverTheContent(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	order := s.CreateOrder(s.Rep, "draft")

	s.OtherRep.Post("/orders", s.BuildOrder(body{"id": order.ID})).RequireError(409, "already_exists")
	s.OtherRep.Post("/orders", s.BuildOrder(body{"id": order.ID, "lines": nil})).RequireError(409, "already_exists")
}

func TestKeysAreKeptFor180Days(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	const day = 24 * time.Hour
	withKey(s.Rep).Post("/orders", s.BuildOrder()).RequireStatus(201)
	otherRequest := s.BuildOrder(body{"note": "Urgent"})

	require.NoError(t, workflow.DeleteExpiredKeys(s.DB, s.Clock.Now().Add(179*day)))
	withKey(s.Rep).Post("/orders", otherRequest).RequireStatus(422)

	require.NoError(t, workflow.DeleteExpiredKeys(s.DB, s.Clock.Now().Add(181*day)))
	withKey(s.Rep).Post("/orders", otherRequest).RequireStatus(201)
}
