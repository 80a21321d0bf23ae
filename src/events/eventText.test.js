import { buildEvent } from '../../tests/support/documents';
import { formatCountdown, formatEventMessage, formatEventTimes } from './eventText';

const createEvent = (fields) => buildEvent(fields)['events/event'];

describe('formatEventTimes', () => {
  test('names the zone once', () => {
    expect(formatEventTimes(createEvent())).toBe('Gates 5:00 PM · Start 7:00 PM CDT');
  });

  test('names both zones when the clocks change between gates and start', () => {
    const event = createEvent({ date: '2026-03-08', gatesOpen: '01:00', startTime: '09:00' });

    expect(formatEventTimes(event)).toBe('Gates 1:00 AM CST · Start 9:00 AM CDT');
  });
});

describe('formatCountdown', () => {
  test.each([
    ['counts days before the event’s day', '2026-07-11T12:00-05:00', 'In 7 days'],
    ['counts hours and minutes on the day', '2026-07-18T16:55-05:00', 'Starts in 2 hr 5 min'],
    ['leaves out zero minutes', '2026-07-18T17:00-05:00', 'Starts in 2 hr'],
    ['leaves out zero hours', '2026-07-18T18:40-05:00', 'Starts in 20 min'],
    ['is empty after the start time', '2026-07-18T19:01-05:00', ''],
  ])('%s', (_, time, expectedText) => {
    expect(formatCountdown(createEvent(), Date.parse(time))).toBe(expectedText);
  });

  test('is empty for a cancelled event', () => {
    const event = createEvent({ status: 'cancelled' });

    expect(formatCountdown(event, Date.parse('2026-07-11T12:00-05:00'))).toBe('');
  });
});

describe('formatEventMessage', () => {
  test('lists the date, times, address, prices and notice', () => {
    const prices = [
      { label: 'Adults', priceCents: 1250 },
      { label: 'Kids', priceCents: 0 },
    ];

    expect(formatEventMessage(createEvent({ notice: 'No coolers.' }), prices).split('\n')).toEqual([
      'Cedar County Fair Pull',
      'Saturday, July 18, 2026',
      'Gates 5:00 PM · Start 7:00 PM CDT',
      'Cedar County Fairgrounds, 220 Fairground Road, Tipton, IA',
      'Adults $12.50 · Kids Free',
      'No coolers.',
    ]);
  });

  test('uses the admission summary until the prices load', () => {
    const event = createEvent({ admissionSummary: 'Adults $15' });

    expect(formatEventMessage(event, undefined)).toMatch(/\nAdults \$15$/);
  });

  test('says first that an event is cancelled', () => {
    const event = createEvent({ status: 'cancelled' });

    expect(formatEventMessage(event, [])).toMatch(/^CANCELLED: Cedar County Fair Pull\n/);
  });
});
