import { buildClass } from '../../tests/support/domain/builders.js';
import { countHooksUntil, getClassProgress } from './classProgress.js';

function getProgress(notation, entryFields) {
  const { entries, hooks } = buildClass(notation, entryFields);
  return getClassProgress(entries, hooks);
}

describe('getClassProgress', () => {
  test('calls the entries without a main pull in hook order', () => {
    expect(getProgress('-, 300, -, -', { d: { hookOrder: 0 } })).toMatchObject({
      attempt: 1,
      nowPulling: { id: 'd' },
    });
  });

  test('skips a scratched entry', () => {
    expect(getProgress('-, -', { a: { scratched: true } }).nowPulling.id).toBe('b');
  });

  test('calls an exhibition entry', () => {
    expect(getProgress('-, -', { a: { exhibition: true } }).nowPulling.id).toBe('a');
  });

  test('counts a scratched entry only if it pulled', () => {
    const progress = getProgress('300, -, DQ, -', {
      a: { scratched: true },
      b: { scratched: true },
    });
    expect(progress).toMatchObject({ pulledCount: 2, totalCount: 3 });
  });

  test('finishes the main pulls before a pull-off', () => {
    expect(getProgress('FP, FP, -')).toMatchObject({ attempt: 1, nowPulling: { id: 'c' } });
  });

  test('counts only the tied entries in a pull-off', () => {
    expect(getProgress('FP/280, 300, FP, FP')).toMatchObject({
      attempt: 2,
      isPullOff: true,
      nowPulling: { id: 'c' },
      pulledCount: 1,
      totalCount: 3,
    });
  });

  test('stays with the pull-off that is under way', () => {
    expect(getProgress('FP, FP, 280/250, 280').queue).toMatchObject([{ id: 'd' }]);
  });

  test('calls only the entries still tied to a third round', () => {
    expect(getProgress('FP/FP, FP/320, FP/FP')).toMatchObject({
      attempt: 3,
      queue: [{ id: 'a' }, { id: 'c' }],
    });
  });

  test('is complete when only a measured tie remains', () => {
    expect(getProgress('240, 240')).toMatchObject({ isComplete: true, nowPulling: null });
  });

  test('has no pull to beat in a class without entries', () => {
    expect(getClassProgress([], [])).toMatchObject({ totalCount: 0, toBeat: null });
  });

  test('names the longest pull as the one to beat', () => {
    expect(getProgress('287.10, 318.62, DQ, -').toBeat).toMatchObject({
      entry: { id: 'b' },
      distanceMilliFt: 318620,
    });
  });

  test('names a full pull over any distance as the one to beat', () => {
    expect(getProgress('350, FP, -').toBeat).toMatchObject({ entry: { id: 'b' }, fullPull: true });
  });

  test('takes the pull to beat from the current pull-off only', () => {
    expect(getProgress('FP/280, FP, 310').toBeat.distanceMilliFt).toBe(280000);
  });

  test('has no pull to beat after only a disqualified pull-off hook', () => {
    expect(getProgress('FP/DQ, FP').toBeat).toBeNull();
  });

  test('never names an exhibition pull as the one to beat', () => {
    expect(getProgress('350, 300, -', { a: { exhibition: true } }).toBeat.entry.id).toBe('b');
  });

  test('lists the pulls of the current round', () => {
    expect(getProgress('FP/280, FP, 310').roundPulls).toMatchObject([
      { entry: { id: 'a' }, distanceMilliFt: 280000 },
    ]);
  });
});

describe('countHooksUntil', () => {
  test('counts the entries ahead in the queue', () => {
    expect(countHooksUntil(getProgress('300, -, -, -'), 'd')).toBe(2);
  });

  test('returns null for an entry that has pulled', () => {
    expect(countHooksUntil(getProgress('300, -'), 'a')).toBeNull();
  });
});
