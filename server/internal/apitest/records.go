package apitest

import (
	"net/http"

	"github.com/google/uuid"
)

// RejectionReason is the reason that MoveRecord gives.
const RejectionReason = "Quantity looks too high"

// MoveRecord requests a transition of the record id in the list at path, such as "/orders".
func MoveRecord(client *Client, path string, id uuid.UUID, status string, overrides ...Body) *Response {
	body := Body{"to": status}
	if status == "rejected" {
		body["reason"] = RejectionReason
	}
	return client.Post(path+"/"+id.String()+"/transition", mergeBodies(body, overrides))
}

// ListIDs returns the IDs on the page at url.
func ListIDs(client *Client, url string) []uuid.UUID {
	type page struct{ Items []struct{ ID uuid.UUID } }
	ids := []uuid.UUID{}
	for _, item := range Decode[page](client.Get(url), http.StatusOK).Items {
		ids = append(ids, item.ID)
	}
	return ids
}
