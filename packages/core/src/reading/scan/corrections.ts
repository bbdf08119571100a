import type { Listing } from '../../food/listing';
import { allListed, type Product } from '../../food/product';
import { addCatalogueEntry } from './add-source';
import { holding, listFingerprint, without } from './item-lists';
import { confirmationOf, labelOf } from './label';
import { CORRECTABLE_FIELDS, markAfter, type CorrectableField, type Mark, type Scan } from './scan';

// Each function takes the scan as its owner saw it, since that is all they can vouch for.

function seenIn({ sources, listEdits }: Scan): string[] {
  return [...sources, ...listEdits].map(({ id }) => id);
}

/** A corrected figure is typical, unless `changes.bounds` has a bound for it. */
export function correctFields(
  scan: Scan,
  changes: Partial<Pick<Product, CorrectableField | 'bounds'>>,
): Scan {
  const bounds: Partial<Record<CorrectableField, 'min' | 'max'>> = changes.bounds ?? {};
  const made = CORRECTABLE_FIELDS.filter((field) => field in changes).map((field) => ({
    field,
    value: changes[field],
    bound: bounds[field] ?? null,
    seen: seenIn(scan),
  }));
  return {
    ...scan,
    corrections: [...scan.corrections.filter(({ field }) => !(field in changes)), ...made],
  };
}

/** Kept as what was added and removed, so that another photo can still mend the rest. */
export function correctList(
  scan: Scan,
  typed: Partial<Pick<Product, 'ingredients' | 'alsoListed'>>,
  mark: Mark,
): Scan {
  const shown = labelOf(scan).product;
  const { ingredients = shown.ingredients, alsoListed = shown.alsoListed } = typed;
  const removed = [
    ...without(shown.ingredients, ingredients),
    ...without(shown.alsoListed, alsoListed),
  ];
  const added = {
    ingredients: without(ingredients, without(shown.ingredients, removed)),
    alsoListed: without(alsoListed, without(shown.alsoListed, removed)),
  };
  const edit = { ...markAfter(scan, mark), added, removed, seen: seenIn(scan) };
  return { ...scan, listEdits: [...scan.listEdits, edit], arrangement: ingredients };
}

/** "This is the whole list" also answers for the foods that the pack was seen to name outside it. */
export function vouchForWholeList(scan: Scan, namedElsewhere: string[], mark: Mark): Scan {
  const { product } = labelOf(scan);
  const edit = {
    ...markAfter(scan, mark),
    added: { ingredients: [], alsoListed: [] },
    removed: without(namedElsewhere, allListed(product)),
    seen: seenIn(scan),
  };
  return { ...scan, listEdits: [...scan.listEdits, edit], wholeList: listFingerprint(product) };
}

/** `listing` is the catalogue's answer to the confirmation, with the entries that disagree. */
export function confirmScan(scan: Scan, listing: Listing, at: number): Scan {
  const { product } = labelOf(scan);
  return {
    ...addCatalogueEntry(scan, { product, listing }, at),
    confirmation: confirmationOf(scan, product.ingredients),
  };
}

export function removeSource(scan: Scan, sourceId: string): Scan {
  return {
    ...scan,
    sources: scan.sources.filter(({ id }) => id !== sourceId),
    removedSourceIds: [...scan.removedSourceIds, sourceId],
  };
}

/** Whether an edit changes a known list, and so bears on the meals already logged. */
export function changesContents(before: Scan, after: Scan): boolean {
  const [old, edited] = [allListed(labelOf(before).product), allListed(labelOf(after).product)];
  return old.length > 0 && !(old.every(holding(edited)) && edited.every(holding(old)));
}

export function isCorrected({ corrections, listEdits }: Scan): boolean {
  return (
    listEdits.length > 0 ||
    corrections.some(({ field }) => !['species', 'name', 'brand'].includes(field))
  );
}

/** A name that only a photo or a model gives is a proposal. */
export function needsName(scan: Scan): boolean {
  const { name } = labelOf(scan).product;
  const isGiven =
    scan.corrections.some(({ field }) => field === 'name') ||
    scan.sources.some(
      ({ kind, product }) => (kind === 'catalogue' || kind === 'typed') && product.name === name,
    );
  return name === null || !isGiven;
}
