package main

import (
	"cmp"
	"context"
	"fmt"
	"io"
	"math/rand/v2"
	"time"

	"lintel/internal/application"
	"lintel/internal/gate"
	"lintel/internal/identity"
	"lintel/internal/postgres/localdb"
	"lintel/internal/site"
)

// organizationAge leaves room for a month of history after the set-up.
const organizationAge = 60 * 24 * time.Hour

// featureSeeds add each feature's history, in this order.
var featureSeeds = []func(ctx context.Context, s *seeder) error{
	seedLeave,
	seedAttendance,
	seedVisitors,
	seedCards,
	seedVehicles,
}

// seeder builds one organization through the real services, so its data obeys every rule.
type seeder struct {
	app *application.Application
	// now is the real time. All history is relative to it.
	now time.Time
	// random has a fixed seed, so that screenshots are reproducible.
	random *rand.Rand

	organization identity.Organization
	admin        identity.Caller
	// users holds everyone who has signed in, in the seed file's order.
	users       []identity.Caller
	usersByName map[string]identity.Caller
	sitesByName map[string]site.Site
	gatesByName map[string]gate.Gate

	clockTime *time.Time
}

// setTime sets the time at which the following service calls take place.
func (s *seeder) setTime(at time.Time) {
	*s.clockTime = at
}

func seedDatabase(ctx context.Context, server localdb.Server, opts options, seed seedFile) error {
	now := time.Now()
	clockTime := now
	deps, err := openDependencies(ctx, server, opts, func() time.Time { return clockTime }, &mailbox{output: io.Discard})
	if err != nil {
		return err
	}
	defer deps.DB.Close()
	app := application.New(deps)

	for _, organization := range seed.Organizations {
		organization.Timezone = cmp.Or(opts.seedTimezone, organization.Timezone)
		s := &seeder{
			app:         app,
			now:         now,
			random:      rand.New(rand.NewPCG(1, 1)),
			usersByName: map[string]identity.Caller{},
			sitesByName: map[string]site.Site{},
			gatesByName: map[string]gate.Gate{},
			clockTime:   &clockTime,
		}
		if err := s.seedOrganization(ctx, organization); err != nil {
			return fmt.Errorf("seed organization %q: %w", organization.Name, err)
		}
	}

	// The mail of past events would otherwise fill the terminal at the first start.
	_, err = deps.DB.Pool.Exec(ctx, "DELETE FROM outbox_messages; UPDATE notifications SET email_due_at = NULL")
	return err
}

func (s *seeder) seedOrganization(ctx context.Context, seed organizationSeed) error {
	s.setTime(s.now.Add(-organizationAge))
	if err := s.setUpOrganization(ctx, seed); err != nil || !seed.HasHistory {
		return err
	}
	for _, seedFeature := range featureSeeds {
		s.setTime(s.now)
		if err := seedFeature(ctx, s); err != nil {
			return err
		}
	}
	return nil
}
