// Package realtime sends live events to WebSocket clients, on this instance directly and on the others
// through Redis. Publishing never blocks: where a queue is full or Redis is down, clients get a resync.
package realtime

import (
	"context"
	"log/slog"
	"sync"

	"github.com/redis/go-redis/v9"

	"tillbook/server/internal/auth"
	"tillbook/server/internal/workflow"
)

const (
	hubQueueSize        = 4096
	subscriberQueueSize = 128
)

// Hub routes events to the connections of this instance.
type Hub struct {
	definitions []*workflow.Definition
	incoming    *queue
	relay       *relay
	stopped     chan struct{}

	mutex       sync.Mutex
	subscribers map[*queue]auth.Principal
}

// NewHub returns a Hub for the record types in definitions, which reaches the other instances on channel.
func NewHub(redisClient *redis.Client, channel string, definitions []*workflow.Definition, logger *slog.Logger) *Hub {
	incoming := newQueue(hubQueueSize)
	return &Hub{
		definitions: definitions,
		incoming:    incoming,
		relay:       newRelay(redisClient, channel, incoming, logger),
		stopped:     make(chan struct{}),
		subscribers: map[*queue]auth.Principal{},
	}
}

// Run routes events until ctx is done, which also ends every connection.
func (h *Hub) Run(ctx context.Context) {
	var group sync.WaitGroup
	defer group.Wait()
	defer close(h.stopped)
	group.Go(func() { h.relay.sendEvents(ctx) })
	group.Go(func() { h.relay.receiveEvents(ctx) })
	for {
		select {
		case <-ctx.Done():
			return
		case received := <-h.incoming.events:
			h.dispatch(h.incoming.resolveOverflow(received))
		}
	}
}

func (h *Hub) publish(e *event) {
	h.incoming.push(e)
	h.relay.outgoing.push(e)
}

func (h *Hub) dispatch(e *event) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for subscriber, principal := range h.subscribers {
		if h.isVisible(principal, e) {
			subscriber.push(e)
		}
	}
}

// subscribe returns a queue that receives the events visible to principal, until unsubscribe.
func (h *Hub) subscribe(principal auth.Principal) *queue {
	subscriber := newQueue(subscriberQueueSize)
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.subscribers[subscriber] = principal
	return subscriber
}

func (h *Hub) unsubscribe(subscriber *queue) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	delete(h.subscribers, subscriber)
}
