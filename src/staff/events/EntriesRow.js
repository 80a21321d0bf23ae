import { formatCount } from '@src/format/text';
import { BadgedRow } from '@src/ui/BadgedRow';
import { RowGroup } from '@src/ui/Card';
import { EVENT_STATUSES } from '@src/ui/StatusBadge';

import { openEntries } from '../routes';

export function EntriesRow({ event, entries }) {
  return (
    <RowGroup>
      <BadgedRow
        icon="list"
        title="Entries"
        subtitle={entries.length > 0 ? formatCount(entries.length, 'entry', 'entries') : 'None yet'}
        badge={EVENT_STATUSES[event.status]}
        hasChevron
        onPress={() => openEntries(event.id)}
      />
    </RowGroup>
  );
}
