export const statements = `
create type conversation_kind as enum ('session', 'thread');
create type message_kind as enum ('text', 'icebreaker', 'reveal');

-- The part of a session or thread that the message path locks and reads.
-- Every message updates its row; the free space keeps those updates on the same page.
create table conversations (
  id uuid primary key default gen_random_uuid(),
  kind conversation_kind not null,
  user_a_id uuid not null references users,
  user_b_id uuid not null references users,
  last_sequence integer not null default 0,
  is_open boolean not null,
  closes_at timestamptz
) with (fillfactor = 50);
create index on conversations (user_a_id);
create index on conversations (user_b_id);
create unique index on conversations (least(user_a_id, user_b_id), greatest(user_a_id, user_b_id))
  where kind = 'thread';

-- Rows are written only under the conversation's row lock, which also validates the references.
-- Foreign keys would repeat that check with a trigger call for each message.
create table messages (
  id uuid primary key,
  conversation_id uuid not null,
  sequence integer not null,
  kind message_kind not null default 'text',
  sender_id uuid,
  client_message_id text collate "C",
  body text,
  media_key text,
  reply_to_id uuid,
  details jsonb,
  reactions jsonb,
  is_unsent boolean not null default false,
  sent_at timestamptz not null,
  unique (conversation_id, sequence),
  unique (conversation_id, client_message_id, sender_id)
);
`;
