import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import type { Backend } from './backend';
import { LOOPBACK } from './listen';
import { type Frontend, runWorkbench } from './workbench';

const reactNative = dirname(
  createRequire(import.meta.url).resolve('react-native/package.json'),
);

const startMetro = async ({ context }: Backend): Promise<Frontend> => {
  const metro = spawn(
    process.execPath,
    [
      join(reactNative, 'cli.js'),
      'start',
      '--config',
      '../dev/metro.config.cjs',
      '--host',
      LOOPBACK,
      '--no-interactive',
    ],
    { cwd: new URL('../KnotyardApp', import.meta.url), stdio: 'inherit' },
  );

  const { PUBLIC_URL, IDENTITY_PROVIDERS, BILLING_SOURCES } = context.settings;
  const forwards = [
    PUBLIC_URL,
    ...IDENTITY_PROVIDERS.map(({ issuer }) => issuer),
    ...BILLING_SOURCES.map(({ connectUrl }) => connectUrl),
  ]
    .map(url => new URL(url).port)
    .map(port => `adb reverse tcp:${port} tcp:${port}`);

  return {
    howToOpen: `npm run ios, or npm run android after: ${forwards.join(' && ')}`,
    close: async () => {
      metro.kill();
    },
  };
};

runWorkbench(startMetro);
