import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { malformedPathsPreference } from '@/src/modules/sync/problems-repository';
import type { RootNavigation } from '@/src/shared/navigation/routes';
import { useLocalWrite } from '@/src/shared/store/use-local-write';
import { Banner } from '@/src/shared/ui/Banner';
import { Button } from '@/src/shared/ui/Button';
import { Card } from '@/src/shared/ui/Card';
import { Section } from '@/src/shared/ui/Section';
import { Typography } from '@/src/shared/ui/Typography';

export function MalformedRecordList({ paths }: { paths: string[] }): ReactElement {
  const { t } = useTranslation('sync');
  const navigation = useNavigation<RootNavigation>();
  const { commitWrite, writeError } = useLocalWrite();

  function clearPaths(): void {
    commitWrite((writer) => writer.savePreference(malformedPathsPreference, []));
  }

  return (
    <Section title={t('problems.malformedTitle')} description={t('problems.malformedDescription')}>
      <Card>
        <Typography variant="caption" selectable>
          {paths.join('\n')}
        </Typography>
        {writeError ? <Banner tone="danger" message={writeError} /> : null}
        <Button
          label={t('problems.contactSupport')}
          variant="secondary"
          onPress={() => navigation.navigate('Support')}
        />
        <Button label={t('problems.dismiss')} variant="text" onPress={clearPaths} />
      </Card>
    </Section>
  );
}
