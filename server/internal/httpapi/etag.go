package httpapi

import (
	"crypto/sha256"
	"fmt"
	"net/http"
	"strings"

	"github.com/labstack/echo/v4"
)

const (
	headerETag        = "ETag"
	headerIfNoneMatch = "If-None-Match"
)

// addETag tags a JSON response to a GET with a hash of its body, and answers 304 to a client that has it.
func addETag(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) error {
		if c.Request().Method != http.MethodGet || !getOperation(c).hasJSONResponse {
			return next(c)
		}

		status, body, err := captureResponse(c, next)
		if err != nil {
			return err
		}

		// The tag is weak because compression changes the bytes on the wire.
		hash := sha256.Sum256(body)
		tag := fmt.Sprintf(`"%x"`, hash[:16])
		c.Response().Header().Set(headerETag, "W/"+tag)
		if strings.Contains(c.Request().Header.Get(headerIfNoneMatch), tag) {
			return c.NoContent(http.StatusNotModified)
		}
		return c.JSONBlob(status, body)
	}
}
