package httpapi

import (
	"crypto/sha256"
	"encoding/base64"
	"encoding/json"
	"fmt"
	"net/http"
	"slices"
	"strings"

	"github.com/labstack/echo/v4"

	"tillbook/server/api"
)

const (
	headerKnownItems = "X-Known-Items"
	noKnownItems     = "none"
	// With itemHashBytes, 500 hashes take 4.5 KB, within the 8 KB that proxies allow a header.
	itemHashBytes = 6
)

// encodedPage is a page of any record type.
type encodedPage struct {
	Items      []json.RawMessage `json:"items"`
	NextCursor *string           `json:"nextCursor"`
	Delta      api.PageDelta     `json:"delta"`
}

// omitKnownItems leaves out of a page the items that the client holds. It wraps addETag, so the tag remains
// that of the whole page.
func omitKnownItems(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) error {
		knownHashes, isRequested := getKnownHashes(c)
		if !isRequested {
			return next(c)
		}
		status, body, err := captureResponse(c, next)
		if err != nil {
			return err
		}
		if status == http.StatusNotModified {
			return c.NoContent(status)
		}
		var page encodedPage
		if err := json.Unmarshal(body, &page); err != nil {
			return fmt.Errorf("decode page: %w", err)
		}
		return c.JSON(status, subtractItems(page, knownHashes))
	}
}

// getKnownHashes reads headerKnownItems, on the operations that declare it.
func getKnownHashes(c echo.Context) (hashes []string, isRequested bool) {
	value := c.Request().Header.Get(headerKnownItems)
	if value == "" || getOperation(c).route.Operation.Parameters.GetByInAndName("header", headerKnownItems) == nil {
		return nil, false
	}
	if value == noKnownItems {
		return nil, true
	}
	return strings.Split(value, ","), true
}

func subtractItems(page encodedPage, knownHashes []string) encodedPage {
	result := encodedPage{
		Items:      []json.RawMessage{},
		NextCursor: page.NextCursor,
		Delta:      api.PageDelta{ItemHashes: []string{}, RemovedHashes: []string{}},
	}
	isOnPage := map[string]bool{}
	for _, item := range page.Items {
		hash := hashItem(item)
		isOnPage[hash] = true
		if !slices.Contains(knownHashes, hash) {
			result.Items = append(result.Items, item)
			result.Delta.ItemHashes = append(result.Delta.ItemHashes, hash)
		}
	}
	for _, hash := range knownHashes {
		if !isOnPage[hash] {
			result.Delta.RemovedHashes = append(result.Delta.RemovedHashes, hash)
		}
	}
	return result
}

func hashItem(item json.RawMessage) string {
	hash := sha256.Sum256(item)
	return base64.RawURLEncoding.EncodeToString(hash[:itemHashBytes])
}
