/** Parsers for values as people type or paste them. Each returns null for text that it cannot read. */

// Longer text is not a number or a location, and is refused before any pattern runs on it.
const MAX_NUMERIC_TEXT_LENGTH = 100;

/** Trims `text`, and reduces each run of whitespace or zero-width spaces to one space. */
export function normalizeSpaces(text) {
  return text.replace(/[\s\u200b]+/g, ' ').trim();
}

function normalizeNumericText(text) {
  if (text.length > MAX_NUMERIC_TEXT_LENGTH) return '';
  return normalizeSpaces(text).replace(/[−–—]/g, '-');
}

/** "10,000" and "10 000" are 10000. A negative number is returned, for the caller's range check. */
export function parseInteger(text) {
  const integerText = normalizeNumericText(text);
  if (!/^-?(\d+|\d{1,3}([, ]\d{3})+)$/.test(integerText)) return null;
  return Number(integerText.replace(/[, ]/g, ''));
}

/** An integer with an optional unit: "10,000 lb", "6200#". */
export function parseWeightLb(text) {
  return parseInteger(normalizeNumericText(text).replace(/(lbs?\.?|pounds?|#)$/i, ''));
}

/** "$12.50" and "12,50" are 1250, and "free" is 0. A comma before three digits groups thousands. */
export function parsePriceCents(text) {
  const priceText = normalizeNumericText(text).replace(/^(-?)\$ ?| ?\$$/, '$1');
  if (/^free$/i.test(priceText)) return 0;
  const match = priceText.match(/^(-?)(\d*|\d{1,3}(?:,\d{3})+)(?:[.,](\d{0,2}))?$/);
  if (!match || !/\d/.test(priceText)) return null;
  const [, sign, dollars, cents = ''] = match;
  const priceCents = Number(dollars.replace(/,/g, '')) * 100 + Number(cents.padEnd(2, '0'));
  return sign && priceCents > 0 ? -priceCents : priceCents;
}

const DECIMAL = String.raw`\d+(?:[.,]\d+)?`;
const ANGLE = `[+-]?${DECIMAL}(?: ?°(?: ?${DECIMAL}'(?: ?${DECIMAL}")?)?)?`;
const LATITUDE = `[NS] ?${ANGLE}|${ANGLE}(?: ?[NS])?`;
const LONGITUDE = `[EW] ?${ANGLE}|${ANGLE}(?: ?[EW])?`;
const COORDINATES_PATTERN = new RegExp(`^(${LATITUDE})(?: ?[,;] ?| )(${LONGITUDE})$`, 'i');

/** Converts a match of LATITUDE or LONGITUDE to signed degrees, with six decimals (about 4 in). */
function convertToDegrees(angleText) {
  const [degrees, minutes = 0, seconds = 0] = angleText
    .match(new RegExp(DECIMAL, 'g'))
    .map((decimalText) => Number(decimalText.replace(',', '.')));
  const magnitude = Number((degrees + minutes / 60 + seconds / 3600).toFixed(6));
  return /[-SW]/i.test(angleText) && magnitude > 0 ? -magnitude : magnitude;
}

/**
 * `{ lat, lng }` from "43.98, -90.50", "(43.98° N, 90.50° W)" or degrees, minutes and seconds.
 * The ranges are not checked.
 */
export function parseCoordinates(text) {
  const coordinatesText = normalizeNumericText(text)
    .replace(/^[([] ?| ?[)\]]$/g, '')
    .replace(/[º˚]/g, '°')
    .replace(/[′’]/g, "'")
    .replace(/[″”]/g, '"');
  const match = coordinatesText.match(COORDINATES_PATTERN);
  return match && { lat: convertToDegrees(match[1]), lng: convertToDegrees(match[2]) };
}

const WEB_URL_PATTERN =
  /^(https?:\/\/)?([^\s/?#@:,\\.]+(?:\.[^\s/?#@:,\\.]+)+(?::\d+)?)([/?#]\S*)?$/i;

/** An http(s) URL. "example.com" gets "https://". Other schemes and user names are refused. */
export function parseWebUrl(text) {
  const match = text.trim().match(WEB_URL_PATTERN);
  if (!match) return null;
  const [, scheme = 'https://', host, rest = ''] = match;
  return `${scheme}${host}`.toLowerCase() + rest;
}
