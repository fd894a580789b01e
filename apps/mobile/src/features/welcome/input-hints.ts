import type { TextInputProps } from 'react-native';

// These let a password manager fill in and save the login.

export const EMAIL_INPUT = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'email',
  textContentType: 'username',
  placeholder: 'you@example.com',
} satisfies TextInputProps;

export const NEW_PASSWORD_INPUT = {
  autoComplete: 'new-password',
  passwordRules: 'minlength: 12; maxlength: 128;',
  placeholder: '12+ characters',
} satisfies TextInputProps;

export const CODE_INPUT = {
  inputMode: 'numeric',
  autoComplete: 'one-time-code',
  placeholder: '8 digits',
} satisfies TextInputProps;
