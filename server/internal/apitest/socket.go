package apitest

import (
	"encoding/json"
	"fmt"
	"strings"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"
)

// Socket.IO packet prefixes on the WebSocket transport.
const (
	connectPacket         = "40"
	eventPacket           = "42"
	acknowledgementPacket = "43"
)

// Socket is a minimal Socket.IO client.
type Socket struct {
	// IsAccepted reports whether the server accepted the handshake.
	IsAccepted bool

	t          testing.TB
	connection *websocket.Conn
	packets    chan string
}

// ConnectSocket opens a connection with the client's token.
func (c *Client) ConnectSocket() *Socket {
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
	socket.IsAccepted = strings.HasPrefix(socket.waitForPacket("4"), connectPacket)
	if socket.IsAccepted {
		// The server joins the default rooms just after the handshake; a round trip waits for that.
		socket.Join("")
	}
	return socket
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
	require.NoError(s.t, s.connection.WriteMessage(websocket.TextMessage, []byte(packet)))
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
	for {
		packet := receive(s.t, s.packets, "a packet starting with "+prefix)
		require.NotEmpty(s.t, packet, "the connection closed while waiting for %s", prefix)
		if strings.HasPrefix(packet, prefix) {
			return packet
		}
	}
}
