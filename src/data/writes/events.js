import { collection, doc, getDocsFromServer, serverTimestamp } from 'firebase/firestore';

import { deleteRecord } from '../callables';
import { runWriteTransaction } from './runWriteTransaction';
import { writeRecord } from './writeRecord';

/** A client transaction cannot query, so the ids are read beside it. */
async function readDocumentIds(collectionReference) {
  const snapshot = await getDocsFromServer(collectionReference);
  return snapshot.docs.map(({ id }) => id);
}

async function replacePrices(firebase, transaction, eventId, prices) {
  const pricesReference = collection(firebase.firestore, 'events', eventId, 'admissionPrices');
  const storedIds = await readDocumentIds(pricesReference);
  const priceIds = prices.map((_, index) => `price-${index + 1}`);
  prices.forEach((price, sort) => {
    transaction.set(doc(pricesReference, priceIds[sort]), { ...price, sort });
  });
  storedIds
    .filter((id) => !priceIds.includes(id))
    .forEach((id) => transaction.delete(doc(pricesReference, id)));
}

/** Adds and reorders event classes. Resolves with the stored ids that `classIds` leaves out. */
async function writeEventClasses(firebase, transaction, eventId, classIds) {
  const classesReference = collection(firebase.firestore, 'events', eventId, 'eventClasses');
  const storedIds = await readDocumentIds(classesReference);
  classIds.forEach((classId, sort) => {
    const reference = doc(classesReference, classId);
    if (storedIds.includes(classId)) transaction.update(reference, { sort });
    else transaction.set(reference, { eventId, classId, sort, status: 'pending' });
  });
  return storedIds.filter((classId) => !classIds.includes(classId));
}

/**
 * Saves an event's Draft (see writeRecord), and is safe to repeat. `fields.prices` replaces the
 * price list and needs `fields.admissionSummary`. `fields.classIds` is the whole running order.
 */
export async function saveEvent(firebase, draft) {
  const { prices, classIds, coordinates, ...fields } = draft.fields;
  const eventId = draft.id;

  const removedClassIds = await runWriteTransaction(firebase, async (transaction) => {
    await writeRecord(firebase, transaction, {
      collectionId: 'events',
      draft: { ...draft, fields: { ...fields, ...coordinates, updatedAt: serverTimestamp() } },
      creationFields: { status: 'scheduled' },
    });
    if (prices) await replacePrices(firebase, transaction, eventId, prices);
    return classIds ? writeEventClasses(firebase, transaction, eventId, classIds) : [];
  });

  // Removals come last: without its last open class, a live event would close before the new
  // classes were added.
  for (const classId of removedClassIds) {
    await deleteRecord(firebase, { recordType: 'eventClass', eventId, classId });
  }
}
