package systemtest

import (
	"encoding/hex"
	"net/http"
	"os/exec"
	"testing"

	"lakmus/server/internal/smtptest"
	"lakmus/server/internal/testutil"
)

func (d *deployment) dumpDatabase() string {
	d.t.Helper()
	dump, err := exec.Command("pg_dump", d.databaseURL).CombinedOutput()
	if err != nil {
		d.t.Fatalf("this test needs pg_dump on PATH, no older than the server: %v\n%s", err, dump)
	}
	return string(dump)
}

func TestNoAddressInDumpLogMetricsOrResponses(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	server := d.startReplica()
	token := d.signInEditor(server)
	const refusedEmail, openEmail = "refused@mail.example", "open@mail.example"
	d.smtpServer.SetFault(refusedEmail, smtptest.FaultRefuse)
	reportIDs := server.submitReports(refusedEmail, readerEmail, openEmail)
	server.publishVerdict(token, reportIDs[:2])
	server.waitForLog("mail sent")
	server.waitForLog("code 550")

	outputs := map[string]string{"dump": d.dumpDatabase(), "metrics": server.scrapeMetrics()}
	for _, path := range []string{"/staff/queue?status=received", "/staff/users", "/staff/reports/" + reportIDs[0].String()} {
		result := server.send(http.MethodGet, path, token, nil)
		requireStatus(t, http.StatusOK, result)
		outputs[path] = string(result.body)
	}
	outputs["log"] = server.log.String()

	testutil.AssertContains(t, outputs["dump"], reportIDs[2].String())
	for _, output := range outputs {
		for _, email := range []string{refusedEmail, readerEmail, openEmail, editorEmail} {
			// pg_dump writes bytea in hexadecimal.
			testutil.AssertOmits(t, output, email, hex.EncodeToString([]byte(email)))
		}
	}
}

func TestKeyRotationKeepsPendingTicketsReadable(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	oldServer := d.startReplica()
	reportIDs := oldServer.submitReports(readerEmail, otherEmail)
	oldServer.kill()

	d.environment["TICKET_ENCRYPTION_KEYS"] = generateKey() + "," + d.environment["TICKET_ENCRYPTION_KEYS"]
	newServer := d.startReplica()
	reportIDs = append(reportIDs, newServer.submitReports(readerEmail)...)
	testutil.RequireEqual(t, "key count", 2, d.countRows("(SELECT DISTINCT key_id FROM notification_tickets) AS keys"))
	newServer.publishVerdict(d.signInEditor(newServer), reportIDs)

	d.requireOneMailEach(readerEmail, otherEmail)
}

func TestTicketIsDeletedAtSixtyDays(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	reportIDs := d.startReplica().submitReports(readerEmail, otherEmail)
	_, err := d.database.Exec(t.Context(), "UPDATE notification_tickets SET created_at = created_at - interval '1440 hours' WHERE report_id = $1", reportIDs[0])
	testutil.RequireNoError(t, err)

	d.startReplica()

	testutil.WaitUntil(t, "one ticket is left", func() bool { return d.countRows("notification_tickets") == 1 })
}
