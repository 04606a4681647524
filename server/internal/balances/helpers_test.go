package balances_test

import (
	"encoding/json"
	"maps"
	"net/http"
	"time"

	"github.com/google/uuid"

	"tillbook/server/api"
	"tillbook/server/internal/apitest"
)

const day = 24 * time.Hour

func buildAdjustment(amount, effectiveOn string, overrides ...apitest.Body) apitest.Body {
	body := apitest.Body{"id": uuid.New(), "kind": "correction", "amount": json.Number(amount), "effectiveOn": effectiveOn, "reason": "Audit finding"}
	for _, override := range overrides {
		maps.Copy(body, override)
	}
	return body
}

func postAdjustment(client *apitest.Client, dealer api.Dealer, body apitest.Body) *apitest.Response {
	return client.Post("/dealers/"+dealer.ID.String()+"/adjustments", body)
}

func createAdjustment(s *apitest.Supplier, dealer api.Dealer, amount, effectiveOn string) {
	postAdjustment(s.Admin, dealer, buildAdjustment(amount, effectiveOn)).RequireStatus(http.StatusCreated)
}

func getBalance(client *apitest.Client, dealer api.Dealer) api.Balance {
	return apitest.Decode[api.Balance](client.Get("/dealers/"+dealer.ID.String()+"/balance"), http.StatusOK)
}

func getStatement(client *apitest.Client, dealer api.Dealer, query string) api.Statement {
	return apitest.Decode[api.Statement](client.Get("/dealers/"+dealer.ID.String()+"/statement?"+query), http.StatusOK)
}

// listAllEntries follows the cursors of pages that are small enough for a test to cross their boundaries.
func listAllEntries(client *apitest.Client, dealer api.Dealer) []api.StatementEntry {
	page := getStatement(client, dealer, "limit=3")
	entries := page.Items
	for page.NextCursor != nil {
		page = getStatement(client, dealer, "limit=3&cursor="+*page.NextCursor)
		entries = append(entries, page.Items...)
	}
	return entries
}

func listBucketAmounts(balance api.Balance) []string {
	var amounts []string
	for _, bucket := range balance.AgeingBuckets {
		amounts = append(amounts, bucket.Amount.String())
	}
	return amounts
}
