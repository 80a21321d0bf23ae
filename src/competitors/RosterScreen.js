import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { NoMatchesState } from '@src/search/NoMatchesState';
import { useSearch } from '@src/search/useSearch';
import { EmptyState } from '@src/ui/EmptyState';
import { QueryBoundary } from '@src/ui/QueryBoundary';
import { StackScreen } from '@src/ui/Screen';
import { SearchField } from '@src/ui/SearchField';

import { DriverList } from './DriverList';
import { LetterIndex } from './LetterIndex';
import { buildDriverItems, buildSectionItems, getDriverSearchTexts } from './rosterItems';
import { useFavorites } from './useFavorites';
import { useRoster } from './useRoster';

function SearchableRoster({ drivers }) {
  const list = useRef(null);
  const [queryText, setQueryText] = useState('');
  const { favoriteIds } = useFavorites();
  const matches = useSearch(drivers, getDriverSearchTexts, queryText);
  const isSearching = queryText.trim() !== '';
  const items = useMemo(
    () =>
      isSearching ? buildDriverItems(matches, 'matches') : buildSectionItems(matches, favoriteIds),
    [isSearching, matches, favoriteIds],
  );
  const initials = items.map((item) => item.initial).filter(Boolean);
  // Following a driver adds a row at the top. The anchor keeps the tapped row under the finger.
  const scrollAnchor = useMemo(() => ({ disabled: isSearching }), [isSearching]);

  function changeQuery(text) {
    setQueryText(text);
    list.current?.scrollToTop({ animated: false });
  }

  function scrollToInitial(initial) {
    const index = items.findIndex((item) => item.initial === initial);
    list.current.scrollToIndex({ index, animated: false });
  }

  return (
    <>
      <SearchField
        label="Search driver, hometown or vehicle"
        value={queryText}
        onChangeText={changeQuery}
      />
      {items.length === 0 ? (
        <NoMatchesState queryText={queryText} onClear={() => changeQuery('')} />
      ) : (
        <View style={styles.listWithIndex}>
          <DriverList ref={list} items={items} maintainVisibleContentPosition={scrollAnchor} />
          {initials.length > 1 && <LetterIndex letters={initials} onSelect={scrollToInitial} />}
        </View>
      )}
    </>
  );
}

export function RosterScreen() {
  const { query, drivers } = useRoster();
  const activeDrivers = useMemo(() => drivers.filter((driver) => driver.active), [drivers]);

  return (
    <StackScreen title="Competitors">
      <QueryBoundary query={query}>
        {() =>
          activeDrivers.length > 0 ? (
            <SearchableRoster drivers={activeDrivers} />
          ) : (
            <EmptyState
              icon="people-outline"
              title="No competitors yet"
              message="Drivers appear here as soon as the association adds them."
            />
          )
        }
      </QueryBoundary>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  listWithIndex: { flex: 1, flexDirection: 'row' },
});
