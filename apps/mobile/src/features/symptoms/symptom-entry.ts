import { sortedSigns, symptomSchema, type Symptom } from '@pfs/core/diary/symptoms/symptom';
import { momentAt } from '@pfs/core/values/moment';
import { noteField } from '../../fields/note-field';
import { whenField, whenOf, type When } from '../../fields/when-field';
import type { Photo } from '../../ports/imaging';

interface SymptomEntry extends Pick<Symptom, 'signs' | 'severity' | 'stool' | 'photoId'> {
  when: When;
  note: string;
  /** Stored only on Save, so that a form that is given up leaves no photo behind. */
  newPhoto: Photo | null;
}

export function symptomEntryOf(saved: Symptom | null, now: number, timeZone: string): SymptomEntry {
  const { signs = [], severity = 1, stool = null, note, photoId = null } = saved ?? {};
  return {
    signs: sortedSigns(signs),
    severity,
    stool,
    when: whenOf(saved ?? momentAt(now, timeZone), timeZone),
    note: note ?? '',
    photoId,
    newPhoto: null,
  };
}

export function symptomFormSchema(timeZone: string, now: () => number) {
  return symptomSchema
    .pick({ signs: true, severity: true, stool: true, photoId: true })
    .extend({ when: whenField(timeZone, now), note: noteField })
    .refine(({ signs, stool }) => signs.length > 0 || stool !== null, {
      path: ['signs'],
      message: 'Choose a sign, or score the stool',
    })
    .transform(({ when, ...seen }) => ({ ...when, ...seen }));
}
