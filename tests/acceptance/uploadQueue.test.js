import { randomUUID } from 'node:crypto';

import { createUploadQueue } from '@src/data/uploadQueue/createUploadQueue';
import { buildSaveHook } from '@src/data/uploadQueue/operations';

import { getProxy, openApp, setOffline, signIn } from '../support/browser/index.js';
import { readCollection, TEST_LOGINS, waitUntil } from '../support/emulator/index.js';
import { readSavedDistances, seedClass } from '../upload/fixtures.js';

// Chromium runs the SDK's HTTP transport, as a phone does. tests/upload runs its gRPC transport.

const { scorekeeper } = TEST_LOGINS;

/** Signs in and stores one hook for each entry. The app finds them at its next start. */
async function openAppWithStoredHooks(entries) {
  const page = await openApp({ path: '/sign-in' });
  await signIn(page, scorekeeper);
  const storage = {
    getItem: (key) => page.evaluate((name) => globalThis.localStorage.getItem(name), key),
    setItem: (key, value) =>
      page.evaluate((item) => globalThis.localStorage.setItem(item.key, item.value), {
        key,
        value,
      }),
  };
  const { uid, email } = scorekeeper;
  const values = { distanceMilliFt: 312450 };
  await createUploadQueue({ uid, email, storage, createId: randomUUID }).enqueue(
    entries.map((entry) => buildSaveHook({ entry, attempt: 1, values, baseRevision: 0 })),
  );
  return page;
}

function waitForHookCount(hookCount) {
  return waitUntil(async () => (await readCollection('hooks')).length === hookCount);
}

async function expectEachHookOnce(entries) {
  await waitForHookCount(entries.length);
  expect(await Promise.all(entries.map(readSavedDistances))).toEqual(entries.map(() => [312450]));
}

test('a queue that restarts offline drains from a viewer screen on reconnection', async () => {
  const entries = await seedClass();
  const page = await openAppWithStoredHooks(entries);
  await setOffline(page, true);
  await page.goto('/schedule');
  await page.getByRole('tab', { name: 'Schedule' }).waitFor();

  await setOffline(page, false);

  await expectEachHookOnce(entries);
});

test('a restart between a commit and its acknowledgement stores each hook once', async () => {
  const entries = await seedClass();
  const page = await openAppWithStoredHooks(entries);
  getProxy(page).dropResponses();
  await page.reload();
  await waitForHookCount(1);

  await setOffline(page, true);
  await page.reload();
  await setOffline(page, false);

  await expectEachHookOnce(entries);
});
