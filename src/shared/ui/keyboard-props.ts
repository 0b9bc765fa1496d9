import { Platform, type TextInputProps } from 'react-native';

/** Digits and separators. Android's nearest equivalent of the iOS keyboard is the phone pad. */
export const DATE_TIME_KEYBOARD_PROPS = {
  keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'phone-pad',
  autoComplete: 'off',
  autoCorrect: false,
} satisfies TextInputProps;

export const EMAIL_KEYBOARD_PROPS = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextInputProps;
