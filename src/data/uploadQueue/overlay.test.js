import { appendOperations } from './operationList';
import {
  buildAddEntry,
  buildSaveHook,
  buildStartClass,
  buildStartEvent,
  buildUpdateEntries,
} from './operations';
import {
  overlayCompetitors,
  overlayEntries,
  overlayEvent,
  overlayEventClasses,
  overlayHooks,
} from './overlay';

const EVENT_CLASS = { eventId: 'event', classId: 'pro-stock' };
const FIRST_ENTRY = { id: 'a', ...EVENT_CLASS, hookOrder: 1, ownerUid: 'sam' };
const SECOND_ENTRY = { id: 'b', ...EVENT_CLASS, hookOrder: 2, ownerUid: 'sam' };
const UPLOADED = { status: 'uploaded', uploadedAtMs: 100000 };

const dropToLast = buildUpdateEntries({
  ...EVENT_CLASS,
  changes: [{ entryId: 'a', hookOrder: 3 }],
});

function buildHookDraft(distanceMilliFt) {
  return buildSaveHook({
    entry: FIRST_ENTRY,
    attempt: 1,
    values: { distanceMilliFt },
    baseRevision: 0,
  });
}

/** `firstFields` replaces fields of the first operation. */
function buildOperations(drafts, firstFields) {
  const additions = drafts.map((draft, index) => ({
    ...draft,
    operationId: `${index}`,
    uid: 'pat',
  }));
  const [first, ...others] = appendOperations([], additions);
  return [{ ...first, ...firstFields }, ...others];
}

function buildSnapshot(data, receivedAt = 90000) {
  return { data, receivedAt };
}

describe('overlayHooks', () => {
  test('shows a queued hook as pending, with the revision that it will get', () => {
    const hooks = overlayHooks(buildSnapshot([]), buildOperations([buildHookDraft(312450)]));

    expect(hooks).toMatchObject([
      { id: 'a_1', distanceMilliFt: 312450, revision: 1, upload: { status: 'pending' } },
    ]);
  });

  test('keeps an uploaded hook that a slow listener has not delivered', () => {
    const hooks = overlayHooks(
      buildSnapshot([], 130000),
      buildOperations([buildHookDraft(312450)], UPLOADED),
    );

    expect(hooks).toMatchObject([{ distanceMilliFt: 312450, upload: { status: 'saved' } }]);
  });

  test('drops an uploaded hook that the server no longer has a minute later', () => {
    const operations = buildOperations([buildHookDraft(312450)], UPLOADED);

    expect(overlayHooks(buildSnapshot([], 160000), operations)).toEqual([]);
  });

  test("prefers a colleague's later revision to an uploaded hook", () => {
    const snapshot = buildSnapshot([{ id: 'a_1', distanceMilliFt: 321450, revision: 2 }]);

    const hooks = overlayHooks(snapshot, buildOperations([buildHookDraft(312450)], UPLOADED));

    expect(hooks).toMatchObject([{ distanceMilliFt: 321450, revision: 2 }]);
  });

  test('shows the last edit with the problem of an earlier one', () => {
    const operations = buildOperations([buildHookDraft(1000), buildHookDraft(2000)], {
      status: 'conflict',
    });

    expect(overlayHooks(buildSnapshot([]), operations)).toMatchObject([
      { distanceMilliFt: 2000, upload: { status: 'conflict', problem: { operationId: '0' } } },
    ]);
  });
});

describe('overlayEntries', () => {
  const getIds = (entries) => entries.map(({ id }) => id);

  test('sorts by the queued hook order', () => {
    const entries = overlayEntries(
      buildSnapshot([FIRST_ENTRY, SECOND_ENTRY]),
      buildOperations([dropToLast]),
    );

    expect(getIds(entries)).toEqual(['b', 'a']);
  });

  test('applies an uploaded change to a snapshot from just after the upload', () => {
    const snapshot = buildSnapshot([FIRST_ENTRY, SECOND_ENTRY], 100200);

    expect(getIds(overlayEntries(snapshot, buildOperations([dropToLast], UPLOADED)))).toEqual([
      'b',
      'a',
    ]);
  });

  test('leaves a later snapshot as it is', () => {
    const snapshot = buildSnapshot([FIRST_ENTRY, SECOND_ENTRY], 105000);

    expect(getIds(overlayEntries(snapshot, buildOperations([dropToLast], UPLOADED)))).toEqual([
      'a',
      'b',
    ]);
  });

  test('lists a walk-up entry once when the snapshot arrives before the acknowledgement', () => {
    const operations = buildOperations([buildAddEntry({ entry: FIRST_ENTRY })]);

    expect(getIds(overlayEntries(buildSnapshot([FIRST_ENTRY]), operations))).toEqual(['a']);
  });

  test('gives the entries of a started class to the scorekeeper', () => {
    const snapshot = buildSnapshot([FIRST_ENTRY, { ...SECOND_ENTRY, classId: 'super-farm' }]);

    const entries = overlayEntries(snapshot, buildOperations([buildStartClass(EVENT_CLASS)]));

    expect(entries.map(({ ownerUid }) => ownerUid)).toEqual(['pat', 'sam']);
  });
});

describe('overlayEvent', () => {
  test.each([
    ['scheduled', 'live'],
    ['final', 'final'],
    ['cancelled', 'cancelled'],
  ])('shows a started %s event as %s', (status, expectedStatus) => {
    const event = overlayEvent(
      buildSnapshot({ status }),
      buildOperations([buildStartEvent(EVENT_CLASS)]),
    );

    expect(event.status).toBe(expectedStatus);
  });
});

describe('overlayEventClasses', () => {
  test.each([
    ['pending', 'pulling'],
    ['final', 'final'],
  ])('shows a started %s class as %s', (status, expectedStatus) => {
    const snapshot = buildSnapshot([{ ...EVENT_CLASS, status }]);

    const [eventClass] = overlayEventClasses(
      snapshot,
      buildOperations([buildStartClass(EVENT_CLASS)]),
    );

    expect(eventClass.status).toBe(expectedStatus);
  });
});

describe('overlayCompetitors', () => {
  test("adds a walk-up's new driver to the roster", () => {
    const operations = buildOperations([
      buildAddEntry({ entry: FIRST_ENTRY, newCompetitor: { id: 'new' } }),
    ]);

    expect(overlayCompetitors(buildSnapshot([{ id: 'old' }]), operations)).toEqual([
      { id: 'old' },
      { id: 'new' },
    ]);
  });
});
