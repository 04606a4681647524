package database

import (
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tillbook/server/internal/apperror"
)

// FindByID returns the row of query with the given id, or a not_found error that names resource.
func FindByID[T any](query *gorm.DB, resource string, id uuid.UUID) (T, error) {
	var row T
	err := query.Where(clause.Eq{Column: clause.Column{Table: clause.CurrentTable, Name: "id"}, Value: id}).Take(&row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return row, apperror.NotFound(resource)
	}
	if err != nil {
		return row, fmt.Errorf("find %s: %w", resource, err)
	}
	return row, nil
}

// ValidateReference adds a field error unless id is nil or identifies an active row of query.
func ValidateReference(query *gorm.DB, fieldErrors *apperror.FieldErrors, field string, id *uuid.UUID) error {
	if id == nil {
		return nil
	}
	var activeFlags []bool
	if err := query.Where("id = ?", *id).Pluck("active", &activeFlags).Error; err != nil {
		return fmt.Errorf("check %s: %w", field, err)
	}
	if len(activeFlags) == 0 {
		fieldErrors.Add(field, apperror.FieldNotFound, field+" is unknown")
	} else if !activeFlags[0] {
		fieldErrors.Add(field, apperror.FieldInactive, field+" is deactivated")
	}
	return nil
}
