package faulttest

import (
	"net"
	"net/url"
	"strconv"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"

	"tillbook/server/internal/apitest"
)

// Each function returns a proxy to one dependency of server, and the variables that route an instance through it.

func startDatabaseProxy(t *testing.T, server *apitest.Server) (*apitest.Proxy, apitest.Variables) {
	target, err := pgconn.ParseConfig(server.Config.Database.URL)
	require.NoError(t, err)
	network, address := pgconn.NetworkAddress(target.Host, target.Port)
	proxy := apitest.StartProxy(t, network, address)
	proxiedURL := url.URL{Scheme: "postgres", User: url.UserPassword(target.User, target.Password), Host: proxy.Address, Path: target.Database}
	return proxy, apitest.Variables{"DATABASE_URL": proxiedURL.String()}
}

func startRedisProxy(t *testing.T, server *apitest.Server) (*apitest.Proxy, apitest.Variables) {
	return startURLProxy(t, server, "REDIS_URL")
}

func startS3Proxy(t *testing.T, server *apitest.Server) (*apitest.Proxy, apitest.Variables) {
	return startURLProxy(t, server, "S3_ENDPOINT")
}

func startSMTPProxy(t *testing.T, server *apitest.Server) (*apitest.Proxy, apitest.Variables) {
	proxy := apitest.StartProxy(t, "tcp", net.JoinHostPort(server.Config.SMTP.Host, strconv.Itoa(server.Config.SMTP.Port)))
	host, port, err := net.SplitHostPort(proxy.Address)
	require.NoError(t, err)
	return proxy, apitest.Variables{"SMTP_HOST": host, "SMTP_PORT": port}
}

func startURLProxy(t *testing.T, server *apitest.Server, variableName string) (*apitest.Proxy, apitest.Variables) {
	target, err := url.Parse(server.Variables[variableName])
	require.NoError(t, err)
	proxy := apitest.StartProxy(t, "tcp", target.Host)
	target.Host = proxy.Address
	return proxy, apitest.Variables{variableName: target.String()}
}

func connectToRedis(t *testing.T, server *apitest.Server) *redis.Client {
	options, err := redis.ParseURL(server.Config.RedisURL)
	require.NoError(t, err)
	client := redis.NewClient(options)
	t.Cleanup(func() { _ = client.Close() })
	return client
}
