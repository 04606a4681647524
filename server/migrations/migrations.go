// Package migrations embeds the SQL schema, so that the binary can migrate from any directory.
package migrations

import "embed"

// Files holds the goose migrations.
//
//go:embed *.sql
var Files embed.FS
