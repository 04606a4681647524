package realtime

import (
	"sync/atomic"
)

// queue is a bounded event queue that drops what doesn't fit, and remembers that it did. It has one reader.
type queue struct {
	events        chan *event
	hasOverflowed atomic.Bool
}

func newQueue(size int) *queue {
	return &queue{events: make(chan *event, size)}
}

func (q *queue) push(e *event) {
	select {
	case q.events <- e:
	default:
		q.hasOverflowed.Store(true)
	}
}

// resolveOverflow returns received, or, if events were dropped, one resync in place of it and all queued events.
func (q *queue) resolveOverflow(received *event) *event {
	if !q.hasOverflowed.Swap(false) {
		return received
	}
	q.discardEvents()
	return &event{IsResync: true}
}

func (q *queue) discardEvents() {
	for range len(q.events) {
		<-q.events
	}
}
