package realtime

import (
	"context"
	"encoding/json"
	"log/slog"
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgxlisten"
	"github.com/zishang520/socket.io/servers/engine/v3"
	"github.com/zishang520/socket.io/servers/socket/v3"
	"github.com/zishang520/socket.io/v3/pkg/types"

	"growbench/server/internal/access"
	"growbench/server/internal/apperror"
	"growbench/server/internal/endpoint"
)

// Authorizer decides whether a principal may join the room of the record with this id.
type Authorizer func(ctx context.Context, principal *access.Principal, id uuid.UUID) error

// Hub is this instance's Socket.IO server.
type Hub struct {
	server       *socket.Server
	authenticate endpoint.Authenticator
	authorizers  map[string]Authorizer
}

type connectionData struct {
	token     string
	principal *access.Principal
}

// NewHub creates the Socket.IO server.
func NewHub(authenticate endpoint.Authenticator) *Hub {
	options := socket.DefaultServerOptions()
	// WebSocket only, so that instances need no sticky sessions.
	options.SetTransports(types.NewSet(engine.WebSocket))
	// The handshake carries a bearer token and no cookie, so the origin grants nothing.
	options.SetCors(&types.Cors{Origin: "*"})
	options.SetServeClient(false)
	hub := &Hub{server: socket.NewServer(nil, options), authenticate: authenticate, authorizers: map[string]Authorizer{}}
	hub.server.Use(hub.authenticateHandshake)
	_ = hub.server.On("connection", func(arguments ...any) { hub.handleConnection(arguments[0].(*socket.Socket)) })
	return hub
}

// AuthorizeRooms lets clients join rooms named "<kind>:<id>" when authorize allows it. Call it before serving.
func (h *Hub) AuthorizeRooms(kind string, authorize Authorizer) { h.authorizers[kind] = authorize }

// Handler serves /socket.io/.
func (h *Hub) Handler() http.Handler {
	handler := h.server.ServeHandler(nil)
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		// fasthttp recycles the request's context while the connection is still open.
		handler.ServeHTTP(writer, request.WithContext(context.Background()))
	})
}

// Close disconnects every client.
func (h *Hub) Close() { h.server.Close(nil) }

func (h *Hub) authenticateHandshake(client *socket.Socket, next func(*socket.ExtendedError)) {
	token, _ := client.Handshake().Auth["token"].(string)
	principal, err := h.authenticate(context.Background(), token)
	if err == nil {
		err = principal.Require(access.UseProfile)
	}
	if err != nil {
		next(socket.NewExtendedError(string(apperror.Convert(err).Code), nil))
		return
	}
	client.SetData(connectionData{token: token, principal: principal})
	next(nil)
}

func (h *Hub) handleConnection(client *socket.Socket) {
	data := client.Data().(connectionData)
	client.Join(
		socket.Room(FormatRoom(OrganizationRoom, data.principal.OrgID)),
		socket.Room(FormatRoom(MemberRoom, data.principal.MemberID)),
		socket.Room(FormatRoom(SessionRoom, data.principal.SessionID)),
	)
	_ = client.On("room:join", func(arguments ...any) {
		room := parseRoomArgument(arguments)
		isAllowed := h.authorizeRoom(data.token, room) == nil
		if isAllowed {
			client.Join(socket.Room(room))
		}
		if len(arguments) == 2 {
			if acknowledge, isAcknowledgement := arguments[1].(socket.Ack); isAcknowledgement {
				acknowledge([]any{isAllowed}, nil)
			}
		}
	})
	_ = client.On("room:leave", func(arguments ...any) {
		// The rooms joined above cannot be left: revocation reaches the socket through them.
		room := parseRoomArgument(arguments)
		if kind, _, _ := strings.Cut(room, ":"); h.authorizers[kind] != nil {
			client.Leave(socket.Room(room))
		}
	})
}

func parseRoomArgument(arguments []any) string {
	if len(arguments) == 0 {
		return ""
	}
	room, _ := arguments[0].(string)
	return room
}

func (h *Hub) authorizeRoom(token, room string) error {
	kind, encodedID, _ := strings.Cut(room, ":")
	id, err := uuid.Parse(encodedID)
	authorize := h.authorizers[kind]
	if err != nil || authorize == nil {
		return apperror.ErrNotFound
	}
	principal, err := h.authenticate(context.Background(), token)
	if err != nil {
		return err
	}
	return authorize(context.Background(), principal, id)
}

// Listen forwards published messages to this instance's sockets until ctx ends.
// It calls onListening each time the database connection is established.
func (h *Hub) Listen(ctx context.Context, databaseURL string, onListening func()) {
	listener := &pgxlisten.Listener{
		Connect: func(ctx context.Context) (*pgx.Conn, error) { return pgx.Connect(ctx, databaseURL) },
		LogError: func(ctx context.Context, err error) {
			if ctx.Err() == nil {
				slog.Warn("realtime listener failed", "error", err)
			}
		},
		ReconnectDelay: time.Second,
	}
	listener.Handle(notifyChannel, notificationHandler{hub: h, onListening: onListening})
	_ = listener.Listen(ctx) // It returns only ctx.Err().
}

type notificationHandler struct {
	hub         *Hub
	onListening func()
}

// HandleBacklog runs after each reconnection. Messages may have been missed, so clients must reconnect and refetch.
func (n notificationHandler) HandleBacklog(context.Context, string, *pgx.Conn) error {
	for _, client := range n.hub.server.Sockets().Sockets().Values() {
		client.Conn().Close(false)
	}
	n.onListening()
	return nil
}

func (n notificationHandler) HandleNotification(_ context.Context, notification *pgconn.Notification, _ *pgx.Conn) error {
	var content message
	if err := json.Unmarshal([]byte(notification.Payload), &content); err != nil {
		return err
	}
	room := socket.Room(content.Room)
	if !content.Disconnect {
		return n.hub.server.To(room).Emit(content.Event, content.Payload)
	}
	for _, client := range n.hub.server.Sockets().Sockets().Values() {
		if client.Rooms().Has(room) {
			client.Conn().Close(false)
		}
	}
	return nil
}
