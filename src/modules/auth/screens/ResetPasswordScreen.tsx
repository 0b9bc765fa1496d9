import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { requestPasswordReset } from '@/src/lib/firebase/request-password-reset';
import type { AuthScreenProps } from '@/src/modules/auth/auth-routes';
import { AccountEmailField } from '@/src/modules/auth/components/AccountEmailField';
import { AuthNotice } from '@/src/modules/auth/components/AuthNotice';
import { BrandLayout } from '@/src/shared/branding/BrandLayout';
import { resetPasswordFormSchema } from '@/src/shared/forms/account-forms';
import { useServices } from '@/src/shared/services/services';
import { Banner } from '@/src/shared/ui/Banner';
import { Button } from '@/src/shared/ui/Button';

export function ResetPasswordScreen({
  navigation,
  route,
}: AuthScreenProps<'ResetPassword'>): ReactElement {
  const { t } = useTranslation('auth');
  const { auth } = useServices().firebase;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(resetPasswordFormSchema),
    defaultValues: { email: route.params.email },
  });
  const request = useMutation({
    mutationFn: (email: string) => requestPasswordReset(auth, email),
  });

  return (
    <BrandLayout
      title={t('resetPassword.title')}
      subtitle={t('resetPassword.subtitle')}
      footer={<Button label={t('backToSignIn')} variant="text" onPress={navigation.goBack} />}
    >
      <AccountEmailField control={control} name="email" />
      <AuthNotice error={request.error} />
      {request.isSuccess && (
        <Banner tone="success" message={t('resetPassword.sent', { email: request.variables })} />
      )}
      <Button
        label={t('resetPassword.submit')}
        isBusy={request.isPending}
        onPress={handleSubmit(({ email }) => request.mutate(email))}
      />
    </BrandLayout>
  );
}
