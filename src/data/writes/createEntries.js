import { doc } from 'firebase/firestore';

import { runWriteTransaction } from './runWriteTransaction';

/** Creates all of `entries` or none. Each has its `id`, so a repeated call adds nothing twice. */
export function createEntries(firebase, { uid, entries }) {
  return runWriteTransaction(firebase, async (transaction) => {
    for (const { id, ...fields } of entries) {
      transaction.set(doc(firebase.firestore, 'entries', id), { ...fields, ownerUid: uid });
    }
  });
}
