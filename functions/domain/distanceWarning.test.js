import { buildClass } from '../../tests/support/domain/builders.js';
import { getDistanceWarning } from './distanceWarning.js';

describe('getDistanceWarning', () => {
  const { hooks } = buildClass('290, 300, 310');

  test('flags a distance under half the median', () => {
    expect(getDistanceWarning(31240, hooks)).toEqual({
      cause: 'tooShort',
      typicalDistanceMilliFt: 300000,
    });
  });

  test('flags a distance over twice the median', () => {
    expect(getDistanceWarning(912400, hooks).cause).toBe('tooLong');
  });

  test.each([150000, 312400, 600000])('accepts %i, within a factor of 2', (distanceMilliFt) => {
    expect(getDistanceWarning(distanceMilliFt, hooks)).toBeNull();
  });

  test('accepts a hook without a distance', () => {
    expect(getDistanceWarning(null, hooks)).toBeNull();
  });

  test('accepts any distance while the class has no measured pull', () => {
    expect(getDistanceWarning(31240, buildClass('FP, DQ, 0').hooks)).toBeNull();
  });

  test('ignores voided hooks', () => {
    expect(getDistanceWarning(31240, [{ ...hooks[0], voided: true }])).toBeNull();
  });

  test('is not misled by one short pull', () => {
    expect(getDistanceWarning(305000, buildClass('12, 300, 310').hooks)).toBeNull();
  });
});
