package realtime

// Topic is the OpenAPI tag of the operations whose responses a client must refetch.
type Topic string

// The topics of live events.
const (
	TopicActivity      Topic = "activity"
	TopicApprovals     Topic = "approvals"
	TopicAttendance    Topic = "attendance"
	TopicCards         Topic = "cards"
	TopicDashboard     Topic = "dashboard"
	TopicGates         Topic = "gates"
	TopicLeave         Topic = "leave"
	TopicMe            Topic = "me"
	TopicNotifications Topic = "notifications"
	TopicOrganization  Topic = "organization"
	TopicSites         Topic = "sites"
	TopicUsers         Topic = "users"
	TopicVehicles      Topic = "vehicles"
	TopicVisitors      Topic = "visitors"
)
