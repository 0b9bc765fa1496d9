import { Children, startTransition, useEffect, useState, type ReactNode } from 'react';

/** For content below the fold. Mounts one child for each commit, so that no task exceeds a frame. */
export function DeferredSections({ children }: { children: ReactNode }): ReactNode {
  const [mountedCount, setMountedCount] = useState(0);
  const isComplete = mountedCount >= Children.count(children);

  useEffect(() => {
    if (!isComplete) startTransition(() => setMountedCount(mountedCount + 1));
  }, [isComplete, mountedCount]);

  return Children.map(children, (child, index) => (index < mountedCount ? child : null));
}
