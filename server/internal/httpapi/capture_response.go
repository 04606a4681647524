package httpapi

import (
	"net/http"

	"github.com/labstack/echo/v4"
)

// captureResponse runs next, and returns its status and body instead of sending them.
func captureResponse(c echo.Context, next echo.HandlerFunc) (int, []byte, error) {
	response := c.Response()
	buffer := &bufferedWriter{ResponseWriter: response.Writer}
	c.SetResponse(echo.NewResponse(buffer, c.Echo()))
	defer c.SetResponse(response)
	err := next(c)
	return c.Response().Status, buffer.body, err
}

// bufferedWriter shares the headers of a response, and holds back its status and body.
type bufferedWriter struct {
	http.ResponseWriter
	body []byte
}

func (w *bufferedWriter) WriteHeader(int) {}

func (w *bufferedWriter) Write(data []byte) (int, error) {
	w.body = append(w.body, data...)
	return len(data), nil
}
