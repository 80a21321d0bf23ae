import { buildEntry, buildEventClass, buildHook, buildHookRevision } from '../support/documents.js';
import { canWrite, seedDocuments, setUpRulesTests } from '../support/rules.js';
import { buildHookWrite } from '../support/rulesRecords.js';

setUpRulesTests();

describe('a new hook', () => {
  test.each([
    [{ distanceMilliFt: null }, false],
    [{ distanceMilliFt: null, fullPull: true }, true],
    [{ distanceMilliFt: null, disqualified: true }, true],
    [{ distanceMilliFt: 312450, fullPull: true }, true],
  ])('needs a distance unless it is a full pull or disqualified: %j', async (fields, expected) => {
    expect(await canWrite(buildHookWrite(fields))).toBe(expected);
  });

  test.each([{ fullPull: 1 }, { disqualified: 'no' }, { voided: null }, { dqReason: null }])(
    'has no field of another type: %j',
    async (fields) => {
      expect(await canWrite(buildHookWrite(fields))).toBe(false);
    },
  );

  test('has the id of its entry and attempt', async () => {
    const [hook] = Object.values(buildHook());
    const [[revisionPath, revision]] = Object.entries(buildHookRevision({}));
    const documents = { 'hooks/entry_2': hook, [revisionPath]: { ...revision, hookId: 'entry_2' } };
    expect(await canWrite(documents)).toBe(false);
  });

  test('is the only main pull of its entry', async () => {
    await seedDocuments(buildHookWrite());
    expect(await canWrite(buildHookWrite({ operationId: 'second' }))).toBe(false);
  });

  test('starts at revision 1', async () => {
    expect(await canWrite(buildHookWrite({ revision: 2 }))).toBe(false);
  });

  test('is recorded by the caller', async () => {
    expect(await canWrite(buildHookWrite({ recordedBy: 'staff' }))).toBe(false);
  });

  test.each([{ eventId: 'other' }, { classId: 'other' }])(
    'matches its entry: %j',
    async (fields) => {
      expect(await canWrite(buildHookWrite(fields))).toBe(false);
    },
  );

  test("is allowed for a colleague's entry", async () => {
    await seedDocuments(buildEntry({ ownerUid: 'colleague' }));
    expect(await canWrite(buildHookWrite())).toBe(true);
  });

  test.each(['pending', 'pulling', 'final', 'cancelled'])(
    'is allowed in a %s class',
    async (status) => {
      await seedDocuments(buildEventClass({ status }));
      expect(await canWrite(buildHookWrite())).toBe(true);
    },
  );
});

describe('an edit', () => {
  beforeEach(() => seedDocuments(buildHookWrite({ revision: 2 })));

  test.each([
    [1, false],
    [2, false],
    [3, true],
    [4, false],
  ])('from revision 2 to %d is allowed: %s', async (revision, expected) => {
    expect(await canWrite(buildHookWrite({ revision, operationId: 'edit' }))).toBe(expected);
  });

  test('is recorded by the caller', async () => {
    expect(await canWrite(buildHookWrite({ revision: 3, recordedBy: 'staff' }))).toBe(false);
  });

  test('keeps the hook in its class', async () => {
    expect(await canWrite(buildHookWrite({ revision: 3, classId: 'other' }))).toBe(false);
  });

  test('needs its log record', async () => {
    expect(await canWrite(buildHook({ revision: 3 }))).toBe(false);
  });

  test('does not overwrite an earlier log record', async () => {
    const operationId = 'entry_1-revision-2';
    expect(await canWrite(buildHookWrite({ revision: 3, operationId }))).toBe(false);
  });
});

describe('the log record', () => {
  test('is required with a new hook', async () => {
    expect(await canWrite(buildHook())).toBe(false);
  });

  test.each([{ distanceMilliFt: 1000 }, { recordedBy: 'staff' }, { isFeatured: true }])(
    'does not differ from the hook by %j',
    async (fields) => {
      expect(await canWrite({ ...buildHook(), ...buildHookRevision(fields) })).toBe(false);
    },
  );

  test('is written once per hook write', async () => {
    const secondRecord = buildHookRevision({ operationId: 'second' });
    expect(await canWrite({ ...buildHookWrite(), ...secondRecord })).toBe(false);
  });
});
