// Package notifications tells creators of decisions and stage changes, and admins of submissions.
// A notification is a row, so it survives an outage of Redis or the mail server.
package notifications

import (
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tillbook/server/api"
	"tillbook/server/internal/auth"
	"tillbook/server/internal/workflow"
)

// isAdmin has no parameters, so that PostgreSQL plans its statements once.
const isAdmin = "role IN ('admin', 'superadmin')"

// BuildTransitionStatements returns the statements that notify the recipients of change.
func BuildTransitionStatements(change workflow.Change) []clause.Expr {
	isCreator := gorm.Expr("id = ?", change.After.CreatedBy)
	switch change.Action {
	case api.ActionSubmit:
		return []clause.Expr{buildInsert(change, gorm.Expr(isAdmin))}
	case api.ActionApprove, api.ActionReject:
		return []clause.Expr{buildInsert(change, isCreator), buildSubmissionReadUpdate(change)}
	default:
		return []clause.Expr{buildInsert(change, isCreator)}
	}
}

func buildInsert(change workflow.Change, isRecipient clause.Expr) clause.Expr {
	return gorm.Expr(`INSERT INTO notifications (user_id, created_at, entity_type, entity_id, status, actor_id, note)
		SELECT id, ?, ?, ?, ?, ?, ? FROM users WHERE active AND id <> ? AND ?`,
		change.At, change.EntityType, change.RecordID, change.After.Status, change.ActorID, change.Note,
		change.ActorID, isRecipient)
}

// buildSubmissionReadUpdate keeps a decided record out of every admin's unread count and digest.
// The admins and the time of submission select the rows by primary key.
func buildSubmissionReadUpdate(change workflow.Change) clause.Expr {
	return gorm.Expr(`UPDATE notifications SET is_read = true
		WHERE user_id = ANY (ARRAY(SELECT id FROM users WHERE `+isAdmin+`))
			AND created_at = ? AND entity_id = ? AND status = ? AND NOT is_read`,
		change.SubmittedAt, change.RecordID, change.Before.Status)
}

// IsRecipient reports, without a query, whether principal was notified of change.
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
