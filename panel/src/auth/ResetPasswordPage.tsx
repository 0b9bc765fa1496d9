import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { Auth } from 'firebase/auth';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AuthForm } from '@/panel/src/auth/AuthForm';
import { Banner } from '@/panel/src/ui/Banner';
import { TextField } from '@/panel/src/ui/TextField';
import { requestPasswordReset } from '@/src/lib/firebase/request-password-reset';
import { resetPasswordFormSchema } from '@/src/shared/forms/account-forms';

type ResetPasswordPageProps = { auth: Auth; initialEmail: string; onBack: () => void };

export function ResetPasswordPage({
  auth,
  initialEmail,
  onBack,
}: ResetPasswordPageProps): ReactElement {
  const { t } = useTranslation('auth');
  const { register, handleSubmit, formState } = useForm({
    resolver: zodResolver(resetPasswordFormSchema),
    defaultValues: { email: initialEmail },
  });
  const request = useMutation({
    mutationFn: (email: string) => requestPasswordReset(auth, email),
  });

  return (
    <AuthForm
      title={t('resetPassword.title')}
      subtitle={t('resetPassword.subtitle')}
      submitLabel={t('resetPassword.submit')}
      request={request}
      link={{ label: t('backToSignIn'), onClick: onBack }}
      onSubmit={handleSubmit(({ email }) => request.mutate(email))}
    >
      <TextField
        label={t('email')}
        inputMode="email"
        autoComplete="username"
        autoFocus
        error={formState.errors.email?.message}
        {...register('email')}
      />
      {request.isSuccess && (
        <Banner tone="success" text={t('resetPassword.sent', { email: request.variables })} />
      )}
    </AuthForm>
  );
}
