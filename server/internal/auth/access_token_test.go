package auth

import (
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestIssuedTokenIdentifiesItsUser(t *testing.T) {
	tokens, userID := NewAccessTokens("key", time.Hour), uuid.New()
	token, err := tokens.IssueToken(userID)
	require.NoError(t, err)

	identity, err := tokens.VerifyToken(token)

	require.NoError(t, err)
	assert.Equal(t, userID, identity.UserID)
}

func TestInvalidTokenIsRefused(t *testing.T) {
	tokens := NewAccessTokens("key", time.Hour)
	future, past := jwt.NewNumericDate(time.Now().Add(time.Hour)), jwt.NewNumericDate(time.Now().Add(-time.Second))

	for name, testCase := range map[string]struct {
		method    jwt.SigningMethod
		key       any
		expiresAt *jwt.NumericDate
	}{
		"algorithm none":    {jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType, future},
		"another algorithm": {jwt.SigningMethodHS512, tokens.key, future},
		"another key":       {jwt.SigningMethodHS256, []byte("another key"), future},
		"expired":           {jwt.SigningMethodHS256, tokens.key, past},
		"no expiry":         {jwt.SigningMethodHS256, tokens.key, nil},
	} {
		t.Run(name, func(t *testing.T) {
			claims := jwt.RegisteredClaims{Issuer: tokenIssuer, Subject: uuid.NewString(), ExpiresAt: testCase.expiresAt}
			token, err := jwt.NewWithClaims(testCase.method, claims).SignedString(testCase.key)
			require.NoError(t, err)

			_, err = tokens.VerifyToken(token)

			assert.ErrorContains(t, err, "unauthorized")
		})
	}
}
