package config

import (
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var requiredSettings = []string{
	"DATABASE_URL=postgres://127.0.0.1/throughline",
	"REDIS_URL=redis://127.0.0.1",
	"SMTP_URL=smtp://127.0.0.1",
	"MAIL_FROM=no-reply@throughline.test",
	"SIGNING_KEY=0123456789abcdef0123456789abcdef",
	"PUBLIC_URL=https://api.throughline.test",
	"STORAGE_DIRECTORY=media",
}

func TestDefaultsTrustNoProxyOrOriginAndExposeNoMetrics(t *testing.T) {
	settings, err := LoadServer(requiredSettings)

	require.NoError(t, err)
	assert.Empty(t, settings.TrustedProxies)
	assert.Empty(t, settings.CORSOrigins)
	assert.Empty(t, settings.MetricsAddress)
}

func TestMissingSettingIsNamedInTheError(t *testing.T) {
	for index, setting := range requiredSettings {
		name, _, _ := strings.Cut(setting, "=")

		_, err := LoadServer(slices.Delete(slices.Clone(requiredSettings), index, index+1))

		assert.ErrorContains(t, err, name)
	}
}

func TestInvalidSettingIsNamedInTheError(t *testing.T) {
	for _, setting := range []string{
		"SIGNING_KEY=short", "PUBLIC_URL=api.throughline.test", "CORS_ORIGINS=*", "S3_BUCKET=beside-a-directory",
		"ACCESS_TOKEN_TTL=0s", "STORAGE_LIMIT_BYTES=-1", "DATABASE_MAX_CONNECTIONS=1",
	} {
		name, _, _ := strings.Cut(setting, "=")

		_, err := LoadServer(append(slices.Clone(requiredSettings), setting))

		assert.ErrorContains(t, err, name)
	}
}

func TestKeysForDifferentPurposesDiffer(t *testing.T) {
	root := SigningKey("0123456789abcdef0123456789abcdef")

	assert.NotEqual(t, root.DeriveKey("access token"), root.DeriveKey("media URL"))
}
