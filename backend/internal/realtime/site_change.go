package realtime

import (
	"github.com/google/uuid"

	"lintel/internal/postgres"
)

// PublishSiteChange announces that a site or one of its gates was added, changed or archived.
func (h *Hub) PublishSiteChange(tx *postgres.Tx, organizationID uuid.UUID) {
	h.Publish(tx, Audience{OrganizationID: organizationID, Everyone: true}, TopicSites, TopicAttendance)
	h.Publish(tx, Audience{OrganizationID: organizationID, Admins: true}, TopicGates, TopicOrganization, TopicDashboard)
}
