// Package mail sends plain-text mail over SMTP.
package mail

import (
	"context"
	"fmt"

	gomail "github.com/wneessen/go-mail"

	"growbench/server/internal/config"
)

// Message is one plain-text mail.
type Message struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Body    string `json:"body"`
}

// Sender delivers a message.
type Sender func(ctx context.Context, message Message) error

const implicitTLSPort = 465

// NewSMTPSender returns a Sender that requires TLS.
func NewSMTPSender(settings config.SMTP) Sender {
	options := []gomail.Option{gomail.WithPort(settings.Port)}
	if settings.Port == implicitTLSPort {
		options = append(options, gomail.WithSSL())
	}
	if settings.Username != "" {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover), gomail.WithUsername(settings.Username), gomail.WithPassword(settings.Password))
	}
	return func(ctx context.Context, message Message) error {
		content, err := composeMessage(settings.From, message)
		if err != nil {
			return err
		}
		client, err := gomail.NewClient(settings.Host, options...)
		if err != nil {
			return fmt.Errorf("configure the SMTP client: %w", err)
		}
		return client.DialAndSendWithContext(ctx, content)
	}
}

func composeMessage(from string, message Message) (*gomail.Msg, error) {
	content := gomail.NewMsg()
	if err := content.From(from); err != nil {
		return nil, fmt.Errorf("parse SMTP_FROM: %w", err)
	}
	if err := content.To(message.To); err != nil {
		return nil, fmt.Errorf("parse the recipient address: %w", err)
	}
	content.Subject(message.Subject)
	content.SetBodyString(gomail.TypeTextPlain, message.Body)
	return content, nil
}
