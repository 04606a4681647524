package exports

import (
	"context"

	"tillbook/server/internal/auth"
	"tillbook/server/internal/balances"
	"tillbook/server/internal/spreadsheet"
)

var balanceColumns = []spreadsheet.Column{
	buildTextColumn("Dealer", 32), buildTextColumn("Region", 16), buildTextColumn("Phone", 18), buildTextColumn("Rep name", 22),
	buildAmountColumn("Credit limit"), buildAmountColumn("Outstanding"), buildAmountColumn("Available credit"), buildAmountColumn("Unconfirmed"),
	buildAmountColumn("0–30 days"), buildAmountColumn("31–60 days"), buildAmountColumn("61–90 days"), buildAmountColumn("Over 90 days"),
}

// ExportBalances returns one row per dealer. Its total is the outstanding amount.
func (s *Service) ExportBalances(ctx context.Context, principal auth.Principal, filter balances.Filter) (spreadsheet.File, error) {
	writeRows := func(writer *spreadsheet.Writer) (sum total, err error) {
		accounts, err := s.balances.ListAccounts(ctx, principal, filter)
		for _, account := range accounts {
			balance := account.GetBalance()
			values := []any{
				account.Name, account.Region, account.Phone, account.RepName,
				account.CreditLimit, balance.OutstandingAmount, balance.AvailableCredit, balance.PendingAmount,
			}
			for _, bucket := range balance.AgeingBuckets {
				values = append(values, bucket.Amount)
			}
			writer.AddRow(values...)
			sum.count, sum.amount = sum.count+1, sum.amount.Add(balance.OutstandingAmount)
		}
		return sum, err
	}
	return s.buildWorkbook(ctx, principal, export{title: "Balances", columns: balanceColumns, writeRows: writeRows})
}
