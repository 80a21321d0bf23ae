import { useSeasonEvents } from '@src/data/events';
import { formatCity } from '@src/events/eventText';
import { formatDate } from '@src/format/dateTime';
import { joinPhrases } from '@src/format/text';
import { useSelectedSeason } from '@src/seasons/useSelectedSeason';
import { BadgeLine } from '@src/ui/BadgeLine';
import { DateBlock } from '@src/ui/DateBlock';
import { ListRow } from '@src/ui/ListRow';
import { EVENT_STATUSES } from '@src/ui/StatusBadge';

import { SeasonRecordListScreen } from '../list/SeasonRecordListScreen';
import { openNewRecord, openRecord } from '../routes';

const EMPTY_STATE = {
  icon: 'calendar-outline',
  title: 'No events yet',
  message: 'Fans see an event in Schedule as soon as you save it.',
};

const getSearchTexts = (event) => [event.name, event.venueName, event.city];

function EventRow({ record: event }) {
  return (
    <ListRow
      leading={<DateBlock date={event.date} hasMonth />}
      title={event.name}
      label={joinPhrases(
        event.name,
        formatDate(event.date, 'long'),
        formatCity(event),
        EVENT_STATUSES[event.status].label,
      )}
      footer={<BadgeLine badge={EVENT_STATUSES[event.status]} text={formatCity(event)} />}
      hasChevron
      onPress={() => openRecord('events', event.id)}
    />
  );
}

export function EventListScreen() {
  const selection = useSelectedSeason();
  const seasonId = selection.season?.id;
  return (
    <SeasonRecordListScreen
      title="Events"
      selection={selection}
      query={useSeasonEvents(seasonId)}
      getSearchTexts={getSearchTexts}
      Row={EventRow}
      emptyState={EMPTY_STATE}
      newAction={{ title: 'New event', onPress: () => openNewRecord('events', { seasonId }) }}
    />
  );
}
