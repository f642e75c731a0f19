package demo

import (
	"context"
	"log/slog"
	"time"

	"github.com/google/uuid"

	"tillsight/internal/evidence"
	"tillsight/internal/media"
)

type demoPackage struct {
	title, note            string
	cashierName, alertType string
	ageDays, expiresInDays int
	// actions follow the creation at intervals of one hour.
	actions []string
}

var demoPackages = []demoPackage{
	{
		"Carton voided after handover", "The carton is scanned and handed over, then voided before payment.",
		"Dana R.", "void", 1, 30, nil,
	},
	{
		"Refund with no customer", "Cash leaves the drawer while nobody is at the counter.",
		"Omar K.", "refund", 5, 30, []string{evidence.ActionOpened, evidence.ActionOpened, evidence.ActionDownloaded},
	},
	{
		"Drawer opened between customers", "No-sale with an empty counter, for the cash office.",
		"Omar K.", "no_sale", 12, 7, []string{evidence.ActionOpened},
	},
	{
		"Unapproved price override", "The price is lowered with no manager present.",
		"Dana R.", "price_override", 15, 90, []string{evidence.ActionRevoked},
	},
}

func (p *Platform) createEvidencePackages(ctx context.Context, creator Login, now time.Time) error {
	var userID string
	var exists bool
	err := p.database.Pool.QueryRow(ctx, "SELECT id, EXISTS (SELECT FROM evidence_packages) FROM user_profiles WHERE phone = $1",
		creator.Phone).Scan(&userID, &exists)
	if err != nil || exists {
		return err
	}
	for _, demoPackage := range demoPackages {
		if err := p.createEvidencePackage(ctx, demoPackage, userID, now.AddDate(0, 0, -demoPackage.ageDays)); err != nil {
			return err
		}
	}
	return nil
}

func (p *Platform) createEvidencePackage(ctx context.Context, d demoPackage, userID string, createdAt time.Time) error {
	draft := evidence.Draft{ID: uuid.New(), Title: d.title, Note: &d.note, ExpiresInDays: d.expiresInDays}
	var storeID uuid.UUID
	err := p.database.Pool.QueryRow(ctx, `
		SELECT transaction_id, store_id, ARRAY(SELECT id FROM clips WHERE transaction_id = a.transaction_id)
		FROM alert_details a WHERE cashier_id = $1 AND type = $2 AND raised_at < $3 AND clip_status = 'ready'
		ORDER BY raised_at DESC LIMIT 1`,
		deriveID(d.cashierName), d.alertType, createdAt).Scan(&draft.TransactionID, &storeID, &draft.ClipIDs)
	if err != nil {
		return err
	}

	// 203.0.113.0/24 is reserved for documentation.
	creator := evidence.Actor{UserID: userID, IPAddress: "203.0.113.10", UserAgent: "Demo data"}
	recipient := evidence.Actor{IPAddress: "203.0.113.54", UserAgent: "Demo data"}
	service := evidence.Service{
		Database: p.database,
		Storage:  media.NewStorage(p.s3Config, time.Now),
		Logger:   slog.Default(),
		Now:      func() time.Time { return createdAt },
	}
	if err := service.CreatePackage(ctx, draft, creator, []uuid.UUID{storeID}); err != nil {
		return err
	}
	for index, action := range d.actions {
		occurredAt := createdAt.Add(time.Duration(index+1) * time.Hour)
		if action == evidence.ActionRevoked {
			return evidence.RevokePackage(ctx, p.database, draft.ID, creator, occurredAt)
		}
		if err := evidence.RecordAccess(ctx, p.database.Queries, draft.ID, action, recipient, occurredAt); err != nil {
			return err
		}
	}
	return nil
}
