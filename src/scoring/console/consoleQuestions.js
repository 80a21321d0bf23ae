import { getDistanceWarning } from '@domain/distanceWarning';
import { formatDistanceWithUnit } from '@src/format/pull';
import { formatCount } from '@src/format/text';

import { describeHookValues } from '../describeHook';
import { findHook, isCounted } from '../scoringClass';

export function buildDiscardInputQuestion({ entry }) {
  return {
    title: 'Discard what you typed?',
    message: `It isn’t saved for ${entry.driverName} yet.`,
    confirmTitle: 'Discard',
    cancelTitle: 'Keep typing',
  };
}

/** Adds the takeover to the action's own `question`, if it has one, so that one answer covers both. */
export function buildTakeoverQuestion(colleagueName, question) {
  if (question) {
    return { ...question, message: `${question.message} You take it over from ${colleagueName}.` };
  }
  return {
    title: `Take over from ${colleagueName}?`,
    message: 'They entered what you are changing. They can take it back the same way.',
    confirmTitle: 'Take over',
  };
}

export function buildVoidQuestion({ entry }, { status }) {
  const effect =
    status === 'final'
      ? 'Results and standings are worked out again without it.'
      : 'It no longer counts, and the entry goes back in line.';
  return {
    title: `Void the hook of ${entry.driverName}?`,
    message: `${effect} It stays in the history.`,
    confirmTitle: 'Void hook',
  };
}

export function buildRestartQuestion({ pullClass }, hookCount) {
  return {
    title: `Restart ${pullClass.name}?`,
    message: `This voids ${formatCount(hookCount, 'hook')}, and everyone pulls again from the top.`,
    confirmTitle: 'Restart class',
  };
}

function buildReplaceQuestion({ entry }, hook, values, decimalCount) {
  return {
    title: `${entry.driverName} was just scored`,
    message: `Another phone saved ${describeHookValues(hook, decimalCount)}. Replace it with ${describeHookValues(values, decimalCount)}?`,
    confirmTitle: 'Replace it',
  };
}

function buildDistanceQuestion(values, warning, decimalCount) {
  const distance = formatDistanceWithUnit(values.distanceMilliFt, decimalCount);
  const typicalDistance = formatDistanceWithUnit(warning.typicalDistanceMilliFt, decimalCount);
  const comparison = warning.cause === 'tooShort' ? 'shorter' : 'longer';
  return {
    title: `Is ${distance} right?`,
    message: `That is much ${comparison} than the rest of the class, at about ${typicalDistance}.`,
    confirmTitle: `Save ${distance}`,
    cancelTitle: 'Fix it',
  };
}

/** What to ask before saving `values` for the form's held pull, or null. */
export function findSaveQuestion({ heldPull, heldRevision }, values, scoringClass) {
  const { hooks, decimalCount } = scoringClass;
  const hook = findHook(scoringClass, heldPull);
  if (isCounted(hook) && hook.revision !== heldRevision) {
    return buildReplaceQuestion(heldPull, hook, values, decimalCount);
  }
  if (values.disqualified || values.distanceMilliFt === hook?.distanceMilliFt) return null;

  const otherHooks = hooks.filter((candidate) => candidate !== hook);
  const warning = getDistanceWarning(values.distanceMilliFt, otherHooks);
  return warning && buildDistanceQuestion(values, warning, decimalCount);
}
