// Package inbox shows the mail that the SMTP sink received, as pages and as JSON.
package inbox

import (
	_ "embed"
	"encoding/json"
	"html/template"
	"io"
	"log/slog"
	"net/http"
	"slices"

	"lakmus/server/internal/smtptest"
)

//go:embed inbox.html
var pageSource string

var pageTemplate = template.Must(template.New("inbox").Parse(pageSource))

// NewHandler serves the list at /, its JSON at /messages (oldest first), and one mail's HTML part at
// /message?id=<Message-ID>.
func NewHandler(listMessages func() []smtptest.Message, logger *slog.Logger) http.Handler {
	mux := http.NewServeMux()
	handle := func(pattern, contentType string, write func(http.ResponseWriter, *http.Request) error) {
		mux.HandleFunc(pattern, func(w http.ResponseWriter, r *http.Request) {
			w.Header().Set("Content-Type", contentType)
			w.Header().Set("Cache-Control", "no-store")
			if err := write(w, r); err != nil {
				logger.Warn("write inbox response", "error", err)
			}
		})
	}

	handle("GET /{$}", "text/html; charset=utf-8", func(w http.ResponseWriter, _ *http.Request) error {
		messages := listMessages()
		slices.Reverse(messages)
		return pageTemplate.Execute(w, messages)
	})
	handle("GET /messages", "application/json", func(w http.ResponseWriter, _ *http.Request) error {
		return json.NewEncoder(w).Encode(listMessages())
	})
	handle("GET /message", "text/html; charset=utf-8", func(w http.ResponseWriter, r *http.Request) error {
		for _, message := range listMessages() {
			if message.MessageID == r.FormValue("id") {
				_, err := io.WriteString(w, message.HTML)
				return err
			}
		}
		http.Error(w, "No such mail. The inbox is emptied when the server restarts.", http.StatusNotFound)
		return nil
	})
	return mux
}
