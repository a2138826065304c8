export const statements = `
create type post_state as enum ('published', 'removed');

create table posts (
  id uuid primary key default gen_random_uuid(),
  author_id uuid not null references users,
  client_post_id text,
  body text not null,
  interest_ids uuid[] not null,
  media_keys text[] not null,
  state post_state not null default 'published',
  created_at timestamptz not null,
  unique (author_id, client_post_id)
);

-- The index of every post list. A published post has one row for each of its sources: its author
-- and each of its interests.
create table post_sources (
  source_id uuid not null,
  created_at timestamptz not null,
  post_id uuid not null references posts on delete cascade,
  author_id uuid not null,
  primary key (source_id, created_at, post_id) include (author_id)
);
create index on post_sources (post_id);
`;
