package main

import (
	"net"
	"net/http"
	"strings"

	"lintel/internal/httpserver"
)

// allowOrigin lets the browser preview at origin call next.
func allowOrigin(origin string, next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		header := w.Header()
		header.Add("Vary", "Origin")
		requestOrigin := r.Header.Get("Origin")
		if !matchesOrigin(requestOrigin, origin) {
			next.ServeHTTP(w, r)
			return
		}
		header.Set("Access-Control-Allow-Origin", requestOrigin)
		header.Set("Access-Control-Expose-Headers", "Date, Retry-After")
		if r.Method != http.MethodOptions {
			next.ServeHTTP(w, r)
			return
		}
		header.Set("Access-Control-Allow-Methods", "GET, POST, PUT, PATCH, DELETE")
		header.Set("Access-Control-Allow-Headers", "Authorization, Clock-Format, Content-Type")
		header.Set("Access-Control-Max-Age", "3600")
		w.WriteHeader(http.StatusNoContent)
	})
}

// requireOrigin is allowOrigin for routes without authentication. It also refuses every other web
// page, including one that has rebound its own host name to the loopback address.
func requireOrigin(origin string, next http.Handler) http.Handler {
	return allowOrigin(origin, http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		host, _, _ := net.SplitHostPort(r.Host)
		requestOrigin := r.Header.Get("Origin")
		if !httpserver.IsLoopbackHost(host) || (requestOrigin != "" && !matchesOrigin(requestOrigin, origin)) {
			http.Error(w, "Host must be a loopback address, and Origin must match --preview-origin", http.StatusForbidden)
			return
		}
		next.ServeHTTP(w, r)
	}))
}

// matchesOrigin also accepts a preview on localhost that was opened by its IP address.
func matchesOrigin(requestOrigin, origin string) bool {
	return origin != "" && (requestOrigin == origin || requestOrigin == strings.Replace(origin, "//localhost:", "//127.0.0.1:", 1))
}
