package input_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	gomail "github.com/wneessen/go-mail"

	"tillbook/server/internal/apitest"
	"tillbook/server/internal/apperror"
	"tillbook/server/internal/input"
)

func TestCleanTextComposesAndCollapses(t *testing.T) {
	assert.Equal(t, "Caf\u00e9 Agro", input.CleanText(" Cafe\u0301\u00a0\n Agro\t"))
}

func FuzzAcceptedEmailCanBeMailed(f *testing.F) {
	apitest.AddSeeds(f, "asha.patil@example.com", " Ravi+sales@Example.co.in ")

	f.Fuzz(func(t *testing.T, email string) {
		var fieldErrors apperror.FieldErrors

		cleaned := input.CleanEmail(&fieldErrors, "email", email)

		if fieldErrors.Err() == nil {
			assert.NoError(t, gomail.NewMsg().To(cleaned))
			assert.NotRegexp(t, `[\r\n]`, cleaned)
		}
	})
}
