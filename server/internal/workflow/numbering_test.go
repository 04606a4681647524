package workflow_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tillbook/server/api"
	"tillbook/server/internal/apitest"
)

func TestRefusalsAndDraftsTakeNoNumber(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)

	first := s.CreateOrder(s.Rep, "submitted")
	s.Rep.Post("/orders", s.BuildOrder(body{"lines": nil})).RequireStatus(422)
	s.CreateOrder(s.Rep, "draft")
	second := s.CreateOrder(s.Rep, "submitted")

	assert.Equal(t, "ORD-2026-00001", *first.Number)
	assert.Equal(t, "ORD-2026-00002", *second.Number)
}

func TestNumbersRestartWithTheCompanyYear(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	s.CreateOrder(s.Rep, "submitted")
	draft := s.CreateOrder(s.Rep, "draft")
	s.Clock.Set(time.Date(2026, 12, 31, 18, 40, 0, 0, time.UTC))

	order := apitest.Decode[api.Order](apitest.MoveRecord(s.Rep, "/orders", draft.ID, "submitted"), 200)

	assert.Equal(t, "ORD-2027-00001", *order.Number)
}

func TestNumberSurvivesResubmission(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	rejected := s.CreateOrder(s.Rep, "rejected")

	resubmitted := apitest.Decode[api.Order](s.Rep.Put(getPath(rejected), s.BuildOrder()), 200)

	assert.Equal(t, "ORD-2026-00001", *resubmitted.Number)
	assert.Equal(t, "ORD-2026-00002", *s.CreateOrder(s.Rep, "submitted").Number)
}

func TestNumberWidensPast99999(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	require.NoError(t, s.DB.Exec("INSERT INTO record_counters VALUES ('ORD', 2026, 99999)").Error)

	assert.Equal(t, "ORD-2026-100000", *s.CreateOrder(s.Rep, "submitted").Number)
}

func TestConcurrentSubmissionsLeaveNoGap(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)

	apitest.CountConcurrentStatuses(30, func(int) *apitest.Response { return s.Rep.Post("/orders", s.BuildOrder()) })

	var expected, actual []string
	for index := range 30 {
		expected = append(expected, fmt.Sprintf("ORD-2026-%05d", index+1))
	}
	for _, order := range apitest.Decode[api.OrderPage](s.Rep.Get("/orders"), 200).Items {
		actual = append(actual, *order.Number)
	}
	assert.ElementsMatch(t, expected, actual)
}
