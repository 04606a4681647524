// Package notifications tells creators of decisions and stage changes, and admins of submissions.
// A notification is a row, so it survives an outage of Redis or the mail server.
package notifications

import (
	"fmt"

	"gorm.io/gorm"

	"tillbook/server/api"
	"tillbook/server/internal/auth"
	"tillbook/server/internal/workflow"
)

var adminRoles = []api.Role{api.RoleAdmin, api.RoleSuperadmin}

// RecordTransition notifies the recipients of change, within the transaction that makes it.
func RecordTransition(tx *gorm.DB, change workflow.Change) error {
	recipients, argument := "id = ?", any(change.After.CreatedBy)
	if change.Action == api.ActionSubmit {
		recipients, argument = "role IN ?", adminRoles
	}
	err := tx.Exec(`INSERT INTO notifications (user_id, created_at, entity_type, entity_id, status, actor_id, note)
		SELECT id, ?, ?, ?, ?, ?, ? FROM users WHERE active AND id <> ? AND `+recipients,
		change.At, change.EntityType, change.RecordID, change.After.Status, change.ActorID, change.Note,
		change.ActorID, argument).Error
	if err != nil {
		return fmt.Errorf("create notifications: %w", err)
	}
	if change.Action == api.ActionApprove || change.Action == api.ActionReject {
		return markSubmissionRead(tx, change)
	}
	return nil
}

// markSubmissionRead keeps a decided record out of every admin's unread count and digest.
// The admins and the time of submission select the rows by primary key.
func markSubmissionRead(tx *gorm.DB, change workflow.Change) error {
	err := tx.Exec(`UPDATE notifications SET is_read = true
		WHERE user_id = ANY (ARRAY(SELECT id FROM users WHERE role IN ?))
			AND created_at = ? AND entity_id = ? AND status = ? AND NOT is_read`,
		adminRoles, change.SubmittedAt, change.RecordID, change.Before.Status).Error
	if err != nil {
		return fmt.Errorf("mark the submission of %s as read: %w", change.RecordID, err)
	}
	return nil
}

// IsRecipient reports, without a query, whether RecordTransition notified principal of change.
func IsRecipient(principal auth.Principal, change workflow.Change) bool {
	switch {
	case change.Action == "" || change.ActorID == principal.UserID:
		return false
	case change.Action == api.ActionSubmit:
		return principal.IsAdmin()
	default:
		return change.After.CreatedBy == principal.UserID
	}
}
