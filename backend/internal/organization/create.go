package organization

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"lintel/internal/audit"
	"lintel/internal/identity"
	"lintel/internal/postgres"
	"lintel/internal/problem"
	"lintel/internal/textinput"
)

// CreateInput describes a new organization and its first admin.
type CreateInput struct {
	OrganizationName string
	Timezone         string
	AdminName        string
	AdminEmail       string
}

// Create adds an organization that has only its admin. It is the operator's action, so it has no
// caller and needs only a database.
func Create(ctx context.Context, db *postgres.DB, input CreateInput) (postgres.Organization, error) {
	name, nameErr := normalizeName(input.OrganizationName)
	timezone, timezoneErr := normalizeTimezone(input.Timezone)
	adminName, adminNameErr := textinput.RequireLine(input.AdminName, "adminName", "Enter the admin's name.")
	adminEmail, adminEmailErr := textinput.NormalizeEmail(input.AdminEmail)
	if err := errors.Join(nameErr, timezoneErr, adminNameErr, adminEmailErr); err != nil {
		return postgres.Organization{}, err
	}

	return postgres.InTransactionResult(ctx, db, func(tx *postgres.Tx) (postgres.Organization, error) {
		created, err := tx.CreateOrganization(ctx, postgres.CreateOrganizationParams{
			ID: uuid.New(), Name: name, Timezone: timezone, CreatedAt: tx.Now,
		})
		if err != nil {
			return created, fmt.Errorf("insert organization: %w", err)
		}
		if err := insertAdmin(ctx, tx, created.ID, adminName, adminEmail); err != nil {
			return created, err
		}
		return created, audit.Record(ctx, tx, audit.Entry{
			OrganizationID: created.ID,
			Category:       audit.CategoryPolicy,
			Action:         "organizationCreated",
			SubjectID:      created.ID,
			Summary:        fmt.Sprintf("Created %s with %s as its admin", name, adminName),
		})
	})
}

func insertAdmin(ctx context.Context, tx *postgres.Tx, organizationID uuid.UUID, fullName, email string) error {
	err := tx.InsertUser(ctx, postgres.InsertUserParams{
		ID:             uuid.New(),
		OrganizationID: organizationID,
		FullName:       fullName,
		Email:          email,
		Roles:          []identity.Role{identity.RoleAdmin},
		CreatedAt:      tx.Now,
	})
	if postgres.IsConstraintViolation(err, "users_email_key") {
		return problem.New(problem.Conflict, "emailTaken", "That email already belongs to an organization.",
			"adminEmail=%q belongs to an existing user", email)
	}
	if err != nil {
		return fmt.Errorf("insert admin: %w", err)
	}
	return nil
}
