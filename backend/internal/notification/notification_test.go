package notification_test

import (
	"errors"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/internal/httpapi/generated"
	"lintel/internal/identity"
	"lintel/internal/notification"
	"lintel/internal/postgres"
	"lintel/internal/servertest"
)

// fixture sends notifications to the organization's admin.
type fixture struct {
	*servertest.Organization
	t      *testing.T
	server *servertest.Server
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	t.Parallel()
	server := servertest.Start(t)
	return fixture{server.CreateOrganization(), t, server}
}

// sendInTransaction sends a notification in a transaction that ends with result.
func (f fixture) sendInTransaction(title string, result error) {
	err := f.server.App.DB.InTransaction(f.t.Context(), func(tx *postgres.Tx) error {
		require.NoError(f.t, f.server.App.Notifications.Send(f.t.Context(), tx, notification.Message{
			OrganizationID: f.ID, RecipientIDs: []uuid.UUID{f.Admin.ID, f.Admin.ID}, Kind: notification.KindAlert, Title: title,
			Subject: notification.Subject{Type: notification.SubjectCorrection, Date: "2027-03-05", InTime: "09:00"},
		}))
		return result
	})
	require.ErrorIs(f.t, err, result)
}

func (f fixture) sendNotification(title string) {
	f.sendInTransaction(title, nil)
}

func (f fixture) logWaitingVehicle() generated.VehicleLog {
	return f.AddUser(identity.RoleGuard).LogVehicle(f.BuildVehicleEntry())
}

func (f fixture) countUnread() int {
	return servertest.Decode[generated.NotificationPage](f.Admin.Get("/notifications?limit=1")).UnreadCount
}

func markRead(user *servertest.User, entry generated.Notification) *servertest.Response {
	return user.Post("/notifications/"+entry.ID.String()+"/read", nil)
}

func TestInboxListsEachNotificationOnceNewestFirst(t *testing.T) {
	f := newFixture(t)
	f.sendNotification("First")
	f.sendNotification("Second")

	inbox := f.Admin.ListNotifications()

	require.Len(t, inbox, 2)
	assert.Equal(t, "Second", inbox[0].Title)
	assert.JSONEq(t, `{"type": "correction", "date": "2027-03-05", "inTime": "09:00"}`, string(inbox[0].Subject))
}

func TestMarkingOneReadLeavesTheOthersUnread(t *testing.T) {
	f := newFixture(t)
	f.sendNotification("First")
	f.sendNotification("Second")

	markRead(f.Admin, f.Admin.ListNotifications()[0]).RequireSuccess()

	assert.NotNil(t, f.Admin.ListNotifications()[0].ReadAt)
	assert.Equal(t, 1, f.countUnread())
}

func TestMarkingAllReadClearsTheUnreadCount(t *testing.T) {
	f := newFixture(t)
	f.sendNotification("First")
	f.sendNotification("Second")

	f.Admin.Post("/notifications/read", nil).RequireSuccess()

	assert.Zero(t, f.countUnread())
}

func TestOtherUsersNeitherSeeNorMarkANotification(t *testing.T) {
	f := newFixture(t)
	f.sendNotification("Private")
	entry := f.Admin.ListNotifications()[0]

	for _, other := range []*servertest.User{f.AddUser(identity.RoleAdmin), f.server.CreateOrganization().Admin} {
		assert.Empty(t, other.ListNotifications())
		markRead(other, entry).RequireProblem(http.StatusNotFound, "notificationNotFound")
	}

	assert.Equal(t, 1, f.countUnread())
}

func TestRolledBackTransactionNotifiesNobody(t *testing.T) {
	f := newFixture(t)
	f.Admin.RegisterPushToken("phone")

	f.sendInTransaction("Never sent", errors.New("constraint violated"))

	assert.Empty(t, f.Admin.ListNotifications())
	assert.Empty(t, f.server.Push.ListMessages(f.Admin.ID))
}

func TestPushGoesToEachDeviceOnce(t *testing.T) {
	f := newFixture(t)
	f.Admin.RegisterPushToken("phone")
	f.Admin.RegisterPushToken("phone")
	f.server.SignIn(f.Admin.Email).RegisterPushToken("tablet")

	f.sendNotification("Hello")

	pushes := f.server.Push.ListMessages(f.Admin.ID)
	require.Len(t, pushes, 2)
	assert.ElementsMatch(t, []string{"phone", "tablet"}, []string{pushes[0].Token, pushes[1].Token})
}

func TestSharedPhoneStopsReceivingThePreviousUsersPushes(t *testing.T) {
	f := newFixture(t)
	f.Admin.RegisterPushToken("shared-phone")
	f.AddUser(identity.RoleEmployee).RegisterPushToken("shared-phone")

	f.sendNotification("Hello")

	assert.Empty(t, f.server.Push.ListMessages(f.Admin.ID))
}

func TestSigningOutEndsPushes(t *testing.T) {
	f := newFixture(t)
	f.Admin.RegisterPushToken("phone")
	f.Admin.Post("/auth/sign-out", nil).RequireSuccess()

	f.sendNotification("Hello")

	assert.Empty(t, f.server.Push.ListMessages(f.Admin.ID))
}

func TestWaitingVehicleIsEmailedWhenUnreadAfterTwoMinutes(t *testing.T) {
	f := newFixture(t)
	log := f.logWaitingVehicle()

	f.server.Clock.Advance(2*time.Minute - time.Second)
	f.server.RunJobs()
	require.Empty(t, f.server.ListMail(f.Admin.Email))
	f.server.Clock.Advance(time.Second)
	f.server.RunJobs()

	messages := f.server.ListMail(f.Admin.Email)
	require.Len(t, messages, 1)
	assert.Contains(t, messages[0].Text, log.Plate)
}

func TestNothingIsEmailed(t *testing.T) {
	t.Parallel()
	for name, arrange := range map[string]func(f fixture){
		"for an ordinary notification": func(f fixture) { f.sendNotification("Ordinary") },
		"after it is read": func(f fixture) {
			f.logWaitingVehicle()
			markRead(f.Admin, f.Admin.ListNotifications()[0]).RequireSuccess()
		},
		"after another approver has decided": func(f fixture) {
			f.AddUser(identity.RoleAdmin).Approve(generated.ApprovalKindVehicle, f.logWaitingVehicle().ID).RequireSuccess()
		},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			arrange(f)

			f.server.Clock.Advance(time.Hour)
			f.server.RunJobs()

			assert.Empty(t, f.server.ListMail(f.Admin.Email))
		})
	}
}

func TestTwoServersRunningTheJobsHaveEachEffectOnce(t *testing.T) {
	f := newFixture(t)
	servers := []*servertest.Server{f.server, f.server.StartReplica()}
	f.AddUser(identity.RoleGuard, servertest.ReportsTo(f.AddUser(identity.RoleSupervisor))).LogVehicle(f.BuildVehicleEntry())

	// The first round escalates to the admin, and the second emails them.
	for range 3 {
		f.server.Clock.Advance(5 * time.Minute)
		var group sync.WaitGroup
		for _, server := range servers {
			group.Go(func() { assert.NoError(t, server.App.Jobs.RunOnce(t.Context())) })
		}
		group.Wait()
	}

	assert.Len(t, f.Admin.ListNotifications(), 1)
	assert.Len(t, f.server.ListMail(f.Admin.Email), 1)
}
