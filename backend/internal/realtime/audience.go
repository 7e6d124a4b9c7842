package realtime

import (
	"slices"

	"github.com/google/uuid"

	"lintel/internal/identity"
)

// Audience selects the users of one organization who receive an event. It is the union of its
// fields.
type Audience struct {
	OrganizationID uuid.UUID
	UserIDs        []uuid.UUID
	// ReportingHeadsOf holds user IDs. The relay resolves them outside the publishing request.
	ReportingHeadsOf []uuid.UUID
	// GuardsOfSites holds site IDs.
	GuardsOfSites []uuid.UUID
	Admins        bool
	Everyone      bool
}

// NewUserAudience selects those who may read a user's records: the user, their reporting head and
// the admins.
func NewUserAudience(organizationID, userID uuid.UUID) Audience {
	userIDs := []uuid.UUID{userID}
	return Audience{OrganizationID: organizationID, UserIDs: userIDs, ReportingHeadsOf: userIDs, Admins: true}
}

// channel names a set of clients, such as the guards of one site.
type channel string

func getUserChannel(userID uuid.UUID) channel { return channel("user:" + userID.String()) }

func getGuardsChannel(siteID uuid.UUID) channel { return channel("guards:" + siteID.String()) }

func getAdminsChannel(organizationID uuid.UUID) channel {
	return channel("admins:" + organizationID.String())
}

func getOrganizationChannel(organizationID uuid.UUID) channel {
	return channel("organization:" + organizationID.String())
}

// listChannels returns the channels of every field except ReportingHeadsOf.
func (a Audience) listChannels() []channel {
	var channels []channel
	for _, userID := range a.UserIDs {
		channels = append(channels, getUserChannel(userID))
	}
	for _, siteID := range a.GuardsOfSites {
		channels = append(channels, getGuardsChannel(siteID))
	}
	if a.Admins {
		channels = append(channels, getAdminsChannel(a.OrganizationID))
	}
	if a.Everyone {
		channels = append(channels, getOrganizationChannel(a.OrganizationID))
	}
	return channels
}

func listCallerChannels(caller identity.Caller) []channel {
	membership := Audience{
		OrganizationID: caller.Organization.ID,
		UserIDs:        []uuid.UUID{caller.UserID},
		Admins:         caller.IsAdmin(),
		Everyone:       true,
	}
	if caller.HasRole(identity.RoleGuard) {
		membership.GuardsOfSites = caller.SiteIDs
	}
	return slices.Sorted(slices.Values(membership.listChannels()))
}
