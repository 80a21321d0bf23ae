import { getButton, openApp } from '../support/browser/index.js';
import { FIXED_NOW, buildHook, buildScoredClass } from '../support/documents.js';
import { resetDatabase, waitUntil, writeDocuments } from '../support/emulator/index.js';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Vandenberg';
const ENTRIES = [304.246, 'FP', 'DQ', [], { driver: LONG_NAME }, [], [], [], [], [], [], []];
const NEW_HOOK = buildHook({ entryId: 'event-pro-stock-4', distanceMilliFt: 312450 });

const getRow = (page, driver) => getButton(page, new RegExp(`^${driver},`));
const getTop = async (locator) => (await locator.boundingBox()).y;

async function openLive(options) {
  const page = await openApp({ now: FIXED_NOW, ...options });
  await getRow(page, 'Driver 1').waitFor();
  await page.evaluate('document.fonts.ready');
  return page;
}

async function scrollList(page, distance) {
  await getRow(page, 'Driver 1').hover();
  await page.mouse.wheel(0, distance);
}

beforeEach(() =>
  resetDatabase(buildScoredClass({ entries: ENTRIES, season: { distanceDecimalCount: 3 } })),
);

test('the list moves only by the scroll distance while the hero card collapses', async () => {
  const page = await openLive();
  const initialTop = await getTop(getRow(page, 'Driver 6'));

  await scrollList(page, 300);

  await waitUntil(async () =>
    expect(await getTop(getRow(page, 'Driver 6'))).toBe(initialTop - 300),
  );
});

test('the view tabs stay under the collapsed hero card', async () => {
  const page = await openLive();
  const viewTab = page.getByRole('tab', { name: 'Leaderboard' });
  const initialTop = await getTop(viewTab);

  await scrollList(page, 400);

  await waitUntil(async () => (await getTop(viewTab)) < initialTop);
  expect(await getTop(viewTab)).toBeGreaterThan(await getTop(page.getByText('Pro Stock')));
});

test('a new hook and a long name in the hero card move no row above them', async () => {
  const page = await openLive();
  const initialTop = await getTop(getRow(page, 'Driver 4'));

  await writeDocuments(NEW_HOOK);

  await getButton(page, /^Driver 4,.*312\.450 ft/).waitFor();
  expect(await getTop(getRow(page, 'Driver 4'))).toBe(initialTop);
});

test('three decimals fit on one line at 320 wide', async () => {
  const page = await openLive({ viewport: { width: 320, height: 700 } });

  const { height, x, width } = await getRow(page, 'Driver 1').getByText('304.246').boundingBox();

  expect(height).toBe(29);
  expect(x + width).toBeLessThan(320);
});

describe('a hook that moves a row up the leaderboard', () => {
  /** Saves the hook, and counts the animations that start before its flash has ended. */
  async function countAnimations(options) {
    const page = await openLive({ path: '/?view=leaderboard', ...options });
    await page.evaluate(`
      globalThis.animationCount = 0;
      document.addEventListener('animationstart', () => (animationCount += 1));
    `);
    await writeDocuments(NEW_HOOK);
    await getButton(page, /^Driver 4,.*312\.450 ft/).waitFor();
    await page.getByTestId('row-flash').waitFor({ state: 'detached' });
    return page.evaluate('animationCount');
  }

  test('slides the rows to their new positions', async () => {
    expect(await countAnimations()).toBeGreaterThan(0);
  });

  test('slides no row with reduced motion', async () => {
    expect(await countAnimations({ reducedMotion: 'reduce' })).toBe(0);
  });
});
