// Usage: npm run dev -- [--empty | --play] [--lan]
import os from 'node:os';
import { parseArgs } from 'node:util';

import { buildSeed } from '../dev/seed/seed.js';
import { TEST_LOGINS } from '../dev/testLogins.js';
import { playLiveEvent } from './dev/playLiveEvent.js';
import { createTestAccounts } from './emulators/accounts.js';
import { resetDatabase } from './emulators/database.js';
import { LOOPBACK_HOST, PORT_OFFSET, PORTS } from './emulators/settings.js';
import { startSuite, SUITE_LOG_PATH } from './emulators/suite.js';
import { EXPO_ENVIRONMENT } from './expoEnvironment.js';
import { runCommand } from './runCommand.js';

const { values: options } = parseArgs({
  options: { empty: { type: 'boolean' }, play: { type: 'boolean' }, lan: { type: 'boolean' } },
});
if (options.empty && options.play) throw new Error('--play needs the seed, which --empty omits.');

function getLanAddress() {
  const networkInterface = Object.values(os.networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!networkInterface) throw new Error('--lan needs a network interface with an IPv4 address.');
  return networkInterface.address;
}

function printInstructions(previewOrigin) {
  console.log(`\nBrowser preview: ${previewOrigin}\n\nTest logins (More > Staff sign-in):`);
  for (const { email, password, role } of Object.values(TEST_LOGINS)) {
    console.log(`  ${email.padEnd(34)}${password}   ${role ?? 'no role'}`);
  }
  console.log(`\nEmulator log: ${SUITE_LOG_PATH}\n`);
  if (options.lan) console.warn('Anyone on this network can read and change the emulator data.\n');
}

const host = options.lan ? getLanAddress() : LOOPBACK_HOST;
const previewOrigin = `http://${options.lan ? host : 'localhost'}:${PORTS.preview}`;

console.log('Starting the Firebase emulators…');
const suite = await startSuite({ clientHost: options.lan ? '0.0.0.0' : LOOPBACK_HOST });
await resetDatabase(options.empty ? {} : buildSeed({ now: Date.now(), logoOrigin: previewOrigin }));
await createTestAccounts();
printInstructions(previewOrigin);

if (options.play) {
  playLiveEvent().then(
    () => console.log('--play: the live event is over.'),
    (error) => console.error('--play stopped:', error),
  );
}

const exitCode = await runCommand(
  'expo',
  ['start', '--dev-client', options.lan ? '--lan' : '--localhost', '--port', String(PORTS.preview)],
  {
    cwd: 'dev',
    env: {
      ...EXPO_ENVIRONMENT,
      EXPO_PUBLIC_EMULATOR_HOST: host,
      EXPO_PUBLIC_PORT_OFFSET: PORT_OFFSET,
    },
  },
);
await suite.stop();
// The player's timers and connections would keep the process alive.
process.exit(exitCode);
