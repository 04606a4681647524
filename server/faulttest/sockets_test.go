package faulttest

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tillbook/server/internal/apitest"
)

// requireDelivery publishes eventCount changes, and requires that socket receives each one, in order.
func requireDelivery(t *testing.T, s *apitest.Supplier, socket *apitest.Socket, eventCount int) {
	// A batch fits the queue of a connection, which would otherwise replace it with a resync.
	const batchSize = 100
	for range eventCount / batchSize {
		ids := make([]uuid.UUID, batchSize)
		for index := range ids {
			ids[index] = uuid.New()
			s.App.Services.Products.OnChanged(ids[index])
		}
		require.Equal(t, ids[:batchSize-1], socket.ListChangesUntil(ids[batchSize-1]))
	}
}

func TestClientThatStopsReadingIsClosedAndOthersMissNothing(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	host := startInstance(t, s.Variables)
	waitUntilSubscribed(t, s.Server, 2)
	stalledSocket, readingSocket := s.Rep.WithURL(host.URL).OpenSocket(), s.Admin.WithURL(host.URL).OpenSocket()
	// A late pong to the closed socket would reset it before it is read to its end.
	stalledSocket.Conn.SetPingHandler(func(string) error { return nil })

	// These are 5 MB, more than the kernel buffers for one connection by default.
	requireDelivery(t, s, readingSocket, 60_000)
	apitest.WaitUntil(t, "the write to the stalled client times out", func() bool {
		requireDelivery(t, s, readingSocket, 100)
		return strings.Contains(host.log.String(), "WebSocket failed")
	})

	requireDelivery(t, s, readingSocket, 100)
	closeCode, _ := stalledSocket.WaitForClose()
	assert.Equal(t, websocket.CloseAbnormalClosure, closeCode)
}
