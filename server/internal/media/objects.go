package media

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/url"
	"strings"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/aws-sdk-go-v2/service/s3/types"
)

const headObjectTimeout = 10 * time.Second

// ErrObjectNotFound means that GetObjectSize found no object with the key.
var ErrObjectNotFound = errors.New("object not found")

// CopyObject copies sourceKey to destinationKey inside the storage server.
func (s *Storage) CopyObject(ctx context.Context, sourceKey, destinationKey string) error {
	copySource := s.bucket + "/" + strings.ReplaceAll(url.QueryEscape(sourceKey), "+", "%20")
	_, err := s.client.CopyObject(ctx, &s3.CopyObjectInput{Bucket: &s.bucket, Key: &destinationKey, CopySource: &copySource})
	return wrapObjectError("copy", sourceKey, err)
}

// GetObjectSize returns the size of key in bytes. It precedes each transfer, because its timeout is much shorter.
func (s *Storage) GetObjectSize(ctx context.Context, key string) (int64, error) {
	ctx, cancel := context.WithTimeout(ctx, headObjectTimeout)
	defer cancel()
	output, err := s.client.HeadObject(ctx, &s3.HeadObjectInput{Bucket: &s.bucket, Key: &key})
	if _, isNotFound := errors.AsType[*types.NotFound](err); isNotFound {
		err = ErrObjectNotFound
	}
	if err != nil {
		return 0, wrapObjectError("get size of", key, err)
	}
	return aws.ToInt64(output.ContentLength), nil
}

// OpenObject streams key from offsetBytes to its end.
func (s *Storage) OpenObject(ctx context.Context, key string, offsetBytes int64) (io.ReadCloser, error) {
	input := &s3.GetObjectInput{Bucket: &s.bucket, Key: &key}
	if offsetBytes > 0 {
		input.Range = new(fmt.Sprintf("bytes=%d-", offsetBytes))
	}
	output, err := s.client.GetObject(ctx, input)
	if err != nil {
		return nil, wrapObjectError("read", key, err)
	}
	return output.Body, nil
}

// DeletePrefix deletes the objects whose keys start with prefix, up to 1,000 of them.
func (s *Storage) DeletePrefix(ctx context.Context, prefix string) error {
	listing, err := s.client.ListObjectsV2(ctx, &s3.ListObjectsV2Input{Bucket: &s.bucket, Prefix: &prefix})
	if err != nil {
		return fmt.Errorf("list prefix %q: %w", prefix, err)
	}
	for _, object := range listing.Contents {
		if _, err := s.client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: &s.bucket, Key: object.Key}); err != nil {
			return wrapObjectError("delete", *object.Key, err)
		}
	}
	return nil
}

func wrapObjectError(operation, key string, err error) error {
	if err == nil {
		return nil
	}
	return fmt.Errorf("%s key %q: %w", operation, key, err)
}
