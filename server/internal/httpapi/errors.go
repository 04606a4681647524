package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"

	"github.com/labstack/echo/v4"

	"tillbook/server/api"
	"tillbook/server/internal/apperror"
	"tillbook/server/internal/database"
)

var statusesByKind = map[apperror.Kind]int{
	apperror.KindBadRequest:      http.StatusBadRequest,
	apperror.KindUnauthenticated: http.StatusUnauthorized,
	apperror.KindForbidden:       http.StatusForbidden,
	apperror.KindNotFound:        http.StatusNotFound,
	apperror.KindConflict:        http.StatusConflict,
	apperror.KindTooLarge:        http.StatusRequestEntityTooLarge,
	apperror.KindUnprocessable:   http.StatusUnprocessableEntity,
	apperror.KindUpgradeRequired: http.StatusUpgradeRequired,
	apperror.KindTooManyAttempts: http.StatusTooManyRequests,
	apperror.KindUnavailable:     http.StatusServiceUnavailable,
}

// writeError is the one place where an error becomes a response.
func writeError(err error, c echo.Context) {
	if c.Response().Committed {
		return
	}
	status, body := http.StatusInternalServerError, api.Error{Code: "internal_error", Message: "the server failed; see its log"}
	if refusal := toRefusal(err); refusal != nil {
		status, body = statusesByKind[refusal.Kind], api.Error{Code: refusal.Code, Message: refusal.Message}
		if len(refusal.FieldErrors) > 0 {
			body.FieldErrors = &refusal.FieldErrors
		}
		if len(refusal.PriceChanges) > 0 {
			body.PriceChanges = &refusal.PriceChanges
		}
	}
	// A download may have set its own headers before it failed.
	c.Response().Header().Del(echo.HeaderContentDisposition)
	c.Response().Header().Del(echo.HeaderContentLength)
	c.Response().Header().Set(echo.HeaderContentType, echo.MIMEApplicationJSON)
	// The write fails only when the client has disconnected.
	_ = c.JSON(status, body)
}

// toRefusal returns the client's view of err, or nil if err is a fault of the server.
func toRefusal(err error) *apperror.Error {
	if refusal, ok := errors.AsType[*apperror.Error](err); ok {
		return refusal
	}
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apperror.TooLarge(fmt.Sprintf("the body must have at most %d bytes", tooLarge.Limit))
	}
	if wrongType, ok := errors.AsType[*json.UnmarshalTypeError](err); ok {
		return apperror.BadRequest(wrongType.Field, wrongType.Field+" has the wrong type or is out of range")
	}
	if bindError, ok := errors.AsType[*echo.HTTPError](err); ok && bindError.Code < http.StatusInternalServerError {
		return apperror.BadRequest("request", "the request does not match the contract")
	}
	if errors.Is(err, http.ErrNotMultipart) || errors.Is(err, http.ErrMissingBoundary) {
		return apperror.BadRequest("file", "the body must be multipart/form-data")
	}
	if errors.Is(err, context.DeadlineExceeded) || errors.Is(err, context.Canceled) {
		return apperror.Unavailable("the request timed out", err)
	}
	if database.IsUnavailable(err) {
		return apperror.Unavailable("the database is unavailable", err)
	}
	return nil
}
