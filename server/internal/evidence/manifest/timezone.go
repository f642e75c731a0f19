package manifest

import (
	"fmt"
	"time"
)

// Timezone is a store's time zone. Its JSON form is the IANA name.
type Timezone struct {
	Location *time.Location
}

// MarshalText implements encoding.TextMarshaler.
func (z Timezone) MarshalText() ([]byte, error) {
	return []byte(z.Location.String()), nil
}

// UnmarshalText implements encoding.TextUnmarshaler.
func (z *Timezone) UnmarshalText(name []byte) error {
	location, err := time.LoadLocation(string(name))
	if err != nil {
		return fmt.Errorf("load time zone %q: %w", name, err)
	}
	z.Location = location
	return nil
}

// UTC formats instants in Coordinated Universal Time.
var UTC = Timezone{Location: time.UTC}

// FormatDate returns a date such as "Jan 9, 2027".
func (z Timezone) FormatDate(instant time.Time) string {
	return instant.In(z.Location).Format("Jan 2, 2006")
}

// FormatTime returns a time such as "2:41:18 PM CST", or "20:41:18 UTC".
func (z Timezone) FormatTime(instant time.Time) string {
	if z == UTC {
		return instant.UTC().Format("15:04:05 MST")
	}
	return instant.In(z.Location).Format("3:04:05 PM MST")
}

// FormatDateTime returns a date and time such as "Jan 9, 2027, 2:41:18 PM CST".
func (z Timezone) FormatDateTime(instant time.Time) string {
	return z.FormatDate(instant) + ", " + z.FormatTime(instant)
}
