import type { CareDetail } from '@pfs/core/diary/care/care';
import type { Amount, Size } from '@pfs/core/diary/feeding/amount';
import { switchingTo } from '@pfs/core/diary/feeding/food-switch';
import type { Meal, MealFood } from '@pfs/core/diary/feeding/meal';
import { blankPlan, newMainFood } from '@pfs/core/diary/feeding/plan';
import { DEFAULT_TRIAL_DAYS } from '@pfs/core/diary/trial/records';
import { namedFood } from '@pfs/core/food/food';
import type { Pet } from '@pfs/core/pets/pet';
import { foodOfScan } from '@pfs/core/reading/scan/label';
import { addMonths } from '@pfs/core/values/days';
import type { Moment } from '@pfs/core/values/moment';
import { newRecord, type NewRecord, type PastDay } from './timeline';

interface Setting {
  petId: string;
  name: string;
  days: PastDay[];
  ago: (days: number) => PastDay;
  scans: Record<'lambKibble' | 'venisonKibble' | 'salmonKibble' | 'meatyPouch', NewRecord<'scan'>>;
}

const TRIAL_BEGAN_DAYS_AGO = 11;
const SLIP_DAYS_AGO = 4;
const GOAL_SET_DAYS_AGO = 44;
const SWITCH_BEGAN_DAYS_AGO = 2;
const WEEKLY_LOSS = 0.014;

const ADULT = {
  neutered: true,
  breeding: 'none',
  roughBirthDate: null,
  adultWeightKg: null,
  weightGoal: null,
  activity: 'normal',
  bodyScore: 5,
  limits: [],
  prescriptions: [],
  mealsPerDay: 2,
  photoId: null,
} satisfies Partial<Pet>;

function served({ id, fields }: NewRecord<'scan'>, amount: Amount): MealFood {
  const food = foodOfScan(id, fields);
  return { ...food, amount, kcalPerKg: food.product.kcalPerKg, usualKcalPerKg: null };
}

function planned({ id, fields }: NewRecord<'scan'>) {
  return { ...foodOfScan(id, fields), kcalPerKg: null };
}

function recorder({ petId, ago }: Setting) {
  const care = (moment: Moment, detail: CareDetail) =>
    newRecord('care', { petId, ...moment, detail });
  return {
    care,
    meal: (moment: Moment, foods: MealFood[], observed?: Partial<Meal>) =>
      newRecord('meal', {
        petId,
        ...moment,
        foods,
        eatenShare: 1,
        reaction: null,
        note: null,
        ...observed,
      }),
    vaccination: (name: string, daysAgo: number, lastsMonths: number) => {
      const { day, around } = ago(daysAgo);
      return care(around(12), {
        kind: 'vaccination',
        name,
        givenOn: day,
        dueOn: addMonths(day, lastsMonths),
      });
    },
  };
}

/** Weekly, wandering a little, and ending at the pet's present weight. */
function weighings(setting: Setting, { weightKg, weightGoal }: Pet): NewRecord[] {
  return setting.days
    .filter(({ daysAgo }) => daysAgo % 7 === 2)
    .map(({ daysAgo, around }) => {
      const dietWeeks = (Math.min(daysAgo, GOAL_SET_DAYS_AGO) - 2) / 7;
      const trend = weightGoal
        ? (1 - WEEKLY_LOSS) ** -dietWeeks - 1
        : 0.02 * Math.sin((daysAgo - 2) / 40);
      const drift = trend + 0.003 * Math.sin(daysAgo - 2);
      return recorder(setting).care(around(9), {
        kind: 'weight',
        weightKg: Number((weightKg * (1 + drift)).toFixed(2)),
      });
    });
}

function dogDay(setting: Setting, { daysAgo, day, around }: PastDay): NewRecord[] {
  const { meal, care } = recorder(setting);
  const inTrial = daysAgo <= TRIAL_BEGAN_DAYS_AGO;
  const bowl = [
    inTrial
      ? served(setting.scans.venisonKibble, { grams: 88 })
      : served(setting.scans.lambKibble, { grams: daysAgo > GOAL_SET_DAYS_AGO ? 151 : 87 }),
  ];
  const itched: Partial<Meal> = {
    reaction: { kind: 'itching', severity: 2 },
    note: 'Licked his paws all evening.',
  };
  const minutes = 30 + ((daysAgo * 3) % 7) * 5;
  const score = 5 + Math.round((3 * daysAgo) / TRIAL_BEGAN_DAYS_AGO);
  const cheese = {
    ...namedFood('Cheese'),
    amount: { grams: 15 },
    kcalPerKg: null,
    usualKcalPerKg: null,
  };
  return [
    meal(around(7), bowl),
    care(around(8), { kind: 'walk', minutes, distanceKm: Math.round(minutes * 0.8) / 10 }),
    // Today's supper is left for the reader to log.
    ...(daysAgo > 0 ? [meal(around(18), bowl, daysAgo % 9 === 0 ? itched : {})] : []),
    ...(inTrial && daysAgo > 0
      ? [newRecord('itchScore', { petId: setting.petId, day, at: around(20).at, score })]
      : []),
    ...(daysAgo === SLIP_DAYS_AGO
      ? [meal(around(13), [cheese], { note: 'Taken from the table.' })]
      : []),
  ];
}

/** An itchy dog, losing weight and in the second week of a food trial. */
export function dogStory(setting: Setting): NewRecord[] {
  const { petId, name, days, ago, scans } = setting;
  const { vaccination } = recorder(setting);
  const trialFood = scans.venisonKibble;
  const pet: Pet = {
    ...ADULT,
    name,
    species: 'dog',
    sex: 'male',
    birthDate: ago(days.length + 1500).day,
    weightKg: 20,
    weightGoal: { weightKg: 18, startDay: ago(GOAL_SET_DAYS_AGO).day },
    bodyScore: 6,
    sensitivities: ['chicken'],
  };
  return [
    newRecord('pet', pet, petId),
    newRecord('plan', { ...blankPlan(petId), mainFood: newMainFood(planned(trialFood)) }, petId),
    newRecord('trial', {
      petId,
      createdAt: ago(TRIAL_BEGAN_DAYS_AGO).around(6).at,
      startDay: ago(TRIAL_BEGAN_DAYS_AGO).day,
      startedAt: ago(TRIAL_BEGAN_DAYS_AGO).around(6).at,
      lengthDays: DEFAULT_TRIAL_DAYS,
      foods: [foodOfScan(trialFood.id, trialFood.fields)],
      endedAt: null,
    }),
    newRecord('symptom', {
      petId,
      ...ago(SLIP_DAYS_AGO - 2).around(10),
      signs: ['red-skin', 'wind'],
      severity: 2,
      stool: 'loose',
      note: 'Pink belly, two days after the cheese.',
      photoId: null,
    }),
    vaccination('DHPP', 420, 36),
    vaccination('Leptospirosis', 55, 12),
    ...weighings(setting, pet),
    ...days.flatMap((day) => dogDay(setting, day)),
  ];
}

/** A cat on pouches and kibble, halfway to another kibble, with a booster coming up. */
export function catStory(setting: Setting): NewRecord[] {
  const { petId, name, days, ago, scans } = setting;
  const { meal, vaccination } = recorder(setting);
  const [kibble, pouch] = [scans.salmonKibble, scans.meatyPouch];
  const pet: Pet = {
    ...ADULT,
    name,
    species: 'cat',
    sex: 'female',
    birthDate: ago(days.length + 2200).day,
    roughBirthDate: ago(days.length + 2200).day,
    weightKg: 4.2,
    sensitivities: [],
    limits: [{ nutrient: 'phosphorus', side: 'ceiling', value: 250, unit: 'mg-per-100-kcal' }],
  };
  const size: Size = { unit: 'pouch', kcal: null, grams: 85 };
  const pouches = { ...planned(pouch), acceptsEstimate: true, perDay: { count: 2, size } };
  const dental = { ...namedFood('Dental kibble'), kcalPerKg: 3700 };
  const bowl = (daysAgo: number): MealFood[] => {
    const newGrams = [7, 4, 4][daysAgo] ?? 0;
    return [
      served(kibble, { grams: 14 - newGrams }),
      ...(newGrams > 0 ? [{ ...dental, amount: { grams: newGrams }, usualKcalPerKg: null }] : []),
      served(pouch, { count: 1, size }),
    ];
  };
  const plan = { ...blankPlan(petId), fixedFoods: [pouches] };
  const change = {
    from: newMainFood(planned(kibble)),
    startDay: ago(SWITCH_BEGAN_DAYS_AGO).day,
    lengthDays: 7,
  };
  const wasSick: Partial<Meal> = {
    reaction: { kind: 'vomiting', severity: 1 },
    note: 'Ate very fast.',
  };
  return [
    newRecord('pet', pet, petId),
    newRecord('plan', { ...plan, ...switchingTo(newMainFood(dental), change, plan) }, petId),
    vaccination('FVRCP', 353, 12),
    ...weighings(setting, pet),
    ...days.flatMap(({ daysAgo, around }) => [
      meal(around(7), bowl(daysAgo), daysAgo % 37 === 3 ? wasSick : {}),
      ...(daysAgo > 0
        ? [meal(around(19), bowl(daysAgo), daysAgo % 23 === 1 ? { eatenShare: 0.5 } : {})]
        : []),
    ]),
  ];
}
