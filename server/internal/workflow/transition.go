package workflow

import (
	"context"
	"fmt"
	"strings"
	"unicode/utf8"

	"github.com/google/uuid"

	"tillbook/server/api"
	"tillbook/server/internal/apperror"
	"tillbook/server/internal/optional"
)

const (
	minReasonLength = 5
	maxReasonLength = 300
)

// Transition changes the status of a record.
func (s *Service[Input, Output]) Transition(ctx context.Context, caller Caller, id uuid.UUID, request api.TransitionRequest) (*Output, error) {
	return s.execute(ctx, caller, operation{id, []any{"transition", id, request}, func(write *Write) error {
		record, err := s.Definition.lockRecord(write.Tx, write.Principal, id)
		if err != nil {
			return err
		}
		transition, err := s.Definition.resolveTransition(write.Principal, record, request)
		if err != nil {
			return err
		}
		note, err := parseNote(transition.Action, request)
		if err != nil {
			return err
		}

		write.beginChange(record)
		write.applyTransition(transition, note)
		write.saveRecord()
		if write.IsSubmitting() {
			return s.Store.PrepareSubmission(write)
		}
		return nil
	}})
}

// parseNote returns the note of the status event that action causes:
// the reason of a rejection, or the optional remark on a stage change.
func parseNote(action api.Action, request api.TransitionRequest) (string, error) {
	isRejection := action == api.ActionReject
	if !isRejection && action != api.ActionAdvance {
		return "", nil
	}
	reason := strings.TrimSpace(optional.GetValue(request.Reason))
	switch length := utf8.RuneCountInString(reason); {
	case isRejection && length == 0:
		return "", apperror.InvalidField("reason", apperror.FieldRequired, "reason is required for a rejection")
	case isRejection && length < minReasonLength:
		return "", apperror.InvalidField("reason", apperror.FieldTooShort, fmt.Sprintf("reason must have at least %d characters", minReasonLength))
	case length > maxReasonLength:
		return "", apperror.InvalidField("reason", apperror.FieldTooLong, fmt.Sprintf("reason must have at most %d characters", maxReasonLength))
	}
	return reason, nil
}
