/** Firestore access by path. A document is `{ id, ...fields }`, and a missing one is null. */
import { getFirestore } from 'firebase-admin/firestore';

import { adminApp } from './adminApp.js';

// Classes of one event that close at the same time contend for the event's documents.
const MAX_TRANSACTION_ATTEMPTS = 10;

const firestore = getFirestore(adminApp);

export function convertSnapshot(snapshot) {
  return snapshot.exists ? { id: snapshot.id, ...snapshot.data() } : null;
}

/** Equality filters only, so no query needs a composite index. */
function buildQuery(path, filters) {
  return Object.entries(filters).reduce(
    (query, [field, value]) => query.where(field, '==', value),
    firestore.collection(path),
  );
}

function createReader(getSnapshot) {
  return {
    async getDocument(path) {
      return convertSnapshot(await getSnapshot(firestore.doc(path)));
    },
    /** `fields` limits what is downloaded; `[]` gives ids only. */
    async getDocuments(path, filters = {}, fields = null) {
      const query = buildQuery(path, filters);
      const snapshot = await getSnapshot(fields ? query.select(...fields) : query);
      return snapshot.docs.map(convertSnapshot);
    },
    async hasDocuments(path, filters) {
      const snapshot = await getSnapshot(buildQuery(path, filters).select().limit(1));
      return !snapshot.empty;
    },
  };
}

/** Reads outside a transaction, and so takes no locks. */
export const database = createReader((target) => target.get());

/**
 * Runs `callback(transaction)` atomically. Firestore wants every read before the first write, so
 * writes are held until the callback returns. Steps that read and write can then be combined, but
 * a read never sees a write of the same transaction.
 */
export function runTransaction(callback) {
  return firestore.runTransaction(
    async (transaction) => {
      const writes = [];
      const returnValue = await callback({
        ...createReader((target) => transaction.get(target)),
        set: (path, fields) => writes.push(() => transaction.set(firestore.doc(path), fields)),
        update: (path, fields) =>
          writes.push(() => transaction.update(firestore.doc(path), fields)),
        delete: (path) => writes.push(() => transaction.delete(firestore.doc(path))),
      });
      writes.forEach((write) => write());
      return returnValue;
    },
    { maxAttempts: MAX_TRANSACTION_ATTEMPTS },
  );
}
