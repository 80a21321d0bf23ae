import { ensureSuite } from '../../../scripts/emulators/suite.js';

export default async function setUpEmulators() {
  globalThis.emulatorSuite ??= await ensureSuite();
}
