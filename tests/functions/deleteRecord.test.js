import { deleteRecord } from '@src/data/callables';

import * as builders from '../support/documents.js';
import { createClient, readDocument, TEST_LOGINS } from '../support/emulator/index.js';
import {
  expectResultsFromScratch,
  getRefusalReason,
  readField,
  readIds,
  readStandings,
  setUpDatabase,
} from '../support/functions.js';

const { buildScoredClass } = builders;
const EVENT_CLASS = { recordType: 'eventClass', eventId: 'event', classId: 'pro-stock' };

async function deleteFrom(documents, request) {
  return deleteRecord(await setUpDatabase(documents), request);
}

describe('guards', () => {
  let client;

  beforeAll(async () => {
    client = await setUpDatabase({
      ...buildScoredClass({ status: 'final', entries: [{ id: 'entry', pulls: [300] }] }),
      ...buildScoredClass({
        status: 'pending',
        event: { id: 'next' },
        entries: [{ driver: 'Rosa Muñoz', vehicle: 'Loaner', vehicleOwnerId: 'lender' }],
      }),
      ...builders.buildCompetitor({ id: 'lender' }),
    });
  });

  test.each([
    ['season', 'season', 'seasonHasEvents'],
    ['class', 'pro-stock', 'classHasEntries'],
    ['competitor', 'driver-1', 'competitorHasResults'],
    ['competitor', 'rosa-munoz', 'competitorHasEntries'],
    ['competitor', 'lender', 'competitorVehicleHasEntries'],
    ['vehicle', 'loaner', 'vehicleHasEntries'],
    ['entry', 'entry', 'entryHasHooks'],
    ['event', 'event', 'confirmationRequired'],
    ['sponsor', 'missing', 'recordNotFound'],
  ])('refuses the %s %s with %s', async (recordType, recordId, reason) => {
    expect(await getRefusalReason(deleteRecord(client, { recordType, recordId }))).toBe(reason);
  });

  test('refuses an event with another name typed', async () => {
    const request = { recordType: 'event', recordId: 'event', confirmationName: 'Cedar' };
    expect(await getRefusalReason(deleteRecord(client, request))).toBe('confirmationMismatch');
  });

  test('refuses an event class with hooks', async () => {
    expect(await getRefusalReason(deleteRecord(client, EVENT_CLASS))).toBe('eventClassHasHooks');
  });

  test("refuses a class of a colleague's event", async () => {
    const call = deleteRecord(await createClient(TEST_LOGINS.staff), EVENT_CLASS);
    expect(await getRefusalReason(call)).toBe('notOwner');
  });
});

test.each([
  ['sponsor', 'sponsors/sponsor', builders.buildSponsor()],
  ['vehicle', 'vehicles/vehicle', builders.buildVehicle()],
  ['entry', 'entries/entry', builders.buildEntry()],
  ['event', 'events/event', { ...builders.buildSeason(), ...builders.buildEvent() }],
])('deletes an unused %s', async (recordType, path, documents) => {
  await deleteFrom(documents, { recordType, recordId: recordType });
  expect(await readDocument(path)).toBeNull();
});

test("a competitor's vehicles go with them", async () => {
  const documents = {
    ...builders.buildCompetitor(),
    ...builders.buildVehicle(),
    ...builders.buildVehicle({ id: 'other', competitorId: 'other' }),
  };
  await deleteFrom(documents, { recordType: 'competitor', recordId: 'competitor' });
  expect(await readIds('competitors')).toEqual([]);
  expect(await readIds('vehicles')).toEqual(['other']);
});

test("a season's classes go with it", async () => {
  const documents = {
    ...builders.buildSeason(),
    ...builders.buildClass(),
    ...builders.buildClass({ id: 'other', seasonId: 'other' }),
  };
  await deleteFrom(documents, { recordType: 'season', recordId: 'season' });
  expect(await readIds('classes')).toEqual(['other']);
});

test('a class without entries leaves the events that list it', async () => {
  const documents = buildScoredClass({ status: 'pending', entries: [] });
  await deleteFrom(documents, { recordType: 'class', recordId: 'pro-stock' });
  expect(await readIds('classes')).toEqual([]);
  expect(await readIds('events/event/eventClasses')).toEqual([]);
});

describe('an event class without hooks', () => {
  test('takes its entries and rain-out points with it', async () => {
    const season = { rainOutPoints: 5 };
    await deleteFrom(buildScoredClass({ status: 'cancelled', season, entries: [[]] }), EVENT_CLASS);
    expect(await readIds('entries')).toEqual([]);
    expect(await readIds('results')).toEqual([]);
    expect(await readStandings()).toEqual([]);
  });

  test('makes the event final if it was the last open class', async () => {
    const documents = {
      ...buildScoredClass({ status: 'final', pullClass: { id: 'farm-stock' }, entries: [300] }),
      ...buildScoredClass({ status: 'pulling', entries: [] }),
    };
    await deleteFrom(documents, EVENT_CLASS);
    expect(await readField('events/event', 'status')).toBe('final');
    expect(await readField('seasons/season', 'pointsLocked')).toBe(true);
  });
});

describe('an event with hooks', () => {
  const request = {
    recordType: 'event',
    recordId: 'event',
    confirmationName: ' cedar county  FAIR pull ',
  };
  const buildFinalEvent = () => buildScoredClass({ status: 'final', entries: [300, 290] });

  test('takes all that belongs to it', async () => {
    await deleteFrom({ ...buildFinalEvent(), ...builders.buildAdmissionPrice() }, request);
    const paths = [
      'events',
      'events/event/admissionPrices',
      'events/event/eventClasses',
      'entries',
      'hooks',
      'hookRevisions',
      'results',
      'standings',
    ];
    expect((await Promise.all(paths.map((path) => readIds(path)))).flat()).toEqual([]);
  });

  test('takes its points out of the standings', async () => {
    const documents = builders.addDerivedDocuments({
      ...buildFinalEvent(),
      ...buildScoredClass({ status: 'final', event: { id: 'other' }, entries: [250] }),
    });
    await deleteFrom(documents, request);
    expect(await readStandings()).toEqual([['Driver 1', 22]]);
    await expectResultsFromScratch();
  });

  test("unlocks the points if it was the season's only final event", async () => {
    await deleteFrom(buildFinalEvent(), request);
    expect(await readField('seasons/season', 'pointsLocked')).toBe(false);
  });
});
