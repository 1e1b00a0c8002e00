package api_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"lakmus/server/internal/api"
	"lakmus/server/internal/apptest"
	"lakmus/server/internal/model"
	"lakmus/server/internal/testutil"
)

const articleURL = "https://news.example/articles/42"

// countStatuses sends count requests at the same moment, and counts the responses by status.
func countStatuses(count int, send func(index int) apptest.Response) map[int]int {
	statuses := make([]int, count)
	var requests sync.WaitGroup
	for index := range count {
		requests.Go(func() { statuses[index] = send(index).Status })
	}
	requests.Wait()
	counts := map[int]int{}
	for _, status := range statuses {
		counts[status]++
	}
	return counts
}

// startWithMember starts a server with one signed-in member.
func startWithMember(t *testing.T, role model.Role) (*apptest.Server, apptest.Member) {
	t.Helper()
	server := apptest.Start(t)
	return server, server.CreateMember(role)
}

func countRows(t *testing.T, server *apptest.Server, table string) int {
	t.Helper()
	connection, err := pgx.Connect(t.Context(), server.DatabaseURL)
	testutil.RequireNoError(t, err)
	defer func() { testutil.RequireNoError(t, connection.Close(t.Context())) }()
	var rowCount int
	testutil.RequireNoError(t, connection.QueryRow(t.Context(), "SELECT count(*) FROM "+pgx.Identifier{table}.Sanitize()).Scan(&rowCount))
	return rowCount
}

func waitUntilNoTickets(t *testing.T, server *apptest.Server) {
	t.Helper()
	testutil.WaitUntil(t, "no ticket is left", func() bool { return countRows(t, server, "notification_tickets") == 0 })
}

func listCardIDs(page api.VerdictPage) []uuid.UUID {
	ids := []uuid.UUID{}
	for _, card := range page.Items {
		ids = append(ids, card.ID)
	}
	return ids
}

func retractVerdict(editor apptest.Member, id uuid.UUID) apptest.Response {
	return editor.Post("/staff/verdicts/"+id.String()+"/retract", api.RetractionRequest{Reason: "The source was forged."})
}

func changeUser(editor apptest.Member, id uuid.UUID, change model.StaffUserChange) apptest.Response {
	return editor.Send(http.MethodPatch, "/staff/users/"+id.String(), change)
}
