package main

import (
	"context"
	"math"
	"net/http"
	"net/http/pprof"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"

	"lintel/internal/postgres"
)

const metricQueryTimeout = 2 * time.Second

func newMetricsRegistry(db *postgres.DB) *prometheus.Registry {
	registry := prometheus.NewRegistry()
	registry.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		prometheus.NewGaugeFunc(
			prometheus.GaugeOpts{Name: "lintel_database_connections_acquired", Help: "Pool connections in use."},
			func() float64 { return float64(db.Pool.Stat().AcquiredConns()) }),
		prometheus.NewGaugeFunc(
			prometheus.GaugeOpts{Name: "lintel_database_connections_max", Help: "Size limit of the pool."},
			func() float64 { return float64(db.Pool.Stat().MaxConns()) }),
		prometheus.NewCounterFunc(
			prometheus.CounterOpts{Name: "lintel_database_wait_seconds_total", Help: "Time spent waiting for a connection."},
			func() float64 { return db.Pool.Stat().EmptyAcquireWaitTime().Seconds() }),
		prometheus.NewGaugeFunc(
			prometheus.GaugeOpts{Name: "lintel_outbox_messages", Help: "Queued mail, or NaN when the query fails."},
			func() float64 { return countOutboxMessages(db) }),
	)
	return registry
}

func countOutboxMessages(db *postgres.DB) float64 {
	ctx, cancel := context.WithTimeout(context.Background(), metricQueryTimeout)
	defer cancel()
	messageCount, err := db.CountOutboxMessages(ctx)
	if err != nil {
		return math.NaN()
	}
	return float64(messageCount)
}

// newMetricsHandler serves metrics and profiles without authentication, for a private address.
func newMetricsHandler(registry *prometheus.Registry) http.Handler {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(registry, promhttp.HandlerOpts{}))
	mux.HandleFunc("GET /debug/pprof/", pprof.Index)
	mux.HandleFunc("GET /debug/pprof/profile", pprof.Profile)
	return mux
}
