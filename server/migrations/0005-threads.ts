export const statements = `
create type thread_origin as enum ('match', 'follow');

create table threads (
  id uuid primary key references conversations,
  origin thread_origin not null,
  session_id uuid references sessions,
  created_at timestamptz not null
);

create table thread_members (
  thread_id uuid not null references threads,
  user_id uuid not null references users,
  partner_id uuid not null references users,
  last_message_at timestamptz,
  last_read_sequence integer not null default 0,
  -- The read position that the partner was told. It lags while read receipts are withheld.
  receipt_sequence integer not null default 0,
  receipt_at timestamptz,
  unread_count integer not null default 0,
  is_request boolean not null default false,
  is_marked_unread boolean not null default false,
  is_muted boolean not null default false,
  is_hidden boolean not null default false,
  push_due_at timestamptz,
  primary key (thread_id, user_id)
);
create index on thread_members (user_id, last_message_at, thread_id);
create index on thread_members (user_id, last_message_at, thread_id) where is_request;
create index on thread_members (user_id, last_message_at, thread_id)
  where unread_count > 0 or is_marked_unread;
create index on thread_members (push_due_at) where push_due_at is not null;

create table follows (
  follower_id uuid not null references users,
  followee_id uuid not null references users,
  created_at timestamptz not null,
  primary key (follower_id, followee_id)
);
create index on follows (followee_id, created_at, follower_id);
create index on follows (follower_id, created_at, followee_id);

create type device_platform as enum ('ios', 'android');

-- A registration belongs to one sign-in, and ends with it.
create table device_tokens (
  token text primary key,
  user_id uuid not null references users,
  auth_token_id uuid not null references auth_tokens on delete cascade,
  platform device_platform not null
);
create index on device_tokens (user_id);
create index on device_tokens (auth_token_id);
`;
