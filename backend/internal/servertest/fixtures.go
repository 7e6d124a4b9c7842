package servertest

import (
	"fmt"
	"sync/atomic"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"github.com/stretchr/testify/require"

	"lintel/internal/httpapi/generated"
	"lintel/internal/identity"
	"lintel/internal/organization"
)

// The position of every site that AddSite creates.
const (
	SiteLat = 12.9716
	SiteLng = 77.5946
)

// fixtureCounter makes emails, default names and tag IDs unique.
var fixtureCounter atomic.Int64

// Organization is an organization in UTC with the default policy.
type Organization struct {
	ID    uuid.UUID
	Admin *User
	// Site and Gate are zero in an empty organization.
	Site generated.Site
	Gate generated.Gate

	server *Server
}

// User is a signed-in user, and the client that sends their requests.
type User struct {
	*Client
	ID       uuid.UUID
	FullName string
	Email    string
}

// UserOption changes the request with which AddUser invites a user.
type UserOption func(*generated.UserCreate)

// CreateEmptyOrganization returns an organization that has only its admin, Mira Okafor.
func (s *Server) CreateEmptyOrganization() *Organization {
	s.t.Helper()
	adminEmail := fmt.Sprintf("admin%d@example.com", fixtureCounter.Add(1))
	created, err := organization.Create(s.t.Context(), s.App.DB, organization.CreateInput{
		OrganizationName: "Northfield Works", Timezone: "UTC", AdminName: "Mira Okafor", AdminEmail: adminEmail,
	})
	require.NoError(s.t, err)
	return &Organization{ID: created.ID, Admin: s.SignIn(adminEmail), server: s}
}

// CreateOrganization returns an organization with its admin, Riverside Plant and that site's Main gate.
func (s *Server) CreateOrganization() *Organization {
	s.t.Helper()
	org := s.CreateEmptyOrganization()
	org.Site = org.AddSite("Riverside Plant")
	org.Gate = org.AddGate(org.Site, "Main gate")
	return org
}

// SignIn starts a new session for email without a code.
func (s *Server) SignIn(email string) *User {
	s.t.Helper()
	session, err := s.App.Auth.StartSession(s.t.Context(), email)
	require.NoError(s.t, err)
	client := s.NewClient(session.Token)
	caller := client.LoadCaller()
	return &User{Client: client, ID: caller.UserID, FullName: caller.FullName, Email: email}
}

// LoadCaller returns the client's identity, for calling a service directly.
func (c *Client) LoadCaller() identity.Caller {
	c.server.t.Helper()
	caller, err := c.server.App.Auth.Authenticate(c.server.t.Context(), c.Token)
	require.NoError(c.server.t, err)
	return caller
}

// UpdatePolicy changes the organization's settings as its admin.
func (o *Organization) UpdatePolicy(update generated.OrganizationUpdate) {
	o.server.t.Helper()
	o.Admin.Patch("/organization", update).RequireSuccess()
}

// AddSite adds a site at SiteLat and SiteLng with the default radius of 150 m.
func (o *Organization) AddSite(name string) generated.Site {
	o.server.t.Helper()
	request := generated.SiteCreate{ID: uuid.New(), Name: name, Lat: SiteLat, Lng: SiteLng}
	return Decode[generated.Site](o.Admin.Post("/sites", request))
}

// AddGate adds a gate with its own NFC tag and beacon.
func (o *Organization) AddGate(site generated.Site, name string) generated.Gate {
	o.server.t.Helper()
	return Decode[generated.Gate](o.Admin.Post("/gates", generated.GateCreate{
		ID:          uuid.New(),
		SiteID:      site.ID,
		Name:        name,
		NfcTagID:    new(fmt.Sprintf("04A2%010X", fixtureCounter.Add(1))),
		BeaconUUID:  new(uuid.New()),
		BeaconMajor: new(1),
		BeaconMinor: new(2),
	}))
}

// AddUser invites a user and signs them in. A guard is assigned to o.Site unless AtSites says otherwise.
func (o *Organization) AddUser(role identity.Role, options ...UserOption) *User {
	o.server.t.Helper()
	request := o.BuildUserRequest(role, options...)
	invited := Decode[generated.User](o.Admin.Post("/users", request))
	return o.server.SignIn(invited.Email)
}

// UpdateUser changes user's fields as the organization's admin.
func (o *Organization) UpdateUser(user *User, update JSON) {
	o.server.t.Helper()
	o.Admin.Patch("/users/"+user.ID.String(), update).RequireSuccess()
}

// DeactivateUser deactivates user as the organization's admin.
func (o *Organization) DeactivateUser(user *User) {
	o.server.t.Helper()
	o.UpdateUser(user, JSON{"active": false})
}

// BuildUserRequest returns the valid POST /users body that AddUser would send.
func (o *Organization) BuildUserRequest(role identity.Role, options ...UserOption) generated.UserCreate {
	number := fixtureCounter.Add(1)
	request := generated.UserCreate{
		ID:       uuid.New(),
		FullName: fmt.Sprintf("Test %s %05d", role, number),
		Email:    fmt.Sprintf("%s%d@example.com", role, number),
		Roles:    []identity.Role{role},
	}
	if o.Site.ID != uuid.Nil {
		AtSites(o.Site)(&request)
	}
	for _, option := range options {
		option(&request)
	}
	return request
}

// WithName sets the user's full name.
func WithName(fullName string) UserOption {
	return func(request *generated.UserCreate) { request.FullName = fullName }
}

// WithExtraRole gives the user a further role.
func WithExtraRole(role identity.Role) UserOption {
	return func(request *generated.UserCreate) { request.Roles = append(request.Roles, role) }
}

// ReportsTo sets the user's reporting head.
func ReportsTo(head *User) UserOption {
	return func(request *generated.UserCreate) { request.ReportingHeadID = nullable.NewNullableWithValue(head.ID) }
}

// AtSites sets a guard's sites.
func AtSites(sites ...generated.Site) UserOption {
	siteIDs := make([]uuid.UUID, len(sites))
	for index, site := range sites {
		siteIDs[index] = site.ID
	}
	return func(request *generated.UserCreate) { request.SiteIDs = &siteIDs }
}
