import { getPreference, type Preference } from '@/src/lib/database/preferences';
import { useLocalQuery } from '@/src/shared/store/use-local-query';

export function usePreference<Value>(preference: Preference<Value>): Value {
  return useLocalQuery({
    key: ['preference', preference.key],
    topics: [`preference:${preference.key}`],
    read: (database) => getPreference(database, preference),
  });
}
