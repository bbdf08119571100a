import { enquiryOf } from '@pfs/core/assistant/enquiry';
import { eatenSources } from '@pfs/core/diary/history/eaten-sources';
import { foodFoundBy } from '@pfs/core/food/reasons';
import { judgeFood } from '@pfs/core/food/verdict';
import { foodWith } from '../../../packages/core/test/sample-foods';
import { loadFeedingToday } from '../src/data/feeding/meals';
import { loadScan } from '../src/data/scans/scan-records';
import { loadRechecks } from '../src/data/trial/history';
import { loadVetReport } from '../src/data/vet-report';

export const TODAY = '2027-01-07';

/** Loads what each screen loads. For every scanned food on it: the sensitivities that it flags. */
export async function loadSurfaces(data, petId) {
  const { records } = data;
  const pet = await records.get('pet', petId);
  const sightings = [];
  const saw = (surface, { scanId }, flagged, mealId = null) =>
    sightings.push({ surface, scanId, flagged, mealId });
  const flaggedIn = (food) => judgeFood(food, pet, TODAY).reasons.map(foodFoundBy);
  const shows = (surface, foods, mealId?) =>
    foods.forEach((food) => saw(surface, food, flaggedIn(food), mealId));

  const scans = await records.foods();
  shows('lists and Compare', scans);
  for (const { id } of scans) {
    shows('Scan Result', [(await loadScan(data, id)).shown.food]);
    const scannedFood = await records.food(id);
    const asked = enquiryOf('?', {
      pet,
      scannedFood,
      meals: [],
      symptoms: [],
      medicines: [],
      messages: [],
      now: 0,
      timeZone: 'UTC',
    });
    saw('the assistant', scannedFood, flaggedIn(foodWith(asked.pet.scannedFood)));
  }

  const { plan, usual } = await loadFeedingToday(records, pet, TODAY, 'UTC');
  shows('the plan', plan.portions);
  shows('the card', usual ?? []);
  const trials = await records.list('trial', { petId });
  const openTrials = trials.filter(({ endedAt }) => endedAt === null);
  shows(
    'a trial',
    trials.flatMap(({ foods }) => foods),
  );

  const rechecks = await loadRechecks(records, pet, pet.sensitivities, TODAY, 'UTC');
  const tagsWhere = (holds) => rechecks.filter(holds).map(({ tag }) => tag);
  for (const food of [
    ...plan.portions,
    ...openTrials.flatMap(({ foods }) => foods),
    ...scans.filter(({ saved }) => saved),
  ]) {
    saw(
      'the re-check',
      food,
      tagsWhere(({ foods }) => foods.some((found) => found.food.scanId === food.scanId)),
    );
  }

  const report = await loadVetReport(
    data,
    { pet, today: TODAY, firstDay: TODAY, lastDay: TODAY },
    'UTC',
  );
  const notRuledOutBy = ({ neverLogged }) =>
    pet.sensitivities.filter(
      (tag) => !neverLogged.some(({ name, mayHideCount }) => name === tag && mayHideCount === 0),
    );
  const eaten = eatenSources(await records.menus({ petId }), pet.species);
  for (const { id, foods } of await records.list('meal', { petId })) {
    shows('a meal', foods, id);
    for (const food of foods) {
      saw(
        'the re-check of meals',
        food,
        tagsWhere(({ lastEaten }) => lastEaten.length > 0),
        id,
      );
      saw('Foods eaten', food, notRuledOutBy(eaten), id);
      saw('the PDF', food, notRuledOutBy(report.present.eaten), id);
    }
  }
  return { pet, scans, plan, openTrials, rechecks, eaten, sightings };
}
