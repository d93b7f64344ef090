// Command devserver runs the Growbench server for development and end-to-end tests.
// It creates and migrates its database, and hands the server stand-ins for Redis, SMTP and the clock.
package main

import (
	"cmp"
	"context"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"net/url"
	"os"
	"os/signal"
	"path/filepath"
	"strconv"
	"syscall"

	"github.com/alicebob/miniredis/v2"
	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/cors"
	"golang.org/x/crypto/bcrypt"

	"growbench/server/internal/config"
	"growbench/server/internal/database"
	"growbench/server/internal/httpserver"
	"growbench/server/internal/jobs"
)

func main() {
	port := flag.Int("port", 8080, "the port to listen on")
	databaseSuffix := flag.String("disposable-database", "", "use an emptied database named after DATABASE_URL's, with this suffix")
	flag.Parse()
	slog.SetDefault(slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})))
	if err := runServer(*port, *databaseSuffix); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(port int, databaseSuffix string) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	databaseURL, err := prepareDatabase(ctx, cmp.Or(os.Getenv("DATABASE_URL"), "postgres:///growbench_dev"), databaseSuffix)
	if err != nil {
		return err
	}
	db, err := database.Open(databaseURL, 8)
	if err != nil {
		return err
	}
	if err := db.Migrate(ctx); err != nil {
		return err
	}
	redisURL := os.Getenv("REDIS_URL")
	if redisURL == "" {
		redis, err := miniredis.Run()
		if err != nil {
			return err
		}
		defer redis.Close()
		redisURL = "redis://" + redis.Addr()
	}
	inbox := &mailInbox{}
	queue, err := jobs.NewQueue(redisURL, inbox.receive)
	if err != nil {
		return err
	}

	dependencies := httpserver.NewDependencies(config.Config{
		DatabaseURL:    databaseURL,
		PublicURL:      "http://localhost:" + strconv.Itoa(port),
		SessionSecret:  "development-only-session-secret-0000",
		MediaDirectory: filepath.Join(".media", cmp.Or(databaseSuffix, "dev")),
		RedirectURIs:   []string{"growbench://sign-in"},
	}, db, queue)
	dependencies.Clock = readRequestClock
	dependencies.PasswordHashCost = bcrypt.MinCost
	dependencies.IsRedirectAllowed = isDevelopmentRedirect
	dependencies.Middleware = []fiber.Handler{cors.New(cors.Config{MaxAge: 7200}), setRequestClock}
	server := httpserver.New(dependencies)
	registerControlRoutes(server, inbox)

	listener, err := net.Listen("tcp", ":"+strconv.Itoa(port))
	if err != nil {
		return err
	}
	return server.Serve(ctx, listener)
}

// isDevelopmentRedirect also allows Expo Go and the browser preview.
func isDevelopmentRedirect(redirectURI string) bool {
	parsed, err := url.Parse(redirectURI)
	return err == nil && (parsed.Scheme == "growbench" || parsed.Scheme == "exp" || parsed.Hostname() == "localhost")
}
