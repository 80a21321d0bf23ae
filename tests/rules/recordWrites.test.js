/** The forms' write modules, through the real rules and callables. */
import { saveEvent } from '@src/data/writes/events';
import {
  saveClass,
  saveCompetitor,
  saveSeason,
  saveSponsor,
  saveVehicle,
} from '@src/data/writes/records';

import {
  buildAdmissionPrice,
  buildClass,
  buildCompetitor,
  buildEvent,
  buildEventClass,
  buildScoredClass,
  buildSeason,
  buildSponsor,
  listDocuments,
} from '../support/documents.js';
import {
  TEST_LOGINS,
  createClient,
  createStaffAccount,
  readCollection,
  readDocument,
  resetDatabase,
} from '../support/emulator/index.js';

const SEASON_FIELDS = {
  year: 2027,
  name: '2027 Points Series',
  pointsTable: [10, 8],
  showUpPoints: 1,
  pointsBasis: 'vehicle',
  countedEventLimit: 6,
  distanceDecimalCount: 3,
  rainOutPoints: 5,
};

const EVENT_FIELDS = {
  seasonId: 'season',
  name: 'Badger Bluff Shootout',
  date: '2026-07-25',
  timezone: 'America/Chicago',
  gatesOpen: '17:00',
  startTime: '19:00',
  prices: [
    { label: 'Adult', priceCents: 2000 },
    { label: 'Kids', priceCents: 0 },
  ],
  admissionSummary: 'Adult $20 · Kids free',
  venueName: 'Sauk County Fairgrounds',
  streetAddress: '',
  city: 'Baraboo',
  state: 'WI',
  coordinates: { lat: 43.98, lng: -90.5 },
  classIds: ['pro-stock'],
  notice: '',
};

const SPONSOR_FIELDS = {
  name: 'Valley Feed',
  tier: 'gold',
  logoUrl: '',
  description: '',
  website: 'https://example.com',
  sort: 1,
};

const COMPETITOR_FIELDS = { firstName: 'Rosa', lastName: 'Muñoz', hometown: '', active: true };

const createDraft = (fields) => ({ id: 'created', isNew: true, fields });
const updateDraft = (id, fields) => ({ id, isNew: false, fields });

/** Resolves with a client of the fixtures' owner. */
async function setUp(documents) {
  await resetDatabase(documents);
  return createClient(await createStaffAccount(TEST_LOGINS.scorekeeper));
}

async function readSortedField(path, field) {
  const documents = await readCollection(path);
  return documents.sort((a, b) => a.sort - b.sort).map((document) => document[field]);
}

describe('every record', () => {
  test('belongs to its creator', async () => {
    const firebase = await setUp();

    await saveSponsor(firebase, createDraft(SPONSOR_FIELDS));

    expect(await readDocument('sponsors/created')).toEqual({
      id: 'created',
      ...SPONSOR_FIELDS,
      ownerUid: 'scorekeeper',
    });
  });

  test('keeps the fields that a draft leaves out', async () => {
    const firebase = await setUp(buildSponsor({ description: 'Pie' }));

    await saveSponsor(firebase, updateDraft('sponsor', { name: 'Dot’s' }));

    expect(await readDocument('sponsors/sponsor')).toMatchObject({
      name: 'Dot’s',
      description: 'Pie',
    });
  });

  test('is not re-created by an edit after its deletion', async () => {
    const firebase = await setUp();

    const saving = saveSponsor(firebase, updateDraft('sponsor', SPONSOR_FIELDS));

    await expect(saving).rejects.toMatchObject({ code: 'not-found' });
  });

  test('refuses a colleague’s edit', async () => {
    const firebase = await setUp(buildSponsor({ ownerUid: 'staff' }));

    const saving = saveSponsor(firebase, updateDraft('sponsor', { name: 'Dot’s' }));

    await expect(saving).rejects.toMatchObject({ code: 'permission-denied' });
  });
});

describe('saveSeason', () => {
  test('creates a season with its options', async () => {
    const firebase = await setUp();

    await saveSeason(firebase, createDraft(SEASON_FIELDS));

    expect(await readDocument('seasons/created')).toMatchObject(SEASON_FIELDS);
  });

  test('copies 30 classes, once, for the new season and its owner', async () => {
    const firebase = await setUp(buildSeason());
    const copiedClasses = Array.from({ length: 30 }, (_, sort) =>
      listDocuments(buildClass({ id: `class-${sort}`, sort, ownerUid: 'staff' }), 'classes'),
    ).flat();
    const draft = createDraft({ ...SEASON_FIELDS, copiedClasses });

    await saveSeason(firebase, draft);
    await saveSeason(firebase, draft);

    const filters = { seasonId: 'created', ownerUid: 'scorekeeper' };
    expect(await readCollection('classes', filters)).toHaveLength(30);
  });

  test('changes the year of a season without events', async () => {
    const firebase = await setUp(buildSeason());

    await saveSeason(firebase, updateDraft('season', { year: 2030 }));

    expect((await readDocument('seasons/season')).year).toBe(2030);
  });

  test('refuses a year that would strand an event', async () => {
    const firebase = await setUp({ ...buildSeason(), ...buildEvent() });

    const saving = saveSeason(firebase, updateDraft('season', { year: 2030 }));

    await expect(saving).rejects.toMatchObject({ details: { reason: 'seasonYearInUse' } });
  });
});

describe('saveClass', () => {
  test('creates a class without a weight limit', async () => {
    const firebase = await setUp(buildSeason());
    const fields = {
      seasonId: 'season',
      name: 'Open',
      vehicleType: 'truck',
      weightLimitLb: null,
      sort: 1,
    };

    await saveClass(firebase, createDraft(fields));

    expect(await readDocument('classes/created')).toMatchObject(fields);
  });
});

describe('saveCompetitor', () => {
  test('creates the first vehicle once, also on a retry', async () => {
    const firebase = await setUp();
    const firstVehicle = { name: 'La Bestia', vehicleType: 'tractor' };
    const draft = createDraft({ ...COMPETITOR_FIELDS, firstVehicle });

    await saveCompetitor(firebase, draft);
    await saveCompetitor(firebase, draft);

    expect(await readCollection('vehicles')).toMatchObject([
      { name: 'La Bestia', competitorId: 'created' },
    ]);
  });

  test('creates no vehicle without a name', async () => {
    const firebase = await setUp();
    const firstVehicle = { name: '', vehicleType: 'tractor' };

    await saveCompetitor(firebase, createDraft({ ...COMPETITOR_FIELDS, firstVehicle }));

    expect(await readCollection('vehicles')).toEqual([]);
  });
});

describe('saveVehicle', () => {
  test('adds a vehicle to a colleague’s competitor', async () => {
    const firebase = await setUp(buildCompetitor({ ownerUid: 'staff' }));
    const fields = { competitorId: 'competitor', name: 'Hay Fever', vehicleType: 'tractor' };

    await saveVehicle(firebase, createDraft(fields));

    expect(await readDocument('vehicles/created')).toMatchObject(fields);
  });
});

describe('saveEvent', () => {
  const SEASON = { ...buildSeason(), ...buildClass(), ...buildClass({ id: 'super-farm' }) };

  test('creates a scheduled event with its coordinates', async () => {
    const firebase = await setUp(SEASON);

    await saveEvent(firebase, createDraft(EVENT_FIELDS));

    expect(await readDocument('events/created')).toMatchObject({
      status: 'scheduled',
      lat: 43.98,
      lng: -90.5,
    });
  });

  test('fits 20 prices and 40 classes in one commit', async () => {
    const firebase = await setUp(SEASON);
    const prices = Array.from({ length: 20 }, (_, index) => ({ label: 'Seat', priceCents: index }));
    const classIds = Array.from({ length: 40 }, (_, index) => `class-${index}`);

    await saveEvent(firebase, createDraft({ ...EVENT_FIELDS, prices, classIds }));

    expect(await readCollection('events/created/admissionPrices')).toHaveLength(20);
    expect(await readCollection('events/created/eventClasses')).toHaveLength(40);
  });

  test('a retry leaves nothing behind that was removed since the first attempt', async () => {
    const firebase = await setUp(SEASON);
    await saveEvent(firebase, createDraft(EVENT_FIELDS));

    await saveEvent(firebase, createDraft({ ...EVENT_FIELDS, prices: [], classIds: [] }));

    expect(await readCollection('events/created/admissionPrices')).toEqual([]);
    expect(await readCollection('events/created/eventClasses')).toEqual([]);
  });

  test('replaces the stored prices, in order', async () => {
    const firebase = await setUp({ ...SEASON, ...buildEvent(), ...buildAdmissionPrice() });
    const { prices, admissionSummary } = EVENT_FIELDS;

    await saveEvent(firebase, updateDraft('event', { prices, admissionSummary }));

    expect(await readSortedField('events/event/admissionPrices', 'label')).toEqual([
      'Adult',
      'Kids',
    ]);
  });

  test('reorders a live event without resetting a class’s status', async () => {
    const firebase = await setUp({ ...SEASON, ...buildScoredClass({ entries: [300] }) });

    await saveEvent(firebase, updateDraft('event', { classIds: ['super-farm', 'pro-stock'] }));

    expect(await readSortedField('events/event/eventClasses', 'status')).toEqual([
      'pending',
      'pulling',
    ]);
  });

  test('keeps an event live when its last open class is exchanged', async () => {
    const firebase = await setUp({
      ...SEASON,
      ...buildScoredClass({ status: 'final', event: { status: 'live' }, entries: [300] }),
      ...buildEventClass({ classId: 'mod-4x4', sort: 1 }),
    });

    await saveEvent(firebase, updateDraft('event', { classIds: ['pro-stock', 'super-farm'] }));

    expect((await readDocument('events/event')).status).toBe('live');
  });

  test('refuses to remove a class that has hooks', async () => {
    const firebase = await setUp(buildScoredClass({ entries: [300] }));

    const saving = saveEvent(firebase, updateDraft('event', { classIds: [] }));

    await expect(saving).rejects.toMatchObject({ details: { reason: 'eventClassHasHooks' } });
  });
});
