package seed_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tillbook/server/dev/seed"
	"tillbook/server/internal/apitest"
)

func runSeed(t *testing.T, server *apitest.Server) {
	t.Helper()
	options := seed.Options{UsersPath: "../../../dev/demoUsers.json", Config: server.Config, Now: server.Clock.Now()}
	require.NoError(t, seed.Run(t.Context(), server.DB, options))
}

func TestSeedCreatesRecordsInEveryStatus(t *testing.T) {
	t.Parallel()
	server := apitest.StartEmptyServer(t)

	runSeed(t, server)

	for table, expected := range map[string]int64{"orders": 8, "collections": 3, "expenses": 4} {
		var actual int64
		require.NoError(t, server.DB.Table(table).Distinct("status").Count(&actual).Error)
		assert.Equal(t, expected, actual, table)
	}
}

func TestSeedLeavesADatabaseWithUsersAlone(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	runSeed(t, server)

	assert.Zero(t, server.CountRows("dealers"))
}
