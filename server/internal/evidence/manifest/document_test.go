package manifest_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tillsight/internal/evidence/manifest/manifesttest"
)

// A different hash here means that existing packages no longer match the hashes that were printed and mailed.
func TestManifestEncodingIsStable(t *testing.T) {
	t.Parallel()

	actual, err := manifesttest.BuildManifest().EncodeDocument()

	require.NoError(t, err)
	require.Equal(t, "ffa81c6940faf903e3e972005941166ca2852e5feb66c48a5e75f551fd31e2e8", actual.SHA256, string(actual.Content))
}
