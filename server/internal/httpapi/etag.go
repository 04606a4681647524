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

// bufferedWriter holds a response back until its ETag is known.
type bufferedWriter struct {
	http.ResponseWriter
	body []byte
}

func (w *bufferedWriter) WriteHeader(int) {}

func (w *bufferedWriter) Write(data []byte) (int, error) {
	w.body = append(w.body, data...)
	return len(data), nil
}

// addETag tags a JSON response to a GET with a hash of its body, and answers 304 to a client that has it.
func addETag(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) error {
		if c.Request().Method != http.MethodGet || !getOperation(c).hasJSONResponse {
			return next(c)
		}

		response := c.Response()
		buffer := &bufferedWriter{ResponseWriter: response.Writer}
		c.SetResponse(echo.NewResponse(buffer, c.Echo()))
		defer c.SetResponse(response)
		if err := next(c); err != nil {
			return err
		}

		// The tag is weak because compression changes the bytes on the wire.
		hash := sha256.Sum256(buffer.body)
		tag := fmt.Sprintf(`"%x"`, hash[:16])
		response.Header().Set(headerETag, "W/"+tag)
		if strings.Contains(c.Request().Header.Get(headerIfNoneMatch), tag) {
			response.WriteHeader(http.StatusNotModified)
			return nil
		}
		response.WriteHeader(c.Response().Status)
		_, err := response.Write(buffer.body)
		return err
	}
}
