// Package servertest runs the whole server for one test, on its own database, with a fake clock,
// mailer and push sender.
//
//	server := servertest.Start(t)
//	org := server.CreateOrganization()
//	employee := org.AddUser(identity.RoleEmployee)
//
//	me := servertest.Decode[generated.Me](employee.Get("/me"))
//	employee.Get("/users").RequireProblem(http.StatusForbidden, "forbidden")
//
// Every JSON response is also checked against openapi.yaml.
package servertest

import (
	"log/slog"
	"net/http"
	"net/http/httptest"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"lintel/internal/application"
	"lintel/internal/encryption"
	"lintel/internal/httpapi"
	"lintel/internal/mail"
	"lintel/internal/mail/mailtest"
	"lintel/internal/postgres"
	"lintel/internal/postgres/postgrestest"
	"lintel/internal/push/pushtest"
)

// The settings of every test server. A Client accepts a link under PublicURL as its path.
const (
	PublicURL  = "https://lintel.test"
	InstallURL = "https://apps.test/lintel"
)

// SecretKey is the key from which every test server derives its Keyring.
var SecretKey = make([]byte, encryption.KeySize)

// StartTime is the clock's initial time: Monday, 8 March 2027, 09:00 UTC.
var StartTime = time.Date(2027, time.March, 8, 9, 0, 0, 0, time.UTC)

// Server is a running test server.
type Server struct {
	App            *application.Application
	Clock          *Clock
	Mailer         *mailtest.Recorder
	Push           *pushtest.Recorder
	Keyring        *encryption.Keyring
	PhotoDirectory string
	// URL is the server's loopback address, for WebSocket clients.
	URL string
	// Anonymous sends requests without a session.
	Anonymous *Client

	t       testing.TB
	handler http.Handler
}

// Start returns a server that stops when t ends. Jobs and queued mail wait for RunJobs and ListMail.
func Start(t testing.TB) *Server {
	t.Helper()
	keyring, err := encryption.NewKeyring(SecretKey)
	require.NoError(t, err)

	server := &Server{
		Clock:          &Clock{now: StartTime},
		Mailer:         &mailtest.Recorder{},
		Push:           &pushtest.Recorder{},
		Keyring:        keyring,
		PhotoDirectory: t.TempDir(),
		t:              t,
	}
	server.startApplication(postgrestest.Open(t, server.Clock.Now))
	return server
}

// StartReplica returns a second server with its own connections to the same database. It shares
// the clock, the mailer and the push sender.
func (s *Server) StartReplica() *Server {
	s.t.Helper()
	db, err := postgres.Open(s.t.Context(), s.App.DB.Pool.Config().ConnString(), s.Clock.Now)
	require.NoError(s.t, err)
	s.t.Cleanup(db.Close)
	replica := *s
	replica.startApplication(db)
	return &replica
}

func (s *Server) startApplication(db *postgres.DB) {
	t := s.t
	t.Helper()
	s.Anonymous = s.NewClient("")
	s.App = application.New(application.Dependencies{
		DB:             db,
		Keyring:        s.Keyring,
		Logger:         slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn})),
		MailSender:     s.Mailer,
		PushSender:     s.Push,
		PublicURL:      PublicURL,
		InstallURL:     InstallURL,
		PhotoDirectory: s.PhotoDirectory,
		BcryptCost:     bcrypt.MinCost,
	})
	handler, err := httpapi.NewHandler(s.App, httpapi.Options{})
	require.NoError(t, err)

	s.handler = handler
	listener := httptest.NewServer(s.handler)
	t.Cleanup(listener.Close)
	s.URL = listener.URL

	var relay sync.WaitGroup
	relay.Go(func() { s.App.Hub.Run(t.Context()) })
	t.Cleanup(relay.Wait)
}

// RunJobs runs every periodic job once.
func (s *Server) RunJobs() {
	s.t.Helper()
	require.NoError(s.t, s.App.Jobs.RunOnce(s.t.Context()))
}

// ListMail delivers the queued mail that is due, and returns all mail sent to recipient, oldest first.
func (s *Server) ListMail(recipient string) []mail.Message {
	s.t.Helper()
	require.NoError(s.t, s.App.Outbox.DeliverDue(s.t.Context()))
	return s.Mailer.ListMessages(recipient)
}

// QueryValue returns the one value that query selects, for facts that the API does not expose.
func QueryValue[T any](server *Server, query string, args ...any) T {
	server.t.Helper()
	var value T
	require.NoError(server.t, server.App.DB.Pool.QueryRow(server.t.Context(), query, args...).Scan(&value))
	return value
}

// SendConcurrently calls send with the indexes 0 to count-1 at once, and returns the responses by index.
func SendConcurrently(count int, send func(index int) *Response) []*Response {
	responses := make([]*Response, count)
	var group sync.WaitGroup
	for index := range count {
		group.Go(func() { responses[index] = send(index) })
	}
	group.Wait()
	return responses
}

// CountStatuses returns how many of responses have each HTTP status.
func CountStatuses(responses []*Response) map[int]int {
	counts := map[int]int{}
	for _, response := range responses {
		counts[response.Status]++
	}
	return counts
}
