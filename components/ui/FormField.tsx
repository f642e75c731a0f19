import type { PropsWithChildren, ReactElement } from 'react';

import { AppText } from './AppText';
import { Column, Fill, Row } from './Layout';

interface FormFieldProps extends PropsWithChildren {
  label: string;
  /** Shown at the end of the label's line, such as a character count. */
  hint?: string;
  error?: string;
}

export function FormField({ label, hint, error, children }: FormFieldProps): ReactElement {
  return (
    <Column $gap={8}>
      <Row $gap={8}>
        <Fill>
          <AppText variant="label">{label}</AppText>
        </Fill>
        {hint !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {hint}
          </AppText>
        )}
      </Row>
      {children}
      {error !== undefined && (
        <AppText role="alert" aria-live="polite" variant="control" color="errorText">
          {error}
        </AppText>
      )}
    </Column>
  );
}
