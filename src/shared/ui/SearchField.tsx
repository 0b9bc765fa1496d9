import type { ReactElement } from 'react';

import { getTranslator } from '@/src/shared/i18n/i18n';
import { FramedInput } from '@/src/shared/ui/FramedInput';
import { Icon } from '@/src/shared/ui/Icon';
import { IconButton } from '@/src/shared/ui/IconButton';

const t = getTranslator('ui');

type SearchFieldProps = {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
};

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactElement {
  return (
    <FramedInput
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search" color="textSecondary" />}
      trailing={
        value !== '' && (
          <IconButton icon="close" label={t('clearSearch')} onPress={() => onChangeText('')} />
        )
      }
    />
  );
}
