import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      display_name text not null,
      backup_on boolean not null default true,
      created_at bigint not null
    );

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      expires_at bigint not null
    );
    create index on sessions (user_id);

    create table erased_sessions (
      id uuid primary key,
      expires_at bigint not null
    );

    create table emailed_codes (
      id uuid primary key,
      email text not null,
      purpose text not null,
      code_digest text not null,
      tries integer not null default 0,
      identity_to_link jsonb,
      expires_at bigint not null
    );
    create index on emailed_codes (email);

    create table social_identities (
      issuer text not null,
      subject text not null,
      provider text not null,
      sealed_refresh_token text,
      user_id uuid not null references users on delete cascade,
      primary key (issuer, subject)
    );
    create index on social_identities (user_id);

    create table social_flows (
      state text primary key,
      nonce text not null,
      code_verifier text not null,
      provider text not null,
      return_to text not null,
      secret_digest text not null,
      expires_at bigint not null
    );

    create table social_returns (
      code_digest text primary key,
      secret_digest text not null,
      claim jsonb not null,
      expires_at bigint not null
    );

    create table households (
      id uuid primary key default gen_random_uuid(),
      name text not null,
      owner_id uuid not null references users,
      invite_code text unique,
      invite_expires_at bigint
    );
    create index on households (owner_id);

    create table memberships (
      user_id uuid primary key references users,
      household_id uuid not null references households,
      joined_at bigint not null,
      seniority bigint generated always as identity
    );
    create index on memberships (household_id);

    create table entitlements (
      source text not null,
      reference text not null,
      user_id uuid not null references users on delete cascade,
      expires_at bigint not null,
      next_check_at bigint,
      primary key (source, reference)
    );
    create index on entitlements (user_id) include (expires_at);
    create index on entitlements (next_check_at);

    create table revocation_jobs (
      sealed_refresh_token text primary key,
      provider text not null,
      run_at bigint not null,
      expires_at bigint not null
    );

    create table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );

    create view callers as
    select
      sessions.id as session_id,
      sessions.expires_at as session_expires_at,
      sessions.user_id,
      memberships.household_id,
      (
        select max(expires_at) from entitlements
        where user_id in (sessions.user_id, households.owner_id)
      ) as pro_until
    from sessions
    left join memberships on memberships.user_id = sessions.user_id
    left join households on households.id = memberships.household_id;
  `.execute(db);
}
