import { adminFirestore } from '../../../scripts/emulators/admin.js';
import { runWithSuite } from '../../../scripts/emulators/suite.js';
import { closeBrowser } from './app.js';
import { ensurePreview } from './preview.js';

/** For scripts: runs `task` with the preview and the emulators available. */
export async function runWithBrowser(task) {
  const preview = await ensurePreview();
  try {
    return await runWithSuite(task);
  } finally {
    await closeBrowser();
    await adminFirestore.terminate();
    preview.stop();
  }
}
