/** The event form's write module, through the real rules and callables. */
import { saveEvent } from '@src/data/writes/events';

import {
  buildAdmissionPrice,
  buildClass,
  buildEvent,
  buildEventClass,
  buildScoredClass,
  buildSeason,
} from '../support/documents.js';
import { readCollection, readDocument } from '../support/emulator/index.js';
import { buildEditDraft, buildNewDraft, setUpOwnerClient } from '../support/recordWrites.js';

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

async function readSortedField(path, field) {
  const documents = await readCollection(path);
  return documents.sort((a, b) => a.sort - b.sort).map((document) => document[field]);
}

describe('saveEvent', () => {
  const SEASON = { ...buildSeason(), ...buildClass(), ...buildClass({ id: 'super-farm' }) };

  test('creates a scheduled event with its coordinates', async () => {
    const firebase = await setUpOwnerClient(SEASON);

    await saveEvent(firebase, buildNewDraft(EVENT_FIELDS));

    expect(await readDocument('events/created')).toMatchObject({
      status: 'scheduled',
      lat: 43.98,
      lng: -90.5,
    });
  });

  test('fits 20 prices and 40 classes in one commit', async () => {
    const firebase = await setUpOwnerClient(SEASON);
    const prices = Array.from({ length: 20 }, (_, index) => ({ label: 'Seat', priceCents: index }));
    const classIds = Array.from({ length: 40 }, (_, index) => `class-${index}`);

    await saveEvent(firebase, buildNewDraft({ ...EVENT_FIELDS, prices, classIds }));

    expect(await readCollection('events/created/admissionPrices')).toHaveLength(20);
    expect(await readCollection('events/created/eventClasses')).toHaveLength(40);
  });

  test('a retry leaves nothing behind that was removed since the first attempt', async () => {
    const firebase = await setUpOwnerClient(SEASON);
    await saveEvent(firebase, buildNewDraft(EVENT_FIELDS));

    await saveEvent(firebase, buildNewDraft({ ...EVENT_FIELDS, prices: [], classIds: [] }));

    expect(await readCollection('events/created/admissionPrices')).toEqual([]);
    expect(await readCollection('events/created/eventClasses')).toEqual([]);
  });

  test('replaces the stored prices, in order', async () => {
    const firebase = await setUpOwnerClient({
      ...SEASON,
      ...buildEvent(),
      ...buildAdmissionPrice(),
    });
    const { prices, admissionSummary } = EVENT_FIELDS;

    await saveEvent(firebase, buildEditDraft('event', { prices, admissionSummary }));

    expect(await readSortedField('events/event/admissionPrices', 'label')).toEqual([
      'Adult',
      'Kids',
    ]);
  });

  test('reorders a live event without resetting a class’s status', async () => {
    const firebase = await setUpOwnerClient({ ...SEASON, ...buildScoredClass({ entries: [300] }) });

    await saveEvent(firebase, buildEditDraft('event', { classIds: ['super-farm', 'pro-stock'] }));

    expect(await readSortedField('events/event/eventClasses', 'status')).toEqual([
      'pending',
      'pulling',
    ]);
  });

  test('keeps an event live when its last open class is exchanged', async () => {
    const firebase = await setUpOwnerClient({
      ...SEASON,
      ...buildScoredClass({ status: 'final', event: { status: 'live' }, entries: [300] }),
      ...buildEventClass({ classId: 'mod-4x4', sort: 1 }),
    });

    await saveEvent(firebase, buildEditDraft('event', { classIds: ['pro-stock', 'super-farm'] }));

    expect((await readDocument('events/event')).status).toBe('live');
  });

  test('refuses to remove a class that has hooks', async () => {
    const firebase = await setUpOwnerClient(buildScoredClass({ entries: [300] }));

    const saving = saveEvent(firebase, buildEditDraft('event', { classIds: [] }));

    await expect(saving).rejects.toMatchObject({ details: { reason: 'eventClassHasHooks' } });
  });
});
