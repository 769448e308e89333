package testserver

import (
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"throughline/server/api"
)

// Socket is an open event socket.
type Socket struct {
	Conn *websocket.Conn
	tb   testing.TB
}

// DialSocket attempts the handshake, and returns its HTTP status. The socket is nil unless that is 101.
func (c *Client) DialSocket() (socket *Socket, status int) {
	tb := c.server.TB
	tb.Helper()
	socketURL := strings.Replace(c.server.URL, "http", "ws", 1) + "/ws?token=" + c.AccessToken
	conn, response, err := websocket.DefaultDialer.Dial(socketURL, nil)
	require.NotNil(tb, response, err)
	defer response.Body.Close()
	if err != nil {
		return nil, response.StatusCode
	}
	tb.Cleanup(func() { _ = conn.Close() })
	return &Socket{Conn: conn, tb: tb}, response.StatusCode
}

// OpenSocket requires the handshake to succeed.
func (c *Client) OpenSocket() *Socket {
	c.server.TB.Helper()
	socket, status := c.DialSocket()
	require.NotNil(c.server.TB, socket, "handshake status %d", status)
	return socket
}

// ReadEvent waits for the next event.
func (s *Socket) ReadEvent() (event api.Event) {
	s.tb.Helper()
	require.NoError(s.tb, s.Conn.SetReadDeadline(time.Now().Add(waitTimeout)))
	require.NoError(s.tb, s.Conn.ReadJSON(&event))
	return event
}

// ReadCloseCode waits for the server to close the socket.
func (s *Socket) ReadCloseCode() int {
	s.tb.Helper()
	require.NoError(s.tb, s.Conn.SetReadDeadline(time.Now().Add(waitTimeout)))
	_, _, err := s.Conn.ReadMessage()
	var closeError *websocket.CloseError
	require.ErrorAs(s.tb, err, &closeError)
	return closeError.Code
}
