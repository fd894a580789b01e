export const DISCLAIMER =
  'Smidgen only informs. It creates no provider–patient relationship and is no substitute for professional medical advice.';
