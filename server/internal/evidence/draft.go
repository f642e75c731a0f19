package evidence

import (
	"errors"
	"slices"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"

	"tillsight/internal/postgres"
)

const minTitleLength = 3

var (
	// ErrTitleTooShort means that a title met its minimum length only through whitespace.
	ErrTitleTooShort = errors.New("title must have at least 3 characters, not counting surrounding whitespace")
	// ErrIDConflict means that a draft reuses the id of a package that it does not describe.
	ErrIDConflict = errors.New("id belongs to an evidence package with different contents")
)

// Draft is a request for a package, within the limits that openapi.yaml declares for EvidencePackageInput.
type Draft struct {
	ID            uuid.UUID
	TransactionID uuid.UUID
	Title         string
	Note          *string
	ClipIDs       []uuid.UUID
	ExpiresInDays int
}

// normalize makes the title one line, and a blank note null.
func (d *Draft) normalize() error {
	d.Title = strings.Join(strings.Fields(d.Title), " ")
	if utf8.RuneCountInString(d.Title) < minTitleLength {
		return ErrTitleTooShort
	}
	if d.Note != nil && strings.TrimSpace(*d.Note) != "" {
		d.Note = new(strings.TrimSpace(*d.Note))
	} else {
		d.Note = nil
	}
	return nil
}

func (d *Draft) computeExpiry(createdAt time.Time) time.Time {
	return createdAt.UTC().AddDate(0, 0, d.ExpiresInDays)
}

// matchesPackage reports whether row is the result of an earlier submission of this draft by userID.
func (d *Draft) matchesPackage(row postgres.EvidencePackage, userID string) bool {
	isSameNote := d.Note == row.Note || d.Note != nil && row.Note != nil && *d.Note == *row.Note
	return row.CreatedBy == userID && row.TransactionID == d.TransactionID && row.Title == d.Title && isSameNote &&
		slices.Equal(row.ClipIDs, d.ClipIDs) && row.ExpiresAt.Equal(d.computeExpiry(row.CreatedAt))
}
