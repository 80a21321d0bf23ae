import * as Haptics from 'expo-haptics';

import { EMPTY_HOOK_VALUES } from '@domain/hookValues';
import { formatPull } from '@src/format/pull';
import { announceOnIos } from '@src/ui/announceOnIos';
import { useConfirm } from '@src/ui/ConfirmProvider';

import { findHook, isCounted } from '../scoringClass';
import { hasFieldValues, planDropToLast, planMoveToFront, planVoiding } from './classChanges';
import {
  buildDiscardInputQuestion,
  buildRestartQuestion,
  buildVoidQuestion,
  findSaveQuestion,
} from './consoleQuestions';
import { getFormError } from './distanceText';
import { getHookValues, hasUnsavedInput } from './hookForm';
import { useClassChanges } from './useClassChanges';

const DID_NOT_RETURN_VALUES = {
  ...EMPTY_HOOK_VALUES,
  disqualified: true,
  dqReason: 'Did not return',
};

/** One function for each thing that a scorekeeper does to a class. Most take a pull. */
export function useConsoleActions(scoringClass, form, dispatch) {
  const { entries, hooks, progress, decimalCount } = scoringClass;
  const { applyChange, lastChange } = useClassChanges(scoringClass);
  const confirm = useConfirm();
  const resetForm = () => dispatch({ type: 'reset' });

  async function confirmDiscardInput() {
    return !hasUnsavedInput(form) || confirm(buildDiscardInputQuestion(form.heldPull));
  }

  /** For a change that takes `entry` off the keypad. Input for another entry stays. */
  async function applyAndRelease({ entry }, change, options) {
    const isHeld = form.heldPull?.entry.id === entry.id;
    if (isHeld && !(await confirmDiscardInput())) return;
    if ((await applyChange(change, options)) && isHeld) resetForm();
  }

  /** Viewers see the first waiting entry as "Now pulling", so calling one reorders its round. */
  function planCall({ entry, attempt }) {
    const isCurrentRound = !scoringClass.isClosed && attempt === progress.attempt;
    return isCurrentRound ? planMoveToFront(entry, progress.queue) : [];
  }

  async function saveHook() {
    const error = getFormError(form, decimalCount);
    if (error) {
      Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
      announceOnIos(error);
      dispatch({ type: 'setError', error });
      return;
    }
    const values = getHookValues(form, decimalCount);
    const isUnchanged = hasFieldValues(findHook(scoringClass, form.heldPull), values);
    const change = { hookChanges: [{ ...form.heldPull, values }] };
    const question = findSaveQuestion(form, values, scoringClass);
    const undoName = form.mode === 'editing' ? 'edit' : formatPull(values, decimalCount);
    if (isUnchanged || (await applyChange(change, { question, undoName }))) resetForm();
  }

  async function callPull(pull) {
    if (form.mode === 'editing' && !(await confirmDiscardInput())) return;
    const entryChanges = planCall(pull);
    if (
      entryChanges.length === 0 ||
      (await applyChange({ entryChanges }, { undoName: 'change' }))
    ) {
      dispatch({ type: 'choosePull', pull });
    }
  }

  async function declineHook(pull) {
    if (!(await confirmDiscardInput())) return;
    const hookChanges = planVoiding(scoringClass, [findHook(scoringClass, pull)]);
    if (await applyChange({ hookChanges, entryChanges: planCall(pull) }, { undoName: 'decline' })) {
      resetForm();
      dispatch({ type: 'choosePull', pull });
    }
  }

  async function restartClass() {
    if (!(await confirmDiscardInput())) return;
    const hookChanges = planVoiding(scoringClass, hooks.filter(isCounted));
    const question = buildRestartQuestion(scoringClass, hookChanges.length);
    if (await applyChange({ hookChanges }, { question, undoName: 'restart' })) resetForm();
  }

  async function undoLastChange() {
    if ((await applyChange(lastChange.inverse)) && !hasUnsavedInput(form)) resetForm();
  }

  return {
    undoName: lastChange?.undoName,
    undoLastChange,
    saveHook,
    callPull,
    declineHook,
    restartClass,
    startClass: () => applyChange({}),

    async editHook(pull) {
      if (await confirmDiscardInput()) dispatch({ type: 'editHook', pull });
    },

    async startPullOff({ queue, attempt }) {
      if (!(await confirmDiscardInput())) return;
      resetForm();
      dispatch({ type: 'choosePull', pull: { entry: queue[0], attempt } });
    },

    async cancelInput() {
      if (await confirmDiscardInput()) resetForm();
    },

    voidHook(pull) {
      const hookChanges = planVoiding(scoringClass, [findHook(scoringClass, pull)]);
      const question = buildVoidQuestion(pull, scoringClass);
      return applyAndRelease(pull, { hookChanges }, { question, undoName: 'void' });
    },

    restoreHook(pull) {
      const hook = findHook(scoringClass, pull);
      const hookChanges = planVoiding(scoringClass, [hook], { voided: false });
      return applyAndRelease(pull, { hookChanges }, { undoName: 'restore' });
    },

    dropToLast(pull) {
      const entryChanges = planDropToLast(pull.entry, entries);
      return applyAndRelease(pull, { entryChanges }, { undoName: 'drop' });
    },

    setScratched(pull, scratched) {
      const entryChanges = [{ entryId: pull.entry.id, scratched }];
      const undoName = scratched ? 'scratch' : 'put back';
      return applyAndRelease(pull, { entryChanges }, { undoName });
    },

    saveDidNotReturn(pull) {
      const hookChanges = [{ ...pull, values: DID_NOT_RETURN_VALUES }];
      return applyAndRelease(pull, { hookChanges }, { undoName: 'DQ' });
    },
  };
}
