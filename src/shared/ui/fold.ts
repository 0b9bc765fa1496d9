import { createContext } from 'react';

/**
 * The window position below which a scroll view has shown nothing yet. It is not React state, so
 * that a change does not render the scroll view again.
 */
export class Fold {
  private foldY = 0;
  private readonly listeners = new Set<() => void>();

  isVisible(windowY: number): boolean {
    return windowY <= this.foldY;
  }

  /** The fold never moves up, because mounted sections stay mounted. */
  lowerTo(windowY: number): void {
    if (windowY <= this.foldY) return;
    this.foldY = windowY;
    this.listeners.forEach((listener) => listener());
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}

export const FoldContext = createContext(new Fold());
