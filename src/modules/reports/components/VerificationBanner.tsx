import { useMutation } from '@tanstack/react-query';
import { sendEmailVerification, type User } from 'firebase/auth';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/src/modules/auth/account-context';
import { AuthNotice } from '@/src/modules/auth/components/AuthNotice';
import { useIsSenderUnverified } from '@/src/modules/reports/use-is-sender-unverified';
import { useServices } from '@/src/shared/services/services';
import { Banner } from '@/src/shared/ui/Banner';

/** Renders nothing once the clinician's own address is verified. */
export function VerificationBanner(): ReactElement | null {
  const { t } = useTranslation('reports');
  const { email } = useAccount();
  const { currentUser } = useServices().firebase.auth;
  const isUnverified = useIsSenderUnverified();
  const resend = useMutation({ mutationFn: (user: User) => sendEmailVerification(user) });

  if (!isUnverified || !currentUser) return null;
  return (
    <>
      <Banner
        tone="warning"
        icon="mark-email-unread"
        title={t('verification.title')}
        message={t(resend.isSuccess ? 'verification.resent' : 'verification.message', { email })}
        action={{
          label: t('verification.resend'),
          isBusy: resend.isPending,
          onPress: () => resend.mutate(currentUser),
        }}
      />
      <AuthNotice error={resend.error} />
    </>
  );
}
