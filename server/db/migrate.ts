import { Logger, runMigrations } from 'graphile-worker';
import { SequelizeStorage, Umzug } from 'umzug';
import { connectSequelize } from './database';
import { migrations } from './migrations';

/** Brings a database up to date, and names the migrations that it needed. */
export const migrate = async (url: string): Promise<string[]> => {
  const sequelize = connectSequelize(url);
  const umzug = new Umzug({
    migrations: Object.entries(migrations).map(([name, sql]) => ({
      name,
      up: () => sequelize.query(sql),
    })),
    storage: new SequelizeStorage({ sequelize, tableName: 'migrations' }),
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
