import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';

const SEARCH_DEBOUNCE_MS = 200;

type PatientSearch = {
  /** The text in the field. */
  text: string;
  /** text, debounced by SEARCH_DEBOUNCE_MS. */
  query: string;
  changeText: (text: string) => void;
};

export function usePatientSearch(): PatientSearch {
  const [text, setText] = useState('');
  const [query, setQuery] = useState('');
  const scheduleQuery = useMemo(() => debounce(setQuery, SEARCH_DEBOUNCE_MS), []);
  useEffect(() => () => scheduleQuery.cancel(), [scheduleQuery]);

  function changeText(nextText: string): void {
    setText(nextText);
    scheduleQuery(nextText.trim());
  }

  return { text, query, changeText };
}
