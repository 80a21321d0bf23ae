import { findLikelyDuplicate } from './duplicateCompetitors.js';

const ROSTER = [
  { id: 'munoz', firstName: 'Daniel', lastName: 'Muñoz' },
  { id: 'oconnell', firstName: 'Sean', lastName: 'O’Connell' },
];

const findId = (firstName, lastName) => findLikelyDuplicate({ firstName, lastName }, ROSTER)?.id;

describe('findLikelyDuplicate', () => {
  test('ignores case, accents and stray spaces', () => {
    expect(findId(' daniel', 'MUNOZ ')).toBe('munoz');
  });

  test('ignores punctuation and a doubled letter', () => {
    expect(findId('Sean', 'O Connel')).toBe('oconnell');
  });

  test('matches a shortened first name', () => {
    expect(findId('Dan', 'Muñoz')).toBe('munoz');
  });

  test('matches exchanged first and last names', () => {
    expect(findId('Muñoz', 'Daniel')).toBe('munoz');
  });

  test('does not match a relative with another first name', () => {
    expect(findId('Rosa', 'Muñoz')).toBeUndefined();
  });

  test('does not match before a first name is typed', () => {
    expect(findId('', 'Muñoz')).toBeUndefined();
  });
});
