import { setCurrentSeason } from '@src/data/callables';
import { RowGroup } from '@src/ui/Card';
import { ListRow } from '@src/ui/ListRow';

import { ServerActionRow } from '../form/ServerActionRow';
import { openRecordList } from '../routes';

export function SeasonLinks({ season }) {
  const seasonId = season.id;
  return (
    <RowGroup>
      {season.isCurrent ? (
        <ListRow icon="star" title="Current season" subtitle="The one that fans see first" />
      ) : (
        <ServerActionRow
          icon="star-outline"
          title="Make this the current season"
          subtitle="Fans will see it first"
          callable={setCurrentSeason}
          request={{ seasonId }}
          question={{
            title: `Make ${season.name} the current season?`,
            message: 'Standings and Schedule will open on it. Other seasons stay in the archive.',
            confirmTitle: 'Make current',
          }}
          successMessage={`${season.name} is now the current season`}
        />
      )}
      <ListRow
        icon="layers-outline"
        title="Classes"
        hasChevron
        onPress={() => openRecordList('classes', { seasonId })}
      />
      <ListRow
        icon="calendar-outline"
        title="Events"
        hasChevron
        onPress={() => openRecordList('events', { seasonId })}
      />
    </RowGroup>
  );
}
