import { buildSaveHook } from '@src/data/uploadQueue/operations';

import { uploadDrafts } from '../../scripts/emulators/uploadDrafts.js';
import { getButton, getReceivedDocumentPaths, openApp } from '../support/browser/index.js';
import { FIXED_NOW } from '../support/documents.js';
import {
  TEST_LOGINS,
  createClient,
  createTestAccounts,
  readDocument,
  resetDatabase,
} from '../support/emulator/index.js';
import { buildScoredSeason, kuehl, voss } from '../support/seasonDocuments.js';

const THIS_SEASON = buildScoredSeason({
  events: [
    { event: { name: 'Spring Opener' }, entries: [voss(312.45), kuehl(300)] },
    { event: { name: 'County Fair' }, entries: [voss(290), kuehl(305)] },
  ],
});

const LAST_SEASON = buildScoredSeason({
  season: { id: '2025', year: 2025, isCurrent: false },
  pullClass: { id: '2025-pro-stock' },
  events: [{ event: { id: '2025-finals' }, entries: [voss(300)] }],
});

beforeEach(() => resetDatabase({ ...THIS_SEASON, ...LAST_SEASON }));

async function readPoints(row) {
  const label = await row.getAttribute('aria-label');
  return Number(label.match(/(\d+) points/)[1]);
}

test('Acceptance check 7: Profile breakdown', async () => {
  const page = await openApp({ path: '/standings', now: FIXED_NOW });
  const standingsRow = getButton(page, /Marcy Voss/);
  const standingsTotal = await readPoints(standingsRow);

  await standingsRow.click();
  const openerPoints = await readPoints(getButton(page, /^Spring Opener/));
  const fairPoints = await readPoints(getButton(page, /^County Fair/));

  expect([openerPoints, fairPoints]).toEqual([22, 19]);
  expect(openerPoints + fairPoints).toBe(standingsTotal);
});

test('a corrected hook updates the open Standings tab', async () => {
  await createTestAccounts();
  const scorekeeper = await createClient(TEST_LOGINS.scorekeeper);
  const page = await openApp({ path: '/standings', now: FIXED_NOW });
  await getButton(page, /^2nd, Dale Kuehl.*41 points/).waitFor();

  const entry = await readDocument('entries/event-1-pro-stock-2');
  const values = { distanceMilliFt: 320000 };
  await uploadDrafts(scorekeeper, [buildSaveHook({ entry, attempt: 1, values, baseRevision: 1 })]);

  await getButton(page, /^1st, Dale Kuehl.*44 points/).waitFor();
});

test('a profile reads no document of another season', async () => {
  const page = await openApp({ path: '/standings', now: FIXED_NOW });
  const standingsRow = getButton(page, /Marcy Voss/);
  await standingsRow.waitFor();
  const earlierPaths = await getReceivedDocumentPaths(page);

  await standingsRow.click();
  await getButton(page, /^Spring Opener/).waitFor();

  const paths = (await getReceivedDocumentPaths(page)).slice(earlierPaths.length);
  expect(paths.filter((path) => path.includes('2025'))).toEqual([]);
});
