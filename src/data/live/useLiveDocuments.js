import { useMemo } from 'react';

import { getSourceKey } from './source';
import { useLiveQueries } from './useLiveQuery';

/**
 * Subscribes to each distinct source of `sources`. `data` lists the documents that have arrived
 * from all of them, so a document that matches two sources is listed twice.
 */
export function useLiveDocuments(sources) {
  const sourcesByKey = new Map(sources.map((source) => [getSourceKey(source), source]));
  const query = useLiveQueries([...sourcesByKey.values()]);
  return useMemo(() => ({ ...query, data: query.data.flat().filter(Boolean) }), [query]);
}
