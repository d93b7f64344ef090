// Package apitest runs the real server on a database of its own, for tests that act as API clients.
package apitest

import (
	"cmp"
	"context"
	"log/slog"
	"net"
	"os"
	"strconv"
	"sync/atomic"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/jackc/pgx/v5"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/goosemigrator"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"growbench/server/internal/config"
	"growbench/server/internal/database"
	"growbench/server/internal/httpserver"
	"growbench/server/internal/jobs"
	"growbench/server/internal/mail"
	"growbench/server/migrations"
)

const (
	// RedirectURI is the only redirect URI that test servers allow.
	RedirectURI = "growbench://sign-in"
	// WaitTimeout bounds every wait for an asynchronous result.
	WaitTimeout = 20 * time.Second
)

// StartTime is the initial time of every test server: Monday 2027-02-01, 08:00 in Amsterdam.
var StartTime = time.Date(2027, time.February, 1, 7, 0, 0, 0, time.UTC)

// Server is a running server with a clock that only the test moves.
type Server struct {
	*httpserver.Server
	URL   string
	Redis *miniredis.Miniredis
	// SentMail receives each mail that the job worker delivers.
	SentMail chan mail.Message

	t      testing.TB
	now    *atomic.Pointer[time.Time]
	routes []route
}

func init() {
	slog.SetDefault(slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelError})))
}

// NewServer starts a server on an empty, migrated database.
func NewServer(t testing.TB) *Server {
	t.Helper()
	now := &atomic.Pointer[time.Time]{}
	now.Store(&StartTime)
	return startServer(t, miniredis.RunT(t), now, config.Config{
		DatabaseURL:    createDatabase(t),
		PublicURL:      "https://growbench.example",
		SessionSecret:  "test-session-secret-0000000000000",
		MediaDirectory: t.TempDir(),
		RedirectURIs:   []string{RedirectURI},
	})
}

// StartSecondInstance starts another server on the same database, Redis, media directory and clock.
func (s *Server) StartSecondInstance() *Server { return startServer(s.t, s.Redis, s.now, s.Config) }

// Now returns the server's current time.
func (s *Server) Now() time.Time { return *s.now.Load() }

// SetNow moves the server's clock.
func (s *Server) SetNow(now time.Time) { s.now.Store(new(now.UTC().Truncate(time.Microsecond))) }

// ParseLocalTime parses "2006-01-02 15:04" in Europe/Amsterdam, the zone of test organizations.
func ParseLocalTime(text string) time.Time {
	zone, _ := time.LoadLocation(timeZone)
	instant, err := time.ParseInLocation("2006-01-02 15:04", text, zone)
	if err != nil {
		panic(err)
	}
	return instant.UTC()
}

// WaitForMail returns the next delivered mail.
func (s *Server) WaitForMail() mail.Message {
	s.t.Helper()
	return receive(s.t, s.SentMail, "a mail")
}

// WaitForBlockedQuery returns once a statement on the server's database waits for a lock.
func (s *Server) WaitForBlockedQuery() {
	s.t.Helper()
	require.Eventually(s.t, func() bool {
		var blockedCount int64
		err := s.DB.Use(s.t.Context()).Table("pg_stat_activity").Where("datname = current_database() AND wait_event_type = 'Lock'").Count(&blockedCount).Error
		return err == nil && blockedCount > 0
	}, WaitTimeout, 10*time.Millisecond, "no statement waited for a lock")
}

func receive[Value any](t testing.TB, channel <-chan Value, description string) (value Value) {
	t.Helper()
	select {
	case value = <-channel:
	case <-time.After(WaitTimeout):
		t.Fatalf("did not receive %s within %s", description, WaitTimeout)
	}
	return value
}

func startServer(t testing.TB, redis *miniredis.Miniredis, now *atomic.Pointer[time.Time], settings config.Config) *Server {
	server := &Server{Redis: redis, SentMail: make(chan mail.Message, 100), t: t, now: now}
	db, err := database.Open(settings.DatabaseURL, 5)
	require.NoError(t, err)
	queue, err := jobs.NewQueue("redis://"+redis.Addr(), func(_ context.Context, message mail.Message) error {
		server.SentMail <- message
		return nil
	})
	require.NoError(t, err)
	dependencies := httpserver.NewDependencies(settings, db, queue)
	dependencies.Clock = func(context.Context) time.Time { return server.Now() }
	dependencies.PasswordHashCost = bcrypt.MinCost
	server.Server = httpserver.New(dependencies)
	server.routes = listRoutes(server.Router.BuildOpenAPI())

	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	server.URL = "http://" + listener.Addr().String()
	ctx, cancel := context.WithCancel(context.Background())
	go func() { _ = server.Serve(ctx, listener) }()
	// The cleanup does not wait for Serve: the job worker takes up to a second to stop.
	t.Cleanup(func() {
		cancel()
		require.NoError(t, db.Close())
		require.NoError(t, queue.Close())
	})
	server.Anonymous().Get("/ready").RequireOK()
	return server
}

// createDatabase clones a migrated template on the PostgreSQL server that DATABASE_URL names.
func createDatabase(t testing.TB) string {
	address, err := pgx.ParseConfig(cmp.Or(os.Getenv("DATABASE_URL"), "postgres:///postgres"))
	require.NoError(t, err)
	host := address.Host
	if host[0] == '/' { // pgtestdb signs in as a role of its own, which a local socket's peer authentication refuses.
		host = "127.0.0.1"
	}
	created := pgtestdb.Custom(t, pgtestdb.Config{
		DriverName: "pgx", Host: host, Port: strconv.Itoa(int(address.Port)), User: address.User, Password: address.Password,
		Database: "postgres", Options: "sslmode=disable", ForceTerminateConnections: true,
	}, goosemigrator.New(".", goosemigrator.WithFS(migrations.Files)))
	return created.URL()
}
