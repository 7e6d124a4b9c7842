package main

import (
	"bytes"
	"encoding/json"
	"fmt"
	"os"

	"lintel/internal/gate"
	"lintel/internal/identity"
	"lintel/internal/site"
)

// seedFile is the content of --seed-file. JSON keys match field names without regard to case.
type seedFile struct {
	Organizations []organizationSeed
}

type organizationSeed struct {
	Name     string
	Timezone string
	// HasHistory runs featureSeeds, which refer to this organization's people and gates by name.
	HasHistory bool
	Sites      []siteSeed
	// Users starts with the admin. A reporting head precedes their reports.
	Users []userSeed
}

type siteSeed struct {
	site.CreateInput
	Gates []gate.CreateInput
}

type userSeed struct {
	FullName  string
	Email     string
	Roles     []identity.Role
	ReportsTo string
	Sites     []string
	// Status is invited, deactivated or, by default, active.
	Status string
	// IsTestLogin lists the user in the terminal and in the preview's panel.
	IsTestLogin bool
}

type login struct {
	Email            string          `json:"email"`
	FullName         string          `json:"fullName"`
	Roles            []identity.Role `json:"roles"`
	OrganizationName string          `json:"organizationName"`
}

// readSeedFile returns no organizations for an empty path.
func readSeedFile(path string) (seedFile, error) {
	var seed seedFile
	if path == "" {
		return seed, nil
	}
	content, err := os.ReadFile(path)
	if err != nil {
		return seed, fmt.Errorf("read --seed-file: %w", err)
	}
	decoder := json.NewDecoder(bytes.NewReader(content))
	decoder.DisallowUnknownFields()
	if err := decoder.Decode(&seed); err != nil {
		return seed, fmt.Errorf("parse --seed-file=%q: %w", path, err)
	}
	return seed, nil
}

func (f seedFile) listLogins() []login {
	logins := []login{}
	for _, organization := range f.Organizations {
		for _, user := range organization.Users {
			if user.IsTestLogin {
				logins = append(logins, login{
					Email: user.Email, FullName: user.FullName, Roles: user.Roles, OrganizationName: organization.Name,
				})
			}
		}
	}
	return logins
}
