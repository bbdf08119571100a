import type { Dose, Medicine } from '@pfs/core/diary/medicine/records';
import { instantOf } from '@pfs/core/values/days';
import { newRecord, type NewRecord, type PastDay } from './timeline';

const LAST_CHEW_DAYS_AGO = 19;
const CHEW_WEEKS = 4;
const CHEW_TIME = '09:00';
const TABLET_TIMES = ['07:00', '19:00'];

interface Setting {
  petId: string;
  days: PastDay[];
  ago: (days: number) => PastDay;
  timeZone: string;
}

/** A tablet twice a day, and a flea chew whose flavouring a food trial doesn't allow. */
export function itchyDogsMedicines({ petId, days, ago, timeZone }: Setting): NewRecord[] {
  function given(
    order: Pick<Medicine, 'name' | 'amount' | 'schedule' | 'flavouring'>,
    onDays: PastDay[],
    times: string[],
  ): NewRecord[] {
    const { name, amount, schedule } = order;
    const first = onDays.at(-1) ?? ago(0);
    const course = {
      startDay: first.day,
      scheduledAt: first.around(0).at,
      lastDay: null,
      stoppedAt: null,
    };
    const medicine = newRecord('medicine', {
      ...order,
      ...course,
      petId,
      timeZone,
      instructions: null,
      label: null,
    });
    const copied = { petId, medicineId: medicine.id, name, amount, schedule };
    const doses = onDays.flatMap(({ day, around }) =>
      times.map((time): Dose => ({
        ...copied,
        ...around(parseInt(time)),
        dueAt: instantOf(day, time, timeZone),
        outcome: 'given',
        note: null,
      })),
    );
    return [medicine, ...doses.map((dose) => newRecord('dose', dose))];
  }

  const firstDueOn = ago(LAST_CHEW_DAYS_AGO - 7 * CHEW_WEEKS).day;
  return [
    ...given(
      {
        name: 'Itch tablet',
        amount: '1 tablet',
        schedule: { kind: 'daily', times: TABLET_TIMES },
        flavouring: null,
      },
      days,
      TABLET_TIMES,
    ),
    ...given(
      {
        name: 'Flea chew',
        amount: '1 chew',
        schedule: {
          kind: 'interval',
          count: CHEW_WEEKS,
          unit: 'week',
          firstDueOn,
          time: CHEW_TIME,
        },
        flavouring: 'Beef',
      },
      days.filter(({ daysAgo }) => daysAgo % (7 * CHEW_WEEKS) === LAST_CHEW_DAYS_AGO),
      [CHEW_TIME],
    ),
  ];
}
