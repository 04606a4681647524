package config_test

import (
	"maps"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tillbook/server/internal/config"
)

var requiredVariables = map[string]string{
	"DATABASE_URL":         "postgres://127.0.0.1/tillbook",
	"JWT_SECRET":           strings.Repeat("s", 32),
	"REDIS_URL":            "redis://127.0.0.1",
	"S3_ENDPOINT":          "http://127.0.0.1:8333",
	"S3_BUCKET":            "receipts",
	"S3_ACCESS_KEY_ID":     "key",
	"S3_SECRET_ACCESS_KEY": "secret",
	"SMTP_HOST":            "127.0.0.1",
	"SMTP_FROM":            "tillbook@example.com",
}

func TestRequiredVariablesSuffice(t *testing.T) {
	_, err := config.Load(requiredVariables)

	assert.NoError(t, err)
}

func TestErrorNamesEveryMissingVariable(t *testing.T) {
	_, err := config.Load(map[string]string{})

	require.Error(t, err)
	for name := range requiredVariables {
		assert.ErrorContains(t, err, name)
	}
}

func TestErrorNamesAnInvalidVariable(t *testing.T) {
	invalidValues := map[string]string{"JWT_SECRET": "short", "BCRYPT_COST": "99", "DATABASE_POOL_SIZE": "1", "MIN_APP_VERSION": "latest"}
	for name, value := range invalidValues {
		variables := maps.Clone(requiredVariables)
		variables[name] = value

		_, err := config.Load(variables)

		assert.ErrorContains(t, err, name)
	}
}
