import { screen } from 'expo-router/testing-library';
import { Share } from 'react-native';

import { buildAdmissionPrice, buildEvent, buildScoredClass } from '../../tests/support/documents';
import { pressControl } from '../../tests/support/screens/controls';
import { renderEvent } from '../../tests/support/screens/eventDetail';

const ENTRIES = [
  { driver: 'Rosa Muñoz', vehicle: 'La Bestia' },
  { driver: 'Dale Kuehl', vehicle: 'Green Streak', exhibition: true },
  { driver: 'Ike de Boer', vehicle: 'Dutch Courage', scratched: true },
];

afterEach(() => jest.restoreAllMocks());

describe('details', () => {
  test('both times carry the event’s zone', async () => {
    await renderEvent();

    expect(screen.getByLabelText('Gates open · CDT: 5:00 PM')).toBeOnTheScreen();
    expect(screen.getByLabelText('Start · CDT: 7:00 PM')).toBeOnTheScreen();
  });

  test('every price is listed in the staff’s order', async () => {
    await renderEvent({
      ...buildAdmissionPrice({ id: 'a', label: 'Kids', priceCents: 0, sort: 2 }),
      ...buildAdmissionPrice({ id: 'b', label: 'Seniors', priceCents: 1250, sort: 1 }),
      ...buildAdmissionPrice({ id: 'c', label: 'Adults', priceCents: 1500, sort: 0 }),
    });

    const rows = screen.getAllByLabelText(/, (\$.*|Free)$/);
    expect(rows.map((row) => row.props['aria-label'])).toEqual([
      'Adults, $15',
      'Seniors, $12.50',
      'Kids, Free',
    ]);
  });

  test('an event without prices does not read as free', async () => {
    await renderEvent();

    expect(screen.getByText('Prices not listed')).toBeOnTheScreen();
  });

  test('a new notice appears without a refresh', async () => {
    const app = await renderEvent();

    await app.writeDocuments(buildEvent({ notice: 'Rain delay until 8:00 PM' }));

    expect(screen.getByText('Rain delay until 8:00 PM')).toBeOnTheScreen();
  });

  test('a cancelled event keeps its listing under a badge', async () => {
    await renderEvent(buildEvent({ status: 'cancelled' }));

    expect(screen.getByText('Cancelled')).toBeOnTheScreen();
  });

  test('Share sends the event as text', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({});
    await renderEvent();

    await pressControl('Share event');

    expect(share).toHaveBeenCalledWith({
      message: expect.stringMatching(/^Cedar County Fair Pull\nSaturday, July 18, 2026\n/),
    });
  });

  test('a deleted event shows "Event not found"', async () => {
    const app = await renderEvent();

    await app.writeDocuments({ 'events/event': null });

    expect(screen.getByText('Event not found')).toBeOnTheScreen();
  });
});

describe('links', () => {
  test('a live event leads to Live', async () => {
    const app = await renderEvent(buildScoredClass({ status: 'pulling', entries: [300] }));

    await pressControl('Follow live');

    expect(app.getPathnameWithParams()).toBe('/?eventId=event');
  });

  test('a final event leads to Event results', async () => {
    const app = await renderEvent(buildScoredClass({ status: 'final', entries: [300] }));

    await pressControl('See results');

    expect(app.getPathname()).toBe('/events/event/results');
  });

  test('a live event with a final class offers its results so far', async () => {
    await renderEvent(
      buildScoredClass({ status: 'final', entries: [300], event: { status: 'live' } }),
    );

    expect(screen.getByRole('button', { name: 'Results so far' })).toBeOnTheScreen();
  });

  test('a scheduled event offers neither', async () => {
    await renderEvent();

    expect(screen.queryByRole('button', { name: /live|results/i })).toBeNull();
  });
});

describe('classes', () => {
  test('a class gives its weight limit, unscratched entries and status', async () => {
    await renderEvent(buildScoredClass({ status: 'pulling', entries: ENTRIES }));

    expect(screen.getByLabelText('Pro Stock, 10,000 lb · 2 entries, Pulling')).toBeOnTheScreen();
  });

  test('a class without entries is not a button', async () => {
    await renderEvent(buildScoredClass({ status: 'pending', entries: [] }));

    expect(screen.getByText('Pro Stock')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Pro Stock/ })).toBeNull();
  });

  test('a class opens its entry list in hook order', async () => {
    await renderEvent(buildScoredClass({ status: 'pending', entries: ENTRIES }));

    await pressControl(/^Pro Stock/);

    const rows = screen.getAllByRole('button', { name: /^Hook/ });
    expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
      'Hook 1, Rosa Muñoz, La Bestia',
      'Hook 2, Dale Kuehl, Green Streak, Exhibition',
      'Hook 3, Ike de Boer, Dutch Courage, Scratched',
    ]);
  });

  test('an entry opens its driver’s profile in the event’s season', async () => {
    const app = await renderEvent(buildScoredClass({ status: 'pending', entries: ENTRIES }));
    await pressControl(/^Pro Stock/);

    await pressControl(/Rosa Muñoz/);

    expect(app.getPathnameWithParams()).toBe('/competitors/rosa-munoz?seasonId=season');
  });
});
