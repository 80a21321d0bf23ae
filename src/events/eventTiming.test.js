import { setPhoneZone } from '../../tests/support/phoneZone';
import {
  findLiveOrNextEvent,
  formatDaysUntilEvent,
  getTimeUntilStart,
  isEventPast,
} from './eventTiming';

function createEvent(fields) {
  return {
    date: '2026-07-18',
    startTime: '19:00',
    timezone: 'America/Chicago',
    status: 'scheduled',
    ...fields,
  };
}

setPhoneZone('America/Los_Angeles');

describe('isEventPast', () => {
  test('tonight’s event is not past at 8:30 PM in Chicago, when UTC is on the next day', () => {
    expect(isEventPast(createEvent(), Date.parse('2026-07-18T20:30-05:00'))).toBe(false);
  });

  test('an event is past at its own midnight, while the phone is still on its day', () => {
    expect(isEventPast(createEvent(), Date.parse('2026-07-19T00:00-05:00'))).toBe(true);
  });

  test('an event that is still live after midnight is not past', () => {
    const event = createEvent({ status: 'live' });

    expect(isEventPast(event, Date.parse('2026-07-19T00:45-05:00'))).toBe(false);
  });

  test('a final event is past on its own day', () => {
    const event = createEvent({ status: 'final' });

    expect(isEventPast(event, Date.parse('2026-07-18T22:00-05:00'))).toBe(true);
  });

  test('an Arizona event is not past when Denver reaches midnight in summer', () => {
    const event = createEvent({ timezone: 'America/Phoenix' });

    expect(isEventPast(event, Date.parse('2026-07-19T00:30-06:00'))).toBe(false);
  });
});

describe('formatDaysUntilEvent', () => {
  test('a January 1 event in New York is today while Los Angeles is still on December 31', () => {
    const event = createEvent({ date: '2027-01-01', timezone: 'America/New_York' });

    expect(formatDaysUntilEvent(event, Date.parse('2026-12-31T21:30-08:00'))).toBe('Today');
  });

  test('counts calendar days and not periods of 24 hours', () => {
    expect(formatDaysUntilEvent(createEvent(), Date.parse('2026-07-17T23:59-05:00'))).toBe(
      'Tomorrow',
    );
  });

  test('counts whole days across a daylight-saving change', () => {
    const event = createEvent({ date: '2026-03-14' });

    expect(formatDaysUntilEvent(event, Date.parse('2026-03-07T12:00-06:00'))).toBe('In 7 days');
  });
});

describe('getTimeUntilStart', () => {
  test('is an hour shorter across the start of daylight time', () => {
    const event = createEvent({ date: '2026-03-08' });

    expect(getTimeUntilStart(event, Date.parse('2026-03-07T19:00-06:00'))).toEqual({
      days: 0,
      hours: 23,
      minutes: 0,
    });
  });

  test('is an hour longer across the end of daylight time', () => {
    const event = createEvent({ date: '2026-11-01' });

    expect(getTimeUntilStart(event, Date.parse('2026-10-31T19:00-05:00'))).toEqual({
      days: 1,
      hours: 1,
      minutes: 0,
    });
  });

  test('uses standard time for Arizona in summer', () => {
    const event = createEvent({ timezone: 'America/Phoenix' });

    expect(getTimeUntilStart(event, Date.parse('2026-07-18T18:00-07:00'))).toEqual({
      days: 0,
      hours: 1,
      minutes: 0,
    });
  });

  test('rounds the last seconds up to a minute', () => {
    expect(getTimeUntilStart(createEvent(), Date.parse('2026-07-18T18:59:59-05:00'))).toEqual({
      days: 0,
      hours: 0,
      minutes: 1,
    });
  });

  test('is null at the start time', () => {
    expect(getTimeUntilStart(createEvent(), Date.parse('2026-07-18T19:00-05:00'))).toBeNull();
  });
});

describe('findLiveOrNextEvent', () => {
  const afternoon = createEvent({ id: 'afternoon', startTime: '13:00' });
  const evening = createEvent({ id: 'evening' });
  const nextDay = createEvent({ id: 'next-day', date: '2026-07-19' });
  const findId = (events, time) => findLiveOrNextEvent(events, Date.parse(time))?.id;

  test('finds the first of two sessions on one day', () => {
    expect(findId([afternoon, evening], '2026-07-18T09:00-05:00')).toBe('afternoon');
  });

  test('finds the second session once the first is final', () => {
    const events = [{ ...afternoon, status: 'final' }, evening];

    expect(findId(events, '2026-07-18T16:00-05:00')).toBe('evening');
  });

  test('prefers an event that is still live after midnight to that day’s event', () => {
    const events = [{ ...evening, status: 'live' }, nextDay];

    expect(findId(events, '2026-07-19T00:45-05:00')).toBe('evening');
  });

  test('skips a cancelled event', () => {
    const events = [{ ...evening, status: 'cancelled' }, nextDay];

    expect(findId(events, '2026-07-18T09:00-05:00')).toBe('next-day');
  });

  test('skips an event whose day passed without a start', () => {
    expect(findId([evening, nextDay], '2026-07-19T09:00-05:00')).toBe('next-day');
  });

  test('finds nothing after the season', () => {
    expect(findId([evening], '2026-10-01T09:00-05:00')).toBeUndefined();
  });
});
