package approval

import (
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"lintel/internal/audit"
	"lintel/internal/identity"
	"lintel/internal/notification"
	"lintel/internal/postgres"
	"lintel/internal/timetext"
)

type presentation struct {
	noun           string
	outcomeSubject notification.SubjectType
}

var presentationsByKind = map[Kind]presentation{
	KindAttendance: {"Attendance request", notification.SubjectAttendanceRequest},
	KindLeave:      {"Leave request", notification.SubjectLeave},
	KindVisitor:    {"Visit", notification.SubjectVisitor},
	KindVehicle:    {"Vehicle entry", notification.SubjectVehicle},
}

var verbsByStatus = map[Status]string{StatusApproved: "Approved", StatusRejected: "Rejected"}

func formatRequestTitle(kind Kind, routingUserName string) string {
	switch kind {
	case KindVehicle:
		return "A vehicle is waiting at the gate"
	case KindVisitor:
		return "Visitor for " + routingUserName
	default:
		return presentationsByKind[kind].noun + " from " + routingUserName
	}
}

func buildRequestMessage(request postgres.Approval, routingUserName string, recipientIDs []uuid.UUID) notification.Message {
	return notification.Message{
		OrganizationID:  request.OrganizationID,
		RecipientIDs:    recipientIDs,
		Kind:            notification.KindApprovalRequested,
		Title:           formatRequestTitle(Kind(request.Kind), routingUserName),
		Body:            request.Summary,
		Subject:         notification.Subject{Type: notification.SubjectApproval, ID: request.ID, ApprovalKind: request.Kind},
		EmailWhenUnread: request.IsUrgent,
	}
}

func buildHostMessage(visit postgres.Approval) notification.Message {
	title := "A visit needs your approval"
	if visit.IsUrgent {
		title = "A visitor is waiting for you"
	}
	return notification.Message{
		OrganizationID:  visit.OrganizationID,
		RecipientIDs:    []uuid.UUID{visit.RoutingUserID},
		Kind:            notification.KindApprovalRequested,
		Title:           title,
		Body:            visit.Summary,
		Subject:         notification.Subject{Type: notification.SubjectVisitor, ID: visit.ID},
		EmailWhenUnread: visit.IsUrgent,
	}
}

func buildOutcomeMessage(request postgres.Approval, approver identity.Caller, decision Decision) notification.Message {
	recipientIDs := []uuid.UUID{request.RequesterID}
	if decision.Kind == KindVisitor {
		recipientIDs = append(recipientIDs, request.RoutingUserID)
	}
	kind := notification.KindRequestApproved
	if decision.Status == StatusRejected {
		kind = notification.KindRequestRejected
	}
	body := fmt.Sprintf("%s\n%s by %s", request.Summary, verbsByStatus[decision.Status], approver.FullName)
	if decision.Comment != "" {
		body += ": " + timetext.Escape(decision.Comment)
	}
	return notification.Message{
		OrganizationID: request.OrganizationID,
		RecipientIDs:   slices.DeleteFunc(recipientIDs, func(userID uuid.UUID) bool { return userID == approver.UserID }),
		Kind:           kind,
		Title:          fmt.Sprintf("%s %s", presentationsByKind[decision.Kind].noun, decision.Status),
		Body:           body,
		Subject:        notification.Subject{Type: presentationsByKind[decision.Kind].outcomeSubject, ID: request.ID},
	}
}

func buildAuditEntry(row postgres.LockApprovalRow, approver identity.Caller, decision Decision) audit.Entry {
	verb := verbsByStatus[decision.Status]
	subject := strings.ToLower(presentationsByKind[decision.Kind].noun)
	// The routing user of a vehicle may be only the guard who logged it.
	if decision.Kind != KindVehicle {
		subject += " for " + row.RoutingUserName
	}
	return audit.Entry{
		OrganizationID: approver.Organization.ID,
		ActorID:        approver.UserID,
		Category:       audit.CategoryDecisions,
		Action:         string(decision.Kind) + verb,
		SubjectID:      decision.ID,
		Summary:        fmt.Sprintf("%s the %s: %s", verb, subject, row.Approval.Summary),
	}
}
