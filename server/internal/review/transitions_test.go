package review_test

import (
	"testing"

	"lakmus/server/internal/postgres/postgrestest"
	"lakmus/server/internal/review/reviewtest"
)

func TestStatusTransitionsOnPostgreSQL(t *testing.T) {
	reviewtest.CheckStatusTransitions(t, postgrestest.NewStore(t))
}
