import { shuffleItems } from '@domain/collections.js';

/** A seeded pseudo-random generator (Lehmer, modulus 2^31 - 1): equal seeds give equal values. */
export function createRandom(seed) {
  const modulus = 2147483647;
  let state = seed;

  /** A number in [0, 1). */
  function getFraction() {
    state = (state * 48271) % modulus;
    return state / modulus;
  }

  return { getFraction, shuffleItems: (items) => shuffleItems(items, getFraction) };
}
