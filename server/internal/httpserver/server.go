// Package httpserver assembles the services and serves them over HTTP and Socket.IO.
package httpserver

import (
	"context"
	"log/slog"
	"net"
	"slices"
	"sync"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/adaptor"
	"golang.org/x/crypto/bcrypt"
	"golang.org/x/sync/errgroup"

	"growbench/server/internal/auth"
	"growbench/server/internal/calendar"
	"growbench/server/internal/config"
	"growbench/server/internal/database"
	"growbench/server/internal/endpoint"
	"growbench/server/internal/jobs"
	"growbench/server/internal/organization"
	"growbench/server/internal/provisioning"
	"growbench/server/internal/realtime"
)

const shutdownTimeout = 20 * time.Second

// Dependencies are what an entry point hands to the server.
type Dependencies struct {
	Config            config.Config
	DB                *database.DB
	Jobs              *jobs.Queue
	Clock             calendar.Clock
	PasswordHashCost  int
	IsRedirectAllowed func(redirectURI string) bool
	// Middleware runs before every route.
	Middleware []fiber.Handler
}

// NewDependencies returns the production dependencies for a configuration.
func NewDependencies(settings config.Config, db *database.DB, queue *jobs.Queue) Dependencies {
	return Dependencies{
		Config: settings, DB: db, Jobs: queue, Clock: calendar.ReadSystemClock, PasswordHashCost: bcrypt.DefaultCost,
		IsRedirectAllowed: func(redirectURI string) bool { return slices.Contains(settings.RedirectURIs, redirectURI) },
	}
}

// Server is one instance of the API.
type Server struct {
	Dependencies
	Features
	Router        *endpoint.Router
	Hub           *realtime.Hub
	Organizations *organization.Service
	Auth          *auth.Service
	Provisioning  *provisioning.Service
}

// New builds the services and registers their routes. It opens no connection.
func New(dependencies Dependencies) *Server {
	s := &Server{Dependencies: dependencies}
	s.Organizations = organization.NewService(s.DB, s.Jobs.EnqueueMail)
	s.Provisioning = provisioning.NewService(s.DB, s.Organizations)
	s.Auth = auth.NewService(s.DB, s.Clock, s.Organizations, s.Jobs.EnqueueMail, auth.Settings{
		SessionSecret: s.Config.SessionSecret, PublicURL: s.Config.PublicURL, PasswordHashCost: s.PasswordHashCost, IsRedirectAllowed: s.IsRedirectAllowed,
	})
	s.Hub = realtime.NewHub(s.Auth.Authenticate)
	s.Router = endpoint.NewRouter(newFiberApp(s.Middleware), s.Clock, s.Auth.Authenticate)

	s.Router.Fiber.All("/socket.io/*", adaptor.HTTPHandler(s.Hub.Handler()))
	s.registerHealthRoutes()
	s.Organizations.RegisterRoutes(s.Router)
	s.Provisioning.RegisterRoutes(s.Router)
	s.Auth.RegisterRoutes(s.Router)
	s.Jobs.ScheduleHourly("auth:delete-expired", s.Auth.DeleteExpired)
	s.addFeatures()
	return s
}

// Serve handles requests and jobs until ctx ends, then lets the requests in flight finish.
func (s *Server) Serve(ctx context.Context, listener net.Listener) error {
	group, ctx := errgroup.WithContext(ctx)
	listening := make(chan struct{})
	group.Go(func() error {
		s.Hub.Listen(ctx, s.Config.DatabaseURL, sync.OnceFunc(func() { close(listening) }))
		return nil
	})
	group.Go(func() error { return s.Jobs.Run(ctx) })
	// A socket accepted before the listener is connected would miss events.
	select {
	case <-listening:
	case <-ctx.Done():
		return group.Wait()
	}
	slog.Info("serving", "address", listener.Addr().String())
	group.Go(func() error {
		return s.Router.Fiber.Listener(listener, fiber.ListenConfig{DisableStartupMessage: true})
	})
	group.Go(func() error {
		<-ctx.Done()
		s.Hub.Close()
		return s.Router.Fiber.ShutdownWithTimeout(shutdownTimeout)
	})
	return group.Wait()
}

func (s *Server) registerHealthRoutes() {
	s.Router.Fiber.Get("/health", func(request fiber.Ctx) error { return request.SendStatus(fiber.StatusNoContent) })
	// Redis is not checked: the API keeps serving without it.
	s.Router.Fiber.Get("/ready", func(request fiber.Ctx) error {
		ctx, cancel := context.WithTimeout(request.Context(), 2*time.Second)
		defer cancel()
		if s.DB.Use(ctx).Exec("SELECT 1").Error != nil {
			return request.SendStatus(fiber.StatusServiceUnavailable)
		}
		return request.SendStatus(fiber.StatusOK)
	})
}
