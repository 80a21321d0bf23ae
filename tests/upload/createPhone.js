import { buildSaveHook } from '@src/data/uploadQueue/operations';
import { summarizeQueue } from '@src/data/uploadQueue/summarizeQueue';

import { createClient } from '../../scripts/emulators/client.js';
import { createNodeUploadQueue } from '../../scripts/emulators/createNodeUploadQueue.js';
import { startProxy } from '../support/browser/proxy.js';
import { createMemoryStorage } from '../support/createMemoryStorage.js';
import { waitUntil } from '../support/waitUntil.js';

/** Matches only a hook's commit among the SDK's gRPC frames, for `proxy.dropResponses`. */
export const HOOK_COMMIT_PATTERN = /recordedAt/;

const openPhones = [];

/** A scorekeeper's phone: the app's upload queue and its storage, behind a fault proxy. */
export async function createPhone(login, { timeoutMs } = {}) {
  const proxy = await startProxy();
  const storage = createMemoryStorage();
  const phone = {
    proxy,

    /** Starts a new SDK client and queue on the same storage. Requests already sent run on. */
    async restart() {
      phone.queue?.stop();
      phone.firebase = await createClient(login, { ports: proxy.ports });
      phone.queue = createNodeUploadQueue(phone.firebase, { storage, timeoutMs });
      phone.queue.start();
      await waitUntil(() => phone.queue.getState().loadStatus === 'ready', { intervalMs: 1 });
    },

    saveHook(entry, values, { baseRevision = 0, attempt = 1 } = {}) {
      return phone.queue.enqueue([buildSaveHook({ entry, attempt, values, baseRevision })]);
    },

    getSummary: () => summarizeQueue(phone.queue.getState().operations),

    /** Resolves with the problems, once every operation is uploaded or waits for a decision. */
    async waitForVerdicts() {
      await waitUntil(
        async () => {
          await phone.queue.flush();
          return phone.getSummary().queuedOperations.every(({ problem }) => problem);
        },
        { timeoutMs: 90000 },
      );
      return phone.getSummary().problems;
    },
  };
  await phone.restart();
  openPhones.push(phone);
  return phone;
}

export function closePhones() {
  for (const { queue, proxy } of openPhones.splice(0)) {
    queue.stop();
    proxy.close();
  }
}
