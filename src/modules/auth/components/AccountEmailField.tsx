import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { FormControlProps } from '@/src/shared/ui/form/form-control-props';
import { FormTextField } from '@/src/shared/ui/form/FormTextField';
import { EMAIL_KEYBOARD_PROPS } from '@/src/shared/ui/keyboard-props';

export function AccountEmailField<Input extends FieldValues, Output>(
  controlProps: FormControlProps<Input, Output>,
): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      {...controlProps}
      {...EMAIL_KEYBOARD_PROPS}
      label={t('email')}
      autoComplete="email"
    />
  );
}
