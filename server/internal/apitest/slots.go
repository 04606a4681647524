package apitest

import (
	"context"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"tillbook/server/dev/devdb"
)

// slotCount limits the tests that use PostgreSQL at once, across all test processes. Without it,
// "go test ./..." on a machine with many cores exceeds PostgreSQL's default of 100 connections.
const slotCount = 8

// slots holds this process's slots, each an advisory lock on one shared connection.
var slots struct {
	mutex      sync.Mutex
	connection *pgx.Conn
	owners     [slotCount]testing.TB
}

// acquireSlot waits until t has a slot, which it keeps until it ends.
func acquireSlot(t testing.TB) {
	t.Helper()
	for !tryAcquireSlot(t) {
		time.Sleep(pollInterval)
	}
}

func tryAcquireSlot(t testing.TB) bool {
	t.Helper()
	slots.mutex.Lock()
	defer slots.mutex.Unlock()
	if slices.Contains(slots.owners[:], t) {
		return true
	}
	ctx := context.Background()
	if slots.connection == nil {
		var err error
		slots.connection, err = devdb.Connect(ctx, devdb.GetURL())
		require.NoError(t, err)
	}
	for index, owner := range slots.owners {
		var isLocked bool
		if owner == nil {
			require.NoError(t, slots.connection.QueryRow(ctx, "SELECT pg_try_advisory_lock(hashtext('tillbook tests'), $1)", index).Scan(&isLocked))
		}
		if isLocked {
			slots.owners[index] = t
			t.Cleanup(func() { releaseSlot(t, index) })
			return true
		}
	}
	return false
}

func releaseSlot(t testing.TB, index int) {
	slots.mutex.Lock()
	defer slots.mutex.Unlock()
	slots.owners[index] = nil
	_, err := slots.connection.Exec(context.Background(), "SELECT pg_advisory_unlock(hashtext('tillbook tests'), $1)", index)
	require.NoError(t, err)
}
