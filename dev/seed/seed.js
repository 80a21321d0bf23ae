import { DateTime } from 'luxon';

import { formatAdmissionSummary } from '@src/format/price.js';

import { createSlug } from './classEntries.js';
import { addDerivedDocuments } from './derivedDocuments.js';
import { buildAdmissionPrice, buildClass, buildEvent, buildSeason } from './documents.js';
import { buildEventClasses, getClassId } from './eventClasses.js';
import { createRandom } from './random.js';
import { CLASSES, RETIRED_DRIVER } from './roster.js';
import { EVENTS, getEventDates, LIVE_EVENT_INDEX } from './schedule.js';
import { buildSponsors } from './sponsors.js';

const TIME_ZONE = 'America/Chicago';
const RANDOM_SEED = 20260718;

function getEventStatus(index, season) {
  if (EVENTS[index].isCancelled) return 'cancelled';
  if (!season.isCurrent || index < LIVE_EVENT_INDEX) return 'final';
  return index === LIVE_EVENT_INDEX ? 'live' : 'scheduled';
}

/** The live event started one to two hours before `time`, but never on the previous day. */
function getLiveEventTimes(time) {
  const formatHour = (hour) => time.set({ hour: Math.max(0, hour) }).toFormat('HH:00');
  return { gatesOpen: formatHour(time.hour - 3), startTime: formatHour(time.hour - 1) };
}

function buildSeasonEvent(index, date, context) {
  const { season, now } = context;
  const { prices, rainedOutClassName, isCancelled, ...fields } = EVENTS[index];
  const id = `${season.id}-${createSlug(fields.name)}`;
  const status = getEventStatus(index, season);
  const eventDocuments = buildEvent({
    ...fields,
    ...(status === 'live' && getLiveEventTimes(date)),
    id,
    status,
    seasonId: season.id,
    date: date.toISODate(),
    timezone: TIME_ZONE,
    admissionSummary: formatAdmissionSummary(prices),
    updatedAt: now,
  });
  const { startTime } = eventDocuments[`events/${id}`];
  const startsAt = DateTime.fromISO(`${date.toISODate()}T${startTime}`, {
    zone: TIME_ZONE,
  }).toMillis();

  return Object.assign(
    eventDocuments,
    ...prices.map((price, sort) =>
      buildAdmissionPrice({ id: createSlug(price.label), eventId: id, sort, ...price }),
    ),
    buildEventClasses({ ...context, event: { id, index, status, startsAt, rainedOutClassName } }),
  );
}

/** A season whose Prairie Thunder Nationals fall on `nationalsDate`. */
function buildWholeSeason(nationalsDate, isCurrent, { now, random }) {
  const { year } = nationalsDate;
  const season = { id: String(year), year, isCurrent, rainOutPoints: 5 };
  return Object.assign(
    buildSeason(season),
    ...CLASSES.map(({ roster, ...fields }, sort) =>
      buildClass({ id: getClassId(season.id, fields.name), seasonId: season.id, sort, ...fields }),
    ),
    ...getEventDates(nationalsDate).map(
      (date, index) => date && buildSeasonEvent(index, date, { season, now, random }),
    ),
  );
}

/** Entries create their competitors with default fields; the roster has the real ones. */
function applyRosterFields(documents) {
  for (const [driver, , hometown] of CLASSES.flatMap(({ roster }) => roster)) {
    const competitor = documents[`competitors/${createSlug(driver)}`];
    Object.assign(competitor, { hometown, active: driver !== RETIRED_DRIVER });
  }
}

/**
 * The documents of an invented association: last year's season, and this year's with an event that
 * is live at `now` (epoch milliseconds). `logoOrigin` is a server of dev/public.
 */
export function buildSeed({ now, logoOrigin }) {
  const today = DateTime.fromMillis(now, { zone: TIME_ZONE });
  const saturdayLastJuly = today
    .set({ year: today.year - 1, month: 7, day: 18 })
    .set({ weekday: 6 });
  const context = { now, random: createRandom(RANDOM_SEED) };
  const documents = {
    ...buildWholeSeason(saturdayLastJuly, false, context),
    ...buildWholeSeason(today, true, context),
    ...buildSponsors(logoOrigin),
  };
  applyRosterFields(documents);
  return addDerivedDocuments(documents);
}
