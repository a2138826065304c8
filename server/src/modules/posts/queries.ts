import { sql, type RawBuilder } from 'kysely';
import { isBeforeKeyset, type Keyset } from '../../http/pagination.js';
import { isMutedBy, isVisibleTo } from '../people/visibility.js';

/**
 * A subquery with the one column `source_id`: ids of interests and of authors. It must contain
 * only authors whose posts the viewer may see, because their posts are not checked one by one.
 */
export type SourceQuery = RawBuilder<unknown>;

function isAuthorShown(viewerId: string, userColumn: string) {
  return sql<boolean>`(${isVisibleTo(viewerId, userColumn)} and not ${isMutedBy(viewerId, userColumn)})`;
}

export function selectFeedSources(viewerId: string): SourceQuery {
  return sql`
    select ${viewerId}::uuid as source_id
    union all
    select interest_id from user_interests where user_id = ${viewerId}
    union all
    select followee_id from follows
    where follower_id = ${viewerId} and ${isAuthorShown(viewerId, 'follows.followeeId')}`;
}

export function selectAuthorSource(viewerId: string, authorId: string): SourceQuery {
  return sql`
    select id as source_id from users
    where id = ${authorId} and ${isAuthorShown(viewerId, 'users.id')}`;
}

export function selectInterestSource(interestId: string): SourceQuery {
  return sql`select ${interestId}::uuid as source_id`;
}

/**
 * Selects the newest `rowCount` distinct posts of `sources` after `keyset`, as a k-way merge of
 * index scans, so that the cost depends on the number of sources and not on the number of posts.
 *
 * The first pass reads one post, the head, from each source. A source whose head has rank r is
 * preceded by r - 1 other posts, so the second pass reads at most `rowCount` - r + 1 posts from it.
 */
export function selectPostKeysets(
  viewerId: string,
  sources: SourceQuery,
  keyset: Keyset | undefined,
  rowCount: number,
) {
  const scanSource = sql`
    select entry.created_at, entry.post_id from post_sources as entry
    where entry.source_id = source.source_id
      and ${isBeforeKeyset('entry.createdAt', 'entry.postId', keyset)}
      and (entry.author_id = entry.source_id or ${isAuthorShown(viewerId, 'entry.authorId')})
    order by entry.created_at desc, entry.post_id desc`;
  return sql<Keyset>`
    with ranked_sources as (
      select source.source_id,
        dense_rank() over (order by head.created_at desc, head.post_id desc) as head_rank
      from (${sources}) as source cross join lateral (${scanSource} limit 1) as head
    )
    select distinct candidate.created_at as time, candidate.post_id as id
    from ranked_sources as source cross join lateral (
      -- The constant inner limit makes the planner choose an ordered index scan.
      select * from (${scanSource} limit ${rowCount}) as newest
      limit ${rowCount} - source.head_rank + 1
    ) as candidate
    where source.head_rank <= ${rowCount}
    order by time desc, id desc
    limit ${rowCount}`;
}
