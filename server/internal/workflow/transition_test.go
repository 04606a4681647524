package workflow_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"tillbook/server/api"
	"tillbook/server/internal/apitest"
)

type body = apitest.Body

func getPath(order api.Order) string {
	return "/orders/" + order.ID.String()
}

func TestEachTransitionAddsAStatusEvent(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)

	order := s.CreateOrder(s.Rep, "delivered")

	var actual []string
	for _, event := range order.StatusEvents {
		actual = append(actual, event.From+" "+event.To)
	}
	assert.Equal(t, []string{
		"draft submitted", "submitted approved", "approved in_production", "in_production ready", "ready dispatched", "dispatched delivered",
	}, actual)
}

func TestApprovalRecordsWhoAndWhen(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)

	order := s.CreateOrder(s.Rep, "ready")

	assert.Equal(t, s.Superadmin.ID, *order.ApprovedBy)
	assert.Equal(t, order.StatusEvents[1].At, *order.ApprovedAt)
}

func TestRejectionReasonOutsideItsLengthIsRefused(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	order := s.CreateOrder(s.Rep, "submitted")

	for _, reason := range []any{nil, "", "      ", "  four  ", "गलती", strings.Repeat("x", 301)} {
		apitest.MoveRecord(s.Admin, "/orders", order.ID, "rejected", body{"reason": reason}).RequireFieldError(422, "reason")
	}
}

func TestRejectionReasonIsTrimmedAndCountedInCharacters(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)

	for _, reason := range []string{"Price", strings.Repeat("ग", 300)} {
		order := s.CreateOrder(s.Rep, "submitted")

		apitest.MoveRecord(s.Admin, "/orders", order.ID, "rejected", body{"reason": " " + reason + "\n"}).RequireStatus(200)

		rejected := apitest.Decode[api.Order](s.Rep.Get(getPath(order)), 200)
		assert.Equal(t, reason, *rejected.RejectionReason)
		assert.Equal(t, reason, rejected.StatusEvents[1].Note)
	}
}

func TestResubmissionClearsTheRejectionReason(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	rejected := s.CreateOrder(s.Rep, "rejected")

	order := apitest.Decode[api.Order](s.Rep.Put(getPath(rejected), s.BuildOrder()), 200)

	assert.Equal(t, api.OrderStatusSubmitted, order.Status)
	assert.Nil(t, order.RejectionReason)
}

func TestApprovalOfAnEarlierVersionIsStale(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	loaded := s.CreateOrder(s.Rep, "submitted")
	apitest.MoveRecord(s.Superadmin, "/orders", loaded.ID, "rejected").RequireStatus(200)
	resubmitted := apitest.Decode[api.Order](s.Rep.Put(getPath(loaded), s.BuildOrder()), 200)

	apitest.MoveRecord(s.Admin, "/orders", loaded.ID, "approved", body{"version": loaded.Version}).RequireError(409, "stale_record")
	apitest.MoveRecord(s.Admin, "/orders", loaded.ID, "approved", body{"version": resubmitted.Version}).RequireStatus(200)
}

func TestChecksRunFromVisibilityToBusinessRules(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	order := s.CreateOrder(s.Rep, "submitted")
	staleAndInvalid := body{"version": 9, "reason": ""}

	apitest.MoveRecord(s.OtherRep, "/orders", order.ID, "rejected", staleAndInvalid).RequireStatus(404)
	apitest.MoveRecord(s.Rep, "/orders", order.ID, "rejected", staleAndInvalid).RequireStatus(403)
	apitest.MoveRecord(s.Admin, "/orders", order.ID, "rejected", staleAndInvalid).RequireStatus(409)
	apitest.MoveRecord(s.Admin, "/orders", order.ID, "rejected", body{"reason": ""}).RequireStatus(422)
}

func TestUnreachableStatusIsRefused(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	order := s.CreateOrder(s.Rep, "submitted")

	for _, status := range []string{"draft", "confirmed", ""} {
		apitest.MoveRecord(s.Admin, "/orders", order.ID, status).RequireFieldError(422, "to")
	}
}

func TestOneOfFiftyConcurrentDecisionsWins(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	order := s.CreateOrder(s.Rep, "submitted")

	countsByStatus := apitest.CountConcurrentStatuses(50, func(index int) *apitest.Response {
		if index%2 == 0 {
			return apitest.MoveRecord(s.Admin, "/orders", order.ID, "approved")
		}
		return apitest.MoveRecord(s.Superadmin, "/orders", order.ID, "rejected")
	})

	assert.Equal(t, map[int]int{200: 1, 409: 49}, countsByStatus)
	assert.Len(t, apitest.Decode[api.Order](s.Rep.Get(getPath(order)), 200).StatusEvents, 2)
}
