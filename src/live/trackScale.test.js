import { buildLiveClass } from '../../tests/support/liveClass';
import { getTrackLengthFt, getTrackPercent, listTicks } from './trackScale';

describe('getTrackLengthFt', () => {
  test.each([
    ['a class without a hook', [[]], 350],
    ['garden tractors', [96.4, 132.1], 150],
    ['a big class', [318.62, 394.5], 450],
    ['a pull of 0 ft', [0], 100],
    ['a pull-off longer than the main pulls', [['FP', 360], ['FP']], 400],
    ['a disqualified long pull', [120, { pulls: [{ disqualified: true }] }], 150],
  ])('scales to %s', (_, entries, expectedFt) => {
    expect(getTrackLengthFt(buildLiveClass({ entries }).progress.ranking)).toBe(expectedFt);
  });
});

describe('getTrackPercent', () => {
  test('is the share of the track length', () => {
    expect(getTrackPercent({ distanceMilliFt: 100000 }, 400)).toBe(25);
  });

  test('puts a full pull at the end, whatever its measured distance', () => {
    expect(getTrackPercent({ fullPull: true, distanceMilliFt: 300000 }, 400)).toBe(100);
  });
});

describe('listTicks', () => {
  test.each([
    [100, [25, 50, 75]],
    [150, [50, 100]],
    [350, [100, 200, 300]],
    [1050, [250, 500, 750, 1000]],
  ])('marks a track of %i ft at %j', (lengthFt, expectedDistancesFt) => {
    expect(listTicks(lengthFt).map((tick) => tick.distanceFt)).toEqual(expectedDistancesFt);
  });
});
