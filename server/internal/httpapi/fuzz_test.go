package httpapi_test

import (
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"tillbook/server/internal/apitest"
)

func FuzzOrderBody(f *testing.F) {
	server := apitest.StartServer(f)
	dealer, product := server.CreateDealer("Green Valley Agro"), server.CreateProduct("Urea", "250.50")
	apitest.AddSeeds(f, fmt.Sprintf(
		`{"dealerId":"%s","lines":[{"productId":"%s","qty":10.125,"unitPrice":250.50}],"note":"Before Friday","shouldSubmit":true}`,
		dealer.ID, product.ID))

	f.Fuzz(func(t *testing.T, body string) {
		assert.Less(t, server.Superadmin.WithTest(t).Post("/orders", []byte(body)).Status, http.StatusInternalServerError)
	})
}

func FuzzOrderListParameter(f *testing.F) {
	server := apitest.StartServer(f)
	apitest.AddSeeds(f, "q=green valley", "status=submitted,ready", "from=2026-03-01")

	f.Fuzz(func(t *testing.T, parameter string) {
		name, value, _ := strings.Cut(parameter, "=")

		response := server.Superadmin.WithTest(t).Get("/orders?" + url.Values{name: {value}}.Encode())

		assert.Less(t, response.Status, http.StatusInternalServerError)
	})
}
