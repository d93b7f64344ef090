// Package migrations embeds the versioned SQL schema.
package migrations

import "embed"

// Files holds every goose migration.
//
//go:embed *.sql
var Files embed.FS
