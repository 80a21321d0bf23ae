import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@src/ui/Button';
import { CardSlice } from '@src/ui/Card';
import { EmptyState } from '@src/ui/EmptyState';
import { FooterBar } from '@src/ui/FooterBar';
import { NotFoundState } from '@src/ui/NotFoundState';
import { QueryBoundary } from '@src/ui/QueryBoundary';
import { StackScreen } from '@src/ui/Screen';
import { VirtualList } from '@src/ui/VirtualList';
import { useDisclosure } from '@src/ui/useDisclosure';

import { AddEntriesMenu } from './AddEntriesMenu';
import { EntriesHeader } from './EntriesHeader';
import { EntryMenu } from './EntryMenu';
import { EntryRow } from './EntryRow';
import { useEntryActions } from './useEntryActions';
import { useEntryClass } from './useEntryClass';

function ClassEntries({ entryClass }) {
  const { event, pullClass, entries, pulledEntryIds } = entryClass;
  const entryActions = useEntryActions(entryClass);
  const addMenu = useDisclosure();
  const [selectedEntryId, setSelectedEntryId] = useState(null);
  const selectedEntry = entries.find(({ id }) => id === selectedEntryId);

  function renderItem({ item, index }) {
    return (
      <CardSlice isFirst={index === 0} isLast={index === entries.length - 1}>
        <EntryRow
          entry={item}
          hookNumber={index + 1}
          hasPulled={pulledEntryIds.has(item.id)}
          disabled={entryActions.isPending}
          onPress={() => setSelectedEntryId(item.id)}
        />
      </CardSlice>
    );
  }

  return (
    <>
      {entries.length > 0 ? (
        <VirtualList
          data={entries}
          renderItem={renderItem}
          ListHeaderComponent={
            <EntriesHeader
              overline={event.name}
              title={pullClass.name}
              entryCount={entries.length}
            />
          }
        />
      ) : (
        <EmptyState
          icon={pullClass.vehicleType}
          title="No entries yet"
          message={`Add who is pulling in ${pullClass.name} at ${event.name}, then draw the order.`}
        />
      )}
      <FooterBar style={styles.footer}>
        {entries.length > 1 && (
          <Button
            title="Draw order"
            icon="shuffle"
            variant="secondary"
            isBusy={entryActions.isPending}
            onPress={entryActions.drawRunningOrder}
            style={styles.button}
          />
        )}
        <Button title="Add entries" icon="add" onPress={addMenu.open} style={styles.button} />
      </FooterBar>
      {addMenu.isOpen && <AddEntriesMenu entryClass={entryClass} onClose={addMenu.close} />}
      {selectedEntry && (
        <EntryMenu
          entry={selectedEntry}
          entryClass={entryClass}
          entryActions={entryActions}
          onClose={() => setSelectedEntryId(null)}
        />
      )}
    </>
  );
}

export function ClassEntriesScreen() {
  const { eventId, classId } = useLocalSearchParams();
  const { query, entryClass } = useEntryClass(eventId, classId);
  return (
    <StackScreen title="Entries">
      <QueryBoundary query={query} hasHero>
        {() =>
          entryClass ? <ClassEntries entryClass={entryClass} /> : <NotFoundState subject="Class" />
        }
      </QueryBoundary>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap' },
  button: { flexGrow: 1 },
});
