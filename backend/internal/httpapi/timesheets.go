package httpapi

import (
	"context"
	"io"

	"lintel/internal/attendance"
	"lintel/internal/auth"
	"lintel/internal/httpapi/generated"
	"lintel/internal/identity"
	"lintel/internal/optional"
	"lintel/internal/pagination"
	"lintel/internal/timesheet"
)

var timesheetExportLink = auth.LinkKind{
	PathPrefix: "/timesheets/exports/",
	Roles:      []identity.Role{identity.RoleSupervisor, identity.RoleAdmin},
}

// ListTimesheets handles GET /timesheets.
func (s *Server) ListTimesheets(
	ctx context.Context, request generated.ListTimesheetsRequestObject,
) (generated.ListTimesheetsResponseObject, error) {
	params := request.Params
	page, err := s.Timesheets.List(ctx, getCaller(ctx), timesheet.Period{From: params.From.Time, To: params.To.Time},
		optional.GetOrZero(params.Search), pagination.Request{Cursor: params.Cursor, Limit: params.Limit})
	if err != nil {
		return nil, err
	}
	return generated.ListTimesheets200JSONResponse{Items: mapItems(page.Items, toAPITimesheet), NextCursor: page.NextCursor}, nil
}

// GetTimesheetSummary handles GET /timesheets/summary.
func (s *Server) GetTimesheetSummary(
	ctx context.Context, request generated.GetTimesheetSummaryRequestObject,
) (generated.GetTimesheetSummaryResponseObject, error) {
	period := timesheet.Period{From: request.Params.From.Time, To: request.Params.To.Time}
	summary, err := s.Timesheets.GetSummary(ctx, getCaller(ctx), period)
	if err != nil {
		return nil, err
	}
	return generated.GetTimesheetSummary200JSONResponse{
		UserCount: summary.UserCount, WorkedMinutes: summary.WorkedMinutes, PendingDays: summary.PendingDays,
	}, nil
}

// CreateTimesheetExportLink handles POST /timesheets/export-link.
func (s *Server) CreateTimesheetExportLink(
	ctx context.Context, request generated.CreateTimesheetExportLinkRequestObject,
) (generated.CreateTimesheetExportLinkResponseObject, error) {
	period := timesheet.Period{From: request.Body.From.Time, To: request.Body.To.Time}
	if err := attendance.ValidateDateRange(period.From, period.To); err != nil {
		return nil, err
	}
	export := timesheet.Export{
		Period: period, Layout: timesheet.Layout(request.Body.Layout), UsesDecimalComma: optional.GetOrZero(request.Body.DecimalComma),
	}
	link, err := s.Auth.IssueLink(getCaller(ctx), timesheetExportLink, export)
	if err != nil {
		return nil, err
	}
	return generated.CreateTimesheetExportLink200JSONResponse{URL: link.URL, ExpiresAt: link.ExpiresAt}, nil
}

// GetTimesheetExport handles GET /timesheets/exports/{token}.
func (s *Server) GetTimesheetExport(
	ctx context.Context, request generated.GetTimesheetExportRequestObject,
) (generated.GetTimesheetExportResponseObject, error) {
	var export timesheet.Export
	issuer, err := s.Auth.AuthenticateLink(ctx, timesheetExportLink, request.Token, &export)
	if err != nil {
		return nil, err
	}
	return timesheetDownload{fileName: export.GetFileName(), writeCSV: func(output io.Writer) error {
		// A download may outlast the request timeout. A client that disconnects fails the next write.
		ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), downloadTimeout)
		defer cancel()
		return s.Timesheets.WriteCSV(ctx, issuer, export, output)
	}}, nil
}

func toAPITimesheet(source timesheet.Timesheet) generated.Timesheet {
	return generated.Timesheet{
		UserID:      source.User.ID,
		UserName:    source.User.FullName,
		UserActive:  source.User.Active,
		Totals:      toAPIAttendanceTotals(source.Totals),
		PendingDays: len(source.PendingDates),
	}
}
