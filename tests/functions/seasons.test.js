import { deleteRecord, setCurrentSeason, setSeasonYear } from '@src/data/callables';

import { buildEvent, buildSeason } from '../support/documents.js';
import { waitUntil } from '../support/emulator/index.js';
import { getRefusalReason, readField, readIds, setUpDatabase } from '../support/functions.js';

const buildYear = (year, isCurrent = false) => buildSeason({ id: `${year}`, year, isCurrent });

function waitForCurrentSeason(seasonId) {
  return waitUntil(async () =>
    expect(await readIds('seasons', { isCurrent: true })).toEqual([seasonId]),
  );
}

describe('the current season', () => {
  test('is the first one created', async () => {
    await setUpDatabase(buildYear(2026));
    await waitForCurrentSeason('2026');
  });

  test('is the one given to setCurrentSeason', async () => {
    const client = await setUpDatabase({ ...buildYear(2025), ...buildYear(2026, true) });
    await setCurrentSeason(client, { seasonId: '2025' });
    expect(await readIds('seasons', { isCurrent: true })).toEqual(['2025']);
  });

  test('is unchanged by an unknown seasonId', async () => {
    const client = await setUpDatabase(buildYear(2026, true));
    const call = setCurrentSeason(client, { seasonId: 'missing' });
    expect(await getRefusalReason(call)).toBe('recordNotFound');
    expect(await readIds('seasons', { isCurrent: true })).toEqual(['2026']);
  });

  test('passes to the latest year when it is deleted', async () => {
    const documents = { ...buildYear(2024), ...buildYear(2025), ...buildYear(2026, true) };
    await deleteRecord(await setUpDatabase(documents), { recordType: 'season', recordId: '2026' });
    await waitForCurrentSeason('2025');
  });
});

describe('setSeasonYear', () => {
  test('changes the year of a season without events', async () => {
    await setSeasonYear(await setUpDatabase(buildSeason()), { seasonId: 'season', year: 2027 });
    expect(await readField('seasons/season', 'year')).toBe(2027);
  });

  test('refuses a season with events', async () => {
    const client = await setUpDatabase({ ...buildSeason(), ...buildEvent() });
    const call = setSeasonYear(client, { seasonId: 'season', year: 2027 });
    expect(await getRefusalReason(call)).toBe('seasonYearInUse');
  });
});
