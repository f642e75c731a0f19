package manifest

import (
	"cmp"
	"fmt"
	"path"
	"strings"

	"github.com/gosimple/slug"
)

const maxLabelLength = 40

// File is one archived object. Name is unique within its package.
type File struct {
	Name        string `json:"name"`
	ContentType string `json:"content_type"`
	SizeBytes   int64  `json:"size_bytes"`
	SHA256      string `json:"sha256"`
}

// Archived files are served from the API's origin and unpacked on recipients' computers, so their
// extensions and content types come from these tables, never from the store platform.
var (
	videoContentTypes = map[string]string{
		".mp4": "video/mp4", ".mov": "video/quicktime", ".webm": "video/webm", ".mkv": "video/x-matroska", ".avi": "video/x-msvideo",
	}
	imageContentTypes = map[string]string{".jpg": "image/jpeg", ".png": "image/png", ".webp": "image/webp"}
)

// NewVideoFile names the copy of the video at sourceKey, such as "01-counter.mp4".
func NewVideoFile(clipIndex int, cameraLabel, sourceKey string) File {
	return newFile(buildBaseName(clipIndex, cameraLabel), sourceKey, videoContentTypes, ".mp4")
}

// NewThumbnailFile names the copy of the thumbnail at sourceKey, such as "01-counter.jpg".
func NewThumbnailFile(clipIndex int, cameraLabel, sourceKey string) File {
	return newFile(buildBaseName(clipIndex, cameraLabel), sourceKey, imageContentTypes, ".jpg")
}

func newFile(baseName, sourceKey string, contentTypes map[string]string, defaultExtension string) File {
	extension := strings.ToLower(path.Ext(sourceKey))
	if _, isKnown := contentTypes[extension]; !isKnown {
		extension = defaultExtension
	}
	return File{Name: baseName + extension, ContentType: contentTypes[extension]}
}

// buildBaseName returns a name in [a-z0-9_-], which needs no escaping in a URL, a ZIP or SHA256SUMS.
func buildBaseName(clipIndex int, cameraLabel string) string {
	label := slug.Make(cameraLabel)
	label = strings.TrimRight(label[:min(len(label), maxLabelLength)], "-")
	return fmt.Sprintf("%02d-%s", clipIndex+1, cmp.Or(label, "camera"))
}
