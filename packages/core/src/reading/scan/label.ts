import { withoutImpossible } from '../../food/analysis';
import { isInStoreBarcode } from '../../food/barcode';
import { speciesBesides } from '../../food/current-food';
import { partlyRead, type Food } from '../../food/food';
import { estimateKcalPerKg } from '../../food/food-energy';
import { figuresBesides, figuresIn, type GivenFigures } from '../../food/other-figures';
import { BLANK_PRODUCT, type Product } from '../../food/product';
import { fingerprint } from '../../values/fingerprint';
import { forEachNutrient, NUTRIENT_FIELDS } from '../../vocabulary/pack/nutrients';
import { listFingerprint } from './item-lists';
import { readingsOf, type Reading } from './readings';
import { sourcesOfKind, type Scan, type SourceOf } from './scan';
import { leadingReadings, shownLists } from './shown-lists';

export interface Label extends Omit<Food, 'scanId' | 'isEnergyEstimated'> {
  /** "Matches the pack" was tapped on just what the scan now holds. */
  confirmed: boolean;
  /** The catalogue entry whose list is shown. */
  entry: SourceOf<'catalogue'> | null;
}

/** The pack's newest word, then the catalogue's, then a model's. */
function mostTrustedFirst(readings: Reading[]): Product[] {
  const rankOf = (reading: Reading) =>
    ['typed', 'photo', 'catalogue', 'model'].indexOf(reading.source.kind) * 2 +
    Number(reading.isPart);
  return [...readings]
    .reverse()
    .sort((first, second) => rankOf(first) - rankOf(second))
    .map(({ product }) => product);
}

function fieldsOf({ corrections }: Scan, readings: Reading[]): Product {
  const products = mostTrustedFirst(readings);
  const giverOf = (field: keyof Product, among = products) =>
    among.find((product) => product[field] !== null) ?? BLANK_PRODUCT;
  // A name that was guessed from a photo's largest print gives way to a catalogue's.
  const entries = readings
    .filter(({ source }) => source.kind === 'catalogue')
    .map(({ product }) => product);
  const bounds = NUTRIENT_FIELDS.flatMap((nutrient) => {
    const correction = corrections.find(({ field }) => field === nutrient);
    const bound = correction ? correction.bound : giverOf(nutrient).bounds[nutrient];
    return bound ? [[nutrient, bound] as const] : [];
  });
  const asRead = withoutImpossible({
    ...BLANK_PRODUCT,
    ...forEachNutrient((nutrient) => giverOf(nutrient)[nutrient]),
    name: giverOf('name', [...entries, ...products]).name,
    brand: giverOf('brand', [...entries, ...products]).brand,
    species: giverOf('species').species,
    kcalPerKg: giverOf('kcalPerKg').kcalPerKg,
    completeness: giverOf('completeness').completeness,
    lifeStage: giverOf('lifeStage').lifeStage,
    servings: products.find(({ servings }) => servings.length > 0)?.servings ?? [],
    taurine: products.some(({ taurine }) => taurine),
  });
  const corrected: Product = {
    ...asRead,
    ...Object.fromEntries(corrections.map(({ field, value }) => [field, value])),
    bounds: Object.fromEntries(bounds),
  };
  // The form checks a correction, but not against a later source or another member's correction.
  return withoutImpossible(
    corrected,
    corrections.map(({ field }) => field),
  );
}

/** The catalogue's newest answer replaces its earlier species, which a household can take back. */
function speciesClaims(scan: Scan, readings: Reading[]): Product['species'][] {
  const newestEntry = sourcesOfKind(scan, 'catalogue').at(-1);
  const overruled = scan.corrections.find(({ field }) => field === 'species')?.seen ?? [];
  const standing = readings.filter(
    ({ source }) =>
      (source.kind !== 'catalogue' || source === newestEntry) && !overruled.includes(source.id),
  );
  return [
    ...standing.map(({ product }) => product),
    ...(newestEntry?.listing.disagreeing ?? []),
  ].map(({ species }) => species);
}

/** A correction overrules a figure only in the sources that its author saw. */
function figureClaims({ corrections, sources }: Scan, readings: Reading[]): GivenFigures[] {
  return readings
    .filter(({ source }) => source.kind !== 'model')
    .flatMap(({ source, product, isPart }) => {
      // The photos are also read as one, under the first one's name.
      const isJoint = source.kind === 'photo' && !isPart;
      const givers = isJoint ? sources.filter(({ kind }) => kind === 'photo') : [source];
      const overruled = corrections
        .filter(({ field, seen }) =>
          givers.every(
            (giver) =>
              seen.includes(giver.id) || (giver !== source && giver.product[field] === null),
          ),
        )
        .map(({ field }) => field);
      const rivals = source.kind === 'catalogue' ? source.listing.disagreeing : [];
      return [product, ...rivals].map((each) => figuresIn(each, overruled));
    });
}

function originOf(scan: Scan, [first]: Reading[]): Food['origin'] {
  const photos = sourcesOfKind(scan, 'photo');
  const kind = first?.source.kind;
  if (kind === 'catalogue') return 'catalogue';
  if (kind === 'photo') return 'label-photo';
  if (kind === 'typed' || (!first && scan.listEdits.length > 0)) return 'label-text';
  if (photos.some(({ showsFood }) => showsFood)) return 'food-photo';
  if (!first && sourcesOfKind(scan, 'catalogue').length > 0) return 'catalogue';
  return photos.length > 0 ? 'label-photo' : 'label-text';
}

interface Vouched {
  barcode: string | null;
  sources: { id: string; kind: string }[];
  listEdits: { id: string }[];
  corrections: { field: string; value: unknown; bound: string | null }[];
}

/** What "Matches the pack" vouches for. A catalogue entry that comes later doesn't undo it. */
export function confirmationOf(scan: Vouched, ingredients: string[]): string {
  const own = [...scan.sources.filter(({ kind }) => kind !== 'catalogue'), ...scan.listEdits];
  const corrections = scan.corrections.map(({ field, value, bound }) =>
    fingerprint([field, value, bound]),
  );
  return fingerprint([
    scan.barcode,
    ingredients,
    [...own.map(({ id }) => id), ...corrections].sort(),
  ]);
}

function distrustOf(scan: Scan, entry: SourceOf<'catalogue'>): Food['distrust'] {
  const listings = sourcesOfKind(scan, 'catalogue')
    .filter(({ product }) => listFingerprint(product) === listFingerprint(entry.product))
    .map(({ listing }) => listing);
  if (listings.some(({ source }) => source === 'own-household')) return [];
  if (scan.barcode !== null && isInStoreBarcode(scan.barcode)) return ['in-store-barcode'];
  return listings.some(({ agreeingSources }) => agreeingSources > 1) ? [] : ['unconfirmed-source'];
}

function deriveLabel(scan: Scan): Label {
  const readings = readingsOf(scan);
  const leading = leadingReadings(readings);
  const { otherLists, disputed, ...lists } = shownLists(scan, readings, leading);
  const product = { ...fieldsOf(scan, readings), ...lists };
  const origin = originOf(scan, leading);
  const shown = leading[0]?.source ?? sourcesOfKind(scan, 'catalogue')[0];
  const entry = origin === 'catalogue' && shown?.kind === 'catalogue' ? shown : null;
  const confirmed = scan.confirmation === confirmationOf(scan, product.ingredients);
  return {
    recipe: scan.recipe,
    barcode: scan.barcode,
    origin,
    product,
    distrust: entry && !confirmed ? distrustOf(scan, entry) : [],
    otherLists,
    disputed,
    otherSpecies: speciesBesides(product.species, speciesClaims(scan, readings)),
    otherFigures: figuresBesides(product, figureClaims(scan, readings)),
    confirmed,
    entry,
  };
}

const labels = new WeakMap<Scan, Label>();

/** One pure function of a scan's sources and corrections, whatever order they arrived in. */
export function labelOf(scan: Scan): Label {
  const label = labels.get(scan) ?? deriveLabel(scan);
  labels.set(scan, label);
  return label;
}

export function foodOfScan(scanId: string, scan: Scan & { needsUpdate?: boolean }): Food {
  const { confirmed, entry, product, ...label } = labelOf(scan);
  const estimate =
    scan.acceptsEstimate && product.kcalPerKg === null ? estimateKcalPerKg(product) : null;
  const food = {
    scanId,
    ...label,
    product: { ...product, kcalPerKg: product.kcalPerKg ?? estimate },
    isEnergyEstimated: estimate !== null,
  };
  return scan.needsUpdate ? partlyRead(food) : food;
}
