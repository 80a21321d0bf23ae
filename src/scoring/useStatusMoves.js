import { useState } from 'react';

import { isClassClosed } from '@domain/statusMoves';
import { cancelClass, endEvent, finalizeClass, reopenClass } from '@src/data/callables';
import { useConnection } from '@src/data/connection/useConnection';
import { useUploadQueue } from '@src/data/uploadQueue/useUploadQueue';
import { formatCount } from '@src/format/text';
import { useServices } from '@src/services/ServicesProvider';
import { useConfirm } from '@src/ui/ConfirmProvider';
import { showErrorToast, showSuccessToast } from '@src/ui/toast';

import {
  buildCancelClassQuestion,
  buildEndEventQuestion,
  buildReopenClassQuestion,
} from './questions';
import { runWithErrorToast } from './runWithErrorToast';

const getClassRequest = ({ eventId, classId }) => ({ eventId, classId });

/**
 * The status moves that go straight to the server instead of through the upload queue. Each
 * resolves with whether it was made.
 */
export function useStatusMoves() {
  const { firebase } = useServices();
  const { isOnline } = useConnection();
  const { queuedOperations, flush } = useUploadQueue();
  const confirm = useConfirm();
  const [isBusy, setIsBusy] = useState(false);

  /** Why the class, or without `classId` the event, cannot change status yet. Null if it can. */
  function getBlockingMessage({ eventId, classId }) {
    if (!isOnline) return 'No connection. This needs a signal; your hooks are safe on this phone.';
    const operations = queuedOperations.filter(
      (operation) => operation.eventId === eventId && (!classId || operation.classId === classId),
    );
    if (operations.some(({ problem }) => problem)) return 'Review what wasn’t saved first.';
    if (operations.length === 0) return null;
    return `Waiting for ${formatCount(operations.length, 'change')} to upload.`;
  }

  async function runMove(callFunction, request, { question, successMessage }) {
    const blockingMessage = getBlockingMessage(request);
    if (blockingMessage) {
      flush();
      showErrorToast(blockingMessage);
      return false;
    }
    if (question && !(await confirm(question))) return false;

    setIsBusy(true);
    const isMoved = await runWithErrorToast(() => callFunction(firebase, request));
    setIsBusy(false);
    if (isMoved) showSuccessToast(successMessage);
    return isMoved;
  }

  return {
    isBusy,
    getBlockingMessage,

    finalizeClass: (scoringClass) =>
      runMove(finalizeClass, getClassRequest(scoringClass), {
        successMessage: `${scoringClass.pullClass.name} is final`,
      }),

    cancelClass: (scoringClass) =>
      runMove(cancelClass, getClassRequest(scoringClass), {
        question: buildCancelClassQuestion(scoringClass),
        successMessage: `${scoringClass.pullClass.name} is rained out`,
      }),

    reopenClass: (scoringClass) =>
      runMove(reopenClass, getClassRequest(scoringClass), {
        question: buildReopenClassQuestion(scoringClass),
        successMessage: `${scoringClass.pullClass.name} is open again`,
      }),

    endEvent(event, scoringClasses) {
      const openClassNames = scoringClasses
        .filter(({ status }) => !isClassClosed(status))
        .map(({ pullClass }) => pullClass.name);
      const question = buildEndEventQuestion(event, openClassNames);
      const successMessage = `${event.name} has ended`;
      return runMove(endEvent, { eventId: event.id }, { question, successMessage });
    },
  };
}
