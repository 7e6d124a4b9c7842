// Package identity describes the authenticated caller of an operation.
package identity

import (
	"slices"
	"time"

	"github.com/google/uuid"
)

// Role grants access to the operations that list it under x-roles.
type Role string

// The roles. A user has one or more.
const (
	RoleEmployee   Role = "employee"
	RoleSupervisor Role = "supervisor"
	RoleGuard      Role = "guard"
	RoleAdmin      Role = "admin"
)

// AllRoles holds every role, in the order in which a user's roles are stored and shown.
var AllRoles = []Role{RoleEmployee, RoleSupervisor, RoleGuard, RoleAdmin}

// SortRoles returns roles in the order of AllRoles, without duplicates.
func SortRoles(roles []Role) []Role {
	return slices.DeleteFunc(slices.Clone(AllRoles), func(role Role) bool { return !slices.Contains(roles, role) })
}

// Organization is the caller's organization with its policy.
type Organization struct {
	ID                 uuid.UUID
	Name               string
	Location           *time.Location
	AutoPunchOutHours  int
	GeofenceRequired   bool
	StandardDayMinutes int
	RetentionDays      int
	// WorkWeek holds ISO weekdays: 1 is Monday, 7 is Sunday.
	WorkWeek []int16
}

// ResolveWorkWeek returns a user's own work week, or the organization's when userWorkWeek is nil.
func (o Organization) ResolveWorkWeek(userWorkWeek []int16) []int16 {
	if userWorkWeek != nil {
		return userWorkWeek
	}
	return o.WorkWeek
}

// Caller is an active user, as read from the database for the current request.
type Caller struct {
	UserID          uuid.UUID
	SessionID       uuid.UUID
	FullName        string
	Email           string
	Roles           []Role
	ReportingHeadID *uuid.UUID
	// SiteIDs holds the sites assigned to a guard.
	SiteIDs      []uuid.UUID
	Organization Organization
}

// HasRole reports whether the caller has at least one of roles.
func (c Caller) HasRole(roles ...Role) bool {
	return slices.ContainsFunc(roles, func(role Role) bool { return slices.Contains(c.Roles, role) })
}

// IsAdmin reports whether the caller has the admin role.
func (c Caller) IsAdmin() bool {
	return c.HasRole(RoleAdmin)
}

// CanGuardSite reports whether the caller may act as a guard at a site of their organization.
func (c Caller) CanGuardSite(siteID uuid.UUID) bool {
	return c.IsAdmin() || (c.HasRole(RoleGuard) && slices.Contains(c.SiteIDs, siteID))
}

// CanSupervise reports whether the caller oversees a user of their organization who reports to
// reportingHeadID: an admin oversees everyone, a supervisor their direct reports.
func (c Caller) CanSupervise(reportingHeadID *uuid.UUID) bool {
	return c.IsAdmin() || (c.HasRole(RoleSupervisor) && c.IsUser(reportingHeadID))
}

// GetReportingHeadFilter is CanSupervise as a query parameter. It is nil for an admin.
func (c Caller) GetReportingHeadFilter() *uuid.UUID {
	if c.IsAdmin() {
		return nil
	}
	return &c.UserID
}

// IsUser reports whether userID, which may be nil, identifies the caller.
func (c Caller) IsUser(userID *uuid.UUID) bool {
	return userID != nil && *userID == c.UserID
}
