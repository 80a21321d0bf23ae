import {
  buildAddEntry,
  buildSaveHook,
  buildStartClass,
  buildUpdateEntries,
} from '@src/data/uploadQueue/operations';

import { createRandom } from '../../dev/seed/random.js';
import {
  buildClass,
  buildClassEntries,
  buildEvent,
  buildEventClass,
  buildSeason,
  listDocuments,
} from '../support/documents.js';

const EVENT_ID = 'event';
const CLASS_SIZE = 32;
const CORRECTION_RATE = 0.1;
const RE_PULL_RATE = 0.05;

function buildClassDocuments(classId, sort, entryCount) {
  return {
    ...buildClass({ id: classId, name: `Class ${sort + 1}`, sort }),
    ...buildEventClass({ classId, sort }),
    ...buildClassEntries({ classId, entries: Array(entryCount).fill([]) }),
  };
}

/** One hook's revisions: mostly one, sometimes a correction, sometimes a void and a re-pull. */
function planHook(entry, random) {
  const pull = { distanceMilliFt: 10 * Math.ceil(20000 + 14000 * random.getFraction()) };
  const newPull = {
    distanceMilliFt: pull.distanceMilliFt + 10 * Math.ceil(900 * random.getFraction()),
  };
  const revisions = [pull];
  if (random.getFraction() < CORRECTION_RATE) revisions.push(newPull);
  else if (random.getFraction() < RE_PULL_RATE) revisions.push({ ...pull, voided: true }, newPull);
  return revisions.map((values, baseRevision) =>
    buildSaveHook({ entry, attempt: 1, values, baseRevision }),
  );
}

/** The first entry drops to last twice, and the last entry is a walk-up. */
function planClass(entries, random) {
  const { eventId, classId, id: entryId } = entries[0];
  const { ownerUid, ...walkUpEntry } = entries.at(-1);
  const buildDrop = (hookOrder) =>
    buildUpdateEntries({ eventId, classId, changes: [{ entryId, hookOrder }] });
  return [
    buildStartClass({ eventId, classId }),
    buildDrop(entries.length + 1),
    buildAddEntry({ entry: walkUpEntry }),
    buildDrop(entries.length + 2),
    ...entries.flatMap((entry) => planHook(entry, random)),
  ];
}

/** An event of `hookCount` hooks: its `documents` beforehand, and the `drafts` that score it. */
export function planNight({ hookCount, seed }) {
  const random = createRandom(seed);
  const documents = { ...buildSeason(), ...buildEvent({ id: EVENT_ID }) };
  const eventClasses = [];
  const drafts = [];
  for (let index = 0; index * CLASS_SIZE < hookCount; index += 1) {
    const classId = `class-${index + 1}`;
    const classDocuments = buildClassDocuments(
      classId,
      index,
      Math.min(CLASS_SIZE, hookCount - index * CLASS_SIZE),
    );
    const entries = listDocuments(classDocuments, 'entries');
    delete classDocuments[`entries/${entries.at(-1).id}`];
    Object.assign(documents, classDocuments);
    eventClasses.push({ eventId: EVENT_ID, classId });
    drafts.push(...planClass(entries, random));
  }
  return { documents, eventClasses, drafts };
}
