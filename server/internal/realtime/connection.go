package realtime

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"tillbook/server/api"
	"tillbook/server/internal/auth"
	"tillbook/server/internal/notifications"
	"tillbook/server/internal/workflow"
)

// connection is one authenticated client. Its writes and queries run on its own goroutine,
// so that a slow client delays no other.
type connection struct {
	*Server
	socket      *websocket.Conn
	credentials api.SocketAuthentication
	principal   auth.Principal
}

func (c *connection) sendEvents(ctx context.Context, subscriber *queue) error {
	disconnected := make(chan struct{})
	go func() {
		defer close(disconnected)
		c.readUntilDisconnected()
	}()
	pingTicker := time.NewTicker(pingInterval)
	defer pingTicker.Stop()

	for {
		var err error
		select {
		case <-disconnected:
			return nil
		case <-c.hub.stopped:
			return nil
		case <-pingTicker.C:
			err = c.sendHeartbeat(ctx)
		case received := <-subscriber.events:
			err = c.handleEvent(ctx, subscriber.resolveOverflow(received))
		}
		if err != nil {
			return err
		}
	}
}

// readUntilDisconnected discards messages. Reading is what processes pongs and the close frame.
func (c *connection) readUntilDisconnected() {
	extendDeadline := func(string) error { return c.socket.SetReadDeadline(time.Now().Add(pongTimeout)) }
	c.socket.SetPongHandler(extendDeadline)
	err := extendDeadline("")
	for err == nil {
		_, _, err = c.socket.NextReader()
	}
}

// sendHeartbeat also checks access, which covers an expired session and a revocation that Redis didn't relay.
func (c *connection) sendHeartbeat(ctx context.Context) error {
	if err := c.checkAccess(ctx); err != nil {
		return err
	}
	// The pong tells the server that the client is alive. A phone's WebSocket hides pings, so the event tells the client.
	if err := c.send(api.SocketEvent{Type: api.SocketEventTypeHeartbeat}); err != nil {
		return err
	}
	return c.socket.WriteControl(websocket.PingMessage, nil, time.Now().Add(ioTimeout))
}

func (c *connection) handleEvent(ctx context.Context, e *event) error {
	switch {
	case e.Record != nil:
		if err := c.sendChange(api.SocketEventEntityType(e.Record.EntityType), e.Record.RecordID); err != nil {
			return err
		}
		return c.sendNotification(ctx, *e.Record)
	case e.Vehicle != nil:
		return c.sendChange(api.SocketEventEntityTypeVehicle, e.Vehicle.VehicleID)
	case e.DealerID != nil:
		return c.sendChange(api.SocketEventEntityTypeDealer, *e.DealerID)
	case e.ProductID != nil:
		return c.sendChange(api.SocketEventEntityTypeProduct, *e.ProductID)
	case e.AccessUserID != nil:
		return c.checkAccess(ctx)
	default:
		// The missed events may include a revocation.
		if err := c.checkAccess(ctx); err != nil {
			return err
		}
		return c.send(api.SocketEvent{Type: api.SocketEventTypeResync})
	}
}

func (c *connection) sendChange(entityType api.SocketEventEntityType, id uuid.UUID) error {
	return c.send(api.SocketEvent{Type: api.SocketEventTypeChange, EntityType: &entityType, ID: &id})
}

func (c *connection) sendNotification(ctx context.Context, change workflow.Change) error {
	if !notifications.IsRecipient(c.principal, change) {
		return nil
	}
	ctx, cancel := context.WithTimeout(ctx, ioTimeout)
	defer cancel()
	notification, err := c.notifications.FindForChange(ctx, c.principal, change)
	if err != nil || notification == nil {
		return err
	}
	shouldShowBanner, err := c.notifications.HasPushToken(ctx, c.principal, c.credentials.PushToken)
	if err != nil {
		return err
	}
	return c.send(api.SocketEvent{Type: api.SocketEventTypeNotification, Notification: notification, ShouldShowBanner: &shouldShowBanner})
}

func (c *connection) send(message api.SocketEvent) error {
	if err := c.socket.SetWriteDeadline(time.Now().Add(ioTimeout)); err != nil {
		return err
	}
	return c.socket.WriteJSON(message)
}

func (c *connection) authenticate(ctx context.Context) (auth.Principal, error) {
	ctx, cancel := context.WithTimeout(ctx, ioTimeout)
	defer cancel()
	return c.auth.Authenticate(ctx, c.credentials.Token)
}

// checkAccess fails unless the session is valid and has the permissions that it connected with.
func (c *connection) checkAccess(ctx context.Context) error {
	current, err := c.authenticate(ctx)
	if err == nil && !current.HasSameAccess(c.principal) {
		return errAccessChanged
	}
	return err
}
