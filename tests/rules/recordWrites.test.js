/** The forms' write modules, through the real rules and callables. */
import {
  saveClass,
  saveCompetitor,
  saveSeason,
  saveSponsor,
  saveVehicle,
} from '@src/data/writes/records';

import {
  buildClass,
  buildCompetitor,
  buildEvent,
  buildSeason,
  buildSponsor,
  listDocuments,
} from '../support/documents.js';
import { readCollection, readDocument } from '../support/emulator/index.js';
import { buildEditDraft, buildNewDraft, setUpOwnerClient } from '../support/recordWrites.js';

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

const SPONSOR_FIELDS = {
  name: 'Valley Feed',
  tier: 'gold',
  logoUrl: '',
  description: '',
  website: 'https://example.com',
  sort: 1,
};

const COMPETITOR_FIELDS = { firstName: 'Rosa', lastName: 'Muñoz', hometown: '', active: true };

describe('every record', () => {
  test('belongs to its creator', async () => {
    const firebase = await setUpOwnerClient();

    await saveSponsor(firebase, buildNewDraft(SPONSOR_FIELDS));

    expect(await readDocument('sponsors/created')).toEqual({
      id: 'created',
      ...SPONSOR_FIELDS,
      ownerUid: 'scorekeeper',
    });
  });

  test('keeps the fields that a draft leaves out', async () => {
    const firebase = await setUpOwnerClient(buildSponsor({ description: 'Pie' }));

    await saveSponsor(firebase, buildEditDraft('sponsor', { name: 'Dot’s' }));

    expect(await readDocument('sponsors/sponsor')).toMatchObject({
      name: 'Dot’s',
      description: 'Pie',
    });
  });

  test('is not re-created by an edit after its deletion', async () => {
    const firebase = await setUpOwnerClient();

    const saving = saveSponsor(firebase, buildEditDraft('sponsor', SPONSOR_FIELDS));

    await expect(saving).rejects.toMatchObject({ code: 'not-found' });
  });

  test('refuses a colleague’s edit', async () => {
    const firebase = await setUpOwnerClient(buildSponsor({ ownerUid: 'staff' }));

    const saving = saveSponsor(firebase, buildEditDraft('sponsor', { name: 'Dot’s' }));

    await expect(saving).rejects.toMatchObject({ code: 'permission-denied' });
  });
});

describe('saveSeason', () => {
  test('creates a season with its options', async () => {
    const firebase = await setUpOwnerClient();

    await saveSeason(firebase, buildNewDraft(SEASON_FIELDS));

    expect(await readDocument('seasons/created')).toMatchObject(SEASON_FIELDS);
  });

  test('copies 30 classes, once, for the new season and its owner', async () => {
    const firebase = await setUpOwnerClient(buildSeason());
    const copiedClasses = Array.from({ length: 30 }, (_, sort) =>
      listDocuments(buildClass({ id: `class-${sort}`, sort, ownerUid: 'staff' }), 'classes'),
    ).flat();
    const draft = buildNewDraft({ ...SEASON_FIELDS, copiedClasses });

    await saveSeason(firebase, draft);
    await saveSeason(firebase, draft);

    const filters = { seasonId: 'created', ownerUid: 'scorekeeper' };
    expect(await readCollection('classes', filters)).toHaveLength(30);
  });

  test('changes the year of a season without events', async () => {
    const firebase = await setUpOwnerClient(buildSeason());

    await saveSeason(firebase, buildEditDraft('season', { year: 2030 }));

    expect((await readDocument('seasons/season')).year).toBe(2030);
  });

  test('refuses a year that would strand an event', async () => {
    const firebase = await setUpOwnerClient({ ...buildSeason(), ...buildEvent() });

    const saving = saveSeason(firebase, buildEditDraft('season', { year: 2030 }));

    await expect(saving).rejects.toMatchObject({ details: { reason: 'seasonYearInUse' } });
  });
});

describe('saveClass', () => {
  test('creates a class without a weight limit', async () => {
    const firebase = await setUpOwnerClient(buildSeason());
    const fields = {
      seasonId: 'season',
      name: 'Open',
      vehicleType: 'truck',
      weightLimitLb: null,
      sort: 1,
    };

    await saveClass(firebase, buildNewDraft(fields));

    expect(await readDocument('classes/created')).toMatchObject(fields);
  });
});

describe('saveCompetitor', () => {
  test('creates the first vehicle once, also on a retry', async () => {
    const firebase = await setUpOwnerClient();
    const firstVehicle = { name: 'La Bestia', vehicleType: 'tractor' };
    const draft = buildNewDraft({ ...COMPETITOR_FIELDS, firstVehicle });

    await saveCompetitor(firebase, draft);
    await saveCompetitor(firebase, draft);

    expect(await readCollection('vehicles')).toMatchObject([
      { name: 'La Bestia', competitorId: 'created' },
    ]);
  });

  test('creates no vehicle without a name', async () => {
    const firebase = await setUpOwnerClient();
    const firstVehicle = { name: '', vehicleType: 'tractor' };

    await saveCompetitor(firebase, buildNewDraft({ ...COMPETITOR_FIELDS, firstVehicle }));

    expect(await readCollection('vehicles')).toEqual([]);
  });
});

describe('saveVehicle', () => {
  test('adds a vehicle to a colleague’s competitor', async () => {
    const firebase = await setUpOwnerClient(buildCompetitor({ ownerUid: 'staff' }));
    const fields = { competitorId: 'competitor', name: 'Hay Fever', vehicleType: 'tractor' };

    await saveVehicle(firebase, buildNewDraft(fields));

    expect(await readDocument('vehicles/created')).toMatchObject(fields);
  });
});
