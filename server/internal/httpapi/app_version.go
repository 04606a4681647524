package httpapi

import (
	"github.com/labstack/echo/v4"
	"golang.org/x/mod/semver"

	"tillbook/server/internal/apperror"
)

const headerAppVersion = "X-App-Version"

// requireAppVersion refuses an app older than minVersion. A client that sends no version is not the app.
func requireAppVersion(minVersion string) echo.MiddlewareFunc {
	errUpdateRequired := &apperror.Error{
		Kind:    apperror.KindUpgradeRequired,
		Code:    "update_required",
		Message: headerAppVersion + " must be at least " + minVersion,
	}
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c echo.Context) error {
			version := c.Request().Header.Get(headerAppVersion)
			if minVersion != "" && version != "" && semver.Compare("v"+version, "v"+minVersion) < 0 {
				return errUpdateRequired
			}
			return next(c)
		}
	}
}
