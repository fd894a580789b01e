import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

/** Each call opens the share sheet on a new file, and rejects when the file cannot be made. */
export interface Sharing {
  shareCsv: (fileName: string, csv: string) => Promise<void>;
  sharePdf: (fileName: string, html: string) => Promise<void>;
}

/** The receiving app may read a file after the sheet closes, so each lasts until the next. */
function newExportFile(fileName: string): File {
  const folder = new Directory(Paths.cache, 'exports');
  if (folder.exists) folder.delete();
  folder.create();
  return new File(folder, fileName);
}

export const deviceSharing: Sharing = {
  async shareCsv(fileName, csv) {
    const file = newExportFile(fileName);
    file.write(csv);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },
  async sharePdf(fileName, html) {
    const printed = await printToFileAsync({ html });
    const file = newExportFile(fileName);
    await new File(printed.uri).move(file);
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
