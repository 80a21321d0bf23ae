import { buildLiveClasses } from '@src/live/liveClasses';

import { buildClass, buildClassEntries, buildEventClass, listDocuments } from './documents';

/** A LiveClass of the Live tab. `entries` and `lastHookAt` are those of `buildClassEntries`. */
export function buildLiveClass({ id = 'pro-stock', status = 'pulling', entries, lastHookAt }) {
  const documents = {
    ...buildClass({ id }),
    ...buildEventClass({ classId: id, status }),
    ...buildClassEntries({ classId: id, entries, lastHookAt }),
  };
  const [liveClass] = buildLiveClasses({
    classes: listDocuments(documents, 'classes'),
    eventClasses: listDocuments(documents, 'events/event/eventClasses'),
    entries: listDocuments(documents, 'entries'),
    hooks: listDocuments(documents, 'hooks'),
  });
  return liveClass;
}
