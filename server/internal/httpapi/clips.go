package httpapi

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"tillsight/internal/openapi"
	"tillsight/internal/postgres"
)

func (s *server) GetClipPlayback(ctx context.Context, request openapi.GetClipPlaybackRequestObject) (openapi.GetClipPlaybackResponseObject, error) {
	clip, err := s.getReadyClip(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	signedURL, err := s.Storage.SignURL(ctx, *clip.VideoKey)
	return openapi.GetClipPlayback200JSONResponse(signedURL), err
}

func (s *server) GetClipThumbnail(ctx context.Context, request openapi.GetClipThumbnailRequestObject) (openapi.GetClipThumbnailResponseObject, error) {
	clip, err := s.getReadyClip(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	if clip.ThumbKey == nil {
		return nil, &apiError{Code: openapi.ErrorCodeClipNotReady, Message: "clip has no thumbnail", ClipID: &clip.ID}
	}
	signedURL, err := s.Storage.SignURL(ctx, *clip.ThumbKey)
	return openapi.GetClipThumbnail200JSONResponse(signedURL), err
}

func (s *server) getReadyClip(ctx context.Context, id uuid.UUID) (postgres.Clip, error) {
	clip, err := s.Database.GetClip(ctx, postgres.GetClipParams{ID: id, StoreIDs: getPrincipal(ctx).StoreIDs})
	if err != nil {
		return postgres.Clip{}, fmt.Errorf("load clip %s: %w", id, err)
	}
	if openapi.ClipStatus(clip.Status) != openapi.ClipStatusReady {
		return postgres.Clip{}, &apiError{Code: openapi.ErrorCodeClipNotReady, Message: "clip status is " + clip.Status, ClipID: &id}
	}
	return clip, nil
}

// signClipThumbnailURL returns nil unless the clip is ready, because the platform may write thumb_key before the upload.
func (s *server) signClipThumbnailURL(ctx context.Context, clipStatus, thumbKey *string) *string {
	if clipStatus == nil || openapi.ClipStatus(*clipStatus) != openapi.ClipStatusReady {
		return nil
	}
	return s.signThumbnailURL(ctx, thumbKey)
}

// signThumbnailURL logs a key that cannot be signed, which then costs one thumbnail instead of the whole response.
func (s *server) signThumbnailURL(ctx context.Context, thumbKey *string) *string {
	if thumbKey == nil {
		return nil
	}
	signedURL, err := s.Storage.SignURL(ctx, *thumbKey)
	if err != nil {
		getRequestRecord(ctx).err = err
		return nil
	}
	return &signedURL.URL
}

func (s *server) convertClips(ctx context.Context, clips []postgres.Clip, timezone string) []openapi.Clip {
	return convertAll(clips, func(clip postgres.Clip) openapi.Clip {
		return openapi.Clip{
			ID:           clip.ID,
			CameraLabel:  clip.CameraLabel,
			StartsAt:     clip.StartsAt,
			StartsAtZone: getZone(clip.StartsAt, timezone),
			DurationS:    clip.DurationS,
			Status:       openapi.ClipStatus(clip.Status),
			ThumbnailURL: s.signClipThumbnailURL(ctx, &clip.Status, clip.ThumbKey),
		}
	})
}
