import { encodeId } from './live/source';
import { useLiveQuery } from './live/useLiveQuery';

const compareNewestFirst = (a, b) => b.year - a.year || a.name.localeCompare(b.name);

export function useSeasons(options) {
  const source = { path: 'seasons', isSavedEmptyIgnored: true };
  return useLiveQuery(source, { ...options, compare: compareNewestFirst });
}

/** One read however long the archive is. `data` is null when no season exists. */
export function useCurrentSeason(options) {
  const source = { path: 'seasons', filters: { isCurrent: true }, isSavedEmptyIgnored: true };
  const query = useLiveQuery(source, options);
  return { ...query, data: query.data && (query.data[0] ?? null) };
}

export function useSeason(seasonId, options) {
  return useLiveQuery(seasonId && { path: `seasons/${encodeId(seasonId)}` }, options);
}
