import { Logger, runMigrations } from 'graphile-worker';
import { QueryTypes } from 'sequelize';
import { SequelizeStorage, Umzug } from 'umzug';
import { connectSequelize } from './database';
import { migrations } from './migrations';

const TABLE = 'migrations';

const readApplied = async (url: string): Promise<string[]> => {
  const sequelize = connectSequelize(url);
  try {
    if (!(await sequelize.getQueryInterface().tableExists(TABLE))) {
      return [];
    }
    const rows = await sequelize.query<{ name: string }>(
      `select name from ${TABLE}`,
      { type: QueryTypes.SELECT },
    );
    return rows.map(({ name }) => name);
  } finally {
    await sequelize.close();
  }
};

/** Migrations that it doesn't know are allowed, for a deploy that is rolling. */
export const requireMigrated = async (url: string): Promise<void> => {
  const applied = await readApplied(url).catch((error: Error) => {
    throw new Error(
      `The database in DATABASE_URL can’t be read: ${error.message || error.name}`,
    );
  });
  const missing = Object.keys(migrations).filter(
    name => !applied.includes(name),
  );
  if (missing.length > 0) {
    throw new Error(
      `The database lacks ${missing.join(', ')}. Run "npm run migrate" first.`,
    );
  }
};

/** Brings a database up to date, and names the migrations that it needed. */
export const migrate = async (url: string): Promise<string[]> => {
  const sequelize = connectSequelize(url);
  const umzug = new Umzug({
    migrations: Object.entries(migrations).map(([name, sql]) => ({
      name,
      up: () => sequelize.query(sql),
    })),
    storage: new SequelizeStorage({ sequelize, tableName: TABLE }),
    logger: undefined,
  });
  try {
    return await sequelize.transaction(async () => {
      // Two deployments that migrate at once take turns.
      await sequelize.query(
        "select pg_advisory_xact_lock(hashtext('migrate'))",
      );
      await runMigrations({
        connectionString: url,
        logger: new Logger(() => () => {}),
      });
      return (await umzug.up()).map(({ name }) => name);
    });
  } finally {
    await sequelize.close();
  }
};
