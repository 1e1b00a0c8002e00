package systemtest

import (
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"runtime/debug"
	"slices"
	"testing"

	// The import makes `go test` discard its cached result when the server's code changes.
	_ "lakmus/server/internal/app"
)

var binaryPath string

func TestMain(m *testing.M) {
	exitCode, err := buildAndRunTests(m)
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
	os.Exit(exitCode)
}

func buildAndRunTests(m *testing.M) (int, error) {
	directory, err := os.MkdirTemp("", "lakmus-systemtest-")
	if err != nil {
		return 0, err
	}
	defer os.RemoveAll(directory)
	binaryPath = filepath.Join(directory, "lakmus")
	raceFlag := fmt.Sprintf("-race=%t", isRaceDetectorEnabled())
	output, err := exec.Command("go", "build", raceFlag, "-buildvcs=false", "-o", binaryPath, "lakmus/server/cmd/lakmus").CombinedOutput()
	if err != nil {
		return 0, fmt.Errorf("build lakmus: %w\n%s", err, output)
	}
	return m.Run(), nil
}

func isRaceDetectorEnabled() bool {
	build, ok := debug.ReadBuildInfo()
	return ok && slices.Contains(build.Settings, debug.BuildSetting{Key: "-race", Value: "true"})
}
