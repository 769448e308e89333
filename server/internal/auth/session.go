package auth

import (
	"context"
	"crypto/hmac"
	"encoding/base64"
	"errors"
	"fmt"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"throughline/server/api"
	"throughline/server/internal/problem"
)

// sessionLifetime restarts at each refresh.
const sessionLifetime = 90 * 24 * time.Hour

// A session is one signed-in device. Its refresh token is "id.generation.mac",
// so the database holds no secret and the current token can be issued again.
type session struct {
	ID         uuid.UUID
	UserID     uuid.UUID
	Generation int64
	ExpiresAt  time.Time
}

// RefreshTokens rotates a refresh token. The previous generation returns the
// current token again, because its response may have been lost. An older
// generation means that the token was copied, and revokes the session.
func (s *Service) RefreshTokens(ctx context.Context, refreshToken string) (api.Tokens, error) {
	refusal := problem.New(api.ProblemCodeInvalidRefreshToken, "the refresh token is invalid, expired or revoked")
	sessionID, generation, isAuthentic := s.parseRefreshToken(refreshToken)
	if !isAuthentic {
		return api.Tokens{}, refusal
	}
	var current session
	result := s.db.WithContext(ctx).Model(&current).Clauses(clause.Returning{}).
		Where("id = ? AND generation IN (?, ?) AND expires_at > now()", sessionID, generation, generation+1).
		Updates(map[string]any{"generation": generation + 1, "expires_at": time.Now().Add(sessionLifetime)})
	if result.Error != nil {
		return api.Tokens{}, fmt.Errorf("rotate session %s: %w", sessionID, result.Error)
	}
	if result.RowsAffected == 0 {
		return api.Tokens{}, errors.Join(refusal, s.RevokeSession(ctx, refreshToken))
	}
	return s.issueTokens(current)
}

// RevokeSession ends the session of refreshToken. An invalid token has no effect.
func (s *Service) RevokeSession(ctx context.Context, refreshToken string) error {
	sessionID, _, isAuthentic := s.parseRefreshToken(refreshToken)
	if !isAuthentic {
		return nil
	}
	return s.db.WithContext(ctx).Delete(&session{}, "id = ?", sessionID).Error
}

func (s *Service) startSession(tx *gorm.DB, userID uuid.UUID) (api.Tokens, error) {
	created := session{ID: uuid.New(), UserID: userID, ExpiresAt: time.Now().Add(sessionLifetime)}
	if err := tx.Create(&created).Error; err != nil {
		return api.Tokens{}, fmt.Errorf("create session for user %s: %w", userID, err)
	}
	return s.issueTokens(created)
}

func (s *Service) issueTokens(current session) (api.Tokens, error) {
	accessToken, err := s.accessTokens.IssueToken(current.UserID)
	if err != nil {
		return api.Tokens{}, fmt.Errorf("sign access token: %w", err)
	}
	return api.Tokens{
		AccessToken:      accessToken,
		RefreshToken:     s.formatRefreshToken(current.ID, current.Generation),
		ExpiresInSeconds: int(s.accessTokens.lifetime.Seconds()),
	}, nil
}

func (s *Service) formatRefreshToken(sessionID uuid.UUID, generation int64) string {
	payload := fmt.Sprintf("%s.%d", sessionID, generation)
	return payload + "." + base64.RawURLEncoding.EncodeToString(s.refreshTokenKey.ComputeMAC(payload))
}

func (s *Service) parseRefreshToken(token string) (sessionID uuid.UUID, generation int64, isAuthentic bool) {
	parts := strings.Split(token, ".")
	if len(parts) != 3 {
		return uuid.Nil, 0, false
	}
	sessionID, idErr := uuid.Parse(parts[0])
	generation, generationErr := strconv.ParseInt(parts[1], 10, 64)
	if idErr != nil || generationErr != nil {
		return uuid.Nil, 0, false
	}
	return sessionID, generation, hmac.Equal([]byte(token), []byte(s.formatRefreshToken(sessionID, generation)))
}
