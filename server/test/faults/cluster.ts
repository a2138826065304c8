import { sql } from 'kysely';
import { createBenchDatabase } from '../../bench/support/bench-database.js';
import { startBuiltServer, type ServerProcess } from '../../bench/support/server-process.js';

export type Cluster = Awaited<ReturnType<typeof startCluster>>;

/** Two built servers on one database, which records every change of a session's state. */
export async function startCluster() {
  const database = await createBenchDatabase();
  const { db, url } = database;
  await sql`
    create table session_transitions (
      position integer generated always as identity, session_id uuid, state session_state
    );
    create function record_transition() returns trigger language plpgsql as $$
      begin insert into session_transitions (session_id, state) values (new.id, new.state); return null; end
    $$;
    create trigger record_transition after insert or update on sessions
      for each row execute function record_transition();
  `.execute(db);
  const servers: [ServerProcess, ServerProcess] = [
    await startBuiltServer(url),
    await startBuiltServer(url),
  ];
  const [firstUrl, secondUrl] = [servers[0].url, servers[1].url];

  return {
    db,
    servers,
    urls: [firstUrl, secondUrl] as const,
    /** Stops the first process with `signal`, starts it again on its port, and returns its exit code. */
    async restartFirstServer(signal: NodeJS.Signals) {
      const exitCode = await servers[0].stop(signal);
      servers[0] = await startBuiltServer(url, { PORT: String(servers[0].port) });
      return exitCode;
    },
    /** Terminates every connection of both servers, including their LISTEN connections. */
    async terminateDatabaseConnections(): Promise<void> {
      await sql`
        select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and application_name like 'quindi%'
      `.execute(db);
    },
    async stop(): Promise<void> {
      await Promise.all(servers.map((server) => server.stop()));
      await database.drop();
    },
  };
}
