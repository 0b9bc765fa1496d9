import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { signInWithEmailAndPassword, type Auth } from 'firebase/auth';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useMatch } from 'react-router';
import type { z } from 'zod';

import { AuthForm } from '@/panel/src/auth/AuthForm';
import { extendIdleDeadline, IDLE_TIMEOUT_MIN } from '@/panel/src/auth/idle-timeout';
import { ResetPasswordPage } from '@/panel/src/auth/ResetPasswordPage';
import { Banner } from '@/panel/src/ui/Banner';
import { TextField } from '@/panel/src/ui/TextField';
import { signInFormSchema } from '@/src/shared/forms/account-forms';

type SignInPageProps = { auth: Auth; hasTimedOut: boolean };

export function SignInPage({ auth, hasTimedOut }: SignInPageProps): ReactElement {
  const { t } = useTranslation(['auth', 'panel']);
  const isDeletionRoute = useMatch('/delete-account') !== null;
  const [isResetting, setIsResetting] = useState(false);
  const { register, handleSubmit, getValues, formState } = useForm({
    resolver: zodResolver(signInFormSchema),
    defaultValues: { email: '', password: '' },
  });
  const request = useMutation({
    mutationFn: ({ email, password }: z.output<typeof signInFormSchema>) => {
      extendIdleDeadline();
      return signInWithEmailAndPassword(auth, email, password);
    },
  });

  if (isResetting) {
    return (
      <ResetPasswordPage
        auth={auth}
        initialEmail={getValues('email')}
        onBack={() => setIsResetting(false)}
      />
    );
  }
  return (
    <AuthForm
      title={t('panel:signIn.title')}
      subtitle={t(isDeletionRoute ? 'panel:deleteAccount.signIn' : 'panel:signIn.subtitle')}
      submitLabel={t('signIn.submit')}
      request={request}
      link={{ label: t('signIn.forgotPassword'), onClick: () => setIsResetting(true) }}
      onSubmit={handleSubmit((credentials) => request.mutate(credentials))}
    >
      {hasTimedOut && (
        <Banner tone="info" text={t('panel:signIn.timedOut', { minutes: IDLE_TIMEOUT_MIN })} />
      )}
      <TextField
        label={t('email')}
        inputMode="email"
        autoComplete="username"
        autoFocus
        error={formState.errors.email?.message}
        {...register('email')}
      />
      <TextField
        label={t('password')}
        type="password"
        autoComplete="current-password"
        error={formState.errors.password?.message}
        {...register('password')}
      />
    </AuthForm>
  );
}
