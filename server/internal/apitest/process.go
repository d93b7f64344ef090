package apitest

import (
	"fmt"
	"net"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

var peakMemoryPattern = regexp.MustCompile(`VmHWM:\s+(\d+) kB`)

// Process is the production binary, serving a test server's database on the system clock.
type Process struct {
	// Server is the test server with the process's URL, for clients that should reach the process.
	Server *Server

	binaryPath  string
	environment []string
	command     *exec.Cmd
}

// BuildBinary compiles cmd/growbench and returns its path.
func BuildBinary(t testing.TB) string {
	path := filepath.Join(t.TempDir(), "growbench")
	output, err := exec.Command("go", "build", "-o", path, "growbench/server/cmd/growbench").CombinedOutput()
	require.NoError(t, err, "%s", output)
	return path
}

// StartProcess runs the binary with its default settings. databaseURL is the server's own, or a DatabaseProxy's.
func (s *Server) StartProcess(binaryPath, databaseURL string) *Process {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(s.t, err)
	require.NoError(s.t, listener.Close())
	remote := *s
	remote.URL = "http://" + listener.Addr().String()
	process := &Process{Server: &remote, binaryPath: binaryPath, environment: []string{
		"DATABASE_URL=" + databaseURL, "REDIS_URL=redis://" + s.Redis.Addr(), "LISTEN_ADDRESS=" + listener.Addr().String(),
		"PUBLIC_URL=" + s.Config.PublicURL, "SESSION_SECRET=" + s.Config.SessionSecret, "MEDIA_DIRECTORY=" + s.Config.MediaDirectory,
		"SMTP_HOST=127.0.0.1", "SMTP_FROM=growbench@example.com",
	}}
	process.Start()
	s.t.Cleanup(process.Kill)
	return process
}

// Start runs the binary and waits until it is ready.
func (p *Process) Start() {
	p.command = exec.Command(p.binaryPath, "serve")
	p.command.Env = p.environment
	require.NoError(p.Server.t, p.command.Start())
	require.Eventually(p.Server.t, func() bool {
		response, err := httpClient.Get(p.Server.URL + "/ready")
		return err == nil && response.Body.Close() == nil && response.StatusCode == http.StatusOK
	}, WaitTimeout, 20*time.Millisecond, "the process did not become ready")
}

// Kill ends the process without a graceful shutdown.
func (p *Process) Kill() {
	_ = p.command.Process.Kill()
	_ = p.command.Wait()
}

// NewClient returns a client that sends the token to the process.
func (p *Process) NewClient(token string) *Client { return &Client{Server: p.Server, Token: token} }

// MeasurePeakMemoryMiB returns the highest resident set size so far. It needs Linux's /proc.
func (p *Process) MeasurePeakMemoryMiB() (float64, error) {
	status, err := os.ReadFile(fmt.Sprintf("/proc/%d/status", p.command.Process.Pid))
	if err != nil {
		return 0, err
	}
	kibibytes, err := strconv.ParseFloat(string(peakMemoryPattern.FindSubmatch(status)[1]), 64)
	return kibibytes / 1024, err
}

// KillAndMeasureCPUTime ends the process and returns the processor time that it has used since it started.
func (p *Process) KillAndMeasureCPUTime() time.Duration {
	p.Kill()
	return p.command.ProcessState.UserTime() + p.command.ProcessState.SystemTime()
}
