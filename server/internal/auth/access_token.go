package auth

import (
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"throughline/server/api"
	"throughline/server/internal/config"
	"throughline/server/internal/problem"
)

const tokenIssuer = "throughline"

// Identity is what a valid access token proves.
type Identity struct {
	UserID    uuid.UUID
	ExpiresAt time.Time
}

// AccessTokens issues and verifies short-lived JWTs, with the algorithm pinned to HS256.
type AccessTokens struct {
	key      []byte
	lifetime time.Duration
	parser   *jwt.Parser
}

// NewAccessTokens returns AccessTokens whose tokens are valid for lifetime.
func NewAccessTokens(signingKey config.SigningKey, lifetime time.Duration) *AccessTokens {
	return &AccessTokens{
		key:      signingKey.DeriveKey("access token"),
		lifetime: lifetime,
		parser: jwt.NewParser(
			jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
			jwt.WithIssuer(tokenIssuer),
			jwt.WithExpirationRequired()),
	}
}

// IssueToken returns an access token for userID.
func (a *AccessTokens) IssueToken(userID uuid.UUID) (string, error) {
	return jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID:        uuid.NewString(),
		Issuer:    tokenIssuer,
		Subject:   userID.String(),
		ExpiresAt: jwt.NewNumericDate(time.Now().Add(a.lifetime)),
	}).SignedString(a.key)
}

// VerifyToken returns the identity in token, or an unauthorized problem.
func (a *AccessTokens) VerifyToken(token string) (Identity, error) {
	var claims jwt.RegisteredClaims
	if _, err := a.parser.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return a.key, nil }); err != nil {
		return Identity{}, problem.New(api.ProblemCodeUnauthorized, "the access token is missing, invalid or expired")
	}
	userID, err := uuid.Parse(claims.Subject)
	if err != nil {
		return Identity{}, problem.New(api.ProblemCodeUnauthorized, "the access token's subject is not a user ID")
	}
	return Identity{UserID: userID, ExpiresAt: claims.ExpiresAt.Time}, nil
}
