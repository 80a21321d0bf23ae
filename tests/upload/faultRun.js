import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';

import { finalizeClass } from '@src/data/callables';

import { createRandom } from '../../dev/seed/random.js';
import {
  createClient,
  createTestAccounts,
  readCollection,
  resetDatabase,
  runWithoutTriggers,
  TEST_LOGINS,
} from '../support/emulator/index.js';
import { closePhones, createPhone, HOOK_COMMIT_PATTERN } from './createPhone.js';
import { planNight } from './nightPlan.js';

// Stalls last up to twice the timeout, so that some commits arrive after they were given up.
const UPLOAD_TIMEOUT_MS = 1000;
const MAX_STALL_MS = 2 * UPLOAD_TIMEOUT_MS;
const MAX_CUT_MS = 300;
// About the length of one upload, so that faults hit its read, its commit and its acknowledgement.
const MAX_FAULT_OFFSET_MS = 60;

const FAULTS = {
  async cut({ proxy }, random) {
    proxy.cut();
    await sleep(random.getFraction() * MAX_CUT_MS);
  },
  async stall({ proxy }, random) {
    proxy.stall();
    await sleep(random.getFraction() * MAX_STALL_MS);
  },
  async lostAcknowledgement({ proxy }) {
    proxy.dropResponses(HOOK_COMMIT_PATTERN);
    await sleep(MAX_CUT_MS);
  },
  restart: (phone) => phone.restart(),
};

/** Splits `items` into `batchCount` runs of nearly equal length. */
function splitIntoBatches(items, batchCount) {
  const getStart = (index) => Math.floor((index * items.length) / batchCount);
  return Array.from({ length: batchCount }, (_, index) =>
    items.slice(getStart(index), getStart(index + 1)),
  );
}

/** Scores and finalizes the night, with one fault during each of `faultCount` batches. */
async function scoreNight({ documents, eventClasses, drafts }, { faultCount, seed }) {
  await resetDatabase(documents);
  await createTestAccounts();
  const random = createRandom(seed);
  const phone = await createPhone(TEST_LOGINS.secondScorekeeper, {
    timeoutMs: faultCount > 0 ? UPLOAD_TIMEOUT_MS : undefined,
  });

  for (const batch of splitIntoBatches(drafts, Math.max(faultCount, 1))) {
    for (const draft of batch) await phone.queue.enqueue([draft]);
    if (faultCount > 0) {
      await sleep(random.getFraction() * MAX_FAULT_OFFSET_MS);
      const [injectFault] = random.shuffleItems(Object.values(FAULTS));
      await injectFault(phone, random);
      phone.proxy.restore();
    }
    // A fault tests nothing while the queue is still waiting out the previous one.
    await phone.waitForVerdicts();
  }

  const { problems } = phone.getSummary();
  closePhones();
  const firebase = await createClient(TEST_LOGINS.scorekeeper);
  for (const eventClass of eventClasses) await finalizeClass(firebase, eventClass);
  const [hooks, revisions, results, standings] = await Promise.all(
    ['hooks', 'hookRevisions', 'results', 'standings'].map((path) => readCollection(path)),
  );
  return { problems, hooks, revisions, scores: { results, standings } };
}

function countCopies({ payload }, revisions) {
  return revisions.filter(
    ({ hookId, distanceMilliFt, voided }) =>
      hookId === payload.hookId &&
      distanceMilliFt === payload.values.distanceMilliFt &&
      voided === payload.values.voided,
  ).length;
}

/**
 * Scores the same seeded night twice through the app's queue and the rules: without faults, then
 * through `faultCount` random cuts, stalls, lost acknowledgements and restarts.
 */
export function runFaultComparison({ hookCount, faultCount, seed }) {
  const plan = planNight({ hookCount, seed });
  // Finalizing comes last and computes the results by itself, so triggers would only add time.
  return runWithoutTriggers(async () => {
    const reference = await scoreNight(plan, { faultCount: 0, seed });
    const { problems, hooks, revisions, scores } = await scoreNight(plan, { faultCount, seed });
    const copyCounts = plan.drafts
      .filter(({ type }) => type === 'saveHook')
      .map((draft) => countCopies(draft, revisions));
    return {
      storedHookCount: hooks.length,
      resultCount: scores.results.length,
      lostCount: copyCounts.filter((count) => count === 0).length,
      duplicateCount: copyCounts.filter((count) => count > 1).length,
      problemCount: problems.length,
      hasEqualResults: isDeepStrictEqual(scores, reference.scores),
    };
  });
}
