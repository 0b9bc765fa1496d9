import {
  Children,
  startTransition,
  use,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { getTranslator } from '@/src/shared/i18n/i18n';
import { FoldContext } from '@/src/shared/ui/fold';

const t = getTranslator('common');

/**
 * For the lower part of a scrolling screen. Mounts one child for each commit, so that no task
 * exceeds a frame, and stops at the fold until the screen has scrolled.
 */
export function DeferredSections({ children }: { children: ReactNode }): ReactElement {
  const fold = use(FoldContext);
  const spacerRef = useRef<View>(null);
  const [mountedCount, setMountedCount] = useState(0);
  const isComplete = mountedCount >= Children.count(children);

  useEffect(() => {
    if (isComplete) return;

    function mountNextVisibleChild(): void {
      spacerRef.current?.measureInWindow((_left, top) => {
        if (fold.isVisible(top)) startTransition(() => setMountedCount(mountedCount + 1));
      });
    }

    mountNextVisibleChild();
    return fold.subscribe(mountNextVisibleChild);
  }, [isComplete, mountedCount, fold]);

  return (
    <>
      {Children.map(children, (child, index) => (index < mountedCount ? child : null))}
      {/* A screen reader scrolls to the spacer when it focuses it, which mounts the rest. */}
      {!isComplete && (
        <View
          ref={spacerRef}
          accessible
          role="status"
          aria-label={t('moreBelow')}
          style={styles.spacer}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ spacer: { height: 600 } });
