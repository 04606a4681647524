package notifications_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tillbook/server/api"
	"tillbook/server/internal/apitest"
)

func listNotifications(user *apitest.Client) api.NotificationPage {
	return apitest.Decode[api.NotificationPage](user.Get("/notifications"), http.StatusOK)
}

func listStatuses(user *apitest.Client) []string {
	statuses := []string{}
	for _, notification := range listNotifications(user).Items {
		statuses = append(statuses, notification.Status)
	}
	return statuses
}

func markRead(user *apitest.Client, selection apitest.Body) {
	user.Post("/notifications/read", selection).RequireStatus(http.StatusNoContent)
}

func TestSubmissionNotifiesEveryAdminAndNobodyElse(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)

	s.CreateOrder(s.Rep, api.OrderStatusSubmitted)

	assert.Equal(t, []string{"submitted"}, listStatuses(s.Admin))
	assert.Equal(t, []string{"submitted"}, listStatuses(s.Superadmin))
	assert.Equal(t, 2, s.CountRows("notifications"))
}

func TestDecisionMarksItsSubmissionAsReadForEveryAdmin(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	s.CreateOrder(s.Rep, api.OrderStatusSubmitted)

	s.CreateOrder(s.Rep, api.OrderStatusApproved)
	s.CreateOrder(s.Rep, api.OrderStatusRejected)

	assert.Equal(t, 1, listNotifications(s.Admin).UnreadCount)
	assert.Equal(t, 1, listNotifications(s.Superadmin).UnreadCount)
}

func TestAdminIsNotNotifiedOfTheirOwnSubmission(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)

	s.CreateOrder(s.Admin, api.OrderStatusSubmitted)

	assert.Empty(t, listStatuses(s.Admin))
}

func TestCreatorIsNotifiedOfApprovalAndEachStage(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)

	s.CreateOrder(s.Rep, api.OrderStatusDelivered)

	assert.Equal(t, []string{"delivered", "dispatched", "ready", "in_production", "approved"}, listStatuses(s.Rep))
}

func TestRejectionNamesTheOrderTheAdminAndTheReason(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)

	order := s.CreateOrder(s.Rep, api.OrderStatusRejected)

	actual := listNotifications(s.Rep).Items[0]
	expected := api.Notification{
		ID: actual.ID, EntityType: api.EntityTypeOrder, EntityID: order.ID, Status: "rejected", Number: order.Number,
		Subject: "Green Valley Agro", ActorName: s.Superadmin.Name, Note: apitest.RejectionReason, CreatedAt: order.UpdatedAt,
	}
	assert.Equal(t, expected, actual)
}

func TestCollectionsAndExpensesNotifyToo(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)

	collection := s.CreateCollection(s.Rep, api.CollectionStatusConfirmed)
	s.CreateExpense(s.Rep, api.ExpenseStatusApproved, apitest.Body{"category": "food"})

	items := listNotifications(s.Rep).Items
	require.Len(t, items, 2)
	assert.Equal(t, "food", items[0].Subject)
	assert.Equal(t, &collection.Number, items[1].Number)
}

func TestDraftAndRefusedSubmissionNotifyNobody(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)

	s.CreateOrder(s.Rep, api.OrderStatusDraft)
	s.Rep.Post("/orders", s.BuildOrder(apitest.Body{"lines": []apitest.Body{}})).RequireStatus(http.StatusUnprocessableEntity)

	assert.Zero(t, s.CountRows("notifications"))
}

func TestReplayedSubmissionNotifiesOnce(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	rep, order := s.Rep.WithHeader("Idempotency-Key", "key"), s.BuildOrder(apitest.Body{"id": uuid.New()})

	rep.Post("/orders", order).RequireStatus(http.StatusCreated)
	rep.Post("/orders", order).RequireStatus(http.StatusCreated)

	assert.Len(t, listStatuses(s.Admin), 1)
}

func TestNotificationLeavesWhenItsRecordIsNoLongerVisible(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	s.CreateOrder(s.Rep, api.OrderStatusSubmitted)

	s.Superadmin.Patch("/users/"+s.Admin.ID.String(), apitest.Body{"role": "rep"}).RequireStatus(http.StatusOK)

	assert.Equal(t, api.NotificationPage{Items: []api.Notification{}}, listNotifications(s.Admin))
}

func TestRepWhoBecomesAFactoryManagerSeesNoRejectionReason(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	order := s.CreateOrder(s.Rep, api.OrderStatusRejected)
	apitest.MoveRecord(s.Rep, "/orders", order.ID, "submitted").RequireStatus(http.StatusOK)
	apitest.MoveRecord(s.Admin, "/orders", order.ID, "approved").RequireStatus(http.StatusOK)

	s.Superadmin.Patch("/users/"+s.Rep.ID.String(), apitest.Body{"role": "factory"}).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"approved"}, listStatuses(s.Rep))
}

func TestNotificationsArePaged(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	s.CreateOrder(s.Rep, api.OrderStatusReady)

	firstPage := apitest.Decode[api.NotificationPage](s.Rep.Get("/notifications?limit=2"), http.StatusOK)
	lastPage := apitest.Decode[api.NotificationPage](s.Rep.Get("/notifications?limit=2&cursor="+*firstPage.NextCursor), http.StatusOK)

	assert.Equal(t, listNotifications(s.Rep).Items, append(firstPage.Items, lastPage.Items...))
	assert.Nil(t, lastPage.NextCursor)
}

func TestMarkingSomeAsReadLowersTheUnreadCount(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	s.CreateOrder(s.Rep, api.OrderStatusReady)

	markRead(s.Rep, apitest.Body{"ids": []uuid.UUID{listNotifications(s.Rep).Items[0].ID}})

	page := listNotifications(s.Rep)
	assert.Equal(t, 2, page.UnreadCount)
	assert.True(t, page.Items[0].IsRead)
}

func TestAnEmptySelectionMarksNothing(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	s.CreateOrder(s.Rep, api.OrderStatusSubmitted)

	markRead(s.Admin, apitest.Body{"ids": []uuid.UUID{}})

	assert.Equal(t, 1, listNotifications(s.Admin).UnreadCount)
}

func TestUserMarksOnlyTheirOwnNotifications(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	s.CreateOrder(s.Rep, api.OrderStatusSubmitted)

	markRead(s.Admin, apitest.Body{})
	markRead(s.Admin, apitest.Body{"ids": []uuid.UUID{listNotifications(s.Superadmin).Items[0].ID}})

	assert.Zero(t, listNotifications(s.Admin).UnreadCount)
	assert.Equal(t, 1, listNotifications(s.Superadmin).UnreadCount)
}
