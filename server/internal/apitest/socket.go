package apitest

import (
	"encoding/json"
	"fmt"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"growbench/server/internal/realtime"
)

// Socket.IO packet prefixes on the WebSocket transport.
const (
	connectPacket         = "40"
	eventPacket           = "42"
	acknowledgementPacket = "43"
	connectErrorPacket    = "44"
)

// Socket is a minimal Socket.IO client.
type Socket struct {
	// IsAccepted reports whether the server accepted the handshake.
	IsAccepted bool

	t          testing.TB
	connection *websocket.Conn
	packets    chan string
}

// ConnectSocket opens a connection with the client's token. It receives only what is published after it returns.
func (c *Client) ConnectSocket() *Socket {
	c.Server.t.Helper()
	// Like the app, it reconnects when a disconnection that was published earlier arrives late.
	for {
		if socket := c.openSocket(); !socket.IsAccepted || c.discardEarlierEvents(socket) {
			return socket
		}
	}
}

func (c *Client) openSocket() *Socket {
	t := c.Server.t
	t.Helper()
	connection, response, err := websocket.DefaultDialer.Dial("ws"+strings.TrimPrefix(c.Server.URL, "http")+"/socket.io/?EIO=4&transport=websocket", nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = connection.Close() })
	socket := &Socket{t: t, connection: connection, packets: make(chan string, 1000)}
	go socket.readPackets()
	socket.waitForPacket("0")
	socket.send(fmt.Sprintf(`%s{"token":%q}`, connectPacket, c.Token))
	socket.IsAccepted = !strings.HasPrefix(socket.readUntil("4"), connectErrorPacket)
	return socket
}

// discardEarlierEvents publishes a marker and reads up to it: PostgreSQL delivers notifications in commit order.
func (c *Client) discardEarlierEvents(socket *Socket) (isOpen bool) {
	t, marker := c.Server.t, uuid.NewString()
	// The server joins the default rooms just after the handshake; a round trip waits for that.
	socket.send(eventPacket + `1["room:join",""]`)
	socket.readUntil(acknowledgementPacket)
	principal, err := c.Server.Auth.Authenticate(t.Context(), c.Token)
	require.NoError(t, err)
	require.NoError(t, realtime.Publish(c.Server.DB.Use(t.Context()), realtime.FormatRoom(realtime.SessionRoom, principal.SessionID), marker, nil))
	return socket.readUntil(fmt.Sprintf("%s[%q", eventPacket, marker)) != ""
}

// Join asks to join a room and reports whether the server allowed it.
func (s *Socket) Join(room string) bool {
	s.t.Helper()
	s.send(fmt.Sprintf(`%s1["room:join",%q]`, eventPacket, room))
	return s.waitForPacket(acknowledgementPacket) == acknowledgementPacket+"1[true]"
}

// WaitForEvent returns the payload of the next event with this name.
func (s *Socket) WaitForEvent(name string) (payload map[string]any) {
	s.t.Helper()
	prefix := fmt.Sprintf(`%s[%q,`, eventPacket, name)
	require.NoError(s.t, json.Unmarshal([]byte(strings.TrimSuffix(strings.TrimPrefix(s.waitForPacket(prefix), prefix), "]")), &payload))
	return payload
}

// RequireDisconnection stops the test unless the server closes the connection.
func (s *Socket) RequireDisconnection() {
	s.t.Helper()
	for receive(s.t, s.packets, "a disconnection") != "" {
		continue
	}
}

func (s *Socket) send(packet string) {
	_ = s.connection.WriteMessage(websocket.TextMessage, []byte(packet)) // The next read reports a closed connection.
}

func (s *Socket) readPackets() {
	defer close(s.packets)
	for {
		_, packet, err := s.connection.ReadMessage()
		if err != nil {
			return
		}
		s.packets <- string(packet)
	}
}

func (s *Socket) waitForPacket(prefix string) string {
	s.t.Helper()
	packet := s.readUntil(prefix)
	require.NotEmpty(s.t, packet, "the connection closed while waiting for %s", prefix)
	return packet
}

// readUntil returns the next packet that starts with prefix, or "" when the connection closes first.
func (s *Socket) readUntil(prefix string) string {
	s.t.Helper()
	for {
		if packet := receive(s.t, s.packets, "a packet starting with "+prefix); packet == "" || strings.HasPrefix(packet, prefix) {
			return packet
		}
	}
}
