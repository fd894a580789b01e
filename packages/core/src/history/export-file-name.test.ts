import { expect, test } from 'vitest';
import { exportFileName } from './export-file-name';

test.each([
  ['Maya Ellis', 'smidgen-log-maya-ellis-2027-01-07'],
  ['Zoë Müller', 'smidgen-log-zoe-muller-2027-01-07'],
  ['../"Bo"\r\n', 'smidgen-log-bo-2027-01-07'],
  ['美咲', 'smidgen-log-2027-01-07'],
])('the log of %j is named %s', (name, fileName) => {
  expect(exportFileName(name, 'log', '2027-01-07')).toBe(fileName);
});
