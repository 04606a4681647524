package approvals_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tillbook/server/api"
	"tillbook/server/internal/apitest"
)

type body = apitest.Body

func getPage(s *apitest.Supplier, query string) api.ApprovalPage {
	return apitest.Decode[api.ApprovalPage](s.Admin.Get("/approvals?"+query), 200)
}

func listIDs(page api.ApprovalPage) []api.ID {
	var ids []api.ID
	for _, item := range page.Items {
		switch item.EntityType {
		case api.EntityTypeOrder:
			ids = append(ids, item.Order.ID)
		case api.EntityTypeCollection:
			ids = append(ids, item.Collection.ID)
		case api.EntityTypeExpense:
			ids = append(ids, item.Expense.ID)
		}
	}
	return ids
}

func TestOnlyAdminsReadTheInbox(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)

	for _, client := range []*apitest.Client{s.Rep, s.DealerUser, s.Factory} {
		client.Get("/approvals").RequireError(403, "forbidden")
	}
}

func TestInboxPagesThroughPendingRecordsOldestSubmissionFirst(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	resubmitted := s.CreateOrder(s.Rep, "rejected")
	expense := s.CreateExpense(s.Rep, "submitted")
	order := s.CreateOrder(s.Rep, "submitted")
	s.CreateOrder(s.Rep, "draft")
	s.CreateCollection(s.Rep, "confirmed")
	collection := s.CreateCollection(s.Rep, "pending")
	apitest.MoveRecord(s.Rep, "/orders", resubmitted.ID, "submitted").RequireStatus(200)

	firstPage := getPage(s, "limit=2")
	secondPage := getPage(s, "limit=2&cursor="+*firstPage.NextCursor)

	assert.Equal(t, []api.ID{expense.ID, order.ID}, listIDs(firstPage))
	assert.Equal(t, []api.ID{collection.ID, resubmitted.ID}, listIDs(secondPage))
	assert.Nil(t, secondPage.NextCursor)
}

func TestTypeFilterLeavesTheCountsWhole(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	s.CreateOrder(s.Rep, "submitted")
	s.CreateOrder(s.Rep, "submitted")
	collection := s.CreateCollection(s.Rep, "pending")

	page := getPage(s, "entityType=collection")

	assert.Equal(t, []api.ID{collection.ID}, listIDs(page))
	assert.Equal(t, api.ApprovalCounts{Order: 2, Collection: 1}, page.Counts)
}

func TestOwnRecordIsListedWithoutActions(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	s.CreateOrder(s.Admin, "submitted")

	assert.Empty(t, getPage(s, "").Items[0].Order.AllowedActions)
}
