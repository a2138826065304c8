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

create table mutes (
  owner_id uuid not null references users,
  target_id uuid not null references users,
  created_at timestamptz not null,
  primary key (owner_id, target_id)
);
create index on mutes (target_id);
`;
