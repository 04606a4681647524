package database_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tillbook/server/internal/apitest"
	"tillbook/server/internal/apperror"
	"tillbook/server/internal/database"
)

func encodeCursor(cursor database.Cursor[string]) string {
	_, encoded := database.TrimPage([]int{1, 2}, 1, func(int) database.Cursor[string] { return cursor })
	return *encoded
}

func FuzzCursorIsRefusedOrRoundTrips(f *testing.F) {
	apitest.AddSeeds(f, encodeCursor(database.Cursor[string]{Key: "राम एग्रो", ID: uuid.Max}))

	f.Fuzz(func(t *testing.T, encoded string) {
		cursor, err := database.DecodeCursor[string](&encoded)
		if err != nil {
			assert.ErrorAs(t, err, new(*apperror.Error))
		} else if cursor != nil {
			actual, err := database.DecodeCursor[string](new(encodeCursor(*cursor)))
			require.NoError(t, err)
			assert.Equal(t, cursor, actual)
		}
	})
}
