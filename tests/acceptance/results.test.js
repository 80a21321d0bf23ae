import { getButton, openApp } from '../support/browser/index.js';
import { buildScoredClass } from '../support/documents.js';
import { resetDatabase, waitUntil } from '../support/emulator/index.js';

function listRowLabels(page) {
  return page
    .getByRole('button', { name: /\d+ points$/ })
    .evaluateAll((rows) => rows.map((row) => row.getAttribute('aria-label')));
}

test('Acceptance check 8: Archive filter', async () => {
  await resetDatabase({
    ...buildScoredClass({
      status: 'final',
      entries: [{ driver: 'Rosa Muñoz', vehicle: 'La Bestia', pulls: [312.45] }],
    }),
    ...buildScoredClass({
      status: 'final',
      pullClass: { id: 'super-farm', name: 'Super Farm', sort: 1 },
      entries: [
        { driver: 'Dale Kuehl', vehicle: 'Green Streak', pulls: [280] },
        { driver: 'June Okafor', vehicle: 'Loose Change', pulls: [295] },
      ],
    }),
  });
  const page = await openApp({ path: '/results' });
  await getButton(page, /^Cedar County Fair Pull/).click();
  await waitUntil(async () => expect(await listRowLabels(page)).toHaveLength(3));

  await page.getByRole('tab', { name: 'Super Farm' }).click();

  await waitUntil(async () =>
    expect(await listRowLabels(page)).toEqual([
      'June Okafor, Loose Change, 1st place, 295.00 ft, 22 points',
      'Dale Kuehl, Green Streak, 2nd place, 280.00 ft, 19 points',
    ]),
  );
});

test('a distance with three decimals fits on one line at 320 wide', async () => {
  const entry = { driver: 'Alexandria Vandenheuvel-Christopherson', pulls: [304.246] };
  await resetDatabase(
    buildScoredClass({ status: 'final', season: { distanceDecimalCount: 3 }, entries: [entry] }),
  );

  const page = await openApp({
    path: '/events/event/results',
    viewport: { width: 320, height: 640 },
  });

  const row = getButton(page, /22 points$/);
  const { x, width, height } = await row.getByText('304.246', { exact: true }).boundingBox();
  expect(x + width).toBeLessThan(304);
  expect(height).toBeLessThan(40);
});
