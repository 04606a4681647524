package httpapi

import (
	"context"
	"strings"

	"github.com/labstack/echo/v4"

	"tillbook/server/internal/auth"
	"tillbook/server/internal/workflow"
)

type senderKey struct{}

// requestSender is who sent a request. The principal is zero on a public route.
type requestSender struct {
	principal auth.Principal
	ipAddress string
}

func authenticate(service *auth.Service) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c echo.Context) error {
			request := c.Request()
			sender := requestSender{ipAddress: c.RealIP()}
			if !getOperation(c).isPublic {
				var err error
				if sender.principal, err = service.Authenticate(request.Context(), getBearerToken(c)); err != nil {
					return err
				}
			}
			c.SetRequest(request.WithContext(context.WithValue(request.Context(), senderKey{}, sender)))
			return next(c)
		}
	}
}

func getBearerToken(c echo.Context) string {
	scheme, token, _ := strings.Cut(c.Request().Header.Get(echo.HeaderAuthorization), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}

func getPrincipal(ctx context.Context) auth.Principal {
	sender, _ := ctx.Value(senderKey{}).(requestSender)
	return sender.principal
}

func getIPAddress(ctx context.Context) string {
	sender, _ := ctx.Value(senderKey{}).(requestSender)
	return sender.ipAddress
}

func getCaller(ctx context.Context, idempotencyKey *string) workflow.Caller {
	return workflow.Caller{Principal: getPrincipal(ctx), IdempotencyKey: idempotencyKey}
}
