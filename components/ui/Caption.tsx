import type { ComponentProps, ReactElement } from 'react';

import { AppText } from './AppText';

export function Caption(props: ComponentProps<typeof AppText>): ReactElement {
  return <AppText variant="caption" color="textSecondary" {...props} />;
}
