package apitest

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tillbook/server/api"
)

// Hidden is the cell of an AccessTable whose record the user may not see.
const Hidden = "hidden"

// AccessTable states what each user may do with a record in each status.
// A request is "edit", "delete" or the target status of a transition.
type AccessTable struct {
	// Path is that of the list, such as "/orders".
	Path     string
	Statuses []string
	Requests []string
	// Rows has, for each user, one cell per status: Hidden, or the requests that succeed, separated by spaces.
	// A request that is in none of a user's cells is forbidden, not stale.
	Rows map[string][]string
	// CreateRecord creates a record as OtherRep, for Dealer.
	CreateRecord    func(s *Supplier, status string) uuid.UUID
	BuildUpdateBody func(s *Supplier) Body
}

// accessCase is one cell of an AccessTable.
type accessCase struct {
	AccessTable
	supplier         *Supplier
	client           *Client
	row              []string
	status, expected string
}

// Run checks each row in a parallel subtest.
func (table AccessTable) Run(t *testing.T) {
	for user, row := range table.Rows {
		t.Run(user, func(t *testing.T) {
			t.Parallel()
			require.Len(t, row, len(table.Statuses))
			s := StartSupplier(t)
			client := s.getTableUser(user)
			for index, status := range table.Statuses {
				accessCase{AccessTable: table, supplier: s, client: client, row: row, status: status, expected: row[index]}.check(t)
			}
		})
	}
}

func (s *Supplier) getTableUser(name string) *Client {
	if name == "other rep" {
		return s.CreateUser(api.RoleRep)
	}
	return map[string]*Client{
		"creator": s.OtherRep, "dealer's rep": s.Rep, "dealer": s.DealerUser, "other dealer": s.OtherDealerUser,
		"admin": s.Admin, "superadmin": s.Superadmin, "factory": s.Factory,
	}[name]
}

// check asserts that the list, the detail, allowedActions and every request agree with the cell.
func (c accessCase) check(t *testing.T) {
	t.Helper()
	id := c.CreateRecord(c.supplier, c.status)
	assert.Equal(t, c.expected != Hidden, slices.Contains(ListIDs(c.client, c.Path), id), "is a %s record listed", c.status)

	detail := c.client.Get(c.Path + "/" + id.String())
	if c.expected == Hidden {
		detail.RequireError(http.StatusNotFound, "not_found")
	} else {
		actual := Decode[struct{ AllowedActions []api.Action }](detail, http.StatusOK).AllowedActions
		assert.ElementsMatch(t, c.listExpectedActions(), actual, "allowedActions of a %s record", c.status)
	}

	for _, request := range c.Requests {
		actual := c.sendRequest(request, id).Status
		assert.Equal(t, c.getExpectedStatus(request), actual, "request %q on a %s record", request, c.status)
		if actual < http.StatusBadRequest {
			id = c.CreateRecord(c.supplier, c.status)
		}
	}
}

func (c accessCase) sendRequest(request string, id uuid.UUID) *Response {
	switch request {
	case "edit":
		return c.client.Put(c.Path+"/"+id.String(), c.BuildUpdateBody(c.supplier))
	case "delete":
		return c.client.Delete(c.Path + "/" + id.String())
	default:
		return MoveRecord(c.client, c.Path, id, request)
	}
}

func (c accessCase) getExpectedStatus(request string) int {
	switch {
	case c.expected == Hidden:
		return http.StatusNotFound
	case !slices.Contains(strings.Fields(strings.Join(c.row, " ")), request):
		return http.StatusForbidden
	case !slices.Contains(strings.Fields(c.expected), request):
		return http.StatusConflict
	case request == "delete":
		return http.StatusNoContent
	default:
		return http.StatusOK
	}
}

func (c accessCase) listExpectedActions() []api.Action {
	actionsByRequest := map[string]api.Action{
		"edit": "edit", "delete": "delete", "submitted": "submit", "pending": "submit",
		"approved": "approve", "confirmed": "approve", "rejected": "reject",
		"in_production": "advance", "ready": "advance", "dispatched": "advance", "delivered": "advance",
	}
	var actions []api.Action
	for request := range strings.FieldsSeq(c.expected) {
		actions = append(actions, actionsByRequest[request])
	}
	return actions
}
