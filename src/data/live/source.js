/**
 * A source describes one Firestore listener as plain data.
 *
 * @typedef {object} Source
 * @property {string} path A collection or a document.
 * @property {object} [filters] Equality filters, by field name. A list matches any of its values.
 * @property {[string, 'asc' | 'desc']} [orderBy] With filters, it needs a composite index.
 * @property {number} [limit]
 * @property {boolean} [isStaffOnly] Never saved on the phone, and dropped when no screen shows it.
 * @property {boolean} [isSavedEmptyIgnored] Only the server may report that the list is empty.
 */

const MAX_FILTER_VALUE_COUNT = 30;

/** Splits `values` into lists that are within Firestore's limit for one filter. */
export function splitFilterValues(values) {
  const listCount = Math.ceil(values.length / MAX_FILTER_VALUE_COUNT);
  return Array.from({ length: listCount }, (_, index) =>
    values.slice(index * MAX_FILTER_VALUE_COUNT, (index + 1) * MAX_FILTER_VALUE_COUNT),
  );
}

export function isDocumentSource(source) {
  return source.path.split('/').length % 2 === 0;
}

export function getSourceKey({ path, filters, orderBy, limit }) {
  return JSON.stringify({ path, filters, orderBy, limit });
}

/**
 * Ids also come from deep links. One with a slash would address a different collection, and Firestore
 * refuses ".." and "__name__". No stored id starts with a dot or an underscore.
 */
export function encodeId(id) {
  return encodeURIComponent(id).replace(/^[._]/, '%');
}
