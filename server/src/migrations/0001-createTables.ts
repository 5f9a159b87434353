import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      password_hash text not null,
      is_confirmed boolean not null default false,
      signed_up_at timestamptz not null,
      used_bytes integer not null default 0,
      file_count integer not null default 0
    );

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      refresh_counter integer not null default 0,
      refreshed_at timestamptz not null
    );
    create index on sessions (user_id);

    create table codes (
      user_id uuid not null references users on delete cascade,
      purpose text not null,
      code_hmac text not null,
      attempt_count integer not null,
      expires_at timestamptz not null,
      primary key (user_id, purpose)
    );

    create table rate_limits (
      key text primary key,
      count integer not null,
      expires_at timestamptz not null
    );

    -- The "C" collation orders keys by byte, which makes a prefix a range of the primary key.
    create table files (
      user_id uuid not null references users on delete cascade,
      key text collate "C" not null,
      etag text not null,
      size_bytes integer not null,
      updated_at timestamptz not null,
      content_id uuid unique,
      primary key (user_id, key)
    );

    create table file_chunks (
      content_id uuid not null,
      chunk_index integer not null,
      user_id uuid not null references users on delete cascade,
      data bytea not null,
      created_at timestamptz not null,
      primary key (content_id, chunk_index)
    );
    create index on file_chunks (user_id);
    -- Most stored bytes are ZIP or PNG data, which a second compression does not shrink.
    alter table file_chunks alter column data set storage external;
  `.execute(database);
}
