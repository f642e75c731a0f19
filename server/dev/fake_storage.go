package main

import (
	"fmt"
	"net/http"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3afero"
)

const fakeBucket = "tillsight"

// newFakeStorage returns an S3 server with one bucket, fakeBucket, whose objects are files in directory.
func newFakeStorage(directory string) (http.Handler, error) {
	files, err := s3afero.FsPath(directory, s3afero.FsPathCreateAll)
	if err != nil {
		return nil, fmt.Errorf("create media directory %q: %w", directory, err)
	}
	backend, err := s3afero.MultiBucket(files)
	if err != nil {
		return nil, fmt.Errorf("open media directory %q: %w", directory, err)
	}
	if err := backend.CreateBucket(fakeBucket); err != nil && !gofakes3.IsAlreadyExists(err) {
		return nil, fmt.Errorf("create bucket %q: %w", fakeBucket, err)
	}
	return gofakes3.New(backend).Server(), nil
}
