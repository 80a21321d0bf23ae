import { FIXED_NOW } from '../../tests/support/documents';
import { buildLiveClass } from '../../tests/support/liveClass';
import { findFollowedClass, selectEvent } from './selection';

const getTimeBefore = (minuteCount) => FIXED_NOW - minuteCount * 60000;

function findFollowedId(...classes) {
  return findFollowedClass(classes.map(buildLiveClass)).id;
}

describe('selectEvent', () => {
  const liveEvents = [
    { id: 'last-week', date: '2026-07-11' },
    { id: 'early', date: '2026-07-18' },
    { id: 'late', date: '2026-07-18' },
  ];

  test('selects the requested event', () => {
    expect(selectEvent(liveEvents, 'last-week').id).toBe('last-week');
  });

  test('defaults to the first event of the latest day', () => {
    expect(selectEvent(liveEvents).id).toBe('early');
  });

  test('ignores a requested event that is not live', () => {
    expect(selectEvent(liveEvents, 'ended').id).toBe('early');
  });
});

describe('findFollowedClass', () => {
  test('follows the class that is pulling', () => {
    const followedId = findFollowedId(
      { id: 'a', status: 'final', entries: [300] },
      { id: 'b', entries: [[]] },
    );

    expect(followedId).toBe('b');
  });

  test('stays on the first of two classes that pull side by side', () => {
    const followedId = findFollowedId(
      { id: 'a', entries: [300, []], lastHookAt: getTimeBefore(3) },
      { id: 'b', entries: [300, []], lastHookAt: getTimeBefore(1) },
    );

    expect(followedId).toBe('a');
  });

  test('leaves a class that has had no hook for ten minutes while another pulls', () => {
    const followedId = findFollowedId(
      { id: 'a', entries: [300, []], lastHookAt: getTimeBefore(11) },
      { id: 'b', entries: [300, []], lastHookAt: getTimeBefore(1) },
    );

    expect(followedId).toBe('b');
  });

  test('leaves a class that only waits to be finalized once the next one starts', () => {
    expect(findFollowedId({ id: 'a', entries: [300] }, { id: 'b', entries: [[]] })).toBe('b');
  });

  test('stays on the class that pulled last until the next one starts', () => {
    const followedId = findFollowedId(
      { id: 'a', status: 'final', entries: [300], lastHookAt: getTimeBefore(1) },
      { id: 'b', status: 'final', entries: [300], lastHookAt: getTimeBefore(40) },
      { id: 'c', status: 'pending', entries: [[]] },
    );

    expect(followedId).toBe('a');
  });

  test('starts on the first class that is not rained out', () => {
    const followedId = findFollowedId(
      { id: 'a', status: 'cancelled', entries: [[]] },
      { id: 'b', status: 'pending', entries: [[]] },
    );

    expect(followedId).toBe('b');
  });
});
