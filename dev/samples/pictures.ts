import bwipjs from 'bwip-js/node';
import escapeHtml from 'escape-html';
import { createRequire } from 'node:module';
import sharp from 'sharp';

// A font from the project's own packages, so that the pictures don't depend on the machine's.
const FONT_FILE = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf',
);
const MARGIN = { top: 60, right: 60, bottom: 60, left: 60 };

function onPaper(transparentPng: Buffer): Promise<Buffer> {
  return sharp(transparentPng)
    .flatten({ background: 'white' })
    .extend({ ...MARGIN, background: 'white' })
    .png()
    .toBuffer();
}

/** A PNG of any label text, with its first line as the heading. */
export async function renderLabel(label: string): Promise<Buffer> {
  const [heading, ...paragraphs] = escapeHtml(label).split('\n');
  const text = [`<big>${heading}</big>`, ...paragraphs].join('\n');
  const print = sharp({
    text: { text, font: 'Noto Sans 32', fontfile: FONT_FILE, width: 1000, spacing: 8, rgba: true },
  });
  return onPaper(await print.png().toBuffer());
}

/** A PNG of an EAN-13 symbol. */
export async function renderBarcode(barcode: string): Promise<Buffer> {
  return onPaper(
    await bwipjs.toBuffer({ bcid: 'ean13', text: barcode, includetext: true, scale: 5 }),
  );
}
