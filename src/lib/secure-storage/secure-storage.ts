/** The method names are those that Firebase Auth's React Native persistence calls. */
export type SecureStorage = {
  /** Resolves null for a missing key and rejects on a read error. */
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
};
