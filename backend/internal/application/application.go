// Package application wires the services and their background work. The production binary, the
// development server and the tests all build the server through New.
package application

import (
	"context"
	"log/slog"
	"sync"

	"lintel/internal/approval"
	"lintel/internal/attendance"
	"lintel/internal/auth"
	"lintel/internal/card"
	"lintel/internal/dashboard"
	"lintel/internal/decision"
	"lintel/internal/encryption"
	"lintel/internal/gate"
	"lintel/internal/jobs"
	"lintel/internal/leave"
	"lintel/internal/mail"
	"lintel/internal/notification"
	"lintel/internal/organization"
	"lintel/internal/photo"
	"lintel/internal/postgres"
	"lintel/internal/push"
	"lintel/internal/realtime"
	"lintel/internal/site"
	"lintel/internal/timesheet"
	"lintel/internal/user"
	"lintel/internal/vehicle"
	"lintel/internal/visitor"
)

// Dependencies holds what an entry point provides.
type Dependencies struct {
	DB         *postgres.DB
	Keyring    *encryption.Keyring
	Logger     *slog.Logger
	MailSender mail.Sender
	PushSender push.Sender

	// PublicURL is the base of links that open in a browser, without a trailing slash.
	PublicURL string
	// InstallURL is where invites send people for the app. It may be empty.
	InstallURL     string
	PhotoDirectory string
	BcryptCost     int
}

// Application holds every service.
type Application struct {
	DB     *postgres.DB
	Logger *slog.Logger
	Hub    *realtime.Hub
	Outbox *mail.Outbox
	Jobs   *jobs.Runner

	Approvals     *approval.Service
	Attendance    *attendance.Service
	Auth          *auth.Service
	Cards         *card.Service
	Dashboard     *dashboard.Service
	Decisions     *decision.Service
	Gates         *gate.Service
	Leave         *leave.Service
	Notifications *notification.Service
	Organizations *organization.Service
	Sites         *site.Service
	Timesheets    *timesheet.Service
	Users         *user.Service
	Vehicles      *vehicle.Service
	Visitors      *visitor.Service
}

// New builds the services, each after those that it uses. It starts nothing.
func New(deps Dependencies) *Application {
	db, keyring := deps.DB, deps.Keyring
	hub := realtime.NewHub(db, deps.Logger)
	app := &Application{DB: db, Logger: deps.Logger, Hub: hub}

	app.Outbox = mail.NewOutbox(db, keyring, deps.MailSender, deps.Logger)
	app.Notifications = notification.NewService(db, keyring, hub, deps.PushSender, app.Outbox)
	app.Approvals = approval.NewService(db, keyring, hub, app.Notifications)

	app.Auth = auth.NewService(db, keyring, hub, deps.MailSender,
		auth.Settings{PublicURL: deps.PublicURL, BcryptCost: deps.BcryptCost})
	app.Organizations = organization.NewService(db, hub)
	app.Sites = site.NewService(db, hub)
	app.Gates = gate.NewService(db, keyring, hub)

	app.Attendance = attendance.NewService(db, keyring, hub, app.Approvals, app.Notifications)
	app.Timesheets = timesheet.NewService(db)
	app.Cards = card.NewService(db, keyring, hub, app.Notifications, app.Attendance)
	photos := photo.NewStore(deps.PhotoDirectory, keyring)
	app.Visitors = visitor.NewService(db, keyring, hub, app.Approvals, app.Notifications, photos, deps.PublicURL)
	app.Leave = leave.NewService(db, keyring, hub, app.Approvals, app.Notifications, app.Attendance)
	app.Vehicles = vehicle.NewService(db, hub, app.Approvals)
	app.Dashboard = dashboard.NewService(db, dashboard.Features{
		Approvals:     app.Approvals,
		Attendance:    app.Attendance,
		Cards:         app.Cards,
		Leave:         app.Leave,
		Notifications: app.Notifications,
		Organizations: app.Organizations,
		Vehicles:      app.Vehicles,
	})
	app.Decisions = decision.NewService(db, app.Approvals, decision.Features{
		Attendance: app.Attendance,
		Leave:      app.Leave,
		Vehicles:   app.Vehicles,
		Visitors:   app.Visitors,
	})
	app.Users = user.NewService(db, keyring, hub, app.Outbox, app.Cards, deps.InstallURL, app.listDeactivationHooks())
	app.Jobs = jobs.NewRunner(db, deps.Logger, app.listJobs()...)
	return app
}

func (app *Application) listDeactivationHooks() []user.DeactivationHook {
	return []user.DeactivationHook{
		app.Cards.RevokeOnDeactivation,
		app.Attendance.CancelUserRequests,
		app.Leave.CancelUserRequests,
		app.Vehicles.CancelUserRequests,
		app.Visitors.CancelHostedVisits,
	}
}

func (app *Application) listJobs() []jobs.Job {
	return []jobs.Job{
		{Name: "recordAutoOuts", Run: app.Attendance.RecordAutoOuts},
		{Name: "expireVisits", Run: app.Visitors.ExpireVisits},
		{Name: "alertOverstays", Run: app.Visitors.AlertOverstays},
		{Name: "eraseExpiredPhotos", Run: app.Visitors.EraseExpiredPhotos},
		{Name: "notifyNewApprovers", Run: app.Approvals.NotifyNewApprovers},
		{Name: "emailUnreadNotifications", Run: app.Notifications.EmailUnread},
		{Name: "deleteExpiredNotifications", Run: app.Notifications.DeleteExpired},
		{Name: "erasePunchLocations", Run: app.Attendance.EraseExpiredLocations},
		{Name: "expireCards", Run: app.Cards.ExpireCards},
		{Name: "sendCardExpiryWarnings", Run: app.Cards.SendExpiryWarnings},
		{Name: "deleteExpiredCredentials", Run: app.Auth.DeleteExpired},
	}
}

// RunWorkers relays live events, delivers mail and runs the jobs. It returns once ctx is done and
// they have stopped.
func (app *Application) RunWorkers(ctx context.Context) {
	var workers sync.WaitGroup
	workers.Go(func() { app.Hub.Run(ctx) })
	workers.Go(func() { app.Outbox.Run(ctx) })
	workers.Go(func() { app.Jobs.Run(ctx) })
	workers.Wait()
}
