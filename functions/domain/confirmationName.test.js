import { matchesConfirmationName } from './confirmationName.js';

describe('matchesConfirmationName', () => {
  test('ignores case and spaces', () => {
    expect(matchesConfirmationName('  cedar  COUNTY pull ', 'Cedar County Pull')).toBe(true);
  });

  test("accepts a phone keyboard's quotes and dashes", () => {
    expect(matchesConfirmationName('Dale’s Pull — “Night”', 'Dale\'s Pull - "Night"')).toBe(true);
  });

  test('refuses a part of the name', () => {
    expect(matchesConfirmationName('Cedar County', 'Cedar County Pull')).toBe(false);
  });
});
