import {
  cancelClass,
  cancelEvent,
  endEvent,
  finalizeClass,
  reopenClass,
  restoreEvent,
  startClass,
  startEvent,
} from '@src/data/callables';

import {
  buildClass,
  buildEvent,
  buildEventClass,
  buildScoredClass,
  buildSeason,
} from '../support/documents.js';
import {
  createClient,
  readCollection,
  readDocument,
  TEST_LOGINS,
} from '../support/emulator/index.js';
import {
  expectResultsFromScratch,
  getRefusalReason,
  readField,
  readIds,
  readStandings,
  setUpDatabase,
} from '../support/functions.js';

const EVENT = { eventId: 'event' };
const EVENT_CLASS = { eventId: 'event', classId: 'pro-stock' };
const EVENT_CLASS_PATH = 'events/event/eventClasses/pro-stock';

const buildSecondClass = () => ({
  ...buildClass({ id: 'farm-stock' }),
  ...buildEventClass({ classId: 'farm-stock' }),
});

const buildEarlierEvent = () =>
  buildScoredClass({
    status: 'final',
    event: { id: 'earlier', date: '2026-06-01' },
    entries: [250, 260],
  });

describe('startEvent', () => {
  test('makes the event live', async () => {
    const client = await setUpDatabase(buildScoredClass({ status: 'pending', entries: [] }));
    await startEvent(client, EVENT);
    expect(await readField('events/event', 'status')).toBe('live');
  });

  test('refuses an event without classes', async () => {
    const client = await setUpDatabase({ ...buildSeason(), ...buildEvent() });
    expect(await getRefusalReason(startEvent(client, EVENT))).toBe('eventHasNoClasses');
  });

  test('refuses a deleted event', async () => {
    const client = await setUpDatabase({});
    expect(await getRefusalReason(startEvent(client, EVENT))).toBe('recordNotFound');
  });
});

test('restoreEvent undoes cancelEvent', async () => {
  const client = await setUpDatabase(buildScoredClass({ status: 'pending', entries: [] }));
  await cancelEvent(client, EVENT);
  expect(await readField('events/event', 'status')).toBe('cancelled');
  await restoreEvent(client, EVENT);
  expect(await readField('events/event', 'status')).toBe('scheduled');
});

describe('startClass', () => {
  async function startAsSecondScorekeeper(status) {
    await setUpDatabase(buildScoredClass({ status, entries: [[], []] }));
    await startClass(await createClient(TEST_LOGINS.secondScorekeeper), EVENT_CLASS);
  }

  test('makes the class pulling', async () => {
    await startAsSecondScorekeeper('pending');
    expect(await readField(EVENT_CLASS_PATH, 'status')).toBe('pulling');
  });

  test.each(['pending', 'pulling'])('transfers the entries of a %s class', async (status) => {
    await startAsSecondScorekeeper(status);
    expect(await readIds('entries', { ownerUid: 'second-scorekeeper' })).toHaveLength(2);
  });

  test('changes nothing when it arrives after the class is final', async () => {
    await startAsSecondScorekeeper('final');
    expect(await readField(EVENT_CLASS_PATH, 'status')).toBe('final');
    expect(await readIds('entries', { ownerUid: 'second-scorekeeper' })).toEqual([]);
  });

  test('refuses a class that is not in the event', async () => {
    const client = await setUpDatabase(buildScoredClass({ entries: [] }));
    const call = startClass(client, { eventId: 'event', classId: 'farm-stock' });
    expect(await getRefusalReason(call)).toBe('recordNotFound');
  });
});

describe('finalizeClass', () => {
  test('stores a position and points for each entry', async () => {
    const entries = [['FP', 280], ['FP', 295], 299.5, 'DQ', []];
    const client = await setUpDatabase(buildScoredClass({ entries }));
    await finalizeClass(client, EVENT_CLASS);
    const results = await readCollection('results');
    expect(results.map(({ position, points }) => [position, points])).toEqual([
      [2, 19],
      [1, 22],
      [3, 17],
      [null, 2],
      [null, 0],
    ]);
  });

  test('adds the points to those of earlier events', async () => {
    const documents = { ...buildScoredClass({ entries: [300, 'DQ'] }), ...buildEarlierEvent() };
    await finalizeClass(await setUpDatabase(documents), EVENT_CLASS);
    expect(await readStandings()).toEqual([
      ['Driver 1', 41],
      ['Driver 2', 24],
    ]);
  });

  test('counts the points once when it is repeated', async () => {
    const client = await setUpDatabase(buildScoredClass({ entries: [300] }));
    await finalizeClass(client, EVENT_CLASS);
    await finalizeClass(client, EVENT_CLASS);
    expect(await readStandings()).toEqual([['Driver 1', 22]]);
  });

  test('makes the event final and locks the points with the last class', async () => {
    await finalizeClass(await setUpDatabase(buildScoredClass({ entries: [300] })), EVENT_CLASS);
    expect(await readField('events/event', 'status')).toBe('final');
    expect(await readField('seasons/season', 'pointsLocked')).toBe(true);
  });

  test('leaves the event live and the points unlocked while a class remains', async () => {
    const documents = { ...buildScoredClass({ entries: [300] }), ...buildSecondClass() };
    await finalizeClass(await setUpDatabase(documents), EVENT_CLASS);
    expect(await readField('events/event', 'status')).toBe('live');
    expect(await readField('seasons/season', 'pointsLocked')).toBe(false);
  });
});

describe('reopenClass', () => {
  test('takes the results out of the standings', async () => {
    const documents = { ...buildScoredClass({ entries: [300] }), ...buildEarlierEvent() };
    const client = await setUpDatabase(documents);
    await finalizeClass(client, EVENT_CLASS);
    await reopenClass(client, EVENT_CLASS);
    expect(await readIds('results', EVENT)).toEqual([]);
    await expectResultsFromScratch();
  });

  test('makes the event live and unlocks the points', async () => {
    const client = await setUpDatabase(buildScoredClass({ status: 'final', entries: [300] }));
    await reopenClass(client, EVENT_CLASS);
    expect(await readField('events/event', 'status')).toBe('live');
    expect(await readField('seasons/season', 'pointsLocked')).toBe(false);
  });

  test('keeps the points locked while another event is final', async () => {
    const documents = {
      ...buildScoredClass({ status: 'final', entries: [] }),
      ...buildEarlierEvent(),
    };
    await reopenClass(await setUpDatabase(documents), EVENT_CLASS);
    expect(await readField('seasons/season', 'pointsLocked')).toBe(true);
  });
});

describe('cancelClass', () => {
  test('stores no results by default', async () => {
    await cancelClass(await setUpDatabase(buildScoredClass({ entries: [300] })), EVENT_CLASS);
    expect(await readField(EVENT_CLASS_PATH, 'status')).toBe('cancelled');
    expect(await readIds('results')).toEqual([]);
    expect(await readDocument('standings/pro-stock')).toBeNull();
  });

  test("awards the season's rain-out points", async () => {
    const documents = buildScoredClass({ season: { rainOutPoints: 5 }, entries: [300, []] });
    await cancelClass(await setUpDatabase(documents), EVENT_CLASS);
    expect(await readStandings()).toEqual([
      ['Driver 1', 5],
      ['Driver 2', 5],
    ]);
  });
});

test('endEvent cancels the remaining classes and keeps the final ones', async () => {
  const documents = { ...buildScoredClass({ entries: [300] }), ...buildSecondClass() };
  const client = await setUpDatabase(documents);
  await finalizeClass(client, EVENT_CLASS);
  await endEvent(client, EVENT);
  expect(await readIds('events/event/eventClasses', { status: 'cancelled' })).toEqual([
    'farm-stock',
  ]);
  expect(await readField('events/event', 'status')).toBe('final');
  expect(await readStandings()).toEqual([['Driver 1', 22]]);
});
