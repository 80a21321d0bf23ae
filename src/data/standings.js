import { encodeId } from './live/source';
import { useLiveQuery } from './live/useLiveQuery';

/** `data` is null until the class has a result. */
export function useClassStandings(classId) {
  return useLiveQuery(classId && { path: `standings/${encodeId(classId)}` });
}
