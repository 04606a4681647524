package logging

import (
	"context"
	"fmt"
	"reflect"

	"github.com/google/uuid"
)

// Audit logs the committed changes that one user made to one entity.
type Audit struct {
	ActorID    uuid.UUID
	EntityType string
	EntityID   uuid.UUID
}

// LogChange logs that field went from before to after, unless both print the same.
func (a Audit) LogChange(ctx context.Context, field string, before, after any) {
	beforeText, afterText := formatValue(before), formatValue(after)
	if beforeText == afterText {
		return
	}
	GetLogger(ctx).Info("audit",
		"actor_id", a.ActorID, "entity_type", a.EntityType, "entity_id", a.EntityID,
		"field", field, "before", beforeText, "after", afterText)
}

// formatValue returns "" for a nil pointer, which is an absent value.
func formatValue(value any) string {
	if pointer := reflect.ValueOf(value); pointer.Kind() == reflect.Pointer && pointer.IsNil() {
		return ""
	}
	return fmt.Sprint(value)
}
