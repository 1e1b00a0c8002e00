// Package migrations holds the database schema in golang-migrate's format. A released file never
// changes: add the next number instead. There are no down migrations; a rollback restores a backup.
package migrations

import "embed"

// Files holds the migrations.
//
//go:embed *.sql
var Files embed.FS
