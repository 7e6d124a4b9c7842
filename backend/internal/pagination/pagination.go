// Package pagination implements keyset pagination with opaque cursors.
//
// A list query orders by a unique key, starts after the decoded cursor's key and fetches
// Request.GetQueryLimit rows. NewPage then trims the extra row and encodes the next cursor.
package pagination

import (
	"encoding/base64"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"lintel/internal/problem"
	"lintel/internal/textinput"
)

const defaultLimit = 50

// Request holds the optional cursor and limit query parameters.
type Request struct {
	Cursor *string
	Limit  *int
}

// Page is one page of a list. NextCursor is nil on the last page.
type Page[T any] struct {
	Items      []T
	NextCursor *string
}

// NameKey is the key of a list ordered by (name, id). Its zero value precedes every row.
type NameKey struct {
	Name string    `json:"name"`
	ID   uuid.UUID `json:"id"`
}

// TimeKey is the key of a list ordered by (time, id). Its zero value precedes every row.
type TimeKey struct {
	At time.Time `json:"at"`
	ID uuid.UUID `json:"id"`
}

// MaxTimeKey follows every row, so it is the initial key of a newest-first list.
var MaxTimeKey = TimeKey{At: time.Date(9999, time.January, 1, 0, 0, 0, 0, time.UTC), ID: uuid.Max}

// GetQueryLimit returns the page size plus one row, which reveals whether another page follows.
func (r Request) GetQueryLimit() int {
	if r.Limit == nil {
		return defaultLimit + 1
	}
	return *r.Limit + 1
}

// DecodeCursor returns the key in the request's cursor, or initialKey for the first page. The query
// therefore needs no "cursor IS NULL OR" branch, which would prevent an index range scan.
func DecodeCursor[K any](request Request, initialKey K) (K, error) {
	if request.Cursor == nil || *request.Cursor == "" {
		return initialKey, nil
	}
	var key K
	keyJSON, err := base64.RawURLEncoding.DecodeString(*request.Cursor)
	if err != nil || textinput.JSONContainsNUL(keyJSON) || json.Unmarshal(keyJSON, &key) != nil {
		return key, problem.New(problem.Malformed, "invalidCursor", "This list is out of date. Pull down to refresh it.",
			"cursor=%q is not a nextCursor of this list", *request.Cursor)
	}
	return key, nil
}

// NewPage builds a page from rows that were fetched with request.GetQueryLimit.
func NewPage[T, K any](request Request, rows []T, getKey func(T) K) (Page[T], error) {
	pageSize := request.GetQueryLimit() - 1
	if len(rows) <= pageSize {
		return Page[T]{Items: rows}, nil
	}
	keyJSON, err := json.Marshal(getKey(rows[pageSize-1]))
	if err != nil {
		return Page[T]{}, fmt.Errorf("encode cursor: %w", err)
	}
	return Page[T]{Items: rows[:pageSize], NextCursor: new(base64.RawURLEncoding.EncodeToString(keyJSON))}, nil
}
