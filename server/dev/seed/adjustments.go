package seed

import (
	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"tillbook/server/api"
	"tillbook/server/internal/balances"
)

type adjustmentEntry struct {
	dealerName string
	ageDays    int
	kind       api.AdjustmentKind
	amount     int64
	reason     string
}

var adjustmentCatalog = []adjustmentEntry{
	{"Green Valley Agro", 190, api.AdjustmentKindOpeningBalance, 48_500, "Carried over from the old ledger"},
	{"Patil Krishi Bhandar", 190, api.AdjustmentKindOpeningBalance, 72_000, "Carried over from the old ledger"},
	{"Godavari Fertilizers", 190, api.AdjustmentKindOpeningBalance, 215_000, "Carried over from the old ledger"},
	{"Harit Kranti Traders", 190, api.AdjustmentKindOpeningBalance, -15_000, "Advance for the kharif season"},
	{"Sunrise Seeds", 41, api.AdjustmentKindReturnedCheque, 25_000, "Cheque 004512 returned: insufficient funds"},
	{"Green Valley Agro", 12, api.AdjustmentKindCreditNote, -2_950, "10 bags of urea damaged in transit"},
	{"Kisan Seva Kendra", 6, api.AdjustmentKindCorrection, 350, "Bank charge for a stopped cheque"},
}

func (s *seeder) planAdjustments() {
	service := balances.NewService(s.tx, s.getCurrentTime, func(uuid.UUID) {})
	for _, entry := range adjustmentCatalog {
		at := s.pickWorkingTime(entry.ageDays)
		input := api.AdjustmentInput{
			ID: uuid.New(), Kind: entry.kind, Amount: decimal.NewFromInt(entry.amount), EffectiveOn: s.getDate(at), Reason: entry.reason,
		}
		s.schedule(at, func() error {
			_, err := service.CreateAdjustment(s.ctx, s.admin, s.dealers[entry.dealerName].ID, input)
			return err
		})
	}
}
