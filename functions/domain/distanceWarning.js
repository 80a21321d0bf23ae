// A misplaced decimal point is a factor of 10, and ordinary pulls stay well within a factor of 2.
const UNUSUAL_DISTANCE_RATIO = 2;

/**
 * Flags a distance under half or over twice the median of `otherHooks`, the rest of the class.
 * The scorekeeper may override it: a vehicle that breaks does stop short.
 * @returns {{ cause: 'tooShort'|'tooLong', typicalDistanceMilliFt: number }|null}
 */
export function getDistanceWarning(distanceMilliFt, otherHooks) {
  const distances = otherHooks
    .filter((hook) => !hook.voided && !hook.disqualified && hook.distanceMilliFt > 0)
    .map((hook) => hook.distanceMilliFt)
    .sort((first, second) => first - second);
  if (distanceMilliFt === null || distances.length === 0) return null;

  const typicalDistanceMilliFt = distances[Math.floor(distances.length / 2)];
  if (distanceMilliFt * UNUSUAL_DISTANCE_RATIO < typicalDistanceMilliFt) {
    return { cause: 'tooShort', typicalDistanceMilliFt };
  }
  if (distanceMilliFt > typicalDistanceMilliFt * UNUSUAL_DISTANCE_RATIO) {
    return { cause: 'tooLong', typicalDistanceMilliFt };
  }
  return null;
}
