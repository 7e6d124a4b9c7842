package httpapi

import (
	"context"

	"lintel/internal/httpapi/generated"
	"lintel/internal/organization"
	"lintel/internal/pagination"
)

// ListAuditEntries handles GET /audit-entries.
func (s *Server) ListAuditEntries(
	ctx context.Context, request generated.ListAuditEntriesRequestObject,
) (generated.ListAuditEntriesResponseObject, error) {
	params := request.Params
	filter := organization.AuditFilter{
		Category:  (*string)(params.Category),
		ActorID:   params.ActorID,
		SubjectID: params.SubjectID,
		FromDate:  fromOptionalDate(params.From),
		ToDate:    fromOptionalDate(params.To),
	}
	page, err := s.Organizations.ListAuditEntries(ctx, getCaller(ctx), filter,
		pagination.Request{Cursor: params.Cursor, Limit: params.Limit})
	if err != nil {
		return nil, err
	}
	items := mapItems(page.Items, func(entry organization.AuditEntry) generated.AuditEntry {
		return toAPIAuditEntry(entry, params.ClockFormat)
	})
	return generated.ListAuditEntries200JSONResponse{Items: items, NextCursor: page.NextCursor}, nil
}

func toAPIAuditEntry(entry organization.AuditEntry, format *generated.ClockFormat) generated.AuditEntry {
	return generated.AuditEntry{
		ID:        entry.ID,
		At:        entry.At,
		Category:  generated.AuditCategory(entry.Category),
		Action:    entry.Action,
		Summary:   renderText(entry.Summary, format),
		ActorID:   entry.ActorID,
		ActorName: entry.ActorName,
		SubjectID: entry.SubjectID,
	}
}
