import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HistoryEntry } from '@/src/modules/patient-overview/history-repository';
import { openSession } from '@/src/modules/sessions/open-session';
import { SyncStateIcon } from '@/src/modules/sync/components/SyncStateIcon';
import { useSyncState } from '@/src/modules/sync/use-sync-state';
import type { SessionType } from '@/src/records/session';
import type { Units } from '@/src/shared/format/units';
import type { RootNavigation } from '@/src/shared/navigation/routes';
import { buildBdTestListEntry, buildSessionListEntry } from '@/src/shared/presentation/list-entry';
import { GradeBadge } from '@/src/shared/ui/GradeBadge';
import type { IconName } from '@/src/shared/ui/Icon';
import { IconSquare } from '@/src/shared/ui/IconSquare';
import { ListCard } from '@/src/shared/ui/ListCard';
import { Typography } from '@/src/shared/ui/Typography';

const TYPE_ICONS: Record<SessionType, IconName> = {
  forced: 'air',
  bd_pre: 'compare-arrows',
  bd_post: 'compare-arrows',
  slow: 'waves',
  peak: 'speed',
  oximetry: 'monitor-heart',
};

type SessionCardProps = { entry: HistoryEntry; units: Units };

export function SessionCard({
  entry: { session, bdTest, post },
  units,
}: SessionCardProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const { title, subtitle, grade, values } = bdTest
    ? buildBdTestListEntry(bdTest, session, post, new Date())
    : buildSessionListEntry(session, units, new Date());
  // A pair shows as synced only when both of its sessions are.
  const isSynced = useSyncState('session', session.id) === 'synced';
  const syncSessionId = post && isSynced ? post.id : session.id;

  function openEntry(): void {
    if (bdTest === null) openSession(navigation, session);
    else if (bdTest.closedAt === null)
      navigation.navigate('BronchodilatorTest', { bdTestId: bdTest.id });
    else navigation.navigate('Comparison', { bdTestId: bdTest.id });
  }

  return (
    <ListCard
      title={title}
      subtitle={subtitle}
      onPress={openEntry}
      leading={
        <View style={styles.leading}>
          {grade ? <GradeBadge grade={grade} /> : <IconSquare icon={TYPE_ICONS[session.type]} />}
        </View>
      }
      trailing={
        <>
          {values.map(({ label, value }) => (
            <Typography key={label} variant="caption" align="right">
              {label} <Typography variant="cellStrong">{value}</Typography>
            </Typography>
          ))}
          <SyncStateIcon sessionId={syncSessionId} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ leading: { minWidth: 40, alignItems: 'center' } });
