package httpapi

import (
	"context"

	"lintel/internal/httpapi/generated"
	"lintel/internal/optional"
	"lintel/internal/pagination"
	"lintel/internal/patch"
	"lintel/internal/user"
)

// ListUsers handles GET /users.
func (s *Server) ListUsers(
	ctx context.Context, request generated.ListUsersRequestObject,
) (generated.ListUsersResponseObject, error) {
	params := request.Params
	filter := user.Filter{
		Search: optional.GetOrZero(params.Search), Roles: optional.GetOrZero(params.Roles), Status: string(optional.GetOrZero(params.Status)),
	}
	page, err := s.Users.List(ctx, getCaller(ctx), filter, pagination.Request{Cursor: params.Cursor, Limit: params.Limit})
	if err != nil {
		return nil, err
	}
	return generated.ListUsers200JSONResponse{Items: mapItems(page.Items, toAPIUser), NextCursor: page.NextCursor}, nil
}

// CreateUser handles POST /users.
func (s *Server) CreateUser(
	ctx context.Context, request generated.CreateUserRequestObject,
) (generated.CreateUserResponseObject, error) {
	body := request.Body
	created, err := s.Users.Create(ctx, getCaller(ctx), user.CreateInput{
		ID:              body.ID,
		FullName:        body.FullName,
		Email:           body.Email,
		Roles:           body.Roles,
		ReportingHeadID: patch.ToPointer(body.ReportingHeadID),
		SiteIDs:         optional.GetOrZero(body.SiteIDs),
		WorkWeek:        optional.GetOrZero(body.WorkWeek),
	})
	if err != nil {
		return nil, err
	}
	return generated.CreateUser201JSONResponse(toAPIUser(created)), nil
}

// GetUser handles GET /users/{id}.
func (s *Server) GetUser(
	ctx context.Context, request generated.GetUserRequestObject,
) (generated.GetUserResponseObject, error) {
	found, err := s.Users.Get(ctx, getCaller(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return generated.GetUser200JSONResponse(toAPIUser(found)), nil
}

// UpdateUser handles PATCH /users/{id}.
func (s *Server) UpdateUser(
	ctx context.Context, request generated.UpdateUserRequestObject,
) (generated.UpdateUserResponseObject, error) {
	body := request.Body
	updated, err := s.Users.Update(ctx, getCaller(ctx), request.ID, user.UpdateInput{
		FullName:        body.FullName,
		Email:           body.Email,
		Roles:           body.Roles,
		ReportingHeadID: body.ReportingHeadID,
		SiteIDs:         body.SiteIDs,
		WorkWeek:        body.WorkWeek,
		Active:          body.Active,
	})
	if err != nil {
		return nil, err
	}
	return generated.UpdateUser200JSONResponse(toAPIUser(updated)), nil
}

// ResendInvite handles POST /users/{id}/invite.
func (s *Server) ResendInvite(
	ctx context.Context, request generated.ResendInviteRequestObject,
) (generated.ResendInviteResponseObject, error) {
	invited, err := s.Users.ResendInvite(ctx, getCaller(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return generated.ResendInvite200JSONResponse(toAPIUser(invited)), nil
}

// SignOutUser handles POST /users/{id}/sign-out.
func (s *Server) SignOutUser(
	ctx context.Context, request generated.SignOutUserRequestObject,
) (generated.SignOutUserResponseObject, error) {
	profile, err := s.Users.SignOutEverywhere(ctx, getCaller(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return generated.SignOutUser200JSONResponse(toAPIUser(profile)), nil
}

// ListDirectory handles GET /directory.
func (s *Server) ListDirectory(
	ctx context.Context, request generated.ListDirectoryRequestObject,
) (generated.ListDirectoryResponseObject, error) {
	params := request.Params
	page, err := s.Users.ListDirectory(ctx, getCaller(ctx), optional.GetOrZero(params.Search),
		pagination.Request{Cursor: params.Cursor, Limit: params.Limit})
	if err != nil {
		return nil, err
	}
	items := mapItems(page.Items, func(entry user.DirectoryEntry) generated.DirectoryEntry {
		return generated.DirectoryEntry{ID: entry.ID, FullName: entry.FullName}
	})
	return generated.ListDirectory200JSONResponse{Items: items, NextCursor: page.NextCursor}, nil
}

func toAPIUser(profile user.Profile) generated.User {
	result := generated.User{
		ID:                profile.ID,
		OrgID:             profile.OrganizationID,
		FullName:          profile.FullName,
		Email:             profile.Email,
		Roles:             profile.Roles,
		ReportingHeadID:   toNullable(profile.ReportingHeadID),
		ReportingHeadName: profile.ReportingHeadName,
		SiteIDs:           profile.SiteIDs,
		Active:            profile.Active,
		Status:            generated.UserStatus(profile.Status),
		InvitedAt:         profile.InvitedAt,
		CreatedAt:         profile.CreatedAt,
	}
	if profile.WorkWeek != nil {
		result.WorkWeek = &profile.WorkWeek
	}
	return result
}
