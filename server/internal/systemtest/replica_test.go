package systemtest

import (
	"encoding/json"
	"os/exec"
	"strings"
	"syscall"
	"testing"

	"lakmus/server/internal/testutil"
)

// replica is one `lakmus serve` process, with a database proxy of its own.
type replica struct {
	t             testing.TB
	command       *exec.Cmd
	log           *testutil.LogBuffer
	databaseProxy *proxy
	exited        chan struct{}
	// address and metricsAddress are set by waitUntilServing.
	address        string
	metricsAddress string
}

func (d *deployment) startReplica() *replica {
	d.t.Helper()
	r := d.launchReplica()
	r.waitUntilServing()
	return r
}

// launchReplica starts the process without waiting for it.
func (d *deployment) launchReplica() *replica {
	d.t.Helper()
	databaseProxy, databaseURL := d.startDatabaseProxy()
	r := &replica{
		t:             d.t,
		command:       exec.Command(binaryPath, "serve"),
		log:           &testutil.LogBuffer{},
		databaseProxy: databaseProxy,
		exited:        make(chan struct{}),
	}
	r.command.Env = []string{"DATABASE_URL=" + databaseURL}
	for name, value := range d.environment {
		r.command.Env = append(r.command.Env, name+"="+value)
	}
	r.command.Stdout, r.command.Stderr = r.log, r.log
	testutil.RequireNoError(d.t, r.command.Start())
	go func() {
		_ = r.command.Wait() // The outcome is in ProcessState.
		close(r.exited)
	}()
	d.t.Cleanup(func() {
		r.kill()
		if d.t.Failed() {
			d.t.Logf("log of the replica at %s:\n%s", r.address, r.log)
		}
		testutil.AssertOmits(d.t, r.log.String(), "DATA RACE", "panic")
	})
	return r
}

func (r *replica) waitUntilServing() {
	r.t.Helper()
	testutil.WaitUntil(r.t, "the replica serves", func() bool {
		if r.hasExited() {
			r.t.Fatalf("expected a running replica, actual %s", r.command.ProcessState)
		}
		r.address = r.findLoggedAddress("serving")
		return r.address != ""
	})
	r.metricsAddress = r.findLoggedAddress("serving metrics")
}

func (r *replica) findLoggedAddress(message string) string {
	for line := range strings.Lines(r.log.String()) {
		var entry struct{ Msg, Address string }
		if json.Unmarshal([]byte(line), &entry) == nil && entry.Msg == message {
			return entry.Address
		}
	}
	return ""
}

func (r *replica) waitForLog(text string) {
	r.t.Helper()
	testutil.WaitUntil(r.t, "the log says "+text, func() bool { return strings.Contains(r.log.String(), text) })
}

func (r *replica) hasExited() bool {
	select {
	case <-r.exited:
		return true
	default:
		return false
	}
}

func (r *replica) kill() {
	_ = r.command.Process.Kill() // It fails only if the process has exited.
	<-r.exited
}

func (r *replica) sendSIGTERM() {
	r.t.Helper()
	testutil.RequireNoError(r.t, r.command.Process.Signal(syscall.SIGTERM))
}

func (r *replica) requireCleanExit() {
	r.t.Helper()
	testutil.WaitUntil(r.t, "the replica exits", r.hasExited)
	testutil.RequireEqual(r.t, "exit code", 0, r.command.ProcessState.ExitCode())
}
