package balances

import (
	"context"
	"database/sql"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"gorm.io/gorm"

	"tillbook/server/api"
	"tillbook/server/internal/apperror"
	"tillbook/server/internal/auth"
	"tillbook/server/internal/database"
)

// entryKey orders the entries of one date by the time at which they entered the ledger.
type entryKey struct {
	Date      time.Time `json:"date"`
	EnteredAt time.Time `json:"enteredAt"`
}

type ledgerEntry struct {
	api.StatementEntry
	enteredAt time.Time
}

// GetStatement returns one page of a dealer's entries within a date range, newest first.
func (s *Service) GetStatement(ctx context.Context, principal auth.Principal, dealerID uuid.UUID, params api.GetStatementParams) (api.Statement, error) {
	if params.From != nil && params.To != nil && params.To.Before(params.From.Time) {
		return api.Statement{}, apperror.BadRequest("to", "to must not precede from")
	}
	var statement api.Statement
	// One snapshot keeps the closing balance equal to the newest entry's.
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if err := requireVisible(queryVisible(tx, principal), dealerID); err != nil {
			return err
		}
		err = tx.Raw(`
			SELECT coalesce(sum(amount) FILTER (WHERE date < ?::date), 0), coalesce(sum(amount) FILTER (WHERE date <= ?::date), 0)
			FROM ledger_entries WHERE dealer_id = ?`,
			formatBound(params.From, "-infinity"), formatBound(params.To, "infinity"), dealerID,
		).Row().Scan(&statement.OpeningBalance, &statement.ClosingBalance)
		if err != nil {
			return fmt.Errorf("sum the statement of dealer %s: %w", dealerID, err)
		}
		statement.Items, statement.NextCursor, err = findEntryPage(tx, dealerID, params)
		return err
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
	return statement, err
}

func findEntryPage(tx *gorm.DB, dealerID uuid.UUID, params api.GetStatementParams) ([]api.StatementEntry, *string, error) {
	cursor, err := database.DecodeCursor[entryKey](params.Cursor)
	if err != nil {
		return nil, nil, err
	}
	const newestFirst = "entries.date DESC, entries.entered_at DESC, entries.id DESC"
	pageSize := database.GetPageSize(params.Limit)
	runningBalances := tx.Table("ledger_entries").Where("dealer_id = ?", dealerID).
		Select("*, sum(amount) OVER (ORDER BY date, entered_at, id) AS balance")
	page := tx.Table("(?) entries", runningBalances).
		Where("date BETWEEN ?::date AND ?::date", formatBound(params.From, "-infinity"), formatBound(params.To, "infinity")).
		Order(newestFirst).Limit(pageSize + 1)
	if cursor != nil {
		page = page.Where("(date, entered_at, id) < (?, ?, ?)", cursor.Key.Date, cursor.Key.EnteredAt, cursor.ID)
	}
	query := tx.Raw(`
		SELECT type, entries.id, date, entered_at, entries.amount, balance, coalesce(orders.number, collections.number), mode, kind, reason
		FROM (?) entries
		LEFT JOIN orders ON type = 'order' AND orders.id = entries.id
		LEFT JOIN collections ON type = 'collection' AND collections.id = entries.id
		LEFT JOIN adjustments ON type = 'adjustment' AND adjustments.id = entries.id
		ORDER BY `+newestFirst, page)

	var entries []ledgerEntry
	var row ledgerEntry
	targets := []any{&row.Type, &row.ID, &row.Date.Time, &row.enteredAt, &row.Amount, &row.Balance, &row.Number, &row.Mode, &row.Kind, &row.Reason}
	if err := database.ScanRows(query, targets, func() { entries = append(entries, row) }); err != nil {
		return nil, nil, fmt.Errorf("list the statement of dealer %s: %w", dealerID, err)
	}

	entries, nextCursor := database.TrimPage(entries, pageSize, func(entry ledgerEntry) database.Cursor[entryKey] {
		return database.Cursor[entryKey]{Key: entryKey{Date: entry.Date.Time, EnteredAt: entry.enteredAt}, ID: entry.ID}
	})
	items := make([]api.StatementEntry, len(entries))
	for index, entry := range entries {
		items[index] = entry.StatementEntry
	}
	return items, nextCursor, nil
}

func formatBound(date *types.Date, unbounded string) string {
	if date == nil {
		return unbounded
	}
	return date.String()
}
