import { readBarcode, SYMBOLOGIES, type Symbology } from './barcode';

/** A printed code, with whatever it holds. */
export interface BarcodeSymbol {
  content: string;
  symbology: Symbology;
}

/** A product's number, as a symbol gave it. */
export interface ScannedCode {
  digits: string;
  symbology: Symbology;
}

/** Ends a GS1 field that has no fixed length. */
const GROUP_SEPARATOR = '\u001d';
const DIGITAL_LINK = /^https?:\/\/[^?#]+\/(?:01|gtin)\/(\d{8}|\d{12,14})(?:[/?#]|$)/i;
const BRACKETED_FIELDS = /^(?:\(\d{2,4}\)[^(]+)*\(01\)(\d{14})(?:\(|$)/;
/** The symbology's own mark may come first, and so may dates and measures, whose length is fixed. */
const BARE_FIELDS = /^(?:\](?:C1|d2|Q3))?(?:1[1-7]\d{6}|3[1-6]\d{8})*01(\d{14})/;

/** GS1's field 01. The other fields, such as a batch or a date, don't name the product. */
function gtinField(content: string): string | undefined {
  return (
    BRACKETED_FIELDS.exec(content)?.[1] ??
    content.split(GROUP_SEPARATOR).flatMap((fields) => BARE_FIELDS.exec(fields)?.[1] ?? [])[0]
  );
}

function numberIn({ content, symbology }: BarcodeSymbol): string | undefined {
  switch (symbology) {
    case 'qr-code':
    case 'data-matrix':
      return DIGITAL_LINK.exec(content)?.[1] ?? gtinField(content);
    case 'itf':
      // Part of an ITF symbol reads as a whole, shorter one.
      return content.length === 14 ? content : undefined;
    case 'code-128':
      // Eight digits are far more often a date or a batch.
      return /^\d{12,14}$/.test(content) ? content : gtinField(content);
    case 'upc-e':
      // Short or in full, GS1 allows it only for a UPC that starts with 0. Others are misreadings.
      return /^0(\d{7}|0?\d{11})$/.test(content) ? content : undefined;
    default:
      return content;
  }
}

/** The product's number among a picture's symbols. Packs also carry links, batches and serials. */
export function productCodeAmong(symbols: BarcodeSymbol[]): ScannedCode | null {
  for (const symbology of SYMBOLOGIES) {
    for (const symbol of symbols) {
      const digits = symbol.symbology === symbology && numberIn(symbol);
      if (digits && readBarcode(digits, symbology).ok) return { digits, symbology };
    }
  }
  return null;
}

/** EAN and UPC: no other symbol on a pack is preferred, but none is misread so easily either. */
export function isTillCode({ symbology }: ScannedCode): boolean {
  return /^(ean|upc)-/.test(symbology);
}
