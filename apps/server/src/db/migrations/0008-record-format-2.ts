import type { Cells } from '@pfs/core/sync/cells';
import { upgradeCells, UPGRADED_TYPES } from '@pfs/core/sync/upgrade/format-1';
import { sql, type Kysely } from 'kysely';

interface Row {
  household: string;
  type: string;
  id: string;
  cells: string;
}

/** Rows keep their versions: each device converts its own copy to the same cells, and pulls nothing. */
export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    declare old_records cursor for
    select household_id as household, type, id, cells from records
    where type in (${sql.join(UPGRADED_TYPES.map((type) => sql.lit(type)))}) and cells is not null
  `.execute(db);

  for (;;) {
    const { rows } = await sql<Row>`fetch 200 from old_records`.execute(db);
    if (rows.length === 0) break;
    const upgraded = rows.map((row) => {
      const cells = JSON.stringify(upgradeCells(row.type, JSON.parse(row.cells) as Cells));
      return { ...row, cells, growth: Buffer.byteLength(cells) - Buffer.byteLength(row.cells) };
    });
    await sql`
      with upgraded as (
        select * from json_to_recordset(${JSON.stringify(upgraded)})
          as (household uuid, type text, id uuid, cells text, growth integer)
      ),
      written as (
        update records set cells = upgraded.cells from upgraded
        where (household_id, records.type, records.id) = (household, upgraded.type, upgraded.id)
      )
      update sync_commits set stored_bytes = stored_bytes + growth
      from (select household, sum(growth) as growth from upgraded group by household) as grown
      where household_id = household
        and number = (select max(number) from sync_commits where household_id = household)
    `.execute(db);
  }
  await sql`close old_records`.execute(db);
}
