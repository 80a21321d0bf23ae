import { getClassProgress } from '@domain/classProgress';

import { buildClassEntries, listDocuments } from '../../../tests/support/documents';
import { listFinalizeWarnings } from './listFinalizeWarnings';

function listWarnings(entries) {
  const documents = buildClassEntries({ entries });
  return listFinalizeWarnings(
    getClassProgress(listDocuments(documents, 'entries'), listDocuments(documents, 'hooks')),
  );
}

test('a finished class with a scratch has no warning', () => {
  expect(listWarnings([300, 290, { scratched: true }])).toEqual([]);
});

test('a long list of unpulled entries is shortened', () => {
  expect(listWarnings([[], [], [], [], [], []])).toEqual([
    'No hook, so no points: Driver 1, Driver 2, Driver 3, Driver 4 and 2 more.',
  ]);
});

test('full pulls without a pull-off share the position', () => {
  expect(listWarnings(['FP', 'FP'])).toEqual([
    'Tied for 1st: Driver 1, Driver 2. Without a pull-off, they share the position.',
  ]);
});

test('an unfinished pull-off names who is missing', () => {
  expect(listWarnings([['FP', 280], 'FP'])).toEqual([
    'The pull-off for 1st isn’t over. Still to pull: Driver 2.',
  ]);
});

test('a near tie goes to the longer distance', () => {
  expect(listWarnings([309.88, 309.87])).toEqual([
    'Within 0.01 ft for 1st: Driver 1, Driver 2. Without a pull-off, the longer distance wins.',
  ]);
});
