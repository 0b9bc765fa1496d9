import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Session } from '@/src/records/session';
import { formatCalendarDate, formatDateTime } from '@/src/shared/format/dates';
import { getTestTitle, SEPARATOR } from '@/src/shared/presentation/labels';
import { Card } from '@/src/shared/ui/Card';
import { Checkbox, type CheckboxProps } from '@/src/shared/ui/Checkbox';
import { ListCard } from '@/src/shared/ui/ListCard';

type OutdatedSessionCardProps = Pick<CheckboxProps, 'isChecked' | 'onChange'> & {
  session: Session;
  isCorrectable: boolean;
};

export function OutdatedSessionCard({
  session,
  isCorrectable,
  ...checkboxProps
}: OutdatedSessionCardProps): ReactElement {
  const { t } = useTranslation(['results', 'comparison']);
  const testName = session.bdPairId ? t('comparison:list.title') : getTestTitle(session, 'short');
  const title = [testName, formatDateTime(session.startedAt)].join(SEPARATOR);
  if (!isCorrectable) return <ListCard title={title} subtitle={t('earlier.beforeBirth')} />;

  const { sex, dob, ethnicity } = session.demographics;
  const hint = t('earlier.recordedAs', {
    sex: t(`sex.${sex}`),
    ethnicity: t(`ethnicity.${ethnicity}`),
    dob: formatCalendarDate(dob),
  });
  return (
    <Card padding="compact">
      <Checkbox label={title} hint={hint} {...checkboxProps} />
    </Card>
  );
}
