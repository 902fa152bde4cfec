import { runCommand } from './config/production';
import { readDatabaseUrl } from './config/settings';
import { migrate } from './db/migrate';

runCommand(async () => {
  const applied = await migrate(readDatabaseUrl(process.env));
  console.log(
    applied.length > 0
      ? `Applied ${applied.join(', ')}.`
      : 'The database is up to date.',
  );
});
