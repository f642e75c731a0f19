import type { ReactElement } from 'react';

import type { ColorName } from '@/constants/colors';
import type { TextVariant } from '@/constants/theme';

import { AppText } from './AppText';
import { Caption } from './Caption';
import { Fill } from './Layout';

interface RowTextProps {
  title: string;
  caption?: string;
  variant?: TextVariant;
  color?: ColorName;
}

/** A row's title over its optional caption. It takes the width that its siblings leave. */
export function RowText({ title, caption, variant = 'label', color }: RowTextProps): ReactElement {
  return (
    <Fill $gap={2}>
      <AppText variant={variant} color={color}>
        {title}
      </AppText>
      {caption !== undefined && <Caption>{caption}</Caption>}
    </Fill>
  );
}
