//go:build faults

package faulttest

import (
	"context"
	"io"
	"net"
	"net/url"
	"sync/atomic"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"
)

// databaseProxy forwards connections to PostgreSQL, and can stop answering without closing them.
type databaseProxy struct {
	url string
	// isFrozen is the flag that new connections take. Each connection keeps the flag that it started with.
	isFrozen atomic.Pointer[atomic.Bool]
}

func startDatabaseProxy(t *testing.T, databaseURL string) *databaseProxy {
	t.Helper()
	target, err := pgconn.ParseConfig(databaseURL)
	require.NoError(t, err)
	network, address := pgconn.NetworkAddress(target.Host, target.Port)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	closeAfterTest(t, listener)
	proxyURL := url.URL{Scheme: "postgres", User: url.UserPassword(target.User, target.Password), Host: listener.Addr().String(), Path: target.Database}
	proxy := &databaseProxy{url: proxyURL.String()}
	proxy.forwardNewConnections()

	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			closeAfterTest(t, client)
			if server, err := net.Dial(network, address); err == nil {
				closeAfterTest(t, server)
				isFrozen := proxy.isFrozen.Load()
				go copyUntilFrozen(server, client, isFrozen)
				go copyUntilFrozen(client, server, isFrozen)
			}
		}
	}()
	return proxy
}

func (p *databaseProxy) freezeConnections() {
	p.isFrozen.Load().Store(true)
}

// forwardNewConnections leaves the open connections frozen, as a failover does.
func (p *databaseProxy) forwardNewConnections() {
	p.isFrozen.Store(new(atomic.Bool))
}

func copyUntilFrozen(destination, source net.Conn, isFrozen *atomic.Bool) {
	buffer := make([]byte, 32<<10)
	for {
		byteCount, err := source.Read(buffer)
		if isFrozen.Load() {
			return
		}
		if err != nil {
			destination.Close()
			return
		}
		_, _ = destination.Write(buffer[:byteCount])
	}
}

func closeAfterTest(t *testing.T, closer io.Closer) {
	context.AfterFunc(t.Context(), func() { closer.Close() })
}
