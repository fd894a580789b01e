import type { Credentials } from '@smidgen/core';
import { DEMO_CODES, DEMO_LOGINS } from '../demo/logins';
import { DEV_PORTS } from '../ports';

/** What to print beside each label. */
export type SummaryLines = Record<string, string>;

export function loginText({ email, password }: Credentials): string {
  return `${email}, password: ${password}`;
}

function codeText({ code, patientName, birthDate }: typeof DEMO_CODES.valid): string {
  return `${code}, for ${patientName}, born ${birthDate}`;
}

export function printSummary(serverLines: SummaryLines): void {
  const lines = {
    'Phone app': `http://localhost:${DEV_PORTS.expo} in a browser, or Expo’s QR code on a phone`,
    'Family login': loginText(DEMO_LOGINS.family),
    'Link code': codeText(DEMO_CODES.valid),
    'Expired code': codeText(DEMO_CODES.expired),
    ...serverLines,
    API: `http://localhost:${DEV_PORTS.api}`,
    Mail: 'is printed here',
  };

  console.log('\nSmidgen is running. Ctrl-C stops it.\n');
  for (const [label, text] of Object.entries(lines)) console.log(`  ${label.padEnd(15)}${text}`);
  console.log();
}
