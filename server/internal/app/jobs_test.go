package app_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tillbook/server/api"
	"tillbook/server/internal/apitest"
	"tillbook/server/internal/jobs"
)

// createExpiringRows adds one session, code, sign-in failure and idempotency key, and two notifications.
func createExpiringRows(s *apitest.Supplier) {
	s.Rep.Post("/auth/login", apitest.Body{"email": s.Rep.Email, "password": apitest.Password}).RequireStatus(http.StatusOK)
	s.Rep.Post("/auth/login", apitest.Body{"email": s.Rep.Email, "password": "wrong password"}).RequireStatus(http.StatusUnauthorized)
	s.Admin.Post("/users", apitest.Body{"name": "Ravi", "email": apitest.CreateEmail(), "role": api.RoleRep}).RequireStatus(http.StatusCreated)
	s.Rep.WithHeader("Idempotency-Key", uuid.NewString()).Post("/orders", s.BuildOrder()).RequireStatus(http.StatusCreated)
}

func TestCleanupJobDeletesOnlyWhatHasExpired(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	fixtureSessionCount := s.CountRows("sessions")
	createExpiringRows(s)
	s.Clock.Advance(181 * 24 * time.Hour)
	createExpiringRows(s)

	s.App.Jobs.Trigger(jobs.DeleteExpired)

	expectedCountsByTable := map[string]int{
		"sessions": fixtureSessionCount + 1, "access_codes": 1, "login_failures": 1, "idempotency_keys": 1, "notifications": 2,
	}
	for table, expectedCount := range expectedCountsByTable {
		apitest.WaitUntil(t, table+" is cleaned up", func() bool { return s.CountRows(table) <= expectedCount })
		assert.Equal(t, expectedCount, s.CountRows(table), table)
	}
}
