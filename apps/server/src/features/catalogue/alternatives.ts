import { MAX_ALTERNATIVES, type findAlternatives } from '@pfs/core/api/catalogue';
import type pg from 'pg';
import type { z } from 'zod';
import { CALLER_COLUMNS, type CallerRow } from '../../http/access';
import { JOIN_IMPORTED, VERSION_COLUMNS, type VersionsRow } from './look-up';
import { fitQuery, shelfName } from './trait-index';

type Row = CallerRow & VersionsRow & { barcode: string };

/** Bounds the work for a pet that nothing fits. */
const MAX_TRIED = 2000;

/** The subquery keeps the planner to the shelf's order, in which it can stop at the first fits. */
const fitsOn = (shelf: string) => `
  select barcode, rank from (
    select barcode, rank from catalogue_shelves
    where shelf = ${shelf} order by rank, barcode limit ${MAX_TRIED}
  ) tried
  where barcode <> all($5)
    and (select traits @@ $4 from catalogue_index where barcode = tried.barcode)`;

const ALTERNATIVES = `
  select ${CALLER_COLUMNS}, sought.barcode, ${VERSION_COLUMNS}
  from callers left join (
    select barcode, rank, false as abroad from (${fitsOn('$2')}) home
    union all
    select barcode, rank, true from (${fitsOn('$3')}) anywhere
    where (
      select count(*) from catalogue_shelves
      where (shelf, rank, barcode) = ($2, anywhere.rank, anywhere.barcode)
    ) = 0
    limit ${MAX_ALTERNATIVES}
  ) sought on true ${JOIN_IMPORTED}
  where session_id = $1
  order by abroad, rank, sought.barcode`;

export async function readAlternatives(
  pool: pg.Pool,
  sessionId: string,
  { species, kind, fits, country, except }: z.output<typeof findAlternatives.input>,
): Promise<(CallerRow & { found: Row[] }) | undefined> {
  const shelves = [shelfName(species, kind, country), shelfName(species, kind, '')];
  const { rows } = await pool.query<Row>({
    name: 'find-alternatives',
    text: ALTERNATIVES,
    values: [sessionId, ...shelves, fitQuery({ species, sensitivities: fits }), except],
  });
  return rows[0] && { ...rows[0], found: rows };
}
