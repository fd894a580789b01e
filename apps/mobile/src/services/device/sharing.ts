import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { ErrorReporter } from '../error-reporter';

/** Sharing opens the share sheet on a new file, and rejects when the file cannot be made. */
export interface Sharing {
  shareCsv: (fileName: string, csv: string) => Promise<void>;
  sharePdf: (fileName: string, html: string) => Promise<void>;
  shareText: (fileName: string, text: string) => Promise<void>;
  /** A file outlasts its share sheet, since the receiving app may read it later. */
  removeFiles: () => void;
}

const EXPORTS = 'exports';
/** expo-print's own folder. A PDF stays there if the app is killed before it is moved. */
const PRINTS = 'Print';

function exportFile(fileName: string): File {
  const folder = new Directory(Paths.cache, EXPORTS);
  folder.create({ idempotent: true });
  return new File(folder, fileName);
}

export function createDeviceSharing(errors: Pick<ErrorReporter, 'report'>): Sharing {
  function removeFiles(): void {
    for (const name of [EXPORTS, PRINTS]) {
      try {
        const folder = new Directory(Paths.cache, name);
        if (folder.exists) folder.delete();
      } catch (error) {
        // This must not keep the app from opening, and the next start tries again.
        errors.report('export', error);
      }
    }
  }

  /** Returns the new file's URI. */
  function writeExport(fileName: string, text: string): string {
    removeFiles();
    const file = exportFile(fileName);
    file.write(text);
    return file.uri;
  }

  return {
    async shareCsv(fileName, csv) {
      const uri = writeExport(fileName, csv);
      await shareAsync(uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
    },
    async shareText(fileName, text) {
      const uri = writeExport(fileName, text);
      await shareAsync(uri, { mimeType: 'text/plain', UTI: 'public.plain-text' });
    },
    async sharePdf(fileName, html) {
      removeFiles();
      const printed = await printToFileAsync({ html });
      const file = exportFile(fileName);
      await new File(printed.uri).move(file);
      await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
    },
    removeFiles,
  };
}
