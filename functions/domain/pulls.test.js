import { getNextHookOrder } from './pulls.js';

describe('getNextHookOrder', () => {
  test('starts at 1', () => {
    expect(getNextHookOrder([])).toBe(1);
  });

  test('follows the highest number, not the count', () => {
    expect(getNextHookOrder([{ hookOrder: 7 }])).toBe(8);
  });
});
