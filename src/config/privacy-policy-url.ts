import { requireVariables } from '@/src/config/required-variables';

export function readPrivacyPolicyUrl(): string {
  const { EXPO_PUBLIC_PRIVACY_POLICY_URL: url } = requireVariables({
    EXPO_PUBLIC_PRIVACY_POLICY_URL: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL,
  });
  if (!/^https:\/\/\S+$/i.test(url)) {
    throw new Error(`EXPO_PUBLIC_PRIVACY_POLICY_URL must be an https URL, received "${url}"`);
  }
  return url;
}
