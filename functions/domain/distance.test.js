import { getDistanceError, parseDistance } from './distance.js';

const REFUSALS = [
  ['', 'empty'],
  ['   ', 'empty'],
  ['abc', 'notANumber'],
  ['.', 'notANumber'],
  ['1e2', 'notANumber'],
  ['3.1.2', 'notANumber'],
  ['-1', 'negative'],
  ['1000', 'tooLarge'],
  ['312.456', 'tooManyDecimals'],
];

describe('parseDistance', () => {
  test.each([
    ['312.45', 312450],
    [' 312.45 ', 312450],
    ['312,45', 312450],
    ['312.450', 312450],
    ['280', 280000],
    ['280.', 280000],
    ['0', 0],
    ['.5', 500],
    ['999.99', 999990],
  ])('reads "%s" as %i', (text, expected) => {
    expect(parseDistance(text, { decimalCount: 2 })).toBe(expected);
  });

  test.each(REFUSALS)('refuses "%s"', (text) => {
    expect(parseDistance(text, { decimalCount: 2 })).toBeNull();
  });

  test('reads thousandths exactly when decimalCount is 3', () => {
    expect(parseDistance('1.005', { decimalCount: 3 })).toBe(1005);
  });

  test('refuses a fourth decimal instead of rounding it', () => {
    expect(parseDistance('304.2461', { decimalCount: 3 })).toBeNull();
  });

  test('refuses thousandths above 999.99', () => {
    expect(parseDistance('999.991', { decimalCount: 3 })).toBeNull();
  });
});

describe('getDistanceError', () => {
  test.each(REFUSALS)('names the cause of refusing "%s" as %s', (text, expected) => {
    expect(getDistanceError(text, { decimalCount: 2 })).toBe(expected);
  });

  test('returns null for a valid distance', () => {
    expect(getDistanceError('312.45', { decimalCount: 2 })).toBeNull();
  });
});
