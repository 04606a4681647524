// Package config reads the server's settings from environment variables. .env.example describes each one.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/netip"

	"github.com/caarlos0/env/v11"
	"golang.org/x/crypto/bcrypt"
	"golang.org/x/mod/semver"
)

const minSecretLength = 32

// Config is the complete configuration of a server.
type Config struct {
	Database       Database
	HTTPAddr       string         `env:"HTTP_ADDR" envDefault:":8080"`
	JWTSecret      string         `env:"JWT_SECRET,notEmpty"`
	BcryptCost     int            `env:"BCRYPT_COST" envDefault:"11"`
	RedisURL       string         `env:"REDIS_URL,notEmpty"`
	S3             S3             `envPrefix:"S3_"`
	SMTP           SMTP           `envPrefix:"SMTP_"`
	TrustedProxies []netip.Prefix `env:"TRUSTED_PROXIES"`
	AllowedOrigins []string       `env:"ALLOWED_ORIGINS"`
	MinAppVersion  string         `env:"MIN_APP_VERSION"`
	LogLevel       slog.Level     `env:"LOG_LEVEL" envDefault:"info"`
}

// Database locates PostgreSQL.
type Database struct {
	URL      string `env:"DATABASE_URL,notEmpty"`
	PoolSize int    `env:"DATABASE_POOL_SIZE" envDefault:"8"`
}

// S3 locates the bucket that holds receipts.
type S3 struct {
	Endpoint        string `env:"ENDPOINT,notEmpty"`
	Region          string `env:"REGION" envDefault:"us-east-1"`
	Bucket          string `env:"BUCKET,notEmpty"`
	AccessKeyID     string `env:"ACCESS_KEY_ID,notEmpty"`
	SecretAccessKey string `env:"SECRET_ACCESS_KEY,notEmpty"`
}

// SMTP locates the mail server.
type SMTP struct {
	Host     string `env:"HOST,notEmpty"`
	Port     int    `env:"PORT" envDefault:"587"`
	Security string `env:"SECURITY" envDefault:"starttls"`
	Username string `env:"USERNAME"`
	Password string `env:"PASSWORD"`
	From     string `env:"FROM,notEmpty"`
}

// Load parses variables. Its error names every variable that is missing.
func Load(variables map[string]string) (Config, error) {
	cfg, err := env.ParseAsWithOptions[Config](env.Options{Environment: variables})
	if err != nil {
		return Config{}, err
	}
	return cfg, cfg.validate()
}

// LoadDatabase parses only the database settings, which are all that a migration needs.
func LoadDatabase(variables map[string]string) (Database, error) {
	return env.ParseAsWithOptions[Database](env.Options{Environment: variables})
}

func (c Config) validate() error {
	var problems []error
	if len(c.JWTSecret) < minSecretLength {
		problems = append(problems, fmt.Errorf("JWT_SECRET must have at least %d characters", minSecretLength))
	}
	if c.BcryptCost < bcrypt.MinCost || c.BcryptCost > bcrypt.MaxCost {
		problems = append(problems, fmt.Errorf("BCRYPT_COST must be from %d to %d", bcrypt.MinCost, bcrypt.MaxCost))
	}
	if c.Database.PoolSize < 2 {
		problems = append(problems, errors.New("DATABASE_POOL_SIZE must be at least 2"))
	}
	if c.MinAppVersion != "" && !semver.IsValid("v"+c.MinAppVersion) {
		problems = append(problems, fmt.Errorf("MIN_APP_VERSION %q is not a version such as 1.2.0", c.MinAppVersion))
	}
	return errors.Join(problems...)
}
