import { CompiledQuery } from 'kysely';
import type pg from 'pg';
import type { Db } from '../../db/database';

export interface Statement {
  name: string;
  text: string;
}

export type Run = <Row extends object>(statement: Statement, values: unknown[]) => Promise<Row[]>;

/** Each connection prepares a statement once, which is most of the time that a small sync takes. */
export function onPool(pool: pg.Pool): Run {
  return async <Row extends object>(statement: Statement, values: unknown[]) =>
    (await pool.query<Row>({ ...statement, values })).rows;
}

export function within(transaction: Db): Run {
  return async <Row extends object>({ text }: Statement, values: unknown[]) =>
    (await transaction.executeQuery<Row>(CompiledQuery.raw(text, values))).rows;
}
