import { blankPlan } from '@pfs/core/diary/feeding/plan';
import { namedFood } from '@pfs/core/food/food';
import { scanWith } from '../../../packages/core/test/sample-foods';
import { sampleDose, sampleMedicine } from '../../../packages/core/test/sample-medicines';
import { twoPouches } from '../../../packages/core/test/sample-plans';
import { sampleMeal, samplePet, sampleSymptom } from '../../../packages/core/test/sample-records';

const nameOf = ({ product }) => product.name;
const idOf = ({ id }) => id;
const startDay = '2027-01-01';

/**
 * For every type of record: a new one, an edit that gives a field a value of its own for each
 * serial, and, if it has a field of several cells, how to make and recognise a member of that.
 */
export const RECORD_SAMPLES = {
  pet: {
    create: () => samplePet(),
    edit: (serial) => ({ name: `Name ${serial}` }),
    members: { field: 'sensitivities', make: (key) => key, keyOf: (tag) => tag },
  },
  scan: {
    create: () => ({ ...scanWith({}), sources: [] }),
    edit: (serial) => ({ recipe: `Recipe ${serial}` }),
    members: { field: 'sources', make: (id) => ({ ...scanWith({}).sources[0], id }), keyOf: idOf },
  },
  keptFood: {
    create: () => ({ versions: [{ id: 'first', at: 0, evidence: [], food: namedFood('First') }] }),
    members: {
      field: 'versions',
      make: (id) => ({ id, at: 0, evidence: [], food: namedFood(id) }),
      keyOf: idOf,
    },
  },
  plan: {
    create: blankPlan,
    edit: (serial) => ({ kcalTarget: 100 + serial }),
    members: {
      field: 'fixedFoods',
      make: (name) => ({ ...twoPouches(900), ...namedFood(name) }),
      keyOf: nameOf,
    },
  },
  meal: {
    create: (petId) => sampleMeal(petId),
    edit: (serial) => ({ note: `Note ${serial}` }),
    members: {
      field: 'foods',
      make: (name) => ({ ...namedFood(name), amount: { grams: 10 }, kcalPerKg: null }),
      keyOf: nameOf,
    },
  },
  symptom: {
    create: (petId) => sampleSymptom(petId),
    edit: (serial) => ({ note: `Note ${serial}` }),
  },
  care: {
    create: (petId) => ({ petId, at: 0, detail: { kind: 'walk', minutes: 5, distanceKm: null } }),
    edit: (serial) => ({ at: serial }),
  },
  medicine: {
    create: (petId) => sampleMedicine(petId),
    edit: (serial) => ({ amount: `${serial} units` }),
  },
  dose: {
    create: (petId) => sampleDose(sampleMedicine(petId), 0),
    edit: (serial) => ({ note: `Note ${serial}` }),
  },
  chat: {
    create: (petId) => ({ petId, at: 0, role: 'user', text: 'Hello' }),
    edit: (serial) => ({ text: `Text ${serial}` }),
  },
  trial: {
    create: (petId) => ({
      petId,
      createdAt: 0,
      startDay,
      lengthDays: 56,
      foods: [namedFood('Rabbit')],
      endedAt: null,
    }),
    edit: (serial) => ({ lengthDays: 60 + serial }),
    members: { field: 'foods', make: namedFood, keyOf: nameOf },
  },
  itchScore: {
    create: (petId) => ({ petId, day: startDay, score: 5 }),
    edit: (serial) => ({ day: `${2030 + serial}-01-01` }),
  },
  challenge: {
    create: (petId) => ({ petId, startDay, food: namedFood('Egg'), stoppedAt: null, kept: false }),
    edit: (serial) => ({ stoppedAt: serial }),
  },
  vet: {
    create: () => ({ name: 'The vet', phone: '01632 960000' }),
    edit: (serial) => ({ name: `Vet ${serial}` }),
  },
};

export function memberKeysOf(type, record): string[] {
  const { field, keyOf } = RECORD_SAMPLES[type].members ?? {};
  return field ? record[field].map(keyOf) : [];
}
