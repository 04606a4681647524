package realtime

import (
	"context"
	"encoding/json"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

const (
	maxBatchSize       = 256
	publishRetryPeriod = time.Second
	// minBatchInterval lets a busy instance send many events in one message.
	minBatchInterval = 10 * time.Millisecond
)

// batch is one Redis message.
type batch struct {
	InstanceID uuid.UUID
	Events     []event
}

// relay exchanges events with the other instances over one Redis channel.
type relay struct {
	redis      *redis.Client
	channel    string
	instanceID uuid.UUID
	outgoing   *queue
	incoming   *queue
	logger     *slog.Logger
}

func newRelay(redisClient *redis.Client, channel string, incoming *queue, logger *slog.Logger) *relay {
	return &relay{
		redis:      redisClient,
		channel:    channel,
		instanceID: uuid.New(),
		outgoing:   newQueue(hubQueueSize),
		incoming:   incoming,
		logger:     logger,
	}
}

func (r *relay) sendEvents(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case received := <-r.outgoing.events:
			events := []event{*r.outgoing.resolveOverflow(received)}
			for range min(len(r.outgoing.events), maxBatchSize) {
				events = append(events, *<-r.outgoing.events)
			}
			if err := r.sendBatch(ctx, events); err != nil && ctx.Err() == nil {
				r.logger.Warn("live events don't reach other instances until Redis is back", "error", err)
				r.sendResync(ctx)
			}
			time.Sleep(minBatchInterval)
		}
	}
}

// sendResync retries until the other instances have been told that they missed events.
func (r *relay) sendResync(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case <-time.After(publishRetryPeriod):
			r.outgoing.discardEvents()
			if r.sendBatch(ctx, []event{{IsResync: true}}) == nil {
				return
			}
		}
	}
}

func (r *relay) sendBatch(ctx context.Context, events []event) error {
	payload, err := json.Marshal(batch{InstanceID: r.instanceID, Events: events})
	if err != nil {
		return err
	}
	return r.redis.Publish(ctx, r.channel, payload).Err()
}

func (r *relay) receiveEvents(ctx context.Context) {
	subscription := r.redis.Subscribe(ctx, r.channel)
	defer subscription.Close()
	// The client reconnects and subscribes again by itself.
	messages := subscription.ChannelWithSubscriptions()
	for {
		select {
		case <-ctx.Done():
			return
		case message := <-messages:
			switch message := message.(type) {
			case *redis.Subscription:
				// Redis keeps nothing that was published before this subscription.
				r.incoming.push(&event{IsResync: true})
			case *redis.Message:
				r.receiveBatch(message.Payload)
			}
		}
	}
}

func (r *relay) receiveBatch(payload string) {
	var received batch
	if err := json.Unmarshal([]byte(payload), &received); err != nil {
		r.logger.Error("unreadable live event", "error", err)
		r.incoming.push(&event{IsResync: true})
		return
	}
	if received.InstanceID == r.instanceID {
		return
	}
	for _, e := range received.Events {
		r.incoming.push(&e)
	}
}
