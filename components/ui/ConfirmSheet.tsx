import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/constants/icons';

import { AppText } from './AppText';
import { Button } from './Button';
import { WrappingRow } from './Layout';
import { Notice } from './Notice';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  confirmIcon: IconName;
  onConfirm: () => void;
  onClose: () => void;
  isBusy?: boolean;
  error?: string;
}

/** Asks before an action that can't be undone. */
export function ConfirmSheet({
  message,
  confirmLabel,
  confirmIcon,
  onConfirm,
  isBusy,
  error,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheetProps}
      footer={
        <WrappingRow $gap={8}>
          <Button grows variant="secondary" label={t('common.cancel')} onPress={sheetProps.onClose} />
          <Button
            grows
            variant="destructive"
            icon={confirmIcon}
            label={confirmLabel}
            isBusy={isBusy}
            onPress={onConfirm}
          />
        </WrappingRow>
      }
    >
      <AppText color="textSecondary">{message}</AppText>
      {error !== undefined && <Notice tone="error" message={error} />}
    </Sheet>
  );
}
