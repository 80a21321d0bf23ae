import { ActionList } from '@src/ui/ActionList';
import { RowGroup } from '@src/ui/Card';
import { SectionHeader } from '@src/ui/SectionHeader';
import { Sheet } from '@src/ui/Sheet';

import { PullRow } from '../PullRow';
import { listSkipActions } from '../listPullActions';

/** For when the driver at the line is not `activePull`'s: skip that one, or call another. */
export function ChangeSheet({ scoringClass, activePull, actions, openSheet, onClose }) {
  // A colleague can score the last entry while the sheet is open.
  if (!activePull) return null;

  const { entry, attempt } = activePull;
  const otherEntries = scoringClass.progress.queue.filter(({ id }) => id !== entry.id);

  function callPull(pull) {
    onClose();
    actions.callPull(pull);
  }

  return (
    <Sheet isOpen title={entry.driverName} subtitle="Not pulling now?" onClose={onClose}>
      <ActionList actions={listSkipActions(activePull, scoringClass, actions)} onClose={onClose} />
      {otherEntries.length > 0 && (
        <>
          <SectionHeader title="Pull out of order" />
          <RowGroup>
            {otherEntries.map((otherEntry) => (
              <PullRow
                key={otherEntry.id}
                scoringClass={scoringClass}
                pull={{ entry: otherEntry, attempt }}
                onSelect={callPull}
                onReview={() => openSheet('uploads')}
              />
            ))}
          </RowGroup>
        </>
      )}
    </Sheet>
  );
}
