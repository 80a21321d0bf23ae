import { buildDrafts, findColleagueUid, invertChange, planMoveToFront } from './classChanges';

const buildEntry = (id, hookOrder, ownerUid = 'me') => ({ id, hookOrder, ownerUid });
const entry = buildEntry('a', 1);
const VALUES = {
  distanceMilliFt: 312450,
  fullPull: false,
  disqualified: false,
  dqReason: '',
  voided: false,
};
const HOOK_CHANGE = { hookChanges: [{ entry, attempt: 1, values: VALUES }] };
const SCRATCH_CHANGE = { entryChanges: [{ entryId: 'a', scratched: true }] };

function buildScoringClass(fields) {
  return { status: 'pulling', entries: [entry], hooks: [], ...fields };
}

function buildHook(fields) {
  return { entryId: 'a', attempt: 1, revision: 1, ownerUid: 'me', ...VALUES, ...fields };
}

describe('planMoveToFront', () => {
  const queue = [buildEntry('a', 4), buildEntry('b', 5), buildEntry('c', 7), buildEntry('d', 8)];

  test('the entries ahead move back by one and the rest stay', () => {
    expect(planMoveToFront(queue[2], queue)).toEqual([
      { entryId: 'c', hookOrder: 4 },
      { entryId: 'a', hookOrder: 5 },
      { entryId: 'b', hookOrder: 7 },
    ]);
  });

  test('the first entry needs no change', () => {
    expect(planMoveToFront(queue[0], queue)).toEqual([]);
  });

  test('equal hook orders are separated', () => {
    const walkUps = [buildEntry('a', 9), buildEntry('b', 9)];

    expect(planMoveToFront(walkUps[1], walkUps)).toEqual([{ entryId: 'a', hookOrder: 10 }]);
  });
});

describe('invertChange', () => {
  test('a new hook is voided', () => {
    const { hookChanges } = invertChange(buildScoringClass(), HOOK_CHANGE);

    expect(hookChanges[0].values).toMatchObject({ distanceMilliFt: 312450, voided: true });
  });

  test('an edited hook gets its previous values', () => {
    const scoringClass = buildScoringClass({ hooks: [buildHook({ distanceMilliFt: 290000 })] });

    const { hookChanges } = invertChange(scoringClass, HOOK_CHANGE);

    expect(hookChanges[0].values).toMatchObject({ distanceMilliFt: 290000, voided: false });
  });

  test('an entry gets back only the changed fields', () => {
    const change = { entryChanges: [{ entryId: 'a', hookOrder: 9 }] };

    expect(invertChange(buildScoringClass(), change).entryChanges).toEqual([
      { entryId: 'a', hookOrder: 1 },
    ]);
  });
});

describe('findColleagueUid', () => {
  const entries = [buildEntry('a', 1, 'colleague')];

  test('a new hook needs no ownership of its entry', () => {
    expect(findColleagueUid(buildScoringClass({ entries }), HOOK_CHANGE, 'me')).toBeUndefined();
  });

  test('changing an entry of a pulling class takes it over', () => {
    expect(findColleagueUid(buildScoringClass({ entries }), SCRATCH_CHANGE, 'me')).toBe(
      'colleague',
    );
  });

  test('changing an entry of a pending class needs no takeover', () => {
    const scoringClass = buildScoringClass({ entries, status: 'pending' });

    expect(findColleagueUid(scoringClass, SCRATCH_CHANGE, 'me')).toBeUndefined();
  });
});

describe('buildDrafts', () => {
  test('a pending class starts after its hooks and before its entry changes', () => {
    const change = { ...HOOK_CHANGE, ...SCRATCH_CHANGE };

    const drafts = buildDrafts(buildScoringClass({ status: 'pending' }), change, 'me');

    expect(drafts.map(({ type }) => type)).toEqual(['saveHook', 'startClass', 'updateEntries']);
  });

  test('a re-pull takes over a colleague’s voided hook at its revision', () => {
    const hooks = [buildHook({ voided: true, revision: 2, ownerUid: 'colleague' })];

    expect(buildDrafts(buildScoringClass({ hooks }), HOOK_CHANGE, 'me')).toMatchObject([
      { baseRevision: 2, shouldTakeOver: true },
    ]);
  });
});
