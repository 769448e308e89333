package events

import (
	"net/http"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
)

const (
	// CloseTokenExpired is the close code that tells a client to refresh its token and reconnect.
	CloseTokenExpired = 4401

	pingInterval    = 25 * time.Second
	pongTimeout     = 60 * time.Second
	writeTimeout    = 10 * time.Second
	maxMessageBytes = 512
)

var upgrader = websocket.Upgrader{
	ReadBufferSize:  maxMessageBytes,
	WriteBufferPool: &sync.Pool{},
	// The credential is a token in the URL and not a cookie, so another origin gains nothing.
	CheckOrigin: func(*http.Request) bool { return true },
}

// ServeSocket upgrades the request and sends userID's events until expiresAt or
// a disconnect. It returns an error only if nothing has been written.
func (h *Hub) ServeSocket(writer http.ResponseWriter, request *http.Request, userID uuid.UUID, expiresAt time.Time) error {
	// Subscribe before the handshake, so that no event falls between it and the client's refetch.
	subscriber, err := h.subscribe(userID)
	if err != nil {
		return err
	}
	defer h.unsubscribe(subscriber)

	conn, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return nil // Upgrade has already written the response.
	}
	defer conn.Close()

	go func() {
		discardMessages(conn)
		h.unsubscribe(subscriber)
	}()
	sendEvents(conn, subscriber, expiresAt)
	return nil
}

// discardMessages processes control frames until the peer closes or misses its pongs.
func discardMessages(conn *websocket.Conn) {
	extendDeadline := func(string) error { return conn.SetReadDeadline(time.Now().Add(pongTimeout)) }
	conn.SetReadLimit(maxMessageBytes)
	conn.SetPongHandler(extendDeadline)
	err := extendDeadline("")
	for err == nil {
		_, _, err = conn.NextReader()
	}
}

func sendEvents(conn *websocket.Conn, subscriber *subscription, expiresAt time.Time) {
	pingTicker := time.NewTicker(pingInterval)
	defer pingTicker.Stop()
	expiry := time.After(time.Until(expiresAt))
	for {
		select {
		case event, isOpen := <-subscriber.queue:
			if !isOpen {
				sendClose(conn, websocket.CloseTryAgainLater)
				return
			}
			if conn.SetWriteDeadline(time.Now().Add(writeTimeout)) != nil || conn.WriteJSON(event) != nil {
				return
			}
		case <-pingTicker.C:
			if conn.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout)) != nil {
				return
			}
		case <-expiry:
			sendClose(conn, CloseTokenExpired)
			return
		}
	}
}

// sendClose is best effort: the connection is closed next in any case.
func sendClose(conn *websocket.Conn, code int) {
	_ = conn.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(code, ""), time.Now().Add(writeTimeout))
}
