package testserver

import (
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"sync"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"

	"throughline/server/internal/testinfra"
)

// BuildCommand compiles the main package at importPath and returns the executable's path.
func BuildCommand(tb testing.TB, importPath string) string {
	tb.Helper()
	executablePath := filepath.Join(tb.TempDir(), filepath.Base(importPath))
	output, err := exec.CommandContext(tb.Context(), "go", "build", "-o", executablePath, importPath).CombinedOutput()
	require.NoError(tb, err, string(output))
	return executablePath
}

// StartProcess runs executablePath with an instance's environment, and waits until it answers.
func (d *Deployment) StartProcess(executablePath string, overrides ...string) (*Server, *os.Process) {
	tb := d.TB
	tb.Helper()
	listener := testinfra.Listen(tb)
	address := listener.Addr().String()
	require.NoError(tb, listener.Close())

	server := &Server{Deployment: d, URL: "http://" + address}
	command := exec.Command(executablePath)
	command.Env = d.BuildEnvironment(address, overrides...)
	command.Stderr = &server.log
	require.NoError(tb, command.Start())
	server.Stop = sync.OnceFunc(func() {
		// Both calls fail if the test has killed the process.
		_ = command.Process.Signal(syscall.SIGTERM)
		_ = command.Wait()
	})
	server.stopAtCleanup()

	WaitUntil(tb, func() bool {
		response, err := http.Get(server.URL + "/healthz")
		return err == nil && response.Body.Close() == nil
	})
	return server, command.Process
}
