import { Logger, runMigrations } from 'graphile-worker';
import { QueryTypes } from 'sequelize';
import { SequelizeStorage, Umzug } from 'umzug';
import { connectSequelize } from './database';
import { migrations } from './migrations';

const MIGRATIONS_TABLE = 'migrations';

const readAppliedMigrations = async (url: string): Promise<string[]> => {
  const sequelize = connectSequelize(url);
  try {
    if (!(await sequelize.getQueryInterface().tableExists(MIGRATIONS_TABLE))) {
      return [];
    }
    const rows = await sequelize.query<{ name: string }>(
      `select name from ${MIGRATIONS_TABLE}`,
      { type: QueryTypes.SELECT },
    );
    return rows.map(({ name }) => name);
  } finally {
    await sequelize.close();
  }
};

/** Throws if a migration is pending. Newer ones are allowed, for rolling deploys. */
export const requireMigrated = async (url: string): Promise<void> => {
  const applied = await readAppliedMigrations(url).catch((error: Error) => {
    throw new Error(
      `Cannot read the database in DATABASE_URL: ${error.message || error.name}`,
    );
  });
  const pending = Object.keys(migrations).filter(
    name => !applied.includes(name),
  );
  if (pending.length > 0) {
    throw new Error(
      `Pending migrations: ${pending.join(', ')}. Run "npm run migrate" first.`,
    );
  }
};

/** Applies the pending migrations, and returns their names. */
export const migrate = async (url: string): Promise<string[]> => {
  const sequelize = connectSequelize(url);
  const umzug = new Umzug({
    migrations: Object.entries(migrations).map(([name, sql]) => ({
      name,
      up: () => sequelize.query(sql),
    })),
    storage: new SequelizeStorage({ sequelize, tableName: MIGRATIONS_TABLE }),
    logger: undefined,
  });
  try {
    return await sequelize.transaction(async () => {
      // Serializes concurrent runs.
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
