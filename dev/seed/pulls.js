const DQ_REASONS = ['Out of bounds', 'Lost a weight', 'Over the speed limit', 'Unsafe equipment'];
const DQ_PROBABILITY = 0.05;
const FULL_PULL_FT = 335;

/** A pull in the notation of `parsePull`. `strength`, from 0 to 1, adds up to 30 ft. */
export function generatePull(random, strength = 0.5) {
  if (random.getFraction() < DQ_PROBABILITY) {
    const [dqReason] = random.shuffleItems(DQ_REASONS);
    return { disqualified: true, dqReason, distanceMilliFt: null };
  }
  const feet = 262 + 30 * strength + 58 * random.getFraction();
  return feet >= FULL_PULL_FT ? 'FP' : Number(feet.toFixed(2));
}

/** A pull-off hook in feet. The sled is set heavier, so it is short of a full pull. */
export function generatePullOff(random) {
  return Number((275 + 50 * random.getFraction()).toFixed(2));
}

/** Gives each entrant a main pull, and a pull-off to those who share a full pull. */
export function generateClassPulls(random, entrants) {
  const mainPulls = entrants.map(({ strength }) => generatePull(random, strength));
  const hasPullOff = mainPulls.filter((pull) => pull === 'FP').length > 1;
  return mainPulls.map((pull) =>
    hasPullOff && pull === 'FP' ? [pull, generatePullOff(random)] : [pull],
  );
}
