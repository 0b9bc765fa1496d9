export type LiveState<Data> = {
  /** undefined until the first server snapshot, and after a failure. */
  data: Data | undefined;
  /** The number of malformed documents omitted from data. */
  skippedCount: number;
  isOffline: boolean;
  /** Set when the listener has failed. */
  retry: (() => void) | null;
};
