import { LOOPBACK_HOST, PORTS, resetDatabase } from '../support/emulator/index.js';
import {
  PREVIEW_ORIGIN,
  getButton,
  getOpenedUrls,
  getRequestedHosts,
  getTab,
  navigate,
  openApp,
} from '../support/browser/index.js';
import { FIXED_NOW, buildScoredClass, buildSponsor } from '../support/documents.js';

const SEASON_TABS = ['Live', 'Standings', 'Schedule', 'Results'];

test('Acceptance check 1: Empty app', async () => {
  await resetDatabase();
  const page = await openApp();

  for (const name of SEASON_TABS) {
    await getTab(page, name).click();
    await page.getByRole('heading', { name, exact: true }).waitFor();
    await page.getByRole('heading', { name: 'Season not set up yet' }).waitFor();
  }
  await getTab(page, 'More').click();
  await getButton(page, /^Competitors/).click();
  await page.getByText('No competitors yet').waitFor();
  await page.getByRole('button', { name: 'Back' }).click();
  await getButton(page, /^Sponsors/).click();
  await page.getByText('No sponsors yet').waitFor();
});

test('Acceptance check 12: Sponsors', async () => {
  await resetDatabase({
    ...buildSponsor({ id: 'a', name: 'Acme Welding', tier: 'supporting' }),
    ...buildSponsor({
      id: 'b',
      name: 'Bluff Bank',
      tier: 'title',
      website: 'https://bank.example/',
    }),
    ...buildSponsor({ id: 'c', name: 'Coulee Seed', tier: 'silver' }),
  });
  const page = await openApp({ path: '/sponsors' });
  const cards = getButton(page, / sponsor$/);
  await cards.nth(2).waitFor();

  expect(await cards.evaluateAll((elements) => elements.map(({ ariaLabel }) => ariaLabel))).toEqual(
    [
      'Bluff Bank, Title sponsor',
      'Coulee Seed, Silver sponsor',
      'Acme Welding, Supporting sponsor',
    ],
  );
  await cards.first().click();
  await page.getByRole('link', { name: 'Visit website' }).click();
  expect(await getOpenedUrls(page)).toEqual(['https://bank.example/']);
});

test('a viewer’s session contacts only Firestore and the logo host', async () => {
  // The preview's own server stands in for a logo host, under its other loopback name.
  const { host: previewHost, port: previewPort } = new URL(PREVIEW_ORIGIN);
  const logoHost = `localhost:${previewPort}`;
  await resetDatabase({
    ...buildScoredClass({ status: 'final', entries: [300] }),
    ...buildSponsor({
      name: 'Coulee Seed',
      logoUrl: `http://${logoHost}/logos/coulee-seed-co.svg`,
    }),
  });
  const page = await openApp({ now: FIXED_NOW, proxy: null });
  const textByPath = {
    '/standings': 'Driver 1',
    '/schedule': 'Cedar County Fair Pull',
    '/results': 'Cedar County Fair Pull',
    '/events/event': 'Directions',
    '/events/event/results': 'Driver 1',
    '/competitors/driver-1': 'Event history',
    '/sponsors': 'Coulee Seed',
    '/competitors': 'Driver 1',
  };
  await getTab(page, 'Live').waitFor();

  for (const [path, text] of Object.entries(textByPath)) {
    await navigate(page, path);
    await page.getByText(text).filter({ visible: true }).first().waitFor();
  }
  await page.getByRole('button', { name: 'Follow Driver 1' }).click();

  expect(getRequestedHosts(page).sort()).toEqual(
    [previewHost, logoHost, `${LOOPBACK_HOST}:${PORTS.firestore}`].sort(),
  );
});
