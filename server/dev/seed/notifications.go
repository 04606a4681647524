package seed

import (
	"context"
	"time"

	"gorm.io/gorm/clause"

	"tillbook/server/internal/notifications"
	"tillbook/server/internal/workflow"
)

const (
	notificationHistory = 4 * day
	unreadPeriod        = day
)

// notifier writes the notifications of the changes after since.
type notifier struct {
	since time.Time
}

func (n notifier) BuildTransitionStatements(change workflow.Change) []clause.Expr {
	if change.At.Before(n.since) {
		return nil
	}
	return notifications.BuildTransitionStatements(change)
}

// PublishChange does nothing, because nobody is connected before the server listens.
func (notifier) PublishChange(context.Context, workflow.Change) {}

// markOldNotificationsRead leaves the last day's unread, and keeps all of them out of the first digest.
func (s *seeder) markOldNotificationsRead() error {
	return s.tx.Exec("UPDATE notifications SET is_mailed = true, is_read = created_at < ?", s.now.Add(-unreadPeriod)).Error
}
