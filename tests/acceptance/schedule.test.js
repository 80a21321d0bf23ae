import { getButton, getOpenedUrls, openApp } from '../support/browser/index.js';
import { FIXED_NOW, buildEvent, buildSeason } from '../support/documents.js';
import { resetDatabase, waitUntil } from '../support/emulator/index.js';

test('Acceptance check 9: Map and directions', async () => {
  await resetDatabase({ ...buildSeason(), ...buildEvent() });
  const page = await openApp({ path: '/schedule', now: FIXED_NOW });

  await getButton(page, /^Cedar County Fair Pull/).click();
  await page.getByLabel('Map of Cedar County Fairgrounds').waitFor();
  await page.getByRole('button', { name: 'Directions' }).click();

  await waitUntil(async () =>
    expect(await getOpenedUrls(page)).toEqual([
      'https://maps.apple.com/?daddr=41.7697,-91.1279&q=Cedar%20County%20Fairgrounds',
    ]),
  );
});

test('a phone in Los Angeles sees a January 1 event on its own date and in its own zone', async () => {
  const event = buildEvent({ date: '2027-01-01', timezone: 'America/New_York' });
  await resetDatabase({ ...buildSeason({ year: 2027 }), ...event });

  const page = await openApp({
    path: '/schedule',
    timezoneId: 'America/Los_Angeles',
    now: Date.parse('2026-12-31T21:30-08:00'),
  });

  expect(await getButton(page, /^Cedar/).getAttribute('aria-label')).toMatch(
    /Today, Friday, January 1, 2027, .*Start 7:00 PM EST/,
  );
});

test('a long season opens with the next event in view', async () => {
  const events = Array.from({ length: 60 }, (_, index) =>
    buildEvent({
      id: `event-${index}`,
      name: index % 2 ? `Pull ${index}` : `Pull ${index} of the Upper Mississippi Valley Series`,
      date: new Date(Date.UTC(2026, 5, 9 + index)).toISOString().slice(0, 10),
    }),
  );
  await resetDatabase(Object.assign(buildSeason(), ...events));

  const page = await openApp({ path: '/schedule', now: FIXED_NOW });

  const row = getButton(page, /^Pull 39, Today/);
  await waitUntil(async () => {
    const { y } = await row.boundingBox();
    expect(y).toBeGreaterThan(60);
    expect(y).toBeLessThan(300);
  });
});
