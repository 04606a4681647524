package httpapi

import (
	"context"
	"net/http"

	"github.com/gorilla/websocket"
	"github.com/labstack/echo/v4"

	"tillbook/server/internal/apperror"
)

var upgrader = websocket.Upgrader{
	// The token travels in the first message, never in a cookie, so another site has no session to borrow.
	CheckOrigin: func(*http.Request) bool { return true },
	// writeError answers a failed upgrade.
	Error: func(http.ResponseWriter, *http.Request, int, error) {},
}

func (h *handlers) openWebSocket(c echo.Context) error {
	socket, err := upgrader.Upgrade(c.Response(), c.Request(), nil)
	if err != nil {
		return apperror.BadRequest("Upgrade", "the request must be a WebSocket handshake")
	}
	c.Response().Status, c.Response().Committed = http.StatusSwitchingProtocols, true
	// The connection outlives the request's timeout.
	h.Sockets.Serve(context.WithoutCancel(c.Request().Context()), socket)
	return nil
}
