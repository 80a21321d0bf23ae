import { formatAttempt } from '@src/format/pull';
import { joinDetails } from '@src/format/text';
import { ActionList } from '@src/ui/ActionList';
import { Sheet } from '@src/ui/Sheet';

import { describeHookValues } from '../../describeHook';
import { findHook } from '../../scoringClass';
import { listPullActions } from '../listPullActions';
import { HookHistory } from './HookHistory';

/** What can be done to one entry in one round, over the history of its hook. */
export function PullSheet({ scoringClass, selectedPull, actions, onClose }) {
  // A colleague can scratch or move the entry while the sheet is open.
  const entry = scoringClass.entries.find(({ id }) => id === selectedPull.entry.id);
  if (!entry) return null;

  const pull = { ...selectedPull, entry };
  const hook = findHook(scoringClass, pull);
  const subtitle = joinDetails(
    entry.vehicleName,
    formatAttempt(pull.attempt),
    hook && describeHookValues(hook, scoringClass.decimalCount),
  );
  return (
    <Sheet isOpen title={entry.driverName} subtitle={subtitle} onClose={onClose}>
      <ActionList actions={listPullActions(pull, scoringClass, actions)} onClose={onClose} />
      {hook && <HookHistory hookId={hook.id} scoringClass={scoringClass} />}
    </Sheet>
  );
}
