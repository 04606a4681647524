// Package storage keeps files in a bucket of an S3-compatible store.
package storage

import (
	"context"
	"errors"
	"io"
	"net"
	"net/http"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	awshttp "github.com/aws/aws-sdk-go-v2/aws/transport/http"
	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/aws-sdk-go-v2/service/s3/types"

	"tillbook/server/internal/apperror"
	"tillbook/server/internal/config"
)

const (
	connectTimeout  = 2 * time.Second
	responseTimeout = 5 * time.Second
	putTimeout      = 30 * time.Second
	deleteTimeout   = 2 * time.Second
)

// Bucket is one bucket. Its methods return an unavailable error when the store fails.
type Bucket struct {
	client *s3.Client
	name   string
}

// Object is a stored file that is being read.
type Object struct {
	Body        io.ReadCloser
	ContentType string
	Size        int64
}

// NewBucket makes no request, so the server starts while the store is down.
func NewBucket(cfg config.S3) *Bucket {
	return &Bucket{client: NewClient(cfg), name: cfg.Bucket}
}

// NewClient returns a client for the store of cfg.
func NewClient(cfg config.S3) *s3.Client {
	httpClient := awshttp.NewBuildableClient().
		WithDialerOptions(func(dialer *net.Dialer) { dialer.Timeout = connectTimeout }).
		WithTransportOptions(func(transport *http.Transport) { transport.ResponseHeaderTimeout = responseTimeout })
	return s3.New(s3.Options{
		BaseEndpoint: &cfg.Endpoint,
		Region:       cfg.Region,
		UsePathStyle: true,
		Credentials:  credentials.NewStaticCredentialsProvider(cfg.AccessKeyID, cfg.SecretAccessKey, ""),
		HTTPClient:   httpClient,
		// The app retries, and the SDK's backoff would delay the 503 that tells it to.
		Retryer: aws.NopRetryer{},
		// Not every S3-compatible store implements the optional checksums.
		RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired,
		ResponseChecksumValidation: aws.ResponseChecksumValidationWhenRequired,
	})
}

// Put stores content under key. The SDK seeks in it to find its length and to sign it.
func (b *Bucket) Put(ctx context.Context, key, contentType string, content io.ReadSeeker) error {
	ctx, cancel := context.WithTimeout(ctx, putTimeout)
	defer cancel()
	_, err := b.client.PutObject(ctx, &s3.PutObjectInput{Bucket: &b.name, Key: &key, ContentType: &contentType, Body: content})
	return describeError(err)
}

// Get opens the object under key.
func (b *Bucket) Get(ctx context.Context, key string) (Object, error) {
	output, err := b.client.GetObject(ctx, &s3.GetObjectInput{Bucket: &b.name, Key: &key})
	if _, isMissing := errors.AsType[*types.NoSuchKey](err); isMissing {
		refusal := apperror.NotFound("file")
		refusal.Cause = err
		return Object{}, refusal
	}
	if err != nil {
		return Object{}, describeError(err)
	}
	return Object{Body: output.Body, ContentType: aws.ToString(output.ContentType), Size: aws.ToInt64(output.ContentLength)}, nil
}

// Delete deletes the object under key, if there is one.
func (b *Bucket) Delete(ctx context.Context, key string) error {
	ctx, cancel := context.WithTimeout(ctx, deleteTimeout)
	defer cancel()
	_, err := b.client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: &b.name, Key: &key})
	return describeError(err)
}

func describeError(err error) error {
	if err != nil {
		return apperror.Unavailable("the file store is unavailable", err)
	}
	return nil
}
