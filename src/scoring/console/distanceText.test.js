import { applyKey, getFormError } from './distanceText';

describe('applyKey', () => {
  test.each([
    ['a digit is appended', '31', '2', '312'],
    ['a decimal point alone gets a leading zero', '', '.', '0.'],
    ['a digit replaces a leading zero', '0', '5', '5'],
    ['backspace removes the last character', '312.', 'backspace', '312'],
    ['backspace on nothing does nothing', '', 'backspace', ''],
  ])('%s', (title, text, key, expectedText) => {
    expect(applyKey(text, key, 2)).toEqual({ text: expectedText, error: null });
  });

  test.each([
    ['a fourth whole digit', '312', '4', 'The most is 999.99 ft. Missed the decimal point?'],
    ['a third decimal', '312.45', '6', 'This season measures to 2 decimals.'],
    ['a third decimal of zero', '312.45', '0', 'This season measures to 2 decimals.'],
    ['a second decimal point', '31.2', '.', 'There is a decimal point already.'],
  ])('%s is refused with its cause', (title, text, key, error) => {
    expect(applyKey(text, key, 2)).toEqual({ text, error });
  });

  test('a three-decimal season accepts a third decimal', () => {
    expect(applyKey('304.24', '6', 3)).toEqual({ text: '304.246', error: null });
  });

  test('a third decimal may not exceed 999.99 ft', () => {
    expect(applyKey('999.99', '1', 3).text).toBe('999.99');
  });
});

describe('getFormError', () => {
  test('a measured pull needs a distance', () => {
    expect(getFormError({ text: '' }, 2)).toBe(
      'Type the distance, or tap Full pull or Disqualified.',
    );
  });

  test.each(['fullPull', 'disqualified'])('%s needs no distance', (field) => {
    expect(getFormError({ text: '', [field]: true }, 2)).toBeNull();
  });

  test('zero is a distance', () => {
    expect(getFormError({ text: '0' }, 2)).toBeNull();
  });
});
