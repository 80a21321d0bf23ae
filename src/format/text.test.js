import { formatCount, formatInitials, formatOrdinal, joinDetails } from './text';

test.each([
  [1, '1st'],
  [2, '2nd'],
  [3, '3rd'],
  [4, '4th'],
  [11, '11th'],
  [13, '13th'],
  [22, '22nd'],
  [112, '112th'],
])('formatOrdinal(%i) is %s', (number, expected) => {
  expect(formatOrdinal(number)).toBe(expected);
});

test.each([
  [0, '0 wins'],
  [1, '1 win'],
  [2, '2 wins'],
])('formatCount(%i) is %s', (count, expected) => {
  expect(formatCount(count, 'win')).toBe(expected);
});

test('joinDetails skips empty parts', () => {
  expect(joinDetails('Wild Oats', '', null, 'Out of bounds')).toBe('Wild Oats · Out of bounds');
});

test.each([
  ['Ike de Boer', 'IB'],
  ['Cenex', 'C'],
  ['élan Vital', 'ÉV'],
])('formatInitials(%s) is %s', (name, expected) => {
  expect(formatInitials(name)).toBe(expected);
});
