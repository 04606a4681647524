package seed

import (
	"time"

	"github.com/google/uuid"

	"tillbook/server/api"
	"tillbook/server/internal/auth"
	"tillbook/server/internal/workflow"
)

func planCreation[Input, Output any](s *seeder, service *workflow.Service[Input, Output], at time.Time, creator auth.Principal, input Input) {
	s.schedule(at, func() error {
		_, err := service.Create(s.ctx, workflow.Caller{Principal: creator}, input)
		return err
	})
}

func planTransition[Input, Output any](
	s *seeder, service *workflow.Service[Input, Output], at time.Time, actor auth.Principal, id uuid.UUID, request api.TransitionRequest,
) {
	s.schedule(at, func() error {
		_, err := service.Transition(s.ctx, workflow.Caller{Principal: actor}, id, request)
		return err
	})
}

// planDecision has the admin decide a record soon after submittedAt, and returns when. Only a rejection keeps reason.
func planDecision[Input, Output any](
	s *seeder, service *workflow.Service[Input, Output], submittedAt time.Time, id uuid.UUID, status, reason string,
) time.Time {
	decidedAt := submittedAt.Add(time.Duration(20+s.random.IntN(140)) * time.Minute)
	planTransition(s, service, decidedAt, s.admin, id, api.TransitionRequest{To: status, Reason: &reason})
	return decidedAt
}
