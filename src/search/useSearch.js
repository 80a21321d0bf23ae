import { useMemo } from 'react';

import { createSearch } from './createSearch';

/** The items that match `queryText`, or all for a blank query. `getTexts` must be stable. */
export function useSearch(items, getTexts, queryText) {
  const search = useMemo(() => createSearch(items, getTexts), [items, getTexts]);
  return useMemo(
    () => (queryText.trim() === '' ? items : search(queryText)),
    [items, search, queryText],
  );
}
