import { TIME_ZONES } from '@domain/timeZones';
import { formatAdmissionSummary } from '@src/format/price';

const FALLBACK_TIME_ZONE = 'America/Chicago';

function getPriceValues({ label, priceCents }) {
  return { label, priceCents: priceCents === 0 ? 'Free' : `$${(priceCents / 100).toFixed(2)}` };
}

/** A stored event with its prices and event classes, as the form holds them. */
export function getEventValues({ event, prices, eventClasses }) {
  return {
    seasonId: event.seasonId,
    name: event.name,
    date: event.date,
    timezone: event.timezone,
    gatesOpen: event.gatesOpen,
    startTime: event.startTime,
    prices: prices.map(getPriceValues),
    venueName: event.venueName,
    streetAddress: event.streetAddress,
    city: event.city,
    state: event.state,
    coordinates: event.lat === null ? '' : `${event.lat}, ${event.lng}`,
    classIds: eventClasses.map((eventClass) => eventClass.classId),
    notice: event.notice,
  };
}

/** The date and the notice belong to one night, so a copy starts without them. */
export function getCopiedEventValues(source) {
  return { ...getEventValues(source), date: '', notice: '' };
}

export function getNewEventValues(seasonId, phoneTimeZone) {
  return {
    seasonId,
    name: '',
    date: '',
    timezone: phoneTimeZone in TIME_ZONES ? phoneTimeZone : FALLBACK_TIME_ZONE,
    gatesOpen: '',
    startTime: '',
    prices: [],
    venueName: '',
    streetAddress: '',
    city: '',
    state: '',
    coordinates: '',
    classIds: [],
    notice: '',
  };
}

/** Adds `admissionSummary` to a draft that changes the prices. */
export function addAdmissionSummary(draft) {
  const { prices } = draft.fields;
  if (!prices) return draft;
  return {
    ...draft,
    fields: { ...draft.fields, admissionSummary: formatAdmissionSummary(prices) },
  };
}
