import { randomUUID } from 'node:crypto';
import { addTypedLabel } from '@pfs/core/reading/scan/add-source';
import { correctFields } from '@pfs/core/reading/scan/corrections';
import { newScan } from '@pfs/core/reading/scan/scan';
import type { Species } from '@pfs/core/values/species';
import { SAMPLE_PRODUCTS, type SampleProduct } from '../../samples/products';
import { itchyDogsMedicines } from './medicines';
import { catStory, dogStory } from './stories';
import { newRecord, pastDay, type NewRecord } from './timeline';

const NAMES = ['Biscuit', 'Miso', 'Pepper', 'Olive', 'Waffle', 'Tofu'];
const STORIES = { dog: dogStory, cat: catStory };

interface HistoryOptions {
  /** Dogs and cats in turn. */
  pets: number;
  days: number;
  now: number;
  timeZone: string;
}

/** A household's made-up records, up to `now`. Each pet comes before its own records. */
export function generateHistory({ now, timeZone, ...size }: HistoryOptions): NewRecord[] {
  const ago = (daysAgo: number) => pastDay(daysAgo, now, timeZone);
  const days = Array.from({ length: size.days }, (_day, daysAgo) => ago(daysAgo));
  const pets = Array.from({ length: size.pets }, (_pet, index) => {
    const species: Species = index % 2 === 0 ? 'dog' : 'cat';
    return { petId: randomUUID(), name: NAMES[index] ?? `Pet ${index + 1}`, species };
  });

  function savedScan(sample: SampleProduct, madeFor: Species, daysAgo: number) {
    const { name, brand, barcode, label } = sample;
    const createdAt = ago(daysAgo).around(16).at;
    const petIds = pets.filter(({ species }) => species === madeFor).map(({ petId }) => petId);
    const blank = newScan({ createdAt, petIds, barcode, saved: true });
    const typed = addTypedLabel(blank, label, { id: randomUUID(), at: createdAt });
    return newRecord('scan', correctFields(typed, { name, brand }));
  }

  const scans = {
    lambKibble: savedScan(SAMPLE_PRODUCTS.lambKibble, 'dog', size.days),
    salmonKibble: savedScan(SAMPLE_PRODUCTS.salmonKibble, 'cat', size.days),
    meatyPouch: savedScan(SAMPLE_PRODUCTS.meatyPouch, 'cat', size.days),
    chickenPate: savedScan(SAMPLE_PRODUCTS.chickenPate, 'cat', 40),
    chickenKibble: savedScan(SAMPLE_PRODUCTS.chickenKibble, 'dog', 25),
    venisonKibble: savedScan(SAMPLE_PRODUCTS.venisonKibble, 'dog', 12),
    duckKibble: savedScan(SAMPLE_PRODUCTS.duckKibble, 'dog', 14),
  };
  const stories = pets.flatMap(({ species, ...pet }) =>
    STORIES[species]({ ...pet, days, ago, scans }),
  );
  const medicines = pets
    .filter(({ species }) => species === 'dog')
    .flatMap(({ petId }) => itchyDogsMedicines({ petId, days, ago, timeZone }));
  return [
    ...Object.values(scans),
    ...[...stories, ...medicines].filter(
      ({ fields }) => !('at' in fields) || (fields.at ?? 0) <= now,
    ),
  ];
}
