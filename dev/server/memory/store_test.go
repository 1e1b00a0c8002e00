package memory_test

import (
	"testing"

	"lakmus/server/dev/memory"
	"lakmus/server/internal/store"
	"lakmus/server/internal/store/storetest"
)

func TestStoreContract(t *testing.T) {
	storetest.Run(t, func(*testing.T) store.Store { return memory.NewStore() })
}
