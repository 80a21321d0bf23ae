import { setTimeout as sleep } from 'node:timers/promises';

import { getClassProgress } from '@domain/classProgress';
import { finalizeClass } from '@src/data/callables';
import { buildSaveHook, buildStartClass } from '@src/data/uploadQueue/operations';

import { parsePull } from '../../dev/seed/classEntries.js';
import { generatePull, generatePullOff } from '../../dev/seed/pulls.js';
import { createRandom } from '../../dev/seed/random.js';
import { TEST_LOGINS } from '../../dev/testLogins.js';
import { createClient } from '../emulators/client.js';
import { readCollection } from '../emulators/database.js';
import { uploadDrafts } from '../emulators/uploadDrafts.js';

const STEP_INTERVAL_MS = 8000;
const RANDOM_SEED = 31245;

async function findOpenClass() {
  const [event] = await readCollection('events', { status: 'live' });
  if (!event) return undefined;
  const eventClasses = await readCollection(`events/${event.id}/eventClasses`);
  eventClasses.sort((first, second) => first.sort - second.sort);
  return (
    eventClasses.find(({ status }) => status === 'pulling') ??
    eventClasses.find(({ status }) => status === 'pending')
  );
}

/** Does what a scorekeeper would do next. It reads afresh, as a developer may be scoring too. */
async function advanceClass(firebase, { eventId, classId, status }, random) {
  const ids = { eventId, classId };
  if (status === 'pending') return uploadDrafts(firebase, [buildStartClass(ids)]);

  const hooks = await readCollection('hooks', ids);
  const progress = getClassProgress(await readCollection('entries', ids), hooks);
  if (progress.isComplete) return finalizeClass(firebase, ids);

  const { nowPulling: entry, attempt, isPullOff } = progress;
  const values = parsePull(isPullOff ? generatePullOff(random) : generatePull(random));
  const voidedHook = hooks.find((hook) => hook.entryId === entry.id && hook.attempt === attempt);
  const baseRevision = voidedHook?.revision ?? 0;
  return uploadDrafts(firebase, [buildSaveHook({ entry, attempt, values, baseRevision })]);
}

/** Scores the live event to its end as the test scorekeeper, through the app's write path. */
export async function playLiveEvent() {
  const firebase = await createClient(TEST_LOGINS.scorekeeper);
  const random = createRandom(RANDOM_SEED);
  while (true) {
    await sleep(STEP_INTERVAL_MS);
    const eventClass = await findOpenClass();
    if (!eventClass) return;
    await advanceClass(firebase, eventClass, random);
  }
}
