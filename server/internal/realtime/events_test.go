package realtime_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tillbook/server/api"
	"tillbook/server/internal/apitest"
)

// listRecipients runs change, and returns the names of the users whose socket receives the ID that it returns.
func listRecipients(s *apitest.Supplier, change func() uuid.UUID) []string {
	users := map[string]*apitest.Client{
		"admin": s.Admin, "factory": s.Factory, "rep": s.Rep, "other rep": s.OtherRep,
		"dealer": s.DealerUser, "other dealer": s.OtherDealerUser,
	}
	sockets := map[string]*apitest.Socket{}
	for name, user := range users {
		sockets[name] = user.OpenSocket()
	}
	changedID := change()

	var names []string
	for name, user := range users {
		logOut(user)
		_, events := sockets[name].WaitForClose()
		if slices.ContainsFunc(events, func(event api.SocketEvent) bool { return event.ID != nil && *event.ID == changedID }) {
			names = append(names, name)
		}
	}
	return names
}

func logOut(user *apitest.Client) {
	user.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)
}

func TestOnlyUsersWhoSeeAChangeReceiveItsEvent(t *testing.T) {
	t.Parallel()
	testCases := []struct {
		name     string
		change   func(s *apitest.Supplier) uuid.UUID
		expected []string
	}{
		{"draft order", func(s *apitest.Supplier) uuid.UUID {
			return s.CreateOrder(s.Rep, api.OrderStatusDraft).ID
		}, []string{"admin", "rep"}},
		{"submitted order", func(s *apitest.Supplier) uuid.UUID {
			return s.CreateOrder(s.DealerUser, api.OrderStatusSubmitted).ID
		}, []string{"admin", "rep", "dealer"}},
		{"approved order", func(s *apitest.Supplier) uuid.UUID {
			return s.CreateOrder(s.Rep, api.OrderStatusApproved).ID
		}, []string{"admin", "rep", "dealer", "factory"}},
		{"collection", func(s *apitest.Supplier) uuid.UUID {
			return s.CreateCollection(s.Rep, api.CollectionStatusPending).ID
		}, []string{"admin", "rep", "dealer"}},
		{"expense", func(s *apitest.Supplier) uuid.UUID {
			return s.CreateExpense(s.Rep, api.ExpenseStatusSubmitted).ID
		}, []string{"admin", "rep"}},
		{"dealer", func(s *apitest.Supplier) uuid.UUID {
			s.Superadmin.Patch("/dealers/"+s.Dealer.ID.String(), apitest.Body{"phone": "1"}).RequireStatus(http.StatusOK)
			return s.Dealer.ID
		}, []string{"admin", "rep", "other rep", "dealer"}},
		{"product", func(s *apitest.Supplier) uuid.UUID {
			return s.CreateProduct("Urea", "1").ID
		}, []string{"admin", "rep", "other rep", "dealer", "other dealer"}},
		{"reassigned vehicle", func(s *apitest.Supplier) uuid.UUID {
			id := s.CreateVehicle(s.Rep.ID, 0)
			s.Superadmin.Patch("/users/"+s.OtherRep.ID.String(), apitest.Body{"vehicleId": id}).RequireStatus(http.StatusOK)
			return id
		}, []string{"admin", "rep", "other rep"}},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			t.Parallel()
			s := apitest.StartSupplier(t)

			actual := listRecipients(s, func() uuid.UUID { return testCase.change(s) })

			assert.ElementsMatch(t, testCase.expected, actual)
		})
	}
}

func TestChangeEventCarriesOnlyTheTypeAndID(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	socket := s.Admin.OpenSocket()

	order := s.CreateOrder(s.Rep, api.OrderStatusSubmitted)

	expected := api.SocketEvent{Type: api.SocketEventTypeChange, EntityType: new(api.SocketEventEntityTypeOrder), ID: &order.ID}
	assert.Equal(t, expected, socket.WaitForEvent(api.SocketEventTypeChange))
}

func TestDeletingADraftIsAChange(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	socket := s.Admin.OpenSocket()
	draft := s.CreateOrder(s.Rep, api.OrderStatusDraft)
	socket.WaitForEvent(api.SocketEventTypeChange)

	s.Rep.Delete("/orders/" + draft.ID.String()).RequireStatus(http.StatusNoContent)

	assert.Equal(t, &draft.ID, socket.WaitForEvent(api.SocketEventTypeChange).ID)
}

func TestNotificationEventEqualsTheListedNotification(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	socket := s.Rep.OpenSocket()

	s.CreateOrder(s.Rep, api.OrderStatusRejected)

	actual := socket.WaitForEvent(api.SocketEventTypeNotification).Notification
	page := apitest.Decode[api.NotificationPage](s.Rep.Get("/notifications"), http.StatusOK)
	require.Len(t, page.Items, 1)
	assert.Equal(t, &page.Items[0], actual)
}

func setPushToken(user *apitest.Client, pushToken string) {
	user.Put("/me/push-token", apitest.Body{"pushToken": pushToken}).RequireStatus(http.StatusNoContent)
}

func isBannerShown(socket *apitest.Socket) bool {
	return *socket.WaitForEvent(api.SocketEventTypeNotification).ShouldShowBanner
}

func TestBannerGoesOnlyToTheConnectionWithThePushToken(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	phone, oldPhone := s.Admin.OpenSocketWithPushToken(new("phone")), s.Admin.OpenSocketWithPushToken(new("old phone"))
	tablet := s.Admin.OpenSocket()
	setPushToken(s.Admin, "phone")

	s.CreateOrder(s.Rep, api.OrderStatusSubmitted)

	assert.True(t, isBannerShown(phone))
	assert.False(t, isBannerShown(oldPhone))
	assert.False(t, isBannerShown(tablet))
}

func TestRegisteringAPushTokenTakesItFromAnotherUser(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	socket := s.Admin.OpenSocketWithPushToken(new("shared phone"))
	setPushToken(s.Admin, "shared phone")

	setPushToken(s.Rep, "shared phone")

	s.CreateOrder(s.Rep, api.OrderStatusSubmitted)
	assert.False(t, isBannerShown(socket))
}

func TestLogoutClearsThePushToken(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	setPushToken(server.Superadmin, "phone")

	logOut(server.Superadmin)

	assert.Zero(t, server.CountRows("users", "push_token IS NOT NULL"))
}
