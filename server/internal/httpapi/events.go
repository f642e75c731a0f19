package httpapi

import (
	"cmp"
	"context"
	"net/http"

	"github.com/google/uuid"

	"tillsight/internal/openapi"
	"tillsight/internal/stream"
)

func (s *server) ListEvents(ctx context.Context, request openapi.ListEventsRequestObject) (openapi.ListEventsResponseObject, error) {
	page, err := s.EventLog.ReadPage(ctx, request.Params.AfterEventID, getPrincipal(ctx).StoreIDs)
	if err != nil {
		return nil, err
	}
	return openapi.ListEvents200JSONResponse{
		Items:           convertAll(page.Events, convertStreamEvent),
		LastEventID:     page.LastEventID,
		HasMore:         page.HasMore,
		RefetchRequired: page.RefetchRequired,
	}, nil
}

// eventStreamResponse gives StreamEvents access to the response writer.
type eventStreamResponse func(http.ResponseWriter) error

func (serve eventStreamResponse) VisitStreamEventsResponse(w http.ResponseWriter) error {
	return serve(w)
}

func (s *server) StreamEvents(ctx context.Context, request openapi.StreamEventsRequestObject) (openapi.StreamEventsResponseObject, error) {
	afterEventID := cmp.Or(request.Params.LastEventID, request.Params.AfterEventID)
	if afterEventID == nil {
		lastEventID, err := s.EventLog.GetLastEventID(ctx)
		if err != nil {
			return nil, err
		}
		afterEventID = &lastEventID
	}
	return eventStreamResponse(func(w http.ResponseWriter) error { return s.serveEventStream(ctx, w, *afterEventID) }), nil
}

func (s *server) serveEventStream(ctx context.Context, w http.ResponseWriter, afterEventID int64) error {
	release, err := s.Broker.ReserveConnection(getPrincipal(ctx).User.ID)
	if err != nil {
		return err
	}
	defer release()
	s.metrics.openStreams.Inc()
	defer s.metrics.openStreams.Dec()

	writer := startSSEWriter(ctx, w)
	defer writer.close()
	return s.Broker.Serve(ctx, &stream.Connection{
		LastEventID:  afterEventID,
		LoadStoreIDs: s.reloadStoreIDs,
		Send: func(message stream.Message) {
			var data any = struct{}{}
			if message.Event != nil {
				data = convertStreamEvent(*message.Event)
			}
			writer.send(message.LastEventID, message.Type, data)
		},
	})
}

// reloadStoreIDs applies sign-out, disabling and reassignment to an open stream.
func (s *server) reloadStoreIDs(ctx context.Context) ([]uuid.UUID, error) {
	ctx, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()
	principal := getPrincipal(ctx)
	principal, err := s.Auth.LoadPrincipal(ctx, principal.User.ID, principal.SessionID)
	return principal.StoreIDs, err
}

func convertStreamEvent(event stream.Event) openapi.StreamEvent {
	converted := openapi.StreamEvent{
		ID:            event.ID,
		Type:          openapi.StreamEventType(event.Type),
		StoreID:       event.StoreID,
		TransactionID: event.TransactionID,
	}
	if event.AlertID != nil {
		converted.Alert = &openapi.StreamAlert{
			ID:           *event.AlertID,
			Type:         openapi.AlertType(*event.AlertType),
			CashierID:    event.CashierID,
			RaisedAt:     *event.RaisedAt,
			RaisedAtZone: getZone(*event.RaisedAt, event.Timezone),
			AmountCents:  *event.AmountCents,
			Status:       openapi.AlertStatus(*event.AlertStatus),
		}
	}
	return converted
}
