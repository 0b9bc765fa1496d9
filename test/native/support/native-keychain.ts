type Options = { service: string; accessible?: string };

export const keychainEntries = new Map<string, Options & { username: string; password: string }>();

/** Stands in for react-native-keychain's native module. A missing entry resolves false. */
export const nativeKeychain = {
  async setGenericPasswordForOptions(options: Options, username: string, password: string) {
    if (username === '' || password === '') throw new Error('E_EMPTY_PARAMETERS');
    keychainEntries.set(options.service, { ...options, username, password });
    return { service: options.service };
  },
  async getGenericPasswordForOptions({ service }: Options) {
    return keychainEntries.get(service) ?? false;
  },
  async resetGenericPasswordForOptions({ service }: Options) {
    keychainEntries.delete(service);
    return true;
  },
};
