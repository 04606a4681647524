// Package httpapi serves the contract in api/openapi.yaml. It is the only package that imports Echo.
package httpapi

import (
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"net/netip"

	"github.com/klauspost/compress/gzhttp"
	"github.com/klauspost/compress/gzip"
	"github.com/labstack/echo/v4"
	"github.com/labstack/echo/v4/middleware"

	"tillbook/server/internal/config"
)

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../api/openapi.yaml

const preflightMaxAgeSeconds = 600

// NewHandler returns the handler of every route.
func NewHandler(cfg config.Config, services Services, logger *slog.Logger) (http.Handler, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}

	router := echo.New()
	router.HTTPErrorHandler = writeError
	router.IPExtractor = newIPExtractor(cfg.TrustedProxies)
	router.Use(logRequests(logger), recoverPanics())
	if len(cfg.AllowedOrigins) > 0 {
		router.Use(middleware.CORSWithConfig(middleware.CORSConfig{
			AllowOrigins:  cfg.AllowedOrigins,
			ExposeHeaders: []string{headerRequestID, headerETag, echo.HeaderContentDisposition},
			MaxAge:        preflightMaxAgeSeconds,
		}))
	}
	router.Use(
		operations.matchOperation,
		applyLimits,
		requireAppVersion(cfg.MinAppVersion),
		authenticate(services.Auth),
		validateRequest,
		omitKnownItems,
		addETag,
		queueLargePages(),
	)
	allHandlers := &handlers{Services: services}
	RegisterHandlers(router, NewStrictHandler(allHandlers, nil))
	router.GET("/ws", allHandlers.openWebSocket)
	router.POST("/cache/validate", validateCache)

	// Compression wraps Echo as a whole, so that it also covers the error handler's responses.
	compress, err := gzhttp.NewWrapper(
		gzhttp.ContentTypes([]string{echo.MIMEApplicationJSON}), gzhttp.CompressionLevel(gzip.BestSpeed), gzhttp.EnableZstd(false))
	if err != nil {
		return nil, fmt.Errorf("configure compression: %w", err)
	}
	return compress(router), nil
}

// newIPExtractor reads X-Forwarded-For only from trustedProxies, since any client can send that header.
func newIPExtractor(trustedProxies []netip.Prefix) echo.IPExtractor {
	options := []echo.TrustOption{echo.TrustLoopback(false), echo.TrustLinkLocal(false), echo.TrustPrivateNet(false)}
	for _, prefix := range trustedProxies {
		options = append(options, echo.TrustIPRange(&net.IPNet{
			IP:   prefix.Addr().AsSlice(),
			Mask: net.CIDRMask(prefix.Bits(), prefix.Addr().BitLen()),
		}))
	}
	return echo.ExtractIPFromXFFHeader(options...)
}
