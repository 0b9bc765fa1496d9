import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  listPatientIds,
  PATIENT_PAGE_SIZE,
  type PatientFilter,
} from '@/src/modules/patients/patients-repository';
import { useIsRestored } from '@/src/modules/sync/use-is-restored';
import { usePagedQuery } from '@/src/shared/store/use-paged-query';
import { spacing } from '@/src/shared/theme/tokens';
import { Button } from '@/src/shared/ui/Button';
import { EmptyState } from '@/src/shared/ui/EmptyState';
import { ListSeparator } from '@/src/shared/ui/ListSeparator';

type EmptyListProps = { filter: PatientFilter; onAdd: () => void };
type PatientListProps = EmptyListProps & { renderRow: (patientId: string) => ReactElement };

function EmptyList({ filter: { query, studyCode }, onAdd }: EmptyListProps): ReactElement {
  const { t } = useTranslation(['patients', 'sync']);
  const emptyKey = useIsRestored() ? 'empty' : 'sync:notRestored';
  if (query !== '') {
    const message =
      studyCode === null ? t('noMatch.message') : t('noMatch.studyMessage', { studyCode });
    return <EmptyState icon="search-off" title={t('noMatch.title')} message={message} />;
  }
  return (
    <EmptyState icon="people" title={t(`${emptyKey}.title`)} message={t(`${emptyKey}.message`)}>
      <Button label={t('empty.action')} variant="secondary" onPress={onAdd} />
    </EmptyState>
  );
}

function PagedList({ filter, onAdd, renderRow }: PatientListProps): ReactElement {
  const { items: patientIds, loadNextPage } = usePagedQuery(
    { pageSize: PATIENT_PAGE_SIZE },
    listPatientIds,
    filter,
  );
  return (
    <FlashList
      data={patientIds}
      keyExtractor={(patientId) => patientId}
      renderItem={({ item }) => renderRow(item)}
      ItemSeparatorComponent={ListSeparator}
      ListEmptyComponent={<EmptyList filter={filter} onAdd={onAdd} />}
      onEndReached={loadNextPage}
      // The default would leave a patient who is added at the top scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

/**
 * Holds ids only. Each mounted row reads its own record, so the cost of a re-read does not grow with
 * the distance scrolled. A new filter starts again at the top of its first page.
 */
export function PatientList(props: PatientListProps): ReactElement {
  return <PagedList key={JSON.stringify(props.filter)} {...props} />;
}

const styles = StyleSheet.create({ content: { paddingBottom: spacing.medium } });
