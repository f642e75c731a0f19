package demo

import (
	"bytes"
	"context"
	"embed"
	"encoding/json"
	"fmt"
	"net/http"

	"github.com/aws/aws-sdk-go-v2/service/s3"
)

// historyKeyPrefix holds one copy of each footage file, which all seeded clips share.
const historyKeyPrefix = "clips/history/"

// footageFiles is the output of `npm run render:footage`.
//
//go:embed footage
var footageFiles embed.FS

// scene is the journal of the action that its clips show.
type scene struct {
	StoreCode       string       `json:"storeCode"`
	AlertType       string       `json:"alertType"`
	RegisterIndex   int          `json:"registerIndex"`
	DurationSeconds int          `json:"durationSeconds"`
	Lines           []string     `json:"lines"` // "fuel", or a key of productsByShape.
	Events          []sceneEvent `json:"events"`
	Tender          string       `json:"tender"`
	Clips           []sceneClip  `json:"clips"`
}

type sceneEvent struct {
	Kind          string  `json:"kind"`
	OffsetSeconds float64 `json:"offsetSeconds"`
	LineIndex     *int    `json:"lineIndex"`
}

type sceneClip struct {
	CameraLabel   string `json:"cameraLabel"`
	VideoFile     string `json:"videoFile"`
	ThumbnailFile string `json:"thumbnailFile"`
}

type sceneKey struct{ storeCode, alertType string }

func loadScenes() (map[sceneKey]*scene, error) {
	content, err := footageFiles.ReadFile("footage/scenes.json")
	if err != nil {
		return nil, err
	}
	var scenes []*scene
	if err := json.Unmarshal(content, &scenes); err != nil {
		return nil, fmt.Errorf("parse scenes.json: %w", err)
	}
	scenesByKey := map[sceneKey]*scene{}
	for _, scene := range scenes {
		scenesByKey[sceneKey{scene.StoreCode, scene.AlertType}] = scene
	}
	return scenesByKey, nil
}

func (p *Platform) uploadScene(ctx context.Context, scene *scene, keyPrefix string) error {
	for _, clip := range scene.Clips {
		for _, fileName := range []string{clip.VideoFile, clip.ThumbnailFile} {
			content, err := footageFiles.ReadFile("footage/" + fileName)
			if err != nil {
				return err
			}
			_, err = p.s3Client.PutObject(ctx, &s3.PutObjectInput{
				Bucket:      &p.s3Config.Bucket,
				Key:         new(keyPrefix + fileName),
				Body:        bytes.NewReader(content),
				ContentType: new(http.DetectContentType(content)),
			})
			if err != nil {
				return fmt.Errorf("upload key %q: %w", keyPrefix+fileName, err)
			}
		}
	}
	return nil
}
