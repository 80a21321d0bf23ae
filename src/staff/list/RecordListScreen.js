import { useRef, useState } from 'react';

import { NoMatchesState } from '@src/search/NoMatchesState';
import { useSearch } from '@src/search/useSearch';
import { Button } from '@src/ui/Button';
import { CardSlice } from '@src/ui/Card';
import { EmptyState } from '@src/ui/EmptyState';
import { FooterBar } from '@src/ui/FooterBar';
import { QueryBoundary } from '@src/ui/QueryBoundary';
import { StackScreen } from '@src/ui/Screen';
import { SearchField } from '@src/ui/SearchField';
import { VirtualList } from '@src/ui/VirtualList';

function SearchableList({ searchLabel, records, getSearchTexts, Row }) {
  const list = useRef(null);
  const [queryText, setQueryText] = useState('');
  const matches = useSearch(records, getSearchTexts, queryText);

  function renderItem({ item, index }) {
    return (
      <CardSlice isFirst={index === 0} isLast={index === matches.length - 1}>
        <Row record={item} />
      </CardSlice>
    );
  }

  function changeQuery(text) {
    setQueryText(text);
    list.current?.scrollToTop({ animated: false });
  }

  return (
    <>
      <SearchField label={searchLabel} value={queryText} onChangeText={changeQuery} />
      {matches.length > 0 ? (
        <VirtualList ref={list} data={matches} renderItem={renderItem} />
      ) : (
        <NoMatchesState queryText={queryText} onClear={() => changeQuery('')} />
      )}
    </>
  );
}

/**
 * The searchable list of one record type. `Row` draws its `record` prop, `emptyState` holds the
 * props of an EmptyState, and `newAction` those of the footer's button.
 */
export function RecordListScreen({ title, actions, query, emptyState, newAction, ...listProps }) {
  return (
    <StackScreen title={title} actions={actions}>
      <QueryBoundary query={query}>
        {() => (
          <>
            {listProps.records.length > 0 ? (
              <SearchableList searchLabel={`Search ${title.toLowerCase()}`} {...listProps} />
            ) : (
              <EmptyState {...emptyState} />
            )}
            <FooterBar>
              <Button icon="add" {...newAction} />
            </FooterBar>
          </>
        )}
      </QueryBoundary>
    </StackScreen>
  );
}
