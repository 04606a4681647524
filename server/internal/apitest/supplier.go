package apitest

import (
	"encoding/json"
	"maps"
	"net/http"
	"testing"
	"time"

	"tillbook/server/api"
)

// Supplier is a server with a user in each role, two dealers and two products.
type Supplier struct {
	*Server
	Admin, Factory *Client
	// Rep is the rep of Dealer, and DealerUser is linked to it with both permissions.
	Rep, DealerUser *Client
	// OtherRep and OtherDealerUser have the same relation to OtherDealer.
	OtherRep, OtherDealerUser *Client
	// Dealer is "Green Valley Agro", and OtherDealer is "Sunrise Seeds".
	Dealer, OtherDealer api.Dealer
	// Zinc costs 250.50, and Neem costs 99.99.
	Zinc, Neem api.Product
}

// StartSupplier starts a server and creates a Supplier's users and master data.
func StartSupplier(t *testing.T, overrides ...Variables) *Supplier {
	t.Helper()
	s := &Supplier{Server: StartServer(t, overrides...)}
	s.Admin, s.Factory = s.CreateUser(api.RoleAdmin), s.CreateUser(api.RoleFactory)
	s.Rep, s.OtherRep = s.CreateUser(api.RoleRep), s.CreateUser(api.RoleRep)
	s.Dealer = s.CreateDealer("Green Valley Agro", Body{"repId": s.Rep.ID})
	s.OtherDealer = s.CreateDealer("Sunrise Seeds", Body{"repId": s.OtherRep.ID})
	s.DealerUser = s.CreateDealerUser(s.Dealer.ID, DealerFlags{CanOrder: true, CanCollect: true})
	s.OtherDealerUser = s.CreateDealerUser(s.OtherDealer.ID, DealerFlags{CanOrder: true, CanCollect: true})
	s.Zinc, s.Neem = s.CreateProduct("Zinc sulphate", "250.50"), s.CreateProduct("Neem oil", "99.99")
	return s
}

// BuildLine returns an order line at product's price.
func BuildLine(product api.Product, qty string) Body {
	return Body{"productId": product.ID, "qty": json.Number(qty), "unitPrice": product.UnitPrice}
}

// BuildOrder returns a submission of 10 Zinc and 3 Neem for Dealer, with overrides applied.
func (s *Supplier) BuildOrder(overrides ...Body) Body {
	return mergeBodies(Body{
		"dealerId":     s.Dealer.ID,
		"lines":        []Body{BuildLine(s.Zinc, "10"), BuildLine(s.Neem, "3")},
		"shouldSubmit": true,
	}, overrides)
}

// CreateOrder creates BuildOrder(overrides...) as creator, and moves it to status.
func (s *Supplier) CreateOrder(creator *Client, status api.OrderStatus, overrides ...Body) api.Order {
	body := s.BuildOrder(overrides...)
	body["shouldSubmit"] = status != api.OrderStatusDraft
	order := Decode[api.Order](creator.Post("/orders", body), http.StatusCreated)

	steps := []string{"approved", "in_production", "ready", "dispatched", "delivered"}
	if status == api.OrderStatusRejected {
		steps = []string{"rejected"}
	}
	for index := 0; order.Status != status; index++ {
		order = Decode[api.Order](MoveRecord(s.Superadmin, "/orders", order.ID, steps[index]), http.StatusOK)
	}
	return order
}

// BuildCollection returns today's cash collection of 5,000 from Dealer, with overrides applied.
func (s *Supplier) BuildCollection(overrides ...Body) Body {
	return mergeBodies(Body{"dealerId": s.Dealer.ID, "amount": 5000, "mode": "cash", "collectedOn": s.GetToday()}, overrides)
}

// CreateCollection creates BuildCollection(overrides...) as creator, and moves it to status.
func (s *Supplier) CreateCollection(creator *Client, status api.CollectionStatus, overrides ...Body) api.Collection {
	collection := Decode[api.Collection](creator.Post("/collections", s.BuildCollection(overrides...)), http.StatusCreated)
	if collection.Status == status {
		return collection
	}
	return Decode[api.Collection](MoveRecord(s.Superadmin, "/collections", collection.ID, string(status)), http.StatusOK)
}

// BuildExpense returns a submission of today's travel expense of 450, with overrides applied.
func (s *Supplier) BuildExpense(overrides ...Body) Body {
	return mergeBodies(Body{"category": "travel", "amount": 450, "spentOn": s.GetToday(), "shouldSubmit": true}, overrides)
}

// CreateExpense creates BuildExpense(overrides...) as creator, and moves it to status.
func (s *Supplier) CreateExpense(creator *Client, status api.ExpenseStatus, overrides ...Body) api.Expense {
	body := s.BuildExpense(overrides...)
	body["shouldSubmit"] = status != api.ExpenseStatusDraft
	expense := Decode[api.Expense](creator.Post("/expenses", body), http.StatusCreated)
	if expense.Status == status {
		return expense
	}
	return Decode[api.Expense](MoveRecord(s.Superadmin, "/expenses", expense.ID, string(status)), http.StatusOK)
}

// GetToday returns the clock's date in the company's time zone, Asia/Kolkata.
func (s *Supplier) GetToday() string {
	const utcOffset = 5*time.Hour + 30*time.Minute
	return s.Clock.Now().UTC().Add(utcOffset).Format(time.DateOnly)
}

// mergeBodies applies overrides to body. A nil value removes its field.
func mergeBodies(body Body, overrides []Body) Body {
	for _, override := range overrides {
		maps.Copy(body, override)
	}
	maps.DeleteFunc(body, func(_ string, value any) bool { return value == nil })
	return body
}
