import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { EmailAuthProvider, reauthenticateWithCredential, signOut } from 'firebase/auth';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Account } from '@/panel/src/data/account';
import { useAccount } from '@/panel/src/data/account-context';
import { Page } from '@/panel/src/layout/Page';
import { Banner } from '@/panel/src/ui/Banner';
import { TextField } from '@/panel/src/ui/TextField';
import { getAuthFailure } from '@/src/lib/firebase/auth-failure';
import { writeDeletionRequest } from '@/src/lib/firebase/write-deletion-request';
import { signInFormSchema } from '@/src/shared/forms/account-forms';

const CONSEQUENCES = ['server', 'phones', 'elsewhere'] as const;

/** The password is checked again, because the computer may be shared. */
async function requestDeletion({ auth, firestore }: Account, password: string): Promise<void> {
  const user = auth.currentUser;
  if (!user?.email) throw new Error('auth.currentUser must have an email');
  await reauthenticateWithCredential(user, EmailAuthProvider.credential(user.email, password));
  await writeDeletionRequest(firestore, user.uid, new Date().toISOString());
  await signOut(auth);
  // A page load also clears Firestore's memory cache.
  window.location.replace('/delete-account/requested');
}

export function DeleteAccountPage(): ReactElement {
  const { t } = useTranslation(['panel', 'auth']);
  const account = useAccount();
  const { register, handleSubmit, formState } = useForm({
    resolver: zodResolver(signInFormSchema.pick({ password: true })),
    defaultValues: { password: '' },
  });
  const request = useMutation({
    mutationFn: (password: string) => requestDeletion(account, password),
  });

  return (
    <Page title={t('deleteAccount.title')} subtitle={account.auth.currentUser?.email}>
      <form
        noValidate
        className="card leading stack narrow"
        onSubmit={handleSubmit(({ password }) => request.mutate(password))}
      >
        <Banner tone="warning" text={t('deleteAccount.warning')} />
        {CONSEQUENCES.map((scope) => (
          <p key={scope}>{t(`deleteAccount.${scope}`)}</p>
        ))}
        <TextField
          label={t('auth:password')}
          type="password"
          autoComplete="current-password"
          error={formState.errors.password?.message}
          {...register('password')}
        />
        {request.error && (
          <Banner tone="danger" text={t(`auth:failure.${getAuthFailure(request.error)}`)} />
        )}
        <button className="button danger" disabled={request.isPending}>
          {t('deleteAccount.submit')}
        </button>
      </form>
    </Page>
  );
}
