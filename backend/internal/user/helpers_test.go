package user_test

import (
	"lintel/internal/httpapi/generated"
	"lintel/internal/servertest"
)

func updateUser(org *servertest.Organization, user *servertest.User, update servertest.JSON) *servertest.Response {
	return org.Admin.Patch("/users/"+user.ID.String(), update)
}

func getUser(org *servertest.Organization, user *servertest.User) generated.User {
	return servertest.Decode[generated.User](org.Admin.Get("/users/" + user.ID.String()))
}

func listNames(user *servertest.User, path string) []string {
	var names []string
	for _, entry := range servertest.Decode[generated.DirectoryPage](user.Get(path)).Items {
		names = append(names, entry.FullName)
	}
	return names
}
