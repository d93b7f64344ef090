// Package config reads the server's settings from environment variables.
package config

import (
	"fmt"

	"github.com/caarlos0/env/v11"
)

const minSecretLength = 32

// Config holds the settings of one server instance.
type Config struct {
	DatabaseURL      string   `env:"DATABASE_URL,notEmpty"`
	DatabasePoolSize int      `env:"DATABASE_POOL_SIZE" envDefault:"20"`
	RedisURL         string   `env:"REDIS_URL,notEmpty"`
	ListenAddress    string   `env:"LISTEN_ADDRESS" envDefault:":8080"`
	PublicURL        string   `env:"PUBLIC_URL,notEmpty"`
	SessionSecret    string   `env:"SESSION_SECRET,notEmpty"`
	MediaDirectory   string   `env:"MEDIA_DIRECTORY,notEmpty"`
	RedirectURIs     []string `env:"REDIRECT_URIS" envDefault:"growbench://sign-in"`
	SMTP             SMTP     `envPrefix:"SMTP_"`
}

// SMTP holds the settings of the outgoing mail server.
type SMTP struct {
	Host     string `env:"HOST,notEmpty"`
	Port     int    `env:"PORT" envDefault:"587"`
	Username string `env:"USERNAME"`
	Password string `env:"PASSWORD"`
	From     string `env:"FROM,notEmpty"`
}

// Load reads the settings and names every variable that is missing.
func Load() (Config, error) {
	config, err := env.ParseAs[Config]()
	if err != nil {
		return Config{}, err
	}
	if len(config.SessionSecret) < minSecretLength {
		return Config{}, fmt.Errorf("SESSION_SECRET has %d characters; it needs at least %d", len(config.SessionSecret), minSecretLength)
	}
	return config, nil
}
