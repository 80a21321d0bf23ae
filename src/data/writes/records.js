/** Saves of the staff forms. Each takes a Draft (see writeRecord) and is safe to repeat. */
import { doc, serverTimestamp } from 'firebase/firestore';

import { setSeasonYear } from '../callables';
import { runWriteTransaction } from './runWriteTransaction';
import { writeRecord } from './writeRecord';

function saveRecord(firebase, collectionId, draft) {
  return runWriteTransaction(firebase, (transaction) =>
    writeRecord(firebase, transaction, { collectionId, draft }),
  );
}

export const saveClass = (firebase, draft) => saveRecord(firebase, 'classes', draft);
export const saveVehicle = (firebase, draft) => saveRecord(firebase, 'vehicles', draft);
export const saveSponsor = (firebase, draft) => saveRecord(firebase, 'sponsors', draft);

/** `fields.copiedClasses` are classes of another season, which are created in the same commit. */
export async function saveSeason(firebase, draft) {
  const { year, copiedClasses = [], ...fields } = draft.fields;
  const seasonId = draft.id;
  const ownerUid = firebase.auth.currentUser.uid;

  const previousSeason = await runWriteTransaction(firebase, async (transaction) => {
    const previousData = await writeRecord(firebase, transaction, {
      collectionId: 'seasons',
      draft: { ...draft, fields },
      creationFields: { year, isCurrent: false, pointsLocked: false },
    });
    copiedClasses.forEach(({ id, ...pullClass }, index) => {
      const reference = doc(firebase.firestore, 'classes', `${seasonId}-class-${index + 1}`);
      transaction.set(reference, { ...pullClass, seasonId, ownerUid });
    });
    return previousData;
  });

  // Only the server can check that a new year strands no event.
  if (previousSeason && year !== undefined && year !== previousSeason.year) {
    await setSeasonYear(firebase, { seasonId, year });
  }
}

/** A `fields.firstVehicle` that has a name is created in the same commit. */
export function saveCompetitor(firebase, draft) {
  const { firstVehicle, ...fields } = draft.fields;
  return runWriteTransaction(firebase, async (transaction) => {
    await writeRecord(firebase, transaction, {
      collectionId: 'competitors',
      draft: { ...draft, fields },
      creationFields: { createdAt: serverTimestamp() },
    });
    if (firstVehicle?.name) {
      transaction.set(doc(firebase.firestore, 'vehicles', `${draft.id}-vehicle`), {
        ...firstVehicle,
        competitorId: draft.id,
        ownerUid: firebase.auth.currentUser.uid,
      });
    }
  });
}
