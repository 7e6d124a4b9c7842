package realtime_test

import (
	"errors"
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/internal/httpapi/generated"
	"lintel/internal/identity"
	"lintel/internal/postgres"
	"lintel/internal/realtime"
	"lintel/internal/servertest"
)

var cardsOnly = []realtime.Topic{realtime.TopicCards}

func startServer(t *testing.T) (*servertest.Server, *servertest.Organization) {
	t.Helper()
	t.Parallel()
	server := servertest.Start(t)
	return server, server.CreateOrganization()
}

func publishTopic(t *testing.T, server *servertest.Server, audience realtime.Audience, topic realtime.Topic) {
	t.Helper()
	require.NoError(t, server.App.DB.InTransaction(t.Context(), func(tx *postgres.Tx) error {
		server.App.Hub.Publish(tx, audience, topic)
		return nil
	}))
}

func TestEachUserReceivesOnlyTheAudiencesThatIncludeThem(t *testing.T) {
	server, org := startServer(t)
	head := org.AddUser(identity.RoleSupervisor)
	employee := org.AddUser(identity.RoleEmployee, servertest.ReportsTo(head))
	expectedByUser := map[*servertest.User][]realtime.Topic{
		employee:                             {"everyone", "user"},
		head:                                 {"everyone", "head"},
		org.Admin:                            {"everyone", "admins"},
		org.AddUser(identity.RoleGuard):      {"everyone", "guards"},
		org.AddUser(identity.RoleSupervisor): {"everyone"},
		org.AddUser(identity.RoleGuard, servertest.AtSites(org.AddSite("Depot"))): {"everyone"},
		server.CreateOrganization().Admin:                                         {},
	}
	connections := map[*servertest.User]*servertest.LiveConnection{}
	for user := range expectedByUser {
		connections[user] = user.OpenLiveConnection()
	}

	publishTopic(t, server, realtime.Audience{OrganizationID: org.ID, UserIDs: []uuid.UUID{employee.ID}}, "user")
	publishTopic(t, server, realtime.Audience{OrganizationID: org.ID, ReportingHeadsOf: []uuid.UUID{employee.ID}}, "head")
	publishTopic(t, server, realtime.Audience{OrganizationID: org.ID, GuardsOfSites: []uuid.UUID{org.Site.ID}}, "guards")
	publishTopic(t, server, realtime.Audience{OrganizationID: org.ID, Admins: true}, "admins")
	publishTopic(t, server, realtime.Audience{OrganizationID: org.ID, Everyone: true}, "everyone")

	for user, expected := range expectedByUser {
		assert.ElementsMatch(t, expected, connections[user].ReadTopics(), user.FullName)
	}
}

func TestRolledBackTransactionPublishesNothing(t *testing.T) {
	server, org := startServer(t)
	connection := org.Admin.OpenLiveConnection()

	err := server.App.DB.InTransaction(t.Context(), func(tx *postgres.Tx) error {
		server.App.Hub.Publish(tx, realtime.Audience{OrganizationID: org.ID, Admins: true}, realtime.TopicCards)
		return errors.New("constraint violated")
	})

	require.Error(t, err)
	assert.Empty(t, connection.ReadTopics())
}

func TestPunchOnOneServerReachesAClientOfAnother(t *testing.T) {
	server, org := startServer(t)
	employee := org.AddUser(identity.RoleEmployee)
	remoteAdmin := server.StartReplica().SignIn(org.Admin.Email)
	connection := remoteAdmin.OpenLiveConnection()

	employee.Punch(org.Gate, generated.DirectionIn)

	connection.WaitForTopic(realtime.TopicAttendance)
	assert.Equal(t, new(1), servertest.Decode[generated.Dashboard](remoteAdmin.Get("/dashboard")).PresentCount)
}

func TestAudienceLargerThanOneNotifyPayloadIsDelivered(t *testing.T) {
	server, org := startServer(t)
	connection := org.Admin.OpenLiveConnection()
	userIDs := []uuid.UUID{org.Admin.ID}
	for range 10_000 {
		userIDs = append(userIDs, uuid.New())
	}

	publishTopic(t, server, realtime.Audience{OrganizationID: org.ID, UserIDs: userIDs}, realtime.TopicCards)

	assert.Equal(t, cardsOnly, connection.ReadTopics())
}

func TestInvalidTokenIsRefused(t *testing.T) {
	server, _ := startServer(t)

	assert.Equal(t, realtime.CloseUnauthorized, server.DialLiveEvents("not-a-token").ReadCloseCode())
}

func TestConnectionOverTheLimitClosesOnlyThatUsersOldest(t *testing.T) {
	server, org := startServer(t)
	colleagueConnection := org.AddUser(identity.RoleEmployee).OpenLiveConnection()
	connections := make([]*servertest.LiveConnection, realtime.MaxUserConnections+1)

	for index := range connections {
		connections[index] = server.DialLiveEvents(org.Admin.Token)
		require.Equal(t, "ready", connections[index].ReadMessage().Type)
	}

	assert.Equal(t, websocket.CloseTryAgainLater, connections[0].ReadCloseCode())
	publishTopic(t, server, realtime.Audience{OrganizationID: org.ID, Everyone: true}, realtime.TopicCards)
	for _, connection := range append(connections[1:], colleagueConnection) {
		connection.WaitForTopic(realtime.TopicCards)
	}
}

func TestDeactivationClosesTheConnectionOnEveryServer(t *testing.T) {
	server, org := startServer(t)
	employee := org.AddUser(identity.RoleEmployee)
	localConnection := employee.OpenLiveConnection()
	remoteConnection := server.StartReplica().SignIn(employee.Email).OpenLiveConnection()

	org.DeactivateUser(employee)

	localConnection.ReadCloseCode()
	remoteConnection.ReadCloseCode()
	assert.Equal(t, realtime.CloseUnauthorized, server.DialLiveEvents(employee.Token).ReadCloseCode())
}

func TestSigningOutClosesTheConnection(t *testing.T) {
	server, org := startServer(t)
	connection := org.Admin.OpenLiveConnection()

	org.Admin.Post("/auth/sign-out", nil).RequireSuccess()

	connection.ReadCloseCode()
	assert.Equal(t, realtime.CloseUnauthorized, server.DialLiveEvents(org.Admin.Token).ReadCloseCode())
}

func TestDemotedAdminMustReconnectAndLosesAdminEvents(t *testing.T) {
	server, org := startServer(t)
	demoted := org.AddUser(identity.RoleAdmin)
	connection := demoted.OpenLiveConnection()

	org.UpdateUser(demoted, servertest.JSON{"roles": []string{"employee"}})

	require.Equal(t, websocket.CloseTryAgainLater, connection.ReadCloseCode())
	connection = demoted.OpenLiveConnection()
	publishTopic(t, server, realtime.Audience{OrganizationID: org.ID, Admins: true}, realtime.TopicCards)
	assert.Empty(t, connection.ReadTopics())
}

func TestRelayClosesItsClientsAndRecoversAfterLosingItsConnection(t *testing.T) {
	server, org := startServer(t)
	connection := org.Admin.OpenLiveConnection()

	servertest.QueryValue[bool](server,
		"SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN %'")

	require.Equal(t, websocket.CloseTryAgainLater, connection.ReadCloseCode())
	connection = org.Admin.OpenLiveConnection()
	publishTopic(t, server, realtime.Audience{OrganizationID: org.ID, Admins: true}, realtime.TopicCards)
	assert.Equal(t, cardsOnly, connection.ReadTopics())
}
