import type { Day } from '@pfs/core/values/schemas';
import type { Formats } from '../text/formats';
import { createRequiredContext } from '../ui/required-context';

export const [FormatsContext, useFormats] = createRequiredContext<Formats>('Formats');

/** The day in the phone's time zone. It turns over while the app stays open. */
export const [TodayContext, useToday] = createRequiredContext<Day>('Today');
