import { buildClass } from '../../tests/support/domain/builders.js';
import { MAX_ATTEMPT } from './limits.js';
import { rankEntries } from './ranking.js';
import { findTies } from './ties.js';

function findClassTies(notation, entryFields) {
  const { entries, hooks } = buildClass(notation, entryFields);
  return findTies(rankEntries(entries, hooks)).map((tie) => ({
    ...tie,
    queue: tie.queue.map((entry) => entry.id),
  }));
}

describe('findTies', () => {
  test('opens a pull-off for two full pulls', () => {
    expect(findClassTies('FP, 300, FP')).toMatchObject([
      { kind: 'fullPull', attempt: 2, position: 1, queue: ['a', 'c'], isOpen: true },
    ]);
  });

  test('offers a pull-off for equal distances without opening it', () => {
    expect(findClassTies('250, 240, 240')).toMatchObject([
      { kind: 'equal', position: 2, isOpen: false },
    ]);
  });

  test('offers a pull-off for distances within 0.01 ft', () => {
    expect(findClassTies('309.87, 309.88')).toMatchObject([{ kind: 'near', queue: ['a', 'b'] }]);
  });

  test('opens a measured tie once one of its entries has pulled again', () => {
    expect(findClassTies('309.88/250, 309.87')).toMatchObject([{ queue: ['b'], isOpen: true }]);
  });

  test('gives each tie its own attempt', () => {
    expect(findClassTies('FP/FP, FP/FP, 280, 280')).toMatchObject([
      { position: 1, attempt: 3 },
      { position: 3, attempt: 2 },
    ]);
  });

  test('finishes a round before offering the next', () => {
    expect(findClassTies('FP/FP, FP/FP, FP')).toMatchObject([{ attempt: 2, queue: ['c'] }]);
  });

  test('leaves a round once the next has a hook', () => {
    expect(findClassTies('FP/FP/301, FP/FP, FP')).toMatchObject([{ attempt: 3, queue: ['b'] }]);
  });

  test('offers a third round after an equal pull-off', () => {
    expect(findClassTies('FP/280, FP/280')).toMatchObject([{ kind: 'equal', attempt: 3 }]);
  });

  test.each(['FP, 300', '300.02, 300.00', 'DQ, DQ', '-, -', 'FP/280, FP/DQ'])(
    'finds none in %s',
    (notation) => {
      expect(findClassTies(notation)).toEqual([]);
    },
  );

  test('leaves exhibition entries out', () => {
    expect(findClassTies('FP, FP', { a: { exhibition: true } })).toEqual([]);
  });

  test('does not wait for a scratched entry', () => {
    expect(findClassTies('FP/280, FP', { b: { scratched: true } })).toEqual([]);
  });

  test('offers no round beyond MAX_ATTEMPT', () => {
    const rounds = Array(MAX_ATTEMPT).fill('FP').join('/');
    expect(findClassTies(`${rounds}, ${rounds}`)).toEqual([]);
  });
});
