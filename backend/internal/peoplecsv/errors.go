package peoplecsv

import (
	"fmt"

	"lintel/internal/problem"
)

func newEmptyListError() error {
	return problem.New(problem.Invalid, "importEmpty",
		"This list has no people. Add one row for each person below the column names.",
		"the body has no data rows")
}

func newMissingHeaderError() error {
	return problem.New(problem.Invalid, "importHeaderMissing",
		"Start the list with a row of column names that includes Name and Email.",
		"none of the first %d lines has a name heading and an email heading separated by one of %q",
		maxTitleLineCount, string(delimiters))
}

func newInvalidEncodingError(line int) error {
	return problem.New(problem.Invalid, "importEncodingInvalid",
		fmt.Sprintf("Line %d has characters that can't be read. Save the list as “CSV UTF-8” and try again.", line),
		"line %d is not valid UTF-8 text", line)
}

func newUnclosedQuoteError(line int) error {
	return problem.New(problem.Invalid, "importQuoteUnclosed",
		fmt.Sprintf("A cell on line %d starts with a quotation mark but doesn't end with one. Remove or close it.", line),
		"a quoted cell in the row on line %d contains later rows", line)
}

func newTooManyRowsError(line int) error {
	return problem.New(problem.TooLarge, "importTooManyRows",
		"You can import up to 10,000 people at a time. Split the list and import each part.",
		"the row on line %d exceeds the limit of %d rows", line, MaxRowCount)
}

func newTooManyColumnsError(columnCount int) error {
	return problem.New(problem.TooLarge, "importTooManyColumns",
		fmt.Sprintf("A list can have up to %d columns. Remove the ones that you don't need.", MaxColumnCount),
		"the header has %d columns, the limit is %d", columnCount, MaxColumnCount)
}

func newDuplicateColumnError(firstHeading, secondHeading string) error {
	firstHeading, secondHeading = TruncateCell(firstHeading), TruncateCell(secondHeading)
	return problem.New(problem.Invalid, "importColumnDuplicated",
		fmt.Sprintf("The columns “%s” and “%s” mean the same thing. Remove one of them.", firstHeading, secondHeading),
		"headings %q and %q map to the same field", firstHeading, secondHeading)
}
