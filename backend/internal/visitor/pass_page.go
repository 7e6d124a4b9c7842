package visitor

import (
	"bytes"
	"context"
	_ "embed"
	"fmt"
	"strings"
	"time"

	"lintel/internal/calendar"
	"lintel/internal/postgres"
	"lintel/internal/webpage"
)

//go:embed pass_page.gohtml
var passPageSource string

var passPageTemplate = webpage.MustParse(passPageSource)

// passPage is all that the public page shows. It has no phone number or photo.
type passPage struct {
	OrganizationName string
	VisitorName      string
	Company          string
	PassCode         string
	StatusLabel      string
	IsValidNow       bool
	Details          []passDetail
}

type passDetail struct{ Label, Value string }

// RenderPassPage returns the HTML behind a pass link. An unknown, cancelled and ended pass all give
// the same page, with isAvailable false.
func (s *Service) RenderPassPage(ctx context.Context, token string) (_ *bytes.Buffer, isAvailable bool, _ error) {
	row, err := s.db.GetVisitorByPassToken(ctx, s.keyring.ComputeHMAC(token))
	if err != nil && !postgres.IsNoRows(err) {
		return nil, false, fmt.Errorf("get visitor by pass token: %w", err)
	}
	var page *passPage
	if now := s.db.Now(); err == nil && hasPassPage(row.Visitor, now) {
		if page, err = s.buildPassPage(row, now); err != nil {
			return nil, false, fmt.Errorf("build pass page of visitor id=%s: %w", row.Visitor.ID, err)
		}
	}
	document, err := passPageTemplate.Render(page)
	return document, page != nil, err
}

func hasPassPage(visit postgres.Visitor, now time.Time) bool {
	hasPass := visit.Status == StatusApproved || visit.Status == StatusCheckedIn || visit.Status == StatusCheckedOut
	return hasPass && !now.After(visit.WindowEnd)
}

func (s *Service) buildPassPage(row postgres.GetVisitorByPassTokenRow, now time.Time) (*passPage, error) {
	visit := row.Visitor
	location, err := calendar.LoadLocation(row.Timezone)
	if err != nil {
		return nil, err
	}
	passCode, err := s.keyring.DecryptString(visit.PassCodeEncrypted)
	if err != nil {
		return nil, err
	}
	return &passPage{
		OrganizationName: row.OrganizationName, VisitorName: visit.Name, Company: visit.Company,
		PassCode: passCode, StatusLabel: getPassStatusLabel(visit, now), IsValidNow: isInWindow(visit, now),
		Details: append(listWindowDetails(visit, location), passDetail{"Site", row.SiteName}, passDetail{"Host", row.HostName}),
	}, nil
}

func getPassStatusLabel(visit postgres.Visitor, now time.Time) string {
	switch {
	case visit.Status == StatusCheckedIn:
		return "Checked in"
	case isInWindow(visit, now):
		return "Valid now"
	default:
		return "Upcoming"
	}
}

// listWindowDetails names the time zone, because the visitor may open the page in another one.
func listWindowDetails(visit postgres.Visitor, location *time.Location) []passDetail {
	start, end := visit.WindowStart.In(location), visit.WindowEnd.In(location)
	if isSingleDay(visit, location) {
		return []passDetail{
			{"Date", calendar.FormatLongDate(start)},
			{"Time", calendar.FormatTime(start, calendar.Clock12Hour) + " – " + formatTimeWithZone(end)},
		}
	}
	return []passDetail{
		{"From", calendar.FormatDate(start) + ", " + formatTimeWithZone(start)},
		{"Until", calendar.FormatDate(end) + ", " + formatTimeWithZone(end)},
	}
}

func formatTimeWithZone(instant time.Time) string {
	zoneName, _ := instant.Zone()
	// A zone without an abbreviation is named by its offset, such as "+04".
	if strings.ContainsAny(zoneName, "+-") {
		zoneName = instant.Format("UTC-07:00")
	}
	return calendar.FormatTime(instant, calendar.Clock12Hour) + " " + zoneName
}
