package testinfra

import (
	"net/http/httptest"
	"testing"

	"github.com/aws/aws-sdk-go-v2/aws"
	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/require"

	"throughline/server/internal/media/storage"
)

// StartS3 returns the S3 storage on an in-memory S3 server. Its credentials
// are static, so the SDK never consults the instance metadata service.
func StartS3(tb testing.TB) *storage.S3 {
	tb.Helper()
	backend := s3mem.New()
	require.NoError(tb, backend.CreateBucket("media"))
	server := httptest.NewServer(gofakes3.New(backend).Server())
	tb.Cleanup(server.Close)
	awsConfig := aws.Config{Region: "us-east-1", Credentials: credentials.NewStaticCredentialsProvider("test", "test", "")}
	return storage.NewS3(awsConfig, "media", server.URL)
}
