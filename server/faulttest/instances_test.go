package faulttest

import (
	"fmt"
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tillbook/server/api"
	"tillbook/server/internal/apitest"
)

const clientCount = 16

// submitUntilAcknowledged submits one order as the app's queue does: after a failure it sends the same
// request again, here to the next of urls. It returns the order and the number of failed attempts.
func submitUntilAcknowledged(t *testing.T, s *apitest.Supplier, urls ...string) (order api.Order, failureCount int) {
	body := s.BuildOrder(apitest.Body{"id": uuid.New()})
	rep := s.Rep.WithHeader("Idempotency-Key", uuid.NewString())
	apitest.WaitUntil(t, "the order is acknowledged", func() bool {
		response, err := rep.WithURL(urls[failureCount%len(urls)]).TrySend(http.MethodPost, "/orders", body)
		if err != nil || response.Status == http.StatusServiceUnavailable {
			failureCount++
			return false
		}
		order = apitest.Decode[api.Order](response, http.StatusCreated)
		return true
	})
	return order, failureCount
}

// submitDuringFault has 16 clients submit 15 orders each, calls injectFault after each acknowledgement with
// the count so far, and asserts that every order is stored once, under the number that was acknowledged.
func submitDuringFault(t *testing.T, s *apitest.Supplier, urls []string, injectFault func(acknowledgedCount int)) {
	var mutex sync.Mutex
	var group sync.WaitGroup
	var totalFailureCount int
	acknowledgedNumbers := map[uuid.UUID]string{}
	for clientIndex := range clientCount {
		group.Go(func() {
			for range 15 {
				order, failureCount := submitUntilAcknowledged(t, s, urls[clientIndex%len(urls)], urls[len(urls)-1])
				mutex.Lock()
				acknowledgedNumbers[order.ID] = *order.Number
				totalFailureCount += failureCount
				injectFault(len(acknowledgedNumbers))
				mutex.Unlock()
			}
		})
	}
	group.Wait()

	require.Positive(t, totalFailureCount, "the fault interrupted no request")
	assertStoredOnce(t, s, acknowledgedNumbers)
}

func assertStoredOnce(t *testing.T, s *apitest.Supplier, acknowledgedNumbers map[uuid.UUID]string) {
	var stored []struct {
		ID     uuid.UUID
		Number string
	}
	require.NoError(t, s.DB.Table("orders").Order("number").Find(&stored).Error)
	require.Len(t, stored, len(acknowledgedNumbers))
	for index, order := range stored {
		assert.Equal(t, acknowledgedNumbers[order.ID], order.Number)
		assert.Regexp(t, fmt.Sprintf(`^ORD-\d{4}-%05d$`, index+1), order.Number)
	}
	const lineCount, adminCount = 2, 2
	assert.Equal(t, len(stored), s.CountRows("order_status_events"))
	assert.Equal(t, lineCount*len(stored), s.CountRows("order_lines"))
	assert.Equal(t, adminCount*len(stored), s.CountRows("notifications"))
}

func TestKillingAnInstanceLosesAndDoublesNothing(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	killed, survivor := startInstance(t, s.Variables), startInstance(t, s.Variables)

	submitDuringFault(t, s, []string{killed.URL, survivor.URL}, func(acknowledgedCount int) {
		if acknowledgedCount == 60 {
			assert.NoError(t, killed.Process.Kill())
		}
	})
}

// startInstancePair returns two instances whose live events are known to reach from the first to the second.
func startInstancePair(t *testing.T, s *apitest.Supplier, secondOverrides apitest.Variables) (first, second *instance) {
	first, second = startInstance(t, s.Variables), startInstance(t, s.Variables, secondOverrides)
	waitUntilSubscribed(t, s.Server, 3)
	return first, second
}

// waitUntilSubscribed waits until instanceCount instances, server among them, receive live events from Redis.
func waitUntilSubscribed(t *testing.T, server *apitest.Server, instanceCount int64) {
	redisClient := connectToRedis(t, server)
	channel := server.App.Namespace
	apitest.WaitUntil(t, "every instance has subscribed", func() bool {
		return redisClient.PubSubNumSub(t.Context(), channel).Val()[channel] == instanceCount
	})
}

func TestLiveEventsCrossInstances(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	first, second := startInstancePair(t, s, nil)
	socket := s.Admin.WithURL(second.URL).OpenSocket()

	collection := s.CreateCollection(s.Rep.WithURL(first.URL), api.CollectionStatusPending)

	assert.Equal(t, &collection.ID, socket.WaitForEvent(api.SocketEventTypeChange).ID)
	assert.Equal(t, collection.ID, socket.WaitForEvent(api.SocketEventTypeNotification).Notification.EntityID)
}

func TestDisablingAUserClosesTheirSocketOnAnotherInstance(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	first, second := startInstancePair(t, s, nil)
	socket := s.Rep.WithURL(second.URL).OpenSocket()

	s.Admin.WithURL(first.URL).Patch("/users/"+s.Rep.ID.String(), apitest.Body{"active": false}).RequireStatus(http.StatusOK)
	s.CreateCollection(s.DealerUser.WithURL(first.URL), api.CollectionStatusPending)

	closeCode, events := socket.WaitForClose()
	assert.Equal(t, 4401, closeCode)
	assert.Empty(t, events)
}

func TestOneOf50SimultaneousDecisionsWins(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	instances := []*instance{startInstance(t, s.Variables), startInstance(t, s.Variables)}
	order := s.CreateOrder(s.Rep, api.OrderStatusSubmitted)

	statusCounts := apitest.CountConcurrentStatuses(50, func(index int) *apitest.Response {
		decision := []string{"approved", "rejected"}[index/2%2]
		return apitest.MoveRecord(s.Admin.WithURL(instances[index%2].URL), "/orders", order.ID, decision)
	})

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 49}, statusCounts)
	assert.Equal(t, 1, s.CountRows("order_status_events", "from_status = 'submitted'"))
}

func TestInstancesThatStartTogetherMigrateAndSetUpOnce(t *testing.T) {
	t.Parallel()
	variables := apitest.StartEmptyServer(t).Variables
	emptyDatabase := apitest.Variables{"DATABASE_URL": apitest.CreateEmptyDatabase(t)}
	var instances []*instance
	for range 3 {
		instances = append(instances, spawnInstance(t, variables, emptyDatabase))
	}
	for _, spawned := range instances {
		spawned.waitUntilListening(t)
	}

	statusCounts := apitest.CountConcurrentStatuses(12, func(index int) *apitest.Response {
		body := apitest.Body{"name": "Asha", "email": apitest.CreateEmail(), "password": apitest.Password}
		return apitest.NewClient(t, instances[index%3].URL).Post("/auth/setup", body)
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 11}, statusCounts)
}
