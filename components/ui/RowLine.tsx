import type { PropsWithChildren, ReactElement } from 'react';

import type { ColorName } from '@/constants/colors';
import type { TextVariant } from '@/constants/theme';

import { AppText } from './AppText';
import { Column, Fill, Row } from './Layout';

interface RowLineProps extends PropsWithChildren {
  text: string;
  variant: TextVariant;
  color?: ColorName;
  /** Wraps `text` and puts the children below it, for large text sizes. */
  isStacked: boolean;
}

/** One line of a list row: `text`, truncated to make room for the children at its end. */
export function RowLine({ text, isStacked, children, ...textProps }: RowLineProps): ReactElement {
  if (isStacked) {
    return (
      <Column $gap={3}>
        <AppText {...textProps}>{text}</AppText>
        <Row>{children}</Row>
      </Column>
    );
  }
  return (
    <Row $gap={6}>
      <Fill>
        <AppText numberOfLines={1} {...textProps}>
          {text}
        </AppText>
      </Fill>
      {children}
    </Row>
  );
}
