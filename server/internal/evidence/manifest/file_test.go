package manifest_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"tillsight/internal/evidence/manifest"
)

func TestNewVideoFileBuildsPortableName(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct{ cameraLabel, sourceKey, expected string }{
		"plain label":       {"Front Counter", "a.mp4", "01-front-counter.mp4"},
		"accents":           {"Entrée", "a.mp4", "01-entree.mp4"},
		"path traversal":    {`../..\etc/passwd`, "a.mp4", "01-etc-passwd.mp4"},
		"markup":            {"<b>Till</b>\n2", "a.mp4", "01-b-till-b-2.mp4"},
		"no letters":        {"???", "a.mp4", "01-camera.mp4"},
		"long label":        {strings.Repeat("a", 300), "a.mp4", "01-" + strings.Repeat("a", 40) + ".mp4"},
		"known extension":   {"Counter", "a.MOV", "01-counter.mov"},
		"unknown extension": {"Counter", "a.html", "01-counter.mp4"},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()

			actual := manifest.NewVideoFile(0, testCase.cameraLabel, testCase.sourceKey)

			require.Equal(t, testCase.expected, actual.Name)
		})
	}
}
