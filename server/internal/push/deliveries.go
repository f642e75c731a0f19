package push

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"

	"tillsight/internal/jobs"
	"tillsight/internal/postgres"
)

const (
	maxAttemptCount = 5
	pollInterval    = 200 * time.Millisecond
)

type dispatcher struct {
	database *postgres.Database
	gateway  *Gateway
	attempts *prometheus.CounterVec
}

// NewDeliveryJob returns the job that sends each pending push_deliveries row at least once.
func NewDeliveryJob(database *postgres.Database, gateway *Gateway, registerer prometheus.Registerer) jobs.Job {
	dispatcher := dispatcher{
		database: database,
		gateway:  gateway,
		attempts: promauto.With(registerer).NewCounterVec(prometheus.CounterOpts{
			Name: "tillsight_push_attempts_total",
			Help: "Requests to the push gateway, by result: sent, unregistered, retrying or failed.",
		}, []string{"result"}),
	}
	return jobs.Job{
		Type:         "push:send",
		PollInterval: pollInterval,
		ListDueIDs:   database.ListDuePushDeliveries,
		Process:      dispatcher.sendDelivery,
	}
}

func (d dispatcher) sendDelivery(ctx context.Context, deliveryID uuid.UUID) error {
	delivery, err := d.database.ClaimPushDelivery(ctx, deliveryID)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("claim delivery: %w", err)
	}
	notification, err := d.loadNotification(ctx, delivery)
	if errors.Is(err, pgx.ErrNoRows) {
		// Muted, out of access or too old by now. Without the row, a later alert on the transaction can still be pushed.
		return d.database.DeletePushDelivery(ctx, deliveryID)
	}
	if err != nil {
		return fmt.Errorf("load notification: %w", err)
	}

	switch err := d.gateway.SendNotification(ctx, notification); {
	case err == nil:
		return d.finishDelivery(ctx, deliveryID, "sent")
	case errors.Is(err, ErrUnregisteredToken):
		d.attempts.WithLabelValues("unregistered").Inc()
		return d.database.DeleteDeviceToken(ctx, notification.DeviceToken)
	case delivery.AttemptCount < maxAttemptCount:
		d.attempts.WithLabelValues("retrying").Inc()
		return fmt.Errorf("attempt %d of %d: %w", delivery.AttemptCount, maxAttemptCount, err)
	default:
		return errors.Join(fmt.Errorf("last attempt: %w", err), d.finishDelivery(ctx, deliveryID, "failed"))
	}
}

func (d dispatcher) loadNotification(ctx context.Context, delivery postgres.ClaimPushDeliveryRow) (Notification, error) {
	content, err := d.database.GetPushContent(ctx, postgres.GetPushContentParams{
		DeviceID:      delivery.DeviceID,
		TransactionID: delivery.TransactionID,
	})
	return Notification{
		DeviceToken:  content.Token,
		Platform:     content.Platform,
		CurrencyCode: content.Currency,
		Payload: Payload{
			AlertID:     content.AlertID,
			Type:        content.Type,
			StoreName:   content.StoreName,
			AmountCents: int64(content.AmountCents),
		},
	}, err
}

func (d dispatcher) finishDelivery(ctx context.Context, deliveryID uuid.UUID, status string) error {
	d.attempts.WithLabelValues(status).Inc()
	return d.database.SetPushDeliveryStatus(ctx, postgres.SetPushDeliveryStatusParams{ID: deliveryID, Status: status})
}
