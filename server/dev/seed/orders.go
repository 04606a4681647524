package seed

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"tillbook/server/api"
	"tillbook/server/internal/auth"
)

const historyDayCount = 182

var productionStages = []api.OrderStatus{"in_production", "ready", "dispatched", "delivered"}

type item struct {
	productName string
	qty         int64
}

type orderPlan struct {
	creator    auth.Principal
	dealerName string
	items      []item
	note       string
	createdAt  time.Time
	// status is the last one that the order reaches.
	status          api.OrderStatus
	rejectionReason string
}

// planOrderHistory gives each dealer in turn a delivered order, at a rate that grows over six months.
func (s *seeder) planOrderHistory() {
	orderCount := 0
	for age := historyDayCount; age >= 3; age-- {
		if s.random.IntN(historyDayCount*3) < age {
			continue
		}
		dealer := s.dealers[dealerCatalog[orderCount%len(dealerCatalog)].name]
		orderCount++
		plan := orderPlan{
			creator:    s.principals[*dealer.RepID],
			dealerName: dealer.Name,
			items:      s.pickItems(orderCount % len(dealerCatalog)),
			createdAt:  s.pickWorkingTime(age),
			status:     api.OrderStatusDelivered,
		}
		s.planPayment(s.planOrder(plan), plan, age)
	}
}

// pickItems draws from a few products per dealer, so that each dealer has usual ones.
func (s *seeder) pickItems(dealerIndex int) []item {
	const usualProductCount = 7
	var items []item
	for _, offset := range s.random.Perm(usualProductCount)[:1+s.random.IntN(4)] {
		product := productCatalog[(dealerIndex+offset*offset)%len(productCatalog)]
		budget := decimal.NewFromInt(6_000 + s.random.Int64N(24_000))
		qty := budget.Div(decimal.RequireFromString(product.unitPrice)).IntPart()
		items = append(items, item{product.name, max(qty/5*5, 5)})
	}
	return items
}

// planOpenOrders leaves orders in every open status, and one past its dealer's credit limit.
func (s *seeder) planOpenOrders() {
	firstRep, secondRep, dealerUser := s.reps[0], s.reps[1], s.dealerUser
	const urea, dap, maize, neem, zinc = "Urea 50 kg bag", "DAP 50 kg bag", "Hybrid maize seed", "Neem oil", "Zinc sulphate"
	for _, plan := range []orderPlan{
		{firstRep, "Green Valley Agro", []item{{dap, 40}, {zinc, 50}}, "", s.pickWorkingTime(7), "dispatched", ""},
		{secondRep, "Deccan Farm Supply", []item{{"Gypsum 50 kg bag", 40}}, "", s.pickWorkingTime(5), "ready", ""},
		{firstRep, "Kisan Seva Kendra", []item{{"Mancozeb 75% WP", 30}, {neem, 20}}, "", s.pickWorkingTime(5), "ready", ""},
		{secondRep, "Patil Krishi Bhandar", []item{{dap, 60}, {urea, 100}, {neem, 25}}, "", s.pickWorkingTime(4), "in_production", ""},
		{firstRep, "Kisan Seva Kendra", []item{{urea, 20}, {dap, 6}, {"Humic acid", 10}}, "", s.pickWorkingTime(3), "in_production", ""},
		{secondRep, "Patil Krishi Bhandar", []item{{dap, 60}, {urea, 120}}, "", s.pickWorkingTime(3), "approved", ""},
		{firstRep, "Sunrise Seeds", []item{{maize, 250}, {neem, 40}, {zinc, 75}}, "Needed before sowing", s.pickWorkingTime(2), "approved", ""},
		{dealerUser, "Green Valley Agro", []item{{urea, 80}}, "", s.pickWorkingTime(1), "approved", ""},
		{firstRep, "Sunrise Seeds", []item{{"Seaweed extract", 44}, {"Magnesium sulphate", 125}}, "", s.pickWorkingTime(2), "rejected", "Quantity looks too high"},
		{secondRep, "Sahyadri Crop Care", []item{{"Red onion seed", 20}}, "", s.pickWorkingTime(4), "rejected", "Clear the overdue balance first"},
		{secondRep, "Patil Krishi Bhandar", []item{{dap, 120}, {maize, 150}}, "", s.pickWorkingTime(2), "submitted", ""},
		{firstRep, "राम एग्रो", []item{{"Wheat seed 40 kg bag", 25}, {urea, 40}}, "", s.pickWorkingTime(1), "submitted", ""},
		{s.admin, "Godavari Fertilizers", []item{{"NPK 10:26:26 50 kg bag", 30}}, "Ordered by phone", s.now.Add(-6 * time.Hour), "submitted", ""},
		{dealerUser, "Green Valley Agro", []item{{"Calcium nitrate", 100}, {"Boron 20%", 10}}, "", s.now.Add(-3 * time.Hour), "submitted", ""},
		{firstRep, "Green Valley Agro", []item{{zinc, 10}, {neem, 3}}, "", s.now.Add(-20 * time.Minute), "submitted", ""},
		{firstRep, "Pawar Brothers", []item{{"Sulphur 80% WDG", 150}}, "Confirm the quantity on Monday", s.pickWorkingTime(1), "draft", ""},
		{firstRep, "Bhoomi Agri Centre", []item{{maize, 75}}, "", s.now.Add(-time.Hour), "draft", ""},
	} {
		s.planOrder(plan)
	}
}

func (s *seeder) planOrder(plan orderPlan) uuid.UUID {
	id := uuid.New()
	lines := make([]api.OrderLineInput, len(plan.items))
	for index, item := range plan.items {
		lines[index] = api.OrderLineInput{ProductID: s.products[item.productName].ID, Qty: decimal.NewFromInt(item.qty)}
	}
	input := api.OrderInput{
		ID:           &id,
		DealerID:     s.dealers[plan.dealerName].ID,
		Lines:        &lines,
		Note:         &plan.note,
		ShouldSubmit: new(plan.status != api.OrderStatusDraft),
	}
	planCreation(s, &s.orders.Service, plan.createdAt, plan.creator, input)

	switch plan.status {
	case api.OrderStatusDraft, api.OrderStatusSubmitted:
	case api.OrderStatusRejected:
		planDecision(s, &s.orders.Service, plan.createdAt, id, "rejected", plan.rejectionReason)
	default:
		approvedAt := planDecision(s, &s.orders.Service, plan.createdAt, id, "approved", "")
		s.planProduction(id, approvedAt, plan.status)
	}
	return id
}

// planProduction moves an order that is approved at the given time one stage a day, up to lastStatus.
func (s *seeder) planProduction(id uuid.UUID, at time.Time, lastStatus api.OrderStatus) {
	for _, stage := range productionStages[:slices.Index(productionStages, lastStatus)+1] {
		at = at.Add(day + time.Duration(s.random.IntN(80)-40)*time.Minute)
		request := api.TransitionRequest{To: string(stage)}
		if stage == api.OrderStatusDispatched {
			request.Reason = new(fmt.Sprintf("Truck MH 15 GV 4471, delivery note %d", 2000+at.YearDay()))
		}
		planTransition(s, &s.orders.Service, at, s.factory, id, request)
	}
}
