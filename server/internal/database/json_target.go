package database

import (
	"database/sql"
	"fmt"

	"github.com/goccy/go-json"
)

// SelectJSONArray returns an SQL expression for the rows of query, in order, as a JSON array of objects.
func SelectJSONArray(query string) string {
	return "to_json(ARRAY(SELECT item FROM (" + query + ") item))"
}

type jsonTarget[T any] struct {
	value *T
}

// NewJSONTarget returns a scan target that decodes a JSON column into value.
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
