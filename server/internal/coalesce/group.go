// Package coalesce answers concurrent identical calls with one query, and never with stale data.
package coalesce

import (
	"context"
	"sync"
	"time"

	"golang.org/x/sync/singleflight"
)

// queryTimeout is short because callers also wait for the query before theirs.
const queryTimeout = 4 * time.Second

// Group coalesces calls by key. Its zero value is ready, and it remembers every key, so use few.
type Group[Value any] struct {
	callers      singleflight.Group
	mutexesByKey sync.Map
}

// Run returns the result of a query that started after the call, so it sees every earlier commit.
// Callers share the result and must not change it.
func (g *Group[Value]) Run(ctx context.Context, key string, query func(context.Context) (Value, error)) (Value, error) {
	result, err, _ := g.callers.Do(key, func() (any, error) {
		// Callers gather while the previous query runs. Those who come after Forget wait for the next.
		mutex, _ := g.mutexesByKey.LoadOrStore(key, new(sync.Mutex))
		mutex.(*sync.Mutex).Lock()
		defer mutex.(*sync.Mutex).Unlock()
		g.callers.Forget(key)

		// One caller's cancellation must not fail the others.
		ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), queryTimeout)
		defer cancel()
		return query(ctx)
	})
	return result.(Value), err
}
