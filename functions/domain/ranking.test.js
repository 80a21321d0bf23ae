import { buildClass, buildHook } from '../../tests/support/domain/builders.js';
import { previewHook, rankEntries } from './ranking.js';

function rankClass(notation, entryFields) {
  const { entries, hooks } = buildClass(notation, entryFields);
  return rankEntries(entries, hooks);
}

/** The positions of entries 'a', 'b', ... in that order. */
function listPositions(ranking) {
  return [...ranking]
    .sort((first, second) => first.entryId.localeCompare(second.entryId))
    .map((row) => row.position);
}

describe('rankEntries', () => {
  test.each([
    ['a pull-off orders full pulls', 'FP/280, FP/295, 299.50', [2, 1, 3]],
    ['full pulls share a position above any distance', 'FP, FP, 310', [1, 1, 3]],
    ['a shared position skips the next', '250, 240, 240, 230', [1, 2, 2, 4]],
    ['without a pull-off the longer distance wins', '309.88, 309.87', [1, 2]],
    ['a pull-off decides a near tie', '309.88/250, 309.87/260', [2, 1]],
    ['the tolerance includes exactly 0.01 ft', '300.10/250, 300.09/260', [2, 1]],
    ['0.02 ft apart is no tie', '300.02/250, 300.00/260', [1, 2]],
    ['0.011 ft apart is no tie', '300.011/250, 300.000/260', [1, 2]],
    ['a near tie leaves out who did not pull off', '300.02, 300.01/250, 300.00/260', [1, 3, 2]],
    ['a near tie needs a pull-off at both distances', '309.88, 309.87/260', [1, 2]],
    ['near ties chain', '300.02/240, 300.01/250, 300.00/260', [3, 2, 1]],
    ['a pull-off ranks distance, DQ, then no pull', 'FP/DQ, FP/200, FP, 299', [2, 1, 3, 4]],
    ['a third round orders pull-off full pulls', 'FP/FP/301, FP/FP/305, FP/320', [2, 1, 3]],
    ['a short pull-off stays above the rest', 'FP/233.06, FP/246.54, 241.58', [2, 1, 3]],
    ['0 ft has a position, unlike a DQ or no hook', 'DQ, 0, -', [null, 1, null]],
    ['an equal pull-off shares the position', '309.88/250, 309.87/250', [1, 1]],
    ['each tie has its own pull-off', 'FP/200, FP/210, 280/290, 280/295', [2, 1, 4, 3]],
    ['a pull-off hook outside a tie changes nothing', '300, 290/350', [1, 2]],
    ['a pull-off hook without a main pull has no position', '-/300, 250', [null, 1]],
    ['a round that nobody ran is skipped', 'FP/-/280, FP/-/290', [2, 1]],
  ])('%s: %s', (_rule, notation, expected) => {
    expect(listPositions(rankClass(notation))).toEqual(expected);
  });

  test('ignores the measured distance of a full pull', () => {
    const { entries, hooks } = buildClass('320, 330');
    const fullPulls = hooks.map((hook) => ({ ...hook, fullPull: true }));
    expect(listPositions(rankEntries(entries, fullPulls))).toEqual([1, 1]);
  });

  test('gives a disqualified full pull no position', () => {
    const { entries, hooks } = buildClass('FP');
    expect(rankEntries(entries, [{ ...hooks[0], disqualified: true }])[0].position).toBeNull();
  });

  test('ignores a voided hook', () => {
    const { entries, hooks } = buildClass('300, 250');
    const ranking = rankEntries(entries, [{ ...hooks[0], voided: true }, hooks[1]]);
    expect(listPositions(ranking)).toEqual([null, 1]);
  });

  test('ignores the hooks of other entries', () => {
    const { entries, hooks } = buildClass('250');
    expect(listPositions(rankEntries(entries, [...hooks, buildHook('z', 1, 'FP')]))).toEqual([1]);
  });

  test('lets an exhibition entry take no position from anyone', () => {
    expect(listPositions(rankClass('FP, 250', { a: { exhibition: true } }))).toEqual([null, 1]);
  });

  test('keeps the position of a scratched entry that has pulled', () => {
    expect(listPositions(rankClass('300, 250', { a: { scratched: true } }))).toEqual([1, 2]);
  });

  test('lists exhibition, disqualified, not pulled and scratched entries last', () => {
    const ranking = rankClass('-, -, DQ, 300, 100', {
      a: { scratched: true },
      d: { exhibition: true },
    });
    expect(ranking.map((row) => row.outcome)).toEqual([
      'positioned',
      'exhibition',
      'disqualified',
      'notPulled',
      'scratched',
    ]);
  });

  test('lists a shared position in hook order', () => {
    const ranking = rankClass('309.87/250, 309.88/250');
    expect(ranking.map((row) => row.entryId)).toEqual(['a', 'b']);
  });

  test('marks shared positions', () => {
    expect(rankClass('FP, FP, 310').map((row) => row.isShared)).toEqual([true, true, false]);
  });
});

describe('previewHook', () => {
  const { entries, hooks } = buildClass('300, 250, -');

  test('reports that a longer distance takes the lead', () => {
    expect(previewHook(entries, hooks, buildHook('c', 1, '300.01')).takesLead).toBe(true);
  });

  test('reports an equal distance as shared, not as the lead', () => {
    expect(previewHook(entries, hooks, buildHook('c', 1, '300'))).toEqual({
      position: 1,
      isShared: true,
      takesLead: false,
    });
  });

  test('replaces the hook that is being edited', () => {
    expect(previewHook(entries, hooks, buildHook('a', 1, '200')).position).toBe(2);
  });
});
