import type { ReactElement } from 'react';

import type { Clip } from '@/api/types';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { CLIP_STATUS_ICONS } from '@/constants/icons';
import { usePlayback } from '@/hooks/player/usePlayback';

export function CameraChips({ clips }: { clips: Clip[] }): ReactElement {
  const currentClipId = usePlayback((playback) => playback.clip?.id);
  const selectClip = usePlayback((playback) => playback.selectClip);
  return (
    <ChipRow>
      {clips.map((clip) => (
        <Chip
          key={clip.id}
          role="radio"
          label={clip.camera_label}
          icon={CLIP_STATUS_ICONS[clip.status]}
          isSelected={clip.id === currentClipId}
          selectedStyle="tinted"
          onPress={() => selectClip(clip.id)}
        />
      ))}
    </ChipRow>
  );
}
