package httpapi

import (
	"net/http"
	"net/http/httptest"
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestClientAddressIsTheNearestUntrustedHop(t *testing.T) {
	trustedProxies := []netip.Prefix{netip.MustParsePrefix("10.0.0.0/8")}
	cases := map[string]struct{ peer, forwardedFor, expected string }{
		"untrusted peer":        {"192.0.2.1:443", "198.51.100.7", "192.0.2.1"},
		"trusted proxy":         {"10.0.0.1:443", "198.51.100.7", "198.51.100.7"},
		"chain of proxies":      {"10.0.0.1:443", "198.51.100.7, 10.0.0.2", "198.51.100.7"},
		"client-supplied entry": {"10.0.0.1:443", "203.0.113.9, 198.51.100.7", "198.51.100.7"},
		"malformed entry":       {"10.0.0.1:443", "unknown", "10.0.0.1"},
	}
	for name, testCase := range cases {
		request := httptest.NewRequest(http.MethodGet, "/", nil)
		request.RemoteAddr = testCase.peer
		request.Header.Set("X-Forwarded-For", testCase.forwardedFor)

		assert.Equal(t, testCase.expected, getClientAddress(request, trustedProxies).String(), name)
	}
}
