import { readFile } from 'node:fs/promises';
import type { Download, Page } from '@playwright/test';
import { extractText } from 'unpdf';

export async function downloadWith(page: Page, buttonName: string): Promise<Download> {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  return download;
}

/** The text of each page, as one line. */
export async function pdfPages(download: Download): Promise<string[]> {
  const { text } = await extractText(new Uint8Array(await readFile(await download.path())));
  return text.map((page) => page.replace(/\s+/g, ' '));
}

/** From the Pets tab, exports all the records of the first pet. */
export async function exportedPdfPages(page: Page): Promise<string[]> {
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Export PDF' }).click();
  await page.getByRole('radio', { name: 'Everything' }).click();
  return pdfPages(await downloadWith(page, 'Download PDF'));
}
