import type { TextInputProps } from 'react-native';

/** Gives a text field the keyboard for an e-mail address, which must not correct what is typed. */
export const EMAIL_INPUT = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextInputProps;
