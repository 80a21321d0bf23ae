import { TEST_LOGINS, createClient, createStaffAccount, resetDatabase } from './emulator/index.js';

export const buildNewDraft = (fields) => ({ id: 'created', isNew: true, fields });
export const buildEditDraft = (id, fields) => ({ id, isNew: false, fields });

/** Resolves with a client of the fixtures' owner. */
export async function setUpOwnerClient(documents) {
  await resetDatabase(documents);
  return createClient(await createStaffAccount(TEST_LOGINS.scorekeeper));
}
