import type { Sharing } from '@smidgen/mobile/src/services/device/sharing';

function download(fileName: string, text: string, type: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type }));
  link.download = fileName;
  link.click();
  return Promise.resolve();
}

/** Text is downloaded. A PDF's page opens in the print dialog, which can save it. */
export const browserSharing: Sharing = {
  shareCsv: (fileName, csv) => download(fileName, csv, 'text/csv'),
  shareText: (fileName, text) => download(fileName, text, 'text/plain'),
  sharePdf(fileName, html) {
    const frame = document.createElement('iframe');
    frame.title = fileName;
    frame.hidden = true;
    frame.srcdoc = html;
    frame.addEventListener('load', () => {
      frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
      frame.contentWindow?.print();
    });
    document.body.append(frame);
    return Promise.resolve();
  },
  removeFiles() {},
};
