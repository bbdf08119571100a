import type { z } from 'zod';
import type { DeviceNotes } from '../../ports/device';

/** Storage that is full or blocked must not stop anyone from signing in or out. */
export function deviceNote<Value>(notes: DeviceNotes, key: string, schema: z.ZodType<Value>) {
  return {
    read(): Value | null {
      try {
        return schema.nullable().parse(JSON.parse(notes.getItem(key) ?? 'null'));
      } catch {
        return null;
      }
    },
    write(value: Value | null): void {
      try {
        notes.setItem(key, JSON.stringify(value));
      } catch {
        // The note keeps its earlier value.
      }
    },
  };
}
