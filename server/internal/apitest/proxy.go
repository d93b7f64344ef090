package apitest

import (
	"bufio"
	"encoding/binary"
	"io"
	"net"
	"net/url"
	"sync"
	"sync/atomic"

	"github.com/stretchr/testify/require"
)

// DatabaseProxy forwards to a test server's database. It counts statements and can cut every connection.
type DatabaseProxy struct {
	URL string
	// StatementCount includes BEGIN and COMMIT.
	StatementCount atomic.Int64

	connections sync.Map
}

// StartDatabaseProxy starts a proxy on loopback.
func (s *Server) StartDatabaseProxy() *DatabaseProxy {
	address, err := url.Parse(s.Config.DatabaseURL)
	require.NoError(s.t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(s.t, err)
	s.t.Cleanup(func() { _ = listener.Close() })
	databaseHost := address.Host
	address.Host = listener.Addr().String()
	proxy := &DatabaseProxy{URL: address.String()}
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			go proxy.forwardConnection(client, databaseHost)
		}
	}()
	return proxy
}

// CutConnections closes every open connection, whatever it is doing.
func (p *DatabaseProxy) CutConnections() {
	for connection := range p.connections.Range {
		_ = connection.(net.Conn).Close()
	}
}

func (p *DatabaseProxy) forwardConnection(client net.Conn, databaseHost string) {
	defer client.Close()
	database, err := net.Dial("tcp", databaseHost)
	if err != nil {
		return
	}
	defer database.Close()
	p.connections.Store(client, nil)
	defer p.connections.Delete(client)
	go func() {
		_, _ = io.Copy(client, database)
		_ = client.Close()
	}()
	p.countStatements(bufio.NewReader(io.TeeReader(client, database)))
}

// countStatements reads PostgreSQL's frontend messages until the stream ends. Only the first has no type byte.
func (p *DatabaseProxy) countStatements(stream *bufio.Reader) {
	for {
		var length int32
		if binary.Read(stream, binary.BigEndian, &length) != nil {
			return
		}
		if _, err := stream.Discard(int(length) - 4); err != nil {
			return
		}
		messageType, err := stream.ReadByte()
		if err != nil {
			return
		}
		// "Execute" runs a prepared statement, and "Query" a plain one. The driver's ping is a Query that holds a comment.
		if messageType == 'E' || (messageType == 'Q' && !isComment(stream)) {
			p.StatementCount.Add(1)
		}
	}
}

func isComment(stream *bufio.Reader) bool {
	lengthAndFirstByte, err := stream.Peek(5)
	return err == nil && lengthAndFirstByte[4] == '-'
}
