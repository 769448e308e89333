// Package events pushes changes to users' WebSockets on every instance.
package events

import (
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"throughline/server/api"
)

// Channel is the PostgreSQL notification channel that carries events between instances.
const Channel = "events"

type envelope struct {
	RecipientIDs []uuid.UUID `json:"recipientIds"`
	Event        api.Event   `json:"event"`
}

// PublishEvent queues an event in tx. PostgreSQL delivers it on commit and discards it on rollback.
func PublishEvent(tx *gorm.DB, eventType api.EventType, id uuid.UUID, recipientIDs ...uuid.UUID) error {
	payload, err := json.Marshal(envelope{RecipientIDs: recipientIDs, Event: api.Event{Type: eventType, ID: id}})
	if err != nil {
		return fmt.Errorf("encode %s event: %w", eventType, err)
	}
	if err := tx.Exec("SELECT pg_notify(?, ?)", Channel, string(payload)).Error; err != nil {
		return fmt.Errorf("publish %s event: %w", eventType, err)
	}
	return nil
}
