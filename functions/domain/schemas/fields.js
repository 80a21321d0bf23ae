/** Zod fields that take a form's text and output the stored value. Messages are shown to staff. */
import { z } from 'zod';

import { MAX_SORT, MAX_URL_LENGTH } from '../limits.js';
import { normalizeSpaces, parseInteger, parseWebUrl } from './parsers.js';

const formatLimit = (limit) => limit.toLocaleString('en-US');
const getLengthMessage = (maxLength) => `Use ${formatLimit(maxLength)} characters or fewer`;

/** Counts UTF-16 code units, as firestore.rules does. zod's `max` counts code points. */
function limitLength(schema, maxLength) {
  return schema.refine((text) => text.length <= maxLength, getLengthMessage(maxLength));
}

export function createOptionalText(maxLength) {
  return limitLength(z.string().overwrite(normalizeSpaces), maxLength);
}

export function createRequiredText(maxLength, emptyMessage) {
  return createOptionalText(maxLength).min(1, emptyMessage);
}

/** Optional text that keeps its line breaks. */
export function createMultilineText(maxLength) {
  return limitLength(z.string().trim(), maxLength);
}

/**
 * A field read by `parse`. Blank text outputs `emptyValue`, or fails if there is an `emptyMessage`.
 * `getRangeMessage(value)` returns a message for a value that is out of range.
 */
export function createParsedField({
  parse,
  formatMessage,
  getRangeMessage,
  emptyMessage,
  emptyValue = null,
}) {
  function readText(text) {
    if (text.trim() === '') return { value: emptyValue, message: emptyMessage };
    const value = parse(text);
    return { value, message: value === null ? formatMessage : getRangeMessage(value) };
  }

  return z.string().transform((text, context) => {
    const { value, message } = readText(text);
    if (message) context.addIssue(message);
    return value;
  });
}

export function createIntegerField({ min, max, rangeMessage, ...options }) {
  const message = rangeMessage ?? `Enter a number from ${formatLimit(min)} to ${formatLimit(max)}`;
  return createParsedField({
    parse: parseInteger,
    formatMessage: 'Enter a whole number',
    getRangeMessage: (value) => (value < min || value > max ? message : null),
    ...options,
  });
}

export const sortField = createIntegerField({
  min: 0,
  max: MAX_SORT,
  emptyMessage: 'Enter a number',
});

export const optionalUrlField = createParsedField({
  parse: parseWebUrl,
  formatMessage: 'Enter a web address like example.com',
  getRangeMessage: (url) => (url.length > MAX_URL_LENGTH ? getLengthMessage(MAX_URL_LENGTH) : null),
  emptyValue: '',
});
