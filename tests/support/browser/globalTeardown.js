import tearDownEmulators from '../emulator/globalTeardown.js';

export default async function tearDownPreviewAndEmulators() {
  globalThis.previewServer.stop();
  await tearDownEmulators();
}
