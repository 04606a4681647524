package apitest

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/stretchr/testify/require"
)

// ReadVectors reads a file of api/vectors, for a test in a package directly under internal.
func ReadVectors[T any](t *testing.T, fileName string) T {
	t.Helper()
	document, err := os.ReadFile("../../api/vectors/" + fileName)
	require.NoError(t, err)
	var vectors T
	require.NoError(t, json.Unmarshal(document, &vectors))
	return vectors
}
