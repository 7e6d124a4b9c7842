package timesheet

import (
	"context"
	"encoding/csv"
	"fmt"
	"io"
	"time"

	"lintel/internal/identity"
	"lintel/internal/pagination"
)

// exportBatchSize is the number of timesheets in memory at once. No database connection is held
// between batches, so a slow download occupies none.
const exportBatchSize = 50

// byteOrderMark makes Excel read the file as UTF-8.
const byteOrderMark = "\ufeff"

// Layout selects what one row of an export is.
type Layout string

// The layouts.
const (
	LayoutDay    Layout = "day"
	LayoutPerson Layout = "person"
)

// Export describes one CSV file.
type Export struct {
	Period
	Layout Layout
	// UsesDecimalComma also selects semicolons between cells, which Excel expects in such locales.
	UsesDecimalComma bool
}

// GetFileName returns a name such as timesheet-by-day-2027-03-01-to-2027-03-31.csv.
func (e Export) GetFileName() string {
	return fmt.Sprintf("timesheet-by-%s-%s-to-%s.csv", e.Layout, e.From.Format(time.DateOnly), e.To.Format(time.DateOnly))
}

// WriteCSV streams export to output.
func (s *Service) WriteCSV(ctx context.Context, caller identity.Caller, export Export, output io.Writer) error {
	if _, err := io.WriteString(output, byteOrderMark); err != nil {
		return fmt.Errorf("write the byte order mark: %w", err)
	}
	writer := csv.NewWriter(output)
	writer.UseCRLF = true
	cellLocale := locale{location: caller.Organization.Location, decimalSeparator: "."}
	if export.UsesDecimalComma {
		writer.Comma, cellLocale.decimalSeparator = ';', ","
	}
	table := tablesByLayout[export.Layout]
	if err := writer.Write(table.header); err != nil {
		return fmt.Errorf("write the CSV header: %w", err)
	}

	batch := pagination.Request{Limit: new(exportBatchSize)}
	for {
		page, err := s.List(ctx, caller, export.Period, "", batch)
		if err != nil {
			return err
		}
		var rows [][]string
		for _, timesheet := range page.Items {
			rows = append(rows, table.buildRows(timesheet, cellLocale)...)
		}
		if err := writer.WriteAll(rows); err != nil {
			return fmt.Errorf("write %d CSV rows: %w", len(rows), err)
		}
		if page.NextCursor == nil {
			return nil
		}
		batch.Cursor = page.NextCursor
	}
}
