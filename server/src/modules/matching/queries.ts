import { randomUUID } from 'node:crypto';
import { sql, type RawBuilder, type Selectable } from 'kysely';
import { addSeconds } from '../../clock.js';
import type { Database, Transaction } from '../../db/database.js';
import { isAnyOf } from '../../db/expressions.js';
import type { MatchRequests } from '../../db/schema.generated.js';
import { LIMITS } from '../../limits.js';
import { isDisconnectedSince } from '../../realtime/presence.js';
import { getRecentCutoff } from '../sessions/queries.js';
import { getSchedule } from '../sessions/state-machine.js';
import type { Exclusion, Searcher } from './matcher.js';

/** A searcher whose last socket closed longer ago than this is skipped. */
const DISCONNECT_TIMEOUT_SECONDS = 10;

export type MatchRequestRow = Selectable<MatchRequests>;

export interface SearchingRequest extends Searcher {
  id: string;
  createdAt: Date;
}

export interface NewSession {
  id: string;
  userIds: [string, string];
  aliases: [string, string];
  commonInterestIds: string[];
}

/** Requests created at or before this time have expired, whether or not their row says so. */
export function getExpiryCutoff(now: Date): Date {
  return addSeconds(now, -LIMITS.searchTimeoutSeconds);
}

export function findRequest(db: Database, userId: string) {
  return db.selectFrom('matchRequests').selectAll().where('userId', '=', userId).executeTakeFirst();
}

export function replaceRequest(transaction: Transaction, userId: string, now: Date) {
  const fields = { id: randomUUID(), state: 'searching', sessionId: null, createdAt: now } as const;
  return transaction
    .insertInto('matchRequests')
    .values({ userId, ...fields })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(fields))
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Cancels the user's searching request, or expires it if its time is up. */
export function closeRequest(transaction: Transaction, userId: string, now: Date) {
  return transaction
    .updateTable('matchRequests')
    .set({
      state: sql`(case when created_at <= ${getExpiryCutoff(now)} then 'expired' else 'cancelled' end)::match_request_state`,
    })
    .where('userId', '=', userId)
    .where('state', '=', 'searching')
    .returningAll()
    .execute();
}

/** Skips locked rows: a round that is committing them decides their outcome. */
export function expireDueRequests(transaction: Transaction, now: Date) {
  const dueUserIds = transaction
    .selectFrom('matchRequests')
    .select('userId')
    .where('state', '=', 'searching')
    .where('createdAt', '<=', getExpiryCutoff(now))
    .forNoKeyUpdate()
    .skipLocked();
  return transaction
    .updateTable('matchRequests')
    .set({ state: 'expired' })
    .where(sql<boolean>`user_id = any(array(${dueUserIds}))`)
    .returningAll()
    .execute();
}

/** False if another process is running a round. The lock ends with the transaction. */
export async function tryLockRound(transaction: Transaction): Promise<boolean> {
  const { rows } = await sql<{ isLocked: boolean }>`
    select pg_try_advisory_xact_lock(hashtext('matching_round')) as is_locked
  `.execute(transaction);
  return rows[0]?.isLocked === true;
}

function selectOpenRequests(db: Database, now: Date) {
  return db
    .selectFrom('matchRequests')
    .where('state', '=', 'searching')
    .where('createdAt', '>', getExpiryCutoff(now));
}

/** The requests that take part in a round, longest wait first. */
export function loadSearchers(db: Database, now: Date): Promise<SearchingRequest[]> {
  const disconnectCutoff = addSeconds(now, -DISCONNECT_TIMEOUT_SECONDS);
  // The driver parses JSON natively, and PostgreSQL's array syntax in JavaScript.
  const interestIds = sql<string[]>`to_json(array(
    select interest_id from user_interests where user_id = match_requests.user_id
  ))`;
  return selectOpenRequests(db, now)
    .select(['id', 'userId', 'createdAt', interestIds.as('interestIds')])
    .where((eb) => eb.not(isDisconnectedSince('matchRequests.userId', disconnectCutoff)))
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
}

/** Locks the open requests of `userIds` and returns their ids. */
export async function lockOpenRequests(
  transaction: Transaction,
  userIds: readonly string[],
  now: Date,
): Promise<Set<string>> {
  const rows = await selectOpenRequests(transaction, now)
    .select('id')
    .where(isAnyOf('userId', userIds))
    .forNoKeyUpdate()
    .execute();
  return new Set(rows.map((row) => row.id));
}

const selectBlockedIds = sql`select target_id from blocks where owner_id = searchers.id`;

/** The pairs among `userIds` that `selectOtherIds`, a subquery on `searchers.id`, relates. */
async function loadRelatedPairs(
  db: Database,
  userIds: readonly string[],
  selectOtherIds: RawBuilder<unknown>,
): Promise<Exclusion[]> {
  // The array subquery makes the planner probe an index once for each user, at any table size.
  const { rows } = await sql<{ id: string; otherId: string }>`
    with searchers as (select unnest(${userIds}::uuid[]) as id),
    relations as materialized (select id, unnest(array(${selectOtherIds})) as other_id from searchers)
    select id, other_id from relations where other_id in (select id from searchers)
  `.execute(db);
  return rows.map(({ id, otherId }) => [id, otherId]);
}

export function loadBlockedPairs(db: Database, userIds: readonly string[]) {
  return loadRelatedPairs(db, userIds, selectBlockedIds);
}

/** The pairs among `userIds` with a block in either direction or a recent session. */
export function loadExclusions(db: Database, userIds: readonly string[], now: Date) {
  const selectRecentPartnerIds = sql`
    select partner_id from session_participants
    where user_id = searchers.id and matched_at > ${getRecentCutoff(now)} and user_id < partner_id`;
  return loadRelatedPairs(
    db,
    userIds,
    sql`${selectBlockedIds} union all ${selectRecentPartnerIds}`,
  );
}

/** Creates sessions in the `card` state and marks their participants' requests as matched. */
export async function insertSessions(
  transaction: Transaction,
  sessions: readonly NewSession[],
  now: Date,
): Promise<void> {
  const { autoStartAt } = getSchedule({ createdAt: now, startedAt: null });
  await sql`
    with pairs as (
      select * from json_to_recordset(${JSON.stringify(sessions)})
        as pair (id uuid, "userIds" uuid[], aliases text[], "commonInterestIds" uuid[])
    ), inserted_conversations as (
      insert into conversations (id, kind, user_a_id, user_b_id, is_open)
      select id, 'session', "userIds"[1], "userIds"[2], false from pairs
    ), inserted_sessions as (
      insert into sessions (id, common_interest_ids, created_at, next_deadline_at)
      select id, "commonInterestIds", ${now}, ${autoStartAt} from pairs
    ), participants as (
      insert into session_participants (session_id, user_id, partner_id, alias, matched_at)
      select id, "userIds"[side], "userIds"[3 - side], aliases[side], ${now}
      from pairs, generate_series(1, 2) as side
      returning session_id, user_id
    )
    update match_requests set state = 'matched', session_id = participants.session_id
    from participants where match_requests.user_id = participants.user_id
  `.execute(transaction);
}
