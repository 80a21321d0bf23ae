import { setTimeout as sleep } from 'node:timers/promises';

import * as fc from 'fast-check';

import { deleteRecord, finalizeClass } from '@src/data/callables';

import { addDerivedDocuments, buildScoredClass } from '../support/documents.js';
import { adminFirestore, runWithoutTriggers, waitUntil } from '../support/emulator/index.js';
import {
  expectResultsFromScratch,
  readField,
  readIds,
  runTrigger,
  saveMainPull,
  setUpDatabase,
  updateDocument,
} from '../support/functions.js';

// Silences the triggers that runTrigger runs in this process.
jest.mock('firebase-functions/logger');

const EVENT_CLASS = { eventId: 'event', classId: 'pro-stock' };
// They time an upload before, inside and after the transaction of a warm callable.
const UPLOAD_DELAYS_MS = [0, 20, 40, 80];

async function uploadHook(client, delayMs) {
  await sleep(delayMs);
  return saveMainPull(client, { entryId: 'late', baseRevision: 0, distanceMilliFt: 310000 });
}

describe('concurrent requests', () => {
  test('two classes finalized together make their event final', async () => {
    const client = await setUpDatabase({
      ...buildScoredClass({ entries: [300, 290] }),
      ...buildScoredClass({ pullClass: { id: 'farm-stock' }, entries: [280, 310] }),
    });
    await Promise.all([
      finalizeClass(client, EVENT_CLASS),
      finalizeClass(client, { eventId: 'event', classId: 'farm-stock' }),
    ]);
    expect(await readField('events/event', 'status')).toBe('final');
    await expectResultsFromScratch();
  });

  test('finalizes, corrections and a rename in one class end as a recompute would', async () => {
    const client = await setUpDatabase({
      ...buildScoredClass({ entries: [300, 290, 280] }),
      ...buildScoredClass({ event: { id: 'second' }, entries: [250, 260, 270] }),
    });
    await Promise.all([
      finalizeClass(client, EVENT_CLASS),
      finalizeClass(client, { eventId: 'second', classId: 'pro-stock' }),
      updateDocument('hooks/event-pro-stock-3_1', { distanceMilliFt: 320000 }),
      updateDocument('hooks/second-pro-stock-2_1', { voided: true }),
      updateDocument('competitors/driver-1', { firstName: 'Renamed' }),
    ]);
    await waitUntil(async () => {
      expect(await readIds('results', { driverName: 'Renamed 1' })).toHaveLength(2);
      await expectResultsFromScratch();
    });
  });
});

describe.each(UPLOAD_DELAYS_MS)('a hook uploaded %d ms after', (delayMs) => {
  let client;

  beforeEach(async () => {
    client = await setUpDatabase(buildScoredClass({ entries: [300, { id: 'late' }] }));
  });

  test('finalizeClass is called reaches the results', async () => {
    await Promise.all([uploadHook(client, delayMs), finalizeClass(client, EVENT_CLASS)]);
    await waitUntil(async () => expect(await readField('results/late', 'position')).toBe(1));
  });

  test('deleteRecord is called for its event is not left behind', async () => {
    const request = {
      recordType: 'event',
      recordId: 'event',
      confirmationName: 'Cedar County Fair Pull',
    };
    await Promise.allSettled([uploadHook(client, delayMs), deleteRecord(client, request)]);
    expect(await readIds('events')).toEqual([]);
    expect(await readIds('hooks')).toEqual([]);
    expect(await readIds('hookRevisions')).toEqual([]);
  });
});

describe('repeated and reordered triggers', () => {
  const CHANGES = [
    ['onHookWrite', 'hooks/event-pro-stock-1_1', { distanceMilliFt: 100000 }],
    ['onHookWrite', 'hooks/event-pro-stock-1_1', { distanceMilliFt: 295000 }],
    ['onHookWrite', 'hooks/second-pro-stock-2_1', { voided: true }],
    ['onEntryWrite', 'entries/event-pro-stock-3', { exhibition: true }],
    ['onCompetitorUpdate', 'competitors/driver-1', { firstName: 'First' }],
    ['onCompetitorUpdate', 'competitors/driver-1', { firstName: 'Second' }],
    ['onVehicleUpdate', 'vehicles/vehicle-2', { name: 'Big Red' }],
    ['onEventUpdate', 'events/second', { date: '2026-05-01' }],
    ['onSeasonWrite', 'seasons/season', { showUpPoints: 5, pointsBasis: 'vehicle' }],
  ];

  /** Applies CHANGES and returns the trigger events that Firestore would deliver for them. */
  async function applyChanges() {
    const deliveries = [];
    for (const [triggerName, path, fields] of CHANGES) {
      const before = await adminFirestore.doc(path).get();
      await updateDocument(path, fields);
      const after = await adminFirestore.doc(path).get();
      deliveries.push({ triggerName, data: { before, after } });
    }
    return deliveries;
  }

  test('end as a recompute from scratch would', async () => {
    const documents = addDerivedDocuments({
      ...buildScoredClass({ status: 'final', entries: [300, 290, 280] }),
      ...buildScoredClass({ status: 'final', event: { id: 'second' }, entries: [250, 260, 270] }),
    });
    const indexesTwice = [...CHANGES.keys(), ...CHANGES.keys()];
    const orders = fc.sample(
      fc.shuffledSubarray(indexesTwice, { minLength: indexesTwice.length }),
      {
        seed: 1,
        numRuns: 5,
      },
    );

    await runWithoutTriggers(async () => {
      for (const order of orders) {
        await setUpDatabase(documents);
        const deliveries = await applyChanges();
        for (const index of order) {
          const { triggerName, data } = deliveries[index];
          await runTrigger(triggerName, data);
        }
        expect(await readIds('results', { driverName: 'Second 1' })).toHaveLength(2);
        await expectResultsFromScratch();
      }
    });
  });
});
