import { MILLI_FT_PER_FT } from '@domain/distance';

const DEFAULT_LENGTH_FT = 350;
const MIN_LENGTH_FT = 100;
// The length grows in steps, so that most hooks leave the other bars and markers where they are.
const LENGTH_STEP_FT = 50;
// Room past the longest measured pull, which sets it apart from a full pull at the very end.
const LENGTH_MARGIN = 1.03;
const TICK_INTERVALS_FT = [25, 50, 100, 200, 250];
const MAX_INTERVAL_COUNT = 4.5;

/** The length of the drawn track, from the pulls of the class's `ranking` rows. */
export function getTrackLengthFt(ranking) {
  const distancesMilliFt = ranking
    .flatMap((row) => row.pulls)
    .filter((pull) => !pull.disqualified && pull.distanceMilliFt !== null)
    .map((pull) => pull.distanceMilliFt);
  if (distancesMilliFt.length === 0) return DEFAULT_LENGTH_FT;

  const neededFt = (Math.max(...distancesMilliFt) / MILLI_FT_PER_FT) * LENGTH_MARGIN;
  return Math.max(MIN_LENGTH_FT, Math.ceil(neededFt / LENGTH_STEP_FT) * LENGTH_STEP_FT);
}

/** Where `pull` ends, from 0 to 100. A full pull beats every distance, so it is always 100. */
export function getTrackPercent(pull, trackLengthFt) {
  if (pull.fullPull) return 100;
  return (pull.distanceMilliFt / MILLI_FT_PER_FT / trackLengthFt) * 100;
}

/** The marks between the start and the end of the track, as `{ distanceFt, percent }`. */
export function listTicks(trackLengthFt) {
  const intervalFt = TICK_INTERVALS_FT.find((ft) => trackLengthFt / ft <= MAX_INTERVAL_COUNT);
  return Array.from({ length: Math.ceil(trackLengthFt / intervalFt) - 1 }, (_, index) => {
    const distanceFt = (index + 1) * intervalFt;
    return { distanceFt, percent: (distanceFt / trackLengthFt) * 100 };
  });
}
