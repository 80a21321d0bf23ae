import { encodeId } from './live/source';
import { useLiveDocuments } from './live/useLiveDocuments';
import { useLiveQuery } from './live/useLiveQuery';

/** `data` is null until the class has a result. */
export function useClassStandings(classId) {
  return useLiveQuery(classId && { path: `standings/${encodeId(classId)}` });
}

/** The standings documents of those of `classIds` that have one. */
export function useStandingsOfClasses(classIds) {
  return useLiveDocuments(classIds.map((classId) => ({ path: `standings/${encodeId(classId)}` })));
}
