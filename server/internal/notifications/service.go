package notifications

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"tillbook/server/api"
	"tillbook/server/internal/auth"
	"tillbook/server/internal/database"
	"tillbook/server/internal/workflow"
)

const retention = 180 * 24 * time.Hour

// Service reads notifications, marks them and mails them.
type Service struct {
	db          *gorm.DB
	now         func() time.Time
	definitions []*workflow.Definition
}

// NewService returns a Service for the record types in definitions.
func NewService(db *gorm.DB, now func() time.Time, definitions []*workflow.Definition) *Service {
	return &Service{db: db, now: now, definitions: definitions}
}

// List returns one page of the caller's notifications, newest first.
func (s *Service) List(ctx context.Context, principal auth.Principal, params api.ListNotificationsParams) (api.NotificationPage, error) {
	cursor, err := database.DecodeCursor[time.Time](params.Cursor)
	if err != nil {
		return api.NotificationPage{}, err
	}
	query := s.queryVisible(principal)
	if cursor != nil {
		query = query.Where("(n.created_at, n.id) < (?, ?)", cursor.Key, cursor.ID)
	}
	pageSize := database.GetPageSize(params.Limit)
	rows, err := s.findNewest(ctx, query, pageSize+1)
	if err != nil {
		return api.NotificationPage{}, err
	}

	var page api.NotificationPage
	page.Items, page.NextCursor = database.TrimPage(rows, pageSize, func(row api.Notification) database.Cursor[time.Time] {
		return database.Cursor[time.Time]{Key: row.CreatedAt, ID: row.ID}
	})
	page.UnreadCount, err = s.countUnread(ctx, principal)
	return page, err
}

// FindForChange returns the caller's notification of change, or nil if there is none.
func (s *Service) FindForChange(ctx context.Context, principal auth.Principal, change workflow.Change) (*api.Notification, error) {
	rows, err := s.findNewest(ctx, s.queryVisible(principal).Where("n.created_at = ? AND n.entity_id = ?", change.At, change.RecordID), 1)
	if err != nil || len(rows) == 0 {
		return nil, err
	}
	return &rows[0], nil
}

// MarkRead marks the selected notifications of the caller as read.
func (s *Service) MarkRead(ctx context.Context, principal auth.Principal, selection api.NotificationSelection) error {
	query := s.db.WithContext(ctx).Table("notifications").Where("user_id = ? AND NOT is_read", principal.UserID)
	if selection.Ids != nil {
		query = query.Where(database.MatchIDs("id", *selection.Ids))
	}
	if err := query.Update("is_read", true).Error; err != nil {
		return fmt.Errorf("mark notifications as read: %w", err)
	}
	return nil
}

// DeleteExpired deletes the notifications older than retention.
func (s *Service) DeleteExpired(ctx context.Context) error {
	if err := s.db.WithContext(ctx).Exec("DELETE FROM notifications WHERE created_at < ?", s.now().Add(-retention)).Error; err != nil {
		return fmt.Errorf("delete old notifications: %w", err)
	}
	return nil
}
