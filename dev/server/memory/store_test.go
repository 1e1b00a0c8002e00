package memory_test

import (
	"testing"

	"lakmus/server/dev/memory"
	"lakmus/server/internal/review/reviewtest"
	"lakmus/server/internal/store"
	"lakmus/server/internal/store/storetest"
)

func TestStoreContract(t *testing.T) {
	storetest.Run(t, func(*testing.T) store.Store { return memory.NewStore() })
}

func TestStatusTransitions(t *testing.T) {
	reviewtest.CheckStatusTransitions(t, memory.NewStore())
}
