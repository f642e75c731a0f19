import type { PropsWithChildren, ReactElement } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';
import { Caption } from './Caption';
import { Column, Fill, Row } from './Layout';

interface FormFieldProps extends PropsWithChildren {
  label: string;
  /** Shown at the end of the label's line, such as a character count. */
  hint?: string;
  error?: string;
}

export function FormField({ label, hint, error, children }: FormFieldProps): ReactElement {
  useAnnouncement(error);
  return (
    <Column $gap={8}>
      <Row $gap={8}>
        <Fill>
          <AppText variant="label">{label}</AppText>
        </Fill>
        {hint !== undefined && <Caption>{hint}</Caption>}
      </Row>
      {children}
      {error !== undefined && (
        <AppText role="alert" variant="control" color="errorText">
          {error}
        </AppText>
      )}
    </Column>
  );
}
