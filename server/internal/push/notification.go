package push

import (
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"tillsight/internal/money"
)

const (
	gorushPlatformIOS     = 1
	gorushPlatformAndroid = 2
	// androidChannelID is the notification channel that the app creates.
	androidChannelID = "alerts"
)

var labelByAlertType = map[string]string{
	"no_sale":        "No sale",
	"void":           "Void",
	"refund":         "Refund",
	"price_override": "Price override",
}

// Payload is all the custom data that reaches the app. It must never hold receipt contents.
type Payload struct {
	AlertID     uuid.UUID `json:"alertId"`
	Type        string    `json:"type"`
	StoreName   string    `json:"storeName"`
	AmountCents int64     `json:"amountCents"`
}

// Notification is one alert addressed to one device.
type Notification struct {
	DeviceToken string
	// Platform is "ios" or "android".
	Platform     string
	CurrencyCode string
	Payload      Payload
}

func (n Notification) formatTitle() string {
	label := labelByAlertType[n.Payload.Type]
	if n.Payload.AmountCents == 0 {
		return label
	}
	return label + " · " + money.FormatCents(n.Payload.AmountCents, n.CurrencyCode)
}

// gorushNotification is the part of Gorush's notify.PushNotification that Tillsight sets.
type gorushNotification struct {
	Tokens   []string       `json:"tokens"`
	Platform int            `json:"platform"`
	Title    string         `json:"title"`
	Message  string         `json:"message"`
	Data     map[string]any `json:"data"`

	Topic      string `json:"topic,omitempty"`
	PushType   string `json:"push_type,omitempty"`
	Priority   string `json:"priority,omitempty"`
	Sound      string `json:"sound,omitempty"`
	CollapseID string `json:"collapse_id,omitempty"`

	Android map[string]any `json:"android,omitempty"`
}

// encodeRequest returns the body of Gorush's POST /api/push. expo-notifications reads custom data from "body",
// as an object on iOS and as a JSON string on Android. The alert id collapses a repeated delivery on the phone.
func encodeRequest(notification Notification, iosBundleID string) ([]byte, error) {
	alertID := notification.Payload.AlertID.String()
	encoded := gorushNotification{
		Tokens:  []string{notification.DeviceToken},
		Title:   notification.formatTitle(),
		Message: notification.Payload.StoreName,
	}
	if notification.Platform == "ios" {
		encoded.Platform = gorushPlatformIOS
		encoded.Data = map[string]any{"body": notification.Payload}
		// Topic is for iOS only: on Android, Gorush would broadcast to the FCM topic of that name.
		encoded.Topic = iosBundleID
		encoded.PushType = "alert"
		encoded.Priority = "high"
		encoded.Sound = "default"
		encoded.CollapseID = alertID
	} else {
		payloadJSON, err := json.Marshal(notification.Payload)
		if err != nil {
			return nil, fmt.Errorf("encode payload of alert %s: %w", alertID, err)
		}
		encoded.Platform = gorushPlatformAndroid
		encoded.Data = map[string]any{"body": string(payloadJSON)}
		encoded.Android = map[string]any{
			"priority":     "high",
			"notification": map[string]string{"channel_id": androidChannelID, "tag": alertID},
		}
	}
	return json.Marshal(map[string][]gorushNotification{"notifications": {encoded}})
}
