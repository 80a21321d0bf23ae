import { buildAddEntry } from '@src/data/uploadQueue/operations';
import { useUploadQueue } from '@src/data/uploadQueue/useUploadQueue';
import { AddEntrySheet } from '@src/staff/entries/AddEntrySheet';
import { showSuccessToast } from '@src/ui/toast';

/** Adds an entry through the upload queue, so that it can pull without a signal. */
export function WalkUpSheet({ scoringEvent, scoringClass, onClose }) {
  const { enqueue } = useUploadQueue();

  async function addEntry(submission) {
    await enqueue([buildAddEntry(submission)]);
    showSuccessToast(`${submission.entry.driverName} is in line`);
  }

  return (
    <AddEntrySheet
      event={scoringClass.event}
      pullClass={scoringClass.pullClass}
      entries={scoringClass.entries}
      competitors={scoringEvent.competitors}
      vehicles={scoringEvent.vehicles}
      onSubmit={addEntry}
      onClose={onClose}
    />
  );
}
