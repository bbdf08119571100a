import { MINUTE_MS } from '@pfs/core/values/days';
import type { Documents } from '../../ports/documents';
import { readReportFonts } from './report-fonts';

export const documents: Documents = {
  delivery: 'download',

  deliver({ name, mimeType, content }) {
    const part = typeof content === 'string' ? content : new Uint8Array(content);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([part], { type: mimeType }));
    link.download = name;
    link.click();
    // Safari reads the address only after the user has confirmed the download.
    setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
    return Promise.resolve();
  },

  loadReportFonts: () =>
    readReportFonts(async ({ uri }) => {
      const response = await fetch(uri);
      if (!response.ok) throw new Error(`${uri} answered ${response.status}`);
      return new Uint8Array(await response.arrayBuffer());
    }),
};
