package expenses_test

import (
	"errors"
	"net/http"
	"net/http/httptest"
	"net/http/httputil"
	"net/url"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tillbook/server/internal/apitest"
	"tillbook/server/internal/jobs"
)

// storeProxy forwards to the file store.
type storeProxy struct {
	isDown atomic.Bool
	// nextResponseHook runs once, after the store has handled the next request. Its error replaces the response with a 502.
	nextResponseHook atomic.Pointer[func() error]
}

func (p *storeProxy) interceptNextResponse(hook func() error) {
	p.nextResponseHook.Store(&hook)
}

func startSupplierWithStoreProxy(t *testing.T) (*apitest.Supplier, *storeProxy) {
	storeURL, err := url.Parse(apitest.StartServer(t).Config.S3.Endpoint)
	require.NoError(t, err)
	proxy, forwarder := &storeProxy{}, httputil.NewSingleHostReverseProxy(storeURL)
	forwarder.ModifyResponse = func(*http.Response) error {
		if hook := proxy.nextResponseHook.Swap(nil); hook != nil {
			return (*hook)()
		}
		return nil
	}
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if proxy.isDown.Load() {
			panic(http.ErrAbortHandler)
		}
		forwarder.ServeHTTP(writer, request)
	}))
	t.Cleanup(server.Close)
	return apitest.StartSupplier(t, apitest.Variables{"S3_ENDPOINT": server.URL}), proxy
}

func runCleanupJob(t *testing.T, s *apitest.Supplier) {
	s.Clock.Advance(2 * time.Hour)
	s.App.Jobs.Trigger(jobs.DeleteExpired)
	apitest.WaitUntil(t, "the cleanup job has run", func() bool { return s.CountRows("unreferenced_receipts") == 0 })
}

func TestUploadCanBeRetriedAfterTheStoreWasDown(t *testing.T) {
	t.Parallel()
	s, proxy := startSupplierWithStoreProxy(t)
	client := s.Rep.WithHeader("Idempotency-Key", "entry-1")

	proxy.isDown.Store(true)
	expense := s.CreateExpense(s.Rep, "submitted")
	uploadReceipt(client, expense, jpegImage).RequireError(503, "unavailable")
	proxy.isDown.Store(false)

	assert.Equal(t, jpegImage, string(s.Rep.Get(attachReceipt(client, expense, jpegImage)).Body))
}

func TestCleanupDeletesTheObjectOfAFailedUploadAndKeepsItsRetry(t *testing.T) {
	t.Parallel()
	s, proxy := startSupplierWithStoreProxy(t)
	expense := s.CreateExpense(s.Rep, "submitted")
	proxy.interceptNextResponse(func() error { return errors.New("the response is lost") })
	uploadReceipt(s.Rep, expense, jpegImage).RequireError(503, "unavailable")
	receiptURL := attachReceipt(s.Rep, expense, jpegImage)
	require.Equal(t, 2, countObjects(t, s, expense))

	runCleanupJob(t, s)

	assert.Equal(t, 1, countObjects(t, s, expense))
	assert.Equal(t, jpegImage, string(s.Rep.Get(receiptURL).Body))
}

func TestCleanupDeletesTheObjectOfADraftThatWasDeletedDuringItsUpload(t *testing.T) {
	t.Parallel()
	s, proxy := startSupplierWithStoreProxy(t)
	draft := s.CreateExpense(s.Rep, "draft")
	proxy.interceptNextResponse(func() error {
		s.Rep.Delete(getPath(draft))
		return nil
	})
	uploadReceipt(s.Rep, draft, jpegImage).RequireError(404, "not_found")

	runCleanupJob(t, s)

	assert.Zero(t, countObjects(t, s, draft))
}

func TestCleanupDeletesAReceiptThatWasDiscardedWhileTheStoreWasDown(t *testing.T) {
	t.Parallel()
	s, proxy := startSupplierWithStoreProxy(t)
	draft := s.CreateExpense(s.Rep, "draft")
	attachReceipt(s.Rep, draft, jpegImage)
	proxy.isDown.Store(true)
	s.Rep.Delete(getPath(draft)).RequireStatus(204)
	proxy.isDown.Store(false)

	runCleanupJob(t, s)

	assert.Zero(t, countObjects(t, s, draft))
}

func TestCleanupKeepsAnUploadInProgress(t *testing.T) {
	t.Parallel()
	s, proxy := startSupplierWithStoreProxy(t)
	proxy.interceptNextResponse(func() error {
		s.Clock.Advance(5 * time.Minute)
		return s.App.Services.Expenses.DeleteUnreferencedReceipts(t.Context())
	})

	receiptURL := attachReceipt(s.Rep, s.CreateExpense(s.Rep, "draft"), jpegImage)

	assert.Equal(t, jpegImage, string(s.Rep.Get(receiptURL).Body))
}
