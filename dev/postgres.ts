import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';

// Written as a database's comment: only a database that has it is ever dropped.
const OURS = 'Made by Knotyard’s dev tools';

const localAddresses = (): string[] => {
  const overTcp = `postgres://${encodeURIComponent(userInfo().username)}@localhost/postgres`;
  // Debian lets the current user in without a password only by the socket.
  return [overTcp, `${overTcp}?host=/var/run/postgresql`];
};

export const runSql = async <Row extends object>(
  url: string,
  sql: string,
  values?: unknown[],
): Promise<Row[]> => {
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    return (await client.query<Row>(sql, values)).rows;
  } finally {
    await client.end();
  }
};

const findServer = async (): Promise<string> => {
  const { DATABASE_URL } = process.env;
  let reason = '';
  for (const url of DATABASE_URL ? [DATABASE_URL] : localAddresses()) {
    try {
      await runSql(url, 'select');
      return url;
    } catch (error) {
      reason = (error as Error).message || 'connection refused';
    }
  }
  throw new Error(
    `PostgreSQL didn’t answer (${reason}): start it, or set DATABASE_URL to postgres://user:password@host:5432/postgres`,
  );
};

export interface OwnDatabase {
  url: string;
  /** The label it was last given; undefined while it doesn't exist. */
  readLabel(): Promise<string | undefined>;
  setLabel(label: string): Promise<void>;
  /** Makes it anew: empty, or as a copy of the database named `template`. */
  recreate(template?: string): Promise<void>;
  drop(): Promise<void>;
}

/** A database of the dev tools' own, beside the one in `DATABASE_URL`. */
export const ownDatabase = async (name: string): Promise<OwnDatabase> => {
  const server = await findServer();
  const url = new URL(server);
  url.pathname = name;
  const quoted = pg.escapeIdentifier(name);

  const database: OwnDatabase = {
    url: url.href,
    readLabel: async () => {
      const [row] = await runSql<{ comment: string | null }>(
        server,
        "select shobj_description(oid, 'pg_database') as comment from pg_database where datname = $1",
        [name],
      );
      if (row && !row.comment?.startsWith(OURS)) {
        throw new Error(`The database ${name} is someone else’s: rename it.`);
      }
      return row?.comment?.slice(OURS.length).trim();
    },
    setLabel: async label => {
      const comment = pg.escapeLiteral(`${OURS} ${label}`);
      await runSql(server, `comment on database ${quoted} is ${comment}`);
    },
    recreate: async (template = 'template0') => {
      await database.drop();
      const source = pg.escapeIdentifier(template);
      await runSql(
        server,
        `create database ${quoted} template ${source} encoding 'UTF8'`,
      );
      await database.setLabel('');
    },
    drop: async () => {
      if ((await database.readLabel()) !== undefined) {
        await runSql(server, `drop database ${quoted} with (force)`);
      }
    },
  };
  return database;
};

export const createScratchDatabase = async (
  template?: string,
): Promise<OwnDatabase> => {
  const suffix = randomBytes(6).toString('hex');
  const database = await ownDatabase(`knotyard_scratch_${suffix}`);
  await database.recreate(template);
  return database;
};
