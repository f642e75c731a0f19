package httpapi

import (
	"time"

	"tillsight/internal/openapi"
	"tillsight/internal/storetime"
)

// convertAll never returns nil, which would be encoded as null.
func convertAll[Row, Item any](rows []Row, convert func(Row) Item) []Item {
	items := make([]Item, len(rows))
	for index, row := range rows {
		items[index] = convert(row)
	}
	return items
}

func convertAlertTypes(alertTypes []openapi.AlertType) []string {
	return convertAll(alertTypes, func(alertType openapi.AlertType) string { return string(alertType) })
}

// getZone returns the abbreviation and offset that timezone has at instant.
func getZone(instant time.Time, timezone string) openapi.Zone {
	abbreviation, offsetSeconds := storetime.Convert(instant, timezone).Zone()
	return openapi.Zone{Abbreviation: abbreviation, UTCOffsetMinutes: offsetSeconds / 60}
}
