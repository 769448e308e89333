package apitest

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"throughline/server/api"
	"throughline/server/internal/testserver"
)

func refreshTokens(server *testserver.Server, refreshToken string) testserver.Response {
	return server.NewVisitor().SendJSON("POST", "/auth/refresh", object{"refreshToken": refreshToken})
}

func TestRefreshRotatesBothTokens(t *testing.T) {
	server := startServer(t)
	client := server.SignIn(email)

	tokens := decode[api.Tokens](refreshTokens(server, client.RefreshToken))

	assert.NotEqual(t, client.RefreshToken, tokens.RefreshToken)
	client.AccessToken = tokens.AccessToken
	assert.Equal(t, email, decode[api.Profile](client.Get("/me")).Email)
}

func TestRefreshCanBeRepeatedAfterALostResponse(t *testing.T) {
	server := startServer(t)
	original := server.SignIn(email).RefreshToken
	lost := decode[api.Tokens](refreshTokens(server, original))

	repeated := decode[api.Tokens](refreshTokens(server, original))

	assert.Equal(t, lost.RefreshToken, repeated.RefreshToken)
}

func TestReusingASupersededRefreshTokenRevokesTheSession(t *testing.T) {
	server := startServer(t)
	first := server.SignIn(email).RefreshToken
	second := decode[api.Tokens](refreshTokens(server, first)).RefreshToken
	third := decode[api.Tokens](refreshTokens(server, second)).RefreshToken

	refreshTokens(server, first).RequireProblem(401, "invalid_refresh_token")

	refreshTokens(server, third).RequireProblem(401, "invalid_refresh_token")
}

func TestForgedRefreshTokenIsRefusedAndLeavesTheSessionIntact(t *testing.T) {
	server := startServer(t)
	token := server.SignIn(email).RefreshToken

	refreshTokens(server, strings.Replace(token, ".0.", ".1.", 1)).RequireProblem(401, "invalid_refresh_token")

	refreshTokens(server, token).RequireStatus(200)
}

func TestExpiredSessionCannotRefresh(t *testing.T) {
	server := startServer(t)
	token := server.SignIn(email).RefreshToken

	server.ExecuteSQL("UPDATE sessions SET expires_at = expires_at - interval '91 days'")

	refreshTokens(server, token).RequireProblem(401, "invalid_refresh_token")
}

func TestSignOutRevokesOnlyThatDevice(t *testing.T) {
	server := startServer(t)
	phone, tablet := server.SignIn(email), server.SignIn(email)

	phone.SendJSON("POST", "/auth/sign-out", object{"refreshToken": phone.RefreshToken}).RequireStatus(204)

	refreshTokens(server, phone.RefreshToken).RequireProblem(401, "invalid_refresh_token")
	refreshTokens(server, tablet.RefreshToken).RequireStatus(200)
}
