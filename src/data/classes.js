import { compareByName, compareBySort } from './comparators';
import { encodeId } from './live/source';
import { useLiveQuery } from './live/useLiveQuery';

const compareClasses = (a, b) => compareBySort(a, b) || compareByName(a, b);

export function useSeasonClasses(seasonId, options) {
  const source = seasonId && { path: 'classes', filters: { seasonId } };
  return useLiveQuery(source, { ...options, compare: compareClasses });
}

export function usePullClass(classId) {
  return useLiveQuery(classId && { path: `classes/${encodeId(classId)}` });
}
