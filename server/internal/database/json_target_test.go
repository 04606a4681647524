package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tillbook/server/internal/database"
)

func TestJSONTargetLeavesThePreviousRowIntact(t *testing.T) {
	t.Parallel()
	var row []string
	target := database.NewJSONTarget(&row)
	require.NoError(t, target.Scan([]byte(`["tyre", "battery"]`)))
	previousRow := row

	require.NoError(t, target.Scan([]byte(`["service"]`)))

	assert.Equal(t, [][]string{{"tyre", "battery"}, {"service"}}, [][]string{previousRow, row})
}
