import { previewHook } from '@domain/ranking';
import { formatPosition } from '@src/format/pull';

import { describeHookValues } from '../describeHook';
import { findHook, isCounted } from '../scoringClass';
import { getHookValues, hasUnsavedInput } from './hookForm';

/** The large figure over the keypad, or null before any input. */
export function getInputFigure({ text, fullPull, disqualified }) {
  if (text !== '') return text;
  if (disqualified) return 'DQ';
  return fullPull ? 'Full pull' : null;
}

/** The words beside that figure, as `{ text, isHighlighted }`: what saving the input would mean. */
export function getInputNote(form, pull, scoringClass) {
  const { entries, hooks, progress, decimalCount } = scoringClass;
  const { entry, attempt } = pull;
  const hook = findHook(scoringClass, pull);
  const createNote = (text, isHighlighted = false) => ({ text, isHighlighted });

  if (isCounted(hook) && hook.revision !== form.heldRevision) {
    return createNote(`Another phone saved ${describeHookValues(hook, decimalCount)}`, true);
  }
  if (form.disqualified) return createNote(form.dqReason.trim() || 'Disqualified');
  if (entry.exhibition) return createNote('Exhibition');
  if (!hasUnsavedInput(form)) {
    if (form.mode === 'editing') return createNote('Type to replace');
    const hasPullToBeat = progress.toBeat && attempt === progress.attempt;
    const { toBeat } = progress;
    return createNote(hasPullToBeat ? `To beat: ${describeHookValues(toBeat, decimalCount)}` : '');
  }

  const values = getHookValues(form, decimalCount);
  const preview = previewHook(entries, hooks, { entryId: entry.id, attempt, ...values });
  if (preview.takesLead) return createNote('Takes the lead', true);
  return createNote(preview.position ? formatPosition(preview.position, preview.isShared) : '');
}
