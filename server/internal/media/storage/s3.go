package storage

import (
	"context"
	"errors"
	"fmt"
	"io"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	awsconfig "github.com/aws/aws-sdk-go-v2/config"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/aws-sdk-go-v2/service/s3/types"
	"github.com/google/uuid"
	tusd "github.com/tus/tusd/v2/pkg/handler"
	"github.com/tus/tusd/v2/pkg/s3store"

	"throughline/server/internal/config"
)

// S3 keeps files in a bucket, and receives them as multipart uploads.
type S3 struct {
	s3store.S3Store
	client *s3.Client
}

// NewS3 returns a storage on bucket. A non-empty endpoint selects an S3-compatible service.
func NewS3(awsConfig aws.Config, bucket, endpoint string) *S3 {
	client := s3.NewFromConfig(awsConfig, func(options *s3.Options) {
		// Several S3-compatible services reject the SDK's optional checksums.
		options.RequestChecksumCalculation = aws.RequestChecksumCalculationWhenRequired
		options.ResponseChecksumValidation = aws.ResponseChecksumValidationWhenRequired
		if endpoint != "" {
			options.BaseEndpoint = &endpoint
			options.UsePathStyle = true
		}
	})
	store := s3store.New(bucket, client)
	// tusd rewrites the trailing incomplete part on every request. The smallest
	// part size keeps that cheap for the app's 1 MB chunks.
	store.PreferredPartSize = store.MinPartSize
	return &S3{S3Store: store, client: client}
}

func openS3(ctx context.Context, settings config.Storage) (*S3, error) {
	awsConfig, err := awsconfig.LoadDefaultConfig(ctx)
	if err != nil {
		return nil, fmt.Errorf("load AWS configuration: %w", err)
	}
	if awsConfig.Region == "" {
		return nil, errors.New("AWS_REGION must be set together with S3_BUCKET")
	}
	return NewS3(awsConfig, settings.S3Bucket, settings.S3Endpoint), nil
}

// FinalizeUpload completes the multipart upload if a crash after its last part left it open.
func (s *S3) FinalizeUpload(ctx context.Context, fileID uuid.UUID, upload tusd.Upload) error {
	_, err := s.client.HeadObject(ctx, &s3.HeadObjectInput{Bucket: &s.Bucket, Key: new(fileID.String())})
	if _, isMissing := errors.AsType[*types.NotFound](err); isMissing {
		return upload.FinishUpload(ctx)
	}
	return err
}

// OpenFile implements Storage.
func (s *S3) OpenFile(ctx context.Context, fileID uuid.UUID, sizeBytes int64) (io.ReadSeekCloser, error) {
	return &rangeReader{sizeBytes: sizeBytes, openAt: func(offset int64) (io.ReadCloser, error) {
		object, err := s.client.GetObject(ctx, &s3.GetObjectInput{
			Bucket: &s.Bucket, Key: new(fileID.String()), Range: new(fmt.Sprintf("bytes=%d-", offset)),
		})
		if err != nil {
			return nil, fmt.Errorf("get object %s at offset %d: %w", fileID, offset, err)
		}
		return object.Body, nil
	}}, nil
}

// DeleteFile implements Storage.
func (s *S3) DeleteFile(ctx context.Context, fileID uuid.UUID) error {
	for _, suffix := range objectSuffixes {
		key := fileID.String() + suffix
		if _, err := s.client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: &s.Bucket, Key: &key}); err != nil {
			return fmt.Errorf("delete object %s: %w", key, err)
		}
	}
	return nil
}

// WalkFiles implements Storage.
func (s *S3) WalkFiles(ctx context.Context, cutoff time.Time, visit func([]uuid.UUID) error) error {
	paginator := s3.NewListObjectsV2Paginator(s.client, &s3.ListObjectsV2Input{Bucket: &s.Bucket})
	for paginator.HasMorePages() {
		page, err := paginator.NextPage(ctx)
		if err != nil {
			return fmt.Errorf("list bucket %s: %w", s.Bucket, err)
		}
		var fileIDs []uuid.UUID
		for _, object := range page.Contents {
			if fileID, isOwnObject := parseObjectName(aws.ToString(object.Key)); isOwnObject && aws.ToTime(object.LastModified).Before(cutoff) {
				fileIDs = append(fileIDs, fileID)
			}
		}
		if err := visit(fileIDs); err != nil {
			return err
		}
	}
	return nil
}
