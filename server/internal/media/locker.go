package media

import (
	"context"
	"crypto/rand"
	"errors"
	"strings"
	"sync"
	"time"

	"github.com/jackc/pgx/v5"
	tusd "github.com/tus/tusd/v2/pkg/handler"
	"github.com/tus/tusd/v2/pkg/memorylocker"

	"throughline/server/internal/database"
)

// UploadReleaseChannel carries "instanceID uploadID" when that instance waits for that upload's lock.
const UploadReleaseChannel = "upload_release"

const (
	lockRetryDelay   = 50 * time.Millisecond
	lockQueryTimeout = 5 * time.Second
)

// Locker is a tusd.Locker that covers all instances. An instance holds its
// advisory locks on one connection, so uploads take nothing from the pool, and
// PostgreSQL frees the locks as soon as the process dies.
type Locker struct {
	connConfig *pgx.ConnConfig
	instanceID string
	// Advisory locks are reentrant within a connection, so this orders the requests of one instance.
	localLocker *memorylocker.MemoryLocker
	// Maps the ID of each held upload to the func() that interrupts its request.
	releaseFuncs sync.Map

	connMutex sync.Mutex
	conn      *pgx.Conn
	isClosed  bool
}

// NewLocker returns a Locker that connects on first use.
func NewLocker(connConfig *pgx.ConnConfig) *Locker {
	return &Locker{connConfig: connConfig, instanceID: rand.Text(), localLocker: memorylocker.New()}
}

// NewLock implements tusd.Locker.
func (l *Locker) NewLock(uploadID string) (tusd.Lock, error) {
	localLock, err := l.localLocker.NewLock(uploadID)
	return &uploadLock{locker: l, uploadID: uploadID, localLock: localLock}, err
}

// HandleNotification implements database.Subscriber.
func (l *Locker) HandleNotification(payload string) {
	instanceID, uploadID, _ := strings.Cut(payload, " ")
	// This instance's own request can arrive after it has acquired the lock.
	if requestRelease, isHeld := l.releaseFuncs.Load(uploadID); isHeld && instanceID != l.instanceID {
		requestRelease.(func())()
	}
}

// SetListening implements database.Subscriber. An outage also frees the locks, so their holders must stop.
func (l *Locker) SetListening(isListening bool) {
	if !isListening {
		l.interruptHolders()
	}
}

// Close frees every lock.
func (l *Locker) Close() {
	l.connMutex.Lock()
	defer l.connMutex.Unlock()
	l.isClosed = true
	l.disconnect()
}

func (l *Locker) interruptHolders() {
	for _, requestRelease := range l.releaseFuncs.Range {
		requestRelease.(func())()
	}
}

func (l *Locker) disconnect() {
	if l.conn != nil {
		l.interruptHolders()
		database.CloseConnection(l.conn)
		l.conn = nil
	}
}

// runQuery returns the boolean result of query. It ignores the request's
// context, since cancelling a query would close the shared connection.
func (l *Locker) runQuery(query string, arguments ...any) (result bool, err error) {
	l.connMutex.Lock()
	defer l.connMutex.Unlock()
	if l.isClosed {
		return false, errors.New("the upload locker is closed")
	}
	ctx, cancel := context.WithTimeout(context.Background(), lockQueryTimeout)
	defer cancel()
	if l.conn == nil {
		if l.conn, err = pgx.ConnectConfig(ctx, l.connConfig); err != nil {
			return false, err
		}
	}
	if err := l.conn.QueryRow(ctx, query, arguments...).Scan(&result); err != nil {
		l.disconnect()
		return false, err
	}
	return result, nil
}

type uploadLock struct {
	locker    *Locker
	uploadID  string
	localLock tusd.Lock
}

// Lock asks the current holder, on any instance, to stop: it is usually a
// request whose client has disconnected and is now resuming.
func (u *uploadLock) Lock(ctx context.Context, requestRelease func()) error {
	if err := u.localLock.Lock(ctx, requestRelease); err != nil {
		return err
	}
	for {
		isAcquired, err := u.locker.runQuery(
			"SELECT CASE WHEN pg_try_advisory_lock(hashtextextended($1, 0)) THEN true ELSE pg_notify($2, $3) IS NULL END",
			u.uploadID, UploadReleaseChannel, u.locker.instanceID+" "+u.uploadID)
		if isAcquired {
			u.locker.releaseFuncs.Store(u.uploadID, requestRelease)
			return nil
		}
		select {
		case <-ctx.Done():
			return errors.Join(tusd.ErrLockTimeout, err, u.localLock.Unlock())
		case <-time.After(lockRetryDelay):
		}
	}
}

// Unlock returns at once, which keeps a database round trip out of each chunk's response time.
func (u *uploadLock) Unlock() error {
	u.locker.releaseFuncs.Delete(u.uploadID)
	go func() {
		// A failed query closes the connection, which also frees the lock.
		_, _ = u.locker.runQuery("SELECT pg_advisory_unlock(hashtextextended($1, 0))", u.uploadID)
		_ = u.localLock.Unlock()
	}()
	return nil
}
