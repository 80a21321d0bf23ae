import { z } from 'zod';

import {
  MAX_ADDRESS_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTICE_LENGTH,
  MAX_PRICE_CENTS,
  MAX_PRICE_COUNT,
  MAX_PRICE_LABEL_LENGTH,
  MAX_STATE_LENGTH,
} from '../limits.js';
import { TIME_ZONES } from '../timeZones.js';
import {
  createMultilineText,
  createOptionalText,
  createParsedField,
  createRequiredText,
} from './fields.js';
import { parseCoordinates, parsePriceCents } from './parsers.js';

function getPriceRangeMessage(priceCents) {
  if (priceCents < 0) return 'Price must be 0 or more';
  if (priceCents <= MAX_PRICE_CENTS) return null;
  return `Price must be $${(MAX_PRICE_CENTS / 100).toLocaleString('en-US')} or less`;
}

function getCoordinatesRangeMessage({ lat, lng }) {
  if (Math.abs(lat) > 90) return 'Latitude, the first number, must be from −90 to 90';
  if (Math.abs(lng) > 180) return 'Longitude, the second number, must be from −180 to 180';
  return null;
}

const priceSchema = z.object({
  label: createRequiredText(MAX_PRICE_LABEL_LENGTH, 'Say who pays this price'),
  priceCents: createParsedField({
    parse: parsePriceCents,
    emptyMessage: 'Enter a price, or 0 for free',
    formatMessage: 'Enter a price like 12.50',
    getRangeMessage: getPriceRangeMessage,
  }),
});

/** Outputs `{ lat, lng }`, both null for blank text. */
export const coordinatesField = createParsedField({
  parse: parseCoordinates,
  formatMessage: 'Enter latitude and longitude, like 43.98, -90.50',
  getRangeMessage: getCoordinatesRangeMessage,
  emptyValue: { lat: null, lng: null },
});

const eventFieldsSchema = z.object({
  seasonId: z.string().min(1, 'Choose a season'),
  name: createRequiredText(MAX_NAME_LENGTH, 'Enter a name for the event'),
  date: z.iso.date('Choose a date'),
  timezone: z.enum(Object.keys(TIME_ZONES)),
  gatesOpen: z.iso.time({ precision: -1, error: 'Choose when the gates open' }),
  startTime: z.iso.time({ precision: -1, error: 'Choose a start time' }),
  prices: z.array(priceSchema).max(MAX_PRICE_COUNT, `List up to ${MAX_PRICE_COUNT} prices`),
  venueName: createRequiredText(MAX_NAME_LENGTH, 'Enter the venue'),
  streetAddress: createOptionalText(MAX_ADDRESS_LENGTH),
  city: createRequiredText(MAX_NAME_LENGTH, 'Enter the city'),
  state: createRequiredText(MAX_STATE_LENGTH, 'Enter the state'),
  coordinates: coordinatesField,
  classIds: z.array(z.string()),
  notice: createMultilineText(MAX_NOTICE_LENGTH),
});

/** `seasons` holds the season that the event's `seasonId` names. */
export function createEventSchema(seasons) {
  const getYear = (event) => seasons.find(({ id }) => id === event.seasonId)?.year;

  // Without `when`, zod skips these checks as long as any other field is invalid.
  return eventFieldsSchema
    .refine((event) => event.date.startsWith(`${getYear(event)}-`), {
      path: ['date'],
      error: ({ input }) => `The date must be in ${getYear(input)}, the season’s year`,
      when: ({ value }) => value.date !== '',
    })
    .refine((event) => event.startTime >= event.gatesOpen, {
      path: ['startTime'],
      error: 'Start can’t be before the gates open',
      when: ({ value }) => value.startTime !== '',
    });
}
