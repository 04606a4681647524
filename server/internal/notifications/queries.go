package notifications

import (
	"context"
	"fmt"
	"strings"

	"gorm.io/gorm"

	"tillbook/server/api"
	"tillbook/server/internal/auth"
	"tillbook/server/internal/workflow"
)

const maxUnreadCount = 1000

// queryVisible returns a subquery that selects, as n, the notifications of principal whose records they may still see.
// It applies each record type's own scope, since their role or dealer may have changed since.
func (s *Service) queryVisible(principal auth.Principal) *gorm.DB {
	var cases strings.Builder
	var arguments []any
	for _, definition := range s.definitions {
		// A scalar subquery is one index lookup a row. EXISTS may be planned as a scan of every record.
		cases.WriteString(" WHEN ? THEN (?)")
		isVisible := definition.QueryVisible(s.db, principal).Where(definition.Table + ".id = n.entity_id").Select("true")
		arguments = append(arguments, definition.EntityType, isVisible)
	}
	query := s.db.Table("notifications n").
		Where("n.user_id = ?", principal.UserID).
		Where("CASE n.entity_type"+cases.String()+" END", arguments...)
	if !workflow.CanSeeAmounts(principal) {
		// The reason of a rejection may name an amount.
		query = query.Where("n.status <> ?", workflow.StatusRejected)
	}
	return query
}

// findNewest returns the newest rowCount rows of a queryVisible query, with their display names.
func (s *Service) findNewest(ctx context.Context, query *gorm.DB, rowCount int) ([]api.Notification, error) {
	var rows []api.Notification
	err := s.db.WithContext(ctx).Raw(`
		SELECT n.*, actors.name AS actor_name, coalesce(orders.number, collections.number) AS number,
			coalesce(dealers.name, expenses.category) AS subject
		FROM (?) n
		JOIN users actors ON actors.id = n.actor_id
		LEFT JOIN orders ON n.entity_type = 'order' AND orders.id = n.entity_id
		LEFT JOIN collections ON n.entity_type = 'collection' AND collections.id = n.entity_id
		LEFT JOIN expenses ON n.entity_type = 'expense' AND expenses.id = n.entity_id
		LEFT JOIN dealers ON dealers.id = coalesce(orders.dealer_id, collections.dealer_id)
		ORDER BY n.created_at DESC, n.id DESC`,
		query.Order("n.created_at DESC, n.id DESC").Limit(rowCount)).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list notifications: %w", err)
	}
	return rows, nil
}

// countUnread counts up to maxUnreadCount, which bounds its cost.
func (s *Service) countUnread(ctx context.Context, principal auth.Principal) (int, error) {
	query := s.queryVisible(principal).Where("NOT n.is_read")
	var rowCount int
	err := s.db.WithContext(ctx).
		Raw("SELECT count(*) FROM (?) counted", query.Select("1").Limit(maxUnreadCount)).Scan(&rowCount).Error
	if err != nil {
		return 0, fmt.Errorf("count notifications: %w", err)
	}
	return rowCount, nil
}
