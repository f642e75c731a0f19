// Package manifesttest builds manifests for tests.
package manifesttest

import (
	"crypto/sha256"
	"fmt"
	"time"

	"github.com/google/uuid"

	"tillsight/internal/evidence/manifest"
)

// StartedAt is when the transaction and its clip start: 2:41:00 PM CST.
var StartedAt = time.Date(2027, time.January, 9, 20, 41, 0, 0, time.UTC)

// BuildManifest returns a package with one voided line and one 45 s clip. Each file's content is its own name.
func BuildManifest() manifest.Manifest {
	lineID := uuid.UUID{1}
	voidedAt := StartedAt.Add(21 * time.Second)
	return manifest.Manifest{
		PackageID: uuid.UUID{2},
		Title:     "Carton voided after handover",
		Note:      new("Voided before payment."),
		CreatedAt: StartedAt.Add(time.Hour),
		ExpiresAt: StartedAt.AddDate(0, 0, 30),
		Snapshot: manifest.Snapshot{
			ArchivedAt:       StartedAt.Add(time.Hour),
			OrganizationName: "Northline Fuel",
			CreatorName:      "Morgan Lee",
			Store:            manifest.Store{ID: uuid.UUID{3}, Name: "Lakeview", Timezone: "America/Chicago"},
			Transaction: manifest.Transaction{
				ID: uuid.UUID{4}, RegisterLabel: "Register 2", CashierName: new("Dana R."), CashierPOSCode: new("0417"),
				StartedAt: StartedAt, EndedAt: voidedAt, TotalCents: 1590, Currency: "USD",
				Lines: []manifest.ReceiptLine{
					{ID: lineID, Seq: 1, Description: "Carton, menthol", Qty: "1", UnitPriceCents: 4299, LineTotalCents: 4299, Flag: "void"},
				},
				Tenders:       []manifest.Tender{{Kind: "cash", AmountCents: 2000}},
				JournalEvents: []manifest.JournalEvent{{At: voidedAt, Kind: "void", ReceiptLineID: &lineID}},
				Alerts:        []manifest.Alert{{Type: "void", RaisedAt: voidedAt, AmountCents: 4299}},
			},
			Clips: []manifest.Clip{{
				ID: uuid.UUID{5}, CameraLabel: "Counter", StartsAt: StartedAt, DurationSeconds: 45,
				Video: buildFile("01-counter.mp4", "video/mp4"), Thumbnail: new(buildFile("01-counter.jpg", "image/jpeg")),
			}},
		},
	}
}

func buildFile(name, contentType string) manifest.File {
	return manifest.File{
		Name: name, ContentType: contentType, SizeBytes: int64(len(name)), SHA256: fmt.Sprintf("%x", sha256.Sum256([]byte(name))),
	}
}
