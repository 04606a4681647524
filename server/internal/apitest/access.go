package apitest

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tillbook/server/api"
)

// Hidden is the Expected value of an AccessCase whose record the user may not see.
const Hidden = "hidden"

// AccessCase is one cell of a role × status table. A request is "edit", "delete" or the target status of a transition.
type AccessCase struct {
	Client *Client
	// Path is that of the list, such as "/orders".
	Path         string
	CreateRecord func() uuid.UUID
	UpdateBody   Body
	Requests     []string
	// Row holds the user's Expected value for every status. A request in none of them is forbidden, not stale.
	Row []string
	// Expected lists the requests that succeed, separated by spaces, or is Hidden.
	Expected string
}

// GetTableUser returns the user that a row of the table names, for records that OtherRep creates for Dealer.
func (s *Supplier) GetTableUser(name string) *Client {
	if name == "other rep" {
		return s.CreateUser(api.RoleRep)
	}
	return map[string]*Client{
		"creator": s.OtherRep, "dealer's rep": s.Rep, "dealer": s.DealerUser, "other dealer": s.OtherDealerUser,
		"admin": s.Admin, "superadmin": s.Superadmin, "factory": s.Factory,
	}[name]
}

// Check asserts that the list, the detail, allowedActions and every request agree with Expected.
func (c AccessCase) Check(t *testing.T, status string) {
	t.Helper()
	id := c.CreateRecord()
	assert.Equal(t, c.Expected != Hidden, slices.Contains(ListIDs(c.Client, c.Path), id), "is a %s record listed", status)

	detail := c.Client.Get(c.Path + "/" + id.String())
	if c.Expected == Hidden {
		detail.RequireError(http.StatusNotFound, "not_found")
	} else {
		actual := Decode[struct{ AllowedActions []api.Action }](detail, http.StatusOK).AllowedActions
		assert.ElementsMatch(t, c.listExpectedActions(), actual, "allowedActions of a %s record", status)
	}

	for _, request := range c.Requests {
		actual := c.sendRequest(request, id).Status
		assert.Equal(t, c.getExpectedStatus(request), actual, "request %q on a %s record", request, status)
		if actual < http.StatusBadRequest {
			id = c.CreateRecord()
		}
	}
}

func (c AccessCase) sendRequest(request string, id uuid.UUID) *Response {
	switch request {
	case "edit":
		return c.Client.Put(c.Path+"/"+id.String(), c.UpdateBody)
	case "delete":
		return c.Client.Delete(c.Path + "/" + id.String())
	default:
		return MoveRecord(c.Client, c.Path, id, request)
	}
}

func (c AccessCase) getExpectedStatus(request string) int {
	switch {
	case c.Expected == Hidden:
		return http.StatusNotFound
	case !slices.Contains(strings.Fields(strings.Join(c.Row, " ")), request):
		return http.StatusForbidden
	case !slices.Contains(strings.Fields(c.Expected), request):
		return http.StatusConflict
	case request == "delete":
		return http.StatusNoContent
	default:
		return http.StatusOK
	}
}

func (c AccessCase) listExpectedActions() []api.Action {
	actionsByRequest := map[string]api.Action{
		"edit": "edit", "delete": "delete", "submitted": "submit", "pending": "submit",
		"approved": "approve", "confirmed": "approve", "rejected": "reject",
		"in_production": "advance", "ready": "advance", "dispatched": "advance", "delivered": "advance",
	}
	var actions []api.Action
	for request := range strings.FieldsSeq(c.Expected) {
		actions = append(actions, actionsByRequest[request])
	}
	return actions
}
