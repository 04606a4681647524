package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestEveryRouteAnswersEachRoleAsExpected(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	for _, endpoint := range listEndpoints(t) {
		var actual statuses
		for index, caller := range f.listCallers() {
			f.caller = caller
			actual[index] = endpoint.send(caller, endpoint.prepare(f)).Status
		}

		assert.Equal(t, endpoint.expected, actual, endpoint.OperationID)
	}
}

func TestNoRouteShowsAFactoryManagerAnAmount(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.caller = f.Factory
	for _, endpoint := range listEndpoints(t) {
		body := string(endpoint.send(f.Factory, endpoint.prepare(f)).Body)

		assert.NotRegexp(t, `(?i)"\w*(amount|price|total|credit|balance)\w*":`, body, endpoint.OperationID)
	}
}
