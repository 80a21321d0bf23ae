import { formatDistance, formatPull, formatPullOffs } from './pull';

describe('formatDistance', () => {
  test('pads to the decimal count', () => {
    expect(formatDistance(280000, 2)).toBe('280.00');
  });

  test('shows three decimals when the season asks for them', () => {
    expect(formatDistance(304240, 3)).toBe('304.240');
  });

  test('never rounds away a stored thousandth', () => {
    expect(formatDistance(304246, 2)).toBe('304.246');
  });
});

describe('formatPull', () => {
  test('a full pull hides its measured distance', () => {
    expect(formatPull({ fullPull: true, distanceMilliFt: 320000 }, 2)).toBe('Full pull');
  });

  test('a disqualification hides a full pull', () => {
    expect(formatPull({ fullPull: true, disqualified: true }, 2)).toBe('DQ');
  });
});

describe('formatPullOffs', () => {
  test('lists each round after the main pull', () => {
    const pulls = [
      { attempt: 1, fullPull: true },
      { attempt: 2, fullPull: true },
      { attempt: 3, distanceMilliFt: 295000 },
    ];
    expect(formatPullOffs(pulls, 2)).toBe('Pull-off FP, 295.00');
  });

  test('is empty without a pull-off', () => {
    expect(formatPullOffs([{ attempt: 1, fullPull: true }], 2)).toBe('');
  });
});
