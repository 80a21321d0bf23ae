import { router, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';

import { formatDate } from '@src/format/dateTime';
import { formatCount, joinPhrases } from '@src/format/text';
import { RowGroup } from '@src/ui/Card';
import { EmptyState } from '@src/ui/EmptyState';
import { ListRow } from '@src/ui/ListRow';
import { NotFoundState } from '@src/ui/NotFoundState';
import { QueryBoundary } from '@src/ui/QueryBoundary';
import { StackScreen } from '@src/ui/Screen';
import { ScrollContent } from '@src/ui/ScrollContent';
import { CLASS_STATUSES, ClassStatusBadge } from '@src/ui/StatusBadge';

import { openRecord } from '../routes';
import { EntriesHeader } from './EntriesHeader';
import { useEventEntryLists } from './useEntryClass';

function ClassRow({ eventId, pullClass, status, entries }) {
  const subtitle =
    entries.length > 0 ? formatCount(entries.length, 'entry', 'entries') : 'No entries yet';
  const params = { eventId, classId: pullClass.id };
  return (
    <ListRow
      icon={pullClass.vehicleType}
      title={pullClass.name}
      subtitle={subtitle}
      label={joinPhrases(pullClass.name, subtitle, CLASS_STATUSES[status].label)}
      trailing={status !== 'pending' && <ClassStatusBadge status={status} />}
      hasChevron
      onPress={() => router.push({ pathname: '/staff/entries/[eventId]/[classId]', params })}
    />
  );
}

function EventEntries({ event, entryLists }) {
  if (!event) return <NotFoundState subject="Event" />;
  if (entryLists.length === 0) {
    return (
      <EmptyState
        icon="list-outline"
        title="No classes yet"
        message={`Choose the classes that pull at ${event.name}, then enter their drivers.`}
        action={{ title: 'Edit event', onPress: () => openRecord('events', event.id) }}
      />
    );
  }
  return (
    <ScrollContent>
      <View>
        <EntriesHeader
          overline={formatDate(event.date, 'medium')}
          title={event.name}
          entryCount={entryLists.flatMap(({ entries }) => entries).length}
        />
        <RowGroup>
          {entryLists.map((entryList) => (
            <ClassRow key={entryList.pullClass.id} eventId={event.id} {...entryList} />
          ))}
        </RowGroup>
      </View>
    </ScrollContent>
  );
}

export function EventEntriesScreen() {
  const { eventId } = useLocalSearchParams();
  const { query, event, entryLists } = useEventEntryLists(eventId);
  return (
    <StackScreen title="Entries">
      <QueryBoundary query={query} hasHero>
        {() => <EventEntries event={event} entryLists={entryLists} />}
      </QueryBoundary>
    </StackScreen>
  );
}
