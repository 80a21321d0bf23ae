import { doc } from 'firebase/firestore';

import { runWriteTransaction } from '@src/data/writes/runWriteTransaction';

import { readDocument, TEST_LOGINS } from '../support/emulator/index.js';
import { closePhones, createPhone } from './createPhone.js';
import { seedClass } from './fixtures.js';

afterEach(closePhones);

test('a transaction that timed out on its read does not commit when the read answers', async () => {
  const [entry] = await seedClass();
  const { firebase, proxy } = await createPhone(TEST_LOGINS.scorekeeper);
  const reference = doc(firebase.firestore, 'entries', entry.id);
  let stalledRead;
  async function scratchEntry(transaction) {
    stalledRead = transaction.get(reference);
    await stalledRead;
    transaction.update(reference, { scratched: true });
  }
  proxy.stall();

  await expect(
    runWriteTransaction(firebase, scratchEntry, { timeoutMs: 500 }),
  ).rejects.toMatchObject({ code: 'deadline-exceeded' });
  proxy.restore();
  await stalledRead;
  // The SDK commits one transaction at a time, so a late commit would finish before this one.
  await runWriteTransaction(firebase, (transaction) => transaction.get(reference));

  expect(await readDocument(`entries/${entry.id}`)).toMatchObject({ scratched: false });
});
