import { MINUTE_MS } from '@pfs/core/values/days';
import type { Documents } from '../../ports/documents';
import { readReportFonts } from './report-fonts';

export const documents: Documents = {
  delivery: 'download',

  deliver({ name, mimeType, content }) {
    const pieces = [content]
      .flat()
      .map((piece) => (typeof piece === 'string' ? piece : new Uint8Array(piece)));
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob(pieces, { type: mimeType }));
    link.download = name;
    link.click();
    // Safari reads the address only after the user has confirmed the download.
    setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
    return Promise.resolve();
  },

  async shareText(text) {
    if (!navigator.canShare?.({ text }))
      return navigator.clipboard.writeText(text).then(() => 'copied');
    await navigator.share({ text }).catch((error: DOMException) => {
      if (error.name !== 'AbortError') throw error;
    });
    return 'offered';
  },
  pick: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
      input.onchange = input.oncancel = () => {
        const file = input.files?.[0];
        input.remove();
        resolve(
          file
            ? { sizeBytes: file.size, read: async () => new Uint8Array(await file.arrayBuffer()) }
            : null,
        );
      };
      // Safari on iOS sends no event to an input that isn't on the page.
      document.body.append(input);
      input.click();
    }),

  loadReportFonts: () =>
    readReportFonts(async ({ uri }) => {
      const response = await fetch(uri);
      if (!response.ok) throw new Error(`${uri} answered ${response.status}`);
      return new Uint8Array(await response.arrayBuffer());
    }),
};
