import { setPhoneZone } from '../../tests/support/phoneZone';
import { formatDate, formatEventTime, formatInstant, formatTime } from './dateTime';

setPhoneZone('America/Los_Angeles');

describe('formatDate', () => {
  test('keeps January 1 on January 1 for a phone in Los Angeles', () => {
    expect(formatDate('2027-01-01', 'long')).toBe('Friday, January 1, 2027');
  });

  test.each([
    ['medium', 'Sat, Jul 4, 2026'],
    ['short', 'Sat, Jul 4'],
    ['month', 'July'],
    ['day', '04'],
  ])('has a %s style', (style, expectedText) => {
    expect(formatDate('2026-07-04', style)).toBe(expectedText);
  });
});

describe('formatTime', () => {
  test.each([
    ['00:05', '12:05 AM'],
    ['12:00', '12:00 PM'],
    ['19:30', '7:30 PM'],
  ])('%s is %s', (time, expectedText) => {
    expect(formatTime(time)).toBe(expectedText);
  });
});

describe('formatEventTime', () => {
  test.each([
    ['uses the event’s zone and not the phone’s', '2026-07-18', 'America/Chicago', '7:00 PM CDT'],
    ['uses standard time in winter', '2027-01-01', 'America/New_York', '7:00 PM EST'],
    ['uses daylight time on the day it begins', '2026-03-08', 'America/Chicago', '7:00 PM CDT'],
    ['uses standard time on the day it returns', '2026-11-01', 'America/Chicago', '7:00 PM CST'],
    ['keeps Arizona on standard time in summer', '2026-07-18', 'America/Phoenix', '7:00 PM MST'],
  ])('%s', (_, date, timezone, expectedText) => {
    expect(formatEventTime({ date, timezone }, '19:00')).toBe(expectedText);
  });
});

describe('formatInstant', () => {
  const instantMs = Date.parse('2026-07-18T23:38-05:00');

  test('gives only the time on the same day in the event’s zone', () => {
    const nowMs = Date.parse('2026-07-18T23:50-05:00');

    expect(formatInstant(instantMs, 'America/Chicago', nowMs)).toBe('11:38 PM CDT');
  });

  test('adds the date after midnight in the event’s zone', () => {
    const nowMs = Date.parse('2026-07-19T00:10-05:00');

    expect(formatInstant(instantMs, 'America/Chicago', nowMs)).toBe('Jul 18, 11:38 PM CDT');
  });
});
