export const statements = `
alter table profiles
  add column follower_count integer not null default 0,
  add column following_count integer not null default 0;

-- Unfollowing, blocking and erasure all delete follows, so the counts are kept in one trigger.
create function count_follow() returns trigger language plpgsql as $$
declare
  follow follows := case when tg_op = 'INSERT' then new else old end;
  step integer := case when tg_op = 'INSERT' then 1 else -1 end;
begin
  update profiles set follower_count = follower_count + step where user_id = follow.followee_id;
  update profiles set following_count = following_count + step where user_id = follow.follower_id;
  return null;
end $$;

create trigger count_follow after insert or delete on follows
  for each row execute function count_follow();
`;
