import { formatOrdinal } from '@src/format/text';

import { formatTiedDrivers } from '../describeHook';

/** The ActionList items that begin a pull-off whose entries are not being called already. */
export function listPullOffActions({ isClosed, progress }, actions) {
  if (isClosed) return [];
  return progress.ties
    .filter(({ queue, attempt }) => {
      const isBeingCalled = attempt === progress.attempt && queue.includes(progress.nowPulling);
      return queue.length > 0 && !isBeingCalled;
    })
    .map((tie) => ({
      icon: 'repeat',
      title: `Run a pull-off for ${formatOrdinal(tie.position)}`,
      subtitle: formatTiedDrivers(tie),
      onPress: () => actions.startPullOff(tie),
    }));
}
