import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';

export function ForgotPasswordLink(): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const handleClose = (): void => setIsOpen(false);

  return (
    <>
      <Button isCompact variant="link" label={t('signIn.forgotPassword')} onPress={() => setIsOpen(true)} />
      <Sheet
        isVisible={isOpen}
        title={t('signIn.forgotPasswordTitle')}
        onClose={handleClose}
        footer={<Button label={t('signIn.forgotPasswordDismiss')} onPress={handleClose} />}
      >
        <AppText color="textSecondary">{t('signIn.forgotPasswordHelp')}</AppText>
      </Sheet>
    </>
  );
}
