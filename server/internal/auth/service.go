// Package auth signs users in by email code and manages their tokens.
package auth

import (
	"context"
	"errors"
	"net/netip"
	"time"

	"gorm.io/gorm"

	"throughline/server/internal/config"
	"throughline/server/internal/ratelimit"
)

// CodeSender delivers a sign-in code.
type CodeSender interface {
	SendSignInCode(ctx context.Context, recipient, code string, lifetime time.Duration) error
}

// Service implements the /auth routes.
type Service struct {
	db              *gorm.DB
	sender          CodeSender
	accessTokens    *AccessTokens
	codeKey         config.Key
	refreshTokenKey config.Key
	emailLimiter    *ratelimit.Limiter
	addressLimiter  *ratelimit.Limiter
}

// NewService returns a Service.
func NewService(db *gorm.DB, sender CodeSender, accessTokens *AccessTokens, settings config.Server) *Service {
	return &Service{
		db:              db,
		sender:          sender,
		accessTokens:    accessTokens,
		codeKey:         settings.SigningKey.DeriveKey("sign-in code"),
		refreshTokenKey: settings.SigningKey.DeriveKey("refresh token"),
		emailLimiter:    ratelimit.NewLimiter(db, "email", settings.Limits.CodeRequestsPerEmail),
		addressLimiter:  ratelimit.NewLimiter(db, "address", settings.Limits.AuthRequestsPerAddress),
	}
}

// DeleteExpiredCredentials removes expired codes and sessions.
func (s *Service) DeleteExpiredCredentials(ctx context.Context) error {
	db := s.db.WithContext(ctx)
	return errors.Join(
		db.Delete(&signInCode{}, "expires_at <= now()").Error,
		db.Delete(&session{}, "expires_at <= now()").Error)
}

// countAddressRequest counts an IPv6 client by its /64, since one subscriber controls all of it.
func (s *Service) countAddressRequest(ctx context.Context, clientAddress string) error {
	if address, err := netip.ParseAddr(clientAddress); err == nil && address.Unmap().Is6() {
		clientAddress = netip.PrefixFrom(address, 64).Masked().String()
	}
	return s.addressLimiter.CountRequest(ctx, clientAddress)
}
