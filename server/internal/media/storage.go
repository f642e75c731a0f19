// Package media accesses clips and thumbnails in S3-compatible storage.
package media

import (
	"cmp"
	"context"
	"fmt"
	"net/http"
	"strings"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	v4 "github.com/aws/aws-sdk-go-v2/aws/signer/v4"
	awshttp "github.com/aws/aws-sdk-go-v2/aws/transport/http"
	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/smithy-go/encoding/httpbinding"

	"tillsight/internal/config"
)

const (
	// URLLifetime is how long a signed URL stays valid.
	URLLifetime = time.Hour
	// responseHeaderTimeout allows for a server that answers CopyObject only once the copy is complete.
	responseHeaderTimeout = 2 * time.Minute
)

// Storage is one bucket.
type Storage struct {
	client          *s3.Client
	bucket          string
	region          string
	publicBucketURL string
	credentials     aws.Credentials
	signer          *v4.Signer
	now             func() time.Time
}

// SignedURL grants read access to one object until ExpiresAt.
type SignedURL struct {
	ExpiresAt time.Time
	URL       string
}

// NewClient returns a client with static credentials, which never queries the EC2 metadata service.
func NewClient(settings config.S3) *s3.Client {
	return s3.New(s3.Options{
		BaseEndpoint: &settings.Endpoint,
		Region:       settings.Region,
		Credentials:  credentials.NewStaticCredentialsProvider(settings.AccessKeyID, settings.SecretAccessKey, ""),
		UsePathStyle: true,
		HTTPClient: awshttp.NewBuildableClient().WithTransportOptions(func(transport *http.Transport) {
			transport.ResponseHeaderTimeout = responseHeaderTimeout
		}),
		// Most S3-compatible servers lack the checksums that the SDK sends by default.
		RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired,
		ResponseChecksumValidation: aws.ResponseChecksumValidationWhenRequired,
	})
}

// NewStorage makes no request, so the server starts while storage is down.
func NewStorage(settings config.S3, now func() time.Time) *Storage {
	return &Storage{
		client:          NewClient(settings),
		bucket:          settings.Bucket,
		region:          settings.Region,
		publicBucketURL: strings.TrimRight(cmp.Or(settings.PublicEndpoint, settings.Endpoint), "/") + "/" + settings.Bucket,
		credentials:     aws.Credentials{AccessKeyID: settings.AccessKeyID, SecretAccessKey: settings.SecretAccessKey},
		signer:          v4.NewSigner(func(options *v4.SignerOptions) { options.DisableURIPathEscaping = true }),
		now:             now,
	}
}

// SignURL presigns a GET request for key on the public endpoint, without contacting storage.
// It calls the signer directly: a feed page signs 50 URLs, and s3.PresignClient builds a middleware stack for each.
func (s *Storage) SignURL(ctx context.Context, key string) (SignedURL, error) {
	objectURL := fmt.Sprintf("%s/%s?X-Amz-Expires=%.0f", s.publicBucketURL, httpbinding.EscapePath(key, false), URLLifetime.Seconds())
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, objectURL, nil)
	if err != nil {
		return SignedURL{}, fmt.Errorf("build URL for key %q: %w", key, err)
	}
	signedAt := s.now().UTC().Truncate(time.Second)
	signedURL, _, err := s.signer.PresignHTTP(ctx, s.credentials, request, "UNSIGNED-PAYLOAD", "s3", s.region, signedAt)
	if err != nil {
		return SignedURL{}, fmt.Errorf("sign URL for key %q: %w", key, err)
	}
	return SignedURL{URL: signedURL, ExpiresAt: signedAt.Add(URLLifetime)}, nil
}
