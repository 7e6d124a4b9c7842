package main

import (
	"context"
	"flag"
	"fmt"
	"strings"

	"lintel/internal/config"
	"lintel/internal/organization"
)

func runCreateOrganization(ctx context.Context, call invocation) error {
	input, err := parseOrganizationFlags(call)
	if err != nil {
		return err
	}
	database, err := config.LoadDatabase(call.environment)
	if err != nil {
		return err
	}
	db, err := openDatabase(ctx, database)
	if err != nil {
		return err
	}
	defer db.Close()

	created, err := organization.Create(ctx, db, input)
	if err != nil {
		return err
	}
	_, err = fmt.Fprintf(call.output, "Created %s (id %s). Sign in to the app as %s.\n",
		created.Name, created.ID, input.AdminEmail)
	return err
}

func parseOrganizationFlags(call invocation) (organization.CreateInput, error) {
	var input organization.CreateInput
	flags := call.newFlagSet()
	flags.StringVar(&input.OrganizationName, "organization-name", "", "name of the organization")
	flags.StringVar(&input.Timezone, "timezone", "", "IANA time zone, such as Europe/Berlin")
	flags.StringVar(&input.AdminName, "admin-name", "", "full name of the first admin")
	flags.StringVar(&input.AdminEmail, "admin-email", "", "address with which the first admin signs in")
	if err := call.parseFlags(flags); err != nil {
		return input, err
	}

	var missingFlags []string
	flags.VisitAll(func(definition *flag.Flag) {
		if definition.Value.String() == "" {
			missingFlags = append(missingFlags, "--"+definition.Name)
		}
	})
	if len(missingFlags) > 0 {
		return input, fmt.Errorf("missing required flags: %s", strings.Join(missingFlags, ", "))
	}
	return input, nil
}
