import { sql, type Expression } from 'kysely';

export interface PhotoKey {
  householdId: string;
  id: string;
}

export function mediaPrefixOf(householdId: string): string {
  return `households/${householdId}`;
}

export function mediaKeyOf({ householdId, id }: PhotoKey): string {
  return `${mediaPrefixOf(householdId)}/${id}.jpg`;
}

type Uuid = string | Expression<string>;

export function isNamedByRecord(householdId: Uuid, photoId: Uuid) {
  return sql<boolean>`exists (
    select from records
    where records.household_id = ${householdId} and photo_ids @> array[${photoId}::uuid])`;
}
