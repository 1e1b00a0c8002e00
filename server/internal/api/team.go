package api

import (
	"context"

	"lakmus/server/internal/model"
)

func (s *server) ListUsers(ctx context.Context, _ ListUsersRequestObject) (ListUsersResponseObject, error) {
	users, err := s.Staff.ListUsers(ctx, getCaller(ctx))
	return ListUsers200JSONResponse{Items: mapItems(users, toStaffUser)}, err
}

func (s *server) CreateUser(ctx context.Context, request CreateUserRequestObject) (CreateUserResponseObject, error) {
	user, err := s.Staff.AddUser(ctx, getCaller(ctx), *request.Body)
	return CreateUser201JSONResponse(toStaffUser(user)), err
}

func (s *server) UpdateUser(ctx context.Context, request UpdateUserRequestObject) (UpdateUserResponseObject, error) {
	user, err := s.Staff.ChangeUser(ctx, getCaller(ctx), request.ID, *request.Body)
	return UpdateUser200JSONResponse(toStaffUser(user)), err
}

func toStaffUser(user model.StaffUser) StaffUser {
	return StaffUser{ID: user.ID, DisplayName: user.DisplayName, Role: user.Role, IsActive: user.IsActive}
}
