package workflow_test

import (
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tillbook/server/api"
	"tillbook/server/internal/apitest"
)

func TestEventTextThatJSONEscapesIsReturnedUnchanged(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	order := s.CreateOrder(s.Rep, "submitted")
	expected := "\"राम\" <b>&</b> C:\\new\\u0041 \n\t\x01\u2028 🚜"

	rejected := apitest.Decode[api.Order](apitest.MoveRecord(s.Admin, "/orders", order.ID, "rejected", body{"reason": expected}), 200)

	assert.Equal(t, expected, rejected.StatusEvents[1].Note)
}

func TestEventTimesAreInUTCWhateverTheDatabaseTimeZone(t *testing.T) {
	t.Parallel()
	databaseURL, err := url.Parse(apitest.CreateDatabase(t))
	require.NoError(t, err)
	parameters := databaseURL.Query()
	parameters.Set("timezone", "America/Los_Angeles")
	databaseURL.RawQuery = parameters.Encode()
	s := apitest.StartSupplier(t, apitest.Variables{"DATABASE_URL": databaseURL.String()})

	order := s.CreateOrder(s.Rep, "submitted")

	assert.Equal(t, time.UTC, order.StatusEvents[0].At.Location())
}
