package httpapi

import (
	"time"

	"github.com/oapi-codegen/nullable"
	"github.com/oapi-codegen/runtime/types"

	"lintel/internal/calendar"
	"lintel/internal/httpapi/generated"
	"lintel/internal/optional"
	"lintel/internal/timetext"
)

// mapItems converts every item. The result is never nil, so an empty list is encoded as [].
func mapItems[T, R any](items []T, convert func(T) R) []R {
	results := make([]R, len(items))
	for index, item := range items {
		results[index] = convert(item)
	}
	return results
}

// mapOptional converts an optional value, and keeps nil.
func mapOptional[T, R any](value *T, convert func(T) R) *R {
	if value == nil {
		return nil
	}
	return new(convert(*value))
}

// toNullable returns an explicit null for nil.
func toNullable[T any](value *T) nullable.Nullable[T] {
	if value == nil {
		return nullable.NewNullNullable[T]()
	}
	return nullable.NewNullableWithValue(*value)
}

// fromOptionalDate returns the calendar date of an optional date field.
func fromOptionalDate(date *types.Date) *time.Time {
	if date == nil {
		return nil
	}
	return &date.Time
}

// renderText converts timetext markup, with its times in the format of the Clock-Format header.
func renderText(markup string, format *generated.ClockFormat) string {
	return timetext.Render(markup, calendar.ClockFormat(optional.GetOrZero(format)))
}
