import { isClassClosed } from '@domain/statusMoves';

import { openFinalizePreview } from './routes';

/** The ActionList items that change a class's status. `statusMoves` is from useStatusMoves. */
export function listStatusActions(scoringClass, statusMoves) {
  const { status, event } = scoringClass;
  return [
    status === 'pulling' && {
      icon: 'checkmark-done',
      title: 'Finalize class',
      subtitle: 'Check the positions and points first',
      onPress: () => openFinalizePreview(scoringClass),
    },
    event.status === 'live' &&
      !isClassClosed(status) && {
        icon: 'rainy-outline',
        title: 'Cancel class',
        subtitle: 'Fans see “Rained out”',
        onPress: () => statusMoves.cancelClass(scoringClass),
      },
    isClassClosed(status) && {
      icon: 'lock-open-outline',
      title: 'Reopen class',
      subtitle: 'Go back to pulling',
      onPress: () => statusMoves.reopenClass(scoringClass),
    },
  ].filter(Boolean);
}
