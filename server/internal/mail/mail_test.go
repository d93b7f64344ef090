package mail

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestSubjectCannotAddAHeader(t *testing.T) {
	content, err := composeMessage("app@example.com", Message{To: "marta@example.com", Subject: "Nursery\r\nBcc: other@example.com"})
	require.NoError(t, err)
	var encoded strings.Builder

	_, err = content.WriteTo(&encoded)

	require.NoError(t, err)
	assert.NotContains(t, encoded.String(), "\nBcc:")
}
