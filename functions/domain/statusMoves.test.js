import {
  applyCancelClass,
  applyCancelEvent,
  applyEndEvent,
  applyFinalizeClass,
  applyRemoveClass,
  applyReopenClass,
  applyRestoreEvent,
  applyStartClass,
  applyStartEvent,
} from './statusMoves.js';

/**
 * `statuses` is the event's status followed by those of its classes, and a class move applies to
 * the first class. Returns the next statuses in the same form, or the reason of the refusal.
 */
function runMove(applyMove, [eventStatus, ...classStatuses]) {
  try {
    const next = applyMove({ eventStatus, classStatuses: { ...classStatuses } }, '0');
    return [next.eventStatus, ...Object.values(next.classStatuses)];
  } catch (error) {
    return error.reason;
  }
}

function testMove(applyMove, cases) {
  test.each(cases)('%s', (title, statuses, expected) => {
    expect(runMove(applyMove, statuses)).toEqual(expected);
  });
}

describe('applyStartEvent', () => {
  testMove(applyStartEvent, [
    ['makes a scheduled event live', ['scheduled', 'pending'], ['live', 'pending']],
    ['refuses an event without classes', ['scheduled'], 'eventHasNoClasses'],
    ['refuses an event cancelled in advance', ['cancelled', 'pending'], 'eventCancelled'],
    ['leaves a live event live', ['live', 'pulling'], ['live', 'pulling']],
    ['leaves a final event final', ['final', 'final'], ['final', 'final']],
    ['leaves a rained-out event cancelled', ['cancelled', 'cancelled'], ['cancelled', 'cancelled']],
  ]);
});

describe('applyEndEvent', () => {
  testMove(applyEndEvent, [
    [
      'cancels the classes that remain',
      ['live', 'final', 'pulling', 'pending'],
      ['final', 'final', 'cancelled', 'cancelled'],
    ],
    ['cancels an event without a final class', ['live', 'pulling'], ['cancelled', 'cancelled']],
    ['refuses a scheduled event', ['scheduled', 'pending'], 'eventNotLive'],
    ['leaves a final event final', ['final', 'final'], ['final', 'final']],
  ]);
});

describe('applyCancelEvent', () => {
  testMove(applyCancelEvent, [
    ['cancels a scheduled event only', ['scheduled', 'pending'], ['cancelled', 'pending']],
    ['can be repeated', ['cancelled', 'pending'], ['cancelled', 'pending']],
    ['refuses a live event', ['live', 'pending'], 'eventAlreadyStarted'],
    ['refuses a final event', ['final', 'final'], 'eventAlreadyStarted'],
  ]);
});

describe('applyRestoreEvent', () => {
  testMove(applyRestoreEvent, [
    ['schedules a cancelled event', ['cancelled', 'pending'], ['scheduled', 'pending']],
    ['can be repeated', ['scheduled', 'pending'], ['scheduled', 'pending']],
    ['refuses a rained-out event', ['cancelled', 'cancelled'], 'eventRainedOut'],
    ['refuses a live event', ['live', 'pending'], 'eventAlreadyStarted'],
  ]);
});

describe('applyStartClass', () => {
  testMove(applyStartClass, [
    ['starts beside another class', ['live', 'pending', 'pulling'], ['live', 'pulling', 'pulling']],
    ['also starts a scheduled event', ['scheduled', 'pending'], ['live', 'pulling']],
    [
      'resumes a final event for a class that was added afterwards',
      ['final', 'pending', 'final'],
      ['live', 'pulling', 'final'],
    ],
    ['leaves a final class final', ['final', 'final'], ['final', 'final']],
    ['leaves a rained-out class cancelled', ['cancelled', 'cancelled'], ['cancelled', 'cancelled']],
    ['refuses an event cancelled in advance', ['cancelled', 'pending'], 'eventCancelled'],
  ]);
});

describe('applyFinalizeClass', () => {
  testMove(applyFinalizeClass, [
    [
      'keeps the event live for a class to come',
      ['live', 'pulling', 'pending'],
      ['live', 'final', 'pending'],
    ],
    [
      'makes the event final with the last class',
      ['live', 'pulling', 'cancelled'],
      ['final', 'final', 'cancelled'],
    ],
    ['can be repeated', ['final', 'final'], ['final', 'final']],
    ['refuses a pending class', ['live', 'pending'], 'classNotStarted'],
    ['refuses a rained-out class', ['live', 'cancelled', 'pulling'], 'classCancelled'],
  ]);
});

describe('applyCancelClass', () => {
  testMove(applyCancelClass, [
    ['cancels a pending class', ['live', 'pending', 'pulling'], ['live', 'cancelled', 'pulling']],
    [
      'makes the event final if a class is',
      ['live', 'pulling', 'final'],
      ['final', 'cancelled', 'final'],
    ],
    ['cancels the event if no class is final', ['live', 'pulling'], ['cancelled', 'cancelled']],
    ['can be repeated', ['cancelled', 'cancelled'], ['cancelled', 'cancelled']],
    ['refuses a final class', ['live', 'final', 'pending'], 'classFinal'],
    ['refuses a scheduled event', ['scheduled', 'pending'], 'eventNotLive'],
  ]);
});

describe('applyReopenClass', () => {
  testMove(applyReopenClass, [
    ['makes a final event live', ['final', 'final', 'final'], ['live', 'pulling', 'final']],
    ['makes a rained-out event live', ['cancelled', 'cancelled'], ['live', 'pulling']],
    ['can be repeated', ['live', 'pulling'], ['live', 'pulling']],
    ['refuses a pending class', ['scheduled', 'pending'], 'classNotStarted'],
  ]);
});

describe('applyRemoveClass', () => {
  testMove(applyRemoveClass, [
    ['keeps the status while a class is open', ['live', 'pending', 'pulling'], ['live', 'pulling']],
    [
      'makes the event final with the last open class',
      ['live', 'pending', 'final'],
      ['final', 'final'],
    ],
    ['leaves no event live without classes', ['live', 'pulling'], ['scheduled']],
    ['leaves a cancelled event cancelled', ['cancelled', 'pending'], ['cancelled']],
  ]);
});
