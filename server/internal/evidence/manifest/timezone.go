package manifest

import (
	"time"

	"tillsight/internal/storetime"
)

// Timezone is the IANA name of a store's time zone.
type Timezone string

// UTC is shown beside store time.
const UTC Timezone = "UTC"

// Convert returns instant in the time zone.
func (z Timezone) Convert(instant time.Time) time.Time {
	return storetime.Convert(instant, string(z))
}

// FormatDate returns a date such as "Jan 9, 2027".
func (z Timezone) FormatDate(instant time.Time) string {
	return z.Convert(instant).Format("Jan 2, 2006")
}

// FormatTime returns a time such as "2:41:18 PM CST", or "20:41:18 UTC".
func (z Timezone) FormatTime(instant time.Time) string {
	if z == UTC {
		return instant.UTC().Format("15:04:05 MST")
	}
	return z.Convert(instant).Format("3:04:05 PM MST")
}

// FormatDateTime returns a date and time such as "Jan 9, 2027, 2:41:18 PM CST".
func (z Timezone) FormatDateTime(instant time.Time) string {
	return z.FormatDate(instant) + ", " + z.FormatTime(instant)
}
