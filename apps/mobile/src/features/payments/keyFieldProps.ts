import type { TextFieldProps } from '../../ui/TextField.tsx';

/** Keeps the keyboard from changing or learning a pasted key. */
export const KEY_FIELD_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  returnKeyType: 'done',
} as const satisfies Partial<TextFieldProps>;
