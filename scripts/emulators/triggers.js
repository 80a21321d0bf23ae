import { getEmulatorOrigin } from './settings.js';

let isDisabled = false;

export function areTriggersDisabled() {
  return isDisabled;
}

async function sendHubCommand(command) {
  const response = await fetch(`${getEmulatorOrigin('hub')}/functions/${command}`, {
    method: 'PUT',
  });
  if (!response.ok) throw new Error(`Hub command ${command} failed with HTTP ${response.status}`);
}

/**
 * Runs `task` while Firestore triggers are off; callables still work. Turning them back on restarts
 * every function, which takes seconds, so this is for bulk writes. Calls can be nested.
 */
export async function runWithoutTriggers(task) {
  if (isDisabled) return task();
  await sendHubCommand('disableBackgroundTriggers');
  isDisabled = true;
  try {
    return await task();
  } finally {
    isDisabled = false;
    await sendHubCommand('enableBackgroundTriggers');
  }
}
