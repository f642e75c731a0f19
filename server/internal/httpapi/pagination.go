package httpapi

import (
	"encoding/base64"
	"encoding/json"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
)

var errInvalidCursor = newFieldError("cursor", "value must be the next_cursor of a previous page")

// timeCursor is the sort key of the last row of a page that is ordered newest first.
type timeCursor struct {
	Time time.Time `json:"time"`
	ID   uuid.UUID `json:"id"`
}

// decodeCursor returns the zero value for the first page, whose encoded cursor is nil.
func decodeCursor[Cursor any](encoded *string) (Cursor, error) {
	var cursor Cursor
	if encoded == nil {
		return cursor, nil
	}
	decoder := json.NewDecoder(base64.NewDecoder(base64.RawURLEncoding, strings.NewReader(*encoded)))
	decoder.DisallowUnknownFields()
	if err := decoder.Decode(&cursor); err != nil {
		return cursor, errInvalidCursor
	}
	return cursor, nil
}

// decodeTimeCursor returns, for the first page, a cursor that is later than any stored timestamp.
func decodeTimeCursor(encoded *string) (timeCursor, error) {
	if encoded == nil {
		return timeCursor{Time: time.Date(10000, time.January, 1, 0, 0, 0, 0, time.UTC)}, nil
	}
	return decodeCursor[timeCursor](encoded)
}

// getRowLimit returns how many rows to query for a page: one more than pageSize shows whether another page follows.
func getRowLimit(pageSize int) int32 {
	return int32(pageSize) + 1
}

// paginate cuts rows to pageSize, and returns the encoded cursor of the last remaining row if any were cut.
func paginate[Row, Cursor any](rows []Row, pageSize int, getCursor func(Row) Cursor) ([]Row, *string, error) {
	if len(rows) <= pageSize {
		return rows, nil, nil
	}
	cursorJSON, err := json.Marshal(getCursor(rows[pageSize-1]))
	if err != nil {
		return nil, nil, fmt.Errorf("encode cursor: %w", err)
	}
	return rows[:pageSize], new(base64.RawURLEncoding.EncodeToString(cursorJSON)), nil
}
