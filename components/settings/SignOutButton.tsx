import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useServices } from '@/hooks/useServices';
import { usePendingReviewsStore } from '@/store/pendingReviewsStore';
import { signOut } from '@/store/session/lifecycle';
import { useSessionStore } from '@/store/sessionStore';

/** Asks before signing out, with a warning if that would discard unsent reviews. */
export function SignOutButton({ variant }: { variant: 'destructive' | 'link' }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const userId = useSessionStore((state) => state.session?.userId);
  const reviewCount = usePendingReviewsStore(
    (state) => state.reviews.filter((review) => review.userId === userId).length,
  );
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant={variant}
        icon="log-out"
        label={t('settings.signOut.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('settings.signOut.title')}
        message={t('settings.signOut.message')}
        error={reviewCount > 0 ? t('settings.signOut.pendingReviews', { count: reviewCount }) : undefined}
        confirmLabel={t('settings.signOut.action')}
        confirmIcon="log-out"
        onConfirm={() => signOut(services)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
