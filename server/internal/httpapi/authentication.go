package httpapi

import (
	"context"
	"strings"

	"github.com/labstack/echo/v4"

	"tillbook/server/internal/auth"
)

type callerKey struct{}

// caller is who sent a request. The principal is zero on a public route.
type caller struct {
	principal auth.Principal
	ipAddress string
}

func authenticate(service *auth.Service) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c echo.Context) error {
			request := c.Request()
			sender := caller{ipAddress: c.RealIP()}
			if !getOperation(c).isPublic {
				var err error
				if sender.principal, err = service.Authenticate(request.Context(), getBearerToken(c)); err != nil {
					return err
				}
			}
			c.SetRequest(request.WithContext(context.WithValue(request.Context(), callerKey{}, sender)))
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
	sender, _ := ctx.Value(callerKey{}).(caller)
	return sender.principal
}

func getIPAddress(ctx context.Context) string {
	sender, _ := ctx.Value(callerKey{}).(caller)
	return sender.ipAddress
}
