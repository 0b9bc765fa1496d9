import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteSyncNotice, type SyncNotice } from '@/src/lib/database/sync-notices';
import { presentNotice } from '@/src/modules/sync-problems/present-notice';
import { useLocalQuery } from '@/src/shared/store/use-local-query';
import { useLocalWrite } from '@/src/shared/store/use-local-write';
import { Banner } from '@/src/shared/ui/Banner';
import { Button } from '@/src/shared/ui/Button';
import { Card } from '@/src/shared/ui/Card';
import { Stack } from '@/src/shared/ui/Stack';
import { Typography } from '@/src/shared/ui/Typography';

export function SyncNoticeCard({ notice }: { notice: SyncNotice }): ReactElement | null {
  const { t } = useTranslation('sync');
  const text = useLocalQuery(presentNotice, notice);
  const { commitWrite, writeError } = useLocalWrite();
  if (text === null) return null;
  const { title, subtitle, lines } = text;

  return (
    <Card>
      <Stack gap="tiny">
        <Typography variant="bodyStrong">{title}</Typography>
        {subtitle !== '' && <Typography variant="secondary">{subtitle}</Typography>}
        {lines.map((line) => (
          <Typography key={line} selectable>
            {line}
          </Typography>
        ))}
      </Stack>
      {writeError && <Banner tone="danger" message={writeError} />}
      <Button
        label={t('problems.dismiss')}
        variant="text"
        onPress={() => commitWrite((writer) => deleteSyncNotice(writer.database, notice.id))}
      />
    </Card>
  );
}
