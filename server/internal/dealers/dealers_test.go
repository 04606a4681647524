package dealers_test

import (
	"encoding/json"
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tillbook/server/api"
	"tillbook/server/internal/apitest"
)

func listDealers(client *apitest.Client, query string) api.DealerPage {
	return apitest.Decode[api.DealerPage](client.Get("/dealers?"+query), http.StatusOK)
}

func getNames(page api.DealerPage) []string {
	names := []string{}
	for _, dealer := range page.Items {
		names = append(names, dealer.Name)
	}
	return names
}

func updateDealer(server *apitest.Server, id uuid.UUID, fields apitest.Body) *apitest.Response {
	return server.Superadmin.Patch("/dealers/"+id.String(), fields)
}

func TestDealersArePagedByNameIgnoringCase(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	server.CreateDealer("Chetak Seeds")
	server.CreateDealer("balaji Agro", apitest.Body{"region": "Pune"})
	server.CreateDealer("balaji Agro")
	server.CreateDealer("Anand Krishi")

	firstPage := listDealers(server.Superadmin, "limit=2")
	lastPage := listDealers(server.Superadmin, "limit=2&cursor="+*firstPage.NextCursor)

	assert.Equal(t, []string{"Anand Krishi", "balaji Agro"}, getNames(firstPage))
	assert.Equal(t, []string{"balaji Agro", "Chetak Seeds"}, getNames(lastPage))
	assert.NotEqual(t, firstPage.Items[1].ID, lastPage.Items[0].ID)
	assert.Nil(t, lastPage.NextCursor)
}

func TestDealerSearchIsANormalizedSubstringMatch(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	for _, name := range []string{"Green Valley Agro", "100% Organic", "राम एग्रो", "रमा एग्रो"} {
		server.CreateDealer(name)
	}

	expectedNamesByQuery := map[string][]string{
		" VALLEY   agro": {"Green Valley Agro"},
		"ｇｒｅｅｎ":          {"Green Valley Agro"},
		"%":              {"100% Organic"},
		"_":              {},
		"राम":            {"राम एग्रो"},
	}
	for query, expected := range expectedNamesByQuery {
		assert.Equal(t, expected, getNames(listDealers(server.Superadmin, "q="+url.QueryEscape(query))), query)
	}
}

func TestDeactivatedDealerLeavesTheActiveList(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	server.CreateDealer("Open Agro")

	updateDealer(server, server.CreateDealer("Closed Agro").ID, apitest.Body{"active": false}).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"Open Agro"}, getNames(listDealers(server.Superadmin, "active=true")))
}

func TestDealerUserReadsOnlyTheirOwnDealer(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	otherDealer := server.CreateDealer("Other Agro")
	dealerUser := server.CreateDealerUser(server.CreateDealer("Own Agro").ID, apitest.DealerFlags{})

	assert.Equal(t, []string{"Own Agro"}, getNames(listDealers(dealerUser, "")))
	dealerUser.Get("/dealers/"+otherDealer.ID.String()).RequireError(http.StatusNotFound, "not_found")
}

func TestRepSeesTheCreditLimitOfTheirOwnDealersOnly(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	rep := server.CreateUser(api.RoleRep)
	server.CreateDealer("A Own Agro", apitest.Body{"creditLimit": 5000, "repId": rep.ID})
	otherDealer := server.CreateDealer("B Other Agro", apitest.Body{"creditLimit": 7000})

	dealers := listDealers(rep, "").Items

	assert.Equal(t, "5000", dealers[0].CreditLimit.String())
	assert.Nil(t, dealers[1].CreditLimit)
	assert.Nil(t, apitest.Decode[api.Dealer](rep.Get("/dealers/"+otherDealer.ID.String()), http.StatusOK).CreditLimit)
}

func TestUpdateKeepsAbsentFieldsAndClearsNullOnes(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	rep := server.CreateUser(api.RoleRep)
	dealer := server.CreateDealer("Green Valley Agro", apitest.Body{"creditLimit": 5000, "repId": rep.ID})

	updated := apitest.Decode[api.Dealer](updateDealer(server, dealer.ID, apitest.Body{"creditLimit": nil}), http.StatusOK)

	assert.Nil(t, updated.CreditLimit)
	assert.Equal(t, &rep.Name, updated.RepName)
}

func TestDealerOfADisabledRepCanStillBeEdited(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	rep := server.CreateUser(api.RoleRep)
	dealer := server.CreateDealer("Green Valley Agro", apitest.Body{"repId": rep.ID})
	server.Superadmin.Patch("/users/"+rep.ID.String(), apitest.Body{"active": false}).RequireStatus(http.StatusOK)

	updateDealer(server, dealer.ID, apitest.Body{"phone": "98220 12345", "repId": rep.ID}).RequireStatus(http.StatusOK)
}

func TestInvalidDealerIsRefusedAtTheField(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	server.CreateDealer("Green Valley Agro")
	dealer := server.CreateDealer("Other Agro")
	testCases := []struct {
		field        string
		value        any
		expectedCode string
	}{
		{"name", " ", "required"},
		{"name", " green  VALLEY agro", "duplicate"},
		{"creditLimit", -1, "too_small"},
		{"creditLimit", json.Number("1000000000000"), "too_large"},
		{"creditLimit", json.Number("1.005"), "too_many_decimals"},
		{"repId", uuid.New(), "not_found"},
		{"repId", server.Superadmin.ID, "not_found"},
	}
	for _, testCase := range testCases {
		response := updateDealer(server, dealer.ID, apitest.Body{testCase.field: testCase.value})

		assert.Equal(t, testCase.expectedCode, response.RequireFieldError(http.StatusUnprocessableEntity, testCase.field).Code)
	}
}

func TestLargestCreditLimitIsStoredExactly(t *testing.T) {
	t.Parallel()

	dealer := apitest.StartServer(t).CreateDealer("Green Valley Agro", apitest.Body{"creditLimit": json.Number("999999999999.99")})

	assert.Equal(t, "999999999999.99", dealer.CreditLimit.String())
}
