import { ActionList } from '@src/ui/ActionList';
import { Sheet } from '@src/ui/Sheet';

import { listStatusActions } from '../../listStatusActions';
import { isCounted } from '../../scoringClass';
import { listPullOffActions } from '../listPullOffActions';

export function MenuSheet({ scoringClass, actions, statusMoves, openSheet, onClose }) {
  const { event, pullClass, hooks, isClosed } = scoringClass;
  const trackActions = [
    event.status !== 'cancelled' && {
      icon: 'person-add-outline',
      title: 'Add a walk-up entry',
      subtitle: 'Pulls last',
      onPress: () => openSheet('walkUp'),
    },
    ...listPullOffActions(scoringClass, actions),
    !isClosed &&
      hooks.some(isCounted) && {
        icon: 'refresh',
        title: 'Restart class',
        subtitle: 'After a sled reset, everyone pulls again',
        onPress: actions.restartClass,
      },
    {
      icon: 'cloud-upload-outline',
      title: 'Uploads',
      subtitle: 'What this phone still has to send',
      onPress: () => openSheet('uploads'),
    },
  ];
  return (
    <Sheet isOpen title={pullClass.name} subtitle={event.name} onClose={onClose}>
      <ActionList actions={trackActions} onClose={onClose} />
      <ActionList actions={listStatusActions(scoringClass, statusMoves)} onClose={onClose} />
    </Sheet>
  );
}
