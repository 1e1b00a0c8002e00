package api

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"strconv"
	"time"

	"github.com/go-chi/chi/v5/middleware"
	"github.com/google/uuid"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"

	"lakmus/server/internal/model"
)

// failureKey is the context key of the *error that the request's log line shows.
type failureKey struct{}

func recordFailure(ctx context.Context, err error) {
	*ctx.Value(failureKey{}).(*error) = err
}

// observeRequests logs and times each request. It records the route's pattern only: the URL can
// hold search text, signatures and report ids, and the client's IP is never recorded.
func observeRequests(logger *slog.Logger, registerer prometheus.Registerer) func(http.Handler) http.Handler {
	durations := promauto.With(registerer).NewHistogramVec(prometheus.HistogramOpts{
		Name: "lakmus_http_request_duration_seconds",
		Help: "Time to answer an HTTP request.",
	}, []string{"route", "status"})

	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			start, requestID := time.Now(), uuid.NewString()
			w.Header().Set("X-Request-Id", requestID)
			var failure error
			ctx := context.WithValue(r.Context(), failureKey{}, &failure)
			writer := middleware.NewWrapResponseWriter(w, r.ProtoMajor)
			next.ServeHTTP(writer, r.WithContext(ctx))

			route, duration := getRoute(r), time.Since(start)
			durations.WithLabelValues(route, strconv.Itoa(writer.Status())).Observe(duration.Seconds())
			level, attributes := slog.LevelInfo, []slog.Attr{
				slog.String("request_id", requestID),
				slog.String("route", route),
				slog.Int("status", writer.Status()),
				slog.Int64("duration_ms", duration.Milliseconds()),
			}
			// Once the client has left, the failure is the cancellation, or a write error that quotes its IP.
			if failure != nil && ctx.Err() == nil {
				level, attributes = slog.LevelError, append(attributes, slog.Any("error", failure))
			}
			logger.LogAttrs(ctx, level, "request", attributes...)
		})
	}
}

// recoverPanics replaces net/http's recovery, which logs the client's IP.
func recoverPanics(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		defer func() {
			if value := recover(); value != nil {
				recordFailure(r.Context(), fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
				writeError(w, r, model.Errorf(model.CodeInternalError, "the server failed"))
			}
		}()
		next.ServeHTTP(w, r)
	})
}
