package visitor

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"lintel/internal/audit"
	"lintel/internal/calendar"
	"lintel/internal/identity"
	"lintel/internal/notification"
	"lintel/internal/postgres"
	"lintel/internal/problem"
	"lintel/internal/timetext"
)

func describeVisitor(visit postgres.Visitor) string {
	if visit.Company == "" {
		return visit.Name
	}
	return fmt.Sprintf("%s (%s)", visit.Name, visit.Company)
}

// summarizeVisit returns timetext markup for "Yuki Mori at Riverside Plant, Mon, 8 Mar, 3:00 PM – 4:30 PM".
func summarizeVisit(visit Visit, location *time.Location) string {
	start, end := visit.WindowStart.In(location), visit.WindowEnd.In(location)
	endText := timetext.EncodeTime(end)
	if !isSingleDay(visit.Visitor, location) {
		endText = calendar.FormatDate(end) + ", " + endText
	}
	return fmt.Sprintf("%s at %s, %s, %s – %s", describeVisitor(visit.Visitor), visit.SiteName,
		calendar.FormatDate(start), timetext.EncodeTime(start), endText)
}

func isSingleDay(visit postgres.Visitor, location *time.Location) bool {
	return calendar.GetDate(visit.WindowStart, location).Equal(calendar.GetDate(visit.WindowEnd, location))
}

func buildMessage(visit postgres.Visitor, kind notification.Kind, recipientIDs []uuid.UUID, title, body string) notification.Message {
	return notification.Message{
		OrganizationID: visit.OrganizationID, RecipientIDs: recipientIDs, Kind: kind, Title: title, Body: body,
		Subject: notification.Subject{Type: notification.SubjectVisitor, ID: visit.ID},
	}
}

func buildArrivalMessage(caller identity.Caller, visit Visit, event event, now time.Time) notification.Message {
	body := fmt.Sprintf("%s checked in at %s, at %s.",
		describeVisitor(visit.Visitor), event.locationName, timetext.EncodeTime(now.In(caller.Organization.Location)))
	message := buildMessage(visit.Visitor, notification.KindInfo, []uuid.UUID{visit.HostID}, visit.Name+" has arrived", body)
	message.EmailWhenUnread = true
	return message
}

func buildCancellationMessage(caller identity.Caller, visit Visit) notification.Message {
	recipientIDs := slices.DeleteFunc([]uuid.UUID{visit.HostID, visit.CreatedBy}, func(userID uuid.UUID) bool {
		return userID == caller.UserID
	})
	body := fmt.Sprintf("%s\nCancelled by %s", summarizeVisit(visit, caller.Organization.Location), caller.FullName)
	return buildMessage(visit.Visitor, notification.KindInfo, recipientIDs, "Visit cancelled", body)
}

func buildOverstayMessage(visit postgres.Visitor, guardIDs []uuid.UUID, location *time.Location) notification.Message {
	body := fmt.Sprintf("%s was due out at %s and hasn't checked out.",
		describeVisitor(visit), timetext.EncodeTime(visit.WindowEnd.In(location)))
	return buildMessage(visit, notification.KindAlert, append(guardIDs, visit.HostID), visit.Name+" is still inside", body)
}

func recordAudit(ctx context.Context, tx *postgres.Tx, caller identity.Caller, visitorID uuid.UUID, action, summary string) error {
	return audit.Record(ctx, tx, audit.Entry{
		OrganizationID: caller.Organization.ID, ActorID: caller.UserID, Category: audit.CategoryVisitors,
		Action: action, SubjectID: visitorID, Summary: summary,
	})
}

func buildDenialAuditEntry(caller identity.Caller, visit Visit, event event, reason string) audit.Entry {
	return audit.Entry{
		OrganizationID: caller.Organization.ID, ActorID: caller.UserID, Category: audit.CategoryDeniedScans,
		Action: "passDenied", SubjectID: visit.ID,
		Summary: fmt.Sprintf("Denied %s's pass at %s: %s", visit.Name, event.locationName, newDenialError(reason, visit).UserMessage),
	}
}

func newDenialError(reason string, visit Visit) *problem.Error {
	switch reason {
	case denialWrongSite:
		return problem.New(problem.Invalid, "passForAnotherSite", "This pass is for "+visit.SiteName,
			"gateId is not a gate of the visitor's siteId=%s", visit.SiteID)
	case denialCancelled:
		return problem.New(problem.Invalid, "visitCancelled", "This visit was cancelled",
			"visitor id=%s has status=%s", visit.ID, StatusCancelled)
	case denialNotCheckedIn:
		return problem.New(problem.Invalid, "visitorNotCheckedIn", "This visitor never checked in",
			"direction=out requires visitor id=%s to have checked in", visit.ID)
	default:
		return problem.New(problem.Invalid, "passNotValidNow", "Pass not valid now",
			"the scan is outside windowStart=%s to windowEnd=%s",
			visit.WindowStart.Format(time.RFC3339), visit.WindowEnd.Format(time.RFC3339))
	}
}
