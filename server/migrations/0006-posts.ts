export const statements = `
create type post_state as enum ('published', 'removed');

create table posts (
  id uuid primary key default gen_random_uuid(),
  author_id uuid not null references users,
  client_post_id text not null,
  body text not null,
  interest_ids uuid[] not null,
  media_keys text[] not null,
  state post_state not null default 'published',
  created_at timestamptz not null,
  unique (author_id, client_post_id)
);
`;
