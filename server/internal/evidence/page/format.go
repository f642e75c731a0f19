package page

import (
	"fmt"
	"html/template"
	"strings"

	"github.com/dustin/go-humanize"

	"tillsight/internal/evidence/manifest"
)

var formatFunctions = template.FuncMap{
	"formatUTCTime":     manifest.UTC.FormatTime,
	"formatUTCDateTime": manifest.UTC.FormatDateTime,
	"formatDuration":    formatDuration,
	"formatDescription": formatDescription,
	"formatCameraLabel": formatCameraLabel,
	"formatFileSize":    func(sizeBytes int64) string { return humanize.SIWithDigits(float64(sizeBytes), 1, "B") },
	"getAppearance":     func(kind string) *appearance { return appearances[kind] },
}

// appearance is how one alert type, line flag or journal event kind is drawn.
type appearance struct {
	Label string
	Icon  string
	// ColorClass is empty for events that raise no alert.
	ColorClass string
}

var overrideAppearance = &appearance{Label: "Price override", Icon: "tag", ColorClass: "override"}

var appearances = map[string]*appearance{
	"no_sale":        {Label: "No sale", Icon: "inbox", ColorClass: "no-sale"},
	"void":           {Label: "Void", Icon: "x-circle", ColorClass: "void"},
	"refund":         {Label: "Refund", Icon: "corner-up-left", ColorClass: "refund"},
	"override":       overrideAppearance,
	"price_override": overrideAppearance,
	"scan":           {Label: "Item scanned", Icon: "shopping-bag"},
	"tender":         {Label: "Tender", Icon: "credit-card"},
	"drawer_open":    {Label: "Drawer open", Icon: "inbox"},
}

var tenderLabels = map[string]string{"cash": "Cash", "card": "Card", "fuel_card": "Fuel card", "other": "Other"}

func formatDuration(durationSeconds int) string {
	return fmt.Sprintf("%d:%02d", durationSeconds/60, durationSeconds%60)
}

func formatDescription(line manifest.ReceiptLine) string {
	return replaceBlank(line.Description, "Item with no description")
}

func formatCameraLabel(clip manifest.Clip) string {
	return replaceBlank(clip.CameraLabel, "Camera")
}

func replaceBlank(text, placeholder string) string {
	if strings.TrimSpace(text) == "" {
		return placeholder
	}
	return text
}
