export function lastMailedCode({ sentMail }: { sentMail: { text: string }[] }): string {
  return sentMail.at(-1).text.match(/\d{8}/)[0];
}

export function codeOtherThan(code: string): string {
  return code === '00000000' ? '11111111' : '00000000';
}

export function lastMailedToken({ sentMail }: { sentMail: { text: string }[] }): string {
  return sentMail.at(-1).text.match(/\/accept-invitation#(\S+)/)[1];
}
