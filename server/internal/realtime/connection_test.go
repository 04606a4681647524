package realtime_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tillbook/server/api"
	"tillbook/server/internal/apitest"
)

const closeAccessChanged = 4401

func TestInvalidFirstMessageClosesTheSocket(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).NewAnonymousClient()
	expectedCodesByMessage := map[string]int{
		`{"token":"abc"}`:         closeAccessChanged,
		`{"token":1}`:             closeAccessChanged,
		`not JSON`:                closeAccessChanged,
		strings.Repeat("x", 3000): websocket.CloseMessageTooBig,
	}
	for message, expectedCode := range expectedCodesByMessage {
		socket := client.DialSocket()
		require.NoError(t, socket.Conn.WriteMessage(websocket.TextMessage, []byte(message)))

		closeCode, events := socket.WaitForClose()

		assert.Equal(t, expectedCode, closeCode)
		assert.Empty(t, events)
	}
}

func TestSocketThatNeverAuthenticatesReceivesNothingAndIsClosed(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	socket := server.NewAnonymousClient().DialSocket()

	server.CreateProduct("Urea", "1")

	_, events := socket.WaitForClose()
	assert.Empty(t, events)
}

func TestChangeOfAccessClosesTheSocketBeforeTheNextEvent(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	changes := []apitest.Body{{"active": false}, {"role": "rep"}, {"canOrder": true}, {"canCollect": true}, {"dealerId": s.OtherDealer.ID}}
	for _, change := range changes {
		user := s.CreateDealerUser(s.Dealer.ID, apitest.DealerFlags{})
		socket := user.OpenSocket()

		s.Superadmin.Patch("/users/"+user.ID.String(), change).RequireStatus(http.StatusOK)
		order := s.CreateOrder(s.Rep, api.OrderStatusSubmitted)

		closeCode, events := socket.WaitForClose()
		assert.Equal(t, closeAccessChanged, closeCode, change)
		for _, event := range events {
			assert.NotEqual(t, &order.ID, event.ID, change)
		}
	}
}

func TestRenamingAUserKeepsTheirSocketOpen(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	rep := server.CreateUser(api.RoleRep)
	socket := rep.OpenSocket()

	server.Superadmin.Patch("/users/"+rep.ID.String(), apitest.Body{"name": "Ravi"}).RequireStatus(http.StatusOK)

	assert.Empty(t, socket.ListChangesUntil(server.CreateProduct("Urea", "1").ID))
}

func TestPasswordChangeClosesOnlyTheSocketsOfOtherSessions(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	user := server.Superadmin
	session := apitest.Decode[api.Session](user.Post("/auth/login", apitest.Body{"email": user.Email, "password": apitest.Password}), http.StatusOK)
	ownSocket, otherSocket := user.OpenSocket(), user.WithToken(session.Token).OpenSocket()

	user.Put("/me/password", apitest.Body{"currentPassword": apitest.Password, "newPassword": "a new password"}).RequireStatus(http.StatusNoContent)

	closeCode, _ := otherSocket.WaitForClose()
	assert.Equal(t, closeAccessChanged, closeCode)
	assert.Empty(t, ownSocket.ListChangesUntil(server.CreateProduct("Urea", "1").ID))
}
