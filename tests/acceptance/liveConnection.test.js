import { getButton, getProxy, openApp, setOffline } from '../support/browser/index.js';
import { FIXED_NOW, buildHook, buildScoredClass } from '../support/documents.js';
import { resetDatabase, writeDocuments } from '../support/emulator/index.js';

// The probe of a silent connection takes up to 30 s. The benchmark measures the exact time.
const DETECTION_TIMEOUT_MS = 60000;

const NEW_HOOK = buildHook({ entryId: 'event-pro-stock-2', distanceMilliFt: 312450 });

const getFirstRow = (page) => getButton(page, /^Driver 1,.*287\.10 ft/);
const getNewHookRow = (page) => getButton(page, /^Driver 2,.*312\.45 ft/);
const getReconnectingBar = (page) => page.getByText(/^Reconnecting… last update 8:3\d PM CDT$/);

async function openLive() {
  const page = await openApp({ now: FIXED_NOW });
  await getFirstRow(page).waitFor();
  return page;
}

/** Waits until the saved copy has a record for each of `paths`. */
async function waitForSavedCopy(page, paths) {
  for (const path of paths) {
    await page.waitForFunction(`Object.keys(localStorage).some((key) => key.includes('${path}'))`);
  }
}

describe.each([
  ['airplane mode', (page) => setOffline(page, true), (page) => setOffline(page, false)],
  ['a cut connection', (page) => getProxy(page).cut(), (page) => getProxy(page).restore()],
  ['a silent connection', (page) => getProxy(page).stall(), (page) => getProxy(page).restore()],
])('Live during %s', (_, disconnect, reconnect) => {
  test('keeps its rows under "Reconnecting…", then catches up', async () => {
    await resetDatabase(buildScoredClass({ entries: [287.1, [], []] }));
    const page = await openLive();

    await disconnect(page);
    await writeDocuments(NEW_HOOK);

    await getReconnectingBar(page).waitFor({ timeout: DETECTION_TIMEOUT_MS });
    expect(await getFirstRow(page).isVisible()).toBe(true);
    expect(await getNewHookRow(page).isVisible()).toBe(false);

    await reconnect(page);

    await getNewHookRow(page).waitFor();
    await getReconnectingBar(page).waitFor({ state: 'detached' });
  });
});

describe('a cold start offline', () => {
  test('shows the saved event under "Reconnecting…"', async () => {
    await resetDatabase(buildScoredClass({ entries: [287.1, []] }));
    const page = await openLive();
    await waitForSavedCopy(page, ['seasons', 'classes', 'eventClasses', 'entries', 'hooks']);

    await setOffline(page, true);
    await page.reload();

    await getReconnectingBar(page).waitFor();
    expect(await getFirstRow(page).isVisible()).toBe(true);
  });

  test('says "No connection" without saved data, and loads once the signal is back', async () => {
    await resetDatabase(buildScoredClass({ entries: [287.1, []] }));
    const page = await openApp({ path: '/privacy', now: FIXED_NOW });
    await setOffline(page, true);

    await page.goto('/');

    await page.getByText('No connection').waitFor();
    expect(await page.getByText('Season not set up yet').count()).toBe(0);

    await setOffline(page, false);

    await getFirstRow(page).waitFor();
  });
});
