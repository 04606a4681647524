package seed

import (
	"fmt"
	"slices"
	"time"
)

const day = 24 * time.Hour

type step struct {
	at  time.Time
	run func() error
}

// timeline runs steps in chronological order on a moved clock, so that numbers, dates and readings obey the rules.
type timeline struct {
	end         time.Time
	currentTime time.Time
	steps       []step
}

func (t *timeline) getCurrentTime() time.Time {
	return t.currentTime
}

// schedule drops a step that would be in the future, which leaves its record in the status before it.
func (t *timeline) schedule(at time.Time, run func() error) {
	if !at.After(t.end) {
		t.steps = append(t.steps, step{at, run})
	}
}

func (t *timeline) runSteps() error {
	slices.SortStableFunc(t.steps, func(first, second step) int { return first.at.Compare(second.at) })
	for _, step := range t.steps {
		t.currentTime = step.at
		if err := step.run(); err != nil {
			return fmt.Errorf("step at %s: %w", step.at, err)
		}
	}
	return nil
}
