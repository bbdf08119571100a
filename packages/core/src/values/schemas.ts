import { z } from 'zod';

export const idSchema = z.uuid();

/** Milliseconds since the Unix epoch, up to the end of the year 9999. */
export const instantSchema = z.int().min(0).max(253_402_300_799_999);

/** A calendar day, `YYYY-MM-DD`. It stays a string so that no time zone can move it. */
export const daySchema = z.iso.date();
export type Day = string;

/** A wall-clock time, `HH:mm`, so that 8 stays 8 through daylight saving. */
export const timeSchema = z.iso.time({ precision: -1 });
