import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { PROJECT_ID } from '../../dev/emulatorConfig.js';
import { getEmulatorOrigin, LOOPBACK_HOST, PORT_OFFSET, SUITE_DIRECTORY } from './settings.js';
import { createSuiteConfig, createSuiteEnvironment } from './suiteConfig.js';
import { restoreTriggers } from './triggers.js';

const POLL_INTERVAL_MS = 200;

export const SUITE_LOG_PATH = path.join(SUITE_DIRECTORY, 'emulators.log');

function isSuiteRunning() {
  return fetch(getEmulatorOrigin('hub')).then(
    (response) => response.ok,
    () => false,
  );
}

function createSuiteError(message) {
  return new Error(`${message}\n\n${SUITE_LOG_PATH}:\n${fs.readFileSync(SUITE_LOG_PATH, 'utf8')}`);
}

async function spawnFirebaseCli(clientHost) {
  fs.rmSync(SUITE_DIRECTORY, { recursive: true, force: true });
  fs.mkdirSync(SUITE_DIRECTORY);
  const config = createSuiteConfig(SUITE_DIRECTORY, clientHost);
  fs.writeFileSync(path.join(SUITE_DIRECTORY, 'firebase.json'), JSON.stringify(config));

  const logDescriptor = fs.openSync(SUITE_LOG_PATH, 'a');
  const script = `node "${path.resolve('scripts/emulators/holdSuite.js')}"`;
  const child = spawn(
    'firebase',
    ['emulators:exec', '--only', 'auth,firestore,functions', '--project', PROJECT_ID, script],
    {
      cwd: SUITE_DIRECTORY,
      env: createSuiteEnvironment(SUITE_DIRECTORY),
      stdio: ['pipe', logDescriptor, logDescriptor],
      // A second Ctrl-C would make the CLI abandon its Java process, so it receives none.
      detached: true,
    },
  );
  fs.closeSync(logDescriptor);
  await once(child, 'spawn').catch((cause) => {
    throw new Error('Cannot run `firebase`. Install the Firebase CLI (see README.md).', { cause });
  });
  return child;
}

async function countLoadedFunctions() {
  const response = await fetch(`${getEmulatorOrigin('functions')}/backends`);
  const { backends } = await response.json();
  return backends.flatMap((backend) => backend.functionTriggers).length;
}

/** Starts the Auth, Firestore and Functions emulators and resolves with `{ stop }`. */
export async function startSuite({ clientHost = LOOPBACK_HOST } = {}) {
  if (await isSuiteRunning()) {
    throw new Error(
      `Emulators are already running at DRAWBAR_PORT_OFFSET=${PORT_OFFSET}. ` +
        'Stop them or set another offset.',
    );
  }
  const child = await spawnFirebaseCli(clientHost);
  const exit = once(child, 'exit');

  async function stop() {
    child.stdin.end();
    await exit;
  }

  while (!fs.existsSync(path.join(SUITE_DIRECTORY, 'ready'))) {
    if (child.exitCode !== null || child.signalCode !== null) {
      throw createSuiteError('The Firebase CLI exited before the emulators were ready.');
    }
    await sleep(POLL_INTERVAL_MS);
  }
  // The CLI only logs a functions module that fails to load, and then reports success.
  if ((await countLoadedFunctions()) === 0) {
    await stop();
    throw createSuiteError('The Functions emulator loaded no function.');
  }
  return { stop };
}

/** Attaches to the suite at this port offset, or starts one. `stop` ends only a suite it started. */
export async function ensureSuite() {
  if (!(await isSuiteRunning())) return startSuite();
  await restoreTriggers();
  return { stop: async () => {} };
}

/** Runs `task` with a suite available and returns its result. */
export async function runWithSuite(task) {
  const suite = await ensureSuite();
  try {
    return await task();
  } finally {
    await suite.stop();
  }
}
