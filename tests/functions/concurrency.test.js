import { setTimeout as sleep } from 'node:timers/promises';

import fc from 'fast-check';

import { deleteRecord, finalizeClass } from '@src/data/callables';
import { writeHook } from '@src/data/writes/hooks';

import { addDerivedDocuments, buildScoredClass } from '../support/documents.js';
import { adminFirestore, runWithoutTriggers, waitUntil } from '../support/emulator/index.js';
import {
  expectResultsFromScratch,
  readField,
  readIds,
  setUpDatabase,
  updateDocument,
} from '../support/functions.js';

// Only the triggers that run inside this process log through it.
jest.mock('firebase-functions/logger');

const EVENT_CLASS = { eventId: 'event', classId: 'pro-stock' };
const UPLOAD_INTERVAL_MS = 10;

/** Uploads the main pull of each of `entryCount` entries, staggered so that they span a call. */
function uploadHooks(client, entryCount) {
  const uploads = Array.from({ length: entryCount }, async (_, index) => {
    await sleep(index * UPLOAD_INTERVAL_MS);
    const entryId = `event-pro-stock-${index + 1}`;
    const distanceMilliFt = 250000 + index * 1000;
    const values = {
      distanceMilliFt,
      fullPull: false,
      disqualified: false,
      dqReason: '',
      voided: false,
    };
    return writeHook(client, {
      ...EVENT_CLASS,
      operationId: `upload-${index}`,
      uid: 'scorekeeper',
      baseRevision: 0,
      payload: { hookId: `${entryId}_1`, entryId, attempt: 1, values },
    });
  });
  return Promise.allSettled(uploads);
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

  test('no hook that races with finalizeClass is left out of the results', async () => {
    const client = await setUpDatabase(buildScoredClass({ entries: Array(8).fill([]) }));
    await Promise.all([uploadHooks(client, 8), finalizeClass(client, EVENT_CLASS)]);
    expect(await readIds('hooks')).not.toEqual([]);
    await waitUntil(expectResultsFromScratch);
  });

  test('no hook that races with the deletion of its event is left behind', async () => {
    const client = await setUpDatabase(buildScoredClass({ entries: Array(8).fill([]) }));
    const request = {
      recordType: 'event',
      recordId: 'event',
      confirmationName: 'Cedar County Fair Pull',
    };
    await Promise.all([uploadHooks(client, 8), deleteRecord(client, request)]);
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
    // Loaded late, so that the functions use the Admin app that points at the emulator.
    const triggers = jest.requireActual('../../functions/index.js');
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
          await triggers[triggerName].run({ data });
        }
        expect(await readIds('results', { driverName: 'Second 1' })).toHaveLength(2);
        await expectResultsFromScratch();
      }
    });
  });
});
