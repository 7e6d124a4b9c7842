package httpapi

import (
	"net/http"
	"net/netip"
	"slices"
	"strings"
	"sync"
	"time"

	"lintel/internal/problem"
)

const (
	// The limit is generous because a whole shift signs in from one address.
	maxPublicRequestsPerWindow = 1200
	rateLimitWindow            = time.Minute
	// One IPv6 subscriber controls a whole network of this size.
	ipv6SubscriberBits = 64
)

// clientRateLimiter counts each client's requests to public operations in fixed windows.
type clientRateLimiter struct {
	trustedProxies []netip.Prefix
	clock          func() time.Time

	mutex         sync.Mutex
	windowEnd     time.Time
	requestCounts map[netip.Prefix]int
}

// identifyClient returns the IPv4 address or the IPv6 subscriber network that sent r.
func (l *clientRateLimiter) identifyClient(r *http.Request) netip.Prefix {
	address := getClientAddress(r, l.trustedProxies)
	return netip.PrefixFrom(address, min(address.BitLen(), ipv6SubscriberBits)).Masked()
}

func (l *clientRateLimiter) countRequest(r *http.Request) error {
	client := l.identifyClient(r)
	now := l.clock()

	l.mutex.Lock()
	defer l.mutex.Unlock()
	if !now.Before(l.windowEnd) {
		l.windowEnd = now.Add(rateLimitWindow)
		l.requestCounts = map[netip.Prefix]int{}
	}
	l.requestCounts[client]++
	if l.requestCounts[client] > maxPublicRequestsPerWindow {
		return problem.New(problem.RateLimited, "tooManyRequests", "Too many requests from your network. Try again in a minute.",
			"client=%s has exceeded %d requests in %s", client, maxPublicRequestsPerWindow, rateLimitWindow,
		).WithRetryAfter(l.windowEnd.Sub(now))
	}
	return nil
}

// getClientAddress returns the nearest hop that is not a trusted proxy. The X-Forwarded-For entries
// to the left of that hop are the client's own claims.
func getClientAddress(r *http.Request, trustedProxies []netip.Prefix) netip.Addr {
	peer, _ := netip.ParseAddrPort(r.RemoteAddr) // net/http sets it from the TCP connection.
	address := peer.Addr().Unmap()

	hops := strings.Split(strings.Join(r.Header.Values("X-Forwarded-For"), ","), ",")
	for _, hop := range slices.Backward(hops) {
		isTrusted := slices.ContainsFunc(trustedProxies, func(proxy netip.Prefix) bool { return proxy.Contains(address) })
		hopAddress, err := netip.ParseAddr(strings.TrimSpace(hop))
		if !isTrusted || err != nil {
			break
		}
		address = hopAddress.Unmap()
	}
	return address
}
