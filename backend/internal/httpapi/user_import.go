package httpapi

import (
	"context"
	"fmt"
	"io"

	"lintel/internal/httpapi/generated"
	"lintel/internal/optional"
	"lintel/internal/peoplecsv"
	"lintel/internal/user"
)

// ImportUsers handles POST /users/import.
func (s *Server) ImportUsers(
	ctx context.Context, request generated.ImportUsersRequestObject,
) (generated.ImportUsersResponseObject, error) {
	content, err := io.ReadAll(request.Body)
	if err != nil {
		return nil, fmt.Errorf("read body: %w", err)
	}
	report, err := s.Users.ImportUsers(ctx, getCaller(ctx), content, optional.GetOrZero(request.Params.DryRun))
	if err != nil {
		return nil, err
	}
	return generated.ImportUsers200JSONResponse{
		NewCount:       len(report.ListRows(user.ImportNew)),
		UnchangedCount: len(report.ListRows(user.ImportUnchanged)),
		FaultyCount:    len(report.ListRows(user.ImportFaulty)),
		IgnoredColumns: append([]string{}, report.IgnoredColumns...),
		Rows:           mapItems(report.Rows, toAPIImportRow),
	}, nil
}

func toAPIImportRow(row *user.ImportRow) generated.UserImportRow {
	result := generated.UserImportRow{
		Line: row.Line, Status: generated.UserImportStatus(row.Status), FullName: row.FullName, Email: row.Email,
	}
	switch row.Status {
	case user.ImportFaulty:
		result.FullName, result.Email = peoplecsv.TruncateCell(row.FullName), peoplecsv.TruncateCell(row.Email)
		result.ErrorCode, result.UserMessage = &row.Fault.Code, &row.Fault.Message
	case user.ImportNew:
		result.Roles = &row.Roles
		result.ReportingHeadName = optional.OmitZero(row.ReportingHeadName)
		result.SiteNames = new(mapItems(row.Sites, func(site peoplecsv.Entry) string { return site.Name }))
		result.Balances = new(mapItems(row.Balances, func(balance peoplecsv.Balance) generated.UserImportBalance {
			return generated.UserImportBalance{LeaveTypeName: balance.LeaveType.Name, Days: balance.Days}
		}))
	case user.ImportUnchanged:
	}
	return result
}
