package database

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const (
	listenerPingInterval = 10 * time.Second
	listenerRetryDelay   = 500 * time.Millisecond
)

// Subscriber receives the notifications of one channel. Its methods must not block.
type Subscriber interface {
	HandleNotification(payload string)
	// SetListening reports a change of the connection. Notifications are lost while it is false.
	SetListening(isListening bool)
}

// Listener delivers PostgreSQL notifications from a dedicated connection.
type Listener struct {
	connConfig           *pgx.ConnConfig
	subscribersByChannel map[string]Subscriber
	logger               *slog.Logger
	conn                 *pgx.Conn
}

// NewListener connects and subscribes. Call Run to receive notifications and to close the connection.
func NewListener(ctx context.Context, connConfig *pgx.ConnConfig, subscribersByChannel map[string]Subscriber, logger *slog.Logger) (*Listener, error) {
	listener := &Listener{connConfig: connConfig, subscribersByChannel: subscribersByChannel, logger: logger}
	if err := listener.connect(ctx); err != nil {
		return nil, fmt.Errorf("listen for notifications: %w", err)
	}
	return listener, nil
}

// Run delivers notifications, and reconnects after an outage, until ctx ends.
func (l *Listener) Run(ctx context.Context) {
	for {
		err := l.receiveNotifications(ctx)
		l.setListening(false)
		CloseConnection(l.conn)
		if ctx.Err() != nil {
			return
		}
		l.logger.Warn("notification connection lost", "error", err)
		for l.connect(ctx) != nil {
			select {
			case <-ctx.Done():
				return
			case <-time.After(listenerRetryDelay):
			}
		}
		l.logger.Info("notification connection restored")
	}
}

func (l *Listener) connect(ctx context.Context) error {
	conn, err := pgx.ConnectConfig(ctx, l.connConfig)
	if err != nil {
		return err
	}
	for channel := range l.subscribersByChannel {
		if _, err := conn.Exec(ctx, "LISTEN "+pgx.Identifier{channel}.Sanitize()); err != nil {
			CloseConnection(conn)
			return err
		}
	}
	l.conn = conn
	l.setListening(true)
	return nil
}

func (l *Listener) receiveNotifications(ctx context.Context) error {
	for {
		waitCtx, cancelWait := context.WithTimeout(ctx, listenerPingInterval)
		notification, err := l.conn.WaitForNotification(waitCtx)
		cancelWait()
		if err == nil {
			l.subscribersByChannel[notification.Channel].HandleNotification(notification.Payload)
			continue
		}
		if !pgconn.Timeout(err) {
			return err
		}
		// A half-open connection is silent too, so check it.
		pingCtx, cancelPing := context.WithTimeout(ctx, connectTimeout)
		err = l.conn.Ping(pingCtx)
		cancelPing()
		if err != nil {
			return err
		}
	}
}

func (l *Listener) setListening(isListening bool) {
	for _, subscriber := range l.subscribersByChannel {
		subscriber.SetListening(isListening)
	}
}

// CloseConnection closes a dedicated connection. The socket closes even if the goodbye message fails.
func CloseConnection(conn *pgx.Conn) {
	ctx, cancel := context.WithTimeout(context.Background(), time.Second)
	defer cancel()
	_ = conn.Close(ctx)
}
