package site

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lintel/internal/audit"
	"lintel/internal/identity"
	"lintel/internal/patch"
	"lintel/internal/postgres"
	"lintel/internal/problem"
	"lintel/internal/textinput"
)

const (
	defaultRadiusM = 150
	// The app caches every site for offline punches, so the list is bounded instead of paginated.
	maxSiteCount = 500
)

// CreateInput describes a new site.
type CreateInput struct {
	ID      uuid.UUID
	Name    string
	Lat     float64
	Lng     float64
	RadiusM *int
}

// UpdateInput holds the fields to change. Nil fields keep their values.
type UpdateInput struct {
	Name    *string
	Lat     *float64
	Lng     *float64
	RadiusM *int
}

// Create adds a site. Its creator's retry returns the stored site.
func (s *Service) Create(ctx context.Context, caller identity.Caller, input CreateInput) (Site, error) {
	return postgres.WithOrganizationLock(ctx, s.db, caller.Organization.ID, func(tx *postgres.Tx) (Site, error) {
		stored, err := loadSite(ctx, tx.Queries, caller, input.ID)
		if problem.HasKind(err, problem.NotFound) {
			return s.insertSite(ctx, tx, caller, input)
		}
		if err == nil && !caller.IsUser(stored.CreatedBy) {
			return Site{}, problem.NewIDConflict(input.ID)
		}
		return stored, err
	})
}

func (s *Service) insertSite(ctx context.Context, tx *postgres.Tx, caller identity.Caller, input CreateInput) (Site, error) {
	name, err := normalizeName(input.Name)
	if err != nil {
		return Site{}, err
	}
	existing, err := tx.ListSites(ctx, caller.Organization.ID)
	if err != nil {
		return Site{}, fmt.Errorf("list sites: %w", err)
	}
	if len(existing) >= maxSiteCount {
		return Site{}, problem.New(problem.Invalid, "tooManySites", "Archive a site before you add another.",
			"the organization has reached the limit of %d sites", maxSiteCount)
	}

	params := postgres.InsertSiteParams{
		ID:             input.ID,
		OrganizationID: caller.Organization.ID,
		Name:           name,
		Lat:            input.Lat,
		Lng:            input.Lng,
		RadiusM:        defaultRadiusM,
		CreatedBy:      &caller.UserID,
		CreatedAt:      tx.Now,
	}
	patch.Apply(&params.RadiusM, input.RadiusM)
	created, err := tx.InsertSite(ctx, params)
	if err != nil {
		return Site{}, translateWriteError(err, input.ID, name)
	}
	return Site{Site: created}, s.recordChange(ctx, tx, caller, created.ID, "siteCreated", "Added the site "+name)
}

// Update changes a site's name or geofence.
func (s *Service) Update(ctx context.Context, caller identity.Caller, id uuid.UUID, input UpdateInput) (Site, error) {
	return postgres.WithOrganizationLock(ctx, s.db, caller.Organization.ID, func(tx *postgres.Tx) (Site, error) {
		before, err := loadSite(ctx, tx.Queries, caller, id)
		if err != nil {
			return Site{}, err
		}
		after, err := applyUpdate(before, input)
		if err != nil {
			return Site{}, err
		}
		changes := listChanges(before, after)
		if len(changes) == 0 {
			return after, nil
		}

		err = tx.UpdateSite(ctx, postgres.UpdateSiteParams{
			OrganizationID: caller.Organization.ID,
			ID:             id,
			Name:           after.Name,
			Lat:            after.Lat,
			Lng:            after.Lng,
			RadiusM:        after.RadiusM,
		})
		if err != nil {
			return Site{}, translateWriteError(err, id, after.Name)
		}
		summary := fmt.Sprintf("Changed the site %s: %s", after.Name, changes.JoinText())
		return after, s.recordChange(ctx, tx, caller, id, "siteChanged", summary)
	})
}

// Archive retires a site with its gates and guard assignments. Repeating it changes nothing.
func (s *Service) Archive(ctx context.Context, caller identity.Caller, id uuid.UUID) (Site, error) {
	return postgres.WithOrganizationLock(ctx, s.db, caller.Organization.ID, func(tx *postgres.Tx) (Site, error) {
		stored, err := loadSite(ctx, tx.Queries, caller, id)
		if err != nil || stored.ArchivedAt != nil {
			return stored, err
		}
		archived, err := tx.ArchiveSite(ctx, postgres.ArchiveSiteParams{
			OrganizationID: caller.Organization.ID, ID: id, Now: tx.Now,
		})
		if err != nil {
			return Site{}, fmt.Errorf("archive site: %w", err)
		}
		return Site{Site: archived}, s.recordChange(ctx, tx, caller, id, "siteArchived", "Archived the site "+stored.Name)
	})
}

func applyUpdate(site Site, input UpdateInput) (Site, error) {
	if site.ArchivedAt != nil {
		return Site{}, problem.New(problem.Conflict, "siteArchived", "This site is archived, so it can't be changed.",
			"site with id=%s is archived", site.ID)
	}
	patch.Apply(&site.Name, input.Name)
	patch.Apply(&site.Lat, input.Lat)
	patch.Apply(&site.Lng, input.Lng)
	patch.Apply(&site.RadiusM, input.RadiusM)

	var err error
	site.Name, err = normalizeName(site.Name)
	return site, err
}

func listChanges(before, after Site) audit.Changes {
	var changes audit.Changes
	changes.AddValues("name", before.Name, after.Name)
	changes.AddLabel("position", [2]float64{before.Lat, before.Lng}, [2]float64{after.Lat, after.Lng})
	changes.AddValues("radius", fmt.Sprintf("%d m", before.RadiusM), fmt.Sprintf("%d m", after.RadiusM))
	return changes
}

func normalizeName(name string) (string, error) {
	return textinput.RequireLine(name, "name", "Enter the site's name.")
}

func translateWriteError(err error, id uuid.UUID, name string) error {
	switch {
	case postgres.IsConstraintViolation(err, "sites_pkey"):
		return problem.NewIDConflict(id)
	case postgres.IsConstraintViolation(err, "sites_name_key"):
		return problem.New(problem.Conflict, "siteNameTaken", "Another site already has this name.",
			"name=%q belongs to another site", name).WithField("name")
	default:
		return fmt.Errorf("write site id=%s: %w", id, err)
	}
}

func (s *Service) recordChange(
	ctx context.Context, tx *postgres.Tx, caller identity.Caller, siteID uuid.UUID, action, summary string,
) error {
	s.hub.PublishSiteChange(tx, caller.Organization.ID)
	return audit.Record(ctx, tx, audit.Entry{
		OrganizationID: caller.Organization.ID,
		ActorID:        caller.UserID,
		Category:       audit.CategorySites,
		Action:         action,
		SubjectID:      siteID,
		Summary:        summary,
	})
}
