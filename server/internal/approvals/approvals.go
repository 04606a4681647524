// Package approvals lists the pending records of every type as one inbox.
package approvals

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillbook/server/api"
	"tillbook/server/internal/auth"
	"tillbook/server/internal/collections"
	"tillbook/server/internal/database"
	"tillbook/server/internal/expenses"
	"tillbook/server/internal/orders"
	"tillbook/server/internal/workflow"
)

// Service builds the approvals inbox.
type Service struct {
	DB          *gorm.DB
	Orders      *orders.Service
	Collections *collections.Service
	Expenses    *expenses.Service
}

type entry struct {
	EntityType  api.EntityType
	ID          uuid.UUID
	SubmittedAt time.Time
}

// List returns one page of the pending records, oldest submission first, and the count of each type.
func (s *Service) List(ctx context.Context, principal auth.Principal, params api.ListApprovalsParams) (page api.ApprovalPage, err error) {
	if err := principal.RequireAdmin(); err != nil {
		return page, err
	}
	db := s.DB.WithContext(ctx)
	entries, nextCursor, err := findEntries(db, principal, params)
	if err != nil {
		return page, err
	}
	page.NextCursor = nextCursor
	if page.Items, err = s.loadApprovals(db, principal, entries); err != nil {
		return page, err
	}

	err = db.Raw(`SELECT (?) AS "order", (?) AS collection, (?) AS expense`,
		queryPending(db, orders.Definition, principal).Select("count(*)"),
		queryPending(db, collections.Definition, principal).Select("count(*)"),
		queryPending(db, expenses.Definition, principal).Select("count(*)"),
	).Scan(&page.Counts).Error
	if err != nil {
		return page, fmt.Errorf("count pending records: %w", err)
	}
	return page, nil
}

func queryPending(db *gorm.DB, definition *workflow.Definition, principal auth.Principal) *gorm.DB {
	return definition.QueryFiltered(db, principal, workflow.Filter{Statuses: []workflow.Status{definition.GetPendingStatus()}})
}

func findEntries(db *gorm.DB, principal auth.Principal, params api.ListApprovalsParams) ([]entry, *string, error) {
	cursor, err := database.DecodeCursor[time.Time](params.Cursor)
	if err != nil {
		return nil, nil, err
	}
	pageSize := database.GetPageSize(params.Limit)

	var placeholders []string
	var arguments []any
	for _, definition := range []*workflow.Definition{orders.Definition, collections.Definition, expenses.Definition} {
		if params.EntityType != nil && *params.EntityType != definition.EntityType {
			continue
		}
		query := queryPending(db, definition, principal).
			Select("?::text AS entity_type, id, submitted_at", definition.EntityType).Order("submitted_at, id").Limit(pageSize + 1)
		if cursor != nil {
			query = query.Where("(submitted_at, id) > (?, ?)", cursor.Key, cursor.ID)
		}
		placeholders, arguments = append(placeholders, "(?)"), append(arguments, query)
	}

	var entries []entry
	err = db.Table("("+strings.Join(placeholders, " UNION ALL ")+") AS pending", arguments...).
		Order("submitted_at, id").Limit(pageSize + 1).Find(&entries).Error
	if err != nil {
		return nil, nil, fmt.Errorf("list pending records: %w", err)
	}
	entries, nextCursor := database.TrimPage(entries, pageSize, func(row entry) database.Cursor[time.Time] {
		return database.Cursor[time.Time]{Key: row.SubmittedAt, ID: row.ID}
	})
	return entries, nextCursor, nil
}
