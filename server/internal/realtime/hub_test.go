package realtime

import (
	"log/slog"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tillbook/server/api"
	"tillbook/server/internal/auth"
)

func newIdleHub() *Hub {
	return NewHub(nil, "", nil, slog.New(slog.DiscardHandler))
}

func TestSubscriberThatDoesNotReadDelaysNoOther(t *testing.T) {
	hub, admin := newIdleHub(), auth.Principal{Role: api.RoleAdmin}
	hub.subscribe(admin)
	readingSubscriber := hub.subscribe(admin)

	for range 3 * subscriberQueueSize {
		expected := &event{ProductID: new(uuid.New())}
		hub.dispatch(expected)

		assert.Same(t, expected, readingSubscriber.resolveOverflow(<-readingSubscriber.events))
	}
}

func TestSubscriberThatFellBehindGetsOneResync(t *testing.T) {
	hub := newIdleHub()
	subscriber := hub.subscribe(auth.Principal{Role: api.RoleAdmin})

	for range subscriberQueueSize + 1 {
		hub.dispatch(&event{ProductID: new(uuid.New())})
	}

	assert.Equal(t, &event{IsResync: true}, subscriber.resolveOverflow(<-subscriber.events))
	assert.Empty(t, subscriber.events)
}

func TestPublishingDoesNotBlockWhenNothingIsConsumed(t *testing.T) {
	hub := newIdleHub()

	for range hubQueueSize + 1 {
		hub.PublishProductChange(uuid.New())
	}

	assert.True(t, hub.relay.outgoing.resolveOverflow(<-hub.relay.outgoing.events).IsResync)
}
