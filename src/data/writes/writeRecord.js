import { doc } from 'firebase/firestore';

/**
 * @typedef {object} Draft
 * @property {string} id Chosen before the first attempt, so that a retry finds its own record.
 * @property {boolean} isNew
 * @property {object} fields Every form field of a new record, or the changed ones of a stored one.
 */

function createNotFoundError(path) {
  return Object.assign(new Error(`${path} no longer exists.`), { code: 'not-found' });
}

/**
 * Creates or updates one record in `transaction`, and resolves with its previous data, if any.
 * `creationFields` and the owner are written only when it is created.
 *
 * @param {Draft} draft
 */
export async function writeRecord(firebase, transaction, { collectionId, draft, creationFields }) {
  const reference = doc(firebase.firestore, collectionId, draft.id);
  const previousData = (await transaction.get(reference)).data();
  if (previousData) {
    transaction.update(reference, draft.fields);
  } else if (draft.isNew) {
    const ownerUid = firebase.auth.currentUser.uid;
    transaction.set(reference, { ...draft.fields, ...creationFields, ownerUid });
  } else {
    throw createNotFoundError(reference.path);
  }
  return previousData;
}
