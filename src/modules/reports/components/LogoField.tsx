import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import { useServices } from '@/src/shared/services/services';
import { spacing } from '@/src/shared/theme/tokens';
import { Button } from '@/src/shared/ui/Button';
import { Field } from '@/src/shared/ui/Field';
import { Stack } from '@/src/shared/ui/Stack';
import { Typography } from '@/src/shared/ui/Typography';

const PREVIEW_HEIGHT = 72;

type LogoFieldProps = { logoUri: string | null; onChange: (logoUri: string | null) => void };

export function LogoField({ logoUri, onChange }: LogoFieldProps): ReactElement {
  const { t } = useTranslation('reports');
  const { reportFiles } = useServices();
  const picker = useMutation({
    mutationFn: reportFiles.pickLogo,
    onSuccess(pickedUri) {
      if (pickedUri !== null) onChange(pickedUri);
    },
  });

  return (
    <Field label={t('header.logo')} error={picker.isError ? t('header.logoFailed') : undefined}>
      <Stack gap="small">
        {logoUri === null ? (
          <Typography variant="secondary">{t('header.noLogo')}</Typography>
        ) : (
          <Image
            source={{ uri: logoUri }}
            accessible
            aria-label={t('header.logo')}
            resizeMode="contain"
            style={styles.preview}
          />
        )}
        <Button
          label={t(logoUri === null ? 'header.chooseLogo' : 'header.changeLogo')}
          variant="secondary"
          icon="image"
          isBusy={picker.isPending}
          onPress={() => picker.mutate()}
        />
        {logoUri !== null && (
          <Button
            label={t('header.removeLogo')}
            variant="dangerText"
            onPress={() => onChange(null)}
          />
        )}
      </Stack>
    </Field>
  );
}

const styles = StyleSheet.create({
  preview: { height: PREVIEW_HEIGHT, width: '100%', marginVertical: spacing.small },
});
