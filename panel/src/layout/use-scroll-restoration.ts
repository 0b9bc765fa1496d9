import { useLayoutEffect } from 'react';

import { usePageStateKey } from '@/panel/src/data/page-state';

/**
 * Restores the scroll position of a history entry. The router's ScrollRestoration scrolls before a
 * page's data has loaded, when the page is too short, so this hook also reserves the height.
 */
export function useScrollRestoration(): void {
  const storageKey = usePageStateKey('scrollY');

  useLayoutEffect(() => {
    const storedScrollY = Number(sessionStorage.getItem(storageKey));
    window.history.scrollRestoration = 'manual';
    document.body.style.minHeight = `calc(100vh + ${storedScrollY}px)`;
    window.scrollTo(0, storedScrollY);

    const saveScrollY = (): void => sessionStorage.setItem(storageKey, String(window.scrollY));
    window.addEventListener('scroll', saveScrollY);
    return () => {
      window.removeEventListener('scroll', saveScrollY);
      document.body.style.minHeight = '';
    };
  }, [storageKey]);
}
