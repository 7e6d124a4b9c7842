// Package decision serves the Approvals tab: it joins package approval to the feature that owns
// each kind of request.
package decision

import (
	"context"

	"github.com/google/uuid"

	"lintel/internal/approval"
	"lintel/internal/identity"
	"lintel/internal/pagination"
	"lintel/internal/postgres"
)

// Service lists and decides requests of every kind.
type Service struct {
	db        *postgres.DB
	approvals *approval.Service
	features  Features
}

// NewService returns a Service.
func NewService(db *postgres.DB, approvals *approval.Service, features Features) *Service {
	return &Service{db: db, approvals: approvals, features: features}
}

// Input is a decision with the options of its kind.
type Input struct {
	approval.Decision
	// AddToRegister makes the plate of an approved vehicle known.
	AddToRegister bool
}

// ListItems returns a page of the caller's requests with their details.
func (s *Service) ListItems(ctx context.Context, caller identity.Caller, filter approval.Filter) (pagination.Page[Item], error) {
	return postgres.InTransactionResult(ctx, s.db, func(tx *postgres.Tx) (pagination.Page[Item], error) {
		requests, err := s.approvals.ListRequests(ctx, tx, caller, filter)
		if err != nil {
			return pagination.Page[Item]{}, err
		}
		items, err := s.buildItems(ctx, tx, caller, requests.Items)
		return pagination.Page[Item]{Items: items, NextCursor: requests.NextCursor}, err
	})
}

// Decide records a decision and applies it to its request, in one transaction.
func (s *Service) Decide(ctx context.Context, caller identity.Caller, input Input) (Item, error) {
	return postgres.InTransactionResult(ctx, s.db, func(tx *postgres.Tx) (Item, error) {
		outcome, err := s.approvals.Decide(ctx, tx, caller, input.Decision)
		if err != nil {
			return Item{}, err
		}
		if !outcome.IsRetry {
			if err := s.applyDecision(ctx, tx, caller, input); err != nil {
				return Item{}, err
			}
		}

		progressByID, err := s.approvals.GetProgress(ctx, tx, caller.Organization.ID, []uuid.UUID{input.ID})
		if err != nil {
			return Item{}, err
		}
		items, err := s.buildItems(ctx, tx, caller, []approval.Progress{progressByID[input.ID]})
		if err != nil {
			return Item{}, err
		}
		return items[0], nil
	})
}

// buildItems loads the details of requests with one call per kind.
func (s *Service) buildItems(ctx context.Context, tx *postgres.Tx, caller identity.Caller, requests []approval.Progress) ([]Item, error) {
	items := make([]Item, len(requests))
	itemsByID := map[uuid.UUID]*Item{}
	idsByKind := map[approval.Kind][]uuid.UUID{}
	for index, request := range requests {
		items[index].Progress = request
		itemsByID[request.ID] = &items[index]
		idsByKind[request.Kind] = append(idsByKind[request.Kind], request.ID)
	}
	for kind, ids := range idsByKind {
		if err := s.loadDetails(ctx, tx, caller, kind, ids, itemsByID); err != nil {
			return nil, err
		}
	}
	return items, nil
}
