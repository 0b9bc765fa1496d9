import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { signInAccount } from '@/src/modules/auth/auth-requests';
import type { AuthScreenProps } from '@/src/modules/auth/auth-routes';
import { AccountEmailField } from '@/src/modules/auth/components/AccountEmailField';
import { AuthNotice } from '@/src/modules/auth/components/AuthNotice';
import { useAccountActions } from '@/src/modules/auth/use-stored-account';
import { BrandLayout } from '@/src/shared/branding/BrandLayout';
import { signInFormSchema } from '@/src/shared/forms/account-forms';
import { useServices } from '@/src/shared/services/services';
import { Button } from '@/src/shared/ui/Button';
import { FormTextField } from '@/src/shared/ui/form/FormTextField';

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation('auth');
  const { auth } = useServices().firebase;
  const { openAccount } = useAccountActions();
  const { control, handleSubmit, getValues } = useForm({
    resolver: zodResolver(signInFormSchema),
    defaultValues: { email: '', password: '' },
  });
  const signIn = useMutation({
    mutationFn: (values: z.output<typeof signInFormSchema>) =>
      signInAccount(auth, values).then(openAccount),
  });
  const submitForm = handleSubmit((values) => signIn.mutate(values));

  return (
    <BrandLayout
      title={t('signIn.title')}
      subtitle={t('signIn.subtitle')}
      footer={
        <Button
          label={t('signIn.createAccount')}
          variant="text"
          onPress={() => navigation.navigate('SignUp')}
        />
      }
    >
      <AccountEmailField control={control} name="email" />
      <FormTextField
        control={control}
        name="password"
        label={t('password')}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      <AuthNotice error={signIn.error} />
      <Button label={t('signIn.submit')} isBusy={signIn.isPending} onPress={submitForm} />
      <Button
        label={t('signIn.forgotPassword')}
        variant="link"
        onPress={() => navigation.navigate('ResetPassword', { email: getValues('email') })}
      />
    </BrandLayout>
  );
}
