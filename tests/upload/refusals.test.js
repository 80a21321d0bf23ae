import { deleteRecord, finalizeClass, setRole, transferOwnership } from '@src/data/callables';
import { buildStartClass, buildUpdateEntries } from '@src/data/uploadQueue/operations';

import {
  adminFirestore,
  createClient,
  readCollection,
  readDocument,
  TEST_LOGINS,
  waitUntil,
} from '../support/emulator/index.js';
import { closePhones, createPhone } from './createPhone.js';
import { EVENT_CLASS, readSavedDistances, seedClass } from './fixtures.js';

const { scorekeeper, secondScorekeeper, staff } = TEST_LOGINS;

afterEach(closePhones);

/** Saves a hook on a phone without a connection, runs `changeServer`, then reconnects. */
async function saveHookOffline(login, entry, changeServer) {
  const phone = await createPhone(login);
  phone.proxy.cut();
  await phone.saveHook(entry, { distanceMilliFt: 301100 });
  await changeServer();
  phone.proxy.restore();
  return { phone, problems: await phone.waitForVerdicts() };
}

async function uploadHook(login, entry, distanceMilliFt) {
  const phone = await createPhone(login);
  await phone.saveHook(entry, { distanceMilliFt });
  await phone.waitForVerdicts();
  return phone;
}

describe('two offline scorekeepers who save 301.10 and 310.10 for one entry', () => {
  async function createConflict() {
    const [entry] = await seedClass();
    const { phone, problems } = await saveHookOffline(scorekeeper, entry, () =>
      uploadHook(secondScorekeeper, entry, 310100),
    );
    return { entry, phone, problems };
  }

  test('get a conflict with both values on the second phone to connect', async () => {
    const { entry, problems } = await createConflict();

    expect(problems).toMatchObject([
      {
        status: 'conflict',
        localValues: { distanceMilliFt: 301100 },
        serverHook: { distanceMilliFt: 310100, recordedBy: 'second-scorekeeper' },
      },
    ]);
    expect(await readSavedDistances(entry)).toEqual([310100]);
  });

  test('store the local value as a correction if it is the right one', async () => {
    const { entry, phone, problems } = await createConflict();

    await phone.queue.resolveConflict(problems[0].operationId, 'local');

    expect(await phone.waitForVerdicts()).toEqual([]);
    expect(await readSavedDistances(entry)).toEqual([310100, 301100]);
  });

  test("keep the server's value if it is the right one", async () => {
    const { entry, phone, problems } = await createConflict();

    await phone.queue.resolveConflict(problems[0].operationId, 'server');

    expect(await phone.waitForVerdicts()).toEqual([]);
    expect(await readSavedDistances(entry)).toEqual([310100]);
  });

  test('get one hook and one conflict when they upload at the same moment', async () => {
    const [entry] = await seedClass();
    const phones = await Promise.all([createPhone(scorekeeper), createPhone(secondScorekeeper)]);

    await Promise.all([
      phones[0].saveHook(entry, { distanceMilliFt: 301100 }),
      phones[1].saveHook(entry, { distanceMilliFt: 310100 }),
    ]);
    const problems = await Promise.all(phones.map((phone) => phone.waitForVerdicts()));

    expect(problems.flat()).toMatchObject([{ status: 'conflict' }]);
    expect(await readSavedDistances(entry)).toHaveLength(1);
  });
});

test('two scorekeepers who save the same distance have nothing to decide', async () => {
  const [entry] = await seedClass();

  const { problems } = await saveHookOffline(scorekeeper, entry, () =>
    uploadHook(secondScorekeeper, entry, 301100),
  );

  expect(problems).toEqual([]);
  expect(await readSavedDistances(entry)).toEqual([301100]);
});

describe("a colleague's takeover", () => {
  async function editTakenHook() {
    const [entry] = await seedClass();
    const phone = await uploadHook(scorekeeper, entry, 31240);
    const request = { recordType: 'hook', recordId: `${entry.id}_1` };
    await transferOwnership(await createClient(secondScorekeeper), request);
    await phone.saveHook(entry, { distanceMilliFt: 312400 }, { baseRevision: 1 });
    return { entry, phone, problems: await phone.waitForVerdicts() };
  }

  async function reorderColleagueEntry() {
    const [entry] = await seedClass();
    const phone = await createPhone(secondScorekeeper);
    const changes = [{ entryId: entry.id, hookOrder: 4 }];
    await phone.queue.enqueue([buildUpdateEntries({ ...EVENT_CLASS, changes })]);
    await phone.saveHook(entry, { distanceMilliFt: 312450 });
    return { entry, phone, problems: await phone.waitForVerdicts() };
  }

  test('of a hook rejects its edit and offers a takeover', async () => {
    const { entry, problems } = await editTakenHook();

    expect(problems).toMatchObject([{ status: 'rejected', canTakeOver: true }]);
    expect(await readSavedDistances(entry)).toEqual([31240]);
  });

  test('of a hook is undone by a retry with takeover', async () => {
    const { entry, phone, problems } = await editTakenHook();

    await phone.queue.retry([problems[0].operationId], { shouldTakeOver: true });

    expect(await phone.waitForVerdicts()).toEqual([]);
    expect(await readSavedDistances(entry)).toEqual([31240, 312400]);
  });

  test('of the entries rejects a reorder, and not the hook behind it', async () => {
    const { entry, problems } = await reorderColleagueEntry();

    expect(problems).toMatchObject([{ type: 'updateEntries', canTakeOver: true }]);
    expect(await readSavedDistances(entry)).toEqual([312450]);
  });

  test('of the entries is undone by a retry with takeover', async () => {
    const { entry, phone, problems } = await reorderColleagueEntry();

    await phone.queue.retry([problems[0].operationId], { shouldTakeOver: true });

    expect(await phone.waitForVerdicts()).toEqual([]);
    expect(await readDocument(`entries/${entry.id}`)).toMatchObject({ hookOrder: 4 });
  });
});

describe('a role', () => {
  async function changeRole({ email }, role) {
    await setRole(await createClient(scorekeeper), { email, role });
  }

  test('that is removed leaves the hook rejected, with the cause', async () => {
    const [entry] = await seedClass();

    const { problems } = await saveHookOffline(secondScorekeeper, entry, () =>
      changeRole(secondScorekeeper, null),
    );

    expect(problems).toMatchObject([
      { reason: 'notStaff', localValues: { distanceMilliFt: 301100 } },
    ]);
    expect(await readCollection('hooks')).toEqual([]);
  });

  test('that is restored lets a retry store the hook', async () => {
    const [entry] = await seedClass();
    const { phone, problems } = await saveHookOffline(secondScorekeeper, entry, () =>
      changeRole(secondScorekeeper, 'staff'),
    );
    expect(problems).toMatchObject([{ reason: 'notScorekeeper' }]);
    await changeRole(secondScorekeeper, 'scorekeeper');

    await phone.queue.retry([problems[0].operationId]);

    expect(await phone.waitForVerdicts()).toEqual([]);
    expect(await readSavedDistances(entry)).toEqual([301100]);
  });

  test('that the token does not claim yet causes no rejection', async () => {
    const [entry] = await seedClass();

    const { problems } = await saveHookOffline(staff, entry, () =>
      changeRole(staff, 'scorekeeper'),
    );

    expect(problems).toEqual([]);
    expect(await readSavedDistances(entry)).toEqual([301100]);
  });
});

test('an upload after the class was finalized elsewhere is stored and scored', async () => {
  const [entry] = await seedClass();

  const { problems } = await saveHookOffline(secondScorekeeper, entry, async () =>
    finalizeClass(await createClient(scorekeeper), EVENT_CLASS),
  );

  expect(problems).toEqual([]);
  expect(await readSavedDistances(entry)).toEqual([301100]);
  await waitUntil(async () =>
    expect(await readDocument(`results/${entry.id}`)).toMatchObject({ position: 1, points: 22 }),
  );
});

test('an upload for a deleted event is rejected, and still names the driver and distance', async () => {
  const [entry] = await seedClass();

  const { problems } = await saveHookOffline(secondScorekeeper, entry, async () =>
    deleteRecord(await createClient(scorekeeper), { recordType: 'event', recordId: 'event' }),
  );

  expect(problems).toMatchObject([
    { reason: 'recordNotFound', driverName: 'Driver 1', localValues: { distanceMilliFt: 301100 } },
  ]);
  expect(await readCollection('hooks')).toEqual([]);
});

test('a refused class start does not hold back its hooks', async () => {
  const [entry] = await seedClass({ status: 'pending' });
  await adminFirestore.doc('events/event').update({ status: 'cancelled' });
  const phone = await createPhone(scorekeeper);

  await phone.queue.enqueue([buildStartClass(EVENT_CLASS)]);
  await phone.saveHook(entry, { distanceMilliFt: 312450 });

  expect(await phone.waitForVerdicts()).toMatchObject([
    { type: 'startClass', message: 'This event is cancelled. Restore it first.' },
  ]);
  expect(await readSavedDistances(entry)).toEqual([312450]);
});
