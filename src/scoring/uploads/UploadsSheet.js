import { useUploadQueue } from '@src/data/uploadQueue/useUploadQueue';
import { formatCount } from '@src/format/text';
import { Button } from '@src/ui/Button';
import { Notice } from '@src/ui/Notice';
import { Sheet } from '@src/ui/Sheet';

import { runWithErrorToast } from '../runWithErrorToast';
import { ProblemCard } from './ProblemCard';

/** The upload queue of all events: what waits for a decision, and what waits for a signal. */
export function UploadsSheet({ onClose }) {
  const { problems, queuedOperations, queuedCount, retry, flush } = useUploadQueue();
  const pendingCount = queuedOperations.filter(({ problem }) => !problem).length;
  const rejectedIds = problems
    .filter(({ status }) => status === 'rejected')
    .map(({ operationId }) => operationId);

  return (
    <Sheet
      isOpen
      title="Uploads"
      subtitle="Everything stays on this phone until the server has it."
      onClose={onClose}
    >
      {rejectedIds.length > 1 && (
        <Button
          title="Retry all"
          variant="secondary"
          icon="refresh"
          onPress={() => runWithErrorToast(() => retry(rejectedIds))}
        />
      )}
      {problems.map((problem) => (
        <ProblemCard key={problem.operationId} problem={problem} />
      ))}
      {pendingCount > 0 && (
        <>
          <Notice
            tone="warning"
            icon="time"
            message={`${formatCount(pendingCount, 'change')} will upload as soon as there is a signal.`}
          />
          <Button title="Try now" variant="secondary" icon="cloud-upload-outline" onPress={flush} />
        </>
      )}
      {queuedCount === 0 && (
        <Notice tone="success" icon="checkmark-circle" message="Everything is uploaded." />
      )}
    </Sheet>
  );
}
