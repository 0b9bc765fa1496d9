import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HistoryEntry } from '@/src/modules/patient-overview/history-repository';
import { FailedEmailBadge } from '@/src/modules/reports/components/FailedEmailBadge';
import { openSession } from '@/src/modules/sessions/open-session';
import { SyncStateIcon } from '@/src/modules/sync/components/SyncStateIcon';
import type { SessionType } from '@/src/records/session';
import type { Units } from '@/src/shared/format/units';
import type { RootNavigation } from '@/src/shared/navigation/routes';
import type { ListEntryModel } from '@/src/shared/presentation/display-models';
import { SEPARATOR } from '@/src/shared/presentation/labels';
import { getOximetryTone } from '@/src/shared/presentation/oximetry/oximetry-conclusion';
import {
  buildBdTestListEntry,
  buildSessionListEntry,
} from '@/src/shared/presentation/session/list-entry';
import { spacing } from '@/src/shared/theme/tokens';
import { Card } from '@/src/shared/ui/Card';
import { GradeBadge } from '@/src/shared/ui/GradeBadge';
import type { IconName } from '@/src/shared/ui/Icon';
import { IconSquare } from '@/src/shared/ui/IconSquare';
import { Row } from '@/src/shared/ui/Row';
import { Stack } from '@/src/shared/ui/Stack';
import { Typography } from '@/src/shared/ui/Typography';

const TYPE_ICONS: Record<SessionType, IconName> = {
  forced: 'air',
  bd_pre: 'compare-arrows',
  bd_post: 'compare-arrows',
  slow: 'waves',
  peak: 'speed',
  oximetry: 'monitor-heart',
};

type SessionCardProps = { entry: HistoryEntry; units: Units; now: Date };

/** Values that do not fit beside the title move below it. */
function EntryHeadline({ title, values }: Pick<ListEntryModel, 'title' | 'values'>): ReactElement {
  return (
    <Row isWrapping gap="none" justify="space-between" style={styles.wrappingRow}>
      <Typography variant="bodyStrong">{title}</Typography>
      <Typography variant="caption">
        {values.map(({ label, value }, index) => (
          <Fragment key={label}>
            {index > 0 && SEPARATOR}
            {label} <Typography variant="cellStrong">{value}</Typography>
          </Fragment>
        ))}
      </Typography>
    </Row>
  );
}

export function SessionCard({
  entry: { session, bdTest, post },
  units,
  now,
}: SessionCardProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const { title, subtitle, grade, values } = bdTest
    ? buildBdTestListEntry(bdTest, session, post, now)
    : buildSessionListEntry(session, units, now);

  function openEntry(): void {
    if (bdTest === null) openSession(navigation, session);
    else navigation.navigate('BronchodilatorTest', { bdTestId: bdTest.id });
  }

  return (
    <Card onPress={openEntry} style={styles.card}>
      <Row gap="compact">
        <View style={styles.leading}>
          {grade ? (
            <GradeBadge grade={grade} />
          ) : (
            <IconSquare
              icon={TYPE_ICONS[session.type]}
              tone={session.oximetryContext ? getOximetryTone(session) : undefined}
            />
          )}
        </View>
        <Stack flex={1} gap="none">
          <EntryHeadline title={title} values={values} />
          <Row justify="space-between">
            <Typography variant="secondary">{subtitle}</Typography>
            <SyncStateIcon sessionId={session.id} />
          </Row>
          <FailedEmailBadge sessionId={session.id} />
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.compact },
  leading: { minWidth: 40, alignItems: 'center' },
  wrappingRow: { columnGap: spacing.small },
});
