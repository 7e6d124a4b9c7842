package dashboard

import (
	"bytes"
	"cmp"
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"lintel/internal/identity"
	"lintel/internal/pagination"
	"lintel/internal/postgres"
)

// ActivityKind is the kind of an Activity.
type ActivityKind string

// The kinds of activity.
const (
	KindPunch   ActivityKind = "punch"
	KindVisitor ActivityKind = "visitor"
	KindVehicle ActivityKind = "vehicle"
	KindDenial  ActivityKind = "denial"
)

// Activity is one item of the feed, with the details of its kind. The other details are nil.
type Activity struct {
	ID       uuid.UUID
	Kind     ActivityKind
	At       time.Time
	SiteName string
	GateName *string
	Punch    *postgres.ListPunchActivityRow
	Visitor  *postgres.ListVisitorActivityRow
	Vehicle  *postgres.ListVehicleActivityRow
	Denial   *Denial
}

// Denial is a denied scan of a card or a visitor pass. An unknown card has only Reason.
type Denial struct {
	Reason    string
	Name      *string
	CardID    *uuid.UUID
	VisitorID *uuid.UUID
}

// ActivityFilter narrows the feed. An empty Kind selects every kind.
type ActivityFilter struct {
	Kind   ActivityKind
	SiteID *uuid.UUID
	Page   pagination.Request
}

type feedQuery struct {
	postgres.ReadScope
	caller identity.Caller
	// siteID is the caller's own filter.
	siteID *uuid.UUID
	kind   ActivityKind
	cursor pagination.TimeKey
	// since is the earliest time at which an item can still enter the page.
	since time.Time
	limit int
}

func (q feedQuery) includesKind(kind ActivityKind) bool {
	return q.kind == "" || q.kind == kind
}

// ListActivity returns what the caller may read, newest first.
func (s *Service) ListActivity(ctx context.Context, caller identity.Caller, filter ActivityFilter) (pagination.Page[Activity], error) {
	cursor, err := pagination.DecodeCursor(filter.Page, pagination.MaxTimeKey)
	if err != nil {
		return pagination.Page[Activity]{}, err
	}
	scope, err := s.db.LoadReadScope(ctx, caller)
	if err != nil {
		return pagination.Page[Activity]{}, err
	}
	items, err := s.mergeSources(ctx, feedQuery{
		ReadScope: scope, caller: caller, siteID: filter.SiteID, kind: filter.Kind, cursor: cursor, limit: filter.Page.GetQueryLimit(),
	})
	if err != nil {
		return pagination.Page[Activity]{}, err
	}
	return pagination.NewPage(filter.Page, items, func(item Activity) pagination.TimeKey {
		return pagination.TimeKey{At: item.At, ID: item.ID}
	})
}

// mergeSources takes up to q.limit items after the cursor from each table, and keeps the newest.
// Once the page is full, its oldest item bounds the remaining tables. Without that bound, a team
// with no visitors or vehicles would scan the organization's whole history of them.
func (s *Service) mergeSources(ctx context.Context, q feedQuery) ([]Activity, error) {
	var items []Activity
	for _, listSource := range []func(context.Context, feedQuery) ([]Activity, error){
		s.listPunches, s.listVisitorEvents, s.listVehicleLogs, s.listCardDenials,
	} {
		sourceItems, err := listSource(ctx, q)
		if err != nil {
			return nil, err
		}
		items = append(items, sourceItems...)
		slices.SortFunc(items, func(a, b Activity) int { return cmp.Or(b.At.Compare(a.At), bytes.Compare(b.ID[:], a.ID[:])) })
		if len(items) >= q.limit {
			items = items[:q.limit]
			q.since = items[q.limit-1].At
		}
	}
	return items, nil
}
