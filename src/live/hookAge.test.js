import { formatHookAge, getLastHookAt } from './hookAge';

describe('getLastHookAt', () => {
  test('ignores a voided hook', () => {
    const hooks = [{ recordedAt: 1000 }, { recordedAt: 2000, voided: true }];

    expect(getLastHookAt(hooks)).toBe(1000);
  });
});

describe('formatHookAge', () => {
  test.each([
    [-5, 'Last hook just now'],
    [0.9, 'Last hook just now'],
    [59, 'Last hook 59 min ago'],
    [60, 'Last hook 1 hr ago'],
    [2880, 'Last hook 2 days ago'],
  ])('formats %d minutes as "%s"', (minuteCount, expectedText) => {
    expect(formatHookAge(0, minuteCount * 60000)).toBe(expectedText);
  });

  test('says so before the first hook', () => {
    expect(formatHookAge(null, 0)).toBe('No hooks yet');
  });
});
