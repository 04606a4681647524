package reports

import (
	"context"

	"github.com/oapi-codegen/runtime/types"
	"gorm.io/gorm"

	"tillbook/server/api"
	"tillbook/server/internal/auth"
	"tillbook/server/internal/balances"
	"tillbook/server/internal/calendar"
)

const summaryMonthCount = 6

// GetSummary returns this month's figures, and the approved amounts of the last months.
func (s *Service) GetSummary(ctx context.Context, principal auth.Principal) (api.Summary, error) {
	monthStart := getMonthStart(calendar.GetDate(s.now(), principal.Company.Location))
	summary := api.Summary{From: types.Date{Time: monthStart}, To: types.Date{Time: monthStart.AddDate(0, 1, -1)}}
	sales := SelectOrders(principal, api.ListOrdersParams{
		ApprovedFrom: &types.Date{Time: monthStart.AddDate(0, 1-summaryMonthCount, 0)},
		ApprovedTo:   &summary.To,
	})
	payments := SelectCollections(principal, api.ListCollectionsParams{
		Status: &[]api.CollectionStatus{api.CollectionStatusConfirmed},
		From:   &summary.From,
		To:     &summary.To,
	})

	err := s.readSnapshot(ctx, principal, func(tx *gorm.DB) error {
		months, err := groupByMonth(tx, sales)
		if err != nil {
			return err
		}
		for _, month := range months {
			summary.Months = append(summary.Months, api.MonthTotal{Month: month.Key, Amount: month.Amount})
		}
		thisMonth := months[len(months)-1]
		summary.ApprovedAmount, summary.ApprovedCount = thisMonth.Amount, *thisMonth.Count

		if _, summary.CollectedAmount, err = payments.calculateTotal(tx); err != nil {
			return err
		}
		summary.OutstandingAmount, err = balances.SumOutstanding(tx, principal)
		return err
	})
	return summary, err
}
