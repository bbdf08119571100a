import type { Migration } from './migrate';
import { upgradeFormat1 } from './upgrade-format-1';

/** A database's `user_version` counts the steps that it has had. Only append to a released list. */
export const MIGRATIONS: Migration[] = [
  `
  create table households (
    key integer primary key,
    id text not null unique,
    cursor text,
    clock_offset_ms integer not null default 0,
    synced_at integer
  ) strict;

  -- A deleted row keeps its cells only while the delete can be undone.
  create table records (
    household integer not null,
    type text not null,
    id text not null,
    author_id text,
    state text not null,
    deleted integer not null,
    updated_at integer not null,
    pet_id text,
    kind text,
    time integer not null,
    barcode text,
    photo_ids text,
    cells text,
    unique (household, type, id)
  ) strict;

  create index records_by_time on records (household, type, time, id) where deleted = 0;
  create index records_by_pet on records (household, type, pet_id, time, id)
    where deleted = 0 and pet_id is not null;
  create index records_by_kind on records (household, type, kind, time, id)
    where deleted = 0 and kind is not null;
  create index records_by_pet_and_kind on records (household, type, pet_id, kind, time, id)
    where deleted = 0 and pet_id is not null and kind is not null;
  create index records_by_barcode on records (household, type, barcode, time, id)
    where deleted = 0 and barcode is not null;
  create index records_with_photos on records (household, photo_ids) where photo_ids is not null;
  create index held_deletes on records (household, deleted) where deleted = 1 and cells is not null;
  create index outbox on records (household, state) where state <> 'synced';

  create table uploads (
    household integer not null,
    photo_id text not null,
    type text not null,
    id text not null,
    primary key (household, photo_id, type, id)
  ) strict, without rowid;

  create table local_values (
    collection text not null,
    key text not null,
    value text not null,
    primary key (collection, key)
  ) strict;
  `,
  `
  alter table records add column menu text;
  -- How much of the row this version can read. Any but 'whole' is indexed again at each start.
  alter table records add column readable text not null default 'none';
  -- A scan's derived food, and the edition of the reader that derived it.
  alter table records add column food text;
  alter table records add column food_edition text;

  create index records_by_menu on records (household, type, pet_id, menu, time, deleted)
    where deleted = 0 and menu is not null;
  create index records_of_newer_apps on records (household, type, id)
    where readable <> 'whole' and cells is not null;
  `,
  upgradeFormat1,
];
