package evidence

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"io"
	"slices"
	"time"

	"github.com/google/uuid"

	"tillsight/internal/evidence/manifest"
	"tillsight/internal/media"
	"tillsight/internal/postgres"
)

const (
	cleanupTimeout = 10 * time.Second
	// maxThumbnailBytes bounds memory use, because the report embeds each thumbnail.
	maxThumbnailBytes = 2_000_000
)

// The causes of a ClipError that the request itself is responsible for.
var (
	ErrClipNotInTransaction = errors.New("clip does not belong to transaction_id")
	ErrClipNotReady         = errors.New("clip status is not ready")
)

// ClipError names the clip that prevented archiving.
type ClipError struct {
	ClipID uuid.UUID
	// CameraLabel is empty for ErrClipNotInTransaction.
	CameraLabel string
	Cause       error
}

func (e *ClipError) Error() string {
	return fmt.Sprintf("archive clip %s (camera %q): %v", e.ClipID, e.CameraLabel, e.Cause)
}

func (e *ClipError) Unwrap() error { return e.Cause }

func selectClips(record *postgres.TransactionRecord, clipIDs []uuid.UUID) ([]postgres.Clip, error) {
	var clips []postgres.Clip
	for _, clipID := range clipIDs {
		index := slices.IndexFunc(record.Clips, func(clip postgres.Clip) bool { return clip.ID == clipID })
		if index < 0 {
			return nil, &ClipError{ClipID: clipID, Cause: ErrClipNotInTransaction}
		}
		clip := record.Clips[index]
		if clip.Status != "ready" {
			return nil, &ClipError{ClipID: clipID, CameraLabel: clip.CameraLabel, Cause: ErrClipNotReady}
		}
		clips = append(clips, clip)
	}
	return clips, nil
}

func (s *Service) copyClips(ctx context.Context, clips []postgres.Clip, storagePrefix string) ([]manifest.Clip, error) {
	copies := make([]manifest.Clip, len(clips))
	for index, clip := range clips {
		var err error
		if copies[index], err = s.copyClip(ctx, clip, index, storagePrefix); err != nil {
			return nil, &ClipError{ClipID: clip.ID, CameraLabel: clip.CameraLabel, Cause: err}
		}
	}
	return copies, nil
}

func (s *Service) copyClip(ctx context.Context, clip postgres.Clip, index int, storagePrefix string) (manifest.Clip, error) {
	video, err := s.copyVideo(ctx, clip, index, storagePrefix)
	if err != nil {
		return manifest.Clip{}, err
	}
	thumbnail, err := s.copyThumbnail(ctx, clip, index, storagePrefix)
	if err != nil {
		return manifest.Clip{}, err
	}
	return manifest.Clip{
		ID:              clip.ID,
		CameraLabel:     clip.CameraLabel,
		StartsAt:        clip.StartsAt,
		DurationSeconds: int(clip.DurationS),
		Video:           *video,
		Thumbnail:       thumbnail,
	}, nil
}

func (s *Service) copyVideo(ctx context.Context, clip postgres.Clip, index int, storagePrefix string) (*manifest.File, error) {
	sizeBytes, err := s.Storage.GetObjectSize(ctx, *clip.VideoKey)
	if err != nil {
		return nil, err
	}
	if sizeBytes == 0 {
		return nil, fmt.Errorf("key %q has no content", *clip.VideoKey)
	}
	return s.copyFile(ctx, *clip.VideoKey, storagePrefix, manifest.NewVideoFile(index, clip.CameraLabel, *clip.VideoKey))
}

// copyThumbnail returns nil for a thumbnail that is missing, empty or too large: the footage is complete without it.
func (s *Service) copyThumbnail(ctx context.Context, clip postgres.Clip, index int, storagePrefix string) (*manifest.File, error) {
	if clip.ThumbKey == nil {
		return nil, nil
	}
	sizeBytes, err := s.Storage.GetObjectSize(ctx, *clip.ThumbKey)
	if err != nil && !errors.Is(err, media.ErrObjectNotFound) {
		return nil, err
	}
	if sizeBytes == 0 || sizeBytes > maxThumbnailBytes {
		return nil, nil
	}
	return s.copyFile(ctx, *clip.ThumbKey, storagePrefix, manifest.NewThumbnailFile(index, clip.CameraLabel, *clip.ThumbKey))
}

// copyFile copies sourceKey within the bucket, then reads the copy as a stream, and returns file with its size and hash.
func (s *Service) copyFile(ctx context.Context, sourceKey, storagePrefix string, file manifest.File) (*manifest.File, error) {
	archiveKey := storagePrefix + file.Name
	if err := s.Storage.CopyObject(ctx, sourceKey, archiveKey); err != nil {
		return nil, err
	}
	body, err := s.Storage.OpenObject(ctx, archiveKey, 0)
	if err != nil {
		return nil, err
	}
	defer body.Close()
	hash := sha256.New()
	if file.SizeBytes, err = io.Copy(hash, body); err != nil {
		return nil, fmt.Errorf("hash key %q: %w", archiveKey, err)
	}
	file.SHA256 = hex.EncodeToString(hash.Sum(nil))
	return &file, nil
}

// deleteCopies removes the objects of an attempt that produced no package. A failure only leaves unused objects.
func (s *Service) deleteCopies(ctx context.Context, storagePrefix string) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), cleanupTimeout)
	defer cancel()
	if err := s.Storage.DeletePrefix(ctx, storagePrefix); err != nil {
		s.Logger.WarnContext(ctx, "unused evidence objects were not deleted", "prefix", storagePrefix, "error", err)
	}
}
