package database

import (
	"database/sql"
	"encoding/json"
	"fmt"
)

type jsonTarget[T any] struct {
	value *T
}

// NewJSONTarget returns a scan target that decodes a jsonb column into value.
func NewJSONTarget[T any](value *T) sql.Scanner {
	return jsonTarget[T]{value}
}

func (t jsonTarget[T]) Scan(column any) error {
	document, ok := column.([]byte)
	if !ok {
		return fmt.Errorf("the column has type %T, expected JSON", column)
	}
	// Decoding into t.value would overwrite the elements of the previous row's slice.
	var decoded T
	err := json.Unmarshal(document, &decoded)
	*t.value = decoded
	return err
}
