package config_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"growbench/server/internal/config"
)

func setEnvironment(t *testing.T, sessionSecret string) {
	for _, name := range []string{"DATABASE_URL", "REDIS_URL", "PUBLIC_URL", "MEDIA_DIRECTORY", "SMTP_HOST", "SMTP_FROM"} {
		t.Setenv(name, "value")
	}
	t.Setenv("SESSION_SECRET", sessionSecret)
}

func TestLoadNamesAMissingSecret(t *testing.T) {
	setEnvironment(t, "")

	_, err := config.Load()

	assert.ErrorContains(t, err, "SESSION_SECRET")
}

func TestLoadRefusesAShortSecret(t *testing.T) {
	setEnvironment(t, "short")

	_, err := config.Load()

	assert.ErrorContains(t, err, "at least 32")
}
