import { formatCount } from '@src/format/text';
import { RowGroup } from '@src/ui/Card';
import { ListRow } from '@src/ui/ListRow';
import { EventStatusBadge } from '@src/ui/StatusBadge';

import { openEntries } from '../routes';

export function EntriesRow({ event, entries }) {
  return (
    <RowGroup>
      <ListRow
        icon="list"
        title="Entries"
        subtitle={
          entries.length > 0
            ? formatCount(entries.length, 'entry', 'entries')
            : 'Nobody entered yet'
        }
        trailing={<EventStatusBadge status={event.status} />}
        hasChevron
        onPress={() => openEntries(event.id)}
      />
    </RowGroup>
  );
}
