package events

import (
	"context"
	"net"
	"net/http"
	"testing"
	"testing/synctest"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// singleConnListener accepts one in-memory connection, which lets synctest's fake clock drive the deadlines.
type singleConnListener struct {
	conn net.Conn
}

func (l *singleConnListener) Accept() (conn net.Conn, err error) {
	if conn, l.conn = l.conn, nil; conn == nil {
		return nil, net.ErrClosed
	}
	return conn, nil
}

func (l *singleConnListener) Close() error   { return nil }
func (l *singleConnListener) Addr() net.Addr { return &net.TCPAddr{} }

// connectPeer opens a socket whose client reads until it closes, and answers pings only if isResponsive.
func connectPeer(t *testing.T, hub *Hub, isResponsive bool) {
	t.Helper()
	clientEnd, serverEnd := net.Pipe()
	server := &http.Server{Handler: http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		assert.NoError(t, hub.ServeSocket(writer, request, uuid.New(), time.Now().Add(time.Hour)))
	})}
	go server.Serve(&singleConnListener{conn: serverEnd}) //nolint:errcheck // Serve returns after its one connection.
	dialer := websocket.Dialer{NetDialContext: func(context.Context, string, string) (net.Conn, error) { return clientEnd, nil }}
	conn, response, err := dialer.Dial("ws://127.0.0.1/ws", nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = conn.Close() })
	if !isResponsive {
		conn.SetPingHandler(func(string) error { return nil })
	}
	go conn.ReadMessage() //nolint:errcheck // It processes pings until the socket closes.
}

func TestPeerThatAnswersPingsStaysConnected(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		hub := createListeningHub()
		connectPeer(t, hub, true)

		time.Sleep(10 * time.Minute)

		assert.Equal(t, 1, hub.CountSockets())
	})
}

func TestPeerThatIgnoresPingsIsDropped(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		hub := createListeningHub()
		connectPeer(t, hub, false)

		time.Sleep(61 * time.Second)

		assert.Zero(t, hub.CountSockets())
	})
}
