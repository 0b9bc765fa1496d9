import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { signUpAccount } from '@/src/modules/auth/auth-requests';
import type { AuthScreenProps } from '@/src/modules/auth/auth-routes';
import { AccountEmailField } from '@/src/modules/auth/components/AccountEmailField';
import { AuthNotice } from '@/src/modules/auth/components/AuthNotice';
import { useAccountActions } from '@/src/modules/auth/use-stored-account';
import { LICENCE_NO_MAX_LENGTH, PROFESSIONS } from '@/src/records/clinician';
import { BrandLayout } from '@/src/shared/branding/BrandLayout';
import { PrivacyPolicyLink } from '@/src/shared/branding/PrivacyPolicyLink';
import {
  buildChoiceSchema,
  buildEmailSchema,
  buildTextSchema,
} from '@/src/shared/format/field-schemas';
import { getTranslator } from '@/src/shared/i18n/i18n';
import { useServices } from '@/src/shared/services/services';
import { Button } from '@/src/shared/ui/Button';
import { FormSelectField } from '@/src/shared/ui/form/FormSelectField';
import { FormTextField } from '@/src/shared/ui/form/FormTextField';

const PASSWORD_MIN_LENGTH = 8;
const PASSWORD_MAX_LENGTH = 128;

const formSchema = z.object({
  email: buildEmailSchema(),
  password: z
    .string()
    .min(
      PASSWORD_MIN_LENGTH,
      getTranslator('auth')('passwordTooShort', { count: PASSWORD_MIN_LENGTH }),
    )
    .max(
      PASSWORD_MAX_LENGTH,
      getTranslator('auth')('passwordTooLong', { count: PASSWORD_MAX_LENGTH }),
    ),
  profession: buildChoiceSchema(PROFESSIONS, {
    requiredMessage: getTranslator('auth')('professionRequired'),
  }),
  licenceNo: buildTextSchema({
    maxLength: LICENCE_NO_MAX_LENGTH,
    requiredMessage: getTranslator('auth')('licenceNoRequired'),
  }),
});

export function SignUpScreen({ navigation }: AuthScreenProps<'SignUp'>): ReactElement {
  const { t } = useTranslation('auth');
  const { auth } = useServices().firebase;
  const { openAccount } = useAccountActions();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: '', password: '', profession: null, licenceNo: '' },
  });
  const signUp = useMutation({
    mutationFn: (values: z.output<typeof formSchema>) =>
      signUpAccount(auth, values).then(openAccount),
  });

  return (
    <BrandLayout
      title={t('signUp.title')}
      subtitle={t('signUp.subtitle')}
      footer={<Button label={t('backToSignIn')} variant="text" onPress={navigation.goBack} />}
    >
      <AccountEmailField control={control} name="email" />
      <FormSelectField
        control={control}
        name="profession"
        label={t('profession')}
        hint={t('professionHint')}
        options={PROFESSIONS.map((value) => ({ value, label: t(`professions.${value}`) }))}
      />
      <FormTextField
        control={control}
        name="licenceNo"
        label={t('licenceNo')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="password"
        label={t('password')}
        hint={t('passwordHint', { count: PASSWORD_MIN_LENGTH })}
        secureTextEntry
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="new-password"
      />

      <AuthNotice error={signUp.error} />
      <Button
        label={t('signUp.submit')}
        isBusy={signUp.isPending}
        onPress={handleSubmit((values) => signUp.mutate(values))}
      />
      <PrivacyPolicyLink />
    </BrandLayout>
  );
}
