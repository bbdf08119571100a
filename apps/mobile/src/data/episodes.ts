import { episodesOf, type Episode } from '@pfs/core/diary/symptoms/episodes';
import type { RecordQuery, Records } from './household-data';

/** Reactions to meals and symptoms alike, oldest first. */
export async function loadEpisodes(
  records: Records,
  query: Pick<RecordQuery, 'petId' | 'from' | 'to'>,
): Promise<Episode[]> {
  const [meals, symptoms] = await Promise.all([
    records.list('meal', { ...query, kind: 'reaction' }),
    records.list('symptom', query),
  ]);
  return episodesOf({ meals, symptoms });
}
