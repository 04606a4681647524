package orders_test

import (
	"encoding/json"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tillbook/server/api"
	"tillbook/server/internal/apitest"
)

type body = apitest.Body

func getPath(order api.Order) string {
	return "/orders/" + order.ID.String()
}

func withLines(lines ...body) body {
	return body{"lines": append([]body{}, lines...)}
}

func TestTotalsAgreeWithTheApp(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	vectors := apitest.ReadVectors[[]struct {
		Name, Subtotal string
		Lines          []struct{ Qty, UnitPrice, LineTotal json.Number }
	}](t, "order-totals.json")

	for _, vector := range vectors {
		var lines []body
		for _, line := range vector.Lines {
			lines = append(lines, body{"productId": s.Zinc.ID, "qty": line.Qty, "unitPrice": line.UnitPrice})
		}

		order := s.CreateOrder(s.Admin, "draft", withLines(lines...))

		assert.Equal(t, vector.Subtotal, order.Subtotal.StringFixed(2), vector.Name)
		for index, line := range vector.Lines {
			assert.Equal(t, line.LineTotal.String(), order.Lines[index].LineTotal.StringFixed(2), vector.Name)
		}
	}
}

func TestSubmissionHasTotalNumberAndEvent(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)

	order := apitest.Decode[api.Order](s.Rep.Post("/orders", s.BuildOrder()), 201)

	assert.Equal(t, api.OrderStatusSubmitted, order.Status)
	assert.Equal(t, "2804.97", order.Subtotal.String())
	assert.Equal(t, "ORD-2026-00001", *order.Number)
	assert.Equal(t, "Green Valley Agro", order.DealerName)
	assert.Equal(t, []api.StatusEvent{
		{From: "draft", To: "submitted", ByUserID: s.Rep.ID, ByUserName: order.CreatedByName, At: *order.SubmittedAt},
	}, order.StatusEvents)
}

func TestDraftNeedsOnlyADealer(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)

	order := apitest.Decode[api.Order](s.Rep.Post("/orders", body{"dealerId": s.Dealer.ID}), 201)

	assert.Equal(t, api.OrderStatusDraft, order.Status)
	assert.Nil(t, order.Number)
}

func TestDraftQuantityIsRefusedNotRounded(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)

	response := s.Rep.Post("/orders", s.BuildOrder(body{"shouldSubmit": false}, withLines(apitest.BuildLine(s.Zinc, "1.0005"))))

	assert.Equal(t, "too_many_decimals", response.RequireFieldError(422, "lines.0.qty").Code)
}

func TestInvalidSubmissionNamesItsFieldAndStoresNothing(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	priced := func(qty, unitPrice json.Number) body {
		return withLines(body{"productId": s.Zinc.ID, "qty": qty, "unitPrice": unitPrice})
	}
	cases := []struct {
		overrides body
		status    int
		field     string
	}{
		{withLines(), 422, "lines"},
		{withLines(slices.Repeat([]body{apitest.BuildLine(s.Zinc, "1")}, 51)...), 400, "lines"},
		{priced("0", "1"), 422, "lines.0.qty"},
		{priced("-1", "1"), 422, "lines.0.qty"},
		{priced("1000000.001", "1"), 422, "lines.0.qty"},
		{priced("1.0005", "1"), 422, "lines.0.qty"},
		{priced("1", "-0.01"), 422, "lines.0.unitPrice"},
		{priced("1", "1.005"), 422, "lines.0.unitPrice"},
		{priced("1", "1000000.01"), 422, "lines.0.unitPrice"},
		{priced("1000000", "1000000"), 422, "subtotal"},
		{withLines(body{"productId": uuid.New(), "qty": 1}), 422, "lines.0.productId"},
		{body{"dealerId": uuid.New()}, 422, "dealerId"},
		{body{"id": uuid.Nil}, 400, "id"},
	}

	for _, testCase := range cases {
		s.Admin.Post("/orders", s.BuildOrder(testCase.overrides)).RequireFieldError(testCase.status, testCase.field)
	}

	assert.Empty(t, apitest.ListIDs(s.Admin, "/orders"))
}

func TestFiftyLinesKeepTheirOrder(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	var lines []body
	for index := range 50 {
		lines = append(lines, body{"productId": s.Zinc.ID, "qty": 50 - index})
	}

	order := s.CreateOrder(s.Rep, "submitted", withLines(lines...))

	require.Len(t, order.Lines, 50)
	for index, line := range order.Lines {
		assert.EqualValues(t, 50-index, line.Qty.IntPart())
	}
}

func TestIncompleteDraftCannotBeSubmittedByTransition(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	draft := s.CreateOrder(s.Rep, "draft", withLines(apitest.BuildLine(s.Zinc, "0")))

	apitest.MoveRecord(s.Rep, "/orders", draft.ID, "submitted").RequireFieldError(422, "lines.0.qty")
}

func TestDeactivatedProductIsRefusedOnSubmission(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	s.Admin.Patch("/products/"+s.Neem.ID.String(), body{"active": false}).RequireStatus(200)

	s.Rep.Post("/orders", s.BuildOrder()).RequireFieldError(422, "lines.1.productId")
}

func TestDeactivatedDealerIsRefusedOnSubmission(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	draft := s.CreateOrder(s.Rep, "draft")
	s.Admin.Patch("/dealers/"+s.Dealer.ID.String(), body{"active": false}).RequireStatus(200)

	apitest.MoveRecord(s.Rep, "/orders", draft.ID, "submitted").RequireFieldError(422, "dealerId")
}

func TestUpdateReplacesTheContent(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	draft := s.CreateOrder(s.Rep, "draft", body{"note": "Deliver on Monday"})

	order := apitest.Decode[api.Order](s.Rep.Put(getPath(draft), body{
		"dealerId": s.OtherDealer.ID,
		"lines":    []body{apitest.BuildLine(s.Neem, "1")},
	}), 200)

	assert.Equal(t, "Sunrise Seeds", order.DealerName)
	assert.Len(t, order.Lines, 1)
	assert.Equal(t, "99.99", order.Subtotal.String())
	assert.Empty(t, order.Note)
	assert.Equal(t, draft.CreatedAt, order.CreatedAt)
	assert.Equal(t, draft.Version+1, order.Version)
}

func TestEditedRejectionStaysRejectedUntilSubmitted(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	rejected := s.CreateOrder(s.Rep, "rejected")

	order := apitest.Decode[api.Order](s.Rep.Put(getPath(rejected), s.BuildOrder(body{"shouldSubmit": false})), 200)

	assert.Equal(t, api.OrderStatusRejected, order.Status)
	assert.Equal(t, apitest.RejectionReason, *order.RejectionReason)
}
