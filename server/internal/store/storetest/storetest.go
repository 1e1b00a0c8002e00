// Package storetest is the contract of store.Store as a test suite. It also has fixtures for the
// tests of other packages.
package storetest

import (
	"testing"

	"lakmus/server/internal/store"
)

// contract maps the name of a behavior to its test, which gets an empty store.
type contract map[string]func(t *testing.T, db store.Store)

// Run runs the suite. newStore returns an empty store for each test.
func Run(t *testing.T, newStore func(t *testing.T) store.Store) {
	contracts := []contract{
		transactionContract, eventContract, lockContract, reportContract, queueContract, uploadContract,
		ticketContract, verdictContract, verdictCardContract, revisionContract, staffContract, sessionContract,
	}
	for _, tests := range contracts {
		for name, test := range tests {
			t.Run(name, func(t *testing.T) {
				t.Parallel()
				test(t, newStore(t))
			})
		}
	}
}
