import type { Gallery, Paragraph } from './content';
import type { Paper } from './paper';
import { GAP, heightOf, printParagraphs } from './text-blocks';

const PER_ROW = 3;
const UNAVAILABLE: Paragraph = { text: 'This photo couldn’t be loaded.', style: 'muted' };

export async function printGallery(paper: Paper, { photos }: Gallery): Promise<void> {
  const width = (paper.width - (PER_ROW - 1) * 2 * GAP) / PER_ROW;

  async function prepare({ jpeg, caption }: Gallery['photos'][number]) {
    const image = jpeg && (await paper.document.embedJpg(jpeg).catch(() => null));
    const size = image?.scaleToFit(width, width) ?? { width, height: 0 };
    const words: Paragraph[] = [...(image ? [] : [UNAVAILABLE]), { text: caption, style: 'small' }];
    return { image, size, words, height: size.height + GAP / 2 + heightOf(paper, words, width) };
  }

  for (let start = 0; start < photos.length; start += PER_ROW) {
    const row = await Promise.all(photos.slice(start, start + PER_ROW).map(prepare));
    const rowHeight = Math.max(...row.map(({ height }) => height));
    paper.reserve(GAP + rowHeight);
    const top = paper.y - GAP;

    row.forEach(({ image, size, words }, index) => {
      const x = paper.x + index * (width + 2 * GAP);
      if (image) paper.page.drawImage(image, { x, y: top - size.height, ...size });
      paper.y = top - size.height - GAP / 2;
      printParagraphs(paper, words, { x, width });
    });
    paper.y = top - rowHeight;
  }
}
