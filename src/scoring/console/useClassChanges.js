import * as Haptics from 'expo-haptics';
import { useRef, useState } from 'react';

import { useSession } from '@src/auth/SessionProvider';
import { useStaffName } from '@src/auth/useStaffName';
import { useUploadQueue } from '@src/data/uploadQueue/useUploadQueue';
import { useConfirm } from '@src/ui/ConfirmProvider';

import { buildStartEventQuestion } from '../questions';
import { runWithErrorToast } from '../runWithErrorToast';
import { buildDrafts, findColleagueUid, invertChange, isChangeIntact } from './classChanges';
import { buildTakeoverQuestion } from './consoleQuestions';

/**
 * Puts changes into the upload queue. `applyChange(change, { question, undoName })` resolves with
 * whether the change was stored. `lastChange` is `{ undoName, inverse }` while it can be undone.
 */
export function useClassChanges(scoringClass) {
  const { user } = useSession();
  const { enqueue } = useUploadQueue();
  const confirm = useConfirm();
  const getStaffName = useStaffName();
  const [lastChange, setLastChange] = useState(null);
  // A ref, because state would render before the upload starts and come too late for a double tap.
  const isApplying = useRef(false);

  function listQuestions(change, question) {
    const { event } = scoringClass;
    const colleagueUid = findColleagueUid(scoringClass, change, user.uid);
    return [
      event.status === 'scheduled' && buildStartEventQuestion(event),
      colleagueUid ? buildTakeoverQuestion(getStaffName(colleagueUid), question) : question,
    ].filter(Boolean);
  }

  async function confirmAndStore(change, question) {
    for (const nextQuestion of listQuestions(change, question)) {
      if (!(await confirm(nextQuestion))) return false;
    }
    return runWithErrorToast(() => enqueue(buildDrafts(scoringClass, change, user.uid)));
  }

  async function applyChange(change, { question, undoName } = {}) {
    if (isApplying.current) return false;
    isApplying.current = true;
    const isStored = await confirmAndStore(change, question);
    isApplying.current = false;
    if (!isStored) return false;

    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    const inverse = invertChange(scoringClass, change);
    setLastChange(undoName ? { change, inverse, undoName } : null);
    return true;
  }

  const canUndo = lastChange !== null && isChangeIntact(scoringClass, lastChange.change);
  return { applyChange, lastChange: canUndo ? lastChange : null };
}
