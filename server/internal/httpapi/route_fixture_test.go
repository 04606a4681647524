package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tillbook/server/api"
	"tillbook/server/internal/apitest"
)

var receiptFile = []byte("\x89PNG\r\n\x1a\n receipt")

// fixture is a supplier with an order in production, a collection, an expense, and a vehicle of the rep.
type fixture struct {
	*apitest.Supplier
	t         *testing.T
	vehicleID uuid.UUID
	// caller is the user for whom a request is prepared.
	caller *apitest.Client
}

func startFixture(t *testing.T) fixture {
	s := apitest.StartSupplier(t)
	s.CreateOrder(s.Rep, api.OrderStatusInProduction)
	s.CreateCollection(s.Rep, api.CollectionStatusConfirmed)
	s.CreateExpense(s.Rep, api.ExpenseStatusApproved)
	return fixture{Supplier: s, t: t, vehicleID: s.CreateVehicle(s.Rep.ID, 42000)}
}

// listCallers returns the clients in the order of statuses.
func (f fixture) listCallers() []*apitest.Client {
	return []*apitest.Client{f.NewAnonymousClient(), f.Rep, f.DealerUser, f.Factory, f.Admin, f.Superadmin}
}

func (f fixture) inviteRep() api.User {
	body := apitest.Body{"name": "Ravi", "email": apitest.CreateEmail(), "role": "rep"}
	return apitest.Decode[api.User](f.Superadmin.Post("/users", body), http.StatusCreated)
}

// createSessionToken returns another token of the caller, or none if they are signed out.
func (f fixture) createSessionToken() string {
	if f.caller.Token == "" {
		return ""
	}
	signIn, err := f.App.Services.Auth.CreateSession(f.t.Context(), f.caller.ID)
	require.NoError(f.t, err)
	return signIn.Token
}

func (f fixture) buildMaintenance() apitest.Body {
	return f.BuildExpense(apitest.Body{
		"category": "vehicle_maintenance", "subcategories": []string{"tyre"}, "vehicleId": f.vehicleID, "odometerKm": 42300,
	})
}

func (f fixture) createDraftExpense() uuid.UUID {
	return f.CreateExpense(f.Rep, api.ExpenseStatusDraft).ID
}

func (f fixture) createExpenseWithReceipt() uuid.UUID {
	id := f.createDraftExpense()
	f.Rep.Upload("/expenses/"+id.String()+"/receipt", "receipt.png", receiptFile).RequireStatus(http.StatusOK)
	return id
}

func buildRejection() apitest.Body {
	return apitest.Body{"to": "rejected", "reason": apitest.RejectionReason}
}

// request is the part of a request that the contract doesn't fix.
type request struct {
	id    uuid.UUID
	query string
	body  any
	file  []byte
	// token, if set, replaces the caller's.
	token string
}

func sendNothing(fixture) request { return request{} }

func sendDealerID(f fixture) request { return request{id: f.Dealer.ID} }

func sendBody(body apitest.Body) func(fixture) request {
	return func(fixture) request { return request{body: body} }
}

func sendQuery(query string) func(fixture) request {
	return func(fixture) request { return request{query: query} }
}

func sendFile(content string) func(fixture) request {
	return func(fixture) request { return request{file: []byte(content)} }
}

// endpoint is an operation of the contract, with its row of routes.
type endpoint struct {
	route
	*openapi3.Operation
	method, pathTemplate string
}

// listEndpoints fails the test if an operation has no row in routes.
func listEndpoints(t *testing.T) []endpoint {
	spec, err := api.LoadSpec()
	require.NoError(t, err)
	var endpoints []endpoint
	for pathTemplate, pathItem := range spec.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			row, hasRow := routes[operation.OperationID]
			require.True(t, hasRow, "add the operation %s to routes", operation.OperationID)
			endpoints = append(endpoints, endpoint{route: row, Operation: operation, method: method, pathTemplate: pathTemplate})
		}
	}
	require.Len(t, endpoints, len(routes), "routes has a row for an operation that no longer exists")
	return endpoints
}

func (e endpoint) send(client *apitest.Client, r request) *apitest.Response {
	path := strings.Replace(e.pathTemplate, "{id}", r.id.String(), 1) + "?" + r.query
	if r.token != "" {
		client = client.WithToken(r.token)
	}
	if r.file != nil {
		return client.Upload(path, "file.csv", r.file)
	}
	return client.Send(e.method, path, r.body)
}
