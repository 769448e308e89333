package events

import (
	"fmt"
	"log/slog"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func createListeningHub() *Hub {
	hub := NewHub(slog.New(slog.DiscardHandler))
	hub.SetListening(true)
	return hub
}

func subscribeUser(t *testing.T, hub *Hub, userID uuid.UUID) *subscription {
	t.Helper()
	subscriber, err := hub.subscribe(userID)
	require.NoError(t, err)
	return subscriber
}

func TestSlowReaderIsDroppedWithoutDelayingAnother(t *testing.T) {
	hub, userID := createListeningHub(), uuid.New()
	subscribeUser(t, hub, userID)
	fastReader := subscribeUser(t, hub, userID)

	for range queueCapacity + 1 {
		hub.HandleNotification(fmt.Sprintf(`{"recipientIds":[%q],"event":{"type":"review.updated"}}`, userID))
		require.EqualValues(t, "review.updated", (<-fastReader.queue).Type)
	}

	assert.Equal(t, []*subscription{fastReader}, hub.subscriptionsByUserID[userID])
}

func TestOldestSocketIsDroppedAtThePerUserLimit(t *testing.T) {
	hub, userID := createListeningHub(), uuid.New()
	oldest := subscribeUser(t, hub, userID)

	for range maxSubscriptionsPerUser {
		subscribeUser(t, hub, userID)
	}

	assert.NotContains(t, hub.subscriptionsByUserID[userID], oldest)
	assert.Equal(t, maxSubscriptionsPerUser, hub.CountSockets())
}

func TestSocketIsRefusedWhileNotificationsAreLost(t *testing.T) {
	hub := createListeningHub()
	hub.SetListening(false)

	_, err := hub.subscribe(uuid.New())

	assert.ErrorContains(t, err, "service_unavailable")
}
