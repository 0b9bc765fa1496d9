export type LiveState<Data> = {
  /** undefined until the server has answered, and after a failure. */
  data: Data | undefined;
  /** The number of malformed documents that data leaves out. */
  skippedCount: number;
  isOffline: boolean;
  /** Set when the listener has failed. */
  retry: (() => void) | null;
};
