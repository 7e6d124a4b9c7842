package main

import (
	"fmt"
	"net/http"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"lintel/internal/gate"
	"lintel/internal/identity"
	"lintel/internal/postgres"
)

// listGates returns everything that a phone standing at each gate could read, oldest gate first.
func (d devRoutes) listGates(r *http.Request) (jsonObject, error) {
	ctx := r.Context()
	const query = "SELECT DISTINCT organization_id FROM users WHERE $1 = '' OR email = lower($1)"
	rows, _ := d.app.DB.Pool.Query(ctx, query, r.URL.Query().Get("email")) // CollectRows returns the error.
	organizationIDs, err := pgx.CollectRows(rows, pgx.RowTo[uuid.UUID])
	if err != nil {
		return nil, fmt.Errorf("list organizations: %w", err)
	}

	var gates []gate.Gate
	for _, id := range organizationIDs {
		organizationGates, err := d.app.Gates.List(ctx, identity.Caller{Organization: identity.Organization{ID: id}}, nil)
		if err != nil {
			return nil, err
		}
		gates = append(gates, organizationGates...)
	}
	slices.SortStableFunc(gates, func(a, b gate.Gate) int { return a.CreatedAt.Compare(b.CreatedAt) })

	items := make([]jsonObject, len(gates))
	for index, entry := range gates {
		site, err := d.app.DB.GetSite(ctx, postgres.GetSiteParams{OrganizationID: entry.OrganizationID, ID: entry.SiteID})
		if err != nil {
			return nil, fmt.Errorf("get site: %w", err)
		}
		items[index] = describeGate(entry, site)
	}
	return jsonObject{"items": items}, nil
}

func describeGate(entry gate.Gate, site postgres.Site) jsonObject {
	var beacon jsonObject
	if entry.BeaconUuid != nil {
		beacon = jsonObject{"uuid": entry.BeaconUuid, "major": entry.BeaconMajor, "minor": entry.BeaconMinor}
	}
	return jsonObject{
		"id":             entry.ID,
		"name":           entry.Name,
		"organizationId": entry.OrganizationID,
		"siteName":       site.Name,
		"lat":            site.Lat,
		"lng":            site.Lng,
		"radiusM":        site.RadiusM,
		"nfcTagId":       entry.NfcTagID,
		"qrPayload":      entry.QRPayload,
		"beacon":         beacon,
	}
}
