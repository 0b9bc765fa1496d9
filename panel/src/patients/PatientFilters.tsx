import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PatientFilter } from '@/panel/src/patients/patient-queries';
import { useStudyCodes } from '@/panel/src/patients/use-study-codes';
import { SelectField } from '@/panel/src/ui/SelectField';
import { TextField } from '@/panel/src/ui/TextField';
import { SEARCH_TEXT_MAX_LENGTH } from '@/src/records/patient-keys';

const SEARCH_DEBOUNCE_MS = 200;

type PatientFiltersProps = { filter: PatientFilter; onChange: (filter: PatientFilter) => void };

export function PatientFilters({ filter, onChange }: PatientFiltersProps): ReactElement {
  const { t } = useTranslation(['panel', 'patients']);
  // The selected code remains an option when no patient has it, so that it can be cleared.
  const studyCodes = [...new Set([...useStudyCodes(), filter.studyCode])].filter(Boolean);
  const [searchText, setSearchText] = useState(filter.searchText);
  const applySearchText = useEffectEvent(() => onChange({ ...filter, searchText }));

  useEffect(() => {
    const timerId = setTimeout(() => applySearchText(), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timerId);
  }, [searchText]);

  return (
    <div role="search" className="filters">
      <TextField
        label={t('patients.search')}
        type="search"
        autoComplete="off"
        maxLength={SEARCH_TEXT_MAX_LENGTH}
        placeholder={t('patients:list.search')}
        value={searchText}
        onChange={({ target }) => setSearchText(target.value)}
      />
      {studyCodes.length > 0 && (
        <SelectField
          label={t('column.studyCode')}
          emptyLabel={t('patients.allStudies')}
          options={studyCodes.map((code) => ({ value: code, label: code }))}
          value={filter.studyCode}
          onChange={({ target }) => onChange({ ...filter, studyCode: target.value })}
        />
      )}
    </div>
  );
}
