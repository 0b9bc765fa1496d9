import { useQuery } from '@tanstack/react-query';
import debounce from 'lodash.debounce';
import { useMemo, type Dispatch, type ReactElement, type SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/panel/src/data/account-context';
import { listStudyCodes, type PatientFilter } from '@/panel/src/patients/patient-queries';
import { SelectField } from '@/panel/src/ui/SelectField';
import { TextField } from '@/panel/src/ui/TextField';

const SEARCH_DEBOUNCE_MS = 200;

export type PatientFilterState = [PatientFilter, Dispatch<SetStateAction<PatientFilter>>];

export function PatientFilters({ state }: { state: PatientFilterState }): ReactElement {
  const { t } = useTranslation(['panel', 'patients']);
  const [filter, setFilter] = state;
  const account = useAccount();
  const { data: storedCodes = [] } = useQuery({
    queryKey: ['studyCodes', account.ownerId],
    queryFn: () => listStudyCodes(account),
    retry: true,
  });
  // The selected code stays listed after its last patient has left it, so that it can be cleared.
  const studyCodes = [...new Set([...storedCodes, filter.studyCode])].filter(Boolean);
  const setSearchText = useMemo(
    () =>
      debounce(
        (searchText: string) => setFilter((current) => ({ ...current, searchText })),
        SEARCH_DEBOUNCE_MS,
      ),
    [setFilter],
  );

  return (
    <div role="search" className="filters">
      <TextField
        label={t('patients.search')}
        type="search"
        autoComplete="off"
        placeholder={t('patients:list.search')}
        defaultValue={filter.searchText}
        onChange={({ target }) => setSearchText(target.value)}
      />
      {studyCodes.length > 0 && (
        <SelectField
          label={t('column.studyCode')}
          emptyLabel={t('patients.allStudies')}
          options={studyCodes.map((code) => ({ value: code, label: code }))}
          value={filter.studyCode}
          onChange={({ target }) => setFilter({ ...filter, studyCode: target.value })}
        />
      )}
    </div>
  );
}
