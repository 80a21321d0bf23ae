import { getButton, navigate, openApp, setOffline } from '../support/browser/index.js';
import { FIXED_NOW, buildScoredClass } from '../support/documents.js';
import {
  TEST_LOGINS,
  createTestAccounts,
  readCollection,
  readDocument,
  resetDatabase,
  waitUntil,
} from '../support/emulator/index.js';
import {
  answerDialog,
  chooseClassAction,
  finalizeClass,
  openScoring,
  saveHook,
  waitForDriver,
  waitForUploadStatus,
} from './steps/scoring.js';

const CONSOLE_PATH = '/staff/scoring/event/pro-stock';

async function setUpClass(options) {
  await resetDatabase(buildScoredClass(options));
  await createTestAccounts();
}

function openConsole(path = CONSOLE_PATH) {
  return openScoring(TEST_LOGINS.scorekeeper, path, { now: FIXED_NOW });
}

/** Opens Live and waits until it lists the class, so that what follows arrives without a refresh. */
async function openLive() {
  const viewer = await openApp({ now: FIXED_NOW });
  await getButton(viewer, /^Driver 1,/).waitFor();
  return viewer;
}

test('Acceptance check 4: Live update', async () => {
  await setUpClass({ entries: [[], []] });
  const [scorekeeper, viewer] = await Promise.all([openConsole(), openLive()]);

  await saveHook(scorekeeper, 'Driver 1', '312.45');

  await getButton(viewer, /^Driver 1,.*1st place, 312\.45 ft/).waitFor();
});

test('Acceptance check 5: Full pull ranking', async () => {
  await setUpClass({ entries: ['FP', 'FP', 299.5] });
  const [scorekeeper, viewer] = await Promise.all([openConsole(), openLive()]);

  await saveHook(scorekeeper, 'Driver 1', '280');
  await saveHook(scorekeeper, 'Driver 2', '295');

  await getButton(viewer, /^Driver 2, Vehicle 2, 1st place, Full pull, Pull-off 295\.00/).waitFor();
  await getButton(viewer, /^Driver 1, Vehicle 1, 2nd place, Full pull, Pull-off 280\.00/).waitFor();
});

test('Acceptance check 6: Finalize class', async () => {
  await setUpClass({ entries: [300, 295, 290, 285, 280, 275, 270, 265, 260, 255] });
  const [scorekeeper, viewer] = await Promise.all([
    openConsole(),
    openApp({ path: '/standings', now: FIXED_NOW }),
  ]);
  await viewer.getByText('No points yet this season').waitFor();

  await finalizeClass(scorekeeper);

  const expectedPoints = [22, 19, 17, 15, 13, 12, 11, 10, 9, 8];
  const results = await readCollection('results');
  results.sort((first, second) => first.position - second.position);
  expect(results.map(({ points }) => points)).toEqual(expectedPoints);
  for (const [index, points] of expectedPoints.entries()) {
    await getButton(viewer, new RegExp(`Driver ${index + 1},.* ${points} points`)).waitFor();
  }
});

test('Acceptance check 10: Offline scoring', async () => {
  await setUpClass({ entries: [[], []] });
  const [scorekeeper, viewer] = await Promise.all([openConsole(), openLive()]);
  await waitForDriver(scorekeeper, 'Driver 1');
  await setOffline(scorekeeper, true);

  await saveHook(scorekeeper, 'Driver 1', '312.45');
  await waitForUploadStatus(scorekeeper, 'Driver 1', 'Pending upload');
  expect(await readCollection('hooks')).toEqual([]);
  await setOffline(scorekeeper, false);

  await waitForUploadStatus(scorekeeper, 'Driver 1', 'Saved');
  await getButton(viewer, /^Driver 1,.*312\.45 ft/).waitFor();
});

test('a night without a signal survives a restart and uploads each hook once', async () => {
  await setUpClass({ status: 'pending', entries: [[], []] });
  const page = await openConsole('/staff/scoring');
  await getButton(page, /^Cedar County Fair Pull,/).click();
  await getButton(page, 'Start event').waitFor();
  await setOffline(page, true);

  await getButton(page, 'Start event').click();
  await answerDialog(page, 'Start event');
  await getButton(page, 'Score Pro Stock').click();
  await saveHook(page, 'Driver 1', '301.10');
  await chooseClassAction(page, 'Add a walk-up entry');
  await getButton(page, 'New driver').click();
  await page.getByLabel('First name').fill('Rosa');
  await page.getByLabel('Last name').fill('Muñoz');
  await page.getByLabel('Tractor name').fill('La Bestia');
  await getButton(page, 'Add entry').click();
  await getButton(page, 'All 3 entries').waitFor();

  await page.goto('/staff/scoring');
  await getButton(page, /^Cedar County Fair Pull,.*LIVE/).click();
  await getButton(page, 'Score Pro Stock').click();
  await saveHook(page, 'Driver 2', '288.00');
  await saveHook(page, 'Rosa Muñoz', '310.25');
  await waitForUploadStatus(page, 'Rosa Muñoz', 'Pending upload');
  await setOffline(page, false);

  await waitForUploadStatus(page, 'Rosa Muñoz', 'Saved');
  const revisions = await readCollection('hookRevisions');
  expect(revisions.map(({ distanceMilliFt }) => distanceMilliFt).sort()).toEqual([
    288000, 301100, 310250,
  ]);
  await waitUntil(async () =>
    expect(await readDocument('events/event/eventClasses/pro-stock')).toMatchObject({
      status: 'pulling',
    }),
  );
});

test('a correction in a final class updates the standings', async () => {
  await setUpClass({ status: 'final', entries: [300, 290] });
  const page = await openConsole();

  await getButton(page, /^Driver 1,/).click();
  await getButton(page, 'Void hook').click();
  await answerDialog(page, 'Void hook');
  await navigate(page, '/standings');

  await getButton(page, /Driver 2,.* 22 points/).waitFor();
});

test('a viewer sees a typed DQ reason', async () => {
  await setUpClass({ entries: [[], []] });
  const [scorekeeper, viewer] = await Promise.all([openConsole(), openLive()]);

  await scorekeeper.getByRole('switch', { name: 'Disqualified' }).click();
  await scorekeeper.getByRole('textbox', { name: 'Another reason' }).fill('No helmet');
  await getButton(scorekeeper, 'Done').click();
  await getButton(scorekeeper, 'Save hook').click();

  await getButton(viewer, /^Driver 1,.*Disqualified, No helmet/).waitFor();
});
