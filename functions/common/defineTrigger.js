import { isDeepStrictEqual } from 'node:util';

import { onDocumentUpdated, onDocumentWritten } from 'firebase-functions/v2/firestore';

import { convertSnapshot } from './database.js';

/**
 * Triggers arrive at least once and in any order. `handleChange(before, after)` therefore uses its
 * arguments only to decide whether there is work, and reads the current state to do it.
 */
function defineTrigger(onDocumentChange, collectionId, handleChange) {
  return onDocumentChange({ document: `${collectionId}/{id}`, retry: true }, ({ data }) =>
    handleChange(convertSnapshot(data.before), convertSnapshot(data.after)),
  );
}

/** `before` is null for a create, and `after` is null for a delete. */
export function defineWriteTrigger(collectionId, handleChange) {
  return defineTrigger(onDocumentWritten, collectionId, handleChange);
}

export function defineUpdateTrigger(collectionId, handleChange) {
  return defineTrigger(onDocumentUpdated, collectionId, handleChange);
}

/** A create or a delete changes every field. */
export function hasChangedFields(before, after, fields) {
  return fields.some((field) => !isDeepStrictEqual(before?.[field], after?.[field]));
}
