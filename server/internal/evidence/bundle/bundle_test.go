package bundle_test

import (
	"archive/zip"
	"bytes"
	"errors"
	"io"
	"os"
	"os/exec"
	"strings"
	"testing"
	"testing/iotest"

	"github.com/stretchr/testify/require"

	"tillsight/internal/evidence/bundle"
	"tillsight/internal/evidence/manifest"
	"tillsight/internal/evidence/manifest/manifesttest"
)

// writeZIP bundles the test manifest, with video as the stored content of its clip.
func writeZIP(t *testing.T, video io.Reader) (*bytes.Reader, error) {
	t.Helper()
	contents := manifesttest.BuildManifest()
	zipBundle, err := bundle.New(contents, func(file manifest.File) (io.ReadCloser, error) {
		if file == contents.Clips[0].Video {
			return io.NopCloser(video), nil
		}
		return io.NopCloser(strings.NewReader(file.Name)), nil
	})
	require.NoError(t, err)
	var output bytes.Buffer
	err = zipBundle.WriteZIP(&output)
	return bytes.NewReader(output.Bytes()), err
}

func runChecksumCommand(t *testing.T, zipData *bytes.Reader) (string, error) {
	t.Helper()
	archive, err := zip.NewReader(zipData, zipData.Size())
	require.NoError(t, err)
	command := exec.CommandContext(t.Context(), "sha256sum", "-c", "SHA256SUMS")
	command.Dir = t.TempDir()
	command.Env = []string{"LC_ALL=C"}
	require.NoError(t, os.CopyFS(command.Dir, archive))
	output, err := command.Output()
	return string(output), err
}

func TestChecksumCommandVerifiesEveryFile(t *testing.T) {
	t.Parallel()
	zipData, err := writeZIP(t, strings.NewReader("01-counter.mp4"))
	require.NoError(t, err)

	actual, err := runChecksumCommand(t, zipData)

	require.NoError(t, err)
	require.Equal(t, "report.html: OK\nmanifest.json: OK\n01-counter.mp4: OK\n01-counter.jpg: OK\n", actual)
}

func TestChecksumCommandDetectsClipChangedInStorage(t *testing.T) {
	t.Parallel()
	zipData, err := writeZIP(t, strings.NewReader("edited footage"))
	require.NoError(t, err)

	actual, err := runChecksumCommand(t, zipData)

	require.Error(t, err)
	require.Contains(t, actual, "01-counter.mp4: FAILED")
}

func TestReadFailureLeavesInvalidZIP(t *testing.T) {
	t.Parallel()

	zipData, err := writeZIP(t, iotest.ErrReader(errors.New("connection reset")))

	require.ErrorContains(t, err, "01-counter.mp4")
	_, err = zip.NewReader(zipData, zipData.Size())
	require.ErrorIs(t, err, zip.ErrFormat)
}
