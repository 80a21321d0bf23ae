import { adminFirestore } from '../../../scripts/emulators/admin.js';
import { closeClients } from '../../../scripts/emulators/client.js';

afterAll(async () => {
  await closeClients();
  await adminFirestore.terminate();
});
