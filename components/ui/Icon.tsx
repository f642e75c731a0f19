import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';
import { useTheme } from 'styled-components/native';

import type { ColorName } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { MAX_FONT_SCALE } from '@/constants/theme';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The enclosing control or text carries its meaning for screen readers. */
export function Icon({ name, size = 18, color = 'textPrimary' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Feather
      name={name}
      size={size}
      color={colors[color]}
      allowFontScaling
      maxFontSizeMultiplier={MAX_FONT_SCALE.chrome}
      aria-hidden
    />
  );
}
