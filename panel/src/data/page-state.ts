import { useMemo, useSyncExternalStore } from 'react';
import { useLocation } from 'react-router';

// Filters and cursors contain names, so they are stored in neither the URL nor history.state: both
// outlive a sign-out. sessionStorage survives a reload, ends with its tab, and can be cleared.

const KEY_PREFIX = 'spirolume.page.';

const listeners = new Set<() => void>();

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Returns the sessionStorage key of name in the current history entry. */
export function usePageStateKey(name: string): string {
  const { key, pathname } = useLocation();
  return `${KEY_PREFIX}${key}${pathname}#${name}`;
}

/** State of the current history entry, restored by Back, Forward and reload. Value must be JSON. */
export function usePageState<Value>(
  name: string,
  initialValue: Value,
): [Value, (value: Value) => void] {
  const storageKey = usePageStateKey(name);
  const json = useSyncExternalStore(subscribe, () => sessionStorage.getItem(storageKey));
  const storedValue = useMemo((): Value | null => JSON.parse(json ?? 'null'), [json]);

  function setValue(value: Value): void {
    sessionStorage.setItem(storageKey, JSON.stringify(value));
    listeners.forEach((listener) => listener());
  }

  return [storedValue ?? initialValue, setValue];
}

export function clearPageStates(): void {
  Object.keys(sessionStorage)
    .filter((storageKey) => storageKey.startsWith(KEY_PREFIX))
    .forEach((storageKey) => sessionStorage.removeItem(storageKey));
}
