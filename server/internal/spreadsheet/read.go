// Package spreadsheet reads and writes CSV files in the forms that spreadsheet programs save and open.
package spreadsheet

import (
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	unicodeencoding "golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
	"golang.org/x/text/unicode/norm"
)

// MaxFileBytes is the size limit of a file, as UTF-8.
const MaxFileBytes = 2 << 20

var errNotUTF8 = errors.New(`the text is not UTF-8; save the file as "CSV UTF-8"`)

// Columns names the columns to read, in lower case and without spaces. Other columns are ignored.
type Columns struct {
	Required []string
	Optional []string
	// Aliases maps another header, such as "phonenumber", to its column.
	Aliases map[string]string
}

// Row is one non-empty row below the header.
type Row struct {
	// Number is the row number that a spreadsheet program shows.
	Number int
	// Cells maps a column name to its trimmed text.
	Cells map[string]string
}

type record struct {
	rowNumber  int
	cells      []string
	parseError error
}

// ReadRows calls handleRow for each well-formed row of a comma-, semicolon- or tab-separated file.
// It continues after a bad row, and returns the errors of all rows together, each with its row number.
func ReadRows(file io.Reader, columns Columns, handleRow func(Row) error) error {
	decodedFile := transform.NewReader(file, unicodeencoding.BOMOverride(transform.Nop))
	content, err := io.ReadAll(io.LimitReader(decodedFile, MaxFileBytes+1))
	if err != nil {
		return fmt.Errorf("read file: %w", err)
	}
	if len(content) > MaxFileBytes {
		return fmt.Errorf("the file is larger than %d MiB; split it into several files", MaxFileBytes>>20)
	}
	text := strings.NewReplacer("\r\n", "\n", "\r", "\n").Replace(string(content))
	header, records, err := findHeader(text, columns)
	if err != nil {
		return err
	}

	var rowErrors []error
	for _, record := range records {
		if err := handleRecord(columns, header, record, handleRow); err != nil {
			// errors.Join puts each cause on its own line, and each line needs the row number.
			for cause := range strings.SplitSeq(err.Error(), "\n") {
				rowErrors = append(rowErrors, fmt.Errorf("row %d: %s", record.rowNumber, cause))
			}
		}
	}
	return errors.Join(rowErrors...)
}

func handleRecord(columns Columns, header []string, record record, handleRow func(Row) error) error {
	switch {
	case record.parseError != nil:
		return record.parseError
	case len(record.cells) == 0 || slices.Equal(columns.normalizeHeader(record.cells), header):
		return nil
	case !utf8.ValidString(strings.Join(record.cells, ",")):
		return errNotUTF8
	case len(record.cells) > len(header):
		return fmt.Errorf("%d cells under a header of %d; put a cell that contains the delimiter in double quotes",
			len(record.cells), len(header))
	}
	row := Row{Number: record.rowNumber, Cells: make(map[string]string, len(header))}
	for index, cell := range record.cells {
		row.Cells[header[index]] = cell
	}
	return handleRow(row)
}

func parseRecords(text string, delimiter rune) []record {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = delimiter
	reader.FieldsPerRecord = -1
	reader.TrimLeadingSpace = delimiter != '\t'

	var records []record
	embeddedLineBreakCount := 0
	for {
		fields, err := reader.Read()
		if parseError, isParseError := errors.AsType[*csv.ParseError](err); isParseError {
			records = append(records, record{
				rowNumber:  parseError.StartLine - embeddedLineBreakCount,
				parseError: fmt.Errorf(`%w; put the cell in double quotes and write each " inside it as ""`, parseError.Err),
			})
			continue
		}
		if err != nil {
			return records
		}
		lineNumber, _ := reader.FieldPos(0)
		records = append(records, record{rowNumber: lineNumber - embeddedLineBreakCount, cells: trimCells(fields)})
		embeddedLineBreakCount += strings.Count(strings.Join(fields, ""), "\n")
	}
}

// trimCells removes invisible characters around each field, and the empty fields at the end.
func trimCells(fields []string) []string {
	cells := make([]string, len(fields))
	cellCount := 0
	for index, field := range fields {
		cells[index] = strings.TrimFunc(norm.NFC.String(field), func(character rune) bool {
			return unicode.In(character, unicode.White_Space, unicode.Cf)
		})
		if cells[index] != "" {
			cellCount = index + 1
		}
	}
	return cells[:cellCount]
}
