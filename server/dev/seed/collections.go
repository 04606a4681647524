package seed

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"tillbook/server/api"
	"tillbook/server/internal/auth"
)

type collectionPlan struct {
	creator    auth.Principal
	dealerName string
	orderID    *uuid.UUID
	amount     int64
	mode       api.PaymentMode
	reference  string
	createdAt  time.Time
	status     api.CollectionStatus
}

// planPayment has most orders paid within six weeks, and some only in part, so that every age of dues occurs.
func (s *seeder) planPayment(orderID uuid.UUID, order orderPlan, orderAge int) {
	age := orderAge - 4 - s.random.IntN(38)
	if age < 1 {
		return
	}
	total := decimal.Zero
	for _, item := range order.items {
		total = total.Add(s.products[item.productName].UnitPrice.Mul(decimal.NewFromInt(item.qty)))
	}
	amount := total.IntPart()
	if s.random.IntN(3) == 0 {
		amount = amount / 2000 * 500
	}

	mode := pickItem(s, []api.PaymentMode{"cash", "cheque", "cheque", "bank_transfer", "upi_other"})
	reference := map[api.PaymentMode]string{
		"cheque":        fmt.Sprintf("%06d", s.random.IntN(400_000)),
		"bank_transfer": fmt.Sprintf("NEFT%09d", s.random.IntN(1_000_000_000)),
		"upi_other":     fmt.Sprintf("4%011d", s.random.Int64N(100_000_000_000)),
	}[mode]
	s.planCollection(collectionPlan{order.creator, order.dealerName, &orderID, amount, mode, reference, s.pickWorkingTime(age), "confirmed"})
}

// planOpenCollections includes a duplicate by reference and a duplicate by amount and date.
func (s *seeder) planOpenCollections() {
	firstRep, secondRep := s.reps[0], s.reps[1]
	orderID := s.planOrder(orderPlan{
		firstRep, "Sunrise Seeds", []item{{"Hybrid maize seed", 200}}, "Unload at the rear godown", s.pickWorkingTime(6), "dispatched", "",
	})
	for _, plan := range []collectionPlan{
		{secondRep, "Deccan Farm Supply", nil, 40_000, "cheque", "418207", s.pickWorkingTime(4), "confirmed"},
		{secondRep, "Deccan Farm Supply", nil, 40_000, "cheque", "418207", s.now.Add(-5 * time.Hour), "pending"},
		{firstRep, "Sunrise Seeds", &orderID, 32_000, "upi_other", "402118873645", s.pickWorkingTime(2), "pending"},
		{firstRep, "Green Valley Agro", nil, 25_000, "cash", "", s.pickWorkingTime(1), "confirmed"},
		{s.dealerUser, "Green Valley Agro", nil, 25_000, "cash", "", s.pickWorkingTime(1), "pending"},
		{firstRep, "Kisan Seva Kendra", nil, 15_000, "cash", "", s.now.Add(-40 * time.Minute), "pending"},
		{firstRep, "Kisan Seva Kendra", nil, 18_400, "cheque", "552914", s.pickWorkingTime(3), "rejected"},
		{s.dealerUser, "Green Valley Agro", nil, 12_000, "bank_transfer", "NEFT204417730", s.pickWorkingTime(8), "rejected"},
	} {
		s.planCollection(plan)
	}
}

func (s *seeder) planCollection(plan collectionPlan) {
	id := uuid.New()
	planCreation(s, &s.collections.Service, plan.createdAt, plan.creator, api.CollectionInput{
		ID:          &id,
		DealerID:    s.dealers[plan.dealerName].ID,
		OrderID:     plan.orderID,
		Amount:      decimal.NewFromInt(plan.amount),
		Mode:        plan.mode,
		Reference:   &plan.reference,
		CollectedOn: s.getDate(plan.createdAt),
	})
	if plan.status != api.CollectionStatusPending {
		planDecision(s, &s.collections.Service, plan.createdAt, id, string(plan.status), "Not in the bank statement")
	}
}
