import { getDistanceError } from '@domain/distance';

const ERROR_MESSAGES = {
  empty: () => 'Type the distance, or tap Full pull or Disqualified.',
  tooLarge: () => 'The most is 999.99 ft. Missed the decimal point?',
  tooManyDecimals: (decimalCount) => `This season measures to ${decimalCount} decimals.`,
  secondDecimalPoint: () => 'There is a decimal point already.',
};

function refuseKey(text, errorCode, decimalCount) {
  return { text, error: ERROR_MESSAGES[errorCode](decimalCount) };
}

/**
 * Applies a keypad `key` (a digit, '.' or 'backspace') to the typed `text`.
 * A refused key leaves the text as it is and sets `error`.
 */
export function applyKey(text, key, decimalCount) {
  if (key === 'backspace') return { text: text.slice(0, -1), error: null };

  const [, fraction] = text.split('.');
  if (key === '.') {
    if (fraction !== undefined) return refuseKey(text, 'secondDecimalPoint', decimalCount);
    return { text: `${text || '0'}.`, error: null };
  }
  if (fraction?.length >= decimalCount) return refuseKey(text, 'tooManyDecimals', decimalCount);

  const nextText = text === '0' ? key : text + key;
  const errorCode = getDistanceError(nextText, { decimalCount });
  return errorCode ? refuseKey(text, errorCode, decimalCount) : { text: nextText, error: null };
}

/** Why the form cannot be saved, or null. A full pull or a disqualification needs no distance. */
export function getFormError({ text, fullPull, disqualified }, decimalCount) {
  if (text === '' && (fullPull || disqualified)) return null;
  const errorCode = getDistanceError(text, { decimalCount });
  return errorCode && ERROR_MESSAGES[errorCode](decimalCount);
}
