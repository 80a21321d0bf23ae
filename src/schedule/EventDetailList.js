import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { groupBy, toggleItem } from '@domain/collections';
import { isClassClosed } from '@domain/statusMoves';
import { useFavorites } from '@src/competitors/useFavorites';
import { EventNotice } from '@src/events/EventNotice';
import { openCompetitor } from '@src/navigation/routes';
import { spacing } from '@src/theme/metrics';
import { CardSlice } from '@src/ui/Card';
import { SectionHeader } from '@src/ui/SectionHeader';
import { VirtualList } from '@src/ui/VirtualList';

import { AdmissionCard } from './AdmissionCard';
import { ClassRow } from './ClassRow';
import { EntryRow } from './EntryRow';
import { EventHero } from './EventHero';
import { SectionNote } from './SectionNote';
import { VenueCard } from './VenueCard';

/** A 'class' item for each class, followed by an 'entry' item for each entry of an expanded one. */
function buildItems(classes, entries, expandedClassIds) {
  const entriesByClassId = groupBy(entries, (entry) => entry.classId);
  return classes.flatMap((pullClass) => {
    const classEntries = entriesByClassId.get(pullClass.id) ?? [];
    const isExpanded = expandedClassIds.includes(pullClass.id);
    const visibleEntries = isExpanded ? classEntries : [];
    return [
      { type: 'class', id: `class/${pullClass.id}`, pullClass, entries: classEntries, isExpanded },
      ...visibleEntries.map((entry) => ({ type: 'entry', id: entry.id, entry })),
    ];
  });
}

/** The body of Event detail. It is one virtualized list, because a class can have 72 entries. */
export function EventDetailList({ event, prices, classesQuery, entries }) {
  const classes = classesQuery.data;
  const { favoriteIds } = useFavorites();
  const [expandedClassIds, setExpandedClassIds] = useState([]);
  const items = useMemo(
    () => buildItems(classes, entries ?? [], expandedClassIds),
    [classes, entries, expandedClassIds],
  );

  function toggleClass(classId) {
    setExpandedClassIds((ids) => toggleItem(ids, classId));
  }

  function renderItem({ item, index }) {
    const { pullClass, entry } = item;
    return (
      <CardSlice isFirst={index === 0} isLast={index === items.length - 1}>
        {item.type === 'class' ? (
          <ClassRow
            pullClass={pullClass}
            entries={item.entries}
            hasStatus={event.status === 'live' || pullClass.status !== 'pending'}
            isExpanded={item.isExpanded}
            onToggle={() => toggleClass(pullClass.id)}
          />
        ) : (
          <EntryRow
            entry={entry}
            isStarred={favoriteIds.has(entry.competitorId)}
            onPress={() => openCompetitor(entry.competitorId, event.seasonId)}
          />
        )}
      </CardSlice>
    );
  }

  return (
    <VirtualList
      data={items}
      renderItem={renderItem}
      ListHeaderComponent={
        <View style={styles.header}>
          <EventHero
            event={event}
            hasResults={
              event.status === 'final' || classes.some(({ status }) => isClassClosed(status))
            }
          />
          <EventNotice event={event} />
          <VenueCard event={event} />
          <SectionHeader title="Admission" />
          <AdmissionCard event={event} prices={prices} />
          <SectionHeader title="Classes" />
        </View>
      }
      ListEmptyComponent={
        <SectionNote status={classesQuery.status} emptyText="Classes not announced yet" />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
