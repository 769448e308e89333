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

// S3Bucket is the bucket that StartS3Server creates.
const S3Bucket = "media"

// StartS3Server runs an in-memory S3 server until the test ends, and returns its URL.
func StartS3Server(tb testing.TB) string {
	tb.Helper()
	backend := s3mem.New()
	require.NoError(tb, backend.CreateBucket(S3Bucket))
	server := httptest.NewServer(gofakes3.New(backend).Server())
	tb.Cleanup(server.Close)
	return server.URL
}

// StartS3 returns the S3 storage on a new server. Its credentials are static,
// so the SDK never consults the instance metadata service.
func StartS3(tb testing.TB) *storage.S3 {
	tb.Helper()
	awsConfig := aws.Config{Region: "us-east-1", Credentials: credentials.NewStaticCredentialsProvider("test", "test", "")}
	return storage.NewS3(awsConfig, S3Bucket, StartS3Server(tb))
}
