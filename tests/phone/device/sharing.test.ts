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

const report = jest.fn();
const deviceSharing = createDeviceSharing({ report });

beforeEach(() => deviceSharing.removeFiles());

test('a second PDF of the same name replaces the first', async () => {
  await deviceSharing.sharePdf('summary.pdf', 'first');

  await deviceSharing.sharePdf('summary.pdf', 'second');

  const [uri] = shareAsync.mock.lastCall;
  expect(new File(uri).textSync()).toBe('second');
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
