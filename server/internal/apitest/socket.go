package apitest

import (
	"errors"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"tillbook/server/api"
)

// Socket is a client's WebSocket. It is closed when the test ends.
type Socket struct {
	Conn *websocket.Conn

	t testing.TB
}

// DialSocket connects to /ws without authenticating.
func (c *Client) DialSocket() *Socket {
	c.t.Helper()
	connection, response, err := websocket.DefaultDialer.DialContext(c.t.Context(), strings.Replace(c.baseURL, "http", "ws", 1)+"/ws", nil)
	require.NoError(c.t, err)
	require.NoError(c.t, response.Body.Close())
	c.t.Cleanup(func() { _ = connection.Close() })
	return &Socket{Conn: connection, t: c.t}
}

// OpenSocket returns an authenticated socket that has received "ready".
func (c *Client) OpenSocket() *Socket {
	c.t.Helper()
	return c.OpenSocketWithPushToken(nil)
}

// OpenSocketWithPushToken is OpenSocket for an installation that holds pushToken.
func (c *Client) OpenSocketWithPushToken(pushToken *string) *Socket {
	c.t.Helper()
	socket := c.DialSocket()
	require.NoError(c.t, socket.Conn.WriteJSON(api.SocketAuthentication{Token: c.Token, PushToken: pushToken}))
	socket.WaitForEvent(api.SocketEventTypeReady)
	return socket
}

// WaitForEvent returns the next event of eventType, and skips the events before it.
func (s *Socket) WaitForEvent(eventType api.SocketEventType) api.SocketEvent {
	s.t.Helper()
	for {
		event, err := s.readEvent()
		require.NoError(s.t, err, "waiting for a %s event", eventType)
		if event.Type == eventType {
			return event
		}
	}
}

// ListChangesUntil returns the IDs of the change events that precede the one for lastID.
// Events keep their order, so a test shows that one was not sent by waiting for a later one.
func (s *Socket) ListChangesUntil(lastID uuid.UUID) []uuid.UUID {
	s.t.Helper()
	var ids []uuid.UUID
	for {
		id := *s.WaitForEvent(api.SocketEventTypeChange).ID
		if id == lastID {
			return ids
		}
		ids = append(ids, id)
	}
}

// WaitForClose returns the server's close code, and the events other than resync and heartbeat that preceded it.
func (s *Socket) WaitForClose() (closeCode int, events []api.SocketEvent) {
	s.t.Helper()
	for {
		event, err := s.readEvent()
		if closeError, ok := errors.AsType[*websocket.CloseError](err); ok {
			return closeError.Code, events
		}
		require.NoError(s.t, err, "waiting for a close frame")
		if event.Type != api.SocketEventTypeResync && event.Type != api.SocketEventTypeHeartbeat {
			events = append(events, event)
		}
	}
}

func (s *Socket) readEvent() (api.SocketEvent, error) {
	var event api.SocketEvent
	if err := s.Conn.SetReadDeadline(time.Now().Add(waitTimeout)); err != nil {
		return event, err
	}
	err := s.Conn.ReadJSON(&event)
	return event, err
}
