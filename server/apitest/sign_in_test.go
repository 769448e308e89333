package apitest

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"

	"throughline/server/api"
	"throughline/server/internal/testinfra"
	"throughline/server/internal/testserver"
)

const email = "lee@throughline.test"

func getWrongCode(code string) string {
	if code == "000000" {
		return "000001"
	}
	return "000000"
}

func requestCode(server *testserver.Server, email, forwardedFor string) testserver.Response {
	requestHeaders := headers{"Content-Type": "application/json", "X-Forwarded-For": forwardedFor}
	return server.NewVisitor().SendBytes("POST", "/auth/code", requestHeaders, fmt.Appendf(nil, `{"email":%q}`, email))
}

func TestFirstSignInCreatesAnAccountWithoutARole(t *testing.T) {
	profile := startServer(t).SignIn(email).User

	assert.Equal(t, email, profile.Email)
	assert.Nil(t, profile.Role)
}

func TestEmailIgnoresCaseAndOuterSpaces(t *testing.T) {
	server := startServer(t)
	first := server.SignIn(email)
	server.RequestCode(" Lee@Throughline.TEST ")

	second := decode[api.SignIn](server.VerifyCode("LEE@throughline.test ", server.Mailbox.GetCode(email)))

	assert.Equal(t, first.User.ID, second.User.ID)
}

func TestMalformedEmailIsRefused(t *testing.T) {
	server := startServer(t)

	for _, malformed := range []string{"", "lee", "Lee <lee@throughline.test>", "a@b.test,c@d.test", "a@b.test\r\nBcc: c@d.test"} {
		requestCode(server, malformed, "").RequireProblem(400, "invalid_request")
	}
}

func TestCodeResponseIsTheSameForKnownAndUnknownEmails(t *testing.T) {
	server := startServer(t)
	server.SignIn(email)

	known, unknown := requestCode(server, email, ""), requestCode(server, "new@throughline.test", "")

	assert.Equal(t, known.Status, unknown.Status)
	assert.Equal(t, known.Body, unknown.Body)
}

func TestCodeIsNotStoredInPlainText(t *testing.T) {
	server := startServer(t)

	code := server.RequestCode(email)

	assert.Equal(t, 1, server.CountRows("sign_in_codes WHERE position(convert_to(?, 'UTF8') IN code_hash) = 0", code))
}

func TestCodeWorksOnceAmongConcurrentAttempts(t *testing.T) {
	server := startServer(t)
	code := server.RequestCode(email)

	counts := sendConcurrently(4, func(int) testserver.Response { return server.VerifyCode(email, code) })

	assert.Equal(t, map[int]int{200: 1, 400: 3}, counts)
}

func TestCodeIsValidForTenMinutes(t *testing.T) {
	server := startServer(t)
	youngCode, oldCode := server.RequestCode(email), server.RequestCode("old@throughline.test")

	server.ExecuteSQL("UPDATE sign_in_codes SET expires_at = expires_at - interval '9 minutes' WHERE email = ?", email)
	server.ExecuteSQL("UPDATE sign_in_codes SET expires_at = expires_at - interval '10 minutes' WHERE email <> ?", email)

	server.VerifyCode(email, youngCode).RequireStatus(200)
	server.VerifyCode("old@throughline.test", oldCode).RequireProblem(400, "invalid_code")
}

func TestCodeSurvivesFourWrongAttempts(t *testing.T) {
	server := startServer(t)
	code := server.RequestCode(email)

	sendConcurrently(4, func(int) testserver.Response { return server.VerifyCode(email, getWrongCode(code)) })

	server.VerifyCode(email, code).RequireStatus(200)
}

func TestCodeIsRefusedAfterFiveWrongAttempts(t *testing.T) {
	server := startServer(t)
	code := server.RequestCode(email)

	sendConcurrently(5, func(int) testserver.Response { return server.VerifyCode(email, getWrongCode(code)) })

	server.VerifyCode(email, code).RequireProblem(400, "invalid_code")
}

func TestNewCodeRestoresTheAttempts(t *testing.T) {
	server := startServer(t)
	wrongCode := getWrongCode(server.RequestCode(email))
	sendConcurrently(5, func(int) testserver.Response { return server.VerifyCode(email, wrongCode) })

	server.VerifyCode(email, server.RequestCode(email)).RequireStatus(200)
}

func TestCodeOfAnotherEmailIsRefused(t *testing.T) {
	server := startServer(t)

	server.VerifyCode("other@throughline.test", server.RequestCode(email)).RequireProblem(400, "invalid_code")
}

func TestEmailRateLimitCoversAllInstances(t *testing.T) {
	server := startServer(t, "CODE_REQUESTS_PER_EMAIL=1")
	server.RequestCode(email)

	response := requestCode(server.StartInstance("CODE_REQUESTS_PER_EMAIL=1"), email, "")

	response.RequireProblem(429, "rate_limited")
	assert.Regexp(t, `^3[56]\d\d$`, response.Header.Get("Retry-After"))
}

func TestRateLimitEndsWithItsWindow(t *testing.T) {
	server := startServer(t, "CODE_REQUESTS_PER_EMAIL=1")
	server.RequestCode(email)

	server.ExecuteSQL("UPDATE rate_limits SET expires_at = expires_at - interval '1 hour'")

	requestCode(server, email, "").RequireStatus(204)
}

func TestAddressRateLimitIgnoresForwardedForByDefault(t *testing.T) {
	server := startServer(t, "AUTH_REQUESTS_PER_ADDRESS=1")
	requestCode(server, "a@throughline.test", "192.0.2.1").RequireStatus(204)

	requestCode(server, "b@throughline.test", "192.0.2.2").RequireProblem(429, "rate_limited")
}

func TestAddressRateLimitUsesForwardedForFromATrustedProxy(t *testing.T) {
	server := startServer(t, "AUTH_REQUESTS_PER_ADDRESS=1", "TRUSTED_PROXIES=127.0.0.1")
	requestCode(server, "a@throughline.test", "192.0.2.1").RequireStatus(204)

	requestCode(server, "b@throughline.test", "192.0.2.2").RequireStatus(204)
}

func TestAddressRateLimitCountsAnIPv6PrefixAsOneClient(t *testing.T) {
	server := startServer(t, "AUTH_REQUESTS_PER_ADDRESS=1", "TRUSTED_PROXIES=127.0.0.1")
	requestCode(server, "a@throughline.test", "2001:db8::1").RequireStatus(204)

	requestCode(server, "b@throughline.test", "2001:db8::2").RequireProblem(429, "rate_limited")
}

func TestSMTPOutageIsReported(t *testing.T) {
	t.Parallel()
	deployment := testserver.NewDeployment(t, testinfra.CreateDatabase(t))
	proxy := testinfra.StartProxy(t, "smtp://"+deployment.Mailbox.Address+"?tls=none")
	proxy.SetDown(true)

	requestCode(deployment.StartInstance("SMTP_URL="+proxy.URL), email, "").RequireProblem(503, "mail_unavailable")
}

func TestCodeIsNotSentWithoutTLSByDefault(t *testing.T) {
	t.Parallel()
	deployment := testserver.NewDeployment(t, testinfra.CreateDatabase(t))

	requestCode(deployment.StartInstance("SMTP_URL=smtp://"+deployment.Mailbox.Address), email, "").RequireProblem(503, "mail_unavailable")

	assert.Empty(t, deployment.Mailbox.GetCode(email))
}
