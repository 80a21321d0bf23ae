import fs from 'node:fs';
import path from 'node:path';

import { getEmulatorOrigin, SUITE_DIRECTORY } from './settings.js';

// The hub does not report this state. A file does, even after the run that set it was interrupted.
const DISABLED_FLAG_PATH = path.join(SUITE_DIRECTORY, 'triggers-disabled');

export function areTriggersDisabled() {
  return fs.existsSync(DISABLED_FLAG_PATH);
}

async function sendHubCommand(command) {
  const response = await fetch(`${getEmulatorOrigin('hub')}/functions/${command}`, {
    method: 'PUT',
  });
  if (!response.ok) throw new Error(`Hub command ${command} failed with HTTP ${response.status}`);
}

/** Turns Firestore triggers on if they are off. */
export async function restoreTriggers() {
  if (!areTriggersDisabled()) return;
  // Saving a file in functions/ marks triggers enabled, and the hub registers only disabled ones.
  await sendHubCommand('disableBackgroundTriggers');
  await sendHubCommand('enableBackgroundTriggers');
  fs.rmSync(DISABLED_FLAG_PATH, { force: true });
}

/**
 * Runs `task` while Firestore triggers are off; callables still work. Turning them back on restarts
 * every function, which takes seconds, so this is for bulk writes. Calls can be nested.
 */
export async function runWithoutTriggers(task) {
  if (areTriggersDisabled()) return task();
  fs.writeFileSync(DISABLED_FLAG_PATH, '');
  try {
    await sendHubCommand('disableBackgroundTriggers');
    return await task();
  } finally {
    await restoreTriggers();
  }
}
