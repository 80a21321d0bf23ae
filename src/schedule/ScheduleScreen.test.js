import { screen } from 'expo-router/testing-library';

import { FIXED_NOW, buildEvent, buildEventClass, buildSeason } from '../../tests/support/documents';
import { setPhoneZone } from '../../tests/support/phoneZone';
import { pressControl } from '../../tests/support/screens/controls';
import { advanceTime, renderApp } from '../../tests/support/screens/renderApp';
import { lightColors } from '../theme/colors';

function renderSchedule(events, options) {
  const documents = Object.assign(buildSeason(), ...events.map((event) => buildEvent(event)));
  return renderApp('/schedule', { documents, now: FIXED_NOW, ...options });
}

function listTexts(pattern) {
  return screen.getAllByText(pattern).map((text) => text.props.children);
}

/** One event a day from January 1, final up to `liveIndex` and scheduled after it. */
function createDailyEvents(eventCount, liveIndex) {
  return Array.from({ length: eventCount }, (_, index) => ({
    id: `event-${index}`,
    name: `Pull ${index}`,
    date: new Date(Date.UTC(2026, 0, index + 1)).toISOString().slice(0, 10),
    status: ['final', 'live', 'scheduled'][Math.sign(index - liveIndex) + 1],
  }));
}

setPhoneZone('America/Los_Angeles');

describe('rows', () => {
  test('a row gives the date, venue, times in the event’s zone and admission', async () => {
    await renderSchedule([{ admissionSummary: 'Adult $15 · Kids free' }]);

    expect(screen.getByRole('button', { name: /^Cedar/ })).toHaveAccessibleName(
      'Cedar County Fair Pull, Today, Saturday, July 18, 2026, Cedar County Fairgrounds · Tipton, IA, Gates 5:00 PM · Start 7:00 PM CDT, Adult $15 · Kids free',
    );
  });

  test('an event without prices does not read as free', async () => {
    await renderSchedule([{ admissionSummary: '' }]);

    expect(screen.getByText('Prices not listed')).toBeOnTheScreen();
  });

  test('events are in order of date and start time, under their months', async () => {
    await renderSchedule([
      { id: 'a', name: 'Pull in August', date: '2026-08-01' },
      { id: 'b', name: 'Pull at night', date: '2026-07-25', startTime: '19:00' },
      { id: 'c', name: 'Pull at noon', date: '2026-07-25', gatesOpen: '10:00', startTime: '12:00' },
    ]);

    expect(listTexts(/^(Pull .*|July|August)$/)).toEqual([
      'July',
      'Pull at noon',
      'Pull at night',
      'August',
      'Pull in August',
    ]);
  });

  test('a January 1 event is under January for a phone in Los Angeles', async () => {
    await renderSchedule([{ date: '2026-01-01' }]);

    expect(screen.getByRole('heading', { name: 'January' })).toBeOnTheScreen();
  });

  test.each([
    ['live', 'LIVE'],
    ['cancelled', 'Cancelled'],
  ])('a %s event carries its badge', async (status, expectedBadge) => {
    await renderSchedule([{ status }]);

    expect(screen.getByText(expectedBadge)).toBeOnTheScreen();
  });

  test('only the next event carries a countdown', async () => {
    await renderSchedule([
      { id: 'next', date: '2026-07-25' },
      { id: 'later', date: '2026-08-01' },
    ]);

    expect(listTexts(/^In \d+ days$/)).toEqual(['In 7 days']);
  });

  test('an event turns grey at its own midnight', async () => {
    await renderSchedule([{}], { now: Date.parse('2026-07-18T23:59:30-05:00') });
    expect(screen.getByText('Cedar County Fair Pull')).toHaveStyle({ color: lightColors.text });

    await advanceTime(60000);

    expect(screen.getByText('Cedar County Fair Pull')).toHaveStyle({
      color: lightColors.secondaryText,
    });
  });

  test('a past event without results has no Results link', async () => {
    await renderSchedule([{ date: '2026-07-04', status: 'cancelled' }]);

    expect(screen.queryByRole('link')).toBeNull();
  });
});

describe('a cancelled event', () => {
  function renderCancelledEvent({ classStatus, rainOutPoints }) {
    const documents = {
      ...buildSeason({ rainOutPoints }),
      ...buildEvent({ status: 'cancelled' }),
      ...buildEventClass({ status: classStatus }),
    };
    return renderApp('/schedule', { documents, now: FIXED_NOW });
  }

  test('has a Results link when it gave rain-out points', async () => {
    await renderCancelledEvent({ classStatus: 'cancelled', rainOutPoints: 5 });

    expect(screen.getByRole('link', { name: /^Results of/ })).toBeOnTheScreen();
  });

  test('has no Results link when it was cancelled in advance', async () => {
    await renderCancelledEvent({ classStatus: 'pending', rainOutPoints: 5 });

    expect(screen.queryByRole('link')).toBeNull();
  });

  test('has no Results link in a season without rain-out points', async () => {
    await renderCancelledEvent({ classStatus: 'cancelled', rainOutPoints: 0 });

    expect(screen.queryByRole('link')).toBeNull();
  });
});

describe('navigation', () => {
  test('a row opens Event detail', async () => {
    const app = await renderSchedule([{}]);

    await pressControl(/^Cedar/);

    expect(app.getPathname()).toBe('/events/event');
  });

  test('the Results link of a final event opens Event results', async () => {
    const app = await renderSchedule([{ status: 'final' }]);

    await pressControl('Results of Cedar County Fair Pull', 'link');

    expect(app.getPathname()).toBe('/events/event/results');
  });

  test('a long season opens at the live event, and draws only the rows near it', async () => {
    await renderSchedule(createDailyEvents(300, 198));

    expect(screen.getByText('Pull 198')).toBeOnTheScreen();
    expect(screen.queryByText('Pull 0')).toBeNull();
  });

  test('the season picker shows another season’s events', async () => {
    const app = await renderSchedule([
      { name: 'This year' },
      { id: 'old', name: 'Last year', seasonId: '2025', date: '2025-07-19' },
    ]);
    await app.writeDocuments(buildSeason({ id: '2025', year: 2025, isCurrent: false }));

    await pressControl('Season 2026');
    await pressControl(/^2025/, 'radio');

    expect(listTexts(/ year$/)).toEqual(['Last year']);
  });
});

describe('states', () => {
  test('a season without events says so', async () => {
    await renderSchedule([]);

    expect(screen.getByText('No events scheduled yet')).toBeOnTheScreen();
  });

  test('a failed read offers a retry', async () => {
    const app = await renderSchedule([{}], { serverState: 'failing' });
    app.database.setServerState('answering');

    await pressControl('Try again');

    expect(screen.getByText('Cedar County Fair Pull')).toBeOnTheScreen();
  });

  test('an offline start shows the saved schedule', async () => {
    const app = await renderSchedule([{}]);
    await advanceTime(1000);
    app.unmount();

    await renderSchedule([], { isOnline: false });

    expect(screen.getByText('Showing saved data')).toBeOnTheScreen();
    expect(screen.getByText('Cedar County Fair Pull')).toBeOnTheScreen();
  });

  test('offline, a row still opens its event’s address', async () => {
    const app = await renderSchedule([{}]);
    await app.setIsOnline(false);

    await pressControl(/^Cedar/);

    expect(screen.getByText('220 Fairground Road, Tipton, IA')).toBeOnTheScreen();
  });
});
