// Package storetime converts instants to a store's local time.
package storetime

import (
	"sync"
	"time"
	_ "time/tzdata" // The host may have no time zone database.
)

// locations caches time.LoadLocation, which parses a file on every call.
var locations sync.Map

// Convert returns instant in the IANA zone timezone. For a zone that PostgreSQL knows and this binary does not,
// it returns instant in UTC, so that the time is still labelled correctly.
func Convert(instant time.Time, timezone string) time.Time {
	if location, isCached := locations.Load(timezone); isCached {
		return instant.In(location.(*time.Location))
	}
	location, err := time.LoadLocation(timezone)
	if err != nil {
		location = time.UTC
	}
	locations.Store(timezone, location)
	return instant.In(location)
}
