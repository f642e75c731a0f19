package httpapi

import (
	"encoding/json"
	"fmt"
	"net/http"
	"strconv"
	"strings"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/google/uuid"

	"tillsight/internal/evidence"
)

// stalledTransferTimeout ends a video or ZIP response whose client has stopped reading.
const stalledTransferTimeout = 2 * time.Minute

// signMediaURLs returns a one-hour URL for each file name, relative to /e/{token}.
func (s *server) signMediaURLs(archive *evidence.Archive) map[string]string {
	urls := map[string]string{}
	for _, file := range archive.ListFiles() {
		query := evidence.SignMediaQuery(s.Config.SigningKey, archive.PackageID, file.Name, s.Now())
		urls[file.Name] = fmt.Sprintf("media/%s/%s?%s", archive.PackageID, file.Name, query.Encode())
	}
	return urls
}

func (s *server) serveMediaURLs(w http.ResponseWriter, _ *http.Request, archive *evidence.Archive) error {
	urlsJSON, err := json.Marshal(s.signMediaURLs(archive))
	if err != nil {
		return err
	}
	writeContent(w, http.StatusOK, "application/json", urlsJSON)
	return nil
}

// serveEvidenceMedia proxies storage, because a presigned S3 URL would outlive a revocation.
func (s *server) serveEvidenceMedia(w http.ResponseWriter, r *http.Request) error {
	fileName := chi.URLParam(r, "fileName")
	packageID, err := uuid.Parse(chi.URLParam(r, "packageID"))
	if err != nil || !evidence.IsMediaQueryValid(s.Config.SigningKey, packageID, fileName, r.URL.Query(), s.Now()) {
		return evidence.ErrLinkUnavailable
	}
	archive, err := s.Evidence.GetActiveArchive(r.Context(), packageID)
	if err != nil {
		return err
	}
	file, isFound := archive.FindFile(fileName)
	if !isFound {
		return evidence.ErrLinkUnavailable
	}
	content, err := s.Storage.NewObjectReader(r.Context(), archive.StoragePrefix+file.Name, file.SizeBytes)
	if err != nil {
		return err
	}
	defer content.Close()

	// Each range of a multipart request would cost a storage request. Players send none, and HTTP allows ignoring it.
	if strings.Contains(r.Header.Get("Range"), ",") {
		r.Header.Del("Range")
	}
	w.Header().Set("Content-Type", file.ContentType)
	w.Header().Set("ETag", strconv.Quote(file.SHA256))
	http.ServeContent(deadlineWriter{ResponseWriter: w, timeout: stalledTransferTimeout}, r, file.Name, time.Time{}, content)
	return nil
}
