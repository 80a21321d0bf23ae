import {
  buildAddEntry,
  buildSaveHook,
  buildStartClass,
  buildStartEvent,
  buildUpdateEntries,
} from '@src/data/uploadQueue/operations';

import { readCollection, readDocument, TEST_LOGINS, waitUntil } from '../support/emulator/index.js';
import { closePhones, createPhone, HOOK_COMMIT_PATTERN } from './createPhone.js';
import { EVENT_CLASS, readSavedDistances, seedClass } from './fixtures.js';

const { scorekeeper, secondScorekeeper } = TEST_LOGINS;
const SHORT_TIMEOUT = { timeoutMs: 3000 };

const WALK_UP = {
  newCompetitor: { id: 'june', firstName: 'June', lastName: 'Okafor', hometown: '', active: true },
  newVehicle: {
    id: 'loose-change',
    competitorId: 'june',
    name: 'Loose Change',
    vehicleType: 'tractor',
  },
  entry: {
    id: 'walk-up',
    ...EVENT_CLASS,
    competitorId: 'june',
    vehicleId: 'loose-change',
    vehicleOwnerId: 'june',
    hookOrder: 4,
    driverName: 'June Okafor',
    vehicleName: 'Loose Change',
    exhibition: false,
    scratched: false,
  },
};

function buildReorder(entry, hookOrder) {
  return buildUpdateEntries({ ...EVENT_CLASS, changes: [{ entryId: entry.id, hookOrder }] });
}

afterEach(closePhones);

test('a full queue uploads after a restart, each hook once', async () => {
  const entries = await seedClass({ entryCount: 12 });
  const phone = await createPhone(scorekeeper);
  phone.proxy.cut();
  for (const entry of entries) await phone.saveHook(entry, { distanceMilliFt: 300000 });

  await phone.restart();
  phone.proxy.restore();

  expect(await phone.waitForVerdicts()).toEqual([]);
  expect(await Promise.all(entries.map(readSavedDistances))).toEqual(Array(12).fill([300000]));
});

test("an event is started, reordered and scored offline, on a colleague's entries", async () => {
  const [entry] = await seedClass({ status: 'pending' });
  const phone = await createPhone(secondScorekeeper);
  phone.proxy.cut();
  await phone.queue.enqueue([buildStartEvent(EVENT_CLASS), buildStartClass(EVENT_CLASS)]);
  await phone.queue.enqueue([buildReorder(entry, 5), buildAddEntry(WALK_UP)]);
  await phone.saveHook(WALK_UP.entry, { distanceMilliFt: 270330 });

  phone.proxy.restore();

  expect(await phone.waitForVerdicts()).toEqual([]);
  expect(await readDocument('events/event')).toMatchObject({ status: 'live' });
  expect(await readDocument(`entries/${entry.id}`)).toMatchObject({ hookOrder: 5 });
  expect(await readSavedDistances(WALK_UP.entry)).toEqual([270330]);
});

test('an edit and a void of a hook that is still queued are stored in order', async () => {
  const [entry] = await seedClass();
  const phone = await createPhone(scorekeeper);
  phone.proxy.cut();
  await phone.saveHook(entry, { distanceMilliFt: 31240 });
  await phone.saveHook(entry, { distanceMilliFt: 312400 }, { baseRevision: 1 });
  await phone.saveHook(entry, { distanceMilliFt: 312400, voided: true }, { baseRevision: 2 });

  phone.proxy.restore();

  expect(await phone.waitForVerdicts()).toEqual([]);
  expect(await readSavedDistances(entry)).toEqual([31240, 312400, 312400]);
  expect(await readCollection('hooks')).toMatchObject([{ revision: 3, voided: true }]);
});

describe('a lost acknowledgement', () => {
  async function saveHookWithoutAcknowledgement(phone, entry) {
    phone.proxy.dropResponses(HOOK_COMMIT_PATTERN);
    await phone.saveHook(entry, { distanceMilliFt: 312450 });
    await waitUntil(() => readDocument(`hooks/${entry.id}_1`));
    expect(phone.getSummary().queuedOperations).toHaveLength(1);
  }

  test('stores the hook once', async () => {
    const [entry] = await seedClass();
    const phone = await createPhone(scorekeeper);
    await saveHookWithoutAcknowledgement(phone, entry);

    phone.proxy.restore();

    expect(await phone.waitForVerdicts()).toEqual([]);
    expect(await readSavedDistances(entry)).toEqual([312450]);
  });

  test('is no conflict after a colleague has corrected the hook', async () => {
    const [entry] = await seedClass();
    const phone = await createPhone(scorekeeper);
    await saveHookWithoutAcknowledgement(phone, entry);
    const colleaguePhone = await createPhone(secondScorekeeper);
    const values = { distanceMilliFt: 321450 };
    await colleaguePhone.queue.enqueue([
      buildSaveHook({ entry, attempt: 1, values, baseRevision: 1, shouldTakeOver: true }),
    ]);
    await colleaguePhone.waitForVerdicts();

    phone.proxy.restore();

    expect(await phone.waitForVerdicts()).toEqual([]);
    expect(await readSavedDistances(entry)).toEqual([312450, 321450]);
  });

  test('creates a walk-up entry once', async () => {
    await seedClass();
    const phone = await createPhone(scorekeeper);
    phone.proxy.dropResponses(/hookOrder/);
    await phone.queue.enqueue([buildAddEntry(WALK_UP)]);
    await waitUntil(() => readDocument('entries/walk-up'));

    phone.proxy.restore();

    expect(await phone.waitForVerdicts()).toEqual([]);
    expect(await readCollection('entries', { competitorId: 'june' })).toHaveLength(1);
  });

  test('starts a class without a refusal', async () => {
    await seedClass({ status: 'pending' });
    const phone = await createPhone(scorekeeper);
    phone.proxy.dropResponses(/^POST \S+startClass/);
    await phone.queue.enqueue([buildStartClass(EVENT_CLASS)]);
    await waitUntil(async () => (await readDocument('events/event')).status === 'live');

    phone.proxy.restore();

    expect(await phone.waitForVerdicts()).toEqual([]);
  });
});

describe('a network that claims to be connected and answers nothing', () => {
  test('leaves the hook pending after the timeout', async () => {
    const [entry] = await seedClass();
    const phone = await createPhone(scorekeeper, SHORT_TIMEOUT);
    phone.proxy.stall();

    await phone.saveHook(entry, { distanceMilliFt: 312450 });
    await phone.queue.flush();

    expect(phone.getSummary().queuedOperations).toMatchObject([
      { status: 'pending', problem: null },
    ]);
  });

  test('stores the hook and its edit once each when the stalled requests arrive', async () => {
    const [entry] = await seedClass();
    const phone = await createPhone(scorekeeper, SHORT_TIMEOUT);
    phone.proxy.stall();
    await phone.saveHook(entry, { distanceMilliFt: 31240 });
    await phone.saveHook(entry, { distanceMilliFt: 312400 }, { baseRevision: 1 });
    await phone.queue.flush();

    phone.proxy.restore();

    expect(await phone.waitForVerdicts()).toEqual([]);
    expect(await readSavedDistances(entry)).toEqual([31240, 312400]);
  });
});
