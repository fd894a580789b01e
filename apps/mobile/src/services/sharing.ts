import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

/** Each call opens the share sheet on a new file, and rejects when the file cannot be made. */
export interface Sharing {
  shareCsv: (fileName: string, csv: string) => Promise<void>;
  sharePdf: (fileName: string, html: string) => Promise<void>;
}

export const deviceSharing: Sharing = {
  async shareCsv(fileName, csv) {
    const file = new File(Paths.cache, fileName);
    file.write(csv);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },
  async sharePdf(fileName, html) {
    const printed = await printToFileAsync({ html });
    const file = new File(Paths.cache, fileName);
    await new File(printed.uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
