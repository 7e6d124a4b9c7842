package httpapi

import (
	"log/slog"
	"net/http"
	"strconv"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

// requestObserver logs and measures requests by route pattern. It never records a path or a query,
// which can hold a link token or a person's name.
type requestObserver struct {
	logger    *slog.Logger
	durations *prometheus.HistogramVec
}

func newRequestObserver(logger *slog.Logger, metrics prometheus.Registerer) *requestObserver {
	return &requestObserver{
		logger: logger,
		durations: promauto.With(metrics).NewHistogramVec(prometheus.HistogramOpts{
			Name: "lintel_http_request_duration_seconds",
			Help: "Duration of API requests.",
		}, []string{"route", "status"}),
	}
}

func (o *requestObserver) recordRequest(r *http.Request, status int, duration time.Duration) {
	o.durations.WithLabelValues(r.Pattern, strconv.Itoa(status)).Observe(duration.Seconds())
	o.logger.LogAttrs(r.Context(), slog.LevelInfo, "request",
		slog.String("route", r.Pattern), slog.Int("status", status), slog.Int64("durationMs", duration.Milliseconds()))
}

// statusRecorder remembers the response's status, which is zero until the header is written.
type statusRecorder struct {
	http.ResponseWriter
	status int
}

// Unwrap lets http.ResponseController reach the connection.
func (s *statusRecorder) Unwrap() http.ResponseWriter {
	return s.ResponseWriter
}

func (s *statusRecorder) WriteHeader(status int) {
	s.status = status
	s.ResponseWriter.WriteHeader(status)
}
