package apitest

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"io/fs"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"tillbook/server/dev/devdb"
	"tillbook/server/internal/database"
	"tillbook/server/migrations"
)

// CreateDatabase returns the URL of a new migrated database, which is dropped when the test ends.
// It is created on the server of DATABASE_URL, whose own database is not touched.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	template, err := prepareTemplate()
	require.NoError(t, err)
	return copyDatabase(t, template)
}

// CreateEmptyDatabase is CreateDatabase without the migrations.
func CreateEmptyDatabase(t testing.TB) string {
	t.Helper()
	return copyDatabase(t, "template0")
}

func copyDatabase(t testing.TB, template string) string {
	t.Helper()
	acquireSlot(t)
	databaseURL, err := devdb.ReplaceName(devdb.GetURL(), "tillbook_test_"+strings.ToLower(rand.Text()))
	require.NoError(t, err)
	require.NoError(t, devdb.CreateIfMissing(t.Context(), databaseURL, template))
	t.Cleanup(func() { require.NoError(t, devdb.Drop(context.Background(), databaseURL)) })
	return databaseURL
}

// prepareTemplate returns the name of a migrated database that all test processes copy.
// The name has a hash of the migrations, so an edited migration gets a new template.
var prepareTemplate = sync.OnceValues(func() (string, error) {
	ctx := context.Background()
	hash, err := hashMigrations()
	if err != nil {
		return "", err
	}
	name := "tillbook_template_" + hash

	// The lock, held until the connection closes, lets one process build the template while the others wait.
	connection, err := devdb.Connect(ctx, devdb.GetURL())
	if err != nil {
		return "", err
	}
	defer connection.Close(ctx)
	if _, err := connection.Exec(ctx, "SELECT pg_advisory_lock(hashtext($1))", name); err != nil {
		return "", err
	}
	var isReady bool
	err = connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1 AND NOT datallowconn)", name).Scan(&isReady)
	if err != nil || isReady {
		return name, err
	}
	if err := createMigratedDatabase(ctx, name); err != nil {
		return "", err
	}
	_, err = connection.Exec(ctx, "ALTER DATABASE "+name+" ALLOW_CONNECTIONS false")
	return name, err
})

func createMigratedDatabase(ctx context.Context, name string) error {
	databaseURL, err := devdb.ReplaceName(devdb.GetURL(), name)
	if err != nil {
		return err
	}
	if err := devdb.CreateIfMissing(ctx, databaseURL, "template0"); err != nil {
		return err
	}
	db, err := database.Open(ctx, databaseURL, 2)
	if err != nil {
		return err
	}
	return errors.Join(database.Migrate(ctx, db), database.Close(db))
}

func hashMigrations() (string, error) {
	names, err := fs.Glob(migrations.Files, "*.sql")
	if err != nil {
		return "", err
	}
	hash := sha256.New()
	for _, name := range names {
		content, err := migrations.Files.ReadFile(name)
		if err != nil {
			return "", err
		}
		hash.Write(content)
	}
	return fmt.Sprintf("%x", hash.Sum(nil)[:8]), nil
}
