import { FIXED_NOW } from '../../dev/seed/documents.js';
import { setOffline, signIn } from '../../tests/support/browser/actions.js';
import { closePages, createPage, getProxy } from '../../tests/support/browser/app.js';
import { STATIC_PATH } from '../../tests/support/browser/preview.js';
import { loadRules } from '../emulators/database.js';
import { scaleText, waitForStableText } from './pageScripts.js';
import { invalidateSceneDocuments, loadSceneDocuments } from './sceneDatabase.js';
import { SEED_DOCUMENTS } from './seedDocuments.js';

// Longer than the saved copy's write delay, and shorter than a countdown's tick.
const QUIET_MS = 700;
const THEME_QUIET_MS = 200;
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
const SIGN_IN_PATH = '/sign-in';

/** Rules that refuse reads of `collections`, or of all but the signed-in user's role. */
function createDenyingRules(collections) {
  const condition = collections
    ? `!(name in ${JSON.stringify(collections)})`
    : "name == 'staffUsers'";
  return `rules_version = '2';
    service cloud.firestore {
      match /databases/{database}/documents/{name}/{path=**} { allow read: if ${condition}; }
    }`;
}

/** What each `state` does before the app starts at the scene's path. */
const STATE_PREPARATIONS = {
  loading: (page) => getProxy(page).stall(),
  error: (page, scene) => loadRules(createDenyingRules(scene.deniedCollections)),
  async offline(page) {
    await page.goto(STATIC_PATH);
    await setOffline(page, true);
  },
  async saved(page, scene) {
    await page.goto(scene.path);
    await page.evaluate(waitForStableText, { quietMs: QUIET_MS });
    await setOffline(page, true);
  },
};

async function openScene(scene, { width, height, themes, textScale }) {
  const page = await createPage({
    viewport: { width, height },
    deviceScaleFactor: 2,
    colorScheme: themes[0],
    now: scene.now ?? FIXED_NOW,
  });
  page.on('console', (message) => {
    if (message.type() === 'error' && !scene.state)
      console.warn(`  ${scene.name}: ${message.text()}`);
  });
  await page.addInitScript(`globalThis.DRAWBAR_FONT_SCALE = ${textScale};`);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });

  if (scene.login) {
    await page.goto(SIGN_IN_PATH);
    await signIn(page, scene.login);
  }
  if (scene.state) await STATE_PREPARATIONS[scene.state](page, scene);
  await page.goto(scene.path);
  return page;
}

/** Writes one PNG of `scene` for each theme. The fields of a scene are in docs/testing.md. */
export async function captureScene(scene, options) {
  const { themes, textScale, getFilePath } = options;
  await loadSceneDocuments(scene.documents ?? SEED_DOCUMENTS);
  try {
    const page = await openScene(scene, options);
    page.on('request', (request) => {
      const isWrite = /documents:commit|Firestore\/Write|us-central1/.test(request.url());
      if (isWrite) invalidateSceneDocuments();
    });
    if (scene.writesDocuments) invalidateSceneDocuments();
    const isLoadingExpected = scene.state === 'loading';
    const waitForPage = (quietMs) =>
      page.evaluate(waitForStableText, { quietMs, isLoadingExpected });

    await waitForPage(QUIET_MS);
    if (scene.steps) {
      await scene.steps(page);
      await waitForPage(QUIET_MS);
    }
    for (const theme of themes) {
      await page.emulateMedia({ colorScheme: theme });
      if (textScale !== 1) await page.evaluate(scaleText, textScale);
      await waitForPage(THEME_QUIET_MS);
      await page.screenshot({ path: getFilePath(scene, theme) });
    }
  } finally {
    if (scene.state === 'error') await loadRules();
    await closePages();
  }
}
