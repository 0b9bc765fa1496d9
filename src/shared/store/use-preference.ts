import { getPreference, type Preference } from '@/src/lib/database/preferences';
import { useLocalQuery } from '@/src/shared/store/use-local-query';

export function usePreference<Value>(preference: Preference<Value>): Value {
  return useLocalQuery(getPreference<Value>, preference);
}
