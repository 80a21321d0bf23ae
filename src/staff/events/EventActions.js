import { cancelEvent, restoreEvent } from '@src/data/callables';
import { RowGroup } from '@src/ui/Card';
import { ListRow } from '@src/ui/ListRow';
import { SectionHeader } from '@src/ui/SectionHeader';

import { DeleteButton } from '../form/DeleteButton';
import { useRecordFormContext } from '../form/RecordFormContext';
import { ServerActionRow } from '../form/ServerActionRow';
import { openEventCopy } from '../routes';

function CancelRow({ event }) {
  return (
    <ServerActionRow
      icon="close-circle-outline"
      title="Cancel event"
      subtitle="It stays in Schedule, marked Cancelled"
      callable={cancelEvent}
      request={{ eventId: event.id }}
      question={{
        title: `Cancel ${event.name}?`,
        message: 'Fans will see it marked Cancelled. You can restore it later.',
        confirmTitle: 'Mark as cancelled',
        cancelTitle: 'Keep event',
      }}
      successMessage="Event cancelled"
    />
  );
}

function RestoreRow({ event }) {
  return (
    <ServerActionRow
      icon="refresh-outline"
      title="Restore event"
      subtitle="It goes back to Scheduled"
      callable={restoreEvent}
      request={{ eventId: event.id }}
      question={{
        title: `Restore ${event.name}?`,
        message: 'Fans will see it as scheduled again.',
        confirmTitle: 'Restore',
        cancelTitle: 'Keep cancelled',
      }}
      successMessage="Event restored"
    />
  );
}

export function EventActions({ event, eventClasses }) {
  const { isReadOnly } = useRecordFormContext();
  const hasStarted = eventClasses.some(({ status }) => status !== 'pending');
  return (
    <>
      <SectionHeader title="Manage" />
      <RowGroup>
        <ListRow
          icon="copy-outline"
          title="Duplicate event"
          subtitle="Same venue, prices and classes on a new date"
          onPress={() => openEventCopy(event.id)}
        />
        {!isReadOnly && event.status === 'scheduled' && <CancelRow event={event} />}
        {!isReadOnly && event.status === 'cancelled' && !hasStarted && <RestoreRow event={event} />}
      </RowGroup>
      <DeleteButton
        name={event.name}
        message={
          hasStarted
            ? 'Its entries, hooks and results are deleted, and its points leave the standings.'
            : 'Its prices and entries are deleted with it.'
        }
        isNameRequired={hasStarted}
      />
    </>
  );
}
