import { doc, serverTimestamp } from 'firebase/firestore';

import { runWriteTransaction } from './runWriteTransaction';

function isChangedBy(entry, fields) {
  return Object.entries(fields).some(([field, value]) => entry[field] !== value);
}

/**
 * Applies an 'updateEntries' operation to all of its entries or to none. Resolves with
 * `{ outcome }`: 'applied' or 'notOwner'. A deleted entry is skipped.
 */
export function writeEntryChanges(firebase, { uid, payload }, options) {
  async function updateEntries(transaction) {
    // Reading each entry makes the commit conditional on its version, so a timed-out commit that
    // arrives late cannot undo a newer change.
    const updates = await Promise.all(
      payload.changes.map(async ({ entryId, ...fields }) => {
        const reference = doc(firebase.firestore, 'entries', entryId);
        return { reference, fields, entry: (await transaction.get(reference)).data() };
      }),
    );
    const dueUpdates = updates.filter(({ entry, fields }) => entry && isChangedBy(entry, fields));
    if (dueUpdates.some(({ entry }) => entry.ownerUid !== uid)) return { outcome: 'notOwner' };

    dueUpdates.forEach(({ reference, fields }) => transaction.update(reference, fields));
    return { outcome: 'applied' };
  }

  return runWriteTransaction(firebase, updateEntries, options);
}

/**
 * Applies an 'addEntry' operation: the entry, with its new competitor and vehicle if it has them,
 * in one commit. Documents that already exist are left as they are.
 */
export function writeWalkUpEntry(firebase, { uid, payload }, options) {
  const { entry, newCompetitor, newVehicle } = payload;
  const records = [
    ['competitors', newCompetitor && { ...newCompetitor, createdAt: serverTimestamp() }],
    ['vehicles', newVehicle],
    ['entries', entry],
  ].filter(([, record]) => record);

  async function createMissingRecords(transaction) {
    const creations = await Promise.all(
      records.map(async ([collectionName, { id, ...fields }]) => ({
        snapshot: await transaction.get(doc(firebase.firestore, collectionName, id)),
        fields,
      })),
    );
    creations
      .filter(({ snapshot }) => !snapshot.exists())
      .forEach(({ snapshot, fields }) =>
        transaction.set(snapshot.ref, { ...fields, ownerUid: uid }),
      );
    return { outcome: 'applied' };
  }

  return runWriteTransaction(firebase, createMissingRecords, options);
}
