package page_test

import (
	"html"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tillsight/internal/evidence/manifest"
	"tillsight/internal/evidence/manifest/manifesttest"
	"tillsight/internal/evidence/page"
)

var markupPattern = regexp.MustCompile(`(?s)<head>.*</head>|<script.*?</script>|<[^>]*>`)

func renderEvidence(t *testing.T, contents manifest.Manifest) string {
	t.Helper()
	document, err := page.RenderEvidence(contents, page.URLs{})
	require.NoError(t, err)
	return string(document)
}

// renderText returns the text of the page's body, with one space between elements.
func renderText(t *testing.T, contents manifest.Manifest) string {
	t.Helper()
	text := markupPattern.ReplaceAllString(renderEvidence(t, contents), " ")
	return html.UnescapeString(strings.Join(strings.Fields(text), " "))
}

func TestEvidencePageShowsPackageWithoutScripts(t *testing.T) {
	t.Parallel()
	contents := manifesttest.BuildManifest()

	actual := renderText(t, contents)

	for _, expected := range []string{
		"Evidence from Northline Fuel Carton voided after handover",
		"Shared by Morgan Lee on Jan 9, 2027 · Link expires Feb 8, 2027, 2:41:00 PM CST",
		"Voided before payment.",
		"Store Lakeview Register Register 2 Signed-in cashier Dana R. Code 0417",
		"Store time Jan 9, 2027, 2:41:00 PM CST Jan 9, 2027, 20:41:00 UTC",
		"Alerts Void 2:41:21 PM CST $42.99",
		"1 × Carton, menthol $42.99 each $42.99 Void Total $15.90 Cash $20.00",
		"Void Carton, menthol Counter 0:21 2:41:21 PM CST 20:41:21 UTC",
		"01-counter.mp4 · 14 B · SHA-256 " + contents.Clips[0].Video.SHA256,
	} {
		require.Contains(t, actual, expected)
	}
}

func TestEvidencePageShowsTransactionAsSent(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		update   func(*manifest.Transaction)
		expected string
	}{
		"no lines": {func(transaction *manifest.Transaction) { transaction.Lines = nil }, "Receipt No items"},
		"fuel priced in mills": {func(transaction *manifest.Transaction) {
			transaction.Lines[0] = manifest.ReceiptLine{
				Description: "Unleaded", Qty: "12.345", UnitPriceCents: 350, UnitPriceMills: new(int32(3499)), LineTotalCents: 4320,
			}
		}, "12.345 × Unleaded $3.499 each $43.20"},
		"original price": {func(transaction *manifest.Transaction) {
			transaction.Lines[0].OriginalPriceCents = new(int32(5000))
		}, "$42.99 each, was $50.00"},
		"zero tax": {func(transaction *manifest.Transaction) { transaction.TaxCents = new(int32(0)) }, "Tax $0.00"},
		"change": {func(transaction *manifest.Transaction) {
			transaction.Tenders = append(transaction.Tenders, manifest.Tender{Kind: "cash", AmountCents: -410})
		}, "Cash $20.00 Change -$4.10"},
		"cash refund in yen": {func(transaction *manifest.Transaction) {
			transaction.Currency, transaction.TotalCents, transaction.Tenders[0].AmountCents = "JPY", -1200, -1200
		}, "Total -¥1,200 Cash -¥1,200"},
		"no cashier": {func(transaction *manifest.Transaction) {
			transaction.CashierName, transaction.CashierPOSCode = nil, nil
		}, "Signed-in cashier No cashier"},
		"empty description": {func(transaction *manifest.Transaction) {
			transaction.Lines[0].Description = ""
		}, "1 × Item with no description"},
		"repeated hour at the end of daylight saving time": {func(transaction *manifest.Transaction) {
			firstAt := time.Date(2026, time.November, 1, 6, 30, 0, 0, time.UTC)
			transaction.Alerts = []manifest.Alert{{Type: "no_sale", RaisedAt: firstAt}, {Type: "no_sale", RaisedAt: firstAt.Add(time.Hour)}}
		}, "1:30:00 AM CDT $0.00 No sale 1:30:00 AM CST"},
		"register clock ahead of the camera": {func(transaction *manifest.Transaction) {
			transaction.JournalEvents[0].At = manifesttest.StartedAt.Add(7 * time.Minute)
		}, "clocks may disagree. Void Carton, menthol Not on video"},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			contents := manifesttest.BuildManifest()
			testCase.update(&contents.Transaction)

			require.Contains(t, renderText(t, contents), testCase.expected)
		})
	}
}

func TestMarkupInUserTextStaysText(t *testing.T) {
	t.Parallel()
	const markup = `"></title><img src=x onerror=alert(1)>`
	for name, update := range map[string]func(*manifest.Manifest){
		"title":        func(contents *manifest.Manifest) { contents.Title = markup },
		"note":         func(contents *manifest.Manifest) { contents.Note = new(markup) },
		"description":  func(contents *manifest.Manifest) { contents.Transaction.Lines[0].Description = markup },
		"camera label": func(contents *manifest.Manifest) { contents.Clips[0].CameraLabel = markup },
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			contents := manifesttest.BuildManifest()
			update(&contents)

			report, err := page.RenderReport(contents, nil)

			require.NoError(t, err)
			require.NotContains(t, string(report), "<img src=x")
			require.NotContains(t, renderEvidence(t, contents), "<img src=x")
			require.Contains(t, renderText(t, contents), markup)
		})
	}
}

func TestEvidencePageHeadContainsNoNames(t *testing.T) {
	t.Parallel()

	head, _, _ := strings.Cut(renderEvidence(t, manifesttest.BuildManifest()), "</head>")

	require.NotRegexp(t, "Carton|Northline|Morgan|Lakeview|Dana", head)
}

func TestReportReferencesNoOtherResource(t *testing.T) {
	t.Parallel()

	report, err := page.RenderReport(manifesttest.BuildManifest(), map[string][]byte{"01-counter.jpg": []byte("image")})

	require.NoError(t, err)
	references := regexp.MustCompile(`(?:src|href)="[^"]*"`).FindAllString(string(report), -1)
	require.Contains(t, references, `src="data:image/jpeg;base64,aW1hZ2U="`)
	for _, reference := range references {
		require.Regexp(t, `^\w+="(#|data:)`, reference)
	}
}
