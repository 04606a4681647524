package search_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tillbook/server/internal/apitest"
	"tillbook/server/internal/search"
)

func TestNormalizeAgreesWithTheApp(t *testing.T) {
	vectors := apitest.ReadVectors[struct {
		Normalization []struct{ Name, Input, Expected string }
	}](t, "search.json")

	for _, vector := range vectors.Normalization {
		t.Run(vector.Name, func(t *testing.T) {
			assert.Equal(t, vector.Expected, search.Normalize(vector.Input))
		})
	}
}
