import {
  buildCompetitor,
  buildEntry,
  buildHook,
  buildScoredClass,
  buildVehicle,
} from '../support/documents.js';
import { readDocument, waitUntil, writeDocuments } from '../support/emulator/index.js';
import {
  expectResultsFromScratch,
  readField,
  saveMainPull,
  setUpDatabase,
  updateDocument,
  waitForStandings,
} from '../support/functions.js';

const ENTRIES = [
  { id: 'dale', driver: 'Dale Hartman', vehicle: 'Red Menace', pulls: [300] },
  { id: 'rosa', driver: 'Rosa Muñoz', vehicle: 'La Bestia', pulls: [290] },
];

function setUpFinalClass(options) {
  return setUpDatabase(buildScoredClass({ status: 'final', entries: ENTRIES, ...options }));
}

function waitForField(path, field, expected) {
  return waitUntil(async () => expect(await readField(path, field)).toEqual(expected));
}

describe('a hook in a final class', () => {
  function correctRosasHook(client) {
    return saveMainPull(client, { entryId: 'rosa', baseRevision: 1, distanceMilliFt: 310000 });
  }

  test('an edit updates the results and standings', async () => {
    await correctRosasHook(await setUpFinalClass());
    await waitForStandings([
      ['Rosa Muñoz', 22],
      ['Dale Hartman', 19],
    ]);
    expect(await readField('results/rosa', 'bestDistanceMilliFt')).toBe(310000);
  });

  test('an edit records who made it', async () => {
    await correctRosasHook(await setUpFinalClass());
    expect(await readDocument('hookRevisions/operation')).toMatchObject({
      hookId: 'rosa_1',
      revision: 2,
      recordedBy: 'scorekeeper',
    });
  });

  test('a void removes its position and points', async () => {
    await setUpFinalClass();
    await updateDocument('hooks/dale_1', { voided: true });
    await waitForField('results/dale', 'points', 0);
    expect(await readField('results/rosa', 'position')).toBe(1);
  });

  test('a late upload is scored', async () => {
    await setUpFinalClass({ entries: [...ENTRIES, { id: 'late' }] });
    await writeDocuments(buildHook({ entryId: 'late', distanceMilliFt: 320000 }));
    await waitForField('results/late', 'position', 1);
  });
});

describe('an entry in a final class', () => {
  test('gives up its points when it becomes an exhibition', async () => {
    await setUpFinalClass();
    await updateDocument('entries/dale', { exhibition: true });
    await waitForStandings([['Rosa Muñoz', 22]]);
  });

  test('moves its points to a substituted driver', async () => {
    await setUpFinalClass();
    await updateDocument('entries/dale', { competitorId: 'rosa-munoz', driverName: 'Rosa Muñoz' });
    await waitForStandings([['Rosa Muñoz', 22]]);
  });

  test('takes its result with it when it is deleted', async () => {
    await setUpFinalClass();
    await writeDocuments({ 'entries/dale': null });
    await waitUntil(async () => expect(await readDocument('results/dale')).toBeNull());
    await expectResultsFromScratch();
  });
});

test('an entry uploaded with outdated copies gets the current ones', async () => {
  await setUpDatabase({
    ...buildScoredClass({ entries: [] }),
    ...buildCompetitor(),
    ...buildVehicle(),
  });
  await writeDocuments(
    buildEntry({ driverName: 'Old', vehicleName: 'Old', vehicleOwnerId: 'old' }),
  );
  await waitUntil(async () =>
    expect(await readDocument('entries/entry')).toMatchObject({
      driverName: 'Dale Hartman',
      vehicleName: 'Red Menace',
      vehicleOwnerId: 'competitor',
    }),
  );
});

describe('a season change before the first final event', () => {
  test('recomputes the points of a final class', async () => {
    await setUpFinalClass({ event: { status: 'live' } });
    await updateDocument('seasons/season', { pointsTable: [50, 40], showUpPoints: 1 });
    await waitForStandings([
      ['Dale Hartman', 51],
      ['Rosa Muñoz', 41],
    ]);
  });

  test('regroups the standings by vehicle', async () => {
    await setUpFinalClass({ event: { status: 'live' } });
    await updateDocument('seasons/season', { pointsBasis: 'vehicle' });
    await waitForStandings([
      ['Red Menace', 22],
      ['La Bestia', 19],
    ]);
  });

  test('awards rain-out points for a class that is already cancelled', async () => {
    await setUpFinalClass({ status: 'cancelled' });
    await updateDocument('seasons/season', { rainOutPoints: 5 });
    await waitForField('results/dale', 'points', 5);
  });
});

describe('a rename', () => {
  test.each([
    ['competitors/dale-hartman', { lastName: 'Hart' }, 'driverName', 'Dale Hart'],
    ['vehicles/red-menace', { name: 'Big Red' }, 'vehicleName', 'Big Red'],
    ['classes/pro-stock', { name: 'Pro Farm' }, 'className', 'Pro Farm'],
    ['events/event', { name: 'Harvest Pull' }, 'eventName', 'Harvest Pull'],
    ['events/event', { date: '2026-07-25' }, 'eventDate', '2026-07-25'],
    ['events/event', { startTime: '20:00' }, 'eventStartTime', '20:00'],
  ])(
    'of %s to %j reaches entries, results and standings',
    async (path, fields, field, expected) => {
      await setUpFinalClass();
      await updateDocument(path, fields);
      await waitForField('results/dale', field, expected);
      await expectResultsFromScratch();
    },
  );

  test('reaches a past season', async () => {
    await setUpDatabase({
      ...buildScoredClass({ status: 'pending', entries: ENTRIES }),
      ...buildScoredClass({
        status: 'final',
        season: { id: 'past', year: 2025, isCurrent: false },
        pullClass: { id: 'past-class' },
        event: { id: 'past-event', date: '2025-07-18' },
        entries: [{ driver: 'Dale Hartman', pulls: [300] }],
      }),
    });
    await updateDocument('competitors/dale-hartman', { firstName: 'D.J.' });
    await waitForStandings([['D.J. Hartman', 22]], 'past-class');
    await waitForField('entries/dale', 'driverName', 'D.J. Hartman');
  });
});
