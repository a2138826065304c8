export const statements = `
-- session_id marks a block made in an unrevealed session. It never merges with a profile block.
create table blocks (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null references users,
  target_id uuid not null references users,
  session_id uuid references sessions,
  created_at timestamptz not null,
  unique nulls not distinct (owner_id, target_id, session_id)
);
create index on blocks (target_id, owner_id);
create index on blocks (owner_id, created_at, id);

create table mutes (
  owner_id uuid not null references users,
  target_id uuid not null references users,
  created_at timestamptz not null,
  primary key (owner_id, target_id)
);
create index on mutes (target_id);
create index on mutes (owner_id, created_at, target_id);

create type report_target_type as enum ('user', 'post', 'message', 'session');
create type report_reason as enum ('spam', 'harassment', 'nudity', 'minor', 'other');
create type report_state as enum ('open', 'dismissed', 'actioned');
create type evidence_kind as enum ('profile', 'post', 'message', 'icebreaker');
create type moderation_action_kind as enum (
  'dismiss', 'removeContent', 'suspendTemporarily', 'suspendPermanently', 'liftSuspension'
);

create table reports (
  id uuid primary key default gen_random_uuid(),
  reporter_id uuid not null references users,
  target_user_id uuid not null references users,
  target_type report_target_type not null,
  target_id uuid not null,
  reason report_reason not null,
  note text,
  state report_state not null default 'open',
  created_at timestamptz not null
);
create index on reports ((reason <> 'minor'), created_at, id) where state = 'open';
create index on reports (target_user_id, created_at);
create index on reports (reporter_id);

-- A copy of what the reporter saw. Its media_keys keep those files from the retention job.
create table report_evidence (
  report_id uuid not null references reports on delete cascade,
  position integer not null,
  kind evidence_kind not null,
  author_id uuid,
  title text,
  body text,
  media_keys text[] not null,
  is_target boolean not null,
  created_at timestamptz not null,
  primary key (report_id, position)
);
create index on report_evidence (author_id);
create index on report_evidence using gin (media_keys);

create table moderation_actions (
  id uuid primary key default gen_random_uuid(),
  moderator_id uuid not null references users,
  target_user_id uuid not null references users,
  report_id uuid unique references reports on delete set null,
  kind moderation_action_kind not null,
  created_at timestamptz not null
);

alter table sessions add column is_transcript_erased boolean not null default false;
create index on sessions (finished_at) where not is_transcript_erased;

create table apple_grants (
  user_id uuid primary key references users,
  encrypted_refresh_token text not null
);
`;
