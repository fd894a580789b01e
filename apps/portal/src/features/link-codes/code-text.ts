/** ACDE-FGHJ. The app takes it with or without the dash. */
export function codeText(code: string): string {
  return `${code.slice(0, 4)}-${code.slice(4)}`;
}
