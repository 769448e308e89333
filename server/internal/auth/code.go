package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"net/mail"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"throughline/server/api"
	"throughline/server/internal/problem"
	"throughline/server/internal/user"
)

const (
	codeLifetime    = 10 * time.Minute
	maxCodeAttempts = 5
)

type signInCode struct {
	Email        string `gorm:"primaryKey"`
	CodeHash     []byte
	AttemptCount int
	ExpiresAt    time.Time
}

// RequestCode mails a new code. It never reads users, so neither its result
// nor its duration reveals whether an account exists.
func (s *Service) RequestCode(ctx context.Context, typedEmail, clientAddress string) error {
	email, err := normalizeEmail(typedEmail)
	if err != nil {
		return err
	}
	if err := s.countAddressRequest(ctx, clientAddress); err != nil {
		return err
	}
	if err := s.emailLimiter.CountRequest(ctx, email); err != nil {
		return err
	}
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return fmt.Errorf("generate code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)

	stored := signInCode{Email: email, CodeHash: s.hashCode(email, code), ExpiresAt: time.Now().Add(codeLifetime)}
	if err := s.db.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&stored).Error; err != nil {
		return fmt.Errorf("store code: %w", err)
	}
	if err := s.sender.SendSignInCode(ctx, email, code, codeLifetime); err != nil {
		return errors.Join(problem.New(api.ProblemCodeMailUnavailable, "the SMTP server did not accept the message"), err)
	}
	return nil
}

// VerifyCode consumes a code, creates the account if it is new, and starts a session.
func (s *Service) VerifyCode(ctx context.Context, request api.CodeVerification, clientAddress string) (userID uuid.UUID, tokens api.Tokens, err error) {
	email, err := normalizeEmail(request.Email)
	if err != nil {
		return userID, tokens, err
	}
	if err := s.countAddressRequest(ctx, clientAddress); err != nil {
		return userID, tokens, err
	}
	// A wrong code must commit, or its attempt would not be counted.
	var isValid bool
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if isValid, err = s.consumeCode(tx, email, request.Code); err != nil || !isValid {
			return err
		}
		account := user.User{}
		initial := user.User{ID: uuid.New(), Gender: api.GenderUnset}
		if err := tx.Where(user.User{Email: email}).Attrs(initial).FirstOrCreate(&account).Error; err != nil {
			return fmt.Errorf("find or create user: %w", err)
		}
		userID = account.ID
		tokens, err = s.startSession(tx, userID)
		return err
	})
	if err == nil && !isValid {
		err = problem.New(api.ProblemCodeInvalidCode, "the code is wrong, expired, used or out of attempts")
	}
	return userID, tokens, err
}

// consumeCode counts an attempt and deletes the code if it matches. The UPDATE
// locks the row, so concurrent attempts are counted one by one.
func (s *Service) consumeCode(tx *gorm.DB, email, code string) (isValid bool, err error) {
	var stored signInCode
	err = tx.Model(&stored).Clauses(clause.Returning{}).
		Where("email = ? AND expires_at > now() AND attempt_count < ?", email, maxCodeAttempts).
		Update("attempt_count", gorm.Expr("attempt_count + 1")).Error
	if err != nil {
		return false, fmt.Errorf("count code attempt: %w", err)
	}
	if !hmac.Equal(stored.CodeHash, s.hashCode(email, code)) {
		return false, nil
	}
	return true, tx.Delete(&stored).Error
}

func (s *Service) hashCode(email, code string) []byte {
	return s.codeKey.ComputeMAC(code + ":" + email)
}

func normalizeEmail(typedEmail string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(typedEmail))
	if parsed, err := mail.ParseAddress(email); err != nil || parsed.Address != email {
		return "", problem.New(api.ProblemCodeInvalidRequest, "email is not a valid address")
	}
	return email, nil
}
