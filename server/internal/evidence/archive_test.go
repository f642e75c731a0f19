package evidence_test

import (
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"io"
	"maps"
	"net/http"
	"net/http/httptest"
	"net/http/httputil"
	"net/url"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tillsight/internal/postgres"
	"tillsight/internal/testutil"
)

func TestUpstreamChangesLeavePackageUnchanged(t *testing.T) {
	t.Parallel()
	for name, statement := range map[string]string{
		"edited receipt":      "UPDATE receipt_lines SET description = 'Edited', line_total_cents = 1",
		"renamed store":       "UPDATE stores SET name = 'Renamed', timezone = 'Asia/Tokyo'",
		"deleted transaction": "DELETE FROM transactions",
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			s := startScenario(t)
			linkPath := s.createLink(t)
			expectedPage := s.recipient.Get(t, linkPath).Body
			expectedFiles := readZIP(t, s.recipient.Get(t, linkPath+"/download"))

			s.Exec(t, statement)
			s.Exec(t, "DELETE FROM clips")
			s.DeleteObject(t, *s.clip.VideoKey)

			require.Equal(t, expectedPage, s.recipient.Get(t, linkPath).Body)
			require.Equal(t, expectedFiles, readZIP(t, s.recipient.Get(t, linkPath+"/download")))
			require.Equal(t, videoContent, s.recipient.Get(t, s.getVideoPath(t, linkPath)).Body)
		})
	}
}

func TestListReportsDeletedTransaction(t *testing.T) {
	t.Parallel()
	s := startScenario(t)
	require.False(t, s.createPackage(t).TransactionDeleted)

	s.Exec(t, "DELETE FROM transactions")

	require.True(t, listPackages(t, s.creator)[0].TransactionDeleted)
}

func TestManifestRecordsTransaction(t *testing.T) {
	t.Parallel()
	s := startScenario(t)
	now, transactionID := s.Clock.Now(), s.input.TransactionID
	cashier := s.CreateCashier(t, s.store, "Dana R.")
	s.Exec(t, "UPDATE transactions SET cashier_id = $1, receipt_number = '1028391', tax_cents = 90, ended_at = started_at", cashier.ID)
	s.Exec(t, "DELETE FROM receipt_lines")
	line := s.CreateReceiptLine(t, transactionID, func(line *postgres.ReceiptLine) {
		line.Qty, line.Flag, line.LineTotalCents = "2.5", "override", 448
		line.UnitPriceMills, line.OriginalPriceCents = new(int32(1791)), new(int32(349))
	})
	s.CreateTender(t, transactionID, "cash", 2000)
	s.CreateJournalEvent(t, transactionID, "override", now, &line.ID)
	s.CreateAlert(t, s.store, func(alert *testutil.Alert) { alert.TransactionID = transactionID })
	s.createPackage(t)

	var actual struct{ Transaction json.RawMessage }
	require.NoError(t, json.Unmarshal([]byte(readZIP(t, s.getOwnZIP(t, s.creator))["manifest.json"]), &actual))

	require.JSONEq(t, fmt.Sprintf(`{
		"id": %[1]q, "register_label": "Register 1", "cashier_name": "Dana R.", "cashier_pos_code": %[2]q,
		"receipt_number": "1028391", "started_at": %[3]q, "ended_at": %[3]q, "total_cents": 1590, "tax_cents": 90, "currency": "USD",
		"lines": [{
			"id": %[4]q, "seq": 1, "description": "Coffee 16 oz", "qty": "2.5", "unit_price_cents": 179, "unit_price_mills": 1791,
			"line_total_cents": 448, "flag": "override", "original_price_cents": 349
		}],
		"tenders": [{"kind": "cash", "amount_cents": 2000}],
		"journal_events": [{"at": %[3]q, "kind": "override", "receipt_line_id": %[4]q}],
		"alerts": [{"type": "void", "raised_at": %[3]q, "amount_cents": 179}]
	}`, transactionID, cashier.PosCode, now.Format(time.RFC3339), line.ID), string(actual.Transaction))
}

func TestPageShowsHashesOfDownloadedFiles(t *testing.T) {
	t.Parallel()
	s := startScenario(t)
	linkPath := s.createLink(t)
	files := readZIP(t, s.recipient.Get(t, linkPath+"/download"))

	actual := s.recipient.Get(t, linkPath).Body

	for _, fileName := range []string{videoFileName, "01-register-overhead.jpg", "manifest.json"} {
		expectedHash := fmt.Sprintf("%x", sha256.Sum256([]byte(files[fileName])))
		require.Contains(t, actual, expectedHash)
		require.Contains(t, files["SHA256SUMS"], expectedHash+"  "+fileName)
	}
}

func TestFileNamesContainNoMarkup(t *testing.T) {
	t.Parallel()
	s := startScenario(t)
	s.input.Title = `"; filename="<b>.exe`
	s.Exec(t, "UPDATE clips SET camera_label = '../<b>Till</b>'")

	response := s.recipient.Get(t, s.createLink(t)+"/download")

	require.Regexp(t, `^attachment; filename="evidence-[0-9a-f-]+\.zip"$`, response.Header.Get("Content-Disposition"))
	expected := []string{"01-b-till-b.jpg", "01-b-till-b.mp4", "SHA256SUMS", "manifest.json", "report.html"}
	require.Equal(t, expected, slices.Sorted(maps.Keys(readZIP(t, response))))
}

func TestUnreadableArchiveIsNotReportedAsEndedLink(t *testing.T) {
	t.Parallel()
	s := startScenario(t)
	linkPath := s.createLink(t)
	s.Exec(t, "UPDATE evidence_packages SET storage_prefix = 'evidence/missing/'")

	for _, path := range []string{linkPath + "/download", s.getVideoPath(t, linkPath)} {
		response := s.recipient.Get(t, path)

		require.Equal(t, http.StatusServiceUnavailable, response.StatusCode)
		require.Contains(t, response.Body, "We can’t open this right now.")
	}
	require.Nil(t, listPackages(t, s.creator)[0].LastDownloadedAt)
}

func TestStorageFailureDuringDownloadAbortsResponse(t *testing.T) {
	t.Parallel()
	s := startScenario(t)
	s.createPackage(t)
	storageURL, err := url.Parse(s.S3Config.Endpoint)
	require.NoError(t, err)
	proxy := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if r.Method == http.MethodGet && strings.HasSuffix(r.URL.Path, videoFileName) {
			w.WriteHeader(http.StatusForbidden)
			return
		}
		httputil.NewSingleHostReverseProxy(storageURL).ServeHTTP(w, r)
	}))
	t.Cleanup(proxy.Close)
	replica := s.StartReplica(t, func(options *testutil.Options) { options.Config.S3.Endpoint = proxy.URL })

	_, err = replica.SignIn(t, s.creator.User).API.DownloadEvidencePackageWithResponse(t.Context(), s.input.ID)

	require.ErrorIs(t, err, io.ErrUnexpectedEOF)
}
