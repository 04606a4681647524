package httpapi_test

import (
	"github.com/google/uuid"

	"tillbook/server/api"
	"tillbook/server/internal/apitest"
)

// statuses are the expected statuses for: signed out, rep, dealer, factory manager, admin, superadmin.
type statuses [6]int

// route is one operation of the contract. prepare creates what a valid request needs, and returns that request.
// Its records belong to the rep and to the dealer user's dealer.
type route struct {
	expected statuses
	prepare  func(f fixture) request
}

var (
	readableByAll      = statuses{401, 200, 200, 200, 200, 200}
	readableByAdmins   = statuses{401, 403, 403, 403, 200, 200}
	forbiddenToFactory = statuses{401, 200, 200, 403, 200, 200}
	hiddenFromFactory  = statuses{401, 200, 200, 404, 200, 200}
	creatableByAdmins  = statuses{401, 403, 403, 403, 201, 201}
	noContentForAll    = statuses{401, 204, 204, 204, 204, 204}
)

// routes has a row for each operationId.
var routes = map[string]route{
	"getHealth":      {statuses{204, 204, 204, 204, 204, 204}, sendNothing},
	"getReadiness":   {statuses{204, 204, 204, 204, 204, 204}, sendNothing},
	"getSetupStatus": {statuses{200, 200, 200, 200, 200, 200}, sendNothing},
	"runSetup": {statuses{409, 409, 409, 409, 409, 409},
		sendBody(apitest.Body{"name": "Asha", "email": "asha@example.com", "password": apitest.Password})},
	"logIn": {statuses{200, 200, 200, 200, 200, 200}, func(f fixture) request {
		return request{body: apitest.Body{"email": f.CreateUser(api.RoleRep).Email, "password": apitest.Password}}
	}},
	"requestPasswordReset": {statuses{202, 202, 202, 202, 202, 202}, sendBody(apitest.Body{"email": "nobody@example.com"})},
	"setPasswordWithCode": {statuses{200, 200, 200, 200, 200, 200}, func(f fixture) request {
		user := f.inviteRep()
		return request{body: apitest.Body{"email": user.Email, "code": user.InviteCode, "password": apitest.Password}}
	}},
	"logOut": {noContentForAll, func(f fixture) request { return request{token: f.createSessionToken()} }},
	// A WebSocket authenticates after the handshake, which the realtime tests cover.
	"openWebSocket": {statuses{400, 400, 400, 400, 400, 400}, sendNothing},

	"getProfile":     {readableByAll, sendNothing},
	"updateProfile":  {readableByAll, sendBody(apitest.Body{"name": "Asha"})},
	"changePassword": {noContentForAll, sendBody(apitest.Body{"currentPassword": apitest.Password, "newPassword": apitest.Password})},
	"setPushToken":   {noContentForAll, sendBody(apitest.Body{"pushToken": "phone"})},

	"listNotifications":     {readableByAll, sendNothing},
	"markNotificationsRead": {noContentForAll, sendBody(apitest.Body{"ids": []uuid.UUID{uuid.New()}})},

	"validateCache": {readableByAll, sendBody(apitest.Body{"responses": []apitest.Body{{"url": "/orders", "etag": "outdated"}}})},

	"listUsers": {readableByAdmins, sendNothing},
	"createUser": {creatableByAdmins, func(fixture) request {
		return request{body: apitest.Body{"name": "Ravi", "email": apitest.CreateEmail(), "role": "rep"}}
	}},
	"getUser": {statuses{401, 404, 404, 404, 200, 200}, func(f fixture) request { return request{id: f.OtherRep.ID} }},
	"updateUser": {statuses{401, 404, 404, 404, 200, 200}, func(f fixture) request {
		return request{id: f.CreateUser(api.RoleRep).ID, body: apitest.Body{"name": "Ravi"}}
	}},
	"inviteUser": {statuses{401, 404, 404, 404, 200, 200}, func(f fixture) request { return request{id: f.OtherRep.ID} }},

	"listDealers": {forbiddenToFactory, sendNothing},
	"createDealer": {creatableByAdmins, func(fixture) request {
		return request{body: apitest.Body{"name": uuid.NewString(), "region": "Pune"}}
	}},
	"getDealer": {hiddenFromFactory, sendDealerID},
	"updateDealer": {statuses{401, 403, 404, 404, 200, 200}, func(f fixture) request {
		return request{id: f.CreateDealer(uuid.NewString()).ID, body: apitest.Body{"phone": "98220 12345"}}
	}},

	"listProducts": {forbiddenToFactory, sendNothing},
	"createProduct": {creatableByAdmins, func(fixture) request {
		return request{body: apitest.Body{"name": uuid.NewString(), "unit": "kg", "unitPrice": 5}}
	}},
	"getProduct": {hiddenFromFactory, func(f fixture) request { return request{id: f.Zinc.ID} }},
	"updateProduct": {statuses{401, 403, 403, 404, 200, 200}, func(f fixture) request {
		return request{id: f.CreateProduct(uuid.NewString(), "5").ID, body: apitest.Body{"unitPrice": 6}}
	}},

	"listVehicles": {readableByAdmins, sendNothing},
	"createVehicle": {creatableByAdmins, func(fixture) request {
		return request{body: apitest.Body{"registration": uuid.NewString()[:20], "model": "Bolero"}}
	}},
	"getVehicle": {statuses{401, 200, 404, 404, 200, 200}, func(f fixture) request { return request{id: f.vehicleID} }},
	"updateVehicle": {statuses{401, 403, 404, 404, 200, 200}, func(f fixture) request {
		return request{id: f.vehicleID, body: apitest.Body{"model": "Splendor"}}
	}},

	"listOrders":  {readableByAll, sendNothing},
	"createOrder": {statuses{401, 201, 201, 403, 201, 201}, func(f fixture) request { return request{body: f.BuildOrder()} }},
	"getOrder":    {readableByAll, func(f fixture) request { return request{id: f.CreateOrder(f.Rep, api.OrderStatusApproved).ID} }},
	"updateOrder": {statuses{401, 200, 403, 404, 403, 403}, func(f fixture) request {
		return request{id: f.CreateOrder(f.Rep, api.OrderStatusRejected).ID, body: f.BuildOrder()}
	}},
	"deleteOrder": {statuses{401, 204, 404, 404, 403, 403}, func(f fixture) request {
		return request{id: f.CreateOrder(f.Rep, api.OrderStatusDraft).ID}
	}},
	"transitionOrder": {statuses{401, 403, 403, 404, 200, 200}, func(f fixture) request {
		return request{id: f.CreateOrder(f.Rep, api.OrderStatusSubmitted).ID, body: buildRejection()}
	}},

	"listCollections":  {readableByAll, sendNothing},
	"createCollection": {statuses{401, 201, 201, 403, 403, 403}, func(f fixture) request { return request{body: f.BuildCollection()} }},
	"getCollection": {hiddenFromFactory, func(f fixture) request {
		return request{id: f.CreateCollection(f.Rep, api.CollectionStatusPending).ID}
	}},
	"updateCollection": {statuses{401, 200, 403, 404, 403, 403}, func(f fixture) request {
		return request{id: f.CreateCollection(f.Rep, api.CollectionStatusRejected).ID, body: f.BuildCollection()}
	}},
	"transitionCollection": {statuses{401, 403, 403, 404, 200, 200}, func(f fixture) request {
		return request{id: f.CreateCollection(f.Rep, api.CollectionStatusPending).ID, body: buildRejection()}
	}},

	"listExpenses":  {readableByAll, sendNothing},
	"createExpense": {statuses{401, 201, 403, 403, 403, 403}, func(f fixture) request { return request{body: f.buildMaintenance()} }},
	"getExpense":    {statuses{401, 200, 404, 404, 200, 200}, func(f fixture) request { return request{id: f.createDraftExpense()} }},
	"updateExpense": {statuses{401, 200, 404, 404, 403, 403}, func(f fixture) request {
		return request{id: f.createDraftExpense(), body: f.buildMaintenance()}
	}},
	"deleteExpense": {statuses{401, 204, 404, 404, 403, 403}, func(f fixture) request { return request{id: f.createDraftExpense()} }},
	"transitionExpense": {statuses{401, 403, 404, 404, 200, 200}, func(f fixture) request {
		return request{id: f.CreateExpense(f.Rep, api.ExpenseStatusSubmitted).ID, body: buildRejection()}
	}},
	"uploadReceipt": {statuses{401, 200, 404, 404, 403, 403}, func(f fixture) request {
		return request{id: f.createDraftExpense(), file: receiptFile}
	}},
	"getReceipt": {statuses{401, 200, 404, 404, 200, 200}, func(f fixture) request { return request{id: f.createExpenseWithReceipt()} }},

	"getDashboard":        {readableByAll, sendNothing},
	"listApprovals":       {readableByAdmins, sendNothing},
	"getProductionTotals": {statuses{401, 403, 403, 200, 200, 200}, sendNothing},

	"listBalances": {forbiddenToFactory, sendNothing},
	"getBalance":   {hiddenFromFactory, sendDealerID},
	"getStatement": {hiddenFromFactory, sendDealerID},
	"createAdjustment": {statuses{401, 403, 403, 404, 201, 201}, func(f fixture) request {
		body := apitest.Body{"id": uuid.New(), "kind": "correction", "amount": 100, "effectiveOn": f.GetToday(), "reason": "Rounding"}
		return request{id: f.Dealer.ID, body: body}
	}},

	"getSummary":          {forbiddenToFactory, sendNothing},
	"getOrderReport":      {forbiddenToFactory, sendQuery("groupBy=dealer")},
	"getCollectionReport": {forbiddenToFactory, sendQuery("groupBy=rep")},
	"getExpenseReport":    {forbiddenToFactory, sendQuery("groupBy=rep")},

	"exportOrders":       {readableByAdmins, sendNothing},
	"exportCollections":  {readableByAdmins, sendNothing},
	"exportExpenses":     {readableByAdmins, sendNothing},
	"exportBalances":     {readableByAdmins, sendNothing},
	"getDealerTemplate":  {readableByAdmins, sendNothing},
	"getProductTemplate": {readableByAdmins, sendNothing},
	"importDealers":      {readableByAdmins, sendFile("name,region\nImported Agro,Pune\n")},
	"importProducts":     {readableByAdmins, sendFile("name,unit,unit price\nImported urea,bag,250\n")},
}
