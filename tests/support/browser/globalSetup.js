import setUpEmulators from '../emulator/globalSetup.js';
import { ensurePreview } from './preview.js';

export default async function setUpPreviewAndEmulators() {
  globalThis.previewServer = await ensurePreview();
  await setUpEmulators();
}
