package apitest

import (
	"context"
	"io"
	"net"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

// Proxy forwards a loopback port to a dependency, so that a test can cut it off without stopping it.
type Proxy struct {
	Address string

	network, target string
	mutex           sync.Mutex
	state           proxyState
	connections     []net.Conn
}

type proxyState int

const (
	proxyForwarding proxyState = iota
	proxyRefusing
	proxyHanging
)

// StartProxy forwards to target on network, "tcp" or "unix", until the test ends.
func StartProxy(t testing.TB, network, target string) *Proxy {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	proxy := &Proxy{Address: listener.Addr().String(), network: network, target: target}
	t.Cleanup(func() {
		_ = listener.Close()
		proxy.Cut()
	})
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			proxy.forward(client)
		}
	}()
	return proxy
}

// Cut closes the open connections, and each new one, like a server that has crashed.
func (p *Proxy) Cut() { p.setState(proxyRefusing) }

// Hang closes the open connections and never answers new ones, like a server that is frozen.
func (p *Proxy) Hang() { p.setState(proxyHanging) }

// Freeze keeps the open connections but drops their data, like a network that loses every packet.
func (p *Proxy) Freeze() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.state = proxyHanging
}

// Restore forwards new connections again.
func (p *Proxy) Restore() { p.setState(proxyForwarding) }

func (p *Proxy) setState(state proxyState) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.state = state
	for _, connection := range p.connections {
		_ = connection.Close()
	}
	p.connections = nil
}

func (p *Proxy) forward(client net.Conn) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.connections = append(p.connections, client)
	if p.state == proxyHanging {
		return
	}
	if p.state == proxyRefusing {
		_ = client.Close()
		return
	}
	server, err := new(net.Dialer).DialContext(context.Background(), p.network, p.target)
	if err != nil {
		_ = client.Close()
		return
	}
	go p.copyAndClose(server, client)
	go p.copyAndClose(client, server)
}

func (p *Proxy) copyAndClose(destination, source net.Conn) {
	_, _ = io.Copy(proxyWriter{proxy: p, destination: destination}, source)
	_ = destination.Close()
}

// proxyWriter drops what is written while its proxy isn't forwarding.
type proxyWriter struct {
	proxy       *Proxy
	destination io.Writer
}

func (w proxyWriter) Write(data []byte) (int, error) {
	w.proxy.mutex.Lock()
	isForwarding := w.proxy.state == proxyForwarding
	w.proxy.mutex.Unlock()
	if !isForwarding {
		return len(data), nil
	}
	return w.destination.Write(data)
}
