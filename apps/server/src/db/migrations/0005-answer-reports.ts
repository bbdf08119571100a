import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table answer_reports (
      user_id uuid not null references users on delete cascade,
      answer_id uuid not null,
      reason text not null,
      question text not null,
      answer text not null,
      reported_at bigint not null,
      expires_at bigint not null,
      primary key (user_id, answer_id)
    );
  `.execute(db);
}
