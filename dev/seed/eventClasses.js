import { buildClassEntries, createSlug } from './classEntries.js';
import { buildEventClass } from './documents.js';
import { generateClassPulls } from './pulls.js';
import { CLASSES, RETIRED_DRIVER } from './roster.js';

const MINUTE_MS = 60000;
const CLASS_DURATION_MS = 35 * MINUTE_MS;
const ATTENDANCE_PROBABILITY = 0.88;

// The live event is scripted, so that it always shows a pull-off, a tie, a disqualification, an
// exhibition entry and a scratch. Drivers are in hook order; those not named follow without a hook.
const LIVE_CLASSES = {
  'Super Farm': {
    status: 'final',
    lastHookAgeMs: 18 * MINUTE_MS,
    entries: [
      { driver: 'Hank Yoder', pulls: [304.5] },
      { driver: "Sean O'Brien", pulls: ['FP', 311.4] },
      { driver: 'Abby Kessler', pulls: [288.17] },
      { driver: 'Gus Thorsen', pulls: [304.5] },
      { driver: 'June Okafor', pulls: ['FP', 324.08] },
      { driver: 'Pete Zielinski', pulls: ['DQ'] },
      { driver: 'Carla Jepsen', pulls: [319.73] },
      { driver: 'Tom Vang', pulls: [296.02], exhibition: true },
    ],
  },
  'Pro Stock': {
    status: 'pulling',
    lastHookAgeMs: MINUTE_MS,
    entries: [
      { driver: 'Wade Brandt', pulls: [287.1] },
      { driver: 'Dale Kuehl', pulls: [318.62] },
      { driver: 'Tess Amundsen', pulls: ['DQ'] },
      { driver: 'Luis Muñoz', pulls: [312.45] },
    ],
  },
  'Mod 4x4': { status: 'pending', entries: [{ driver: 'Bill Tranberg', scratched: true }] },
  'Super Stock': { status: 'pending', entries: [] },
  'Pro Diesel 4x4': { status: 'pending', entries: [] },
};

export function getClassId(seasonId, className) {
  return `${seasonId}-${createSlug(className)}`;
}

function listEntrants({ roster }, season) {
  return roster
    .map(([driver, vehicle], index) => ({ driver, vehicle, strength: 1 - index / roster.length }))
    .filter(({ driver }) => !season.isCurrent || driver !== RETIRED_DRIVER);
}

function planLiveClass(pullClass, { season, now }) {
  const { status, entries, lastHookAgeMs = 0 } = LIVE_CLASSES[pullClass.name];
  const vehicles = new Map(
    listEntrants(pullClass, season).map(({ driver, vehicle }) => [driver, vehicle]),
  );
  const otherEntries = [...vehicles.keys()]
    .filter((driver) => !entries.some((entry) => entry.driver === driver))
    .map((driver) => ({ driver }));
  return {
    status,
    lastHookAt: now - lastHookAgeMs,
    entries: [...entries, ...otherEntries].map((entry) => ({
      ...entry,
      vehicle: vehicles.get(entry.driver),
    })),
  };
}

function planPastClass(pullClass, sort, { season, event, random }) {
  const entrants = random
    .shuffleItems(listEntrants(pullClass, season))
    .filter(() => random.getFraction() < ATTENDANCE_PROBABILITY);
  const isRainedOut = pullClass.name === event.rainedOutClassName;
  const pulls = isRainedOut ? [] : generateClassPulls(random, entrants);
  return {
    status: isRainedOut ? 'cancelled' : 'final',
    lastHookAt: event.startsAt + (sort + 1) * CLASS_DURATION_MS,
    entries: entrants.map(({ driver, vehicle }, index) => ({
      driver,
      vehicle,
      pulls: pulls[index],
    })),
  };
}

function planClass(pullClass, sort, context) {
  if (context.event.status === 'live') return planLiveClass(pullClass, context);
  if (context.event.status === 'final') return planPastClass(pullClass, sort, context);
  return { status: 'pending', entries: [] };
}

/** The first three classes run at every event, and the others take turns to sit out. */
function listContestedClasses(event) {
  if (event.status === 'live') return CLASSES.filter(({ name }) => name in LIVE_CLASSES);
  return CLASSES.filter((pullClass, index) => index !== 3 + (event.index % 3));
}

/** The event classes of `context.event`, with their entries and hooks. */
export function buildEventClasses(context) {
  const { season, event } = context;
  const eventClasses = listContestedClasses(event).map((pullClass, sort) => {
    const ids = { eventId: event.id, classId: getClassId(season.id, pullClass.name) };
    const { status, entries, lastHookAt } = planClass(pullClass, sort, context);
    return {
      ...buildEventClass({ ...ids, sort, status }),
      ...buildClassEntries({ ...ids, vehicleType: pullClass.vehicleType, entries, lastHookAt }),
    };
  });
  return Object.assign({}, ...eventClasses);
}
