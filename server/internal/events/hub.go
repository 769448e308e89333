package events

import (
	"encoding/json"
	"log/slog"
	"slices"
	"sync"

	"github.com/google/uuid"

	"throughline/server/api"
	"throughline/server/internal/problem"
)

const (
	// A subscriber with this many unsent events is dropped. It refetches after reconnecting.
	queueCapacity           = 64
	maxSubscriptionsPerUser = 32
)

// subscription is one socket's queue. The hub closes the queue when it drops the socket.
type subscription struct {
	userID uuid.UUID
	queue  chan api.Event
}

// Hub routes notifications to the sockets that are open on this instance.
type Hub struct {
	logger *slog.Logger

	mutex                 sync.Mutex
	isListening           bool
	subscriptionsByUserID map[uuid.UUID][]*subscription
}

// NewHub returns a Hub that refuses sockets until SetListening(true).
func NewHub(logger *slog.Logger) *Hub {
	return &Hub{logger: logger, subscriptionsByUserID: map[uuid.UUID][]*subscription{}}
}

// HandleNotification implements database.Subscriber.
func (h *Hub) HandleNotification(payload string) {
	var message envelope
	if err := json.Unmarshal([]byte(payload), &message); err != nil {
		h.logger.Error("decode event", "error", err)
		return
	}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, userID := range message.RecipientIDs {
		for _, subscriber := range slices.Clone(h.subscriptionsByUserID[userID]) {
			select {
			case subscriber.queue <- message.Event:
			default:
				h.removeLocked(subscriber)
			}
		}
	}
}

// SetListening implements database.Subscriber. Losing the connection drops
// every socket, so that clients refetch instead of silently missing events.
func (h *Hub) SetListening(isListening bool) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isListening = isListening
	if isListening {
		return
	}
	for _, subscribers := range h.subscriptionsByUserID {
		for _, subscriber := range subscribers {
			close(subscriber.queue)
		}
	}
	clear(h.subscriptionsByUserID)
}

// CountSockets returns the number of open sockets.
func (h *Hub) CountSockets() int {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	socketCount := 0
	for _, subscribers := range h.subscriptionsByUserID {
		socketCount += len(subscribers)
	}
	return socketCount
}

// subscribe registers a queue. At maxSubscriptionsPerUser it drops the user's oldest one.
func (h *Hub) subscribe(userID uuid.UUID) (*subscription, error) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if !h.isListening {
		return nil, problem.New(api.ProblemCodeServiceUnavailable, "the notification connection is down")
	}
	if existing := h.subscriptionsByUserID[userID]; len(existing) >= maxSubscriptionsPerUser {
		h.removeLocked(existing[0])
	}
	subscriber := &subscription{userID: userID, queue: make(chan api.Event, queueCapacity)}
	h.subscriptionsByUserID[userID] = append(h.subscriptionsByUserID[userID], subscriber)
	return subscriber, nil
}

func (h *Hub) unsubscribe(subscriber *subscription) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.removeLocked(subscriber)
}

func (h *Hub) removeLocked(subscriber *subscription) {
	subscribers := h.subscriptionsByUserID[subscriber.userID]
	index := slices.Index(subscribers, subscriber)
	if index < 0 {
		return
	}
	close(subscriber.queue)
	if len(subscribers) == 1 {
		delete(h.subscriptionsByUserID, subscriber.userID)
		return
	}
	h.subscriptionsByUserID[subscriber.userID] = slices.Delete(subscribers, index, index+1)
}
