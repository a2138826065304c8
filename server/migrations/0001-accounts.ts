export const statements = `
create type user_role as enum ('member', 'moderator');
create type user_status as enum ('active', 'suspended', 'deleted');
create type dm_policy as enum ('everyone', 'followsAndMatches', 'matchesOnly', 'none');
create type media_type as enum ('photo', 'video', 'voice');

-- A deleted user keeps an empty row, so that a partner's thread still has two members.
create table users (
  id uuid primary key default gen_random_uuid(),
  auth_id text,
  email text,
  role user_role not null default 'member',
  status user_status not null default 'active',
  suspended_at timestamptz,
  suspended_until timestamptz,
  suspension_reason text,
  created_at timestamptz not null
);
-- Partial, so that PostgreSQL does not treat auth_id as a key. Updating a key would block the
-- foreign key checks of transactions that hold a conversation lock, and deadlock with them.
create unique index on users (auth_id) where auth_id is not null;
create index on users (suspended_until) where status = 'suspended';
create index on users (suspended_at, id) where status = 'suspended';

-- Carries a suspension across the deletion of its account.
create table suspension_holds (
  auth_id_hash text primary key,
  reason text not null,
  suspended_until timestamptz
);

create table auth_tokens (
  id uuid primary key default gen_random_uuid(),
  token_hash text not null unique,
  user_id uuid not null references users,
  expires_at timestamptz not null
);
create index on auth_tokens (user_id);

create table sign_in_codes (
  id integer primary key generated always as identity,
  email_hash text not null,
  code_hash text not null,
  attempt_count integer not null default 0,
  is_used boolean not null default false,
  created_at timestamptz not null
);
create index on sign_in_codes (email_hash, id);

-- The layout that rate-limiter-flexible expects.
create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);

create table media (
  key text primary key,
  owner_id uuid not null references users,
  type media_type not null,
  content_type text not null,
  bytes integer not null,
  duration_ms integer,
  width integer,
  height integer,
  has_thumbnail boolean not null,
  placeholder text,
  waveform smallint[],
  is_attached boolean not null default false,
  created_at timestamptz not null
);
create index on media (owner_id);
create index on media (created_at) where not is_attached;

create table profiles (
  user_id uuid primary key references users,
  display_name text not null,
  photo_key text references media on delete set null,
  birth_year integer not null,
  anonymous_handle text not null unique,
  is_anonymous boolean not null default true,
  dm_policy dm_policy not null default 'everyone',
  bio text not null default '',
  sends_read_receipts boolean not null default true,
  hides_offensive_words boolean not null default true,
  notifies_direct_messages boolean not null default true,
  notifies_matches boolean not null default true,
  notifies_reveals boolean not null default true,
  terms_accepted_at timestamptz not null
);
create index on profiles (photo_key) where photo_key is not null;

-- One row for each user and server process, identified by the pid of its LISTEN connection.
create unlogged table socket_connections (
  user_id uuid not null,
  listener_pid integer not null,
  closed_at timestamptz,
  primary key (user_id, listener_pid)
);
create index on socket_connections (listener_pid) where closed_at is null;
create index on socket_connections (closed_at) where closed_at is not null;
`;
