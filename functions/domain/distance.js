import { MAX_DISTANCE_MILLI_FT } from './limits.js';

export const MILLI_FT_PER_FT = 1000;
const MILLI_DIGIT_COUNT = 3;
const DECIMAL_PATTERN = /^(-?)(\d*)(?:[.,](\d*))?$/;

function refuseDistance(error) {
  return { distanceMilliFt: null, error };
}

// Digits are read as integers, because 1.005 * 1000 is not 1005 in floating point.
function readDistance(text, decimalCount) {
  const trimmedText = (text ?? '').trim();
  if (trimmedText === '') return refuseDistance('empty');

  const [, sign, whole = '', fraction = ''] = DECIMAL_PATTERN.exec(trimmedText) ?? [];
  if (whole === '' && fraction === '') return refuseDistance('notANumber');
  if (sign === '-') return refuseDistance('negative');

  const thousandths = fraction.slice(0, MILLI_DIGIT_COUNT).padEnd(MILLI_DIGIT_COUNT, '0');
  const distanceMilliFt = Number(whole) * MILLI_FT_PER_FT + Number(thousandths);
  if (distanceMilliFt > MAX_DISTANCE_MILLI_FT) return refuseDistance('tooLarge');
  if (/[1-9]/.test(fraction.slice(decimalCount))) return refuseDistance('tooManyDecimals');

  return { distanceMilliFt, error: null };
}

/** Converts typed feet to integer thousandths of a foot, or null. It never rounds. */
export function parseDistance(text, { decimalCount }) {
  return readDistance(text, decimalCount).distanceMilliFt;
}

/**
 * Names the cause for which parseDistance returns null.
 * @returns {'empty'|'notANumber'|'negative'|'tooLarge'|'tooManyDecimals'|null}
 */
export function getDistanceError(text, { decimalCount }) {
  return readDistance(text, decimalCount).error;
}
