import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { MonthHeader } from '@src/events/MonthHeader';
import { formatVenue } from '@src/events/eventText';
import { buildMonthItems } from '@src/events/monthItems';
import { formatDate } from '@src/format/dateTime';
import { joinPhrases } from '@src/format/text';
import { openEventResults } from '@src/navigation/routes';
import { spacing } from '@src/theme/metrics';
import { CardSlice } from '@src/ui/Card';
import { DateBlock } from '@src/ui/DateBlock';
import { ListRow } from '@src/ui/ListRow';
import { VirtualList } from '@src/ui/VirtualList';

import { LatestEventCard } from './LatestEventCard';

function renderItem({ item }) {
  if (item.type === 'month') return <MonthHeader title={item.title} />;
  const { event, isFirst, isLast } = item;
  const venue = formatVenue(event);
  return (
    <CardSlice isFirst={isFirst} isLast={isLast} style={isLast && styles.lastRow}>
      <ListRow
        title={event.name}
        subtitle={venue}
        label={joinPhrases(event.name, formatDate(event.date, 'long'), venue)}
        leading={<DateBlock date={event.date} />}
        hasChevron
        onPress={() => openEventResults(event.id)}
      />
    </CardSlice>
  );
}

/** Final `events` by month, newest first. With `hasHero` the first one is a card above the rest. */
export function ArchiveList({ events, hasHero, header }) {
  const items = useMemo(
    () => buildMonthItems(hasHero ? events.slice(1) : events),
    [events, hasHero],
  );
  return (
    <VirtualList
      data={items}
      renderItem={renderItem}
      ListHeaderComponent={
        <>
          {header}
          {hasHero && <LatestEventCard event={events[0]} />}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  lastRow: { marginBottom: spacing.md },
});
