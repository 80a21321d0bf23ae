/**
 * The state of the keypad. A pull is `{ entry, attempt }`.
 *
 * `heldPull` is the pull that the input belongs to. It is set by the first key, so a change of the
 * running order cannot move digits to another driver, and `heldRevision` is the revision of its
 * hook at that moment. `mode` is 'called' (the next in line), 'chosen' or 'editing'.
 */
import { parseDistance } from '@domain/distance';
import { formatDistance } from '@src/format/pull';

import { findHook, isCounted } from '../scoringClass';
import { applyKey } from './distanceText';

export const EMPTY_FORM = {
  mode: 'called',
  heldPull: null,
  heldRevision: 0,
  text: '',
  fullPull: false,
  disqualified: false,
  dqReason: '',
  isPrefilled: false,
  isDirty: false,
  error: null,
};

export function hasUnsavedInput(form) {
  return form.isDirty && (form.text !== '' || form.fullPull || form.disqualified);
}

/** The pull that the keypad scores, or null if there is nobody to score. */
export function getActivePull(form, scoringClass) {
  const { mode, heldPull } = form;
  const isStillChosen = mode === 'chosen' && !isCounted(findHook(scoringClass, heldPull));
  if (hasUnsavedInput(form) || mode === 'editing' || isStillChosen) return heldPull;

  const { nowPulling, attempt } = scoringClass.progress;
  return nowPulling && !scoringClass.isClosed ? { entry: nowPulling, attempt } : null;
}

export function getHookValues(form, decimalCount) {
  return {
    distanceMilliFt: parseDistance(form.text, { decimalCount }),
    fullPull: form.fullPull,
    disqualified: form.disqualified,
    dqReason: form.disqualified ? form.dqReason.trim() : '',
    voided: false,
  };
}

function holdPull(pull, scoringClass) {
  return { heldPull: pull, heldRevision: findHook(scoringClass, pull)?.revision ?? 0 };
}

function applyInput(form, fields, scoringClass) {
  const activePull = getActivePull(form, scoringClass);
  if (!activePull) return form;
  const hold =
    activePull === form.heldPull ? {} : { mode: 'called', ...holdPull(activePull, scoringClass) };
  return { ...form, ...hold, isDirty: true, error: null, ...fields };
}

function createEditForm(pull, scoringClass) {
  const { distanceMilliFt, fullPull, disqualified, dqReason } = findHook(scoringClass, pull);
  return {
    ...EMPTY_FORM,
    ...holdPull(pull, scoringClass),
    mode: 'editing',
    text:
      distanceMilliFt === null ? '' : formatDistance(distanceMilliFt, scoringClass.decimalCount),
    fullPull,
    disqualified,
    dqReason,
    isPrefilled: true,
  };
}

export function reduceHookForm(form, action, scoringClass) {
  const setInput = (fields) => applyInput(form, fields, scoringClass);
  switch (action.type) {
    case 'pressKey': {
      // As on a calculator, the first digit replaces the distance that is being edited.
      const text = form.isPrefilled && action.key !== 'backspace' ? '' : form.text;
      const fields = applyKey(text, action.key, scoringClass.decimalCount);
      return setInput({ ...fields, isPrefilled: false });
    }
    case 'clearDistance':
      return setInput({ text: '' });
    case 'toggleFullPull':
      return setInput({ fullPull: !form.fullPull, disqualified: false });
    case 'toggleDisqualified':
      return setInput({ disqualified: !form.disqualified, fullPull: false });
    case 'setDqReason':
      return setInput({ dqReason: action.dqReason });
    case 'setError':
      return { ...form, error: action.error };
    case 'choosePull': {
      // Digits typed under the wrong driver move to the right one. Those of an edit do not.
      const input = form.mode === 'editing' ? EMPTY_FORM : form;
      return { ...input, ...holdPull(action.pull, scoringClass), mode: 'chosen', error: null };
    }
    case 'editHook':
      return createEditForm(action.pull, scoringClass);
    case 'reset':
      return EMPTY_FORM;
    default:
      throw new Error(`Unknown hook form action type: ${action.type}`);
  }
}
