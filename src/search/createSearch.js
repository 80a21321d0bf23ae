import Fuse from 'fuse.js';

import { normalizeText } from '@domain/normalizeText';

// Fuse scores a match as errors per typed character: one error in 3 to 5 characters, two in 6.
const FUSE_OPTIONS = {
  threshold: 0.34,
  includeScore: true,
  ignoreLocation: true,
  ignoreFieldNorm: true,
  shouldSort: false,
};

/** The indexes of the texts that are close to every word, closest first. */
function findCloseIndexes(fuse, words) {
  const scoreMaps = words.map(
    (word) => new Map(fuse.search(word).map(({ refIndex, score }) => [refIndex, score])),
  );
  const sumScores = (index) => scoreMaps.reduce((sum, scores) => sum + scores.get(index), 0);
  return [...scoreMaps[0].keys()]
    .filter((index) => scoreMaps.every((scores) => scores.has(index)))
    .sort((a, b) => sumScores(a) - sumScores(b));
}

/**
 * Returns `search(queryText)`, which finds the items whose `getTexts(item)` hold every typed word,
 * in the order of `items`. Only when there is none does it allow typos, so a correct query gets no
 * near misses.
 */
export function createSearch(items, getTexts) {
  const texts = items.map((item) => normalizeText(getTexts(item).join(' ')));
  const fuse = new Fuse(texts, FUSE_OPTIONS);

  return function search(queryText) {
    const words = normalizeText(queryText).split(' ');
    const exactMatches = items.filter((_, index) =>
      words.every((word) => texts[index].includes(word)),
    );
    if (exactMatches.length > 0) return exactMatches;
    return findCloseIndexes(fuse, words).map((index) => items[index]);
  };
}
