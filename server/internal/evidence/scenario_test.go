package evidence_test

import (
	"archive/zip"
	"io/fs"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tillsight/internal/evidence"
	"tillsight/internal/openapi"
	"tillsight/internal/postgres"
	"tillsight/internal/testutil"
)

const (
	videoContent  = "0123456789"
	videoSHA256   = "84d89877f0d4041efb6bf91a16f0248f2fd573e6af05c19f96bedb9f882f7882"
	videoFileName = "01-register-overhead.mp4"
)

// scenario is a running server with one transaction, whose one clip is ready, and a valid draft for it.
type scenario struct {
	*testutil.Server
	store     testutil.Store
	clip      postgres.Clip
	creator   *testutil.Client
	recipient *testutil.Client
	input     openapi.EvidencePackageInput
}

func startScenario(t *testing.T, overrides ...func(*testutil.Options)) *scenario {
	t.Helper()
	server := testutil.StartServer(t, overrides...)
	store := server.CreateStore(t)
	transaction := server.CreateTransaction(t, store)
	server.CreateReceiptLine(t, transaction.ID)
	s := &scenario{
		Server:    server,
		store:     store,
		creator:   server.SignInReviewer(t, store),
		recipient: testutil.NewClient(t, server.URL, ""),
		input:     openapi.EvidencePackageInput{ID: uuid.New(), TransactionID: transaction.ID, Title: "Carton voided", ExpiresInDays: 7},
	}
	s.clip = s.addClip(t)
	return s
}

// addClip uploads another clip of the transaction, and includes it in the draft.
func (s *scenario) addClip(t *testing.T, overrides ...func(*postgres.Clip)) postgres.Clip {
	t.Helper()
	clip := s.CreateClip(t, s.input.TransactionID, overrides...)
	s.PutObject(t, *clip.VideoKey, []byte(videoContent))
	s.PutObject(t, *clip.ThumbKey, []byte("thumbnail"))
	s.input.ClipIDs = append(s.input.ClipIDs, clip.ID)
	return clip
}

func (s *scenario) postDraft(t *testing.T) testutil.Response {
	t.Helper()
	return s.creator.Post(t, "/evidence", s.input)
}

func (s *scenario) createPackage(t *testing.T) openapi.EvidencePackage {
	t.Helper()
	return testutil.DecodeOK[openapi.EvidencePackage](t, s.postDraft(t))
}

// createLink returns the path of the new package's page.
func (s *scenario) createLink(t *testing.T) string {
	t.Helper()
	return strings.TrimPrefix(s.createPackage(t).URL, s.URL)
}

func (s *scenario) postRevocation(t *testing.T, client *testutil.Client) testutil.Response {
	t.Helper()
	return client.Send(t, http.MethodPost, "/evidence/"+s.input.ID.String()+"/revoke", "")
}

func (s *scenario) revokePackage(t *testing.T) openapi.EvidencePackage {
	t.Helper()
	return testutil.DecodeOK[openapi.EvidencePackage](t, s.postRevocation(t, s.creator))
}

func (s *scenario) getOwnZIP(t *testing.T, client *testutil.Client) testutil.Response {
	t.Helper()
	return client.Get(t, "/evidence/"+s.input.ID.String()+"/download")
}

func (s *scenario) getVideoPath(t *testing.T, linkPath string) string {
	t.Helper()
	return "/e/" + testutil.DecodeOK[map[string]string](t, s.recipient.Get(t, linkPath+"/media-urls"))[videoFileName]
}

func (s *scenario) countArchivedObjects(t *testing.T) int {
	t.Helper()
	objectCount := 0
	for _, key := range s.ListObjectKeys(t) {
		if strings.HasPrefix(key, evidence.KeyPrefix) {
			objectCount++
		}
	}
	return objectCount
}

func listPackages(t *testing.T, client *testutil.Client) []openapi.EvidencePackage {
	t.Helper()
	return testutil.DecodeOK[openapi.EvidencePackagePage](t, client.Get(t, "/evidence")).Items
}

// readZIP returns the content of each file by name.
func readZIP(t *testing.T, response testutil.Response) map[string]string {
	t.Helper()
	require.Equal(t, http.StatusOK, response.StatusCode)
	archive, err := zip.NewReader(strings.NewReader(response.Body), int64(len(response.Body)))
	require.NoError(t, err)
	files := map[string]string{}
	for _, file := range archive.File {
		content, err := fs.ReadFile(archive, file.Name)
		require.NoError(t, err)
		files[file.Name] = string(content)
	}
	return files
}
