import type { Sharing } from '@smidgen/mobile/src/services/sharing';

/** A CSV is downloaded. A PDF's page opens in the print dialog, which can save it. */
export const browserSharing: Sharing = {
  shareCsv(fileName, csv) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([csv], { type: 'text/csv' }));
    link.download = fileName;
    link.click();
    return Promise.resolve();
  },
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
