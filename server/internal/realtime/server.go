package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"time"

	"github.com/gorilla/websocket"

	"tillbook/server/api"
	"tillbook/server/internal/apperror"
	"tillbook/server/internal/auth"
	"tillbook/server/internal/logging"
	"tillbook/server/internal/notifications"
)

const (
	// closeAccessChanged is the close code for a session that ended, or a role or permission that changed.
	closeAccessChanged = 4401

	maxMessageBytes       = 2 << 10
	authenticationTimeout = 5 * time.Second
	// ioTimeout bounds each write to a client and each query made for it.
	ioTimeout    = 10 * time.Second
	pingInterval = 30 * time.Second
	pongTimeout  = 2*pingInterval + ioTimeout
)

var errAccessChanged = apperror.Unauthenticated("unauthenticated", "the session is invalid or its permissions changed")

// Server serves WebSocket connections.
type Server struct {
	hub           *Hub
	auth          *auth.Service
	notifications *notifications.Service
}

// NewServer returns a Server that sends the events of hub.
func NewServer(hub *Hub, authService *auth.Service, notificationService *notifications.Service) *Server {
	return &Server{hub: hub, auth: authService, notifications: notificationService}
}

// Serve authenticates socket by its first message, sends it events until either side ends, and closes it.
func (s *Server) Serve(ctx context.Context, socket *websocket.Conn) {
	defer socket.Close()
	socket.SetReadLimit(maxMessageBytes)
	err := s.serveConnection(ctx, socket)

	closeCode := websocket.CloseGoingAway
	if refusal, ok := errors.AsType[*apperror.Error](err); ok && refusal.Kind == apperror.KindUnauthenticated {
		closeCode = closeAccessChanged
	} else if err != nil {
		closeCode = websocket.CloseTryAgainLater
		logging.GetLogger(ctx).Info("WebSocket failed", "error", err)
	}
	// The client may be gone already.
	_ = socket.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""), time.Now().Add(time.Second))
}

func (s *Server) serveConnection(ctx context.Context, socket *websocket.Conn) error {
	if err := socket.SetReadDeadline(time.Now().Add(authenticationTimeout)); err != nil {
		return err
	}
	_, message, err := socket.ReadMessage()
	if err != nil {
		return err
	}
	client := &connection{Server: s, socket: socket}
	if json.Unmarshal(message, &client.credentials) != nil {
		return errAccessChanged
	}
	if client.principal, err = client.authenticate(ctx); err != nil {
		return err
	}

	subscriber := s.hub.subscribe(client.principal)
	defer s.hub.unsubscribe(subscriber)
	// A revocation between authenticate and subscribe reached no queue.
	if err := client.checkAccess(ctx); err != nil {
		return err
	}
	if err := client.send(api.SocketEvent{Type: api.SocketEventTypeReady}); err != nil {
		return err
	}
	return client.sendEvents(ctx, subscriber)
}
