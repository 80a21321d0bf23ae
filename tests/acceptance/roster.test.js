import { getButton, openApp } from '../support/browser/index.js';
import { buildCompetitor } from '../support/documents.js';
import { resetDatabase, waitUntil } from '../support/emulator/index.js';

// Enough rows for the list to scroll.
const DRIVERS = Array.from({ length: 20 }, (_, index) =>
  buildCompetitor({ id: `driver-${index}`, firstName: 'Pat', lastName: `Abel ${index + 10}` }),
);

test('following a driver leaves the tapped row where it is', async () => {
  await resetDatabase(Object.assign({}, ...DRIVERS));
  const page = await openApp({ path: '/competitors' });
  const nextRow = getButton(page, /^Pat Abel 13/);
  const { y: expectedY } = await nextRow.boundingBox();

  await page.getByRole('button', { name: 'Follow Pat Abel 12' }).click();

  await page.getByRole('heading', { name: 'Following' }).waitFor({ state: 'attached' });
  await waitUntil(async () => expect((await nextRow.boundingBox()).y).toBeCloseTo(expectedY, -1));
});
