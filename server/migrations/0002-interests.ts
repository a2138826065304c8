export const statements = `
-- Names, categories and ice-breakers ship with the server, in data/.
create table interests (
  id uuid primary key,
  slug text not null unique,
  member_count integer not null default 0
);

create table user_interests (
  user_id uuid not null references users,
  interest_id uuid not null references interests,
  added_at timestamptz not null,
  primary key (user_id, interest_id)
);
create index on user_interests (interest_id, added_at, user_id);
`;
