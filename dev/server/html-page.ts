import escapeHtml from 'escape-html';

const STYLE = `
  :root { color-scheme: light dark; font: 16px/1.45 system-ui, sans-serif; }
  body { max-width: 56rem; margin: 0 auto; padding: 1rem 1.25rem 3rem; overflow-wrap: anywhere; }
  h2 { margin-top: 2rem; }
  h3, p { margin: 0.4rem 0; }
  article { border-top: 1px solid #8885; padding: 0.75rem 0; }
  form, .row { display: flex; flex-wrap: wrap; gap: 0.5rem 0.75rem; align-items: center; }
  label { flex-basis: 100%; }
  input, button { font: inherit; padding: 0.6rem 0.9rem; box-sizing: border-box; }
  input[type='email'] { display: block; width: 100%; max-width: 24rem; }
  pre { font: inherit; white-space: pre-wrap; }
  img { height: 6rem; max-width: 100%; object-fit: contain; border: 1px solid #8885; }
`;

/** A page of the dev tools. It loads nothing from the internet. */
export function htmlPage(title: string, bodyHtml: string): string {
  return `<!doctype html>
    <html lang="en-GB">
      <meta charset="utf-8">
      <meta name="viewport" content="width=device-width, initial-scale=1">
      <link rel="icon" href="data:,">
      <title>${escapeHtml(title)}</title>
      <style>${STYLE}</style>
      <main><h1>${escapeHtml(title)}</h1>${bodyHtml}</main>
    </html>`;
}
