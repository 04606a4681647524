// Package standins runs Redis, S3 and SMTP in process, on loopback, for development and tests.
package standins

import (
	"context"
	"errors"
	"fmt"
	"maps"
	"net/http/httptest"

	"github.com/alicebob/miniredis/v2"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"

	"tillbook/server/internal/config"
	"tillbook/server/internal/storage"
)

var defaults = map[string]string{
	"JWT_SECRET":           "a-secret-for-development-and-tests-only",
	"S3_BUCKET":            "tillbook-receipts",
	"S3_ACCESS_KEY_ID":     "development",
	"S3_SECRET_ACCESS_KEY": "development",
	"SMTP_FROM":            "Tillbook <tillbook@example.com>",
	"SMTP_SECURITY":        "none",
}

// StandIns are the running stand-ins, and the configuration that points a server at them.
type StandIns struct {
	Variables map[string]string
	Config    config.Config

	stopFunctions []func()
}

// Start completes variables with development defaults, and starts a stand-in for each of REDIS_URL,
// S3_ENDPOINT and SMTP_HOST that is unset. The SMTP stand-in passes each mail to onMail.
func Start(ctx context.Context, variables map[string]string, onMail func(Mail)) (*StandIns, error) {
	standIns := &StandIns{Variables: maps.Clone(defaults)}
	for name, value := range variables {
		if value != "" {
			standIns.Variables[name] = value
		}
	}
	if err := standIns.start(ctx, onMail); err != nil {
		standIns.Stop()
		return nil, err
	}
	return standIns, nil
}

// Stop stops the stand-ins.
func (s *StandIns) Stop() {
	for _, stop := range s.stopFunctions {
		stop()
	}
}

func (s *StandIns) start(ctx context.Context, onMail func(Mail)) (err error) {
	if s.Variables["REDIS_URL"] == "" {
		if err := s.startRedis(); err != nil {
			return err
		}
	}
	if s.Variables["S3_ENDPOINT"] == "" {
		server := httptest.NewServer(gofakes3.New(s3mem.New()).Server())
		s.stopFunctions = append(s.stopFunctions, server.Close)
		s.Variables["S3_ENDPOINT"] = server.URL
	}
	if s.Variables["SMTP_HOST"] == "" {
		if err := s.startSMTP(ctx, onMail); err != nil {
			return err
		}
	}
	if s.Config, err = config.Load(s.Variables); err != nil {
		return err
	}
	return createBucket(ctx, s.Config.S3)
}

func (s *StandIns) startRedis() error {
	server, err := miniredis.Run()
	if err != nil {
		return fmt.Errorf("start the Redis stand-in: %w", err)
	}
	s.stopFunctions = append(s.stopFunctions, server.Close)
	s.Variables["REDIS_URL"] = "redis://" + server.Addr()
	return nil
}

func createBucket(ctx context.Context, cfg config.S3) error {
	client := storage.NewClient(cfg)
	_, createErr := client.CreateBucket(ctx, &s3.CreateBucketInput{Bucket: &cfg.Bucket})
	// Creating fails when the bucket exists, with an error that differs between servers.
	if _, err := client.HeadBucket(ctx, &s3.HeadBucketInput{Bucket: &cfg.Bucket}); err != nil {
		return fmt.Errorf("create S3_BUCKET: %w", errors.Join(createErr, err))
	}
	return nil
}
