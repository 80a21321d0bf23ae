import { encodeId } from './live/source';
import { useLiveQuery } from './live/useLiveQuery';

/** All competitors, inactive ones included, in no particular order. */
export function useCompetitors(options) {
  return useLiveQuery({ path: 'competitors' }, options);
}

export function useCompetitor(competitorId) {
  return useLiveQuery(competitorId && { path: `competitors/${encodeId(competitorId)}` });
}

/** One read however long the roster is. */
export function useHasCompetitors() {
  const query = useLiveQuery({ path: 'competitors', limit: 1 });
  return { ...query, data: query.data && query.data.length > 0 };
}
