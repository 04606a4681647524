package notifications_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tillbook/server/api"
	"tillbook/server/internal/apitest"
	"tillbook/server/internal/jobs"
	"tillbook/server/internal/mail"
)

// mailDigests runs the job synchronously, so that a test can assert that no mail was sent.
func mailDigests(t *testing.T, s *apitest.Supplier) {
	t.Helper()
	sender, err := mail.NewSender(s.Config.SMTP)
	require.NoError(t, err)
	require.NoError(t, s.App.Services.Notifications.MailDigests(t.Context(), sender))
}

func TestDigestJobMailsUnreadNotificationsTogether(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	s.CreateOrder(s.Rep, api.OrderStatusApproved)
	s.CreateOrder(s.Rep, api.OrderStatusRejected)
	s.Clock.Advance(30 * time.Minute)

	s.App.Jobs.Trigger(jobs.MailDigests)

	text := s.WaitForMails(s.Rep.Email, 1)[0].Text
	assert.Contains(t, text, "10 Mar, 12:00: "+s.Superadmin.Name+" approved order ORD-2026-00001 (Green Valley Agro)")
	assert.Contains(t, text, `rejected order ORD-2026-00002 (Green Valley Agro): "`+apitest.RejectionReason+`"`)
}

func TestDigestWaits30Minutes(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	s.CreateOrder(s.Rep, api.OrderStatusApproved)
	s.Clock.Advance(29 * time.Minute)

	mailDigests(t, s)

	assert.Empty(t, s.ListMails(s.Rep.Email))
}

func TestDigestSkipsReadNotifications(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	s.CreateOrder(s.Rep, api.OrderStatusApproved)
	markRead(s.Rep, apitest.Body{})
	s.Clock.Advance(time.Hour)

	mailDigests(t, s)

	assert.Empty(t, s.ListMails(s.Rep.Email))
}

func TestDigestCanBeTurnedOff(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	s.Rep.Patch("/me", apitest.Body{"isDigestEnabled": false}).RequireStatus(http.StatusOK)
	s.CreateOrder(s.Rep, api.OrderStatusApproved)
	s.Clock.Advance(time.Hour)

	mailDigests(t, s)

	assert.Empty(t, s.ListMails(s.Rep.Email))
}

func TestNotificationIsMailedOnce(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	s.CreateOrder(s.Rep, api.OrderStatusApproved)

	for range 2 {
		s.Clock.Advance(time.Hour)
		mailDigests(t, s)
	}

	assert.Len(t, s.WaitForMails(s.Rep.Email, 1), 1)
}

func TestDigestsAreAtLeast30MinutesApart(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	for range 2 {
		s.CreateOrder(s.Rep, api.OrderStatusApproved)
		s.Clock.Advance(20 * time.Minute)
	}
	mailDigests(t, s)

	s.Clock.Advance(29 * time.Minute)
	mailDigests(t, s)
	assert.Len(t, s.WaitForMails(s.Rep.Email, 1), 1)

	s.Clock.Advance(time.Minute)
	mailDigests(t, s)
	assert.Contains(t, s.WaitForMails(s.Rep.Email, 2)[1].Text, "ORD-2026-00002")
}

func TestLongDigestListsTheNewest30(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	for range 31 {
		s.CreateOrder(s.Rep, api.OrderStatusSubmitted)
	}
	s.Clock.Advance(time.Hour)

	mailDigests(t, s)

	text := s.WaitForMails(s.Admin.Email, 1)[0].Text
	assert.Equal(t, 30, strings.Count(text, "submitted order"))
	assert.Contains(t, text, "Earlier updates are in the app.")
}
