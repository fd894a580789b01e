import { createDeviceSharing } from '@smidgen/mobile/src/services/device/sharing';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

// Under Jest, expo-file-system brings its own file system, in memory.
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

printToFileAsync.mockImplementation(async ({ html }) => {
  const file = new File(Paths.cache, 'Print', 'random-name.pdf');
  file.create({ intermediates: true });
  file.write(html);
  return { uri: file.uri };
});

function sharedFile() {
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  const file = new File(uri);
  return { name: file.name, text: file.textSync(), mimeType };
}

const report = jest.fn();
const deviceSharing = createDeviceSharing({ report });

beforeEach(() => deviceSharing.removeFiles());

test('a CSV is shared under its own name', async () => {
  await deviceSharing.shareCsv('log.csv', 'Maya,20');

  expect(sharedFile()).toEqual({ name: 'log.csv', text: 'Maya,20', mimeType: 'text/csv' });
});

test('a PDF is shared under its own name, and not the printer’s', async () => {
  await deviceSharing.sharePdf('summary.pdf', 'Maya');

  expect(sharedFile()).toEqual({ name: 'summary.pdf', text: 'Maya', mimeType: 'application/pdf' });
});

test('a second PDF of the same name replaces the first', async () => {
  await deviceSharing.sharePdf('summary.pdf', 'first');

  await deviceSharing.sharePdf('summary.pdf', 'second');

  expect(sharedFile().text).toBe('second');
});

test.each([
  ['a shared file', () => deviceSharing.shareCsv('log.csv', 'Maya,20')],
  ['a PDF that was printed and never shared', () => printToFileAsync({ html: 'Maya' })],
])('removing the files leaves nothing of %s', async (_file, makeFile) => {
  await makeFile();

  deviceSharing.removeFiles();

  expect(Paths.cache.list()).toEqual([]);
});

test('a folder that cannot be removed is reported, and stops nothing', async () => {
  await deviceSharing.shareCsv('log.csv', 'Maya,20');
  jest.spyOn(Directory.prototype, 'delete').mockImplementationOnce(() => {
    throw new Error('Unable to delete');
  });

  deviceSharing.removeFiles();

  expect(report).toHaveBeenCalledWith('export', new Error('Unable to delete'));
});
