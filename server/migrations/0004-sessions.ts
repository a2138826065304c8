export const statements = `
create type match_request_state as enum ('searching', 'matched', 'expired', 'cancelled');
create type session_state as enum ('card', 'active', 'revealPending', 'revealed', 'ended');
create type session_end_reason as enum ('timeout', 'declined', 'left', 'blocked');

create table sessions (
  id uuid primary key references conversations,
  state session_state not null default 'card',
  common_interest_ids uuid[] not null,
  icebreaker_ids uuid[] not null default '{}',
  created_at timestamptz not null,
  started_at timestamptz,
  ends_at timestamptz,
  finished_at timestamptz,
  end_reason session_end_reason,
  next_deadline_at timestamptz,
  thread_id uuid references conversations
);
create index on sessions (next_deadline_at) where next_deadline_at is not null;

-- The statement that creates a session and its conversation writes these rows, and no session is
-- ever deleted. Foreign keys would only repeat the conversation's checks, and slow the matching round.
create table session_participants (
  session_id uuid not null,
  user_id uuid not null,
  partner_id uuid not null,
  alias text not null,
  is_live boolean not null default true,
  is_ready boolean not null default false,
  is_muted boolean not null default false,
  reveal_vote boolean,
  matched_at timestamptz not null,
  primary key (session_id, user_id)
);
create unique index on session_participants (user_id) where is_live;
create index on session_participants (user_id, matched_at, session_id) include (partner_id);

-- Holds each user's latest request: a new one replaces the row.
create table match_requests (
  user_id uuid primary key references users,
  id uuid not null default gen_random_uuid(),
  state match_request_state not null default 'searching',
  session_id uuid,
  created_at timestamptz not null
);
create index on match_requests (created_at) where state = 'searching';
`;
