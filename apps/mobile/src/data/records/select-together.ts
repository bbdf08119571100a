import type { SqlValue } from '../../ports/storage';
import type { Rows } from '../database/household-copy';
import { fromRow, type LocalRecord, type RecordRow } from './record-rows';

interface Batch {
  asks: SqlValue[][];
  answers: Promise<(RecordRow & { ask: number })[]>;
}

const openBatches = new WeakMap<Rows, Map<string, Batch>>();

/** Runs `clauses` once for each list of parameters. A cross join keeps each one's order. */
function statementFor(clauses: string): string {
  let place = 0;
  const forEachAsk = clauses.replace(/\?(?!1)/g, () => `(ask.value ->> ${place++})`);
  return `select ask.key as ask, records.type, records.id, author_id as authorId, state, cells
    from json_each(?2) as ask
    cross join json_each((select json_group_array(place) from (
      select rowid as place from records where household = ?1 and ${forEachAsk}))) as found
    cross join records on records.rowid = found.value`;
}

function batchFor(rows: Rows, clauses: string): Batch {
  const batches = openBatches.get(rows) ?? new Map<string, Batch>();
  const open = batches.get(clauses);
  if (open) return open;

  const asks: Batch['asks'] = [];
  const answers: Batch['answers'] = Promise.resolve().then(() => {
    batches.delete(clauses);
    return rows.query(statementFor(clauses), [rows.household, JSON.stringify(asks)]);
  });
  openBatches.set(rows, batches.set(clauses, { asks, answers }));
  return { asks, answers };
}

/** Each pet's card asks the same things at the same moment, so those go as one statement. */
export async function selectTogether(
  rows: Rows,
  clauses: string,
  parameters: SqlValue[],
): Promise<LocalRecord[]> {
  const { asks, answers } = batchFor(rows, clauses);
  const own = asks.push(parameters) - 1;
  return (await answers).filter(({ ask }) => ask === own).map(fromRow);
}
