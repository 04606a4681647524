package faulttest

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tillbook/server/api"
	"tillbook/server/internal/apitest"
	"tillbook/server/internal/jobs"
	"tillbook/server/internal/mail"
)

// runForEachOutage runs test once with a dependency that has crashed, and once with one that is frozen.
func runForEachOutage(t *testing.T, test func(t *testing.T, startOutage func(*apitest.Proxy))) {
	t.Parallel()
	for name, startOutage := range map[string]func(*apitest.Proxy){"crashed": (*apitest.Proxy).Cut, "frozen": (*apitest.Proxy).Hang} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			test(t, startOutage)
		})
	}
}

func inviteRep(admin *apitest.Client) api.User {
	body := apitest.Body{"name": "Ravi", "email": apitest.CreateEmail(), "role": "rep"}
	return apitest.Decode[api.User](admin.Post("/users", body), http.StatusCreated)
}

func TestDatabaseOutageIs503UntilItEnds(t *testing.T) {
	runForEachOutage(t, func(t *testing.T, startOutage func(*apitest.Proxy)) {
		server := apitest.StartServer(t)
		proxy, proxyVariables := startDatabaseProxy(t, server)
		admin := server.Superadmin.WithURL(startInstance(t, server.Variables, proxyVariables).URL)

		startOutage(proxy)

		admin.Get("/orders").RequireError(http.StatusServiceUnavailable, "unavailable")
		admin.Post("/auth/login", apitest.Body{"email": admin.Email, "password": apitest.Password}).RequireStatus(http.StatusServiceUnavailable)
		admin.Get("/readyz").RequireStatus(http.StatusServiceUnavailable)
		admin.Get("/healthz").RequireStatus(http.StatusNoContent)

		proxy.Restore()

		admin.Get("/readyz").RequireStatus(http.StatusNoContent)
		admin.Get("/orders").RequireStatus(http.StatusOK)
	})
}

func TestOpenDatabaseConnectionThatStopsAnsweringIs503(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	proxy, proxyVariables := startDatabaseProxy(t, server)
	admin := server.Superadmin.WithURL(startInstance(t, server.Variables, proxyVariables).URL)
	admin.Get("/orders").RequireStatus(http.StatusOK)

	proxy.Freeze()

	admin.Get("/orders").RequireError(http.StatusServiceUnavailable, "unavailable")
}

func TestCuttingDatabaseConnectionsDuringSubmitsLosesAndDoublesNothing(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	proxy, proxyVariables := startDatabaseProxy(t, s.Server)
	url := startInstance(t, s.Variables, proxyVariables).URL

	submitDuringFault(t, s, []string{url}, func(acknowledgedCount int) {
		if acknowledgedCount%10 == 0 {
			proxy.Cut()
			proxy.Restore()
		}
	})
}

func TestTerminatingDatabaseBackendsDuringSubmitsLosesAndDoublesNothing(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	url := startInstance(t, s.Variables, apitest.Variables{"PGAPPNAME": "terminated"}).URL

	submitDuringFault(t, s, []string{url}, func(acknowledgedCount int) {
		if acknowledgedCount%20 == 0 {
			assert.NoError(t, s.DB.Exec(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
				WHERE datname = current_database() AND application_name = 'terminated'`).Error)
		}
	})
}

func TestRedisOutageFailsNoRequestAndLosesNoNotification(t *testing.T) {
	runForEachOutage(t, func(t *testing.T, startOutage func(*apitest.Proxy)) {
		s := apitest.StartSupplier(t)
		proxy, proxyVariables := startRedisProxy(t, s.Server)
		startOutage(proxy)
		url := startInstance(t, s.Variables, proxyVariables).URL
		admin := s.Admin.WithURL(url)
		socket := admin.OpenSocket()

		order := s.CreateOrder(s.Rep.WithURL(url), api.OrderStatusSubmitted)
		inviteRep(admin)

		assert.Equal(t, order.ID, socket.WaitForEvent(api.SocketEventTypeNotification).Notification.EntityID)
		assert.Equal(t, 1, apitest.Decode[api.NotificationPage](admin.Get("/notifications"), http.StatusOK).UnreadCount)
	})
}

func TestClientsResyncAndReceiveEventsOfOtherInstancesAfterARedisOutage(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	proxy, proxyVariables := startRedisProxy(t, s.Server)
	connected, disconnected := startInstancePair(t, s, proxyVariables)
	proxy.Cut()
	connectedSocket, disconnectedSocket := s.Admin.WithURL(connected.URL).OpenSocket(), s.Admin.WithURL(disconnected.URL).OpenSocket()
	s.CreateOrder(s.Rep.WithURL(disconnected.URL), api.OrderStatusDraft)
	apitest.WaitUntil(t, "publishing fails", func() bool { return strings.Contains(disconnected.log.String(), "until Redis is back") })

	proxy.Restore()

	connectedSocket.WaitForEvent(api.SocketEventTypeResync)
	disconnectedSocket.WaitForEvent(api.SocketEventTypeResync)
	order := s.CreateOrder(s.Rep.WithURL(connected.URL), api.OrderStatusDraft)
	assert.Empty(t, disconnectedSocket.ListChangesUntil(order.ID))
}

func TestCodeIssuedDuringARedisOutageIsMailedAfterIt(t *testing.T) {
	t.Parallel()
	proxy, proxyVariables := startRedisProxy(t, apitest.StartEmptyServer(t))
	proxy.Cut()
	server := apitest.StartServer(t, proxyVariables)
	user := inviteRep(server.Superadmin)
	apitest.WaitUntil(t, "enqueueing fails", func() bool { return strings.Contains(server.GetLog(), "job left to its schedule") })

	proxy.Restore()

	// Trigger stands for the scheduled run.
	apitest.WaitUntil(t, "the code is mailed", func() bool {
		server.App.Jobs.Trigger(jobs.MailCodes)
		return len(server.ListMails(user.Email)) > 0
	})
	assert.Contains(t, server.ListMails(user.Email)[0].Text, *user.InviteCode)
}

func TestJobsRunAfterRedisIsEmptied(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	server.WaitForMails(inviteRep(server.Superadmin).Email, 1)
	redisClient := connectToRedis(t, server)
	keys := redisClient.Keys(t.Context(), "*"+server.App.Namespace+"*").Val()
	require.NotEmpty(t, keys)

	require.NoError(t, redisClient.Del(t.Context(), keys...).Err())

	user := inviteRep(server.Superadmin)
	assert.Contains(t, server.WaitForMails(user.Email, 1)[0].Text, *user.InviteCode)
}

func TestCodeIssuedDuringAnSMTPOutageIsMailedAfterIt(t *testing.T) {
	t.Parallel()
	mailHost := apitest.StartEmptyServer(t)
	proxy, proxyVariables := startSMTPProxy(t, mailHost)
	server := apitest.StartServer(t, proxyVariables)
	proxy.Cut()
	user := inviteRep(server.Superadmin)
	apitest.WaitUntil(t, "sending fails", func() bool { return strings.Contains(server.GetLog(), "job failed") })

	proxy.Restore()
	server.Clock.Advance(mail.RetryDelay)
	server.App.Jobs.Trigger(jobs.MailCodes)

	assert.Contains(t, mailHost.WaitForMails(user.Email, 1)[0].Text, *user.InviteCode)
}

func TestCodeCanBeRedeemedWhileItsMailHangs(t *testing.T) {
	t.Parallel()
	proxy, proxyVariables := startSMTPProxy(t, apitest.StartEmptyServer(t))
	server := apitest.StartServer(t, proxyVariables)
	proxy.Hang()
	defer proxy.Cut()
	user := inviteRep(server.Superadmin)
	apitest.WaitUntil(t, "the job claims the code", func() bool { return server.CountRows("access_codes", "mail_due_at > created_at") == 1 })

	response := server.NewAnonymousClient().Post("/auth/password", apitest.Body{"email": user.Email, "code": user.InviteCode, "password": apitest.Password})

	response.RequireStatus(http.StatusOK)
}

func TestS3OutageAffectsOnlyReceiptsUntilItEnds(t *testing.T) {
	runForEachOutage(t, func(t *testing.T, startOutage func(*apitest.Proxy)) {
		s := apitest.StartSupplier(t)
		proxy, proxyVariables := startS3Proxy(t, s.Server)
		rep := s.Rep.WithURL(startInstance(t, s.Variables, proxyVariables).URL)
		receipt := []byte(pngReceipt)

		startOutage(proxy)

		path := "/expenses/" + s.CreateExpense(rep, api.ExpenseStatusDraft).ID.String() + "/receipt"
		rep.Upload(path, "receipt.png", receipt).RequireError(http.StatusServiceUnavailable, "unavailable")
		rep.Get("/readyz").RequireStatus(http.StatusNoContent)

		proxy.Restore()

		rep.Upload(path, "receipt.png", receipt).RequireStatus(http.StatusOK)
		assert.Equal(t, receipt, rep.Get(path).Body)
	})
}
