package testinfra

import (
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

// Proxy forwards TCP connections to a service, so that a test can simulate its outage.
type Proxy struct {
	// URL is the service's URL with the proxy as its host.
	URL string

	mutex       sync.Mutex
	isDown      bool
	connections []net.Conn
}

// StartProxy forwards to the host and port of serviceURL until the test ends.
func StartProxy(tb testing.TB, serviceURL string) *Proxy {
	tb.Helper()
	parsed, err := url.Parse(serviceURL)
	require.NoError(tb, err)
	listener := Listen(tb)
	targetAddress := parsed.Host
	parsed.Host = listener.Addr().String()
	proxy := &Proxy{URL: parsed.String()}
	tb.Cleanup(func() { proxy.SetDown(true) })
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			go proxy.forwardConnection(client, targetAddress)
		}
	}()
	return proxy
}

// SetDown starts or ends an outage, which closes every connection and refuses new ones.
func (p *Proxy) SetDown(isDown bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isDown = isDown
	if isDown {
		for _, connection := range p.connections {
			_ = connection.Close()
		}
		p.connections = nil
	}
}

func (p *Proxy) forwardConnection(client net.Conn, targetAddress string) {
	defer client.Close()
	if !p.trackConnection(client) {
		return
	}
	target, err := net.Dial("tcp", targetAddress)
	if err != nil {
		return
	}
	go func() {
		_, _ = io.Copy(target, client)
		_ = target.Close()
	}()
	_, _ = io.Copy(client, target)
}

func (p *Proxy) trackConnection(client net.Conn) (isAccepted bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.connections = append(p.connections, client)
	return !p.isDown
}
