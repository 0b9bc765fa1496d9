import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openSession } from '@/src/modules/sessions/open-session';
import type { Session } from '@/src/records/session';
import { formatQuantity } from '@/src/shared/format/units';
import type { RootNavigation } from '@/src/shared/navigation/routes';
import { useUnits } from '@/src/shared/store/use-units';
import { DividedCard } from '@/src/shared/ui/DividedCard';
import { GradeBadge } from '@/src/shared/ui/GradeBadge';
import { ListRow } from '@/src/shared/ui/ListRow';

/** One row for each session of a bronchodilator test, which opens its full result. */
export function SessionLinks({ sessions }: { sessions: Session[] }): ReactElement {
  const { t } = useTranslation('bronchodilator');
  const navigation = useNavigation<RootNavigation>();
  const units = useUnits();

  return (
    <DividedCard>
      {sessions.map((session) => (
        <ListRow
          key={session.id}
          title={t(session.type === 'bd_pre' ? 'link.pre' : 'link.post')}
          subtitle={t('link.values', {
            fev1: formatQuantity(session.summary.fev1L, units.volume),
            fvc: formatQuantity(session.summary.fvcL, units.volume),
          })}
          leading={session.grade && <GradeBadge grade={session.grade} />}
          hasChevron
          onPress={() => openSession(navigation, session)}
        />
      ))}
    </DividedCard>
  );
}
