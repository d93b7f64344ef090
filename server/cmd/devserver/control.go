package main

import (
	"context"
	"fmt"
	"sync"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"growbench/server/internal/auth"
	"growbench/server/internal/calendar"
	"growbench/server/internal/httpserver"
	"growbench/server/internal/mail"
	"growbench/server/internal/provisioning"
)

type requestTimeKey struct{}

// setRequestClock lets a request name its own instant in X-Dev-Now, so that parallel clients can use different times.
func setRequestClock(request fiber.Ctx) error {
	if now, err := time.Parse(time.RFC3339, request.Get("X-Dev-Now")); err == nil {
		request.SetContext(context.WithValue(request.Context(), requestTimeKey{}, now.UTC()))
	}
	return request.Next()
}

func readRequestClock(ctx context.Context) time.Time {
	if now, isSet := ctx.Value(requestTimeKey{}).(time.Time); isSet {
		return now
	}
	return calendar.ReadSystemClock(ctx)
}

// mailInbox stands in for SMTP: it prints each mail and keeps it for GET /dev/mail.
type mailInbox struct {
	mutex    sync.Mutex
	messages []mail.Message
}

func (i *mailInbox) receive(_ context.Context, message mail.Message) error {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	i.messages = append(i.messages, message)
	_, err := fmt.Printf("Mail to %s: %s\n%s\n", message.To, message.Subject, message.Body)
	return err
}

func (i *mailInbox) handleList(request fiber.Ctx) error {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	return request.JSON(append([]mail.Message{}, i.messages...))
}

// registerControlRoutes adds what an operator does outside the API. They answer on loopback only.
func registerControlRoutes(server *httpserver.Server, inbox *mailInbox) {
	control := server.Router.Fiber.Group("/dev", func(request fiber.Ctx) error {
		if !request.IsFromLocal() {
			return fiber.ErrNotFound
		}
		return request.Next()
	})
	control.Get("/mail", inbox.handleList)
	control.Post("/organizations", func(request fiber.Ctx) error {
		var input provisioning.Input
		if err := request.Bind().JSON(&input); err != nil {
			return err
		}
		invitation, err := server.Provisioning.CreateOrganization(request.Context(), server.Clock(request.Context()), input)
		if err != nil {
			return err
		}
		return request.JSON(invitation)
	})
	control.Post("/sessions/:username", func(request fiber.Ctx) error {
		var account auth.Account
		if err := server.DB.Use(request.Context()).Where("username = ?", request.Params("username")).Limit(1).Find(&account).Error; err != nil {
			return err
		}
		if account.ID == uuid.Nil { // An empty token tells the demo loader that it has not run yet.
			return request.JSON(auth.SessionToken{})
		}
		token, err := server.Auth.CreateSession(request.Context(), account.ID, uuid.Nil)
		if err != nil {
			return err
		}
		return request.JSON(auth.SessionToken{Token: token})
	})
}
