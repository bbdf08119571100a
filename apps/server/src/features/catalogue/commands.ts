import { BARCODE_FAULT_MESSAGES, readBarcode } from '@pfs/core/food/barcode';
import { foodName } from '@pfs/core/food/food-name';
import type { Db } from '../../db/database';
import { listEntries, withdrawEntry, withdrawImport } from './entries';
import { exportLines } from './import/export-lines';
import { importCatalogue, type ImportCounts } from './import/import-catalogue';
import { lookUpAll } from './look-up';
import { closeReports, listReports } from './reports';

function barcodeIn(digits: string[]): string {
  const code = readBarcode(digits.join(''));
  if (!code.ok) throw new Error(BARCODE_FAULT_MESSAGES[code.fault]);
  return code.barcode;
}

function showProgress({ read, kept }: ImportCounts): void {
  process.stderr.write(`Read ${read}, kept ${kept}${process.stderr.isTTY ? '\r' : '\n'}`);
}

function importReport({ read, kept, written, skipped }: ImportCounts): string {
  const reasons = Object.entries(skipped).sort(([, first], [, second]) => second - first);
  return [
    `Read ${read} records. Kept ${kept}, of which ${written} were new or changed.`,
    ...reasons.map(([reason, count]) => `Skipped ${count}: ${reason}`),
  ].join('\n');
}

export const importCommand = {
  usage: 'FILE_OR_URL [CONTACT_EMAIL]',
  async run(db: Db, [source, contact]: string[]): Promise<string> {
    if (!source)
      throw new Error('Name an Open Pet Food Facts export: a .jsonl or .jsonl.gz file or URL.');
    // npm runs a script in the project's root, and keeps the folder it was called from in INIT_CWD.
    const lines = exportLines(source, { folder: process.env.INIT_CWD, contact });
    const counts = await importCatalogue(db, lines, showProgress).catch((cause: Error) => {
      throw new Error(`Couldn't import ${source}: ${cause.message}. Nothing was changed.`);
    });
    return importReport(counts);
  },
};

export const entriesCommand = {
  usage: 'BARCODE',
  async run(db: Db, digits: string[]): Promise<string> {
    const lines = (await listEntries(db, barcodeIn(digits))).map(({ product, ...entry }) => {
      const { species, kcalPerKg, ingredients } = product;
      return JSON.stringify({ ...entry, name: foodName(product), species, kcalPerKg, ingredients });
    });
    return lines.join('\n') || 'No user has entered this barcode.';
  },
};

export const withdrawCommand = {
  usage: 'ENTRY_ID',
  async run(db: Db, [entryId = '']: string[]): Promise<string> {
    const found = /^\d{1,15}$/.test(entryId) && (await withdrawEntry(db, Number(entryId)));
    if (!found) throw new Error(`There is no entry with the id "${entryId}".`);
    return `Entry ${entryId} is withdrawn.`;
  },
};

export const withdrawImportCommand = {
  usage: 'BARCODE',
  async run(db: Db, digits: string[]): Promise<string> {
    const barcode = barcodeIn(digits);
    if (!(await withdrawImport(db, barcode))) throw new Error(`${barcode} was never imported.`);
    return `The import of ${barcode} is withdrawn until it is edited at Open Pet Food Facts.`;
  },
};

export const reportsCommand = {
  usage: '',
  async run(db: Db): Promise<string> {
    const reports = await listReports(db);
    const shown = await lookUpAll(db, [...new Set(reports.map(({ barcode }) => barcode))], null);
    const lines = reports.map((report) => {
      const { product, listing } = shown.find(({ barcode }) => barcode === report.barcode) ?? {};
      return JSON.stringify({
        ...report,
        name: product && foodName(product),
        source: listing?.source,
      });
    });
    return lines.join('\n') || 'There are no open reports.';
  },
};

export const closeReportsCommand = {
  usage: 'BARCODE',
  async run(db: Db, digits: string[]): Promise<string> {
    const barcode = barcodeIn(digits);
    return `Reports closed for ${barcode}: ${await closeReports(db, barcode)}.`;
  },
};
