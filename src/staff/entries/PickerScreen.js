import { useState } from 'react';

import { NoMatchesState } from '@src/search/NoMatchesState';
import { useSearch } from '@src/search/useSearch';
import { CardSlice } from '@src/ui/Card';
import { EmptyState } from '@src/ui/EmptyState';
import { FooterBar } from '@src/ui/FooterBar';
import { StackScreen } from '@src/ui/Screen';
import { SearchField } from '@src/ui/SearchField';
import { VirtualList } from '@src/ui/VirtualList';

/** A searchable list to choose from. `emptyState` holds EmptyState's props for a list with no items. */
export function PickerScreen({
  title,
  searchLabel,
  items,
  getSearchTexts,
  renderRow,
  emptyState,
  footer,
  onBack,
}) {
  const [queryText, setQueryText] = useState('');
  const matches = useSearch(items, getSearchTexts, queryText);

  function renderItem({ item, index }) {
    return (
      <CardSlice isFirst={index === 0} isLast={index === matches.length - 1}>
        {renderRow(item)}
      </CardSlice>
    );
  }

  function renderBody() {
    if (items.length === 0) return <EmptyState {...emptyState} />;
    if (matches.length === 0) {
      return <NoMatchesState queryText={queryText} onClear={() => setQueryText('')} />;
    }
    return <VirtualList data={matches} renderItem={renderItem} />;
  }

  return (
    <StackScreen title={title} onBack={onBack}>
      {items.length > 0 && (
        <SearchField label={searchLabel} value={queryText} onChangeText={setQueryText} />
      )}
      {renderBody()}
      {footer && <FooterBar>{footer}</FooterBar>}
    </StackScreen>
  );
}
