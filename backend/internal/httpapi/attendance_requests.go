package httpapi

import (
	"context"

	"github.com/oapi-codegen/runtime/types"

	"lintel/internal/attendance"
	"lintel/internal/httpapi/generated"
	"lintel/internal/optional"
	"lintel/internal/pagination"
)

// CreateCorrection handles POST /attendance/corrections.
func (s *Server) CreateCorrection(
	ctx context.Context, request generated.CreateCorrectionRequestObject,
) (generated.CreateCorrectionResponseObject, error) {
	body := request.Body
	created, err := s.Attendance.CreateEdit(ctx, getCaller(ctx), attendance.Edit{
		ID: body.ID, Kind: attendance.KindCorrection, UserID: body.UserID,
		Date: body.Date.Time, InTime: &body.InTime, OutTime: &body.OutTime, Reason: body.Reason,
	})
	if err != nil {
		return nil, err
	}
	return generated.CreateCorrection201JSONResponse(toAPIAttendanceRequest(created)), nil
}

// CreateMark handles POST /attendance/marks.
func (s *Server) CreateMark(
	ctx context.Context, request generated.CreateMarkRequestObject,
) (generated.CreateMarkResponseObject, error) {
	created, err := s.Attendance.CreateEdit(ctx, getCaller(ctx), fromAPIMark(*request.Body))
	if err != nil {
		return nil, err
	}
	return generated.CreateMark201JSONResponse(toAPIAttendanceRequest(created)), nil
}

// CreateMarks handles POST /attendance/marks/bulk.
func (s *Server) CreateMarks(
	ctx context.Context, request generated.CreateMarksRequestObject,
) (generated.CreateMarksResponseObject, error) {
	marks := request.Body.Marks
	results, err := s.Attendance.CreateEdits(ctx, getCaller(ctx), mapItems(marks, fromAPIMark))
	if err != nil {
		return nil, err
	}
	items := make([]generated.BulkMarkItem, len(marks))
	for index, result := range results {
		items[index] = generated.BulkMarkItem{ID: marks[index].ID, UserID: marks[index].UserID}
		if result.Problem != nil {
			items[index].Problem = new(toAPIProblem(result.Problem))
		} else {
			items[index].Request = new(toAPIAttendanceRequest(result.Request))
		}
	}
	return generated.CreateMarks200JSONResponse{Items: items}, nil
}

// ListAttendanceRequests handles GET /attendance/requests.
func (s *Server) ListAttendanceRequests(
	ctx context.Context, request generated.ListAttendanceRequestsRequestObject,
) (generated.ListAttendanceRequestsResponseObject, error) {
	params := request.Params
	page, err := s.Attendance.ListRequests(ctx, getCaller(ctx), params.UserID, pagination.Request{Cursor: params.Cursor, Limit: params.Limit})
	if err != nil {
		return nil, err
	}
	return generated.ListAttendanceRequests200JSONResponse{
		Items: mapItems(page.Items, toAPIAttendanceRequest), NextCursor: page.NextCursor,
	}, nil
}

// WithdrawAttendanceRequest handles POST /attendance/requests/{id}/withdraw.
func (s *Server) WithdrawAttendanceRequest(
	ctx context.Context, request generated.WithdrawAttendanceRequestRequestObject,
) (generated.WithdrawAttendanceRequestResponseObject, error) {
	withdrawn, err := s.Attendance.Withdraw(ctx, getCaller(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return generated.WithdrawAttendanceRequest200JSONResponse(toAPIAttendanceRequest(withdrawn)), nil
}

func fromAPIMark(mark generated.MarkInput) attendance.Edit {
	return attendance.Edit{
		ID: mark.ID, Kind: attendance.KindSupervisorMark, UserID: &mark.UserID,
		Date: mark.Date.Time, InTime: mark.InTime, OutTime: mark.OutTime, Reason: mark.Reason,
	}
}

func toAPIAttendanceRequest(request attendance.Request) generated.AttendanceRequest {
	progress := optional.GetOrZero(request.Progress)
	return generated.AttendanceRequest{
		ID:               request.ID,
		Kind:             generated.AttendanceRequestKind(request.Kind),
		UserID:           request.UserID,
		UserName:         request.UserName,
		AuthorID:         request.AuthorID,
		AuthorName:       request.AuthorName,
		Date:             types.Date{Time: request.Date},
		InTime:           request.InTime,
		OutTime:          request.OutTime,
		RequestedMinutes: request.RequestedMinutes,
		Reason:           request.Reason,
		ReviewReasons:    mapItems(request.ReviewReasons, toAPIReviewReason),
		Recorded:         toAPIRecordedDay(request),
		Status:           generated.ApprovalStatus(request.Status),
		ApproverID:       progress.ApproverID,
		Comment:          optional.OmitZero(progress.Comment),
		Approval:         toAPIApprovalProgress(request.Progress),
		CanWithdraw:      request.CanWithdraw,
		CreatedAt:        request.CreatedAt,
	}
}

func toAPIRecordedDay(request attendance.Request) *generated.RecordedDay {
	if request.RecordedStatus == nil {
		return nil
	}
	return &generated.RecordedDay{
		Status:        generated.AttendanceStatus(*request.RecordedStatus),
		FirstIn:       request.RecordedFirstIn,
		LastOut:       request.RecordedLastOut,
		WorkedMinutes: *request.RecordedMinutes,
	}
}
